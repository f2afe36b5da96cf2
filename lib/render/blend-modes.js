import {BlendMode} from './skia';

const BLEND_FUNCTIONS = `
float3 getStraightColor(float4 color) { return color.rgb / max(color.a, 0.00001); }
float getLuminosity(float3 c) { return dot(c, float3(0.3, 0.59, 0.11)); }
float getMinChannel(float3 c) { return min(c.r, min(c.g, c.b)); }
float getMaxChannel(float3 c) { return max(c.r, max(c.g, c.b)); }
float getChroma(float3 c) { return getMaxChannel(c) - getMinChannel(c); }
float3 setChroma(float3 c, float chroma) { return (c - getMinChannel(c)) * chroma / max(getChroma(c), 0.00001); }
float3 setLuminosity(float3 color, float l) {
  float3 c = color + l - getLuminosity(color);
  float low = getMinChannel(c);
  float high = getMaxChannel(c);
  if (low < 0.0) c = l + (c - l) * l / max(l - low, 0.00001);
  if (high > 1.0) c = l + (c - l) * (1.0 - l) / max(high - l, 0.00001);
  return c;
}
float3 dodgeColor(float3 b, float3 s) { return min(b / max(1.0 - s, 0.0001), 1.0); }
float3 burnColor(float3 b, float3 s) { return 1.0 - min((1.0 - b) / max(s, 0.0001), 1.0); }
float3 applyHardLight(float3 b, float3 s) {
  return mix(2.0 * b * s, 1.0 - 2.0 * (1.0 - b) * (1.0 - s), step(0.5, s));
}
float3 applySoftLight(float3 b, float3 s) {
  float3 d = mix(((16.0 * b - 12.0) * b + 4.0) * b, sqrt(b), step(0.25, b));
  return b + (2.0 * s - 1.0) * mix(b * (1.0 - b), d - b, step(0.5, s));
}
float getPixelNoise(float2 position) {
  float3 p = fract(floor(position).xyx * float3(0.1307, 0.1733, 0.0971));
  p += dot(p, p.yzx + 29.17);
  return fract((p.x + p.y) * p.z);
}
`;

/**
 * Photoshop's blend modes, in its menu order. `formula` is SkSL over the straight backdrop color
 * `b` and source color `s`. A mode without `skiaMode` is always drawn by a shader.
 */
export const BLEND_MODES = {
  normal: {label: 'Normal', skiaMode: BlendMode.SrcOver, formula: 's'},
  dissolve: {
    label: 'Dissolve',
    formula: 's',
    alphaFormula: '1.0 - step(alpha, getPixelNoise(position))',
  },
  darken: {label: 'Darken', skiaMode: BlendMode.Darken, formula: 'min(b, s)'},
  multiply: {label: 'Multiply', skiaMode: BlendMode.Multiply, formula: 'b * s'},
  colorBurn: {
    label: 'Color Burn',
    skiaMode: BlendMode.ColorBurn,
    formula: 'burnColor(b, s)',
  },
  linearBurn: {label: 'Linear Burn', formula: 'b + s - 1.0'},
  darkerColor: {
    label: 'Darker Color',
    formula: 'getLuminosity(s) < getLuminosity(b) ? s : b',
  },
  lighten: {
    label: 'Lighten',
    skiaMode: BlendMode.Lighten,
    formula: 'max(b, s)',
  },
  screen: {
    label: 'Screen',
    skiaMode: BlendMode.Screen,
    formula: 'b + s - b * s',
  },
  colorDodge: {
    label: 'Color Dodge',
    skiaMode: BlendMode.ColorDodge,
    formula: 'dodgeColor(b, s)',
  },
  linearDodge: {label: 'Add', formula: 'b + s'},
  lighterColor: {
    label: 'Lighter Color',
    formula: 'getLuminosity(s) > getLuminosity(b) ? s : b',
  },
  overlay: {
    label: 'Overlay',
    skiaMode: BlendMode.Overlay,
    formula: 'applyHardLight(s, b)',
  },
  softLight: {
    label: 'Soft Light',
    skiaMode: BlendMode.SoftLight,
    formula: 'applySoftLight(b, s)',
  },
  hardLight: {
    label: 'Hard Light',
    skiaMode: BlendMode.HardLight,
    formula: 'applyHardLight(b, s)',
  },
  vividLight: {
    label: 'Vivid Light',
    // Unlike in Color Burn and Color Dodge, a source of 0 or 1 wins over any backdrop.
    formula:
      'mix(mix(burnColor(b, 2.0 * s), dodgeColor(b, 2.0 * s - 1.0), step(0.5, s)), s, step(0.499, abs(s - 0.5)))',
  },
  linearLight: {label: 'Linear Light', formula: 'b + 2.0 * s - 1.0'},
  pinLight: {
    label: 'Pin Light',
    formula: 'max(min(b, 2.0 * s), 2.0 * s - 1.0)',
  },
  // Where the sum is exactly 1, the backdrop decides.
  hardMix: {label: 'Hard Mix', formula: 'step(1.0, b + s + 0.002 * (b - 0.5))'},
  difference: {
    label: 'Difference',
    skiaMode: BlendMode.Difference,
    formula: 'abs(b - s)',
  },
  exclusion: {
    label: 'Exclusion',
    skiaMode: BlendMode.Exclusion,
    formula: 'b + s - 2.0 * b * s',
  },
  subtract: {label: 'Subtract', formula: 'b - s'},
  divide: {label: 'Divide', formula: 'b / max(s, 0.0001)'},
  hue: {
    label: 'Hue',
    skiaMode: BlendMode.Hue,
    formula: 'setLuminosity(setChroma(s, getChroma(b)), getLuminosity(b))',
  },
  saturation: {
    label: 'Saturation',
    skiaMode: BlendMode.Saturation,
    formula: 'setLuminosity(setChroma(b, getChroma(s)), getLuminosity(b))',
  },
  color: {
    label: 'Color',
    skiaMode: BlendMode.Color,
    formula: 'setLuminosity(s, getLuminosity(b))',
  },
  luminosity: {
    label: 'Luminosity',
    skiaMode: BlendMode.Luminosity,
    formula: 'setLuminosity(b, getLuminosity(s))',
  },
};

/** Returns SkSL that defines blendColors and blendAlpha for a mode, after the functions above. */
export function getBlendSource(blendMode) {
  const {formula, alphaFormula = 'alpha'} = BLEND_MODES[blendMode];
  return `${BLEND_FUNCTIONS}
float3 blendColors(float3 b, float3 s) { return saturate(${formula}); }
float blendAlpha(float alpha, float2 position) { return ${alphaFormula}; }
`;
}

export function createBlendShader(context, blendMode, {backdrop, source}) {
  const effect = context.getRuntimeEffect(
    `blend/${blendMode}`,
    () => `
uniform shader backdrop;
uniform shader source;
${getBlendSource(blendMode)}
half4 main(float2 position) {
  float4 b = backdrop.eval(position);
  float4 s = source.eval(position);
  float3 color = getStraightColor(s);
  color = mix(color, blendColors(getStraightColor(b), color), b.a);
  return half4(mix(b, float4(color, 1.0), blendAlpha(s.a, position)));
}`,
  );
  return effect.makeShaderWithChildren([], [backdrop, source]);
}
