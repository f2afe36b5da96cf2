import {toRadians} from '../../../geometry';
import {SIGMA_PER_EFFECT_SIZE} from '../records';
import {
  getLightDirection,
  getOverlayContent,
  readGlowIntensity,
  readSoftness,
  readStyleSize,
} from './read-effects';
import {
  createColorShader,
  createContentShader,
  createRampShader,
  createRuntimeShader,
} from './shader-images';

// Approximations of the Photoshop effects that Deckle has no live form of.

/**
 * `renderShape({sigma, outline})` is a task that returns a shader whose alpha is the layer's shape,
 * blurred by `sigma`, or only the outline effect with the fields `outline`.
 * @typedef {{record: object, frame: Bounds, renderShape: Function}} EffectSource
 *
 * What one pixel layer of an effect shows. `region` limits it to the 'inside' or 'outside' of the shape.
 * @typedef {{label: string, shader: SkShader, region?: string, blendMode?: string, opacity?: number}} EffectPart
 */

const COVERAGE_SOURCE = `
uniform shader source;
uniform shader shape;
uniform float isInverted;
half4 main(float2 position) { return source.eval(position) * abs(isInverted - shape.eval(position).a); }`;

const GLOW_SOURCE = `
uniform shader blurred;
uniform shader contour;
uniform shader colors;
uniform float isInner;
uniform float isFromCenter;
uniform float isGradient;
uniform float intensity;
half4 main(float2 position) {
  float edgeNearness = saturate(intensity * abs(isInner - blurred.eval(position).a));
  float strength = contour.eval(float2(abs(isFromCenter - edgeNearness), 0)).a;
  return colors.eval(float2(1 - strength, 0)) * mix(strength, saturate(10 * strength), isGradient);
}`;

const SATIN_SOURCE = `
uniform shader blurred;
uniform shader contour;
uniform shader color;
uniform float2 offset;
uniform float isInverted;
half4 main(float2 position) {
  float first = contour.eval(float2(blurred.eval(position + offset).a, 0)).a;
  float second = contour.eval(float2(blurred.eval(position - offset).a, 0)).a;
  return color.eval(position) * abs(isInverted - abs(first - second));
}`;

// The blurred shape is a height map. `side` is 1 for the highlight and -1 for the shadow.
const BEVEL_SOURCE = `
uniform shader heights;
uniform shader color;
uniform float3 light;
uniform float sampleDistance;
uniform float steepness;
uniform float outerSign;
uniform float side;
float getRise(float2 position, float2 offset) { return heights.eval(position + offset).a - heights.eval(position - offset).a; }
half4 main(float2 position) {
  float2 slope = float2(getRise(position, float2(sampleDistance, 0)), getRise(position, float2(0, sampleDistance)));
  slope *= steepness / (2 * sampleDistance) * (heights.eval(position).a < 0.5 ? outerSign : 1);
  float change = dot(normalize(float3(-slope, 1)), light) - light.z;
  return color.eval(position) * saturate(side * change / max(side > 0 ? 1 - light.z : light.z, 0.01));
}`;

const BEVEL_REGIONS = {'inner bevel': 'inside', 'outer bevel': 'outside'};
const LINEAR_CONTOUR = [
  {x: 0, y: 0},
  {x: 255, y: 255},
];

/** Returns `source` within the alpha of `shape`, or with `isInverted` outside it. */
export function applyCoverage(painter, source, {shape, isInverted = false}) {
  return createRuntimeShader(painter, COVERAGE_SOURCE, {
    uniforms: [Number(isInverted)],
    children: [source, shape],
  });
}

/** Returns a shader whose alpha is the contour of an effect from x = 0 to x = 1. */
function createContourShader(painter, {contour}) {
  const points = contour?.curve.length > 1 ? contour.curve : LINEAR_CONTOUR;
  return createRampShader(painter, {
    smoothness: points.length > 2 ? 1 : 0,
    colorStops: [{color: {k: 255}, location: 0, midpoint: 0.5}],
    opacityStops: points.map(({x, y}) => ({
      opacity: y / 255,
      location: x / 255,
      midpoint: 0.5,
    })),
  });
}

