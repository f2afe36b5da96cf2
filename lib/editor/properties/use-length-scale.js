import {useEditorState} from '../editor-context';

const REFERENCE_PAGE_SIZE = 500;

/** Returns the factor by which default lengths and slider ranges grow with the document's size. */
export function getLengthScale({width, height}) {
  return Math.max(1, Math.round(Math.min(width, height) / REFERENCE_PAGE_SIZE));
}

export function useLengthScale() {
  return useEditorState(({document}) => getLengthScale(document));
}
