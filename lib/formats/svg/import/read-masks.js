import {containsBounds, multiplyMatrices, toRect} from '../../../geometry';
import {
  enterDefinition,
  findDefinition,
  resolveEffectRegion,
  resolveUnits,
  transformScope,
} from './import-scope';
import {
  attachMask,
  clipNodeToRect,
  createGroupNode,
  getNodeBounds,
  transformNode,
} from '../../common/layer-nodes';
import {parseTransform} from './values';

/** Returns one node for the children of a clip path or mask. */
function* readMaskContent(element, scope, {matrix, name}) {
  const children = matrix
    ? yield* scope.importer.readChildren(element, transformScope(scope, matrix))
    : [];
  const {visible, opacity, effects} = children[0]?.layer ?? {};
  // On a mask layer, visibility and opacity switch and fade the mask itself.
  const needsGroup =
    children.length !== 1 || !visible || opacity < 1 || effects.length > 0;
  const node = needsGroup ? createGroupNode(children) : children[0];
  node.layer.name = name;
  return matrix ? transformNode(matrix, node) : node;
}

/** SVG masks the result of a filter, whereas the effects of a layer follow its mask. */
function wrapEffects(node) {
  return node.layer.effects.length > 0 ? createGroupNode([node]) : node;
}

/** `bounds` is the bounding box of the element in its user space. Returns the clipped node. */
export function* applyClipPath(node, scope, bounds) {
  const element = findDefinition(scope, scope.style['clip-path'], 'clipPath');
  if (!element) return node;
  const clipScope = enterDefinition(scope, element);
  const units = resolveUnits(
    element.attributes.clipPathUnits ?? 'userSpaceOnUse',
    scope,
    bounds,
  );
  const matrix =
    units &&
    multiplyMatrices(parseTransform(clipScope.style.transform), units.matrix);
  const clipNode = yield* readMaskContent(element, clipScope, {
    matrix,
    name: 'Clip',
  });
  return yield* applyClipPath(
    attachMask(wrapEffects(node), clipNode),
    clipScope,
    bounds,
  );
}

/** Like applyClipPath, for the `mask` property. */
export function* applyMask(node, scope, bounds) {
  const element = findDefinition(scope, scope.style.mask, 'mask');
  if (!element) return node;
  const {attributes} = element;
  const maskScope = enterDefinition(scope, element);
  const region = resolveEffectRegion(
    attributes,
    resolveUnits(attributes.maskUnits, scope, bounds),
  );
  const units =
    region &&
    resolveUnits(
      attributes.maskContentUnits ?? 'userSpaceOnUse',
      scope,
      bounds,
    );
  const maskNode = yield* readMaskContent(element, maskScope, {
    matrix: units?.matrix,
    name: 'Mask',
  });
  const contentBounds = getNodeBounds(maskNode);
  if (contentBounds && !containsBounds(region, contentBounds))
    clipNodeToRect(maskNode, toRect(region));
  const mode = maskScope.style['mask-type'] === 'alpha' ? 'alpha' : 'luminance';
  return yield* applyMask(
    attachMask(wrapEffects(node), maskNode, mode),
    maskScope,
    bounds,
  );
}
