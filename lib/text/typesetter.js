import {PAGE_NUMBER_FIELD, getSpans, resolveFormat} from '../document';
import {getEmbeddingLevels} from './bidi';
import {findFontFace, listFallbackFaces} from './fonts/font-faces';
import {loadHyphenator} from './hyphenation';
import {kernFormatBoundary} from './pair-kerning';
import {
  createBlankPiece,
  createGeneratedPiece,
  createTokenPieces,
} from './pieces';
import {createRunStyle} from './run-style';

/**
 * A paragraph as pieces, before line breaking.
 * @typedef {{paragraph: object, format: object, isRtl: boolean, pieces: Piece[], composedLines: Map, findHyphens: Function | null}} ShapedParagraph
 */

const TOKEN_PATTERN = /[^ \t\u2028\ufdd0\ufffc]+|[^]/g;
const MAX_CACHED_TOKEN_LENGTH = 40;

/** Splits the text of a span, which starts at `start` in its paragraph, into `{text, level}`. */
function splitByLevel(text, start, levels) {
  if (!levels) return [{text, level: 0}];
  const parts = [];
  let partStart = 0;
  for (let index = 1; index <= text.length; index += 1) {
    if (
      index === text.length ||
      levels[start + index] !== levels[start + partStart]
    ) {
      parts.push({
        text: text.slice(partStart, index),
        level: levels[start + partStart],
      });
      partStart = index;
    }
  }
  return parts;
}

/** Shapes paragraphs. Its caches hold for one set of text styles and font faces. */
export class Typesetter {
  constructor({document, faces, fontLoader}) {
    const {dpi, colorMode, paragraphStyles, characterStyles, fontSubstitutes} =
      document;
    Object.assign(this, {faces, fontLoader});
    this.formatSource = {
      dpi,
      colorMode,
      paragraphStyles,
      characterStyles,
      fontSubstitutes,
    };
    this.runStyles = new Map();
    this.shapedParagraphs = new WeakMap();
    this.shapedParagraphCount = 0;
  }

  /** Returns whether `document` resolves every format as the typesetter does. */
  hasSameStyles(document) {
    return Object.entries(this.formatSource).every(
      ([key, value]) => document[key] === value,
    );
  }

  *loadRunStyle(paragraph, run) {
    const key = JSON.stringify([
      paragraph.styleId,
      paragraph.format,
      run.styleId,
      run.format,
    ]);
    if (!this.runStyles.has(key)) {
      const format = resolveFormat(this.formatSource, paragraph, run);
      const {face, isSubstitute} = findFontFace(
        this.faces,
        format,
        this.formatSource.fontSubstitutes,
      );
      const font = yield* this.fontLoader.loadFont(face);
      this.runStyles.set(key, createRunStyle({format, font, isSubstitute}));
    }
    return this.runStyles.get(key);
  }

  /** A task that returns the font of `style` if it has `character`, and otherwise a fallback font. */
  *findFont(style, character) {
    const codePoint = character.codePointAt(0);
    if (style.font.hasGlyph(codePoint)) return style.font;
    const faces = listFallbackFaces(this.faces, style.format, character);
    for (const face of faces) {
      const font = yield* this.fontLoader.loadFont(face);
      if (font.hasGlyph(codePoint)) return font;
    }
    return yield* this.fontLoader.loadFont(faces[0]);
  }

  *appendPieces(pieces, {text, style, level, pageLabel}) {
    style.pieceCaches[level] ??= new Map();
    const cache = style.pieceCaches[level];
    const tokens = text.match(TOKEN_PATTERN) ?? [];
    // This loop runs for every word of a story, so it avoids iterators.
    for (let index = 0; index < tokens.length; index += 1) {
      const token = tokens[index];
      let tokenPieces = cache.get(token);
      if (token === PAGE_NUMBER_FIELD) {
        const font = yield* this.findFont(style, pageLabel.slice(-1));
        tokenPieces = [
          createGeneratedPiece({
            text: pageLabel,
            length: 1,
            style,
            font,
            level: level + (level % 2),
          }),
        ];
      } else if (!tokenPieces) {
        tokenPieces = yield* createTokenPieces(this, token, {style, level});
        if (token.length <= MAX_CACHED_TOKEN_LENGTH)
          cache.set(token, tokenPieces);
      }
      for (let pieceIndex = 0; pieceIndex < tokenPieces.length; pieceIndex += 1)
        pieces.push(tokenPieces[pieceIndex]);
    }
  }

  /** A task that returns the ShapedParagraph. `pageLabel` is the text of its page-number fields. */
  *shapeParagraph(paragraph, pageLabel) {
    if (this.shapedParagraphs.has(paragraph))
      return this.shapedParagraphs.get(paragraph);
    const spans = getSpans(paragraph);
    let style = yield* this.loadRunStyle(paragraph, spans[0]);
    const {format} = style;
    const {isRtl, levels} = getEmbeddingLevels(
      paragraph.text,
      format.direction,
    );
    const pieces = [];
    let spanStart = 0;
    for (const span of spans) {
      const firstPieceIndex = pieces.length;
      style = yield* this.loadRunStyle(paragraph, span);
      for (const {text, level} of splitByLevel(span.text, spanStart, levels)) {
        yield* this.appendPieces(pieces, {text, level, style, pageLabel});
      }
      kernFormatBoundary(pieces, firstPieceIndex);
      spanStart += span.length;
    }
    pieces.push(createBlankPiece({kind: 'end', style, level: isRtl ? 1 : 0}));
    const shaped = {
      paragraph,
      format,
      isRtl,
      pieces,
      composedLines: new Map(),
      findHyphens: yield* loadHyphenator(format.hyphenationLanguage),
    };
    if (!paragraph.text.includes(PAGE_NUMBER_FIELD))
      this.shapedParagraphs.set(paragraph, shaped);
    this.shapedParagraphCount += 1;
    return shaped;
  }

  /** A task that returns the pieces of the bullet or number of a list item. */
  *shapeListMarker({format, pieces, isRtl}, number) {
    const {style} = pieces[0];
    const baseLevel = isRtl ? 1 : 0;
    const parts =
      format.listType === 'bullet'
        ? [{text: '•', level: baseLevel}]
        : [
            {text: String(number), level: 2 * baseLevel},
            {text: '.', level: baseLevel},
          ];
    const markerPieces = [];
    for (const part of parts) {
      markerPieces.push(
        createGeneratedPiece({
          ...part,
          style,
          font: yield* this.findFont(style, part.text),
        }),
      );
    }
    return markerPieces;
  }
}
