import {getPageAtPoint, getSpreadBounds, locatePage} from '../document';
import {
  IDENTITY_MATRIX,
  applyAboutPivot,
  clampNumber,
  createRotation,
  createScale,
  createTranslation,
  getBoundsCenter,
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  toRadians,
  toRect,
  transformBounds,
  transformPoint,
} from '../geometry';

const FIT_MARGIN = 20;
const MAX_ZOOM = 64;
// The user can zoom out until a spread is this many points on its long side.
const MIN_SPREAD_SIZE = 96;
const MIN_VISIBLE_SIZE = 48;
const ROTATION_SNAP_ANGLE = toRadians(8);

/** The pan, zoom and rotation of the editor's canvas. Zoom is points per document pixel. */
export class Viewport {
  constructor(editor) {
    this.editor = editor;
    /** Maps workspace coordinates to points. */
    this.matrix = IDENTITY_MATRIX;
    this.size = null;
    this.gestureStartMatrix = null;
    /** Until the user navigates, a resize fits the active spread again. */
    this.isFitted = true;
  }

  /** `size` is `{width, height, pixelRatio}`. A hidden view has no area and is ignored. */
  setSize(size) {
    if (size.width < 1 || size.height < 1) return;
    const previousSize = this.size;
    this.size = size;
    if (this.isFitted) {
      this.fitSpread();
    } else {
      this.setMatrix(
        multiplyMatrices(
          createTranslation(
            (size.width - previousSize.width) / 2,
            (size.height - previousSize.height) / 2,
          ),
          this.matrix,
        ),
      );
    }
  }

  getZoom() {
    return getMatrixScale(this.matrix);
  }

  getScreenCenter() {
    return {x: this.size.width / 2, y: this.size.height / 2};
  }

  /** Returns the matrix from spread coordinates to points on the screen. */
  getSpreadMatrix(spread) {
    return multiplyMatrices(this.matrix, createTranslation(spread.x, spread.y));
  }

  /** Returns the spread nearest to a point on the screen. */
  findSpreadAt(screenPoint) {
    const {y} = transformPoint(invertMatrix(this.matrix), screenPoint);
    const spreads = this.editor.renderer.getSpreads();
    return spreads.find(
      (spread, index) =>
        index === spreads.length - 1 ||
        y < (spread.y + spread.height + spreads[index + 1].y) / 2,
    );
  }

  setMatrix(matrix) {
    this.matrix = matrix;
    this.editor.renderer.setViewport({
      ...this.size,
      matrix,
      isMoving: this.gestureStartMatrix !== null,
    });
    const zoomPercent = Math.round(100 * this.getZoom() * this.size.pixelRatio);
    if (zoomPercent !== this.editor.store.getState().zoomPercent) {
      this.editor.store.setState({zoomPercent});
    }
  }

  /** Centers `bounds` of a spread, unrotated, at `zoom` or else as large as fits. */
  showBounds(spread, bounds, zoom) {
    if (!this.size) return;
    const {width, height} = toRect(bounds);
    const margin = Math.min(FIT_MARGIN, this.size.height / 8);
    const fittedZoom = Math.min(
      (this.size.width - 2 * margin) / width,
      (this.size.height - 2 * margin) / height,
      MAX_ZOOM,
    );
    const screenCenter = this.getScreenCenter();
    const center = getBoundsCenter(bounds);
    this.isFitted = false;
    this.setMatrix(
      multiplyMatrices(
        createTranslation(screenCenter.x, screenCenter.y),
        createScale(zoom ?? fittedZoom),
        createTranslation(-spread.x - center.x, -spread.y - center.y),
      ),
    );
  }

  fitSpread() {
    const spread = this.editor.getActiveSpread();
    this.showBounds(spread, getSpreadBounds(spread));
    this.isFitted = true;
  }

  /** Makes a page or master page active, and fits its spread. */
  showPage(pageId) {
    this.editor.renderer.setViewOptions({
      showsMasters: locatePage(this.editor.getDocument(), pageId).spread
        .isMaster,
    });
    this.editor.setActivePage(pageId);
    this.fitSpread();
  }

  /** Shows one document pixel per device pixel. */
  zoomToActualSize() {
    this.isFitted = false;
    this.setMatrix(
      multiplyMatrices(
        applyAboutPivot(
          createScale(1 / (this.getZoom() * this.size.pixelRatio)),
          this.getScreenCenter(),
        ),
        this.matrix,
      ),
    );
  }

  /** Moves the content by a distance in points. */
  panBy(x, y) {
    this.isFitted = false;
    this.setMatrix(multiplyMatrices(createTranslation(x, y), this.matrix));
  }

  /** `gestureMatrix` is the screen transform since the gesture began. */
  applyGesture(gestureMatrix) {
    this.gestureStartMatrix ??= this.matrix;
    const matrix = multiplyMatrices(gestureMatrix, this.gestureStartMatrix);
    const {width, height} = this.editor.getActiveSpread();
    const zoom = getMatrixScale(matrix);
    const correction =
      clampNumber(zoom, MIN_SPREAD_SIZE / Math.max(width, height), MAX_ZOOM) /
      zoom;
    this.setMatrix(
      multiplyMatrices(
        applyAboutPivot(createScale(correction), this.getScreenCenter()),
        matrix,
      ),
    );
  }

  endGesture({isCancelled}) {
    const {gestureStartMatrix} = this;
    this.gestureStartMatrix = null;
    if (isCancelled) {
      this.setMatrix(gestureStartMatrix);
      return;
    }
    const center = this.getScreenCenter();
    const angle = Math.atan2(this.matrix[1], this.matrix[0]);
    const snapAngle = Math.round(angle / (Math.PI / 2)) * (Math.PI / 2) - angle;
    if (Math.abs(snapAngle) < ROTATION_SNAP_ANGLE) {
      this.matrix = multiplyMatrices(
        applyAboutPivot(createRotation(snapAngle), center),
        this.matrix,
      );
    }
    // Part of the nearest spread stays on screen, so that the user cannot lose the document.
    const spread = this.findSpreadAt(center);
    const spreadMatrix = this.getSpreadMatrix(spread);
    const {minX, minY, maxX, maxY} = transformBounds(
      spreadMatrix,
      getSpreadBounds(spread),
    );
    this.panBy(
      clampNumber(
        0,
        MIN_VISIBLE_SIZE - maxX,
        this.size.width - MIN_VISIBLE_SIZE - minX,
      ),
      clampNumber(
        0,
        MIN_VISIBLE_SIZE - maxY,
        this.size.height - MIN_VISIBLE_SIZE - minY,
      ),
    );
    this.editor.setActivePage(
      getPageAtPoint(spread, transformPoint(invertMatrix(spreadMatrix), center))
        .page.id,
    );
  }
}
