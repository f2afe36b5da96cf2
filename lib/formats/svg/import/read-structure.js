import {transformScope} from './import-scope';
import {clipNodeToRect, createGroupNode} from '../../common/layer-nodes';
import {getHref} from './svg-source';
import {getViewBoxMatrix, parseViewBox, resolveRect} from './values';

const DESCRIPTIVE_ELEMENT_NAMES = ['title', 'desc', 'metadata'];

/** Evaluates conditional attributes for an English reader that has no extensions. */
export function passesConditions({
  attributes: {requiredExtensions, systemLanguage},
}) {
  return (
    requiredExtensions === undefined &&
    (systemLanguage === undefined || /(^|,)\s*en\b/.test(systemLanguage))
  );
}

export function isStyleVisible({visibility}) {
  return visibility !== 'hidden' && visibility !== 'collapse';
}

export function clipsOverflow({overflow}) {
  return overflow !== 'visible' && overflow !== 'auto';
}

export function* readGroup(element, scope) {
  const children = yield* scope.importer.readChildren(element, scope);
  const isNeeded =
    children.length > 0 ||
    scope.style.filter ||
    element.attributes['inkscape:groupmode'] === 'layer';
  return isNeeded ? createGroupNode(children) : null;
}

export function* readSwitch(element, scope) {
  const child = element.children.find(
    (candidate) =>
      !DESCRIPTIVE_ELEMENT_NAMES.includes(candidate.name) &&
      candidate.name !== 'foreignObject' &&
      passesConditions(candidate),
  );
  const node = child && (yield* scope.importer.readElement(child, scope));
  return node ? createGroupNode([node]) : null;
}

/** Reads a nested svg or a symbol. The `width` and `height` of a use element replace its own. */
function* readViewport(element, scope, {width, height} = {}) {
  const {attributes} = element;
  const rect = resolveRect(
    {
      ...attributes,
      width: width ?? attributes.width ?? '100%',
      height: height ?? attributes.height ?? '100%',
    },
    scope,
  );
  if (rect.width <= 0 || rect.height <= 0) return null;
  const viewBox = parseViewBox(attributes.viewBox);
  const transform = getViewBoxMatrix(
    viewBox,
    rect,
    attributes.preserveAspectRatio,
  );
  const children = yield* scope.importer.readChildren(element, {
    ...transformScope(scope, transform),
    viewport: viewBox ?? rect,
  });
  const node = createGroupNode(children, {transform});
  return clipsOverflow(scope.style) ? clipNodeToRect(node, rect) : node;
}

export function readSvg(element, scope) {
  return element.parent
    ? readViewport(element, scope)
    : readGroup(element, scope);
}

export function* readUse(element, scope) {
  const target = scope.source.findByAddress(getHref(element));
  if (!target) return null;
  const readContent = ['svg', 'symbol'].includes(target.name)
    ? (viewportElement, viewportScope) =>
        readViewport(viewportElement, viewportScope, element.attributes)
    : undefined;
  const node = yield* scope.importer.readElement(
    target,
    {...scope, contextStyle: scope.style},
    readContent,
  );
  if (!node) return null;
  const {blendMode, effects} = node.layer;
  const canShareLayer =
    ['normal', 'passThrough'].includes(blendMode) && effects.length === 0;
  return canShareLayer ? node : createGroupNode([node]);
}
