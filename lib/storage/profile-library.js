import {
  PRESS_PROFILES,
  getInkLimit,
  loadBundledProfile,
  loadPressProfile,
  parseIccProfile,
} from '../color';
import {CorruptFileError, UserError, formatByteSize} from '../runtime';
import {AssetStore} from './asset-store';

// The press profiles that the user imported. A document gets its own copy of the one that it uses.

const LIBRARY_DIRECTORY = 'profiles';
const LIBRARY_KEY = 'profiles';
const MAX_PROFILE_BYTE_SIZE = 20 * 1024 ** 2;

function createLibraryStore({fileSystem}) {
  return new AssetStore(fileSystem, LIBRARY_DIRECTORY);
}

export function listLibraryProfiles({keyValueStore}) {
  return keyValueStore.getItem(LIBRARY_KEY)?.assets ?? [];
}

function findLibraryProfile(services, profileId) {
  return listLibraryProfiles(services).find(({id}) => id === profileId);
}

/** Returns `{value, label}` for each bundled and imported profile, and for that of the optional `document`. */
export function listPressProfileOptions(services, document) {
  const assets = [
    ...listLibraryProfiles(services),
    document?.assets.get(document.iccProfile),
  ];
  const labels = new Map([
    ...PRESS_PROFILES.map(({fileName, label}) => [fileName, label]),
    ...assets.filter(Boolean).map(({id, label}) => [id, label]),
  ]);
  return [...labels].map(([value, label]) => ({value, label}));
}

function readPressProfile(bytes) {
  try {
    const profile = parseIccProfile(bytes);
    if (profile.space !== 'cmyk' || profile.isInputOnly) {
      throw new UserError(
        'This is not a profile for CMYK printing. Ask your printer for their CMYK profile.',
      );
    }
    if (!(getInkLimit(profile) > 0))
      throw new CorruptFileError('ICC profile gives no ink for black');
    return profile;
  } catch (error) {
    throw error instanceof CorruptFileError
      ? new UserError(
          'Could not read this profile. Choose an .icc or .icm file.',
        )
      : error;
  }
}

/** Adds a picked ICC file to the library, unless it is there already, and resolves to its id. */
export async function importPressProfile(services, file) {
  if (file.byteSize > MAX_PROFILE_BYTE_SIZE) {
    throw new UserError(
      `This file is ${formatByteSize(file.byteSize)}. The limit for a profile is ${formatByteSize(MAX_PROFILE_BYTE_SIZE)}.`,
    );
  }
  const store = createLibraryStore(services);
  const asset = await store.copyPickedFile(file);
  try {
    const {description} = readPressProfile(await store.readBytes(asset));
    const assets = listLibraryProfiles(services);
    const existingAsset = assets.find(({sha256}) => sha256 === asset.sha256);
    if (existingAsset) return existingAsset.id;
    services.keyValueStore.setItem(LIBRARY_KEY, {
      assets: [
        ...assets,
        {...asset, format: 'icc', label: description || file.name},
      ],
    });
    return asset.id;
  } finally {
    if (!findLibraryProfile(services, asset.id)) await store.removeAsset(asset);
  }
}

export async function removeLibraryProfile(services, profileId) {
  const asset = findLibraryProfile(services, profileId);
  services.keyValueStore.setItem(LIBRARY_KEY, {
    assets: listLibraryProfiles(services).filter(({id}) => id !== profileId),
  });
  await createLibraryStore(services).removeAsset(asset);
}

/** Copies a library profile into a document's store. Resolves to its asset, or to null for any other profile. */
export async function copyLibraryProfile({services, assetStore}, profileId) {
  const asset = findLibraryProfile(services, profileId);
  if (asset) await assetStore.copyAssetFrom(LIBRARY_DIRECTORY, asset);
  return asset ?? null;
}

/** Resolves to the ColorProfile for a value of listPressProfileOptions. */
export async function loadChosenProfile(
  {services, assetStore},
  document,
  profileId,
) {
  if (profileId === document.iccProfile)
    return loadPressProfile({services, assetStore}, document);
  if (PRESS_PROFILES.some(({fileName}) => fileName === profileId))
    return loadBundledProfile(services.loadBundledAsset, profileId);
  const asset = findLibraryProfile(services, profileId);
  if (!asset)
    throw new UserError(
      'That color profile is not on this device. Choose another.',
    );
  return parseIccProfile(await createLibraryStore(services).readBytes(asset));
}
