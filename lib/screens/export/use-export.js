import {useEffect, useState} from 'react';

import {useCancellableTask} from '../../components';
import {exportFile} from '../../formats';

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
