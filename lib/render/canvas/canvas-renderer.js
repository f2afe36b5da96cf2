import {
  getLayerMatrix,
  getMasterSpreads,
  getSpreads,
  locatePage,
} from '../../document';
import {
  createBounds,
  createScale,
  getMatrixScale,
  multiplyMatrices,
} from '../../geometry';
import {runTaskSync} from '../../runtime';
import {beginLayer, clipToBounds, recordPicture, toSkiaMatrix} from '../skia';
import {drawTransformed} from '../views';
import {LiveComposite} from './live-composite';
import {drawPaper} from './paper';
import {listSpreadViews} from './spread-views';
import {TileCache, getStaleBounds} from './tile-cache';
import {TileScheduler} from './tile-scheduler';
import {drawTiles, listTiles, renderTile} from './tiles';

// During a pinch, tiles are scaled by up to this factor before new ones are rendered.
const MAX_TILE_STRETCH = 2;

/** Draws the editor's canvas from cached tiles, and keeps them current in time slices. */
export class CanvasRenderer {
  /** `onFrameNeeded` is called when recordFrame would give a different picture. */
  constructor(context, {onFrameNeeded, onLayerError}) {
    Object.assign(this, {context, onFrameNeeded, onLayerError});
    this.tileCache = new TileCache();
    this.scheduler = new TileScheduler({
      findJob: () => this.findJob(),
      onJobDone: onFrameNeeded,
    });
    this.viewport = null;
    this.tileScale = null;
    this.viewOptions = {
      showsMasters: false,
      clippingLayerId: null,
      proof: null,
      getDisplayOpacity: null,
    };
    this.liveComposite = null;
    this.liveDrawing = null;
    /** Committed drawings that no tile shows yet. */
    this.pendingDrawings = [];
    this.unsubscribe = context.subscribe((invalidation) =>
      this.handleInvalidation(invalidation),
    );
  }

  setViewport(viewport) {
    this.viewport = viewport;
    const scale = getMatrixScale(viewport.matrix) * viewport.pixelRatio;
    const stretch = Math.max(scale / this.tileScale, this.tileScale / scale);
    if (stretch > (viewport.isMoving ? MAX_TILE_STRETCH : 1 + 1e-9)) {
      this.tileScale = scale;
      this.scheduler.cancelJobIf(() => true);
    }
    this.requestUpdate();
  }

  /** `showsMasters` shows the master spreads. `getDisplayOpacity(layer)` dims layers on screen. */
  setViewOptions(options) {
    if (
      Object.keys(options).some((key) => options[key] !== this.viewOptions[key])
    ) {
      this.viewOptions = {...this.viewOptions, ...options};
      this.handleInvalidation({layerIds: new Set(), boundsBySpreadId: null});
    }
  }

  /**
   * Shows a paint operation in progress: `{layerId, getBounds(), draw(canvas, view), dispose()}`. Its
   * task draws inside its layer, in layer coordinates. The renderer disposes it after endLiveDrawing.
   */
  beginLiveDrawing(liveDrawing) {
    this.liveDrawing = liveDrawing;
    this.context.scene.setUnboundedLayer(liveDrawing.layerId);
    this.activateLayers([liveDrawing.layerId]);
    this.requestUpdate();
  }

  /** Call this before the command that commits the operation. */
  endLiveDrawing(liveDrawing, {isCommitted}) {
    if (isCommitted) this.pendingDrawings.push(liveDrawing);
    else liveDrawing.dispose();
    if (liveDrawing === this.liveDrawing) {
      this.liveDrawing = null;
      this.context.scene.setUnboundedLayer(null);
    }
    this.requestUpdate();
  }

  requestUpdate() {
    this.scheduler.start();
    this.onFrameNeeded();
  }

  /** Resolves when every visible tile is current. */
  waitUntilIdle() {
    return this.scheduler.start();
  }

