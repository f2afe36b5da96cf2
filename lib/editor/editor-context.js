import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

export const EditorContext = createContext(null);

export function useEditor() {
  return useContext(EditorContext);
}

/** The result of `selector` is compared shallowly, so it can be a new array or object. */
export function useEditorState(selector) {
  return useStore(useEditor().store, useShallow(selector));
}

export function useSelectedLayers() {
  return useEditorState(({document, selectedLayerIds}) =>
    selectedLayerIds.map((id) => document.layers.get(id)),
  );
}

/** Returns `{unit, dpi}`, for LengthField. */
export function useDocumentUnits() {
  return useEditorState(({document: {unit, dpi}}) => ({unit, dpi}));
}

/** Returns the `onPreview` and `onCommit` props of a control that calls `applyValue(draft, value)`. */
export function createEditHandlers(editor, action, applyValue) {
  return {
    onPreview: (value) => editor.preview((draft) => applyValue(draft, value)),
    onCommit: (value) =>
      editor.execute(action, (draft) => applyValue(draft, value)),
  };
}
