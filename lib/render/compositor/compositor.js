import {
  expandBounds,
  getDeterminant,
  getMatrixScale,
  intersectBounds,
  invertMatrix,
  roundBoundsOut,
  transformBounds,
} from '../../geometry';
import {getLayerType} from '../layer-types';
import {recordPictureTask, toSkiaMatrix} from '../skia';
import {drawWithEffects} from './effects';
import {
  blendOnto,
  drawClippedTo,
  drawInLayer,
  drawIsolated,
  renderShader,
} from './isolation';
import {findChildItems, getItemMatrix, isPassThroughGroup} from './items';
import {applyMask, getMaskItems} from './masks';
import {createCanvasTarget} from './render-targets';

/**
 * The settings of one composite. All drawing functions here return tasks.
 * @typedef {object} Pass
 * @property {RenderContext} context
 * @property {(bounds: Bounds) => RenderTarget} createTarget
 * @property {boolean} [isLive] The task runs without waiting for the promises that it yields.
 * @property {{layerId: string, draw: Function}} [liveDrawing] A paint operation in progress.
 * @property {(layer: object) => number} [getDisplayOpacity] Dims or hides layers in this pass only.
 * @property {string} [clippingLayerId] A RAW layer that marks its clipped pixels.
 * @property {(layer: object, error: Error) => void} [onLayerError] Without it, an error is thrown.
 */

const MIX_SOURCE = `
uniform shader before;
uniform shader after;
uniform shader coverage;
half4 main(float2 position) {
  return mix(before.eval(position), after.eval(position), coverage.eval(position).a);
}`;

/** Composites `items` onto `target`, bottom to top. */
export function* drawItems(pass, target, items) {
  for (let index = 0; index < items.length; index += 1) {
    try {
      yield* drawItem(pass, target, items[index]);
    } catch (error) {
      if (!pass.onLayerError) throw error;
      pass.onLayerError(items[index].layer, error);
    }
    yield;
  }
}

function* drawItem(pass, target, item) {
  const {context} = pass;
  const {layer} = item;
  const opacity = layer.opacity * (pass.getDisplayOpacity?.(layer) ?? 1);
  const layerBounds = context.scene.getBounds(layer.id);
  const bounds =
    layerBounds &&
    intersectBounds(
      target.bounds,
      roundBoundsOut(
        expandBounds(transformBounds(item.parentMatrix, layerBounds), 1),
      ),
    );
  if (!bounds || opacity === 0) {
    return;
  }
  const contentOpacity = opacity * layer.fillOpacity;
  if (getLayerType(layer).applyToBackdrop) {
    const coverage = yield* renderCoverage(pass, target, item, contentOpacity);
    yield* getLayerType(layer).applyToBackdrop(target, layer, {
      pass,
      coverage,
      matrix: getItemMatrix(item),
    });
  } else if (
    isPassThroughGroup(context, layer) &&
    context.scene.getStackIndex().readerAncestorIds.has(layer.id)
  ) {
    yield* drawPassThroughGroup(pass, target, item, contentOpacity);
  } else {
    const blendMode =
      layer.blendMode === 'passThrough' ? 'normal' : layer.blendMode;
    const drawLayer = (canvas, contentBounds = bounds) =>
      drawWithClippedLayers(pass, canvas, item, contentBounds);
    yield* layer.effects.length > 0
      ? drawWithEffects(
          pass,
          target,
          {item, bounds, blendMode, opacity},
          drawLayer,
        )
      : blendOnto(
          pass,
          target,
          {bounds, blendMode, opacity: contentOpacity},
          drawLayer,
        );
  }
}

/** Returns a shader whose alpha is `opacity` times the coverage of the item's masks. */
function* renderCoverage(pass, target, item, opacity) {
  const color = Float32Array.of(0, 0, 0, opacity);
  if (!item.layer.maskId) {
    return target.scope.add(pass.context.Skia.Shader.MakeColor(color));
  }
  return yield* renderShader(pass, target, (canvas) => {
    canvas.drawColor(color);
    return applyMasks(pass, canvas, item, target.bounds);
  });
}

