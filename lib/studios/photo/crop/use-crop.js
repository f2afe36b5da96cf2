import {useStore} from 'zustand';

import {useEditor, useEditorState} from '../../../editor';
import {createCropStore, getCrop} from './crop-store';

export function useCrop() {
  const editor = useEditor();
  useStore(editor.getResource(createCropStore));
  useEditorState(({document, activePageId}) => [document.pages, activePageId]);
  return getCrop(editor);
}
