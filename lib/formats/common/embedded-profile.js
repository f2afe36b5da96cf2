import {
  GRAY_PROFILE,
  SRGB_PROFILE,
  createColorTransform,
  parseIccProfile,
} from '../../color';

const SRGB_TOLERANCE = 1 / 255;
const PROBE_COLORS = [
  [0.05, 0.05, 0.05],
  [0.2, 0.2, 0.2],
  [0.5, 0.5, 0.5],
  [0.8, 0.3, 0.3],
  [0.3, 0.8, 0.3],
  [0.3, 0.3, 0.8],
];

const parsedProfiles = new WeakMap();

/**
 * Returns the ColorProfile of `bytes`, or null if they are missing, damaged or not for `space`. Such
 * profiles are common, and other programs show the image as if it had none.
 */
export function readEmbeddedProfile(bytes, space) {
  if (!bytes) return null;
  if (!parsedProfiles.has(bytes)) {
    try {
      parsedProfiles.set(bytes, parseIccProfile(bytes));
    } catch {
      parsedProfiles.set(bytes, null);
    }
  }
  const profile = parsedProfiles.get(bytes);
  return profile?.space === space ? profile : null;
}

/** Returns whether an RGB or gray profile gives the same colors as sRGB. */
export function isSrgbEquivalent(profile) {
  const isGray = profile.space === 'gray';
  const convert = createColorTransform(
    profile,
    isGray ? GRAY_PROFILE : SRGB_PROFILE,
  );
  return PROBE_COLORS.every((color) =>
    convert(isGray ? [color[0]] : color).every(
      (value, index) => Math.abs(value - color[index]) < SRGB_TOLERANCE,
    ),
  );
}

/**
 * Makes an embedded CMYK output profile the press profile of a document under construction.
 * Resolves to its ColorProfile, or to null, with the document unchanged, if it cannot serve as one.
 */
export async function adoptPressProfile({assetStore}, document, profileBytes) {
  const profile = readEmbeddedProfile(profileBytes, 'cmyk');
  if (!profile || profile.isInputOnly) return null;
  const asset = await assetStore.writeBytes(profileBytes, {
    format: 'icc',
    label: profile.description || 'Embedded profile',
  });
  document.assets.set(asset.id, asset);
  document.iccProfile = asset.id;
  return profile;
}
