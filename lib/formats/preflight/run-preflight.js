import {getInkLimit} from '../../color';
import {
  convertToPixels,
  createBounds,
  expandBounds,
  toRect,
} from '../../geometry';
import {getItemMatrix} from '../../render';
import {runTask} from '../../runtime';
import {LayerRasterizer} from '../common/layer-rasterizer';
import {checkBleed} from './check-bleed';
import {checkImages} from './check-images';
import {checkLayerInks} from './check-inks';
import {checkText} from './check-text';

/** Returns `item` and every drawn layer inside it or clipped to it, each with its `parentItem`. */
function listNestedItems(rasterizer, item) {
  const children = rasterizer.getChildLayers(item.layer).map((layer) => ({
    ...item,
    layer,
    parentItem: item,
    parentMatrix: getItemMatrix(item),
  }));
  const clippedItems = rasterizer
    .getClippedLayers(item.layer)
    .map((layer) => ({...item, layer}));
  return item.layer.opacity === 0
    ? []
    : [
        item,
        ...[...children, ...clippedItems].flatMap((innerItem) =>
          listNestedItems(rasterizer, innerItem),
        ),
      ];
}

/** Returns the sides of a page that are cut. The spine of facing pages is not. */
function listCutSides({facingPages}, {pageIndex}) {
  const spineSide = pageIndex % 2 === 0 ? 'minX' : 'maxX';
  return ['minX', 'minY', 'maxX', 'maxY'].filter(
    (side) => !facingPages || side !== spineSide,
  );
}

function* findProblems({context, regions, options, onProgress}) {
  const {document, colorTransforms} = context;
  const rasterizer = new LayerRasterizer({context, flattensGroups: true});
  const bleed = convertToPixels(options.bleedMm, 'mm', document.dpi);
  const inkLimit = getInkLimit(colorTransforms.pressProfile);
  const findings = new Map();
  for (const [index, region] of regions.entries()) {
    const {width, height} = toRect(region.bounds);
    const page = {
      bleed: options.layerIds ? 0 : bleed,
      trimBounds: createBounds(bleed, bleed, width, height),
      cutSides: listCutSides(document, region),
    };
    const items = rasterizer
      .findItems({...region, bounds: expandBounds(region.bounds, bleed)})
      .flatMap((item) => listNestedItems(rasterizer, item));
    for (const item of items) {
      const layerId = item.layer.id;
      [
        ...checkImages(context, item, inkLimit),
        ...(yield* checkText(context, item, inkLimit)),
        ...checkLayerInks(context, item.layer, inkLimit),
        ...checkBleed(context, item, page),
      ].forEach((message) =>
        findings.set(message + layerId, {message, layerId}),
      );
      yield;
    }
    onProgress((index + 1) / regions.length);
  }
  return [...findings.values()];
}

/** Resolves to a ReportEntry for each problem that a printer would find in the regions of an export request. */
export function runPreflight(request) {
  return runTask(findProblems(request), request.signal);
}
