import {getContainerMatrix, locatePage} from '../../document';
import {
  createScale,
  intersectBounds,
  multiplyMatrices,
  subtractBounds,
  uniteBounds,
} from '../../geometry';
import {applyProof} from '../color';
import {
  PictureTarget,
  SurfaceTarget,
  createCanvasTarget,
  drawIsolated,
  drawItems,
  getPaddedBounds,
} from '../compositor';
import {DirtyRegions} from '../scene/dirty-regions';
import {clipToBounds, recordPictureTask} from '../skia';
import {splitIntoSegments} from './segments';
import {getStaleBounds} from './tile-cache';
import {drawTiles, listTiles} from './tiles';

// Skia rasterizes nested picture shaders recursively, and deeper nesting overflows its stack.
const MAX_PICTURE_SNAPSHOT_COUNT = 5;

/** The result is read back, because a frame cannot hold a texture. */
function* drawThroughSurface(context, canvas, bounds, draw) {
  const target = new SurfaceTarget(context, bounds);
  try {
    yield* draw(target);
    canvas.drawImage(
      target.scope.add(target.readImage()),
      bounds.minX,
      bounds.minY,
    );
  } finally {
    target.dispose();
  }
}

/** Draws a spread in each frame of an interaction, from cached segments and live layers. */
export class LiveComposite {
  constructor(context, tileCache, {spread, activeIds}) {
    Object.assign(this, {context, tileCache, activeIds, spreadId: spread.id});
    this.segments = splitIntoSegments(context, spread, activeIds);
    this.preparedScale = null;
    this.snapshotCount = 0;
  }

  getPaddedView(spreadView) {
    const {spread, scale, bounds} = spreadView;
    return {
      spread,
      scale,
      bounds: getPaddedBounds(this.context, spread, {
        matrix: createScale(scale),
        bounds,
      }),
    };
  }

  findMissingTile(spreadView) {
    const paddedView = this.getPaddedView(spreadView);
    return this.segments
      .filter(({isCached}) => isCached)
      .flatMap((segment) => listTiles(paddedView, segment))
      .filter(({key}) => !this.tileCache.getTile(key))[0];
  }

  isReady(spreadView) {
    return (
      this.preparedScale === spreadView.scale &&
      !this.findMissingTile(spreadView)
    );
  }

  /** A task that records one frame and discards it, to load what the live layers need. */
  *prepareLayers(spreadView, passOptions) {
    const picture = yield* recordPictureTask(this.context.Skia, (canvas) =>
      this.drawSpread(canvas, spreadView, passOptions),
    );
    picture.dispose();
    this.preparedScale = spreadView.scale;
  }

  getItems(layerIds, scale) {
    const {document} = this.context;
    return [...layerIds].map((id) => {
      const layer = document.layers.get(id);
      return {
        layer,
        parentMatrix: multiplyMatrices(
          createScale(scale),
          getContainerMatrix(document, layer),
        ),
        pageIndex: locatePage(document, layer.pageId).pageIndex,
      };
    });
  }

  /** Returns the part of a view in which the tiles of all layers are missing or out of date, or null. */
  findChangedBounds(spreadView, liveDrawing) {
    const {context, tileCache} = this;
    const drawnRegions = new DirtyRegions(context);
    const drawnLayer = context.document.layers.get(liveDrawing?.layerId);
    if (drawnLayer)
      drawnRegions.addLocalBounds(drawnLayer, liveDrawing.getBounds());
    const bounds = listTiles(spreadView)
      .flatMap((tile) => {
        const {dirtyBounds} = tileCache.getTile(tile.key) ?? {
          dirtyBounds: tile.bounds,
        };
        return [
          dirtyBounds,
          getStaleBounds(tile, drawnRegions.boundsBySpreadId),
        ];
      })
      .reduce((union, part) => uniteBounds(union, part), null);
    return bounds && intersectBounds(bounds, spreadView.bounds);
  }

  /** Composites only what the interaction has changed, and draws the rest of the view from tiles. */
  *drawFrame(canvas, spreadView, passOptions) {
    const changedBounds = this.findChangedBounds(
      spreadView,
      passOptions.liveDrawing,
    );
    const unchangedParts = changedBounds
      ? subtractBounds(spreadView.bounds, changedBounds)
      : [spreadView.bounds];
    unchangedParts.forEach((bounds) => {
      canvas.save();
      clipToBounds(canvas, bounds);
      drawTiles(
        this.context.Skia,
        canvas,
        this.tileCache,
        listTiles({...spreadView, bounds}),
      );
      canvas.restore();
    });
    if (changedBounds) {
      clipToBounds(canvas, changedBounds);
      yield* this.drawSpread(
        canvas,
        {...spreadView, bounds: changedBounds},
        passOptions,
      );
    }
  }

  *drawSpread(canvas, spreadView, passOptions) {
    const {context, tileCache, segments} = this;
    const paddedView = this.getPaddedView(spreadView);
    const {bounds, scale} = paddedView;
    const usesSurfaces = this.snapshotCount > MAX_PICTURE_SNAPSHOT_COUNT;
    let snapshotCount = 0;
    const countSnapshot = () => {
      snapshotCount += 1;
      this.snapshotCount = Math.max(this.snapshotCount, snapshotCount);
    };
    const createTarget = (targetBounds) =>
      usesSurfaces
        ? new SurfaceTarget(context, targetBounds)
        : new PictureTarget(context, targetBounds, countSnapshot);
    const pass = {...passOptions, context, createTarget};
    const itemLists = segments.map(({isCached, layerIds}) =>
      isCached ? [] : this.getItems(layerIds, scale),
    );

    function* drawSegments(target) {
      for (const [index, segment] of segments.entries()) {
        if (segment.isCached)
          drawTiles(
            context.Skia,
            target.getCanvas(),
            tileCache,
            listTiles(paddedView, segment),
          );
        else yield* drawItems(pass, target, itemLists[index]);
      }
      applyProof(context, target, pass.proof);
    }
    if (usesSurfaces) {
      yield* drawThroughSurface(context, canvas, bounds, drawSegments);
      return;
    }
    const readsBackdrop =
      Boolean(pass.proof) ||
      itemLists.flat().some(({layer}) => context.scene.readsBackdrop(layer.id));
    yield* readsBackdrop
      ? drawIsolated(pass, {canvas, bounds, readsBackdrop}, drawSegments)
      : drawSegments(createCanvasTarget(canvas, bounds));
  }
}
