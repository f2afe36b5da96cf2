import {appendTextFrame, createStory} from '../../../document';
import {toRect} from '../../../geometry';
import {createRenderContext, getTextEngine} from '../../../render';
import {runTask} from '../../../runtime';
import {TextEngine, getFontProblems, getTextColumns} from '../../../text';
import {MESSAGES} from '../messages';

const MAX_HEADLINE_LENGTH = 100;

/** A conversion resource. Body text is laid out only if it has tables, anchored objects or footnotes. */
function createContextLoader({document, request: {services, assetStore}}) {
  let context = null;
  return {
    async loadContext() {
      context ??= await createRenderContext({services, document, assetStore});
      return context;
    },
    dispose: () => context?.dispose(),
  };
}

/** Resolves to the TextEngine of the document under construction. */
export async function loadTextEngine(conversion) {
  return getTextEngine(
    await conversion.getResource(createContextLoader).loadContext(),
  );
}

/** A conversion resource, whose variants share their fonts and shaped words. */
function createMeasuringEngine({document, request: {services, assetStore}}) {
  return new TextEngine({document, services, assetStore});
}

/** Resolves to the FrameLayout of `paragraphs` in a column of `width` and any height. */
function layOutParagraphs(conversion, paragraphs, width) {
  const document = {
    ...conversion.document,
    layers: new Map(),
    stories: new Map(),
  };
  const frame = appendTextFrame(document, createStory({paragraphs}), {
    sizing: 'autoHeight',
    width,
  });
  const engine = conversion
    .getResource(createMeasuringEngine)
    .createVariant(document);
  return runTask(engine.layOutFrame(frame.id), conversion.request.signal);
}

/** Resolves to the distance from the top of `paragraphs` to their last baseline, in a column of `width`. */
export async function measureTextHeight(conversion, paragraphs, width) {
  const {lines} = await layOutParagraphs(conversion, paragraphs, width);
  return lines[lines.length - 1]?.baseline ?? 0;
}

/**
 * The frame of a headline or label usually fits its text exactly, so a wider substitute font would
 * hide the last word. This extends such a frame by that line.
 */
export async function fitFrameToSubstituteFont(conversion, layer, paragraphs) {
  const {sizing, path, columnCount} = layer.params;
  const textLength = paragraphs.reduce((sum, {text}) => sum + text.length, 0);
  if (
    sizing !== 'fixed' ||
    path ||
    columnCount > 1 ||
    textLength === 0 ||
    textLength > MAX_HEADLINE_LENGTH
  )
    return;
  const {width, height} = toRect(getTextColumns(layer.params)[0]);
  const layout = await layOutParagraphs(conversion, paragraphs, width);
  const hiddenLines = layout.lines.filter(
    ({baseline, contentCount}) => baseline > height && contentCount > 0,
  );
  if (
    hiddenLines.length !== 1 ||
    getFontProblems(layout).missingFonts.length === 0
  )
    return;
  layer.params.height += hiddenLines[0].baseline - height;
  conversion.addReportEntry(MESSAGES.tallerFrame, layer.id);
}
