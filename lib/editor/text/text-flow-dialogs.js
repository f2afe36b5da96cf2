import {runWithProgress} from '../panels/run-with-progress';
import {autoflowStory, placeTextFile} from './text-flow';

export function autoflowWithProgress(editor, storyId) {
  return runWithProgress(editor, 'Flowing text', (request) =>
    autoflowStory(editor, storyId, request),
  );
}

export async function pickAndPlaceTextFile(editor) {
  const file = await editor.services.filePicker
    .pickFile()
    .catch((error) => editor.showError(error));
  if (file)
    await runWithProgress(editor, `Placing ${file.name}`, (request) =>
      placeTextFile(editor, file, request),
    );
}
