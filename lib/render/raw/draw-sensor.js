import {encodeHalfFloat} from '../../codecs/half-float';
import {
  SENSOR_TILE_GUTTER,
  SENSOR_TILE_SIZE,
  getSensorTileName,
} from '../../codecs/raw/sensor-tiles';
import {
  createBounds,
  getGridCells,
  intersectBounds,
  scaleBounds,
} from '../../geometry';
import {extendOuterEdges} from '../images';
import {
  FilterMode,
  createHalfFloatImage,
  createImageShader,
  createSkiaData,
  fillBounds,
  runInScope,
} from '../skia';
import {getDevelopSource} from './develop-shader';
import {createSensorLoader} from './sensor-cache';

function createGainMapShader({Skia}, scope, {width, height, gainMap}) {
  const data = scope.add(
    createSkiaData(
      Skia,
      new Uint8Array(Uint16Array.from(gainMap.gains, encodeHalfFloat).buffer),
    ),
  );
  const [stepX, stepY] = [
    width / (gainMap.width - 1),
    height / (gainMap.height - 1),
  ];
  return scope.add(
    createImageShader(
      Skia,
      scope.add(createHalfFloatImage(Skia, data, gainMap)),
      {matrix: [stepX, 0, 0, stepY, -stepX / 2, -stepY / 2]},
    ),
  );
}

/** A task that develops `bounds` of a RAW asset from one level of its tiles, in the sensor's coordinates. */
export function* drawSensor(
  canvas,
  asset,
  {context, bounds, isLive},
  {level, isDemosaiced, uniforms},
) {
  const {Skia, imageCache} = context;
  const {texelSize} = level;
  const hasGainMap = Boolean(asset.sensor.gainMap);
  const effect = context.getRuntimeEffect(
    `develop/${isDemosaiced}/${hasGainMap}`,
    () => getDevelopSource({isDemosaiced, hasGainMap}),
  );
  const levelBounds = createBounds(0, 0, level.width, level.height);

  function drawTile(image, cell) {
    const [x, y] = [cell.bounds.minX, cell.bounds.minY].map(
      (position) => (position - SENSOR_TILE_GUTTER) * texelSize,
    );
    runInScope((scope) => {
      const tile = createImageShader(Skia, image, {
        matrix: [texelSize, 0, 0, texelSize, x, y],
        filterMode: isDemosaiced ? FilterMode.Nearest : FilterMode.Linear,
      });
      const children = [
        scope.add(tile),
        ...(hasGainMap
          ? [createGainMapShader(context, scope, asset.sensor)]
          : []),
      ];
      const shader = scope.add(
        effect.makeShaderWithChildren(uniforms, children),
      );
      fillBounds(
        Skia,
        canvas,
        scaleBounds(extendOuterEdges(cell.bounds, levelBounds, 64), texelSize),
        {shader},
      );
    });
  }

  for (const cell of getGridCells(
    intersectBounds(scaleBounds(bounds, 1 / texelSize), levelBounds),
    SENSOR_TILE_SIZE,
  )) {
    const name = getSensorTileName(asset, level, cell);
    while (!imageCache.has(name)) {
      yield context
        .getResource(createSensorLoader)
        .loadTile(asset, level, cell);
      if (isLive) break;
    }
    if (imageCache.has(name)) drawTile(imageCache.get(name).image, cell);
  }
}
