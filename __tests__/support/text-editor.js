import {getStoryText} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {getTextEngine} from '../../lib/render';
import {runTask} from '../../lib/runtime';
import {openTestEditor, selectTool} from './editor';
import {createTextDocument} from './text';

export const LINKED_FRAMES = [
  {height: 12},
  {height: 12, transform: createTranslation(100, 0)},
];

export async function openStoryEditor(...documentArguments) {
  const editor = await openTestEditor(createTextDocument(...documentArguments));
  await runTask(getTextEngine(editor.context).layOutStory('story'));
  selectTool(editor, 'layout', 'text');
  return editor;
}

export function readTexts(editor) {
  return [...editor.getDocument().stories.values()].map(getStoryText);
}
