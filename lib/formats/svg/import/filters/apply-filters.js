import {
  containsBounds,
  createTranslation,
  expandBounds,
  toRect,
  transformBounds,
} from '../../../../geometry';
import {clipNodeToRect, createGroupNode} from '../../../common/layer-nodes';
import {matchEffects} from './match-effects';
import {canRasterizeFilter, rasterizeFilter} from './rasterize-filter';
import {readFilters} from './read-filters';

// Beyond this many times its sigma, a blur is too faint for the edge of a filter region to show.
const VISIBLE_BLUR_EXTENT = 1.9;

function exceedsRegion(
  {type, offsetX = 0, offsetY = 0, blur = 0, sigmaX = blur, sigmaY = blur},
  bounds,
  region,
) {
  const effectBounds = transformBounds(
    createTranslation(offsetX, offsetY),
    expandBounds(bounds, VISIBLE_BLUR_EXTENT * Math.max(sigmaX, sigmaY)),
  );
  return type !== 'innerShadow' && !containsBounds(region, effectBounds);
}

function addEffects(node, effects, {bounds, region}) {
  const effectNode =
    node.layer.effects.length > 0 ? createGroupNode([node]) : node;
  Object.assign(effectNode.layer, {effects, blendMode: 'normal'});
  const needsClip =
    bounds && effects.some((effect) => exceedsRegion(effect, bounds, region));
  return needsClip
    ? clipNodeToRect(createGroupNode([effectNode]), toRect(region))
    : effectNode;
}

function* applyFilter(node, filter, bounds) {
  const {
    region,
    scope: {importer},
  } = filter;
  if (!region) {
    node.layer.visible = false;
    return node;
  }
  const effects = yield* matchEffects(filter);
  if (effects) return addEffects(node, effects, {bounds, region});
  if (!canRasterizeFilter(filter)) {
    importer.addReportEntry(
      'A filter is not supported and was left out.',
      node.layer.id,
    );
    return node;
  }
  const rasterNode = yield* rasterizeFilter(node, filter);
  rasterNode.layer.name = 'Filter result';
  node.layer.visible = false;
  const group = createGroupNode([node, rasterNode], {name: node.layer.name});
  importer.addReportEntry(
    'A filter was converted to pixels. The original is kept as a hidden layer.',
    group.layer.id,
  );
  return {...group, bounds};
}

function isBackgroundBlend({name, attributes}) {
  return name === 'feBlend' && attributes.in2 === 'BackgroundImage';
}

/** Browsers give a filter an empty background image, so a blend with it passes its input through. */
function skipBackgroundBlends(filter) {
  return {
    ...filter,
    primitives: filter.primitives.map((primitive) =>
      isBackgroundBlend(primitive)
        ? {...primitive, name: 'feOffset'}
        : primitive,
    ),
  };
}

/** Returns `node` with its filters as live effects, or else as pixels. `bounds` is its bounding box. */
export function* applyFilters(node, scope, bounds) {
  let result = node;
  for (const filter of readFilters(scope, bounds)) {
    result = yield* applyFilter(
      result,
      filter.region ? skipBackgroundBlends(filter) : filter,
      bounds,
    );
  }
  return result;
}
