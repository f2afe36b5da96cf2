import {
  BUNDLED_FACES,
  GENERIC_FAMILIES,
  SUBSTITUTES,
  getFallbackFamily,
} from './bundled-fonts';
import {normalizeFontName} from './font-names';

/**
 * One font file, which is not loaded yet. It is a font asset of the document, a bundled font
 * (`bundledPath`), or a member of `services.installedFonts` (`readBytes`).
 * @typedef {{id: string, family: string, weight: number, isItalic: boolean, postscriptName: string, isSubset?: boolean}} FontFace
 */

const ITALIC_MISMATCH_PENALTY = 1000;
// A complete face is preferred to a subset of the same style.
const SUBSET_PENALTY = 1;

export function isFontAsset(asset) {
  return asset.format === 'font';
}

/** Returns the faces that `document` can use. Earlier ones take precedence. */
export function listFontFaces(document, services) {
  return [
    ...[...document.assets.values()].filter(isFontAsset),
    ...(services.installedFonts ?? []),
    ...BUNDLED_FACES,
  ];
}

function findFamilyFace(faces, family, {fontWeight = 400, isItalic = false}) {
  const name = normalizeFontName(family);
  // Between two equally near weights, bold text takes the heavier one and other text the lighter.
  const idealWeight = fontWeight + (fontWeight > 500 ? 1 : -1);
  const getDistance = (face) =>
    Math.abs(face.weight - idealWeight) +
    (face.isSubset ? SUBSET_PENALTY : 0) +
    (face.isItalic === isItalic ? 0 : ITALIC_MISMATCH_PENALTY);
  return faces
    .filter((face) => normalizeFontName(face.family) === name)
    .reduce(
      (nearest, face) =>
        nearest && getDistance(nearest) <= getDistance(face) ? nearest : face,
      null,
    );
}

function findSubstitute(format) {
  const name = normalizeFontName(format.fontFamily);
  const {family, hasSameMetrics = false} = SUBSTITUTES.find(({pattern}) =>
    pattern.test(name),
  );
  return {
    face: findFamilyFace(BUNDLED_FACES, family, format),
    isSubstitute: true,
    hasSameMetrics,
  };
}

/**
 * Finds the face for `{fontFamily, postscriptName, fontWeight, isItalic}`, by PostScript name and
 * then by family. Returns `{face, isSubstitute, hasSameMetrics}`. `fontSubstitutes` maps a missing
 * family to the one that the user chose for it.
 */
export function findFontFace(faces, format, fontSubstitutes) {
  const {fontFamily, postscriptName} = format;
  const family =
    GENERIC_FAMILIES.get(normalizeFontName(fontFamily)) ?? fontFamily;
  const face =
    (postscriptName &&
      faces.find((candidate) => candidate.postscriptName === postscriptName)) ||
    findFamilyFace(faces, family, format);
  if (face) return {face, isSubstitute: false, hasSameMetrics: true};
  const chosenFamily = fontSubstitutes?.get(fontFamily);
  const chosenFace =
    chosenFamily && findFamilyFace(faces, chosenFamily, format);
  return chosenFace
    ? {face: chosenFace, isSubstitute: true, hasSameMetrics: false}
    : findSubstitute(format);
}

/** Returns the faces to try, in order, for a character that the font of `format` lacks. */
export function listFallbackFaces(faces, format, character) {
  const addedFaces = faces.filter(
    (face) => !face.bundledPath && !face.isSubset,
  );
  const addedFamilies = new Set(addedFaces.map(({family}) => family));
  return [
    findFamilyFace(
      faces.filter((face) => !face.isSubset),
      format.fontFamily,
      format,
    ) ?? findSubstitute(format).face,
    findFamilyFace(BUNDLED_FACES, getFallbackFamily(character), format),
    ...[...addedFamilies].map((family) =>
      findFamilyFace(addedFaces, family, format),
    ),
  ];
}