function* createGlowParts(painter, style, {renderShape}) {
  const {key, gradient, color, source} = style;
  const isInner = key === 'innerGlow';
  const {spread, blur} = readSoftness(style);
  const sigma = blur + SIGMA_PER_EFFECT_SIZE * spread;
  // A choke makes the solid part wider, which a steeper falloff imitates.
  const intensity =
    readGlowIntensity(style) * Math.min(50, (sigma / blur) ** 2 || 1);
  const shader = createRuntimeShader(painter, GLOW_SOURCE, {
    uniforms: [
      isInner,
      isInner && source === 'center',
      Boolean(gradient),
      intensity,
    ].map(Number),
    children: [
      yield* renderShape({sigma}),
      createContourShader(painter, style),
      gradient
        ? createRampShader(painter, gradient)
        : createColorShader(painter, color),
    ],
  });
  return [{shader, region: isInner ? 'inside' : 'outside'}];
}

function* createSatinParts(painter, style, {renderShape}) {
  const {x, y} = getLightDirection(painter, style);
  const distance = readStyleSize(style.distance);
  const shader = createRuntimeShader(painter, SATIN_SOURCE, {
    uniforms: [x * distance, y * distance, style.invert ? 1 : 0],
    children: [
      yield* renderShape({sigma: readSoftness(style).blur}),
      createContourShader(painter, style),
      createColorShader(painter, style.color),
    ],
  });
  return [{shader, region: 'inside'}];
}

function* createBevelParts(painter, style, {renderShape}) {
  const {useGlobalLight, altitude = 30, strength = 1, direction} = style;
  const region = BEVEL_REGIONS[style.style];
  // An emboss has half of its size on each side of the edge.
  const edgeSigma =
    SIGMA_PER_EFFECT_SIZE *
    Math.max(1, readStyleSize(style.size)) *
    (region ? 1 : 0.5);
  const heights = yield* renderShape({
    sigma: Math.hypot(
      edgeSigma,
      SIGMA_PER_EFFECT_SIZE * readStyleSize(style.soften),
    ),
  });
  const {x, y} = getLightDirection(painter, style);
  const elevation = toRadians(
    useGlobalLight
      ? (painter.psd.imageResources.globalAltitude ?? altitude)
      : altitude,
  );
  const uniforms = [
    x * Math.cos(elevation),
    y * Math.cos(elevation),
    Math.sin(elevation),
    Math.max(1, edgeSigma / 3),
    (direction === 'down' ? -1 : 1) *
      strength *
      edgeSigma *
      Math.sqrt(2 * Math.PI),
    style.style === 'pillow emboss' ? -1 : 1,
  ];
  return Object.entries({shadow: -1, highlight: 1}).map(([name, side]) => ({
    label: `Bevel ${name}`,
    region,
    blendMode: style[`${name}BlendMode`],
    opacity: style[`${name}Opacity`],
    shader: createRuntimeShader(painter, BEVEL_SOURCE, {
      uniforms: [...uniforms, side],
      children: [heights, createColorShader(painter, style[`${name}Color`])],
    }),
  }));
}

function* createStrokeParts(painter, style, {record, frame, renderShape}) {
  const content =
    style.fillType === 'pattern'
      ? {...style.pattern, type: 'pattern'}
      : style.gradient;
  const shape = yield* renderShape({
    outline: {width: readStyleSize(style.size), position: style.position},
  });
  return [
    {
      shader: applyCoverage(
        painter,
        createContentShader(painter, record, content, frame),
        {shape},
      ),
    },
  ];
}

function* createOverlayParts(painter, style, {record, frame}) {
  const content = style.pattern
    ? {...style, ...style.pattern, type: 'pattern'}
    : getOverlayContent(style);
  yield;
  return [
    {
      shader: createContentShader(painter, record, content, frame),
      region: 'inside',
    },
  ];
}

/** By the key of a LayerStyle. `createParts(painter, style, source)` is a task that returns its EffectParts, bottom to top. */
export const RASTER_EFFECTS = {
  outerGlow: {label: 'Gradient glow', createParts: createGlowParts},
  patternOverlay: {
    label: 'Pattern overlay',
    createParts: createOverlayParts,
    isOverlay: true,
  },
  gradientOverlay: {
    label: 'Gradient overlay',
    createParts: createOverlayParts,
    isOverlay: true,
  },
  satin: {label: 'Satin', createParts: createSatinParts},
  innerGlow: {label: 'Inner glow', createParts: createGlowParts},
  stroke: {label: 'Stroke', createParts: createStrokeParts},
  bevel: {label: 'Bevel and emboss', createParts: createBevelParts},
};
