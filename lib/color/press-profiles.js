import {parseIccProfile} from './icc/profile';

/** The CMYK profiles in assets/profiles/. `condition` is the name in the ICC's characterization registry. */
export const PRESS_PROFILES = [
  {
    fileName: 'ISOcoated_v2_300_bas.icc',
    label: 'ISO Coated v2 300%',
    condition: 'FOGRA39',
  },
  {fileName: 'cmyk.icm', label: 'Generic CMYK', condition: null},
];

export const DEFAULT_PRESS_PROFILE = PRESS_PROFILES[0].fileName;

// A parsed profile is the key of the tables baked from it, so each bundled one is parsed once.
const bundledProfiles = new Map();

export async function loadBundledProfile(
  loadBundledAsset,
  fileName = DEFAULT_PRESS_PROFILE,
) {
  if (!bundledProfiles.has(fileName)) {
    const bytes = await loadBundledAsset(`profiles/${fileName}`);
    bundledProfiles.set(fileName, parseIccProfile(bytes));
  }
  return bundledProfiles.get(fileName);
}

/** Resolves to the ColorProfile that `document.iccProfile` names: an asset id or a bundled file name. */
export async function loadPressProfile({services, assetStore}, document) {
  const asset = document.assets.get(document.iccProfile);
  return asset
    ? parseIccProfile(await assetStore.readBytes(asset))
    : loadBundledProfile(services.loadBundledAsset, document.iccProfile);
}
