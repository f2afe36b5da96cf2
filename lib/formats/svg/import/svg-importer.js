import {
  MAX_LAYER_COUNT,
  MAX_NAME_LENGTH,
  assertLayerCount,
  assertNestingDepth,
} from '../../../document';
import {
  IDENTITY_MATRIX,
  applyAboutPivot,
  createTranslation,
  getDeterminant,
  multiplyMatrices,
  toRect,
} from '../../../geometry';
import {createResourceRegistry} from '../../../runtime';
import {findChild, getTextContent} from '../../common/xml';
import {BLEND_MODES_BY_CSS_NAME} from '../constants';
import {ELEMENT_HANDLERS} from './element-handlers';
import {applyFilters} from './filters/apply-filters';
import {
  createGroupNode,
  getNodeBounds,
  transformNode,
} from '../../common/layer-nodes';
import {applyClipPath, applyMask} from './read-masks';
import {passesConditions} from './read-structure';
import {SvgSource} from './svg-source';
import {
  getViewBoxMatrix,
  parseCssLength,
  parseRatio,
  parseTransform,
  parseViewBox,
  resolveRect,
} from './values';

// References can multiply elements without bound. Not every element becomes a layer.
const MAX_INSTANCE_COUNT = 5 * MAX_LAYER_COUNT;
const DEFAULT_VIEWPORT = {width: 300, height: 150};
const ORIGIN_KEYWORDS = {
  left: '0',
  top: '0',
  center: '50%',
  right: '100%',
  bottom: '100%',
};

function getLayerName(element) {
  const {attributes} = element;
  const title = findChild(element, 'title');
  // Illustrator escapes the characters that an id cannot hold, for example a space as _x20_.
  const decodeId = () =>
    attributes.id?.replace(/_x([\dA-F]{2,4})_/g, (match, code) =>
      String.fromCharCode(parseInt(code, 16)),
    );
  const name =
    attributes['inkscape:label'] ??
    attributes['data-name'] ??
    attributes['serif:id'] ??
    (title ? getTextContent(title) : decodeId());
  return name?.trim().slice(0, MAX_NAME_LENGTH);
}

function applyTransformOrigin(transform, node, {style, viewport}) {
  const usesBoundingBox = style['transform-box']?.match(/^(fill|stroke)-box/);
  if (!usesBoundingBox && !style['transform-origin']) return transform;
  const bounds = usesBoundingBox && getNodeBounds(node);
  const {x = 0, y = 0, width, height} = bounds ? toRect(bounds) : viewport;
  const [first, second = 'center'] = (style['transform-origin'] ?? '0 0').split(
    /\s+/,
  );
  const isSwapped = /top|bottom/.test(first) || /left|right/.test(second);
  const getOffset = (text, size) =>
    parseCssLength(ORIGIN_KEYWORDS[text] ?? text, size) ?? 0;
  return applyAboutPivot(transform, {
    x: x + getOffset(isSwapped ? second : first, width),
    y: y + getOffset(isSwapped ? first : second, height),
  });
}

/** Returns the declared size of a root element. A dimension that it leaves open is undefined. */
function getRootSize({attributes}, viewBox) {
  const readDimension = (name) => {
    const length = parseCssLength(attributes[name], viewBox?.[name]);
    return length > 0 ? length : undefined;
  };
  const width = readDimension('width');
  const height = readDimension('height');
  if (!viewBox) return {width, height};
  const scale = width / viewBox.width || height / viewBox.height || 1;
  return {
    width: width ?? viewBox.width * scale,
    height: height ?? viewBox.height * scale,
  };
}

function applyLayerProperties({layer, mask}, element, {style, isClip}) {
  layer.name = getLayerName(element) || layer.name;
  if (style.display === 'none') layer.visible = false;
  if (element.attributes['sodipodi:insensitive']) layer.locked = true;
  if (isClip) return;
  layer.opacity *= parseRatio(style.opacity);
  const blendMode =
    BLEND_MODES_BY_CSS_NAME.get(style['mix-blend-mode']) ?? 'normal';
  const isIsolated =
    style.isolation === 'isolate' ||
    layer.opacity < 1 ||
    mask ||
    layer.effects.length > 0;
  if (
    blendMode !== 'normal' ||
    (isIsolated && layer.blendMode === 'passThrough')
  )
    layer.blendMode = blendMode;
}

