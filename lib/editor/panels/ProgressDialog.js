import {useEffect} from 'react';

import {
  Dialog,
  ProgressView,
  useCancellableTask,
  useImportQuestions,
} from '../../components';
import {CancellationError} from '../../runtime';
import {useEditor} from '../editor-context';

/** Runs `run({signal, onProgress, askQuestion})` when it is mounted, and closes itself afterward. */
export default function ProgressDialog({title, run, onDone}) {
  const editor = useEditor();
  const {startTask, cancelTask, progress} = useCancellableTask();
  const {askQuestion, questionDialog} = useImportQuestions();

  useEffect(() => {
    function showFailure(error) {
      if (!(error instanceof CancellationError)) editor.showError(error);
      return null;
    }
    startTask((request) =>
      run({...request, askQuestion}).catch(showFailure),
    ).then((result) => {
      editor.store.setState({dialog: null});
      onDone(result);
    });
  }, [editor, startTask, run, onDone, askQuestion]);

  return (
    questionDialog ?? (
      <Dialog title={title} onDismiss={cancelTask}>
        <ProgressView progress={progress} onCancel={cancelTask} />
      </Dialog>
    )
  );
}
