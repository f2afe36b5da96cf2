import {getParagraphs, resolveFormat} from '../../document';
import {
  IDENTITY_MATRIX,
  UNBOUNDED,
  createBounds,
  expandBounds,
  transformBounds,
  uniteBounds,
} from '../../geometry';
import {runTask} from '../../runtime';
import {
  PICTURE_BYTES_PER_LINE,
  drawFrameLayout,
  drawGlyphRuns,
  getImportedRunsBounds,
  getTextLayouts,
  loadFrameGlyphRuns,
  runTaskWithin,
} from '../text';
import {drawTransformedImage} from './image-frame';

const SAMPLED_PARAGRAPH_COUNT = 4;
const MIN_OVERHANG_INCHES = 0.25;

function getFallbackBounds({params}, {document}) {
  const {width, height} = document.assets.get(params.fallbackAssetId);
  return transformBounds(
    params.fallbackTransform ?? IDENTITY_MATRIX,
    createBounds(0, 0, width, height),
  );
}

/** Returns how far glyphs can reach past a fixed frame. Laying it out would need all earlier frames. */
function estimateOverhang({params}, {document}) {
  const story = document.stories.get(params.storyId);
  const paragraphs =
    story.frameIds.length === 1
      ? getParagraphs(story).slice(0, SAMPLED_PARAGRAPH_COUNT)
      : [];
  return paragraphs
    .flatMap((paragraph) =>
      paragraph.runs.map((run) => resolveFormat(document, paragraph, run)),
    )
    .reduce(
      (overhang, {fontSize, baselineShift}) =>
        Math.max(overhang, fontSize / 2 + Math.abs(baselineShift)),
      MIN_OVERHANG_INCHES * document.dpi,
    );
}

function getBounds(layer, context) {
  const {params, payload} = layer;
  if (params.fallbackAssetId) return getFallbackBounds(layer, context);
  if (payload?.importedGlyphRuns)
    return getImportedRunsBounds(payload.importedGlyphRuns);
  const layouts = getTextLayouts(context);
  // The bounds include what is still on screen, so that invalidating the layer erases it.
  const shownBounds = layouts.shownLayouts.get(layer.id)?.bounds ?? null;
  if (params.sizing === 'fixed' && !params.path) {
    return uniteBounds(
      shownBounds,
      expandBounds(
        layouts.getFrameBox(layer),
        estimateOverhang(layer, context),
      ),
    );
  }
  return uniteBounds(
    shownBounds,
    layouts.getLayoutNow(layer)?.bounds ?? UNBOUNDED,
  );
}

function getFrame(layer, context) {
  const {sizing, fallbackAssetId} = layer.params;
  if (fallbackAssetId && sizing === 'auto')
    return getFallbackBounds(layer, context);
  const importedRuns = layer.payload?.importedGlyphRuns;
  // Imported glyphs are shown, and must be hit, before the fonts of their story have loaded.
  return (
    getTextLayouts(context).getFrameBox(layer) ??
    (importedRuns ? getImportedRunsBounds(importedRuns) : null)
  );
}

/** A task that returns the cached picture of a frame, or null if the frame was deleted meanwhile. */
function* loadPicture(layer, {context, pageIndex}) {
  const importedRuns = layer.payload?.importedGlyphRuns;
  if (importedRuns) {
    const runs = yield* loadFrameGlyphRuns(context, layer);
    return context.getPicture(
      {
        key: layer.id,
        dependencies: [importedRuns],
        byteSize: PICTURE_BYTES_PER_LINE * (runs.length + 1),
      },
      (canvas) => drawGlyphRuns(canvas, runs, context),
    );
  }
  const layouts = getTextLayouts(context);
  layouts.trackLayout(layer.id, yield* layouts.engine.layOutFrame(layer.id));
  const layout = yield* layouts.engine.layOutFrame(layer.id, pageIndex);
  return (
    layout &&
    context.getPicture(
      {
        key: `${layer.id}/${pageIndex}`,
        dependencies: [layout],
        byteSize: PICTURE_BYTES_PER_LINE * (layout.lines.length + 1),
      },
      (canvas) => drawFrameLayout(canvas, layout, context),
    )
  );
}

export const textLayerType = {
  getBounds,
  getFrame,

  onDocumentChange(context, change) {
    getTextLayouts(context).applyChange(change);
  },

  *draw(canvas, layer, view) {
    const {fallbackAssetId, fallbackTransform} = layer.params;
    if (fallbackAssetId) {
      yield* drawTransformedImage(
        canvas,
        {
          assetId: fallbackAssetId,
          transform: fallbackTransform ?? IDENTITY_MATRIX,
        },
        view,
      );
      return;
    }
    const picture = view.isLive
      ? runTaskWithin(loadPicture(layer, view))
      : yield* loadPicture(layer, view);
    if (picture) canvas.drawPicture(picture);
    else if (view.isLive)
      yield runTask(loadPicture(layer, view), {
        get aborted() {
          return view.context.isDisposed;
        },
      });
  },
};