/** The state of one import. Its read methods are tasks, which element handlers call in turn. */
export class SvgImporter {
  constructor({document, assetStore, services, options, signal}) {
    Object.assign(this, {document, assetStore, services, options, signal});
    this.reportEntries = new Map();
    this.instanceCount = 0;
    this.resources = createResourceRegistry(this);
  }

  addReportEntry(message, layerId) {
    this.reportEntries.set(
      `${layerId}/${message}`,
      layerId ? {message, layerId} : {message},
    );
  }

  /** Returns the `nodes` of a file, on a page of `width` × `height`. */
  *readRoot(root, ancestors = []) {
    const source = new SvgSource(root, (message) =>
      this.addReportEntry(message),
    );
    const viewBox = parseViewBox(root.attributes.viewBox);
    const size = getRootSize(root, viewBox);
    const viewport = viewBox ?? {
      width: size.width ?? DEFAULT_VIEWPORT.width,
      height: size.height ?? DEFAULT_VIEWPORT.height,
    };
    const matrix = getViewBoxMatrix(
      viewBox,
      size,
      root.attributes.preserveAspectRatio,
    );
    const pageSize = Math.max(
      size.width ?? viewport.width,
      size.height ?? viewport.height,
    );
    const node =
      (yield* this.readElement(root, {
        importer: this,
        source,
        viewport,
        matrix,
        pageSize,
        ancestors,
      })) ?? createGroupNode([]);
    transformNode(matrix, node);

    const {maxX = viewport.width, maxY = viewport.height} =
      (size.width && size.height ? null : getNodeBounds(node)) ?? {};
    const {blendMode, visible, transform} = node.layer;
    return {
      nodes:
        blendMode === 'passThrough' && visible
          ? node.children.map((child) => transformNode(transform, child))
          : [node],
      width: size.width ?? Math.max(1, maxX),
      height: size.height ?? Math.max(1, maxY),
    };
  }

  *readChildren(element, scope) {
    const nodes = [];
    for (const child of element.children) {
      const node = yield* this.readElement(child, scope);
      if (node) nodes.push(node);
      yield;
    }
    return nodes;
  }

  /** Returns the LayerNode of an element, in the user space of `parentScope`, or null. */
  *readElement(
    element,
    parentScope,
    readContent = ELEMENT_HANDLERS.get(element.name),
  ) {
    const {source, ancestors} = parentScope;
    const isSvgElement =
      element.prefix === source.root.prefix || element.prefix === 'svg';
    if (
      !readContent ||
      !isSvgElement ||
      ancestors.includes(element) ||
      !passesConditions(element)
    )
      return null;
    assertNestingDepth(ancestors.length + 1);
    this.instanceCount += 1;
    if (this.instanceCount > MAX_INSTANCE_COUNT)
      assertLayerCount(this.instanceCount);

    const style = source.computeStyle(element, parentScope.style);
    const transform =
      element.name === 'symbol'
        ? IDENTITY_MATRIX
        : parseTransform(style.transform);
    if (getDeterminant(transform) === 0) return null;
    const scope = {
      ...parentScope,
      style,
      matrix: multiplyMatrices(parentScope.matrix, transform),
      ancestors: ancestors.concat(element),
    };
    let node = yield* readContent(element, scope);
    if (!node) return null;
    const matrix = applyTransformOrigin(transform, node, scope);
    if (style.filter || style['clip-path'] || style.mask) {
      const bounds = getNodeBounds(node);
      if (!scope.isClip) node = yield* applyFilters(node, scope, bounds);
      node = yield* applyClipPath(node, scope, bounds);
      if (!scope.isClip) node = yield* applyMask(node, scope, bounds);
    }
    applyLayerProperties(node, element, scope);
    // The position of a use element also moves its clip, mask and filter.
    if (element.name === 'use') {
      const {x, y} = resolveRect(element.attributes, scope);
      transformNode(createTranslation(x, y), node);
    }
    return transformNode(matrix, node);
  }
}