  getSpreads() {
    return (this.viewOptions.showsMasters ? getMasterSpreads : getSpreads)(
      this.context.document,
    );
  }

  /** Returns the size of all cached tiles, images and pictures. */
  getCachedByteSize() {
    return (
      this.tileCache.byteSize +
      this.context.imageCache.calculatedSize +
      this.context.pictureCache.calculatedSize
    );
  }

  isInteracting() {
    return this.context.isPreview || this.liveDrawing !== null;
  }

  setLiveComposite(liveComposite) {
    if (this.liveComposite) {
      this.scheduler.cancelJobIf((job) => job.isLive);
      this.tileCache.removeTiles(({segment}) => segment);
    }
    this.liveComposite = liveComposite;
  }

  /** Returns the members of `layerIds` that exist on a spread. */
  filterBySpread(layerIds, spreadId) {
    const {document} = this.context;
    return layerIds.filter(
      (id) =>
        locatePage(document, document.layers.get(id)?.pageId)?.spread.id ===
        spreadId,
    );
  }

  activateLayers(layerIds) {
    const {document} = this.context;
    const {spread} = locatePage(
      document,
      document.layers.get(layerIds[0]).pageId,
    );
    const activeIds = this.filterBySpread(layerIds, spread.id);
    if (!activeIds.every((id) => this.liveComposite?.activeIds.has(id))) {
      this.setLiveComposite(
        new LiveComposite(this.context, this.tileCache, {
          spread,
          activeIds: new Set(activeIds),
        }),
      );
    }
    this.scheduler.cancelJobIf(
      (job) => !job.isLive && job.tile.spreadId === spread.id,
    );
  }

  handleInvalidation({layerIds, boundsBySpreadId, changesStacking}) {
    const {document, isPreview} = this.context;
    this.tileCache.markStale(boundsBySpreadId, this.tileScale);
    this.scheduler.cancelJobIf(
      (job) =>
        !job.isLive &&
        (changesStacking || getStaleBounds(job.tile, boundsBySpreadId)),
    );

    const changesCachedSegment = [...layerIds].some(
      (id) => !this.liveComposite?.activeIds.has(id),
    );
    if (
      !boundsBySpreadId ||
      changesStacking ||
      (changesCachedSegment && !isPreview)
    ) {
      this.setLiveComposite(null);
    }
    // A preview keeps all the layers that it has changed active, until it ends.
    this.previewLayerIds = isPreview
      ? new Set([...(this.previewLayerIds ?? []), ...layerIds])
      : null;
    const activeIds = [
      this.liveDrawing?.layerId,
      ...(this.previewLayerIds ?? []),
    ].filter((id) => document.layers.has(id));
    if (activeIds.length > 0) {
      this.activateLayers(activeIds);
    }
    this.requestUpdate();
  }

  getSpreadViews() {
    return this.viewport
      ? listSpreadViews(this.getSpreads(), this.viewport, this.tileScale)
      : [];
  }

  getPassOptions() {
    return {
      getDisplayOpacity: this.viewOptions.getDisplayOpacity,
      clippingLayerId: this.viewOptions.clippingLayerId,
      proof: this.viewOptions.proof,
      onLayerError: this.onLayerError,
    };
  }

  findStaleTiles(spreadView) {
    return listTiles(spreadView).filter(
      ({key}) => this.tileCache.getTile(key)?.dirtyBounds !== null,
    );
  }

  findJob() {
    const {context, tileCache, liveComposite} = this;
    const passOptions = this.getPassOptions();
    for (const spreadView of this.getSpreadViews()) {
      const {spread} = spreadView;
      const isLive =
        this.isInteracting() && liveComposite?.spreadId === spread.id;
      const tile = isLive
        ? liveComposite.findMissingTile(spreadView)
        : this.findStaleTiles(spreadView)[0];
      if (tile) {
        return {
          isLive,
          tile,
          task: renderTile(context, tileCache, {spread, tile, passOptions}),
        };
      }
      if (isLive && !liveComposite.isReady(spreadView)) {
        return {
          isLive,
          task: liveComposite.prepareLayers(spreadView, passOptions),
        };
      }
    }
    return null;
  }

