import {createBounds, toRect} from '../../../geometry';
import {CorruptFileError, createDataView, createRange} from '../../../runtime';
import {COLOR_CHANNEL_COUNTS} from '../../common/sampled-image';
import {CHANNEL_IDS, COLOR_MODES, readBox} from '../records';

/**
 * Pixels that are not decoded yet. `channels` has the colors, followed by alpha if `hasAlpha`.
 * @typedef {{bounds: Bounds, space: string, channels: Channel[], hasAlpha: boolean, isMask?: boolean}} PlanarImage
 */

const SPACES = {
  [COLOR_MODES.rgb]: 'rgb',
  [COLOR_MODES.cmyk]: 'cmyk',
  [COLOR_MODES.lab]: 'lab',
};

/** Inks are stored inverted, so the first three plates of a multichannel file read as RGB. */
export function getColorSpace({colorMode, channels}) {
  if (colorMode === COLOR_MODES.multichannel && channels >= 3) return 'rgb';
  return SPACES[colorMode] ?? 'gray';
}

function findChannel({rawData}, channelId, bounds) {
  const {width, height} = toRect(bounds);
  const channel = rawData.channels.find(
    ({id, data}) => id === channelId && data,
  );
  return (
    channel && {
      ...channel,
      width,
      firstRow: 0,
      rowCount: height,
      bitDepth: rawData.bitsPerChannel,
      isLarge: rawData.large,
    }
  );
}

/** Returns the PlanarImage of a layer, or null if it has no pixels. */
export function findLayerImage(psd, record) {
  const bounds = readBox(record);
  if (!bounds || record.children) return null;
  const space = getColorSpace(psd);
  const colors = createRange(0, COLOR_CHANNEL_COUNTS[space]).map((id) =>
    findChannel(record, id, bounds),
  );
  if (!colors.some(Boolean)) return null;
  if (!colors.every(Boolean))
    throw new CorruptFileError(`layer "${record.name}" lacks a color channel`);
  const alpha = findChannel(record, CHANNEL_IDS.alpha, bounds);
  return {
    bounds,
    space,
    channels: alpha ? [...colors, alpha] : colors,
    hasAlpha: Boolean(alpha),
  };
}

/** Returns the mask that the user painted, if any. `record.mask` can be a rendering of the vector mask. */
export function findPixelMask({mask, realMask, vectorMask}) {
  return realMask ?? (mask?.fromVectorData && vectorMask ? undefined : mask);
}

/** Returns the PlanarImage of a layer's pixel mask, or null if that is absent or has one level. */
export function findMaskImage(record) {
  const bounds = readBox(findPixelMask(record) ?? {});
  const channel =
    bounds &&
    findChannel(
      record,
      record.realMask ? CHANNEL_IDS.realMask : CHANNEL_IDS.mask,
      bounds,
    );
  return channel
    ? {
        bounds,
        space: 'gray',
        channels: [channel],
        hasAlpha: false,
        isMask: true,
      }
    : null;
}

/** Returns the PlanarImage of the flattened file. An extra channel is transparency unless the user named it. */
export function getCompositeImage(psd) {
  const {
    width,
    height,
    rawCompositeData,
    rawCompositeDataInfo,
    imageResources,
  } = psd;
  const space = getColorSpace(psd);
  const colorCount = COLOR_CHANNEL_COUNTS[space];
  if (psd.channels < colorCount)
    throw new CorruptFileError(`${space} file has ${psd.channels} channels`);
  const namedCount = rawCompositeDataInfo.globalAlpha
    ? 0
    : (imageResources.alphaChannelNames?.length ?? 0);
  const hasAlpha = !psd.palette && psd.channels > colorCount + namedCount;
  return {
    bounds: createBounds(0, 0, width, height),
    space,
    hasAlpha,
    channels: createRange(0, colorCount + Number(hasAlpha)).map((index) => ({
      compression: createDataView(rawCompositeData).getUint16(0),
      data: rawCompositeData.subarray(2),
      width,
      firstRow: index * height,
      rowCount: psd.channels * height,
      bitDepth: psd.bitsPerChannel,
      isLarge: rawCompositeDataInfo.large,
    })),
  };
}
