import {
  createParagraph,
  createTextLayer,
  deriveTextLayerName,
} from '../../../../document';
import {
  IDENTITY_MATRIX,
  createTranslation,
  getSubpathsBounds,
  multiplyMatrices,
} from '../../../../geometry';
import {TextEngine} from '../../../../text';
import {createGroupNode, createLayerNode} from '../../../common/layer-nodes';
import {resolveLength} from '../values';
import {
  addToFormat,
  arrangeBlocks,
  measureCharacters,
  toSpans,
} from './text-blocks';
import {readTextCharacters} from './text-characters';
import {
  createPaintFormat,
  readSpanFormat,
  readSpanPaints,
  toEmThousandths,
} from './text-formats';

const QUARTER_TURN = [0, 1, -1, 0, 0, 0];
const ALIGNMENTS_BY_ANCHOR = {0: 'left', 0.5: 'center', 1: 'right'};
const UPRIGHT_SCRIPT_PATTERN = /[\u3000-\u9fff\uac00-\ud7af]/;

function createMeasuringEngine({document, services, assetStore}) {
  return new TextEngine({document, services, assetStore});
}

/** Vertical text is set horizontally, in a layer that is turned by QUARTER_TURN. */
function turnPositions(character) {
  const {x, y, dx, dy} = character;
  Object.assign(character, {x: y, y: x && -x, dx: dy, dy: dx && -dx});
}

function* formatCharacters(characters, options) {
  const formats = new Map();
  for (const character of characters) {
    const {text, span, rotate = 0} = character;
    if (!formats.has(span))
      formats.set(span, yield* readSpanFormat(span, options));
    character.format = formats.get(span);
    addToFormat(character, 'rotationDeg', rotate);
    const wordSpacing =
      text === ' ' &&
      resolveLength(span.scope.style['word-spacing'], span.scope, 'diagonal');
    if (wordSpacing)
      addToFormat(
        character,
        'tracking',
        toEmThousandths(wordSpacing, character.format),
      );
  }
}

function* applyStretch(engine, {characters, length, scalesGlyphs}) {
  const {width} = yield* measureCharacters(engine, characters);
  if (!(width > 0)) return;
  characters.forEach((character, index) => {
    if (scalesGlyphs)
      character.format = {...character.format, horizontalScale: length / width};
    else if (index > 0)
      addToFormat(
        character,
        'manualKerning',
        toEmThousandths(
          (length - width) / (characters.length - 1),
          character.format,
        ),
      );
  });
}

function createBlockNode({x, y, path, bounds, lines}, isVertical) {
  const name = deriveTextLayerName(
    lines[0].characters.map(({text}) => text).join(''),
  );
  const transform = path
    ? IDENTITY_MATRIX
    : multiplyMatrices(
        isVertical ? QUARTER_TURN : IDENTITY_MATRIX,
        createTranslation(x, y),
      );
  return createLayerNode(
    createTextLayer({name, sizing: 'auto', path, transform}),
    {bounds: path ? getSubpathsBounds([path.subpath]) : bounds},
  );
}

function createBlockParagraphs({anchor, lines}, transform, paintsBySpan) {
  return lines.map(({y, characters}, index) =>
    createParagraph({
      format: {
        alignment: ALIGNMENTS_BY_ANCHOR[anchor],
        direction:
          characters[0].span.scope.style.direction === 'rtl' ? 'rtl' : 'ltr',
        ...(lines.length > 1 && {
          leading: index === 0 ? lines[1].y - y : y - lines[index - 1].y,
        }),
      },
      spans: toSpans(characters, ({format, span}) => ({
        ...format,
        ...createPaintFormat(paintsBySpan.get(span), transform),
      })),
    }),
  );
}

/** Returns editable text. Until appendNode makes a story of them, a layer holds its own `paragraphs`. */
export function* readText(element, scope) {
  const {importer, style} = scope;
  const {characters, stretches} = readTextCharacters(element, scope);
  if (characters.every(({text}) => text === ' ')) return null;
  const engine = importer.resources.getResource(createMeasuringEngine);
  const isVertical = /^(tb|vertical)/.test(style['writing-mode']);
  if (isVertical) characters.forEach(turnPositions);
  if (
    isVertical &&
    characters.some(({text}) => UPRIGHT_SCRIPT_PATTERN.test(text))
  )
    importer.addReportEntry('Vertical text was turned on its side.');
  yield* formatCharacters(characters, {engine, isVertical});
  for (const stretch of stretches) yield* applyStretch(engine, stretch);
  const blocks = yield* arrangeBlocks(engine, characters);
  if (blocks.length === 0) return null;

  const nodes = blocks.map((block) => createBlockNode(block, isVertical));
  const node =
    nodes.length === 1 ? nodes[0] : createGroupNode(nodes, {name: 'Text'});
  const paintsBySpan = new Map();
  for (const {span} of characters) {
    if (!paintsBySpan.has(span))
      paintsBySpan.set(span, yield* readSpanPaints(span, node));
  }
  nodes.forEach(({layer}, index) => {
    layer.paragraphs = createBlockParagraphs(
      blocks[index],
      layer.transform,
      paintsBySpan,
    );
  });
  return node;
}
