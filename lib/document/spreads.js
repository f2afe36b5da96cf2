import {
  createBounds,
  createTranslation,
  expandBounds,
  multiplyMatrices,
} from '../geometry';
import {getBaseState} from './drafts';
import {compareByOrder, getChildIds} from './layer-tree';

/**
 * One page, or facing pages side by side. Spread coordinates start at the top left of its first
 * page. `x` and `y` position the spread in the workspace, where spreads are stacked vertically.
 * @typedef {{page: object, pageIndex: number, x: number}} SpreadPage `pageIndex` is -1 for a master.
 * @typedef {{id: string, index: number, isMaster: boolean, pages: SpreadPage[], x: number, y: number, width: number, height: number, bleed: number}} Spread
 */

const SPREAD_GAP_RATIO = 0.06;

const layouts = new WeakMap();

function arrangeSpreads(pages, {isMaster, startsSpread, getSpineX}) {
  const spreads = [];
  pages.forEach((page, index) => {
    if (index === 0 || startsSpread(page, index)) {
      spreads.push({
        id: page.id,
        index: spreads.length,
        isMaster,
        pages: [],
        width: 0,
        height: 0,
        bleed: 0,
      });
    }
    const spread = spreads[spreads.length - 1];
    spread.pages.push({
      page,
      pageIndex: isMaster ? -1 : index,
      x: spread.width,
    });
    spread.width += page.width;
    spread.height = Math.max(spread.height, page.height);
    spread.bleed = Math.max(spread.bleed, page.bleed);
  });
  let y = 0;
  spreads.forEach((spread) => {
    Object.assign(spread, {x: -getSpineX(spread), y});
    y += spread.height * (1 + SPREAD_GAP_RATIO) + 2 * spread.bleed;
  });
  return spreads;
}

/** The first of facing pages is a right-hand page, unless `startsOnLeftPage` is set. */
export function isLeftPage({facingPages, startsOnLeftPage}, pageIndex) {
  return facingPages && pageIndex % 2 === (startsOnLeftPage ? 0 : 1);
}

function createLayout(document) {
  const {pages, masterPages, facingPages} = document;
  const getCenterX = (spread) => spread.width / 2;
  const getFacingSpineX = ({pages: [{page, pageIndex}]}) =>
    isLeftPage(document, pageIndex) ? page.width : 0;
  const spreads = arrangeSpreads(pages, {
    isMaster: false,
    startsSpread: (page, index) => !facingPages || isLeftPage(document, index),
    getSpineX: facingPages ? getFacingSpineX : getCenterX,
  });
  const masterSpreads = arrangeSpreads(masterPages, {
    isMaster: true,
    startsSpread: (page, index) =>
      page.masterSpreadId !== masterPages[index - 1].masterSpreadId,
    getSpineX: getCenterX,
  });
  const locations = new Map();
  [...spreads, ...masterSpreads].forEach((spread) =>
    spread.pages.forEach((spreadPage) =>
      locations.set(spreadPage.page.id, {...spreadPage, spread}),
    ),
  );
  return {masterPages, facingPages, spreads, masterSpreads, locations};
}

function getLayout(draftOrDocument) {
  const document = getBaseState(draftOrDocument);
  const layout = layouts.get(document.pages);
  if (
    layout?.masterPages !== document.masterPages ||
    layout.facingPages !== document.facingPages
  ) {
    layouts.set(document.pages, createLayout(document));
  }
  return layouts.get(document.pages);
}

export function getSpreads(document) {
  return getLayout(document).spreads;
}

/** Consecutive master pages with the same `masterSpreadId` form one master spread. */
export function getMasterSpreads(document) {
  return getLayout(document).masterSpreads;
}

/** Returns `{page, pageIndex, x, spread}` for a page or master page, or undefined. */
export function locatePage(document, pageId) {
  return getLayout(document).locations.get(pageId);
}

/** Returns the bounds of a spread with its bleed, in spread coordinates. */
export function getSpreadBounds(spread) {
  return expandBounds(
    createBounds(0, 0, spread.width, spread.height),
    spread.bleed,
  );
}

/** Returns the bounds of a SpreadPage without bleed, in spread coordinates. */
export function getPageBounds({page, x}) {
  return createBounds(x, 0, page.width, page.height);
}

/** Returns the SpreadPage nearest to a point in spread coordinates. */
export function getPageAtPoint(spread, point) {
  return (
    spread.pages.find(({page, x}) => point.x < x + page.width) ??
    spread.pages[spread.pages.length - 1]
  );
}

/** Returns the top-level layers of all pages of a spread, bottom to top. */
export function getSpreadLayerIds(document, spread) {
  if (spread.pages.length === 1) {
    return getChildIds(document, spread.id);
  }
  const {layers} = getBaseState(document);
  return spread.pages
    .flatMap(({page}) => getChildIds(document, page.id))
    .sort((first, second) =>
      compareByOrder(layers.get(first), layers.get(second)),
    );
}

/** Returns the layers that share a stacking order with a layer at `{pageId, parentId}`. */
export function getSiblingIds(document, {pageId, parentId}) {
  return parentId
    ? getChildIds(document, parentId)
    : getSpreadLayerIds(document, locatePage(document, pageId).spread);
}

/** Returns the matrix from the coordinates of the container `{pageId, parentId}` to its spread. */
export function getContainerMatrix(document, {pageId, parentId}) {
  return parentId
    ? getLayerMatrix(document, parentId)
    : createTranslation(locatePage(document, pageId).x, 0);
}

/** Returns the matrix from the coordinates of a layer to its spread. */
export function getLayerMatrix(document, layerId) {
  const layer = getBaseState(document).layers.get(layerId);
  return multiplyMatrices(getContainerMatrix(document, layer), layer.transform);
}
