import {
  createScale,
  createTranslation,
  expandBounds,
  hasOverlap,
  multiplyMatrices,
  toRect,
  transformBounds,
  uniteBounds,
} from '../../../geometry';
import {
  FilterMode,
  SurfaceTarget,
  bakeSeparationTable,
  createImageShader,
  createSeparationShader,
  fillBounds,
  readImagePixels,
  renderRegion,
  runInScope,
} from '../../../render';
import {runTask} from '../../../runtime';
import {
  combinePlates,
  hasExactInks,
  loadPlateContexts,
} from '../../common/ink-plates';
import {LayerRasterizer, createItemFilter} from '../../common/layer-rasterizer';

const PAPER_COLOR = Float32Array.of(1, 1, 1, 1);

/** Splits the items of a region into runs `{items, isExact}`, bottom to top. The others are composited in RGB. */
function findRuns(rasterizer, allItems) {
  const {document} = rasterizer.context;
  const {mergedItems, items} = rasterizer.partitionItems(allItems);
  const isItemExact = ({layer}) =>
    rasterizer
      .listDrawnLayers(layer)
      .every((drawnLayer) => hasExactInks(document, drawnLayer));
  const runs =
    mergedItems.length > 0
      ? [{items: mergedItems, isExact: mergedItems.every(isItemExact)}]
      : [];
  items.forEach((item) => {
    const isExact = isItemExact(item);
    if (runs[runs.length - 1]?.isExact !== isExact)
      runs.push({items: [], isExact});
    runs[runs.length - 1].items.push(item);
  });
  return runs;
}

/** Lists the layers with ink values that `runs` composite in RGB. */
function reportChangedInks(document, runs) {
  return runs
    .flatMap(({isExact, layers}) => (isExact ? [] : layers))
    .filter(
      (layer) =>
        layer.type !== 'group' &&
        !layer.maskSettings &&
        hasExactInks(document, {...layer, blendMode: 'normal', effects: []}),
    )
    .map(({id}) => ({
      message:
        'Ink values changed under an adjustment, mask, effect or blend mode.',
      layerId: id,
    }));
}

/**
 * Resolves to `{report, renderInks(pixelBounds)}`, whose task returns the CMYK bytes of part of a region
 * at `size`. CMYK colors and images keep their values, and RGB content goes through the press profile.
 */
export async function createInkRenderer(context, region, {size, signal}) {
  const {Skia} = context;
  const rasterizer = new LayerRasterizer({
    context,
    supportsLayer: ({type}) => type !== 'adjustment',
    supportsBlendMode: (blendMode) => blendMode === 'normal',
    flattensGroups: true,
  });
  const rect = toRect(region.bounds);
  const scale = createScale(size.width / rect.width, size.height / rect.height);
  const matrix = multiplyMatrices(scale, createTranslation(-rect.x, -rect.y));
  const allItems = rasterizer.findItems(region);
  const runs = findRuns(rasterizer, allItems).map(({items, isExact}) => {
    const ownIds = new Set(items.map(({layer}) => layer.id));
    const itemBounds = items.reduce(
      (union, item) => uniteBounds(union, rasterizer.getItemBounds(item)),
      null,
    );
    return {
      isExact,
      layers: items.flatMap(({layer}) => rasterizer.listDrawnLayers(layer)),
      bounds: expandBounds(transformBounds(scale, itemBounds), 1),
      getDisplayOpacity: createItemFilter(
        allItems.filter(({layer}) => !ownIds.has(layer.id)),
      ),
    };
  });
  const exactLayers = runs.flatMap(({isExact, layers}) =>
    isExact ? layers : [],
  );
  const plateContexts = await loadPlateContexts(context, exactLayers, signal);
  const table =
    runs.some(({isExact}) => !isExact) &&
    (await runTask(bakeSeparationTable(context.colorTransforms), signal));

  function drawRunImage(target, image, inkIndexes) {
    runInScope((scope) => {
      const {minX, minY} = target.bounds;
      const source = scope.add(
        createImageShader(Skia, image, {
          matrix: createTranslation(minX, minY),
          filterMode: FilterMode.Nearest,
        }),
      );
      const shader = inkIndexes
        ? scope.add(
            createSeparationShader(context, source, {table, inkIndexes}),
          )
        : source;
      fillBounds(Skia, target.getCanvas(), target.bounds, {shader});
    });
  }

  function* drawRun({isExact, getDisplayOpacity}, targets) {
    const options = {
      spread: region.spread,
      matrix,
      bounds: targets[0].bounds,
      getDisplayOpacity,
    };
    const rgbImage = isExact
      ? null
      : targets[0].scope.add(yield* renderRegion(context, options));
    for (const [index, plateContext] of plateContexts.entries()) {
      const target = targets[index];
      const image = isExact
        ? target.scope.add(yield* renderRegion(plateContext, options))
        : rgbImage;
      if (image)
        drawRunImage(
          target,
          image,
          isExact ? null : plateContext.plate.inkIndexes,
        );
      yield;
    }
  }

  function* renderInks(bounds) {
    const targets = plateContexts.map(() => new SurfaceTarget(context, bounds));
    try {
      targets.forEach((target) => target.getCanvas().drawColor(PAPER_COLOR));
      for (const run of runs) {
        if (hasOverlap(run.bounds, bounds)) yield* drawRun(run, targets);
      }
      return yield* combinePlates(
        targets.map((target) =>
          readImagePixels(target.scope.add(target.readImage())),
        ),
      );
    } finally {
      targets.forEach((target) => target.dispose());
    }
  }
  return {report: reportChangedInks(context.document, runs), renderInks};
}
