import {IDENTITY_MATRIX} from '../../geometry';
import {
  createHalfFloatImage,
  createImageShader,
  createSkiaData,
  runInScope,
} from '../skia';

/** Returns the image of a BakedTable. The caller owns it. */
export function createBakedTableImage(Skia, {width, height, halves}) {
  return runInScope((scope) => {
    const data = scope.add(createSkiaData(Skia, new Uint8Array(halves.buffer)));
    return createHalfFloatImage(Skia, data, {width, height});
  });
}

/** Returns a shader of a BakedTable, for the child `table` of getTableSource. The caller owns it. */
export function createTableShader(Skia, table) {
  return runInScope((scope) => {
    const image = createBakedTableImage(Skia, table);
    return createImageShader(Skia, scope.add(image), {matrix: IDENTITY_MATRIX});
  });
}

/** Returns SkSL that declares the child `table`, and functions that interpolate it. */
export function getTableSource({gridSize}) {
  return `
    uniform shader table;
    const float gridSize = ${gridSize}.0;

    float4 lookUp1(float value) {
      return table.eval(float2(value * (gridSize - 1) + 0.5, 0.5));
    }

    float4 lookUpInRow(float3 values, float row) {
      float3 position = values * (gridSize - 1);
      float column = min(floor(position.z), gridSize - 2);
      float2 point = position.xy + 0.5 + float2(column, row) * gridSize;
      return mix(
        float4(table.eval(point)),
        float4(table.eval(point + float2(gridSize, 0))),
        position.z - column);
    }

    float4 lookUp3(float3 values) {
      return lookUpInRow(values, 0);
    }

    float4 lookUp4(float4 values) {
      float position = values.w * (gridSize - 1);
      float row = min(floor(position), gridSize - 2);
      return mix(lookUpInRow(values.xyz, row), lookUpInRow(values.xyz, row + 1), position - row);
    }`;
}
