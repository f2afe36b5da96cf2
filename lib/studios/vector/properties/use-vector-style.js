import {useStore} from 'zustand';

import {
  createDrawingOptionsStore,
  useDocumentUnits,
  useEditor,
  useEditorState,
} from '../../../editor';
import {createStyleHandlers, getStyledLayers} from '../vector-style';

/**
 * Returns the selected vector `layers`, and the `style` of the first or else that of new layers.
 * `createHandlers(action, getFields)` is createStyleHandlers for them.
 */
export function useVectorStyle() {
  const editor = useEditor();
  const layers = useEditorState(() => getStyledLayers(editor));
  const defaultStyle = useStore(
    editor.getResource(createDrawingOptionsStore),
    ({style}) => style,
  );
  return {
    layers,
    style: layers[0]?.params ?? defaultStyle,
    createHandlers: (action, getFields) =>
      createStyleHandlers(editor, layers, action, getFields),
  };
}

/** Returns `{unit, dpi}` for stroke lengths, which print documents give in points. */
export function useStrokeUnits() {
  const {unit, dpi} = useDocumentUnits();
  return {unit: unit === 'px' ? 'px' : 'pt', dpi};
}
