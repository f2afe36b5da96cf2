import {
  commitOperations,
  createSamplingTool,
  preparePaintTarget,
  runEditorTask,
  storeOperationImage,
} from '../../../editor';
import {
  containsBounds,
  createBounds,
  toRect,
  transformPoint,
} from '../../../geometry';
import {
  createImageFromPixels,
  findFillMask,
  fitPixelGrid,
  getPaintableBounds,
  sampleAllLayers,
  sampleLayer,
  takeSampledPixels,
} from '../../../render';
import {createId} from '../../../runtime';
import {getPaintColor, getSketchStore} from '../sketch-store';

const MAX_PIXEL_COUNT = 13e6;

async function fillRegion(editor, target, event) {
  const {context} = editor;
  const {layerId} = target;
  const state = getSketchStore(editor).getState();
  const {scale, pixelBounds: bounds} = fitPixelGrid(
    getPaintableBounds(context.document, layerId),
    MAX_PIXEL_COUNT,
  );
  const point = transformPoint(target.matrix, event);
  const seed = {x: Math.floor(point.x * scale), y: Math.floor(point.y * scale)};
  if (!containsBounds(bounds, createBounds(seed.x, seed.y, 1, 1))) {
    editor.cancelPreview();
    return;
  }

  const sampleImage = state.fillSamplesAllLayers
    ? sampleAllLayers
    : sampleLayer;
  function* readPixels(pixelBounds) {
    const pixels = takeSampledPixels(
      yield* sampleImage(context, {layerId, scale, pixelBounds}),
      pixelBounds,
    );
    return new Uint32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4);
  }
  const mask = await runEditorTask(
    editor,
    findFillMask({bounds, seed, tolerance: state.fillTolerance, readPixels}),
  );
  const image = createImageFromPixels(context.Skia, {
    ...toRect(mask.bounds),
    pixels: mask.pixels,
  });
  const {asset, ...imageFields} = await storeOperationImage(editor, image, {
    scale,
    pixelBounds: mask.bounds,
  });

  // An empty region is filled from behind, which keeps the soft edges of the lines around it.
  const isBehind = mask.isSeedTransparent && !state.fillSamplesAllLayers;
  const operation = {
    id: createId(),
    type: 'fill',
    color: getPaintColor(state, editor.getDocument()),
    compositeMode: isBehind ? 'destinationOver' : 'sourceOver',
    ...imageFields,
    ...target.operationFields,
  };
  commitOperations(editor, 'Fill', {target, operations: [operation], asset});
}

export function createFillTool(editor) {
  return createSamplingTool(editor, (event) => ({
    async finishGesture() {
      const target = preparePaintTarget(editor, 'fill');
      if (target) await fillRegion(editor, target, event);
    },
    cancelGesture: () => editor.cancelPreview(),
  }));
}
