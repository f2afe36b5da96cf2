import {createStore} from 'zustand';

import {
  cropPage,
  getChildIds,
  getStraighteningMatrix,
  locatePage,
  transformPageContent,
} from '../../../document';
import {createBounds, expandBounds, uniteBounds} from '../../../geometry';
import {
  fitAspectToPage,
  fitInsideRotatedPage,
  roundCropBounds,
} from './crop-geometry';

const INITIAL_CROP = {
  page: null,
  chosenBounds: null,
  angleDeg: 0,
  aspect: null,
};

/** An editor resource with the crop in progress. It applies only while `page` is unchanged. */
export function createCropStore() {
  return createStore(() => INITIAL_CROP);
}

/** Returns `{page, pageX, bounds, angleDeg, aspect}` for the active page. */
export function getCrop(editor) {
  const {page, x: pageX} = locatePage(
    editor.getDocument(),
    editor.store.getState().activePageId,
  );
  const stored = editor.getResource(createCropStore).getState();
  const crop = stored.page === page ? stored : INITIAL_CROP;
  const chosenBounds =
    crop.chosenBounds ?? createBounds(0, 0, page.width, page.height);
  return {
    ...crop,
    page,
    pageX,
    bounds: fitInsideRotatedPage(chosenBounds, page, crop.angleDeg),
  };
}

export function updateCrop(editor, fields) {
  const {page, chosenBounds, angleDeg, aspect} = getCrop(editor);
  editor
    .getResource(createCropStore)
    .setState({page, chosenBounds, angleDeg, aspect, ...fields});
  editor.requestFrame();
}

export function straightenCrop(editor, angleDeg) {
  const {page} = getCrop(editor);
  updateCrop(editor, {angleDeg});
  editor.preview((draft) =>
    transformPageContent(draft, {
      pageId: page.id,
      matrix: getStraighteningMatrix(page, angleDeg),
    }),
  );
}

export function setCropAspect(editor, aspect) {
  updateCrop(
    editor,
    aspect
      ? {aspect, chosenBounds: fitAspectToPage(getCrop(editor).page, aspect)}
      : {aspect},
  );
}

export function resetCrop(editor) {
  editor.getResource(createCropStore).setState(INITIAL_CROP);
  editor.cancelPreview();
}

export function commitCrop(editor, action, {bounds, angleDeg = 0}) {
  const pageId = editor.store.getState().activePageId;
  // Rounding must not bring back a transparent corner of a rotated photo.
  const pixelBounds = roundCropBounds(
    angleDeg === 0 ? bounds : expandBounds(bounds, -1),
  );
  editor.execute(action, (draft) =>
    cropPage(draft, {pageId, bounds: pixelBounds, angleDeg}),
  );
  resetCrop(editor);
  editor.viewport.fitSpread();
}

/** Extends the page to all of its content, which undoes earlier crops. */
export function revealAllContent(editor) {
  const document = editor.getDocument();
  const {page} = getCrop(editor);
  const bounds = getChildIds(document, page.id)
    .map((id) => editor.context.scene.getBounds(id))
    .filter(
      (layerBounds) => layerBounds && layerBounds.maxX - layerBounds.minX < 1e6,
    )
    .reduce(uniteBounds, createBounds(0, 0, page.width, page.height));
  commitCrop(editor, 'Show all content', {bounds});
}
