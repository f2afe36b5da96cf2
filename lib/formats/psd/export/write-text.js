import {
  LINE_BREAK,
  OBJECT_PLACEHOLDER,
  PAGE_NUMBER_FIELD,
  getPageLabel,
  getParagraphs,
  getSpans,
  resolveFormat,
  sliceParagraphs,
} from '../../../document';
import {
  createTranslation,
  hasOverlap,
  multiplyMatrices,
  toRect,
} from '../../../geometry';
import {
  getItemMatrix,
  getTextEngine,
  getVisibleLayerBounds,
} from '../../../render';
import {WEIGHT_NAMES, findFontFace, listFontFaces} from '../../../text';
import {TEXT_CAPITALS, TEXT_LINE_BREAK, TEXT_POSITIONS} from '../records';
import {MESSAGES} from './messages';
import {writeColor} from './write-paints';

const JUSTIFICATIONS = {
  left: 'left',
  center: 'center',
  right: 'right',
  justify: 'justify-left',
  justifyAll: 'justify-all',
};
const MIN_BOLD_WEIGHT = 600;

function guessPostscriptName({fontFamily, fontWeight, isItalic}) {
  const weightName =
    fontWeight === 400 && isItalic ? '' : (WEIGHT_NAMES[fontWeight] ?? '');
  return `${fontFamily}-${weightName}${isItalic ? 'Italic' : ''}`.replaceAll(
    ' ',
    '',
  );
}

/** A font that is missing here keeps its name, since the recipient may have it. */
function writeFont({context: {document, services}}, format) {
  const {face, isSubstitute} = findFontFace(
    listFontFaces(document, services),
    format,
  );
  if (isSubstitute)
    return {font: {name: format.postscriptName ?? guessPostscriptName(format)}};
  return {
    font: {name: face.postscriptName ?? guessPostscriptName(format)},
    fauxBold:
      format.fontWeight >= MIN_BOLD_WEIGHT && face.weight < MIN_BOLD_WEIGHT,
    fauxItalic: format.isItalic && !face.isItalic,
  };
}

function writeCharacterStyle(exporter, format) {
  const {color, stroke, leading} = format;
  return {
    ...writeFont(exporter, format),
    fontSize: format.fontSize,
    autoLeading: leading === null,
    leading: leading ?? 0,
    horizontalScale: format.horizontalScale,
    tracking: Math.round(format.tracking),
    autoKerning: format.hasKerning && format.manualKerning === 0,
    kerning: Math.round(format.manualKerning),
    baselineShift: format.baselineShift,
    ligatures: format.hasLigatures,
    underline: format.isUnderlined,
    strikethrough: format.isStruckThrough,
    fontCaps: TEXT_CAPITALS.indexOf(format.capitals),
    fontBaseline: TEXT_POSITIONS.indexOf(format.position),
    fillFlag: Boolean(color),
    ...(color && {
      fillColor: {...writeColor(exporter, color), a: 255 * color.alpha},
    }),
    strokeFlag: Boolean(stroke),
    ...(stroke && {
      strokeColor: writeColor(exporter, stroke.paint.color),
      outlineWidth: stroke.width,
    }),
  };
}

function writeParagraphStyle(format, isRtl) {
  const {
    alignment,
    firstLineIndent,
    startIndent,
    endIndent,
    spaceBefore,
    spaceAfter,
  } = format;
  return {
    justification: JUSTIFICATIONS[alignment] ?? (isRtl ? 'right' : 'left'),
    autoHyphenate: Boolean(format.hyphenationLanguage),
    firstLineIndent,
    startIndent,
    endIndent,
    spaceBefore,
    spaceAfter,
  };
}

/** The last frame of a story also takes the text that does not fit. */
function getFrameParagraphs(story, layerId, {lines}) {
  if (story.frameIds.length === 1) return getParagraphs(story);
  if (lines.length === 0) return [];
  const lastParagraph = getParagraphs(story).at(-1);
  return sliceParagraphs(story, {
    start: {paragraphId: lines[0].paragraphId, offset: lines[0].start},
    end:
      story.frameIds.at(-1) === layerId
        ? {paragraphId: lastParagraph.id, offset: lastParagraph.text.length}
        : {paragraphId: lines.at(-1).paragraphId, offset: lines.at(-1).end},
  });
}

