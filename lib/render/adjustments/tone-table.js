import {IDENTITY_MATRIX} from '../../geometry';
import {runTaskSync} from '../../runtime';
import {bakeTable} from '../color/baked-table';
import {createBakedTableImage, getTableSource} from '../color/table-shader';
import {createImageFromPixels, createImageShader} from '../skia';

const TABLE_SIZE = 256;

const TABLE_SOURCE = `
uniform shader table;
float3 lookUpValue(float value) { return table.eval(float2(value * ${TABLE_SIZE - 1} + 0.5, 0.5)).rgb; }
float3 lookUpChannels(float3 c) { return float3(lookUpValue(c.r).r, lookUpValue(c.g).g, lookUpValue(c.b).b); }`;

/** Returns SkSL that declares the child `table` of an adjustment, and the functions that read it. */
export function getAdjustmentTableSource(adjustment) {
  return adjustment.gridSize ? getTableSource(adjustment) : TABLE_SOURCE;
}

function createTableImage(Skia, {gridSize}, mapValue) {
  if (gridSize)
    return createBakedTableImage(
      Skia,
      runTaskSync(bakeTable({inputCount: 3, gridSize}, mapValue)),
    );
  const pixels = new Uint8ClampedArray(4 * TABLE_SIZE).fill(255);
  for (let index = 0; index < TABLE_SIZE; index += 1) {
    const components = mapValue(index / (TABLE_SIZE - 1));
    for (let channel = 0; channel < 3; channel += 1)
      pixels[4 * index + channel] = 255 * components[channel];
  }
  return createImageFromPixels(Skia, {
    pixels: new Uint8Array(pixels.buffer),
    width: TABLE_SIZE,
    height: 1,
  });
}

/** Returns the shader `table` of an adjustment layer, which the caller owns. */
export function createTableShader(context, {id, params: {values}}, adjustment) {
  const key = `table/${id}`;
  if (context.imageCache.get(key)?.values !== values) {
    context.imageCache.set(key, {
      values,
      image: createTableImage(
        context.Skia,
        adjustment,
        adjustment.createTable(values, context),
      ),
    });
  }
  return createImageShader(context.Skia, context.imageCache.get(key).image, {
    matrix: IDENTITY_MATRIX,
  });
}
