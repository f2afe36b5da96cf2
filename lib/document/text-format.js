import {createColor} from '../color';
import {convertToPixels} from '../geometry';

// A format is a flat object of the properties below, which docs/text-engine.md describes. Styles,
// paragraphs and runs store only the properties that they override, so these defaults are part of
// the document format.

export const DEFAULT_FONT_FAMILY = 'Source Serif 4';
const DEFAULT_FONT_SIZE_PT = 12;

const CHARACTER_DEFAULTS = {
  fontFamily: DEFAULT_FONT_FAMILY,
  postscriptName: null,
  fontWeight: 400,
  isItalic: false,
  fillPaint: null,
  stroke: null,

  leading: null,
  tracking: 0,
  manualKerning: 0,
  hasKerning: true,
  hasLigatures: true,
  isUnderlined: false,
  isStruckThrough: false,
  capitals: 'none',
  position: 'normal',
  baselineShift: 0,
  horizontalScale: 1,
  rotationDeg: 0,
  placeholderSize: null,
};

const PARAGRAPH_DEFAULTS = {
  alignment: 'start',
  direction: 'auto',
  startIndent: 0,
  endIndent: 0,
  firstLineIndent: 0,
  spaceBefore: 0,
  spaceAfter: 0,
  tabStops: [],
  listType: 'none',
  hyphenationLanguage: null,
  hasWidowControl: true,
  keepsWithNext: false,
  startsIn: 'anywhere',
  alignsToGrid: false,
};

export function isParagraphProperty(key) {
  return key in PARAGRAPH_DEFAULTS;
}

export function getDefaultFormat({dpi, colorMode}) {
  return {
    ...CHARACTER_DEFAULTS,
    ...PARAGRAPH_DEFAULTS,
    fontSize: convertToPixels(DEFAULT_FONT_SIZE_PT, 'pt', dpi),
    color:
      colorMode === 'CMYK'
        ? createColor('cmyk', [0, 0, 0, 1])
        : createColor('rgb', [0, 0, 0]),
  };
}

/** Returns a style followed by the styles that it is based on. A cycle ends the chain. */
export function getStyleChain(styles, styleId) {
  const chain = [];
  for (
    let style = styles.get(styleId);
    style && !chain.includes(style);
    style = styles.get(style.basedOnId)
  ) {
    chain.push(style);
  }
  return chain;
}

/** Returns the properties that a style sets or inherits. */
export function getStyleFormat(styles, styleId) {
  return Object.assign(
    {},
    ...getStyleChain(styles, styleId)
      .reverse()
      .map(({format}) => format),
  );
}

/** Returns every property of a paragraph, or of one of its runs. */
export function resolveFormat(document, paragraph, run = null) {
  return {
    ...getDefaultFormat(document),
    ...getStyleFormat(document.paragraphStyles, paragraph.styleId),
    ...paragraph.format,
    ...getStyleFormat(document.characterStyles, run?.styleId),
    ...run?.format,
  };
}

/** Returns the formats that name a font in a document, or in the resources of a fragment. There is one per font. */
export function listFontFormats({stories, paragraphStyles, characterStyles}) {
  const formats = new Map();
  function addFormat({format}) {
    if (format.fontFamily)
      formats.set(`${format.fontFamily}/${format.postscriptName}`, format);
  }
  paragraphStyles.forEach(addFormat);
  characterStyles.forEach(addFormat);
  stories.forEach(({paragraphs}) =>
    paragraphs.forEach((paragraph) => {
      addFormat(paragraph);
      paragraph.runs.forEach(addFormat);
    }),
  );
  return [...formats.values()];
}
