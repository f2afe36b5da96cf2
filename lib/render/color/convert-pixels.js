import {
  D50_WHITE,
  decodeSrgb,
  SRGB_TO_XYZ,
  createColorTransform,
  LAB_PROFILE,
  invertMatrix3,
} from '../../color';
import {SRGB_SOURCE, formatMatrix} from '../adjustments/srgb-source';
import {bakeTable} from './baked-table';
import {mapPixels} from './map-pixels';

const GRID_SIZES = {rgb: 17, cmyk: 12, lab: 2};

const LAB_SOURCE = `${SRGB_SOURCE}
  float3 convertXyzToSrgb(float3 xyz) {
    return encodeSrgb(xyz * ${formatMatrix(invertMatrix3(SRGB_TO_XYZ))});
  }

  float3 convertLabToSrgb(float3 encodedLab) {
    float3 lab = encodedLab * float3(100, 255, 255) - float3(0, 128, 128);
    float3 roots = (lab.x + 16) / 116 + float3(lab.y / 500, 0, -lab.z / 200);
    float3 ratios = mix((roots - 4.0 / 29) * 108 / 841, roots * roots * roots, step(6.0 / 29, roots));
    return convertXyzToSrgb(ratios * float3(${D50_WHITE.join(', ')}));
  }`;

function* createMatrixMapping({matrix, decodeCurves}) {
  return {
    table: yield* bakeTable({inputCount: 1, gridSize: 256}, ([value]) =>
      decodeCurves.map((decode) => decode(value)),
    ),
    source: `${LAB_SOURCE}
      float4 mapPixel(float4 pixel) {
        float3 linear = float3(lookUp1(pixel.r).r, lookUp1(pixel.g).g, lookUp1(pixel.b).b);
        return float4(convertXyzToSrgb(linear * ${formatMatrix(matrix)}), pixel.a);
      }`,
  };
}

/** The table holds Lab, which is smooth where sRGB would clip, so a coarse grid is accurate. */
function* createGridMapping(profile) {
  const isCmyk = profile.space === 'cmyk';
  const convertToLab = createColorTransform(profile, LAB_PROFILE);
  const encodeLab = ([lightness, a, b]) => [
    lightness / 100,
    (a + 128) / 255,
    (b + 128) / 255,
  ];
  return {
    table: yield* bakeTable(
      {inputCount: isCmyk ? 4 : 3, gridSize: GRID_SIZES[profile.space]},
      (values) =>
        profile.space === 'lab' ? values : encodeLab(convertToLab(values)),
    ),
    source: `${LAB_SOURCE}
      float4 mapPixel(float4 pixel) {
        return ${
          isCmyk
            ? 'float4(convertLabToSrgb(lookUp4(pixel).xyz), 1)'
            : 'float4(convertLabToSrgb(lookUp3(pixel.rgb).xyz), pixel.a)'
        };
      }`,
  };
}

const mappings = new WeakMap();

/**
 * A task that converts `pixels` from `profile` to straight sRGB and alpha, in place. Each pixel is
 * 4 bytes: CMYK, which becomes opaque, or RGB, gray three times or 8-bit Lab, followed by straight alpha.
 */
export function* convertPixelsToSrgb(graphics, pixels, profile) {
  if (!mappings.has(profile)) {
    const createMapping = profile.matrix
      ? createMatrixMapping
      : createGridMapping;
    mappings.set(profile, yield* createMapping(profile));
  }
  yield* mapPixels(graphics, pixels, mappings.get(profile));
}

/** A task that converts straight sRGB and alpha to one of RGB_SPACES, in place. */
export function* convertPixelsFromSrgb(graphics, pixels, {matrix, curve}) {
  yield* mapPixels(graphics, pixels, {
    table: yield* bakeTable({inputCount: 1, gridSize: 256}, ([value]) => [
      decodeSrgb(value),
    ]),
    source: `${SRGB_SOURCE}
      float4 mapPixel(float4 pixel) {
        float3 xyz = float3(lookUp1(pixel.r).r, lookUp1(pixel.g).r, lookUp1(pixel.b).r) * ${formatMatrix(SRGB_TO_XYZ)};
        float3 linear = saturate(xyz * ${formatMatrix(invertMatrix3(matrix))});
        return float4(${curve ? `pow(linear, float3(${1 / curve[0]}))` : 'encodeSrgb(linear)'}, pixel.a);
      }`,
  });
}
