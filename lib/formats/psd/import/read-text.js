import {
  LINE_BREAK,
  createParagraph,
  createSolidPaint,
  createStrokeStyle,
  createTextLayer,
  normalizeStoryText,
} from '../../../document';
import {
  createScale,
  createTranslation,
  invertMatrix,
  multiplyMatrices,
  transformBounds,
} from '../../../geometry';
import {findFontFace, parsePostscriptName} from '../../../text';
import {createLayerNode} from '../../common/layer-nodes';
import {TEXT_CAPITALS, TEXT_LINE_BREAK, TEXT_POSITIONS} from '../records';
import {MESSAGES} from './messages';
import {findLayerImage} from './planar-images';
import {storePlanarImage} from './store-image';

// A file stores only the properties that differ from these.
const DEFAULT_STYLE = {
  font: {name: 'MyriadPro-Regular'},
  fontSize: 12,
  autoLeading: true,
  leading: 0,
  horizontalScale: 1,
  verticalScale: 1,
  tracking: 0,
  autoKerning: true,
  kerning: 0,
  baselineShift: 0,
  ligatures: true,
  underline: false,
  strikethrough: false,
  fauxItalic: false,
  fillFlag: true,
  outlineWidth: 1,
};
const DEFAULT_PARAGRAPH_STYLE = {justification: 'left', autoLeading: 1.2};
const PARAGRAPH_LENGTHS = [
  'startIndent',
  'endIndent',
  'firstLineIndent',
  'spaceBefore',
  'spaceAfter',
];
const ALIGNMENTS = {
  left: 'left',
  center: 'center',
  right: 'right',
  'justify-all': 'justifyAll',
};

function readFont(conversion, {font, fauxBold, fauxItalic}) {
  const format = parsePostscriptName(font.name);
  const {face, isSubstitute} = findFontFace(conversion.fontFaces, format);
  if (isSubstitute)
    conversion.addReportEntry(
      MESSAGES.missingFont({...format, substituteFamily: face.family}),
    );
  return {
    ...format,
    fontFamily: isSubstitute ? format.fontFamily : face.family,
    fontWeight: Math.max(format.fontWeight, fauxBold ? 700 : 0),
    isItalic: format.isItalic || fauxItalic,
  };
}

/** A gray in text is an amount of light, and everywhere else an amount of ink. */
function readTextColor({readColor}, color) {
  const isGray = color && 'k' in color && !('c' in color);
  return readColor(isGray ? {k: 255 - color.k} : color);
}

function readLeading({autoLeading, leading, fontSize}, paragraphStyle, scale) {
  if (!autoLeading) return leading * scale;
  const isDefault =
    Math.abs(paragraphStyle.autoLeading - DEFAULT_PARAGRAPH_STYLE.autoLeading) <
    0.001;
  return isDefault ? null : paragraphStyle.autoLeading * fontSize * scale;
}

function readCharacterFormat(conversion, style, paragraphStyle, scale) {
  return {
    ...readFont(conversion, style),
    fontSize: style.fontSize * style.verticalScale * scale,
    horizontalScale: style.horizontalScale / style.verticalScale,
    leading: readLeading(style, paragraphStyle, scale),
    tracking: style.tracking,
    hasKerning: style.autoKerning,
    manualKerning: style.autoKerning ? 0 : style.kerning,
    baselineShift: style.baselineShift * scale,
    hasLigatures: style.ligatures,
    isUnderlined: style.underline,
    isStruckThrough: style.strikethrough,
    capitals: TEXT_CAPITALS[style.fontCaps] ?? 'none',
    position: TEXT_POSITIONS[style.fontBaseline] ?? 'normal',
    color: style.fillFlag ? readTextColor(conversion, style.fillColor) : null,
    stroke: style.strokeFlag
      ? createStrokeStyle({
          paint: createSolidPaint(readTextColor(conversion, style.strokeColor)),
          width: style.outlineWidth * scale,
        })
      : null,
  };
}

function readParagraphFormat(style, scale) {
  return {
    alignment: ALIGNMENTS[style.justification] ?? 'justify',
    hasWidowControl: false,
    ...Object.fromEntries(
      PARAGRAPH_LENGTHS.map((key) => [key, (style[key] ?? 0) * scale]),
    ),
  };
}

/** Returns `{start, end, style}` for each run, with its complete style. The last one has no end. */
function locateRuns(baseStyle, runs = [{}]) {
  let end = 0;
  return runs.map(({length, style}, index) => {
    const start = end;
    end = index === runs.length - 1 ? Infinity : start + length;
    return {start, end, style: {...baseStyle, ...style}};
  });
}

function readParagraphs(conversion, text, scale) {
  const characterRuns = locateRuns(
    {...DEFAULT_STYLE, ...text.style},
    text.styleRuns,
  );
  const paragraphRuns = locateRuns(
    {...DEFAULT_PARAGRAPH_STYLE, ...text.paragraphStyle},
    text.paragraphStyleRuns,
  );
  let nextStart = 0;
  return text.text.split('\n').map((line) => {
    const start = nextStart;
    nextStart += line.length + 1;
    const paragraphStyle = paragraphRuns.find(({end}) => end > start).style;
    const spans = characterRuns
      .filter(
        (run) =>
          run.end > start && run.start < start + Math.max(1, line.length),
      )
      .map((run) => ({
        text: normalizeStoryText(
          line
            .slice(Math.max(0, run.start - start), run.end - start)
            .replaceAll(TEXT_LINE_BREAK, LINE_BREAK),
        ).replaceAll('\n', LINE_BREAK),
        format: readCharacterFormat(
          conversion,
          run.style,
          paragraphStyle,
          scale,
        ),
      }));
    return createParagraph({
      spans,
      format: readParagraphFormat(paragraphStyle, scale),
    });
  });
}

function reportTextFeatures({addReportEntry}, {warp, orientation, textPath}) {
  if (warp && warp.style !== 'none')
    addReportEntry(MESSAGES.textFeature('Warped text'));
  if (orientation === 'vertical')
    addReportEntry(MESSAGES.textFeature('Vertical text'));
  if (textPath?.data.type === 2)
    addReportEntry(MESSAGES.textFeature('Text on a path'));
}

/** Resolves to the LayerNode of a text layer, which shows its stored pixels until it is edited. */
export async function readText(conversion, record) {
  const {text} = record;
  reportTextFeatures(conversion, text);
  // The scale of the layer goes into its font sizes, as Photoshop's Character panel shows them.
  const scale = Math.hypot(text.transform[2], text.transform[3]);
  const isBox = text.shapeType === 'box';
  const [left, top, right, bottom] = isBox ? text.boxBounds : [0, 0, 0, 0];
  const transform = multiplyMatrices(
    text.transform,
    createTranslation(left, top),
    createScale(1 / scale),
  );
  const pageToLayer = invertMatrix(transform);
  const image = findLayerImage(conversion.psd, record);
  const pixels = image && (await storePlanarImage(conversion, image));
  return createLayerNode(
    createTextLayer({
      paragraphs: readParagraphs(conversion, text, scale),
      sizing: isBox ? 'fixed' : 'auto',
      width: (right - left) * scale,
      height: (bottom - top) * scale,
      transform,
      fallbackAssetId: pixels?.assetId,
      fallbackTransform:
        pixels && multiplyMatrices(pageToLayer, pixels.transform),
    }),
    {bounds: image && transformBounds(pageToLayer, image.bounds)},
  );
}
