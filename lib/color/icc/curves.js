import {clampNumber} from '../../geometry';
import {CorruptFileError, createRange} from '../../runtime';

const PARAMETER_COUNTS = [1, 3, 4, 5, 7];
const BISECTION_STEP_COUNT = 20;

export function readSignature(view, offset) {
  return String.fromCharCode(
    ...createRange(0, 4).map((index) => view.getUint8(offset + index)),
  );
}

/** Reads `count` s15Fixed16 numbers. */
export function readFixedNumbers(view, offset, count) {
  return createRange(0, count).map(
    (index) => view.getInt32(offset + 4 * index) / 65536,
  );
}

/** Returns a function from an index to the 8- or 16-bit sample at that index, scaled to 0…1. */
export function createSampleReader(view, offset, {sampleCount, byteDepth}) {
  if (offset + sampleCount * byteDepth > view.byteLength) {
    throw new CorruptFileError(
      `ICC table at offset ${offset} with ${sampleCount} samples exceeds the profile`,
    );
  }
  return byteDepth === 1
    ? (index) => view.getUint8(offset + index) / 255
    : (index) => view.getUint16(offset + 2 * index) / 65535;
}

export function createSampledCurve(view, offset, {sampleCount, byteDepth}) {
  const readSample = createSampleReader(view, offset, {sampleCount, byteDepth});
  return (value) => {
    const position = clampNumber(value, 0, 1) * (sampleCount - 1);
    const index = Math.min(Math.floor(position), sampleCount - 2);
    const sample = readSample(index);
    return sample + (readSample(index + 1) - sample) * (position - index);
  };
}

function createParametricCurve(
  functionType,
  [gamma, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0],
) {
  const getPower = (value) => Math.max(0, a * value + b) ** gamma;
  if (functionType <= 2) {
    return (value) => getPower(value) + c;
  }
  return (value) => (value >= d ? getPower(value) + e : c * value + f);
}

/** Reads a `curv` or `para` element. Returns its function and its padded size. */
export function readCurve(view, offset) {
  if (readSignature(view, offset) === 'para') {
    const functionType = view.getUint16(offset + 8);
    const parameters = readFixedNumbers(
      view,
      offset + 12,
      PARAMETER_COUNTS[functionType],
    );
    return {
      evaluate: createParametricCurve(functionType, parameters),
      byteSize: 12 + 4 * parameters.length,
    };
  }
  const sampleCount = view.getUint32(offset + 8);
  const byteSize = 12 + 4 * Math.ceil(sampleCount / 2);
  if (sampleCount > 1) {
    return {
      evaluate: createSampledCurve(view, offset + 12, {
        sampleCount,
        byteDepth: 2,
      }),
      byteSize,
    };
  }
  const gamma = sampleCount === 1 ? view.getUint16(offset + 12) / 256 : 1;
  return {evaluate: createParametricCurve(0, [gamma]), byteSize};
}

/** Returns the inverse of an increasing curve over 0…1. */
export function invertCurve(evaluate) {
  return (target) => {
    let low = 0;
    let high = 1;
    for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
      const middle = (low + high) / 2;
      if (evaluate(middle) < target) {
        low = middle;
      } else {
        high = middle;
      }
    }
    return (low + high) / 2;
  };
}
