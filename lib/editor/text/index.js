import TextInputOverlay from './TextInputOverlay';
import TextOptions from './TextOptions';
import {createTextTool, placeCaret} from './text-tool';

export * from './frame-drag';
export {default as FieldGrid} from './panels/FieldGrid';
export {default as MissingFontsPanel} from './panels/MissingFontsPanel';
export {default as SelectField} from './panels/SelectField';
export {default as TextControls} from './panels/TextControls';
export * from './shown-text';
export * from './text-flow';
export * from './text-flow-dialogs';
export * from './text-hooks';
export * from './text-layers';
export * from './text-outlines';
export {drawFrameBadges} from './text-overlay';
export * from './text-session';

export const textTool = {
  id: 'text',
  label: 'Text',
  icon: 'format-text',
  acceptsFingerTap: true,
  Options: TextOptions,
  CanvasOverlay: TextInputOverlay,
  createTool: createTextTool,
};

export function selectTextTool(editor) {
  if (editor.store.getState().toolDefinition !== textTool)
    editor.selectTool(textTool);
}

/** Starts typing in a text layer, from any studio. The caret goes to `point` of the spread, or to the end. */
export function editTextLayer(editor, layerId, point) {
  editor.closePanel();
  selectTextTool(editor);
  placeCaret(editor, layerId, point);
}
