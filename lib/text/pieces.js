import {LineBreaker} from 'linebreak';

import {LINE_BREAK, OBJECT_PLACEHOLDER} from '../document';
import {shapeText} from './shaping';

/**
 * Text with one font, size and direction, which a line break divides only by hyphenation. A piece
 * has no position, so all occurrences of a word share it. Each glyph is `{id, advance, x, y, text,
 * length}` in reading order: it shows `text`, and stands for `length` code units of the story.
 * @typedef {object} Piece
 * @property {'word' | 'space' | 'tab' | 'break' | 'end'} kind `end` closes each paragraph.
 * @property {number} length Its code units in the story.
 * @property {boolean} breaksAfter
 * @property {boolean} isClosing A line cannot start with it, even after a space.
 */

const SMALL_CAPITAL_SCALE = 0.75;
const LETTERS_PATTERN = /^[A-Za-z\u00c0-\u024f]+[.,]?$/;
// Long words are shaped in parts, so that breaking one over many lines takes linear time.
const CHUNK_PATTERN = /[^]{1,100}/gu;
const CLOSING_PATTERN = /^[!?:;»)\]]+[.,]?$/;
// Combining marks, joiners, direction controls and variation selectors stay in their neighbor's font.
const DEPENDENT_PATTERN =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

export function sumWidths(pieces) {
  return pieces.reduce((sum, {width}) => sum + width, 0);
}

function createPiece({
  kind,
  style,
  level,
  font = style.font,
  fontSize = style.fontSize,
  glyphs,
  breaksAfter = kind !== 'word',
}) {
  let width = 0;
  let length = 0;
  let text = '';
  glyphs.forEach((glyph) => {
    width += glyph.advance;
    length += glyph.length;
    text += glyph.text;
  });
  return {
    kind,
    text,
    length,
    style,
    font,
    fontSize,
    level,
    glyphs,
    width,
    breaksAfter,
    isClosing: CLOSING_PATTERN.test(text),
  };
}

/** Returns a piece that has a width and a place in the story, but draws nothing. */
export function createBlankPiece({kind, style, level, text = '', width = 0}) {
  return createPiece({
    kind,
    style,
    level,
    glyphs: [{id: null, advance: width, x: 0, y: 0, text, length: text.length}],
  });
}

/** A placeholder stands on the baseline. With automatic leading, its line grows to hold it. */
function createPlaceholderPiece(style, level) {
  const {format, descent} = style;
  const {width, height} = format.placeholderSize ?? {width: 0, height: 0};
  const piece = createBlankPiece({
    kind: 'word',
    text: OBJECT_PLACEHOLDER,
    width,
    level,
    style: {
      ...style,
      ascent: height,
      leading: format.leading ?? Math.max(style.leading, height + descent),
    },
  });
  return {...piece, breaksAfter: true};
}

function shapePiece({
  kind = 'word',
  text,
  style,
  level,
  font = style.font,
  isSmallCapital = false,
}) {
  const {capitals, tracking, manualKerning, horizontalScale} = style.format;
  const isUppercase = capitals === 'all' || isSmallCapital;
  const fontSize = style.fontSize * (isSmallCapital ? SMALL_CAPITAL_SCALE : 1);
  // One entry per shaped code point. "ß" becomes "SS", whose second letter has no source text.
  const sourceTexts = isUppercase
    ? Array.from(text).flatMap((character) =>
        Array.from(character.toUpperCase(), (_, index) =>
          index === 0 ? character : '',
        ),
      )
    : Array.from(text);
  const shapedGlyphs = shapeText(
    font,
    isUppercase ? text.toUpperCase() : text,
    {
      features: style.features,
      featureKey: style.featureKey,
      isRtl: level % 2 === 1,
    },
  );
  const glyphs = shapedGlyphs.map(
    ({id, advance, x, y, codePointCount}, index) => {
      const sourceText = sourceTexts
        .splice(
          0,
          index === shapedGlyphs.length - 1 ? Infinity : codePointCount,
        )
        .join('');
      const spaceBefore =
        advance === 0 ? 0 : (manualKerning * style.fontSize) / 1000;
      const spaceAfter = advance === 0 ? 0 : (tracking * style.fontSize) / 1000;
      return {
        id,
        advance:
          spaceBefore + advance * fontSize * horizontalScale + spaceAfter,
        x: spaceBefore + x * fontSize * horizontalScale,
        y: y * fontSize - style.baselineShift,
        text: sourceText,
        length: sourceText.length,
      };
    },
  );
  return createPiece({kind, style, level, font, fontSize, glyphs});
}

/** Returns a piece that shows `text` in place of `length` code units: a marker, hyphen or field. */
export function createGeneratedPiece({text, length = 0, ...fields}) {
  const piece = shapePiece({text, ...fields});
  return createPiece({
    ...piece,
    glyphs: piece.glyphs.map((glyph, index) => ({
      ...glyph,
      length: index === 0 ? length : 0,
    })),
  });
}

/** Returns the part of a piece between two glyph indexes. */
export function slicePiece(piece, start, end) {
  return createPiece({...piece, glyphs: piece.glyphs.slice(start, end)});
}

/** Splits text without spaces at its line-break opportunities, such as after a dash. */
function splitAtBreaks(word) {
  if (LETTERS_PATTERN.test(word)) return [word];
  const segments = [];
  const breaker = new LineBreaker(word);
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    segments.push(word.slice(start, next.position));
    start = next.position;
  }
  return segments;
}

/** A task that splits text into `{text, font, isSmallCapital}`. */
function* splitByFont(typesetter, text, style) {
  const synthesizesSmallCapitals =
    style.format.capitals === 'small' && !style.features.smcp;
  const fragments = [];
  let fragment = null;
  for (const character of text) {
    let {font} = style;
    if (DEPENDENT_PATTERN.test(character) && fragment) font = fragment.font;
    else if (!font.hasGlyph(character.codePointAt(0)))
      font = yield* typesetter.findFont(style, character);
    const isSmallCapital =
      synthesizesSmallCapitals && character !== character.toUpperCase();
    if (fragment?.font !== font || fragment.isSmallCapital !== isSmallCapital) {
      fragment = {text: '', font, isSmallCapital};
      fragments.push(fragment);
    }
    fragment.text += character;
  }
  return fragments;
}

/** A task that returns the pieces of a token: one space, tab or line break, or the text between them. */
export function* createTokenPieces(typesetter, token, {style, level}) {
  if (token === '\t' || token === LINE_BREAK) {
    return [
      createBlankPiece({
        kind: token === '\t' ? 'tab' : 'break',
        text: token,
        style,
        level,
      }),
    ];
  }
  if (token === OBJECT_PLACEHOLDER)
    return [createPlaceholderPiece(style, level)];
  if (token === ' ') {
    return [
      shapePiece({
        kind: 'space',
        text: token,
        style,
        level,
        font: yield* typesetter.findFont(style, token),
      }),
    ];
  }
  const pieces = [];
  for (const segment of splitAtBreaks(token)) {
    if (pieces.length > 0) pieces[pieces.length - 1].breaksAfter = true;
    for (const chunk of segment.match(CHUNK_PATTERN) ?? []) {
      for (const {text, font, isSmallCapital} of yield* splitByFont(
        typesetter,
        chunk,
        style,
      )) {
        pieces.push(shapePiece({text, font, isSmallCapital, style, level}));
      }
      yield;
    }
  }
  return pieces;
}
