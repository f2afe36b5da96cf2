import ProgressDialog from './ProgressDialog';

/**
 * Runs the async `run({signal, onProgress, askQuestion})` behind a dialog with progress and Cancel. Resolves to
 * its result, or to null after a cancellation or a failure, which is shown to the user.
 */
export function runWithProgress(editor, title, run) {
  return new Promise((resolve) => {
    editor.openDialog(ProgressDialog, {title, run, onDone: resolve});
  });
}