  runLiveTask(task) {
    runTaskSync(task, (promise) =>
      promise.then(this.onFrameNeeded, console.error),
    );
  }

  /** Until the live composite is ready, a drawing is shown above all layers. */
  drawDrawingsOnTop(canvas, {spread, scale, bounds}) {
    const {context} = this;
    [...this.pendingDrawings, this.liveDrawing]
      .filter(
        (drawing) =>
          drawing &&
          this.filterBySpread([drawing.layerId], spread.id).length > 0,
      )
      .forEach((drawing) => {
        const matrix = multiplyMatrices(
          createScale(scale),
          getLayerMatrix(context.document, drawing.layerId),
        );
        const saveCount = beginLayer(context.Skia, canvas, null);
        this.runLiveTask(
          drawTransformed(
            canvas,
            {context, bounds, scale: 1, isLive: true},
            matrix,
            (view) => drawing.draw(canvas, view),
          ),
        );
        canvas.restoreToCount(saveCount);
      });
  }

  /** Returns whether what it drew includes every committed change. */
  drawSpreadContent(canvas, spreadView) {
    const {liveComposite, liveDrawing} = this;
    const isCurrent = this.findStaleTiles(spreadView).length === 0;
    const needsLiveComposite =
      liveComposite?.spreadId === spreadView.spread.id &&
      (this.isInteracting() || !isCurrent);
    if (needsLiveComposite && liveComposite.isReady(spreadView)) {
      const task = liveComposite.drawFrame(canvas, spreadView, {
        ...this.getPassOptions(),
        isLive: true,
        liveDrawing,
      });
      this.runLiveTask(task);
      return true;
    }
    drawTiles(this.context.Skia, canvas, this.tileCache, listTiles(spreadView));
    if (isCurrent) this.disposePendingDrawings(spreadView.spread.id);
    this.drawDrawingsOnTop(canvas, spreadView);
    return isCurrent;
  }

  disposePendingDrawings(spreadId) {
    const {document} = this.context;
    const isShown = ({layerId}) =>
      !document.layers.has(layerId) ||
      this.filterBySpread([layerId], spreadId).length > 0;
    this.pendingDrawings
      .filter(isShown)
      .forEach((drawing) => drawing.dispose());
    this.pendingDrawings = this.pendingDrawings.filter(
      (drawing) => !isShown(drawing),
    );
  }

  /** Returns the picture of one frame. `drawOverlay(canvas, spreads)` draws last, in points. */
  recordFrame(drawOverlay) {
    const {Skia} = this.context;
    const {matrix, width, height} = this.viewport;
    const spreadViews = this.getSpreadViews();
    this.tileCache.beginFrame();
    const drawFrame = (canvas) => {
      spreadViews.forEach((spreadView) => {
        const saveCount = canvas.save();
        canvas.concat(toSkiaMatrix(spreadView.screenMatrix));
        drawPaper(Skia, canvas, spreadView, getMatrixScale(matrix));
        clipToBounds(canvas, spreadView.bounds);
        if (this.drawSpreadContent(canvas, spreadView))
          this.disposePendingDrawings(spreadView.spread.id);
        canvas.restoreToCount(saveCount);
      });
      drawOverlay?.(
        canvas,
        spreadViews.map(({spread}) => spread),
      );
    };
    return recordPicture(Skia, drawFrame, createBounds(0, 0, width, height));
  }

  dispose() {
    this.unsubscribe();
    this.viewport = null;
    this.scheduler.cancelJobIf(() => true);
    this.pendingDrawings.splice(0).forEach((drawing) => drawing.dispose());
    this.tileCache.removeTiles(() => true);
  }
}
