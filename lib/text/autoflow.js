import {
  MAX_LAYER_COUNT,
  MAX_PAGE_COUNT,
  applyRecipes,
  createTextLayer,
  getBaseState,
  getChildIds,
  insertLayers,
  insertPages,
  locatePage,
} from '../document';
import {createTranslation} from '../geometry';
import {UserError, createId, createRange} from '../runtime';

const DEFAULT_MARGIN_RATIO = 0.08;

/** Returns a text layer that fills the margins and columns of `page`. A page without margins gets a border. */
export function createMarginFrame(
  {width, height, margins, columnCount, columnGutter},
  fields,
) {
  const border = DEFAULT_MARGIN_RATIO * Math.min(width, height);
  const {top, right, bottom, left} = Object.values(margins).some(Boolean)
    ? margins
    : {top: border, right: border, bottom: border, left: border};
  return createTextLayer({
    width: width - left - right,
    height: height - top - bottom,
    columnCount,
    columnGutter,
    transform: createTranslation(left, top),
    ...fields,
  });
}

function countEmptyPagesAfter(document, pageIndex) {
  const laterPages = document.pages.slice(pageIndex + 1);
  const usedIndex = laterPages.findIndex(
    ({id}) => getChildIds(document, id).length > 0,
  );
  return usedIndex < 0 ? laterPages.length : usedIndex;
}

/** Returns the recipes that continue a story on `frameCount` pages after `pageIndex`. */
function createFlowRecipes(
  {storyId, name, pageIndex, emptyPageCount},
  frameCount,
) {
  const pageIds = createRange(emptyPageCount, frameCount).map(() => createId());
  function addPages(draft) {
    if (pageIds.length > 0)
      insertPages(draft, {pageIndex: pageIndex + emptyPageCount, pageIds});
  }
  function addFrames(draft) {
    getBaseState(draft)
      .pages.slice(pageIndex + 1, pageIndex + 1 + frameCount)
      .forEach((page) => {
        const frame = createMarginFrame(page, {storyId, name});
        insertLayers(draft, {layers: [frame], position: {pageId: page.id}});
        draft.stories.get(storyId).frameIds.push(frame.id);
      });
  }
  return [addPages, addFrames];
}

/**
 * A task that plans how the overset text of a story in `document` continues: on the empty pages that
 * follow it, and then on new ones. Returns `{recipes, frameCount, isOverset}`. The story stays
 * overset if it reaches the page or layer limit.
 */
export function* planAutoflow(
  engine,
  {document, storyId, onProgress = () => {}},
) {
  const {frameIds, paragraphs} = document.stories.get(storyId);
  const lastFrame = document.layers.get(frameIds.at(-1));
  const {pageIndex} = locatePage(document, lastFrame.pageId);
  if (pageIndex < 0)
    throw new UserError('Text on a master page cannot flow onto new pages.');
  const emptyPageCount = countEmptyPagesAfter(document, pageIndex);
  const flow = {storyId, name: lastFrame.name, pageIndex, emptyPageCount};
  const maxFrameCount = Math.min(
    emptyPageCount + MAX_PAGE_COUNT - document.pages.length,
    MAX_LAYER_COUNT - document.layers.size,
  );

  const trial = applyRecipes(
    document,
    createFlowRecipes(flow, maxFrameCount),
  ).document;
  const trialEngine = engine.createVariant(trial);
  const trialFrameIds = trial.stories
    .get(storyId)
    .frameIds.slice(frameIds.length - 1);
  for (let frameCount = 0; ; frameCount += 1) {
    const {hasOverflow, lines} = yield* trialEngine.layOutFrame(
      trialFrameIds[frameCount],
    );
    if (!hasOverflow || frameCount === maxFrameCount) {
      return {
        recipes: createFlowRecipes(flow, frameCount),
        frameCount,
        isOverset: hasOverflow,
      };
    }
    if (frameCount > 0 && lines.length === 0) {
      throw new UserError(
        'The text does not fit inside the margins. Make the text or the margins smaller.',
      );
    }
    onProgress(
      trialEngine.getFlow(storyId, null).cursor.paragraphIndex /
        paragraphs.size,
    );
  }
}
