import {clampNumber} from '../../geometry';
import {CorruptFileError, createRange} from '../../runtime';
import {applyMatrix3} from '../color-spaces';
import {
  createSampleReader,
  createSampledCurve,
  readCurve,
  readFixedNumbers,
  readSignature,
} from './curves';

// A stage maps an array of values in 0…1 to another. A lookup table tag is a list of stages.

function createCurveStage(curves) {
  return (values) => values.map((value, index) => curves[index](value));
}

/** Interpolates a grid on the simplex that contains the input, which is tetrahedral in 3D. */
function createGridStage(view, offset, {gridSizes, outputCount, byteDepth}) {
  const strides = gridSizes.map((_, axis) =>
    gridSizes
      .slice(axis + 1)
      .reduce((product, size) => product * size, outputCount),
  );
  const readSample = createSampleReader(view, offset, {
    sampleCount: strides[0] * gridSizes[0],
    byteDepth,
  });
  const channels = createRange(0, outputCount);
  return (values) => {
    let baseIndex = 0;
    const steps = values.map((value, axis) => {
      const position = clampNumber(value, 0, 1) * (gridSizes[axis] - 1);
      const cell = Math.min(Math.floor(position), gridSizes[axis] - 2);
      baseIndex += cell * strides[axis];
      return {fraction: position - cell, stride: strides[axis]};
    });
    steps.sort((first, second) => second.fraction - first.fraction);
    return channels.map((channel) => {
      let index = baseIndex + channel;
      let sample = readSample(index);
      let result = sample;
      for (let step = 0; step < steps.length; step += 1) {
        index += steps[step].stride;
        const nextSample = readSample(index);
        result += (nextSample - sample) * steps[step].fraction;
        sample = nextSample;
      }
      return result;
    });
  };
}

/** Reads a lut8 or lut16 tag: input curves, grid, output curves. */
function readLegacyStages(view, tagOffset, byteDepth) {
  const inputCount = view.getUint8(tagOffset + 8);
  const outputCount = view.getUint8(tagOffset + 9);
  const gridSize = view.getUint8(tagOffset + 10);
  const inputSampleCount =
    byteDepth === 1 ? 256 : view.getUint16(tagOffset + 48);
  const outputSampleCount =
    byteDepth === 1 ? 256 : view.getUint16(tagOffset + 50);
  const inputOffset = tagOffset + (byteDepth === 1 ? 48 : 52);
  const gridOffset = inputOffset + inputCount * inputSampleCount * byteDepth;
  const outputOffset =
    gridOffset + gridSize ** inputCount * outputCount * byteDepth;
  const readCurves = (offset, curveCount, sampleCount) =>
    createCurveStage(
      createRange(0, curveCount).map((index) =>
        createSampledCurve(view, offset + index * sampleCount * byteDepth, {
          sampleCount,
          byteDepth,
        }),
      ),
    );
  return [
    readCurves(inputOffset, inputCount, inputSampleCount),
    createGridStage(view, gridOffset, {
      gridSizes: new Array(inputCount).fill(gridSize),
      outputCount,
      byteDepth,
    }),
    readCurves(outputOffset, outputCount, outputSampleCount),
  ];
}

/** Reads a lutAToB or lutBToA tag. Both list their optional elements from the PCS side. */
function readModularStages(view, tagOffset, isDeviceToPcs) {
  const inputCount = view.getUint8(tagOffset + 8);
  const outputCount = view.getUint8(tagOffset + 9);
  const readCurves = (firstOffset, curveCount = 3) => {
    let offset = firstOffset;
    return createCurveStage(
      createRange(0, curveCount).map(() => {
        const {evaluate, byteSize} = readCurve(view, offset);
        offset += byteSize;
        return evaluate;
      }),
    );
  };
  const readMatrix = (offset) => {
    const matrix = readFixedNumbers(view, offset, 12);
    return (values) =>
      applyMatrix3(matrix, values).map(
        (value, index) => value + matrix[9 + index],
      );
  };
  const readGrid = (offset) =>
    createGridStage(view, offset + 20, {
      gridSizes: createRange(0, inputCount).map((axis) =>
        view.getUint8(offset + axis),
      ),
      outputCount,
      byteDepth: view.getUint8(offset + 16),
    });
  const readDeviceCurves = (offset) =>
    readCurves(offset, isDeviceToPcs ? inputCount : outputCount);

  const stages = [
    readCurves,
    readMatrix,
    readCurves,
    readGrid,
    readDeviceCurves,
  ].flatMap((readStage, index) => {
    const elementOffset = view.getUint32(tagOffset + 12 + 4 * index);
    return elementOffset === 0 ? [] : [readStage(tagOffset + elementOffset)];
  });
  return isDeviceToPcs ? stages.reverse() : stages;
}

const STAGE_READERS = {
  mft1: (view, offset) => readLegacyStages(view, offset, 1),
  mft2: (view, offset) => readLegacyStages(view, offset, 2),
  'mAB ': (view, offset) => readModularStages(view, offset, true),
  'mBA ': (view, offset) => readModularStages(view, offset, false),
};

/** Reads an A2B or B2A tag. `labScale` corrects for lut16, which encodes L = 100 as 0xFF00. */
export function readLookupTable(view, offset) {
  const type = readSignature(view, offset);
  if (!STAGE_READERS[type]) {
    throw new CorruptFileError(`unsupported ICC lookup table type "${type}"`);
  }
  const stages = STAGE_READERS[type](view, offset);
  return {
    evaluate: (input) =>
      stages.reduce((values, applyStage) => applyStage(values), input),
    labScale: type === 'mft2' ? 0xffff / 0xff00 : 1,
  };
}
