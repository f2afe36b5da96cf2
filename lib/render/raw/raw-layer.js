import {getSensorLevels} from '../../codecs/raw/sensor-tiles';
import {
  clampNumber,
  createBounds,
  expandBounds,
  getPointsBounds,
  intersectBounds,
  orientImage,
  roundBoundsOut,
  scaleBounds,
  toRect,
} from '../../geometry';
import {ClipOp, FilterMode, fillBounds} from '../skia';
import {drawTransformed} from '../views';
import {getDevelopUniforms} from './develop-shader';
import {drawSensor} from './draw-sensor';
import {
  DETAIL_SOURCE,
  LENS_SOURCE,
  findSensorPoint,
  getDetailUniforms,
  getLensCorrection,
} from './finishing-shaders';

// In developed pixels: how far the detail shader and linear filtering read around a pixel.
const DETAIL_MARGIN = 8;
const MAX_FRINGE_RATIO = 0.002;

/** Returns the part of the sensor that `bounds` of the corrected photo show. */
function getSourceBounds(sensor, correction, {minX, minY, maxX, maxY}) {
  const xs = [minX, clampNumber(sensor.width / 2, minX, maxX), maxX];
  const ys = [minY, clampNumber(sensor.height / 2, minY, maxY), maxY];
  const bounds = getPointsBounds(
    xs.flatMap((x) =>
      ys.map((y) => findSensorPoint(sensor, correction, {x, y})),
    ),
  );
  return expandBounds(
    bounds,
    correction ? MAX_FRINGE_RATIO * Math.max(sensor.width, sensor.height) : 0,
  );
}

/** Above half size a Bayer pattern is demosaiced. Below it, each texel already has all three colors. */
function selectResolution(sensor, viewScale) {
  const levels = getSensorLevels(sensor);
  const isDemosaiced = Boolean(sensor.redOffset) && viewScale > 0.5;
  return {
    isDemosaiced,
    scale: viewScale > 0.5 ? 1 : viewScale,
    level:
      levels.filter(({texelSize}) => texelSize * viewScale <= 1).pop() ??
      levels[0],
  };
}

function* drawDeveloped(canvas, {id, params: {settings}}, asset, view) {
  const {context} = view;
  const {sensor} = asset;
  const photoBounds = createBounds(0, 0, sensor.width, sensor.height);
  const visibleBounds = intersectBounds(
    expandBounds(view.bounds, 1 / view.scale),
    photoBounds,
  );
  if (!visibleBounds) return;
  const {scale, ...resolution} = selectResolution(sensor, view.scale);
  const correction = getLensCorrection(sensor, settings);
  const sourceBounds = expandBounds(
    getSourceBounds(sensor, correction, visibleBounds),
    DETAIL_MARGIN / scale,
  );
  const target = view.createTarget(
    roundBoundsOut(
      scaleBounds(intersectBounds(sourceBounds, photoBounds), scale),
    ),
  );
  const applyEffect = (name, source, uniforms) =>
    context
      .getRuntimeEffect(name, () => source)
      .makeShaderWithChildren(uniforms, [
        target.takeSnapshot(FilterMode.Linear),
      ]);
  try {
    const targetCanvas = target.getCanvas();
    const uniforms = getDevelopUniforms(sensor, settings, {
      showsClipping: view.clippingLayerId === id,
    });
    targetCanvas.save();
    targetCanvas.scale(scale, scale);
    yield* drawSensor(
      targetCanvas,
      asset,
      {...view, bounds: scaleBounds(target.bounds, 1 / scale)},
      {...resolution, uniforms},
    );
    targetCanvas.restore();

    const detailUniforms = getDetailUniforms(settings, scale);
    if (detailUniforms)
      target.setShader(applyEffect('rawDetail', DETAIL_SOURCE, detailUniforms));
    const shader = correction
      ? target.scope.add(
          applyEffect('rawLens', LENS_SOURCE, [
            (sensor.width * scale) / 2,
            (sensor.height * scale) / 2,
            ...correction.distortion,
            ...correction.fringes,
          ]),
        )
      : target.takeSnapshot(FilterMode.Linear);
    canvas.clipRect(toRect(photoBounds), ClipOp.Intersect, true);
    canvas.scale(1 / scale, 1 / scale);
    fillBounds(
      context.Skia,
      canvas,
      expandBounds(scaleBounds(visibleBounds, scale), 2),
      {shader},
    );
  } finally {
    target.dispose();
  }
}

export const rawLayerType = {
  getBounds(layer, {document}) {
    const {width, height} = document.assets.get(layer.params.assetId);
    return createBounds(0, 0, width, height);
  },
  draw(canvas, layer, view) {
    const asset = view.context.document.assets.get(layer.params.assetId);
    const {matrix} = orientImage(asset.sensor, asset.sensor.orientation);
    return drawTransformed(canvas, view, matrix, (sensorView) =>
      drawDeveloped(canvas, layer, asset, sensorView),
    );
  },
};
