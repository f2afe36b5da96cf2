import {
  MAX_PAGE_COUNT,
  addStory,
  addTextStyle,
  applyRecipes,
  createParagraph,
  createStory,
  createTextStyle,
  getFrameStory,
  getStoryRange,
  insertLayers,
  isLayerLocked,
  isLinkableFrame,
  isRangeEmpty,
  replaceParagraphs,
} from '../../document';
import {loadTextFileReader} from '../../formats/text';
import {getTextEngine} from '../../render';
import {createId, runTask} from '../../runtime';
import {AssetStore, TEMPORARY_DIRECTORY} from '../../storage';
import {createMarginFrame, planAutoflow} from '../../text';
import {getBodyFontSize} from './text-layers';
import {getTextSession} from './text-session';

const BODY_STYLE_NAME = 'Body';
const HEADING_SCALES = [2, 1.5, 1.25];

/** Commits `recipes` and continues the story on further pages, in one undo step. Resolves to a message, or null. */
async function executeWithAutoflow(
  editor,
  action,
  {recipes = [], storyId, signal, onProgress},
) {
  const {document} = applyRecipes(editor.getDocument(), recipes);
  const plan = await runTask(
    planAutoflow(getTextEngine(editor.context), {
      document,
      storyId,
      onProgress,
    }),
    signal,
  );
  editor.history.execute(action, ...recipes, ...plan.recipes);
  if (plan.isOverset) {
    const limit =
      editor.getDocument().pages.length === MAX_PAGE_COUNT
        ? `Page limit reached (${MAX_PAGE_COUNT})`
        : 'Layer limit reached';
    return `${limit}. The rest of the text is kept, but not shown.`;
  }
  if (plan.frameCount === 0) return null;
  return plan.frameCount === 1
    ? 'The text continues on 1 more page.'
    : `The text continues on ${plan.frameCount} more pages.`;
}

export async function autoflowStory(editor, storyId, request) {
  editor.showMessage(
    (await executeWithAutoflow(editor, 'Autoflow', {storyId, ...request})) ??
      'All of the text already fits.',
  );
}

/** Returns a Map from each heading level to its paragraph style. A style of the document is used if it has the name. */
function createPlacedStyles(document, headingLevels) {
  const bodySize = getBodyFontSize(document);
  const getStyle = (fields) =>
    [...document.paragraphStyles.values()].find(
      ({name}) => name === fields.name,
    ) ?? createTextStyle(fields);
  const body = getStyle({
    name: BODY_STYLE_NAME,
    format: {fontSize: bodySize, spaceAfter: bodySize / 2},
  });
  const getHeadingStyle = (level) =>
    getStyle({
      name: `Heading ${level}`,
      basedOnId: body.id,
      format: {
        fontSize: bodySize * (HEADING_SCALES[level - 1] ?? 1),
        fontWeight: 700,
        spaceBefore: bodySize,
        keepsWithNext: true,
      },
    });
  return new Map(
    [...new Set([0, ...headingLevels])].map((level) => [
      level,
      level === 0 ? body : getHeadingStyle(level),
    ]),
  );
}

/** Returns `{frame, range}` for the caret, or for a selected frame with no text. Otherwise returns null. */
function findPlacementTarget(editor) {
  const document = editor.getDocument();
  const {frameId, range} = getTextSession(editor).store.getState();
  if (frameId) return {frame: document.layers.get(frameId), range};
  const frame = editor
    .getSelectedLayers()
    .find(
      (layer) => isLinkableFrame(layer) && !isLayerLocked(document, layer.id),
    );
  const storyRange = frame && getStoryRange(getFrameStory(document, frame.id));
  return frame && isRangeEmpty(storyRange) ? {frame, range: storyRange} : null;
}

/** Resolves to the result of `read(reader)` on a temporary copy of a picked file. */
export async function readPickedFile({fileSystem}, file, read) {
  const assetStore = new AssetStore(
    fileSystem,
    `${TEMPORARY_DIRECTORY}/${createId()}`,
  );
  try {
    return await read(
      assetStore.createReader(await assetStore.copyPickedFile(file)),
    );
  } finally {
    await fileSystem.remove(assetStore.directory);
  }
}

/**
 * Places a .txt or .docx file at the caret or in the selected empty frame. Without either, it fills
 * the margins of the active page and as many more as it needs.
 */
export async function placeTextFile(editor, file, request = {}) {
  const {assertTextFileSize, readTextFile} = await loadTextFileReader();
  assertTextFileSize(file.byteSize);
  const content = await readPickedFile(editor.services, file, (reader) =>
    readTextFile(reader, request),
  );
  const document = editor.getDocument();
  const styles = createPlacedStyles(
    document,
    content.paragraphs.map(({headingLevel}) => headingLevel),
  );
  const paragraphs = content.paragraphs.map(({spans, format, headingLevel}) =>
    createParagraph({spans, format, styleId: styles.get(headingLevel).id}),
  );
  const addStyles = (draft) =>
    styles.forEach((style) =>
      addTextStyle(draft, {collection: 'paragraphStyles', style}),
    );
  const target = findPlacementTarget(editor);
  const messages = [...content.notes];
  getTextSession(editor).clearSelection();
  if (target) {
    editor.history.execute('Place text', addStyles, (draft) =>
      replaceParagraphs(draft, {
        storyId: target.frame.params.storyId,
        range: target.range,
        paragraphs,
      }),
    );
  } else {
    const {page} = editor
      .getActiveSpread()
      .pages.find(
        (spreadPage) =>
          spreadPage.page.id === editor.store.getState().activePageId,
      );
    const story = createStory({paragraphs});
    const frame = createMarginFrame(page, {storyId: story.id, name: file.name});
    const addFrame = (draft) => {
      insertLayers(draft, {layers: [frame], position: {pageId: page.id}});
      addStory(draft, {story, frameIds: [frame.id]});
    };
    messages.unshift(
      await executeWithAutoflow(editor, 'Place text', {
        ...request,
        recipes: [addStyles, addFrame],
        storyId: story.id,
      }),
    );
    editor.selectLayers([frame.id]);
  }
  if (messages.some(Boolean))
    editor.showMessage(messages.filter(Boolean).join(' '));
}
