import {shapeText} from './shaping';

/** Returns the font's kerning between the last letter of one piece and the first of the next, which were shaped apart. */
export function getPairKerning(first, second) {
  const isPair =
    first.font === second.font &&
    first.fontSize === second.fontSize &&
    [first, second].every(
      ({kind, level, style: {format}}) =>
        kind === 'word' &&
        level === 0 &&
        format.hasKerning &&
        format.capitals !== 'small',
    );
  if (!isPair) return 0;
  const [left, right] = [
    [first, -1],
    [second, 0],
  ].map(([{text, style}, index]) =>
    Array.from(style.format.capitals === 'all' ? text.toUpperCase() : text).at(
      index,
    ),
  );
  const {
    font,
    fontSize,
    style: {features, featureKey, format},
  } = first;
  const [[single], [paired]] = [left, left + right].map((text) =>
    shapeText(font, text, {features, featureKey, isRtl: false}),
  );
  return single && single.id === paired?.id
    ? (paired.advance - single.advance) * fontSize * format.horizontalScale
    : 0;
}

/** Kerns `pieces` across the change of format before `index`, so that coloring a letter does not move it. */
export function kernFormatBoundary(pieces, index) {
  const piece = pieces[index - 1];
  const kerning =
    piece && pieces[index] ? getPairKerning(piece, pieces[index]) : 0;
  if (kerning === 0) return;
  const glyph = piece.glyphs.at(-1);
  pieces[index - 1] = {
    ...piece,
    width: piece.width + kerning,
    glyphs: [
      ...piece.glyphs.slice(0, -1),
      {...glyph, advance: glyph.advance + kerning},
    ],
  };
}
