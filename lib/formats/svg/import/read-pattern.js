import {
  createScale,
  createTranslation,
  getDeterminant,
  multiplyMatrices,
  toRect,
} from '../../../geometry';
import {createGroupNode} from '../../common/layer-nodes';
import {createPattern} from '../../common/layer-patterns';
import {
  enterDefinition,
  resolveRegion,
  resolveUnits,
  transformScope,
} from './import-scope';
import {getViewBoxMatrix, parseTransform, parseViewBox} from './values';

function getContentMatrix(attributes, tileSize, bounds) {
  const viewBox = parseViewBox(attributes.viewBox);
  if (!viewBox && attributes.patternContentUnits === 'objectBoundingBox') {
    const {width, height} = toRect(bounds);
    return createScale(width, height);
  }
  return getViewBoxMatrix(viewBox, tileSize, attributes.preserveAspectRatio);
}

/** Returns a pattern Paint, a LayerPattern, or null for an empty pattern. */
export function* readPattern(element, scope, {bounds, opacity}) {
  const {attributes, contentElement} = scope.source.resolveTemplate(element);
  const region = resolveRegion(
    attributes,
    resolveUnits(attributes.patternUnits, scope, bounds),
  );
  if (!region) return null;
  const {x, y, width, height} = toRect(region);
  const transform = multiplyMatrices(
    parseTransform(attributes.patternTransform),
    createTranslation(x, y),
  );
  const contentMatrix = getContentMatrix(attributes, {width, height}, bounds);
  const contentScope = transformScope(
    enterDefinition(scope, contentElement),
    multiplyMatrices(transform, contentMatrix),
  );
  const children = yield* scope.importer.readChildren(
    contentElement,
    contentScope,
  );
  if (children.length === 0 || getDeterminant(transform) === 0) return null;
  const tile = createGroupNode(children, {transform: contentMatrix});
  return createPattern(tile, {width, height, transform, opacity}, scope);
}
