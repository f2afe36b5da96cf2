import {decodeSrgb} from '../../../../color';
import {
  clampNumber,
  getMatrixScale,
  toRadians,
  transformPoint,
} from '../../../../geometry';
import {TileMode} from '../../../../render';
import {getStyleColor, parseFirstNumber, parseNumberList} from '../values';

// The filter primitives that Skia does not offer on every platform, as paint shaders.

const ALPHA_FUNCTIONS = `
float4 unpremultiplyColor(float4 c) { return float4(c.rgb / max(c.a, 0.00001), c.a); }
float4 premultiplyColor(float4 c) { return float4(c.rgb * c.a, c.a); }
float4 clampPremultiplied(float4 c) { return clamp(c, 0.0, saturate(c.a)); }`;

const ARITHMETIC_SOURCE = `
uniform shader first;
uniform shader second;
uniform float4 k;
${ALPHA_FUNCTIONS}
half4 main(float2 position) {
  float4 a = first.eval(position);
  float4 b = second.eval(position);
  return clampPremultiplied(k.x * a * b + k.y * a + k.z * b + k.w);
}`;

const TRANSFER_SOURCE = `
uniform shader image;
uniform shader tables;
${ALPHA_FUNCTIONS}
float readTable(float value, float row) { return tables.eval(float2(value * 255.0 + 0.5, row + 0.5)).r; }
half4 main(float2 position) {
  float4 c = unpremultiplyColor(image.eval(position));
  return premultiplyColor(float4(readTable(c.r, 0), readTable(c.g, 1), readTable(c.b, 2), readTable(c.a, 3)));
}`;

const DISPLACEMENT_SOURCE = `
uniform shader image;
uniform shader displacements;
uniform float4 channelX;
uniform float4 channelY;
uniform float scale;
${ALPHA_FUNCTIONS}
half4 main(float2 position) {
  float4 c = unpremultiplyColor(displacements.eval(position));
  return image.eval(position + scale * (float2(dot(c, channelX), dot(c, channelY)) - 0.5));
}`;

const LIGHTING_SOURCE = `
uniform shader image;
uniform float4 light; // A direction if w is 0, and a position if it is 1.
uniform float3 spotDirection;
uniform float spotExponent;
uniform float coneCosine;
uniform float3 lightColor;
uniform float surfaceScale;
uniform float gain;
uniform float specularExponent; // 0 for diffuse lighting.
float getHeight(float2 position) { return surfaceScale * image.eval(position).a; }
float getSlope(float2 position, float2 axis) {
  float2 after = position + axis;
  float2 before = position - axis;
  return (2.0 * getHeight(after) + getHeight(after + axis.yx) + getHeight(after - axis.yx)
    - 2.0 * getHeight(before) - getHeight(before + axis.yx) - getHeight(before - axis.yx)) / 4.0;
}
half4 main(float2 position) {
  float3 normal = normalize(float3(-getSlope(position, float2(1, 0)), -getSlope(position, float2(0, 1)), 1));
  float3 direction = normalize(light.xyz - light.w * float3(position, getHeight(position)));
  float3 color = gain * lightColor;
  if (coneCosine >= 0.0) {
    float cosine = -dot(direction, spotDirection);
    color *= cosine > coneCosine ? pow(cosine, spotExponent) : 0.0;
  }
  if (specularExponent == 0.0) return half4(saturate(color * dot(normal, direction)), 1);
  color = saturate(color * pow(max(dot(normal, normalize(direction + float3(0, 0, 1))), 0.0), specularExponent));
  return half4(color, max(color.r, max(color.g, color.b)));
}`;

function getConvolutionSource(columnCount, rowCount) {
  return `
uniform shader image;
uniform float kernel[${columnCount * rowCount}];
uniform float2 target;
uniform float spacing;
uniform float bias;
uniform float preservesAlpha;
${ALPHA_FUNCTIONS}
half4 main(float2 position) {
  float4 sum = float4(bias);
  for (int row = 0; row < ${rowCount}; row++) {
    for (int column = 0; column < ${columnCount}; column++) {
      float4 c = image.eval(position + spacing * (float2(column, row) - target));
      sum += kernel[row * ${columnCount} + column] * (preservesAlpha > 0.0 ? unpremultiplyColor(c) : c);
    }
  }
  return preservesAlpha > 0.0 ? premultiplyColor(float4(saturate(sum.rgb), image.eval(position).a)) : clampPremultiplied(sum);
}`;
}

const EDGE_MODES = {wrap: TileMode.Repeat, none: TileMode.Decal};
const MAX_KERNEL_LENGTH = 225;

/** Returns the Skia color of a style property, in the color space of the primitive. */
export function getPrimitiveColor({style, isLinear}, prefix, defaultName) {
  const {components, alpha} = getStyleColor(style, prefix, defaultName);
  return Float32Array.of(
    ...(isLinear ? components.map(decodeSrgb) : components),
    alpha,
  );
}

