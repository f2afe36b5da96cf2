import {createColor} from '../../../../color';
import {
  UNBOUNDED,
  createBounds,
  createPolygonSubpath,
  createScale,
  getBoundsCenter,
  getBoundsCorners,
  multiplyMatrices,
  transformBounds,
  transformSubpaths,
} from '../../../../geometry';
import {combineSubpaths, outlineStroke} from '../../../../render';
import {createGraphicsState} from '../content/graphics-state';
import {readEncodedImage, readSampledImage} from '../images/read-image';
import {EMPTY_DICTIONARY} from '../syntax/objects';
import {DEFAULT_UNITS_PER_EM, createOutlineProgram} from './cff-program';

const TYPICAL_GLYPH_WIDTH_EMS = 0.52;
/** Stands for the color of the text while a glyph is read. */
const TEXT_COLOR = createColor('gray', [0]);

/** A task that returns rectangles that cover the painted pixels of a stencil image, in the unit square. */
export function* traceStencil({importer, resources}, stream) {
  const {width, height, samples} = yield* readSampledImage(
    importer,
    yield* readEncodedImage(importer, stream, resources),
  );
  const rectangles = [];
  const lastRectangles = new Map();
  for (let y = 0; y < height; y += 1) {
    const row = samples.subarray(y * width, (y + 1) * width);
    for (let start = row.indexOf(0); start >= 0;) {
      const gapStart = row.indexOf(255, start);
      const end = gapStart < 0 ? width : gapStart;
      const above = lastRectangles.get(start);
      if (above?.maxY === y && above.maxX === end) {
        above.maxY += 1;
      } else {
        lastRectangles.set(start, createBounds(start, y, end - start, 1));
        rectangles.push(lastRectangles.get(start));
      }
      start = row.indexOf(0, end);
    }
  }
  return transformSubpaths(
    [1 / width, 0, 0, -1 / height, 0, 1],
    rectangles.map((bounds) => createPolygonSubpath(getBoundsCorners(bounds))),
  );
}

/** A Type 3 font can use any units and either direction of y. Returns the matrix from upright ems to its text space. */
function estimateEmMatrix(dictionary, fontMatrix) {
  const widths = (dictionary.getNumbers('Widths') ?? [])
    .filter((width) => width > 0)
    .sort((first, second) => first - second);
  const estimatedSize =
    Math.abs(
      (widths[widths.length >> 1] * fontMatrix[0]) / TYPICAL_GLYPH_WIDTH_EMS,
    ) || 1;
  const size = estimatedSize > 0.3 && estimatedSize < 3 ? 1 : estimatedSize;
  const bounds = dictionary.getBounds('FontBBox');
  const isFlipped =
    fontMatrix[3] < 0 &&
    bounds &&
    getBoundsCenter(transformBounds(fontMatrix, bounds)).y < 0 &&
    size !== 1;
  return createScale(size, isFlipped ? -size : size);
}

function isPlainShape({node}) {
  const {type, params} = node?.layer ?? {};
  return (
    type === 'vector' &&
    !node.mask &&
    [params.fill, params.stroke?.paint].every(
      (paint) => !paint || paint.color === TEXT_COLOR,
    )
  );
}

/** Returns one outline, for the nonzero rule, of everything that vector `layers` paint. */
function uniteShapes({services}, layers) {
  const operands = layers.flatMap(
    ({params: {fill, stroke, fillRule}, payload: {subpaths}, transform}) =>
      [
        fill && {subpaths, fillRule},
        stroke && {
          subpaths: outlineStroke(services.graphics.Skia, {
            subpaths,
            fillRule,
            stroke,
          }),
          fillRule: 'nonzero',
        },
      ]
        .filter(Boolean)
        .map((shape) => ({
          ...shape,
          subpaths: transformSubpaths(transform, shape.subpaths),
        })),
  );
  if (operands.length <= 1 && operands[0]?.fillRule !== 'evenodd')
    return operands[0]?.subpaths ?? [];
  return combineSubpaths(services.graphics.Skia, 'union', operands);
}

/**
 * A task that turns the glyph procedures of a Type 3 font into a FontProgram. Returns `{program,
 * emMatrix, widthScale, artwork}`. `artwork` maps the name of each glyph that is more than an outline,
 * such as a color emoji, to its `{stream, resources, matrix}`.
 */
export function* readType3Program(importer, dictionary, pageResources) {
  const fontMatrix = dictionary.getMatrix('FontMatrix');
  const emMatrix = estimateEmMatrix(dictionary, fontMatrix);
  const matrix = multiplyMatrices(
    createScale(
      DEFAULT_UNITS_PER_EM / emMatrix[0],
      DEFAULT_UNITS_PER_EM / emMatrix[3],
    ),
    fontMatrix,
  );
  const resources = dictionary.getDictionary('Resources') ?? pageResources;
  const procedures = dictionary.getDictionary('CharProcs') ?? EMPTY_DICTIONARY;
  const outlines = new Map();
  const artwork = new Map();
  for (const name of procedures
    .listKeys()
    .filter((key) => procedures.getStream(key))) {
    const stream = procedures.getStream(name);
    const state = createGraphicsState({
      matrix,
      clipBounds: UNBOUNDED,
      color: TEXT_COLOR,
    });
    const items = yield* importer.interpretContent([stream], {
      resources,
      state,
      traceStencil,
    });
    if (items.every(isPlainShape))
      outlines.set(
        name,
        uniteShapes(
          importer,
          items.map(({node}) => node.layer),
        ),
      );
    else artwork.set(name, {stream, resources, matrix: fontMatrix});
  }
  return {
    program: createOutlineProgram(outlines),
    emMatrix,
    widthScale: fontMatrix[0] / emMatrix[0],
    artwork,
  };
}
