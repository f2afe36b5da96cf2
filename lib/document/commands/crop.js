import {
  applyAboutPivot,
  createRotation,
  createTranslation,
  getBoundsCenter,
  multiplyMatrices,
  toRadians,
  toRect,
} from '../../geometry';
import {getBaseState} from '../drafts';
import {getChildIds} from '../layer-tree';

/** Applies `matrix`, in page coordinates, to all that is on a page. */
export function transformPageContent(draft, {pageId, matrix}) {
  const base = getBaseState(draft);
  getChildIds(draft, pageId).forEach((id) => {
    draft.layers.get(id).transform = multiplyMatrices(
      matrix,
      base.layers.get(id).transform,
    );
  });
  if (draft.selection?.pageId === pageId) {
    draft.selection.transform = multiplyMatrices(
      matrix,
      base.selection.transform,
    );
  }
}

/** Returns the rotation of a page's content about the center of the page. */
export function getStraighteningMatrix({width, height}, angleDeg) {
  return applyAboutPivot(
    createRotation(toRadians(angleDeg)),
    getBoundsCenter({minX: 0, minY: 0, maxX: width, maxY: height}),
  );
}

/** Makes `bounds` of a page its new extent, after straightening. Content outside it is kept. */
export function cropPage(draft, {pageId, bounds, angleDeg = 0}) {
  const page = [...draft.pages, ...draft.masterPages].find(
    ({id}) => id === pageId,
  );
  const {x, y, width, height} = toRect(bounds);
  transformPageContent(draft, {
    pageId,
    matrix: multiplyMatrices(
      createTranslation(-x, -y),
      getStraighteningMatrix(page, angleDeg),
    ),
  });
  draft.guides.forEach((guide) => {
    if (guide.pageId === pageId) guide.position -= guide.axis === 'x' ? x : y;
  });
  Object.assign(page, {width, height});
  if (draft.pages.length === 1 && draft.pages[0].id === pageId)
    Object.assign(draft, {width, height});
}
