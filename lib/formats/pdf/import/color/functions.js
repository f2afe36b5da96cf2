import {PostScriptEvaluator} from 'pdfjs-dist/lib/core/function.js';
import {
  PostScriptLexer,
  PostScriptParser,
} from 'pdfjs-dist/lib/core/ps_parser.js';
import {Stream} from 'pdfjs-dist/lib/core/stream.js';

import {clampNumber} from '../../../../geometry';
import {CorruptFileError, createRange} from '../../../../runtime';
import {BitReader, isBitCount} from '../syntax/bit-reader';
import {Dictionary, toArray} from '../syntax/objects';
import {readStream} from '../syntax/streams';

/**
 * `knots` are values of the first input between which the function is close to linear.
 * @typedef {{evaluate: (inputs: number[]) => number[], knots: number[]}} PdfFunction
 */

const MAX_KNOT_COUNT = 2048;
const CURVE_KNOT_COUNT = 32;
const PROGRAM_KNOT_COUNT = 256;
const MAX_SAMPLED_INPUT_COUNT = 8;
// PDF measures angles in degrees and gives atan two operands. The evaluator takes radians and one operand.
const ANGLE_OPERATOR_PROGRAMS = {
  sin: `${Math.PI / 180} mul sin`,
  cos: `${Math.PI / 180} mul cos`,
  atan: `exch 1 index div atan ${180 / Math.PI} mul exch 0 lt {180 add} if dup 0 lt {360 add} if`,
};

/** Maps `value` from the pair of numbers at `index` of `source` to that of `target`. */
function mapRange(value, source, target, index = 0) {
  const ratio =
    (value - source[2 * index]) / (source[2 * index + 1] - source[2 * index]);
  return (
    target[2 * index] +
    (Number.isFinite(ratio) ? ratio : 0) *
      (target[2 * index + 1] - target[2 * index])
  );
}

function clampToRanges(values, ranges) {
  return values.map((value, index) =>
    clampNumber(
      value || 0,
      ranges?.[2 * index] ?? -Infinity,
      ranges?.[2 * index + 1] ?? Infinity,
    ),
  );
}

function divideDomain(domain, intervalCount) {
  return createRange(0, intervalCount + 1).map((index) =>
    mapRange(index, [0, intervalCount], domain),
  );
}

function* readSampledFunction(stream, {domain, range}) {
  const sizes = stream.getNumbers('Size');
  const bitCount = stream.getNumber('BitsPerSample');
  if (
    !range ||
    !(sizes?.length <= MAX_SAMPLED_INPUT_COUNT) ||
    !isBitCount(bitCount)
  )
    throw new CorruptFileError(
      `sampled function has Size ${sizes} and BitsPerSample ${bitCount}`,
    );
  const encode =
    stream.getNumbers('Encode', 2 * sizes.length) ??
    sizes.flatMap((size) => [0, size - 1]);
  const decode = stream.getNumbers('Decode', range.length) ?? range;
  const reader = new BitReader(yield* readStream(stream));
  const outputIndexes = createRange(0, range.length >> 1);

  /** Interpolates along the axes up to `axis`. `cellIndex` is the position along the later ones. */
  function interpolate(coordinates, outputIndex, axis, cellIndex) {
    if (axis < 0) {
      reader.position =
        (cellIndex * outputIndexes.length + outputIndex) * bitCount;
      return reader.readScaled(
        bitCount,
        decode[2 * outputIndex],
        decode[2 * outputIndex + 1],
      );
    }
    const index = cellIndex * sizes[axis] + Math.floor(coordinates[axis]);
    const ratio = coordinates[axis] % 1;
    const low = interpolate(coordinates, outputIndex, axis - 1, index);
    return ratio > 0
      ? low +
          ratio *
            (interpolate(coordinates, outputIndex, axis - 1, index + 1) - low)
      : low;
  }
  return {
    knots: divideDomain(
      domain,
      clampNumber(sizes[0] - 1, 1, PROGRAM_KNOT_COUNT),
    ),
    evaluate(inputs) {
      const coordinates = sizes.map((size, axis) =>
        clampNumber(mapRange(inputs[axis], domain, encode, axis), 0, size - 1),
      );
      return outputIndexes.map((outputIndex) =>
        interpolate(coordinates, outputIndex, sizes.length - 1, 0),
      );
    },
  };
}

