import {
  clampNumber,
  interpolateNumber,
  invertMatrix,
  toRadians,
  toRect,
  transformBounds,
} from '../../../../geometry';
import {
  BLEND_MODES,
  BlendMode,
  FilterMode,
  TileMode,
  createImageFromPixels,
  createImageShader,
  drawRasterImage,
  fillBounds,
  toSkiaMatrix,
} from '../../../../render';
import {createRange} from '../../../../runtime';
import {findChild} from '../../../common/xml';
import {BLEND_MODES_BY_CSS_NAME} from '../../constants';
import {parseFirstNumber, parseNumberList} from '../values';
import {parseScaledPair} from './read-filters';
import {
  drawArithmetic,
  drawConvolution,
  drawDisplacement,
  drawLighting,
  drawTransferTables,
  getPrimitiveColor,
} from './shader-painters';

const COMPOSITE_MODES = {
  in: BlendMode.SrcIn,
  out: BlendMode.SrcOut,
  atop: BlendMode.SrcATop,
  xor: BlendMode.Xor,
  lighter: BlendMode.Plus,
};
const LUMINANCE_WEIGHTS = [0.213, 0.715, 0.072];
const HUE_ROTATION_WEIGHTS = [
  [-0.213, -0.715, 0.928],
  [0.143, 0.14, -0.283],
  [-0.787, 0.715, 0.072],
];

/** Returns the color matrix that scales chroma by `cosine`, and adds `sine` times its quarter turn. */
function createChromaMatrix(cosine, sine) {
  const colorRows = HUE_ROTATION_WEIGHTS.flatMap((weights, row) => [
    ...LUMINANCE_WEIGHTS.map(
      (luminance, column) =>
        luminance +
        cosine * (Number(row === column) - luminance) +
        sine * weights[column],
    ),
    0,
    0,
  ]);
  return [...colorRows, 0, 0, 0, 1, 0];
}

function readColorMatrix({type, values: text}) {
  const values = parseNumberList(text);
  if (type === 'saturate')
    return createChromaMatrix(Math.max(0, values[0] ?? 1), 0);
  if (type === 'hueRotate') {
    const angle = toRadians(values[0] ?? 0);
    return createChromaMatrix(Math.cos(angle), Math.sin(angle));
  }
  if (type === 'luminanceToAlpha')
    return [...new Array(15).fill(0), ...LUMINANCE_WEIGHTS, 0, 0];
  return values.length === 20 ? values : createChromaMatrix(1, 0);
}

function createTransferFunction(attributes = {}) {
  const {type} = attributes;
  const getNumber = (name, defaultValue) =>
    parseFirstNumber(attributes[name], defaultValue);
  const table = parseNumberList(attributes.tableValues);
  if (type === 'linear')
    return (value) => getNumber('slope', 1) * value + getNumber('intercept', 0);
  if (type === 'gamma')
    return (value) =>
      getNumber('amplitude', 1) * value ** getNumber('exponent', 1) +
      getNumber('offset', 0);
  if (type === 'discrete' && table.length > 0)
    return (value) =>
      table[Math.min(table.length - 1, Math.floor(value * table.length))];
  if (type === 'table' && table.length > 0) {
    return (value) => {
      const position = value * (table.length - 1);
      return interpolateNumber(
        table[Math.floor(position)],
        table[Math.ceil(position)],
        position % 1,
      );
    };
  }
  return (value) => value;
}

function drawComponentTransfer(canvas, renderer, {primitive, images}) {
  const rows = [...'RGBA'].flatMap((channel) => {
    const transferValue = createTransferFunction(
      findChild(primitive, `feFunc${channel}`)?.attributes,
    );
    return createRange(0, 256).flatMap((level) => [
      Math.round(255 * clampNumber(transferValue(level / 255), 0, 1)),
      0,
      0,
      255,
    ]);
  });
  const tables = renderer.retain(
    createImageFromPixels(renderer.Skia, {
      pixels: Uint8Array.from(rows),
      width: 256,
      height: 4,
    }),
  );
  drawTransferTables(canvas, renderer, {image: images[0], tables});
}

function drawBlended(canvas, renderer, [source, backdrop], blendMode) {
  renderer.drawImage(canvas, backdrop);
  renderer.drawImage(canvas, source, {blendMode});
}

function drawFiltered(canvas, renderer, image, imageFilter) {
  renderer.drawImage(canvas, image, {
    imageFilter: renderer.retain(imageFilter),
  });
}

function readRadii(text, {matrix}) {
  const {x, y} = parseScaledPair(text, matrix);
  return [Math.max(0, x), Math.max(0, y)];
}

function drawTile(
  canvas,
  renderer,
  {inputs: [{image, bounds, exactBounds = bounds}]},
) {
  if (!bounds) return;
  const rect = toRect(bounds);
  // The tile has whole pixels, and is scaled to the exact period so that its copies do not drift.
  const {x, y, width, height} = toRect(exactBounds);
  const tile = renderer.retain(
    drawRasterImage(renderer.graphics, rect, (tileCanvas) =>
      tileCanvas.drawImage(image, -rect.x, -rect.y),
    ),
  );
  renderer.fillRegion(canvas, {
    shader: renderer.retain(
      createImageShader(renderer.Skia, tile, {
        matrix: [width / rect.width, 0, 0, height / rect.height, x, y],
        filterMode: FilterMode.Nearest,
        tileMode: TileMode.Repeat,
      }),
    ),
  });
}

