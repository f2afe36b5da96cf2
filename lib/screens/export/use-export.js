import {useCallback, useEffect, useState} from 'react';

import {useCancellableTask} from '../../components';
import {exportFile} from '../../formats';
import {getTextEngine} from '../../render';
import {runTask} from '../../runtime';
import {useAsyncResult} from './use-async-result';

function* layOutStories(textEngine) {
  for (const {id, frameIds} of textEngine.document.stories.values()) {
    if (frameIds.length > 1) yield* textEngine.layOutStory(id);
  }
}

/**
 * Runs an export of the editor's document. While preflight waits for an answer, `preflight` is
 * `{findings, answer(continues)}`.
 */
export function useExport(editor) {
  const {services, assetStore} = editor;
  const task = useCancellableTask(
    'The export failed. Check your free storage and try again.',
  );
  const [exportedFile, setExportedFile] = useState(null);
  const [preflight, setPreflight] = useState(null);
  const textEngine = getTextEngine(editor.context);
  // The text is laid out while the user fills in the form.
  useAsyncResult(
    useCallback(
      (signal) => runTask(layOutStories(textEngine), signal),
      [textEngine],
    ),
  );
  // Leaving the screen ends an export that waits for its answer.
  useEffect(() => () => preflight?.answer(false), [preflight]);

  const confirmFindings = (findings) =>
    new Promise((answer) => {
      setPreflight({findings, answer});
    }).finally(() => setPreflight(null));

  async function startExport(options) {
    const document = editor.getDocument();
    setExportedFile(
      await task.startTask((request) =>
        exportFile({
          ...request,
          services,
          document,
          assetStore,
          options,
          confirmFindings,
          textEngine,
        }),
      ),
    );
  }

  return {
    ...task,
    preflight,
    exportedFile,
    startExport,
    closeResult: () => setExportedFile(null),
  };
}