function readExponentialFunction(dictionary, {domain}) {
  const start = dictionary.getNumbers('C0') ?? [0];
  const end = dictionary.getNumbers('C1') ?? [1];
  const exponent = dictionary.getNumber('N') ?? 1;
  return {
    knots: divideDomain(domain, exponent === 1 ? 1 : CURVE_KNOT_COUNT),
    evaluate: (inputs) =>
      start.map(
        (value, index) => value + inputs[0] ** exponent * (end[index] - value),
      ),
  };
}

function* readStitchingFunction(dictionary, {domain}, importer) {
  const limits = [
    domain[0],
    ...(dictionary.getNumbers('Bounds') ?? []),
    domain[1],
  ];
  const encode = dictionary.getNumbers('Encode') ?? [];
  const parts = (yield* readFunctionList(
    importer,
    dictionary.get('Functions'),
  )).map((part, index) => ({
    ...part,
    source: limits.slice(index, index + 2),
    target: encode.slice(2 * index, 2 * index + 2),
  }));
  const innerKnots = parts.flatMap(({knots, source, target}) =>
    knots
      .map((knot) => mapRange(knot, target, source))
      .filter((knot) => knot > source[0] && knot < source[1]),
  );
  return {
    knots: [...limits, ...innerKnots].slice(0, MAX_KNOT_COUNT),
    evaluate(inputs) {
      const {evaluate, source, target} =
        parts.find((part) => inputs[0] < part.source[1]) ??
        parts[parts.length - 1];
      return evaluate([mapRange(inputs[0], source, target)]);
    },
  };
}

/** The calculator has only arithmetic and conditions: no loops, and no access to anything else. */
function* readCalculatorFunction(stream, {domain, range}) {
  const source = new TextDecoder()
    .decode(yield* readStream(stream))
    .replace(/\b(sin|cos|atan)\b/g, (name) => ANGLE_OPERATOR_PROGRAMS[name]);
  const program = new PostScriptParser(
    new PostScriptLexer(new Stream(new TextEncoder().encode(source))),
  ).parse();
  const evaluator = new PostScriptEvaluator(program);
  return {
    knots: divideDomain(domain, PROGRAM_KNOT_COUNT),
    evaluate: (inputs) => evaluator.execute(inputs).slice(-(range.length >> 1)),
  };
}

function* readFunctionBody(dictionary, limits, importer) {
  const type = dictionary.getNumber('FunctionType');
  if (type === 0) return yield* readSampledFunction(dictionary, limits);
  if (type === 2) return readExponentialFunction(dictionary, limits);
  if (type === 3)
    return yield* readStitchingFunction(dictionary, limits, importer);
  if (type === 4) return yield* readCalculatorFunction(dictionary, limits);
  throw new CorruptFileError(`FunctionType ${type} is unknown`);
}

function* readSingleFunction(importer, dictionary) {
  const domain = dictionary.getNumbers('Domain', 2) ?? [0, 1];
  const range = dictionary.getNumbers('Range', 2);
  const {knots, evaluate} = yield* readFunctionBody(
    dictionary,
    {domain, range},
    importer,
  );
  return {
    knots,
    evaluate: (inputs) =>
      clampToRanges(evaluate(clampToRanges(inputs, domain)), range),
  };
}

function* readFunctionList(importer, value) {
  const dictionaries = toArray(value);
  if (
    dictionaries.length === 0 ||
    !dictionaries.every((item) => item instanceof Dictionary)
  )
    throw new CorruptFileError('function is not a dictionary');
  const functions = [];
  for (const dictionary of dictionaries)
    functions.push(yield* importer.readOnce(readSingleFunction, dictionary));
  return functions;
}

/** A task that returns the PdfFunction of a function, or of an array with one function for each output. */
export function* readFunction(importer, value) {
  const functions = yield* readFunctionList(importer, value);
  return functions.length === 1
    ? functions[0]
    : {
        knots: functions.flatMap(({knots}) => knots),
        evaluate: (inputs) =>
          functions.flatMap(({evaluate}) => evaluate(inputs)),
      };
}