/** The opacity and mask of a pass-through group fade between its backdrop and its result. */
function* drawPassThroughGroup(pass, target, item, opacity) {
  const {context} = pass;
  const before =
    opacity < 1 || item.layer.maskId ? target.takeSnapshot() : null;
  yield* drawItems(pass, target, findChildItems(context, item, target.bounds));
  if (before) {
    const coverage = yield* renderCoverage(pass, target, item, opacity);
    const effect = context.getRuntimeEffect('mix', () => MIX_SOURCE);
    target.setShader(
      effect.makeShaderWithChildren([], [before, target.getShader(), coverage]),
    );
  }
}

function drawWithClippedLayers(pass, canvas, item, bounds) {
  const clippedIds = pass.context.scene
    .getStackIndex()
    .clippedIds.get(item.layer.id);
  return clippedIds
    ? drawClipGroup(pass, canvas, {item, clippedIds, bounds})
    : drawMaskedContent(pass, canvas, item, bounds);
}

function* drawClipGroup(pass, canvas, {item, clippedIds, bounds}) {
  const {Skia, document, scene} = pass.context;
  const clippedItems = clippedIds.map((id) => ({
    ...item,
    layer: document.layers.get(id),
  }));
  const readsBackdrop = clippedIds.some((id) => scene.readsBackdrop(id));
  const base = yield* recordPictureTask(
    Skia,
    (baseCanvas) => drawMaskedContent(pass, baseCanvas, item, bounds),
    bounds,
  );
  try {
    yield* drawClippedTo(
      pass,
      {canvas, bounds, base, readsBackdrop},
      (target) => drawItems(pass, target, clippedItems),
    );
  } finally {
    base.dispose();
  }
}

/** Draws the content and masks of an item, without its opacity, blend mode and effects. */
export function drawMaskedContent(pass, canvas, item, bounds) {
  if (!item.layer.maskId) {
    return drawContent(pass, canvas, item, bounds);
  }
  return drawInLayer(pass, {canvas, bounds}, function* drawMasked() {
    yield* drawContent(pass, canvas, item, bounds);
    yield* applyMasks(pass, canvas, item, bounds);
  });
}

/** Multiplies the current layer of `canvas` by the masks of an item. */
export function* applyMasks(pass, canvas, item, bounds) {
  for (const maskItem of getMaskItems(pass.context.document, item)) {
    yield* applyMask(pass, {canvas, bounds, maskItem}, (contentBounds) =>
      drawContent(pass, canvas, maskItem, contentBounds),
    );
  }
}

function drawContent(pass, canvas, item, bounds) {
  if (item.layer.type !== 'group') {
    return drawLeafContent(pass, canvas, item, bounds);
  }
  const drawChildren = (target) =>
    drawItems(pass, target, findChildItems(pass.context, item, bounds));
  return pass.context.scene.getStackIndex().readerAncestorIds.has(item.layer.id)
    ? drawIsolated(pass, {canvas, bounds, readsBackdrop: true}, drawChildren)
    : drawChildren(createCanvasTarget(canvas, bounds));
}

function* drawLeafContent(pass, canvas, item, bounds) {
  const {context, isLive, liveDrawing} = pass;
  const {layer, pageIndex} = item;
  const layerType = getLayerType(layer);
  const matrix = getItemMatrix(item);
  const saveCount = canvas.save();
  try {
    canvas.concat(toSkiaMatrix(matrix));
    if (layerType.record) {
      canvas.drawPicture(context.getLayerPicture(layer));
    } else if (getDeterminant(matrix) !== 0) {
      yield* layerType.draw(canvas, layer, {
        context,
        bounds: transformBounds(invertMatrix(matrix), bounds),
        scale: getMatrixScale(matrix),
        pageIndex,
        isLive,
        createTarget: pass.createTarget,
        clippingLayerId: pass.clippingLayerId,
        liveDrawing: liveDrawing?.layerId === layer.id ? liveDrawing : null,
      });
    }
  } finally {
    canvas.restoreToCount(saveCount);
  }
}
