import {
  IDENTITY_MATRIX,
  SubpathBuilder,
  createScale,
  createTranslation,
  multiplyMatrices,
  transformSubpaths,
} from '../geometry';

/** The SubpathBuilder method for each path command of fontkit. */
const BUILDER_METHODS = {
  moveTo: 'moveTo',
  lineTo: 'lineTo',
  quadraticCurveTo: 'quadraticTo',
  bezierCurveTo: 'curveTo',
  closePath: 'close',
};

/** Returns the contours of a glyph in font units, with y up. */
function getGlyphSubpaths(font, glyphId) {
  const builder = new SubpathBuilder();
  font.source
    .getGlyph(glyphId)
    .path.commands.forEach(({command, args}) =>
      builder[BUILDER_METHODS[command]](...args),
    );
  return builder.getSubpaths();
}

/** Returns the outlines of a GlyphRun in frame coordinates, for the nonzero fill rule. */
export function getGlyphRunSubpaths({
  font,
  fontSize,
  glyphIds,
  positions,
  glyphMatrix,
  subpaths,
}) {
  if (!font) return subpaths;
  const scale = fontSize / font.source.unitsPerEm;
  return Array.from(glyphIds).flatMap((glyphId, index) =>
    transformSubpaths(
      multiplyMatrices(
        createTranslation(positions[2 * index], positions[2 * index + 1]),
        glyphMatrix ?? IDENTITY_MATRIX,
        createScale(scale, -scale),
      ),
      getGlyphSubpaths(font, glyphId),
    ),
  );
}
