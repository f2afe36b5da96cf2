import {prepareImageAsset} from '../../render';
import {runTask} from '../../runtime';
import {
  isSrgbEquivalent,
  readEmbeddedProfile,
} from '../common/embedded-profile';
import {storeSampledImage} from '../common/sampled-image';
import {decodeCmykJpeg} from './ink-images';
import {readJpegFrame, readJpegMetadata} from './jpeg-metadata';
import {turnUpright} from './orientation';
import {readPngMetadata} from './png-metadata';

const METADATA_READERS = {jpeg: readJpegMetadata, png: readPngMetadata};

async function prepareCmykJpeg(environment, inkAsset, {bytes, ...profiles}) {
  const image = await runTask(
    turnUpright(await decodeCmykJpeg(bytes), readJpegFrame(bytes).orientation),
    environment.signal,
  );
  return storeSampledImage(environment, {
    ...image,
    ...profiles,
    space: 'cmyk',
    inkAsset: readJpegFrame(bytes).orientation === 1 ? inkAsset : null,
  });
}

async function prepareRgbImage(
  {services, assetStore, ...progress},
  storedAsset,
  {profileBytes, profileRanges},
) {
  const profile =
    readEmbeddedProfile(profileBytes, 'rgb') ??
    readEmbeddedProfile(profileBytes, 'gray');
  const profileAsset =
    profile && !isSrgbEquivalent(profile)
      ? await assetStore.writeBytes(profileBytes, {
          format: 'icc',
          label: profile.description,
        })
      : null;
  const asset = await prepareImageAsset(
    {
      ...services,
      assetStore,
      document: {
        assets: new Map(profileAsset && [[profileAsset.id, profileAsset]]),
      },
    },
    profileAsset
      ? {...storedAsset, profileAssetId: profileAsset.id, profileRanges}
      : storedAsset,
    progress,
  );
  return {asset, assets: profileAsset ? [asset, profileAsset] : [asset]};
}

/**
 * Makes a stored PNG or JPEG file drawable, honoring its embedded profile. Resolves to `{asset,
 * assets}` as storeSampledImage does, with the `dpi` and `profileBytes` of the file.
 * @param {{services, assetStore, signal, onProgress}} environment
 * @param {ColorProfile} [pressProfile] For a CMYK JPEG without a profile.
 */
export async function prepareRasterAsset(
  environment,
  storedAsset,
  pressProfile,
) {
  const bytes = await environment.assetStore.readBytes(storedAsset);
  const {dpi, profileBytes, profileRanges} =
    METADATA_READERS[storedAsset.format]?.(bytes) ?? {};
  const isCmyk =
    storedAsset.format === 'jpeg' && readJpegFrame(bytes)?.channelCount === 4;
  const result = await (isCmyk
    ? prepareCmykJpeg(environment, storedAsset, {
        bytes,
        profileBytes,
        pressProfile,
      })
    : prepareRgbImage(environment, storedAsset, {profileBytes, profileRanges}));
  return {...result, dpi, profileBytes};
}