/** Returns `{id, format, spans}` for each paragraph of a frame, with complete formats and the text that a PSD stores. */
function resolveParagraphs(document, {layer, pageIndex}, layout) {
  const story = document.stories.get(layer.params.storyId);
  return getFrameParagraphs(story, layer.id, layout).map(
    (paragraph, index, {length}) => {
      const spans = getSpans(paragraph).map((span) => ({
        format: resolveFormat(document, paragraph, span),
        text: span.text
          .replaceAll(LINE_BREAK, TEXT_LINE_BREAK)
          .replaceAll(OBJECT_PLACEHOLDER, ' ')
          .replaceAll(PAGE_NUMBER_FIELD, () =>
            getPageLabel(document, pageIndex),
          ),
      }));
      if (index < length - 1) spans.at(-1).text += '\n';
      return {
        id: paragraph.id,
        format: resolveFormat(document, paragraph),
        spans,
      };
    },
  );
}

function isTextWrapped(context, layer) {
  const bounds =
    layer.params.sizing !== 'auto' &&
    !layer.params.ignoresWrap &&
    getVisibleLayerBounds(context, layer.id);
  return (
    Boolean(bounds) &&
    [...context.document.layers.values()]
      .filter(
        ({id, textWrap, pageId}) =>
          textWrap && id !== layer.id && pageId === layer.pageId,
      )
      .map(({id}) => getVisibleLayerBounds(context, id))
      .some(
        (obstacleBounds) =>
          obstacleBounds && hasOverlap(bounds, obstacleBounds),
      )
  );
}

function reportLayoutFeatures({context, addReportEntry}, layer, paragraphs) {
  const {storyId, columnCount} = layer.params;
  if (context.document.stories.get(storyId).frameIds.length > 1)
    addReportEntry(MESSAGES.linkedText, layer.id);
  const hasParagraphFeatures = paragraphs.some(
    ({format}) => format.listType !== 'none' || format.tabStops.length > 0,
  );
  if (columnCount > 1 || hasParagraphFeatures || isTextWrapped(context, layer))
    addReportEntry(MESSAGES.textLayout, layer.id);
}

/** Photoshop sets text from the top of its box, so insets and vertical alignment move the box. */
function writeTextShape(item, {box, lines}) {
  const {sizing, insets, verticalAlignment} = item.layer.params;
  if (sizing === 'auto')
    return {shapeType: 'point', transform: getItemMatrix(item)};
  const {width, height} = toRect(box);
  const top =
    verticalAlignment === 'top' || lines.length === 0
      ? insets.top
      : lines[0].baseline - lines[0].ascent;
  return {
    shapeType: 'box',
    transform: multiplyMatrices(
      getItemMatrix(item),
      createTranslation(insets.left, top),
    ),
    boxBounds: [
      0,
      0,
      width - insets.left - insets.right,
      height - top - insets.bottom,
    ],
  };
}

/** A task that returns the fields of the text layer for a text item, or null if Photoshop cannot set it. */
export function* writeText(exporter, item) {
  const {context} = exporter;
  const {layer, pageIndex} = item;
  const layout = yield* getTextEngine(context).layOutFrame(layer.id, pageIndex);
  const paragraphs = resolveParagraphs(context.document, item, layout);
  const spans = paragraphs.flatMap((paragraph) => paragraph.spans);
  const needsPixels = ({format: {fillPaint, stroke, rotationDeg}}) =>
    fillPaint || rotationDeg !== 0 || (stroke && stroke.paint.type !== 'solid');
  if (layer.params.path || spans.some(needsPixels)) return null;
  reportLayoutFeatures(exporter, layer, paragraphs);
  const joinText = (parts) => parts.map(({text}) => text).join('');
  const rtlIds = new Set(
    layout.lines.filter(({isRtl}) => isRtl).map(({paragraphId}) => paragraphId),
  );
  return {
    text: {
      ...writeTextShape(item, layout),
      text: joinText(spans),
      antiAlias: 'smooth',
      styleRuns: spans.map(({text, format}) => ({
        length: text.length,
        style: writeCharacterStyle(exporter, format),
      })),
      paragraphStyleRuns: paragraphs.map((paragraph) => ({
        length: joinText(paragraph.spans).length,
        style: writeParagraphStyle(paragraph.format, rtlIds.has(paragraph.id)),
      })),
    },
  };
}
