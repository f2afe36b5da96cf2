/**
 * A resolved format with its loaded font and the measurements that follow from them.
 * @typedef {{format: object, font: Font, isSubstitute: boolean, fontSize: number, ascent: number, descent: number, leading: number}} RunStyle
 */

export const AUTO_LEADING_RATIO = 1.2;
// Ligatures would look tighter than their neighbors beyond this tracking.
const MAX_LIGATURE_TRACKING = 25;

const POSITIONS = {
  normal: {scale: 1, shift: 0},
  superscript: {scale: 0.583, shift: 0.333},
  subscript: {scale: 0.583, shift: -0.2},
};

/** Returns the OpenType features that differ from the shaper's defaults. */
function getFeatures(format, font) {
  const features = {};
  if (!format.hasKerning) features.kern = false;
  if (!format.hasLigatures || Math.abs(format.tracking) > MAX_LIGATURE_TRACKING)
    Object.assign(features, {liga: false, clig: false});
  if (
    format.capitals === 'small' &&
    font.source.GSUB &&
    font.source.availableFeatures.includes('smcp')
  )
    features.smcp = true;
  return features;
}

export function createRunStyle({format, font, isSubstitute}) {
  const {fontSize} = format;
  const {scale, shift} = POSITIONS[format.position];
  const features = getFeatures(format, font);
  return {
    format,
    font,
    isSubstitute,
    features,
    featureKey: Object.keys(features).join(),
    fontSize: fontSize * scale,
    baselineShift: format.baselineShift + fontSize * shift,
    ascent: font.ascent * fontSize,
    descent: font.descent * fontSize,
    leading: format.leading ?? fontSize * AUTO_LEADING_RATIO,
    /** For each bidi level, a Map from a token to its pieces. */
    pieceCaches: [],
  };
}
