import {
  normalizeStoryText,
  replaceParagraphs,
  replaceText,
  sliceParagraphs,
} from '../../document';
import {getTextSession} from './text-session';

/** An editor resource with the formatting of the copied text, which the system clipboard cannot hold. */
function createCopiedText() {
  return {text: null, paragraphs: null};
}

export function insertText(editor, action, text) {
  const session = getTextSession(editor);
  const format = session.store.getState().pendingFormat;
  session.replaceSelection(action, (draft, target) =>
    replaceText(draft, {...target, text, format}),
  );
}

export function copyText(editor) {
  const {story, store} = getTextSession(editor);
  const paragraphs = sliceParagraphs(story, store.getState().range);
  const text = paragraphs.map((paragraph) => paragraph.text).join('\n');
  Object.assign(editor.getResource(createCopiedText), {text, paragraphs});
  editor.services.clipboard.writeText(text);
}

export function cutText(editor) {
  copyText(editor);
  insertText(editor, 'Cut', '');
}

export async function pasteText(editor) {
  const session = getTextSession(editor);
  const text = normalizeStoryText(await editor.services.clipboard.readText());
  const {text: copiedText, paragraphs} = editor.getResource(createCopiedText);
  if (!session.store.getState().storyId) return;
  if (text === '')
    editor.showMessage('There is no text to paste. Copy some first.');
  else if (text === copiedText)
    session.replaceSelection('Paste', (draft, target) =>
      replaceParagraphs(draft, {...target, paragraphs}),
    );
  else insertText(editor, 'Paste', text);
}
