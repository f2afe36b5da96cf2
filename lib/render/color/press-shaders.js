import {GAMUT_TOLERANCE, findNearestInks} from '../../color';
import {bakeTable} from './baked-table';
import {createTableShader, getTableSource} from './table-shader';

const SEPARATION_GRID = {inputCount: 3, gridSize: 33};
const PROOF_GRID = {inputCount: 3, gridSize: 18};

/** A task that returns the BakedTable from sRGB to CMYK. */
export function bakeSeparationTable(colorTransforms) {
  return bakeTable(SEPARATION_GRID, colorTransforms.rgb.cmyk);
}

/** A task that returns the BakedTable from sRGB to its printed look. The fourth channel exceeds 0.25 out of gamut. */
export function bakeProofTable(colorTransforms) {
  return bakeTable(PROOF_GRID, (rgb) => [
    ...colorTransforms.cmyk.rgb(colorTransforms.rgb.cmyk(rgb)),
    (0.25 * findNearestInks(rgb, colorTransforms).deltaE) / GAMUT_TOLERANCE,
  ]);
}

/** A render context resource that keeps the shader of the table that was used last. */
function createTableShaderCache({Skia}) {
  let entry = null;
  return {
    getShader(table) {
      if (entry?.table !== table) {
        entry?.shader.dispose();
        entry = {table, shader: createTableShader(Skia, table)};
      }
      return entry.shader;
    },
    dispose: () => entry?.shader.dispose(),
  };
}

function createLookupShader(context, source, {key, table, uniforms, body}) {
  return context
    .getRuntimeEffect(
      key,
      () => `uniform shader source;${getTableSource(table)}${body}`,
    )
    .makeShaderWithChildren(uniforms, [
      source,
      context.getResource(createTableShaderCache).getShader(table),
    ]);
}

/** Returns `source` as the paper that the inks `inkIndexes` leave uncovered, in red, green and blue. */
export function createSeparationShader(context, source, {table, inkIndexes}) {
  const swizzle = inkIndexes.map((index) => 'xyzw'[index]).join('');
  return createLookupShader(context, source, {
    key: `separation/${swizzle}`,
    table,
    uniforms: [],
    body: `
      half4 main(float2 point) {
        float4 color = source.eval(point);
        float4 inks = lookUp3(saturate(color.rgb / max(color.a, 0.00001)));
        return half4((1 - inks.${swizzle}) * color.a, color.a);
      }`,
  });
}

/**
 * How the canvas shows print colors. `table` is from bakeProofTable, and `warningColor` is a Skia color or null.
 * @typedef {{table: BakedTable, showsPrintColors: boolean, warningColor: Float32Array | null}} Proof
 */

/** Returns `source` under a Proof. The result is exact over white paper, and stays transparent where nothing is drawn. */
function createProofShader(
  context,
  source,
  {table, showsPrintColors, warningColor},
) {
  return createLookupShader(context, source, {
    key: 'proof',
    table,
    uniforms: [...(warningColor ?? [0, 0, 0, 0]), Number(showsPrintColors)],
    body: `
      uniform float4 warningColor;
      uniform float proofWeight;
      half4 main(float2 point) {
        float4 color = source.eval(point);
        float3 onPaper = saturate(color.rgb + 1 - color.a);
        float4 printed = lookUp3(onPaper);
        float3 shown = mix(onPaper, printed.rgb, proofWeight);
        shown = mix(shown, warningColor.rgb, warningColor.a * step(0.25, printed.a));
        float alpha = max(color.a, 1 - min(shown.r, min(shown.g, shown.b)));
        return half4(shown - (1 - alpha), alpha) * sign(color.a);
      }`,
  });
}

/** Replaces the content of a RenderTarget with its look under `proof`, if there is one. */
export function applyProof(context, target, proof) {
  if (proof)
    target.setShader(createProofShader(context, target.getShader(), proof));
}
