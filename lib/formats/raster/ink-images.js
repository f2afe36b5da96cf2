import {unzlibSync} from 'fflate';

import {assertImageSize} from '../../document';
import {CorruptFileError, runTask} from '../../runtime';
import {readJpegFrame} from './jpeg-metadata';
import {readPngImageData} from './png-metadata';

const INK_COUNT = 4;

/** Resolves to `{width, height, samples}` of a four-channel JPEG, where 0 is no ink. Skia gives only RGB. */
export async function decodeCmykJpeg(bytes) {
  const {width, height, isInverted} = readJpegFrame(bytes);
  assertImageSize(width, height);
  const {default: UTIF} = await import('utif2');
  let decodedSamples;
  try {
    const decoder = new UTIF.JpegDecoder();
    decoder.parse(bytes);
    // With isSourcePDF, the decoder leaves the polarity as it is stored.
    decodedSamples = decoder.getData({
      width,
      height,
      forceRGB: false,
      isSourcePDF: true,
    });
  } catch (error) {
    throw new CorruptFileError(`could not decode CMYK JPEG: ${error.message}`);
  }
  const words = new Int32Array(decodedSamples.buffer);
  for (let index = 0; isInverted && index < words.length; index += 1)
    words[index] = ~words[index];
  return {width, height, samples: new Uint8Array(words.buffer)};
}

function predictPaeth(left, above, aboveLeft) {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const cornerDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= cornerDistance)
    return left;
  return aboveDistance <= cornerDistance ? above : aboveLeft;
}

// By PNG filter type.
const PREDICTORS = [
  () => 0,
  (left) => left,
  (left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

/** A task that returns the samples of an `inks` asset. Skia would multiply them by the fourth. */
function* decodeInkPng(bytes) {
  const {width, height, data} = readPngImageData(bytes);
  const filteredRows = unzlibSync(data);
  const rowLength = INK_COUNT * width;
  const samples = new Uint8Array(rowLength * height);
  // Each row starts with one pixel of zeros, as the left neighbor of its first.
  let previousRow = new Uint8Array(INK_COUNT + rowLength);
  for (let y = 0; y < height; y += 1) {
    const start = y * (rowLength + 1) + 1;
    const predict = PREDICTORS[filteredRows[start - 1]];
    const row = new Uint8Array(previousRow.length);
    for (let index = 0; index < rowLength; index += 1) {
      row[index + INK_COUNT] =
        filteredRows[start + index] +
        predict(row[index], previousRow[index + INK_COUNT], previousRow[index]);
    }
    samples.set(row.subarray(INK_COUNT), y * rowLength);
    previousRow = row;
    yield;
  }
  return samples;
}

/** Resolves to the CMYK bytes of the asset that an `inkAssetId` refers to. */
export async function readInkSamples(assetStore, inkAsset, signal) {
  const bytes = await assetStore.readBytes(inkAsset);
  return inkAsset.format === 'jpeg'
    ? (await decodeCmykJpeg(bytes)).samples
    : runTask(decodeInkPng(bytes), signal);
}
