import {useCallback} from 'react';

import {useEditor, useEditorState, useRenderedValue} from '../../../editor';
import {computeHistogram, showLayersBelow} from '../../../render';

const isAlwaysAffected = () => true;

/** Returns the histogram of the active spread, or of what is below `belowLayerId`. Null at first. */
export function useHistogram(belowLayerId = null) {
  const editor = useEditor();
  const spread = useEditorState(() => editor.getActiveSpread());
  const renderHistogram = useCallback(
    (signal) =>
      computeHistogram(editor.context, spread, {
        signal,
        getDisplayOpacity:
          belowLayerId && showLayersBelow(editor.getDocument(), belowLayerId),
      }),
    [editor, spread, belowLayerId],
  );
  return useRenderedValue(renderHistogram, isAlwaysAffected);
}