const MAX_OCTAVE_COUNT = 9;

function drawTurbulence(canvas, renderer, {attributes}) {
  const {Skia, matrix, frame} = renderer;
  const [frequencyX = 0, frequencyY = frequencyX] = parseNumberList(
    attributes.baseFrequency,
  );
  if (frequencyX < 0 || frequencyY < 0) return;
  const octaveCount = clampNumber(
    Math.floor(parseFirstNumber(attributes.numOctaves, 1)),
    0,
    MAX_OCTAVE_COUNT,
  );
  const factoryName =
    attributes.type === 'fractalNoise' ? 'MakeFractalNoise' : 'MakeTurbulence';
  const shader = renderer.retain(
    Skia.Shader[factoryName](
      frequencyX,
      frequencyY,
      octaveCount,
      parseFirstNumber(attributes.seed),
      0,
      0,
    ),
  );
  canvas.concat(toSkiaMatrix(matrix));
  fillBounds(
    Skia,
    canvas,
    transformBounds(invertMatrix(matrix), frame.pixelBounds),
    {shader},
  );
}

/**
 * `draw(canvas, renderer, {attributes, style, images, inputs, isLinear, primitive})` paints the result
 * of a primitive from its `inputCount` images. One with `keepsColors` only moves or supplies pixels.
 */
export const PRIMITIVE_PAINTERS = {
  feBlend: {
    inputCount: 2,
    draw: (canvas, renderer, {attributes, images}) =>
      drawBlended(
        canvas,
        renderer,
        images,
        BLEND_MODES[BLEND_MODES_BY_CSS_NAME.get(attributes.mode) ?? 'normal']
          .skiaMode,
      ),
  },
  feColorMatrix: {
    inputCount: 1,
    draw: (canvas, renderer, {attributes, images}) =>
      renderer.drawImage(canvas, images[0], {
        colorFilter: renderer.retain(
          renderer.Skia.ColorFilter.MakeMatrix(readColorMatrix(attributes)),
        ),
      }),
  },
  feComponentTransfer: {inputCount: 1, draw: drawComponentTransfer},
  feComposite: {
    inputCount: 2,
    draw: (canvas, renderer, options) =>
      options.attributes.operator === 'arithmetic'
        ? drawArithmetic(canvas, renderer, options)
        : drawBlended(
            canvas,
            renderer,
            options.images,
            COMPOSITE_MODES[options.attributes.operator],
          ),
  },
  feConvolveMatrix: {inputCount: 1, draw: drawConvolution},
  feDiffuseLighting: {inputCount: 1, draw: drawLighting},
  feDisplacementMap: {inputCount: 2, draw: drawDisplacement},
  feDropShadow: {
    inputCount: 1,
    draw(canvas, renderer, options) {
      const {dx = 2, dy = 2, stdDeviation = '2'} = options.attributes;
      const {x, y} = parseScaledPair(`${dx} ${dy}`, renderer.matrix);
      drawFiltered(
        canvas,
        renderer,
        options.images[0],
        renderer.Skia.ImageFilter.MakeDropShadow(
          x,
          y,
          ...readRadii(stdDeviation, renderer),
          getPrimitiveColor(options, 'flood'),
          null,
        ),
      );
    },
  },
  feFlood: {
    inputCount: 0,
    keepsColors: true,
    draw: (canvas, renderer, options) =>
      renderer.fillRegion(canvas, {color: getPrimitiveColor(options, 'flood')}),
  },
  feGaussianBlur: {
    inputCount: 1,
    draw(canvas, renderer, {attributes, images}) {
      const sigmas = readRadii(attributes.stdDeviation, renderer);
      drawFiltered(
        canvas,
        renderer,
        images[0],
        sigmas.some(Boolean)
          ? renderer.Skia.ImageFilter.MakeBlur(...sigmas, TileMode.Decal, null)
          : null,
      );
    },
  },
  feImage: {
    inputCount: 0,
    keepsColors: true,
    draw(canvas, renderer, {primitive}) {
      const image = renderer.referencedImages.get(primitive);
      if (image) renderer.drawImage(canvas, image);
    },
  },
  feMerge: {
    draw: (canvas, renderer, {images}) =>
      images.forEach((image) => renderer.drawImage(canvas, image)),
  },
  feMorphology: {
    inputCount: 1,
    draw(canvas, renderer, {attributes, images}) {
      const radii = readRadii(attributes.radius, renderer);
      const factoryName =
        attributes.operator === 'dilate' ? 'MakeDilate' : 'MakeErode';
      drawFiltered(
        canvas,
        renderer,
        images[0],
        radii.some(Boolean)
          ? renderer.Skia.ImageFilter[factoryName](...radii, null)
          : null,
      );
    },
  },
  feOffset: {
    inputCount: 1,
    keepsColors: true,
    draw(canvas, renderer, {attributes: {dx = 0, dy = 0}, images}) {
      const {x, y} = parseScaledPair(`${dx} ${dy}`, renderer.matrix);
      canvas.drawImage(images[0], Math.round(x), Math.round(y));
    },
  },
  feSpecularLighting: {inputCount: 1, draw: drawLighting},
  feTile: {inputCount: 1, keepsColors: true, draw: drawTile},
  feTurbulence: {inputCount: 0, draw: drawTurbulence},
};
