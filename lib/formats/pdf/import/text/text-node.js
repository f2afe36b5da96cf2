import {
  createParagraph,
  createTextLayer,
  deriveTextLayerName,
  transformPaint,
} from '../../../../document';
import {
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  roundToDecimals,
  transformBounds,
} from '../../../../geometry';
import {createLayerNode} from '../../../common/layer-nodes';
import {readLineText} from './line-text';
import {UNSPACED_SCRIPT_PATTERN, groupLines} from './paragraphs';

// An embedded font has no kerning, so edited lines are slightly longer than the original ones.
const FRAME_WIDTH_FACTOR = 1.008;
const MIN_BASELINE_SHIFT_EMS = 0.05;

/** Returns a function that gives the `{color, fillPaint, stroke}` of a fragment in layer coordinates. Equal paints give one object. */
function createPaintConverter(pageToLayer) {
  const stylesByKey = new Map();
  let previous = {};
  return ({fill, stroke}) => {
    if (fill !== previous.fill || stroke !== previous.stroke) {
      const key = JSON.stringify([fill, stroke]);
      if (!stylesByKey.has(key)) {
        stylesByKey.set(key, {
          color: fill?.color ?? null,
          ...(fill &&
            !fill.color && {fillPaint: transformPaint(pageToLayer, fill)}),
          ...(stroke && {
            stroke: {
              ...stroke,
              paint: transformPaint(pageToLayer, stroke.paint),
            },
          }),
        });
      }
      previous = {fill, stroke, style: stylesByKey.get(key)};
    }
    return previous.style;
  };
}

/** Returns the slant, stretch and rotation of the glyphs of a part, or null for upright ones. */
function getGlyphMatrix({matrix, size, fragment}) {
  const {glyphScale} = fragment.font;
  const values = [
    matrix[0] * glyphScale,
    matrix[1] * glyphScale,
    -matrix[2],
    -matrix[3],
  ].map((value) => roundToDecimals(value / size, 3) + 0);
  return values.join() === '1,0,0,1' ? null : [...values, 0, 0];
}

function hasSameStyle(first, second, getPaintStyle) {
  return (
    first.fragment.font === second.fragment.font &&
    first.matrix[0] === second.matrix[0] &&
    first.matrix[1] === second.matrix[1] &&
    first.matrix[2] === second.matrix[2] &&
    first.matrix[3] === second.matrix[3] &&
    getPaintStyle(first.fragment) === getPaintStyle(second.fragment)
  );
}

function createGlyphRuns(lines, origin, getPaintStyle) {
  const runs = [];
  let run = null;
  let runPart = null;
  lines
    .flatMap(({parts}) => parts)
    .forEach((part) => {
      const {matrix: m, fragment} = part;
      const {glyphs, offsets} = fragment;
      if (run && !hasSameStyle(runPart, part, getPaintStyle)) run = null;
      for (let index = 0; index < glyphs.length; index += 1) {
        const {fontId, parts: glyphParts, text} = glyphs[index];
        for (let partIndex = 0; partIndex < glyphParts.length; partIndex += 1) {
          if (run === null || run.fontId !== fontId) {
            run = {
              fontId,
              fontSize: part.size,
              glyphMatrix: getGlyphMatrix(part),
              ...getPaintStyle(fragment),
              glyphIds: [],
              positions: [],
              glyphTexts: [],
            };
            runPart = part;
            runs.push(run);
          }
          const {id, x, y} = glyphParts[partIndex];
          const offset = offsets[index] + x;
          run.glyphIds.push(id);
          run.glyphTexts.push(partIndex === 0 ? text : '');
          run.positions.push(
            m[0] * offset + m[2] * y + m[4] - origin.x,
            m[1] * offset + m[3] * y + m[5] - origin.y,
          );
        }
      }
    });
  // Typed arrays are smaller in memory, and faster to save.
  return runs.map((item) => ({
    ...item,
    glyphIds: new Uint16Array(item.glyphIds),
    positions: new Float32Array(item.positions),
  }));
}

