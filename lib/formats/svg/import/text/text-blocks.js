import {createParagraph} from '../../../../document';
import {
  createBounds,
  transformSubpaths,
  uniteBounds,
} from '../../../../geometry';
import {getPairKerning, getTextPathLength} from '../../../../text';
import {parsePathData} from '../path-data';
import {getHref} from '../svg-source';
import {parseCssLength, parseTransform} from '../values';
import {toEmThousandths} from './text-formats';

/**
 * What becomes one text layer. Its coordinates run along (`x`) and across (`y`) the lines.
 * @typedef {{x: number, y: number, anchor: number, lines: {y: number, characters: TextCharacter[]}[], path: object | null, bounds: Bounds}} TextBlock
 */

const ANCHOR_RATIOS = new Map([
  ['middle', 0.5],
  ['end', 1],
]);
// Positioned text continues a line if it starts within this many ems of where the line ended.
const MAX_GAP_EMS = 2;
const POSITION_TOLERANCE = 1e-3;

/** Joins TextCharacters that share a format object. */
export function toSpans(characters, getFormat = ({format}) => format) {
  const spans = [];
  characters.forEach((character, index) => {
    if (character.format === characters[index - 1]?.format)
      spans.at(-1).text += character.text;
    else spans.push({text: character.text, format: getFormat(character)});
  });
  return spans;
}

export function addToFormat(character, key, amount) {
  if (Math.abs(amount) > POSITION_TOLERANCE)
    character.format = {
      ...character.format,
      [key]: (character.format[key] ?? 0) + amount,
    };
}

/** A task that returns the `pieces` and `width` of characters on one line, and the `ascent` and `descent` of their first font. */
export function* measureCharacters(engine, characters) {
  const {pieces} = yield* engine.typesetter.shapeParagraph(
    createParagraph({spans: toSpans(characters)}),
    '',
  );
  const [
    {
      font: {source},
      fontSize,
    },
  ] = pieces;
  const scale = fontSize / source.unitsPerEm;
  return {
    pieces,
    width: pieces.reduce((sum, {width}) => sum + width, 0),
    ascent: source.ascent * scale,
    descent: -source.descent * scale,
  };
}

/** SVG anchors each chunk by itself. One starts at every absolute position, and at either end of a path. */
function splitIntoChunks(characters) {
  const chunks = [];
  characters.forEach((character, index) => {
    const {
      x,
      y,
      span: {pathElement},
    } = character;
    const isPositioned = !pathElement && (x !== undefined || y !== undefined);
    if (
      index === 0 ||
      isPositioned ||
      pathElement !== characters[index - 1].span.pathElement
    )
      chunks.push([]);
    chunks.at(-1).push(character);
  });
  return chunks;
}

/** Turns the relative offsets after the first character into kerning and baseline shifts. Returns their sum in y. */
function applyOffsets(chunk) {
  let offsetY = 0;
  chunk.slice(1).forEach((character) => {
    offsetY += character.dy ?? 0;
    addToFormat(character, 'baselineShift', -offsetY);
    addToFormat(
      character,
      'manualKerning',
      toEmThousandths(character.dx ?? 0, character.format),
    );
  });
  return offsetY;
}

/** Returns the `path` of a text layer for a textPath element, or null if it refers to no path. */
function readTextPath({pathElement, scope}, offset) {
  const target = scope.source.findByAddress(getHref(pathElement));
  const [subpath] = transformSubpaths(
    parseTransform(target?.attributes.transform),
    parsePathData(pathElement.attributes.path ?? target?.attributes.d ?? ''),
  );
  if (!(subpath?.nodes.length > 1)) return null;
  return {
    subpath,
    startOffset:
      (parseCssLength(
        pathElement.attributes.startOffset,
        getTextPathLength(subpath),
      ) ?? 0) + offset,
  };
}

/** Adds a chunk to `block` as its next line or as more of its last line. Returns false if it is neither. */
function extendBlock(block, chunk, {x, y, anchor, penX}) {
  if (!block || block.path || block.anchor !== anchor) return false;
  const line = block.lines.at(-1);
  const [first] = chunk;
  if (y > line.y && Math.abs(x - block.x) < POSITION_TOLERANCE) {
    block.lines.push({y, characters: chunk});
    return true;
  }
  if (
    anchor !== 0 ||
    Math.abs(y - line.y) > POSITION_TOLERANCE ||
    Math.abs(x - penX) > MAX_GAP_EMS * first.format.fontSize
  )
    return false;
  addToFormat(first, 'manualKerning', toEmThousandths(x - penX, first.format));
  line.characters = line.characters.concat(chunk);
  return true;
}

/** A task that arranges formatted TextCharacters in as few TextBlocks as can show them. */
export function* arrangeBlocks(engine, characters) {
  const blocks = [];
  let pen = {x: 0, y: 0};
  let lastPiece = null;
  for (const chunk of splitIntoChunks(characters)) {
    const [{span, dx = 0, dy = 0, x: startX = pen.x, y: startY = pen.y}] =
      chunk;
    const {style} = span.scope;
    const offsetY = applyOffsets(chunk);
    const {pieces, width, ascent, descent} = yield* measureCharacters(
      engine,
      chunk,
    );
    const startAnchor = ANCHOR_RATIOS.get(style['text-anchor']) ?? 0;
    const anchor = style.direction === 'rtl' ? 1 - startAnchor : startAnchor;
    // The engine lets a final space hang past the anchor, whereas SVG counts it.
    if (anchor !== 0 && chunk.at(-1).text === ' ') chunk.at(-1).text = '\u00a0';
    const penX = pen.x + (lastPiece ? getPairKerning(lastPiece, pieces[0]) : 0);
    const x = startX + dx;
    const y = startY + dy;
    const path =
      span.pathElement &&
      readTextPath(span, (chunk[0].x ?? 0) + dx - anchor * width);
    if (span.pathElement && !path) continue;
    if (path)
      chunk.forEach((character) =>
        addToFormat(character, 'baselineShift', -dy),
      );
    if (path || !extendBlock(blocks.at(-1), chunk, {x, y, anchor, penX})) {
      blocks.push({
        x,
        y,
        anchor: path ? 0 : anchor,
        path,
        lines: [{y, characters: chunk}],
        bounds: null,
      });
    }
    const block = blocks.at(-1);
    block.bounds = uniteBounds(
      block.bounds,
      createBounds(
        x - block.x - anchor * width,
        y - block.y - ascent,
        width,
        ascent + descent,
      ),
    );
    pen = {x: x + (1 - anchor) * width, y: y + offsetY};
    lastPiece = pieces.at(-2);
  }
  return blocks;
}
