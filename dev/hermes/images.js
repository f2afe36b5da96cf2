import {readInputFile, runCheck} from './environment';

import {describeRawFile} from '../../lib/codecs/raw/raw-file';
import {unpackSensor} from '../../lib/codecs/raw/unpack-sensor';
import {readImageLayout} from '../../lib/codecs/tiff/chunks';
import {readFirstTiffDirectory} from '../../lib/codecs/tiff/directory';
import {readJpegMetadata} from '../../lib/formats/raster/jpeg-metadata';
import {readPngChunks} from '../../lib/formats/raster/png-metadata';
import {readCameraMetadata} from '../../lib/formats/raw/camera-metadata';
import {resolveSensorColor} from '../../lib/formats/raw/sensor-color';
import {readTiffSamples} from '../../lib/formats/tiff/import/read-samples';
import {runTask} from '../../lib/runtime';

async function unpackRawFile(name) {
  const bytes = readInputFile(name);
  const image = describeRawFile(bytes);
  const tiles = [];
  await runTask(
    unpackSensor(image, {writeTile: (level, cell, tile) => tiles.push(tile)}),
  );
  const [sample] = await runTask(image.decodeSamples({onProgress() {}}));
  return {
    firstLevel: image.curve?.[sample] ?? sample,
    tileCount: tiles.length,
    hasColorMatrix: resolveSensorColor(
      image,
      readCameraMetadata(bytes).camera,
    ).xyzToCamera.every(Number.isFinite),
  };
}

async function readTiffFile(name) {
  const directory = readFirstTiffDirectory(readInputFile(name));
  const {samples} = await runTask(
    readTiffSamples(directory, readImageLayout(directory), {onProgress() {}}),
  );
  return [...samples];
}

runCheck(async () => ({
  rawFiles: await Promise.all(['dng', 'cr2', 'nef', 'arw'].map(unpackRawFile)),
  tiffSamples: await readTiffFile('tiff'),
  jpegDpi: readJpegMetadata(readInputFile('jpeg')).dpi,
  firstPngChunkType: readPngChunks(readInputFile('png'))[0].type,
}));
