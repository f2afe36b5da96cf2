import {useEffect, useState} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {getTextEngine} from '../../render';
import {CancellationError, runTask} from '../../runtime';
import {useEditor, useEditorState} from '../editor-context';
import {getSelectedText} from './text-selection';
import {getTextSession} from './text-session';

export function useTextSessionState(selector) {
  return useStore(getTextSession(useEditor()).store, useShallow(selector));
}

/** Returns the current result of getSelectedText. */
export function useSelectedText() {
  useEditorState(({document, selectedLayerIds}) => [
    document,
    selectedLayerIds,
  ]);
  useTextSessionState(({range, frameId, pendingFormat}) => [
    range,
    frameId,
    pendingFormat,
  ]);
  return getSelectedText(useEditor());
}

/** Returns the FrameLayout of a text layer, or null until it is first laid out. */
export function useFrameLayout(frameId) {
  const {context} = useEditor();
  const document = useEditorState((state) => state.document);
  const [layout, setLayout] = useState(null);
  useEffect(() => {
    const controller = new AbortController();
    runTask(
      getTextEngine(context).layOutFrame(frameId),
      controller.signal,
    ).then(
      setLayout,
      (error) => error instanceof CancellationError || console.error(error),
    );
    return () => controller.abort();
  }, [context, document, frameId]);
  return layout;
}
