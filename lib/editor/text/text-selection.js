import {
  formatCharacters,
  formatParagraphs,
  getInsertionRun,
  getStoryRange,
  isLayerLocked,
  isRangeEmpty,
  resolveFormat,
} from '../../document';
import {getTextScale} from './text-layers';
import {getTextSession} from './text-session';

const MIN_BOLD_WEIGHT = 600;

/** Returns `{storyId, range}` for the selection in the edited story, or else for all of each selected text layer. */
function getTextTargets(editor) {
  const {storyId, range} = getTextSession(editor).store.getState();
  if (storyId) return [{storyId, range}];
  const document = editor.getDocument();
  const storyIds = editor
    .getSelectedLayers()
    .filter(({id, type}) => type === 'text' && !isLayerLocked(document, id))
    .map(({params}) => params.storyId);
  return [...new Set(storyIds)].map((id) => ({
    storyId: id,
    range: getStoryRange(document.stories.get(id)),
  }));
}

/**
 * Returns the `paragraph`, `run` and resolved `format` at the start of the selected text, with its
 * `frame` and the `scale` of that frame. Returns null if no text is selected.
 */
export function getSelectedText(editor) {
  const [target] = getTextTargets(editor);
  const document = editor.getDocument();
  const story = document.stories.get(target?.storyId);
  const paragraph = story?.paragraphs.get(target.range.start.paragraphId);
  if (!paragraph) return null;
  const {frameId, pendingFormat} = getTextSession(editor).store.getState();
  const frame =
    document.layers.get(frameId) ??
    editor.getSelectedLayers().find(({params}) => params.storyId === story.id);
  const run = getInsertionRun(story, target.range);
  return {
    frame,
    paragraph,
    run,
    format: {...resolveFormat(document, paragraph, run), ...pendingFormat},
    scale: getTextScale(document, frame.id),
  };
}

/** Runs `command(draft, {storyId, range, ...fields})` on the selected text, after `recipes`. */
export function editSelectedText(editor, action, command, fields, ...recipes) {
  const targets = getTextTargets(editor);
  editor.execute(action, ...recipes, (draft) =>
    targets.forEach((target) => command(draft, {...target, ...fields})),
  );
}

export function setParagraphFormat(editor, format) {
  editSelectedText(editor, 'Format paragraph', formatParagraphs, {format});
}

/** At a caret inside text, the properties apply to what is typed next. */
export function setCharacterFormat(editor, format, ...recipes) {
  const {store, story} = getTextSession(editor);
  const {storyId, range, pendingFormat} = store.getState();
  const coversParagraphs =
    !storyId ||
    (range.start.offset === 0 &&
      range.end.offset ===
        story.paragraphs.get(range.end.paragraphId).text.length);
  if (!coversParagraphs && isRangeEmpty(range)) {
    editor.execute('Add font', ...recipes);
    store.setState({pendingFormat: {...pendingFormat, ...format}});
  } else {
    editSelectedText(
      editor,
      'Format text',
      coversParagraphs ? formatParagraphs : formatCharacters,
      {format},
      ...recipes,
    );
  }
}

/** Returns `{label, icon, isSelected, change}` for the switches of a format. A PostScript name would override them. */
export function getEmphasisToggles({fontWeight, isItalic, isUnderlined}) {
  const isBold = fontWeight >= MIN_BOLD_WEIGHT;
  return [
    {
      label: 'Bold',
      icon: 'format-bold',
      isSelected: isBold,
      change: {fontWeight: isBold ? 400 : 700, postscriptName: null},
    },
    {
      label: 'Italic',
      icon: 'format-italic',
      isSelected: isItalic,
      change: {isItalic: !isItalic, postscriptName: null},
    },
    {
      label: 'Underline',
      icon: 'format-underline',
      isSelected: isUnderlined,
      change: {isUnderlined: !isUnderlined},
    },
  ];
}