function createCharacterFormat(part, line, {getPaintStyle, isCurved}) {
  const {fragment, matrix, size} = part;
  const horizontalScale = roundToDecimals(
    (fragment.font.glyphScale * Math.hypot(matrix[0], matrix[1])) / size,
    2,
  );
  const baselineShift = isCurved
    ? 0
    : roundToDecimals(line.baseline - part.baseline, 1);
  return {
    ...fragment.font.format,
    ...getPaintStyle(fragment),
    fontSize: roundToDecimals(size, 4),
    ...(horizontalScale !== 1 && {horizontalScale}),
    ...(Math.abs(baselineShift) > MIN_BASELINE_SHIFT_EMS * size && {
      baselineShift,
    }),
    ...(line.tracking !== 0 && {tracking: Math.round(1000 * line.tracking)}),
  };
}

/** Returns the end of a wrapped line as it reads when `nextText` follows it. */
function joinLineEnd(text, nextText) {
  const startsInLowercase = nextText[0] !== nextText[0].toUpperCase();
  if (/[^\s\d-][-\u00ad\u2010]$/.test(text) && startsInLowercase)
    return text.slice(0, -1);
  return /\S[-/\u2010–—]$/.test(text) ||
    UNSPACED_SCRIPT_PATTERN.test(nextText[0])
    ? text
    : `${text} `;
}

function createGroupParagraph({lines, format}, options) {
  const spans = [];
  lines.forEach((line, lineIndex) => {
    if (lineIndex > 0)
      spans.at(-1).text = joinLineEnd(spans.at(-1).text, line.text);
    line.spans.forEach(({text, part}, index) => {
      const previousPart = line.spans[index - 1]?.part;
      if (
        previousPart?.baseline === part.baseline &&
        hasSameStyle(previousPart, part, options.getPaintStyle)
      )
        spans[spans.length - 1].text += text;
      else
        spans.push({text, format: createCharacterFormat(part, line, options)});
    });
  });
  return createParagraph({spans, format});
}

/**
 * Returns the text layer node of an item with a TextBlock. One line becomes point text, and more
 * become a frame that grows with its text. Both show the original glyphs until they are edited.
 */
export function createTextNode({block, bounds, blendMode}) {
  const {cosine, sine, isCurved, isInvisible} = block;
  const allLines = block.lines.map((line) => readLineText(line, block));
  const linesWithText = allLines.filter(({text}) => text !== '');
  const lines = linesWithText.length > 0 ? linesWithText : allLines.slice(0, 1);
  const {groups, left, right, alignment} = groupLines(lines);
  const isPointText = lines.length === 1;
  const width = (right - left) * FRAME_WIDTH_FACTOR;
  const ascent = Math.max(
    ...lines[0].parts.map(
      ({fragment, size}) => fragment.font.loadedFont.ascent * size,
    ),
  );
  const origin = isPointText
    ? {x: left, y: lines[0].baseline}
    : {
        x:
          left -
          {left: 0, center: 0.5, right: 1}[alignment] *
            (width - (right - left)),
        y: lines[0].baseline - ascent,
      };
  const transform = multiplyMatrices(
    [cosine, sine, -sine, cosine, 0, 0],
    createTranslation(origin.x, origin.y),
  );
  const pageToLayer = invertMatrix(transform);
  const getPaintStyle = createPaintConverter(pageToLayer);
  const glyphRuns = createGlyphRuns(allLines, origin, getPaintStyle);
  const layer = createTextLayer({
    name: deriveTextLayerName(lines[0].text),
    ...(isPointText
      ? {sizing: 'auto'}
      : {
          sizing: 'autoHeight',
          width,
          height: lines.at(-1).baseline - origin.y,
        }),
    transform,
    blendMode,
    visible: !isInvisible,
    importedGlyphRuns: glyphRuns,
    paragraphs: groups.map((group) =>
      createGroupParagraph(group, {getPaintStyle, isCurved}),
    ),
  });
  return createLayerNode(layer, {bounds: transformBounds(pageToLayer, bounds)});
}