export function drawArithmetic(
  canvas,
  renderer,
  {attributes: {k1, k2, k3, k4}, images},
) {
  renderer.drawRuntimeEffect(canvas, ARITHMETIC_SOURCE, {
    uniforms: [k1, k2, k3, k4].map((text) => parseFirstNumber(text)),
    shaders: images.map((image) => renderer.createShader(image)),
  });
}

/** `tables` has one row of 256 values for each channel, in its red channel. */
export function drawTransferTables(canvas, renderer, {image, tables}) {
  renderer.drawRuntimeEffect(canvas, TRANSFER_SOURCE, {
    shaders: [
      renderer.createShader(image),
      renderer.createShader(tables, TileMode.Clamp),
    ],
  });
}

export function drawDisplacement(canvas, renderer, {attributes, images}) {
  const getChannelWeights = (name = 'A') =>
    [...'RGBA'].map((channel) => Number(channel === name));
  renderer.drawRuntimeEffect(canvas, DISPLACEMENT_SOURCE, {
    uniforms: [
      ...getChannelWeights(attributes.xChannelSelector),
      ...getChannelWeights(attributes.yChannelSelector),
      parseFirstNumber(attributes.scale) * getMatrixScale(renderer.matrix),
    ],
    shaders: images.map((image) => renderer.createShader(image)),
  });
}

export function drawConvolution(canvas, renderer, {attributes, images}) {
  const [columnCount = 3, rowCount = columnCount] = parseNumberList(
    attributes.order,
  ).map(Math.floor);
  const kernel = parseNumberList(attributes.kernelMatrix).reverse();
  if (
    columnCount < 1 ||
    rowCount < 1 ||
    kernel.length !== columnCount * rowCount ||
    kernel.length > MAX_KERNEL_LENGTH
  ) {
    renderer.drawImage(canvas, images[0]);
    return;
  }
  const divisor =
    parseFirstNumber(attributes.divisor) ||
    kernel.reduce((sum, weight) => sum + weight) ||
    1;
  renderer.drawRuntimeEffect(
    canvas,
    getConvolutionSource(columnCount, rowCount),
    {
      uniforms: [
        ...kernel.map((weight) => weight / divisor),
        parseFirstNumber(attributes.targetX, columnCount >> 1),
        parseFirstNumber(attributes.targetY, rowCount >> 1),
        Math.max(
          1,
          Math.round(
            getMatrixScale(renderer.frame.matrix) /
              getMatrixScale(renderer.filter.scope.matrix),
          ),
        ),
        parseFirstNumber(attributes.bias),
        Number(attributes.preserveAlpha === 'true'),
      ],
      shaders: [
        renderer.createShader(
          images[0],
          EDGE_MODES[attributes.edgeMode] ?? TileMode.Clamp,
        ),
      ],
    },
  );
}

/** Returns the uniforms from `light` to `coneCosine`. */
function getLightUniforms({name, attributes}, matrix) {
  const getNumber = (key, defaultValue) =>
    parseFirstNumber(attributes[key], defaultValue);
  const getPosition = (keyX, keyY, keyZ) => {
    const {x, y} = transformPoint(matrix, {
      x: getNumber(keyX),
      y: getNumber(keyY),
    });
    return [x, y, getNumber(keyZ) * getMatrixScale(matrix)];
  };
  const noSpot = [0, 0, 0, 0, -1];
  if (name === 'feDistantLight') {
    const azimuth = toRadians(getNumber('azimuth'));
    const elevation = toRadians(getNumber('elevation'));
    return [
      Math.cos(azimuth) * Math.cos(elevation),
      Math.sin(azimuth) * Math.cos(elevation),
      Math.sin(elevation),
      0,
      ...noSpot,
    ];
  }
  const position = getPosition('x', 'y', 'z');
  if (name === 'fePointLight') return [...position, 1, ...noSpot];
  const direction = getPosition('pointsAtX', 'pointsAtY', 'pointsAtZ').map(
    (value, index) => value - position[index],
  );
  const length = Math.hypot(...direction) || 1;
  return [
    ...position,
    1,
    ...direction.map((value) => value / length),
    getNumber('specularExponent', 1),
    Math.max(0, Math.cos(toRadians(getNumber('limitingConeAngle', 90)))),
  ];
}

export function drawLighting(canvas, renderer, options) {
  const {name, attributes, children, images} = options;
  const light = children.find((child) => child.name.endsWith('Light'));
  if (!light) return;
  const isSpecular = name === 'feSpecularLighting';
  renderer.drawRuntimeEffect(canvas, LIGHTING_SOURCE, {
    uniforms: [
      ...getLightUniforms(light, renderer.matrix),
      ...getPrimitiveColor(options, 'lighting', 'white').slice(0, 3),
      parseFirstNumber(attributes.surfaceScale, 1) *
        getMatrixScale(renderer.frame.matrix),
      parseFirstNumber(
        isSpecular ? attributes.specularConstant : attributes.diffuseConstant,
        1,
      ),
      isSpecular
        ? clampNumber(parseFirstNumber(attributes.specularExponent, 1), 1, 128)
        : 0,
    ],
    shaders: [renderer.createShader(images[0], TileMode.Clamp)],
  });
}
