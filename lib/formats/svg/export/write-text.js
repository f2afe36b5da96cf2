import {toBase64} from '@exodus/bytes/base64.js';

import {createTranslation, multiplyMatrices} from '../../../geometry';
import {loadFrameGlyphRuns} from '../../../render';
import {runTask} from '../../../runtime';
import {getGlyphRunFill, getGlyphRunSubpaths} from '../../../text';
import {escapeXml, formatXmlElement} from '../../common/xml';
import {
  createElement,
  formatMatrix,
  formatNumber,
  formatPathData,
  omitDefault,
} from './markup';
import {writePaint, writeStroke} from './write-vector';

// A viewer kerns by itself. A glyph that is further from its natural place gets its own position.
const MAX_KERNING_EMS = 0.25;
const MAX_SPACE_ERROR_EMS = 0.005;

const embeddedFontsByExporter = new WeakMap();

function formatCssString(text) {
  return `'${text.replace(/['\\]/g, '\\$&').replace(/\s/g, ' ')}'`;
}

/** Embeds a bundled font, which a viewer is unlikely to have. The license of any other font is unknown. */
function embedFont({face, bytes}, exporter) {
  if (!embeddedFontsByExporter.has(exporter))
    embeddedFontsByExporter.set(exporter, new Set());
  const faces = embeddedFontsByExporter.get(exporter);
  if (faces.has(face)) return;
  faces.add(face);
  if (!face.bundledPath) {
    exporter.rasterizer.report.push({
      message: `The text needs the font “${face.family}” wherever it is shown. Export text as outlines to avoid that.`,
    });
    return;
  }
  const descriptors = `font-family:${formatCssString(face.family)};font-weight:${face.weight};font-style:${face.isItalic ? 'italic' : 'normal'}`;
  exporter.definitions.push(
    createElement(
      'style',
      {},
      `@font-face{${descriptors};src:url(data:font/ttf;base64,${toBase64(bytes)})}`,
    ),
  );
}

function writeRunPaints(run, exporter) {
  return {
    ...writePaint('fill', getGlyphRunFill(run), exporter),
    ...(run.stroke && writeStroke(run.stroke, exporter)),
  };
}

function getLetterSpacing({format}) {
  return (format.tracking * format.fontSize) / 1000;
}

function hasTrueSmallCapitals({font, format}) {
  return (
    format.capitals === 'small' &&
    font.source.availableFeatures.includes('smcp')
  );
}

/** Returns `{x, y, text}` for each stretch of a GlyphRun that a viewer can set from one position. */
function splitRun(run) {
  const {
    font: {source},
    fontSize,
    glyphIds,
    glyphTexts,
    positions,
    glyphMatrix,
    format,
    isRtl,
  } = run;
  const isUppercase = format.capitals !== 'none' && !hasTrueSmallCapitals(run);
  const parts = [];
  let naturalX = NaN;
  glyphIds.forEach((glyphId, index) => {
    const x = positions[2 * index];
    const advance =
      (source.getGlyph(glyphId).advanceWidth * fontSize) / source.unitsPerEm;
    const followsSpace = glyphTexts[index - 1] === ' ';
    const tolerance =
      (followsSpace || format.manualKerning !== 0
        ? MAX_SPACE_ERROR_EMS
        : MAX_KERNING_EMS) * fontSize;
    const isMoved =
      advance > 0 &&
      (Math.abs(x - naturalX) > tolerance || Boolean(glyphMatrix?.[1]));
    if (index === 0 || isMoved)
      parts.push({x, y: positions[2 * index + 1], texts: []});
    parts
      .at(-1)
      .texts.push(
        isUppercase ? glyphTexts[index].toUpperCase() : glyphTexts[index],
      );
    if (advance > 0)
      naturalX = x + advance * format.horizontalScale + getLetterSpacing(run);
  });
  return parts.map(({texts, ...position}) => ({
    ...position,
    text: (isRtl ? texts.reverse() : texts).join(''),
  }));
}

function writeRunAttributes(run, exporter) {
  const {
    font: {face},
    fontSize,
    format,
    isRtl,
  } = run;
  embedFont(run.font, exporter);
  const declarations = [
    !format.hasKerning && 'font-kerning:none',
    !format.hasLigatures && 'font-variant-ligatures:none',
  ];
  return {
    'font-family': [...new Set([format.fontFamily, face.family])]
      .map(formatCssString)
      .join(', '),
    'font-size': formatNumber(fontSize),
    'font-weight': omitDefault(face.weight, 400),
    'font-style': face.isItalic ? 'italic' : null,
    'font-variant': hasTrueSmallCapitals(run) ? 'small-caps' : null,
    'letter-spacing': omitDefault(
      getLetterSpacing(run) / format.horizontalScale,
      0,
    ),
    // The end of right-to-left text is its left edge.
    ...(isRtl && {
      direction: 'rtl',
      'unicode-bidi': 'embed',
      'text-anchor': 'end',
    }),
    style: declarations.filter(Boolean).join(';') || null,
    ...writeRunPaints(run, exporter),
  };
}

/** Returns one text element for all upright runs, and one for each part of a slanted or turned run. */
function writeTextElements(runs, exporter) {
  const elements = [];
  let spanMarkup = '';
  runs.forEach((run) => {
    const attributes = writeRunAttributes(run, exporter);
    splitRun(run).forEach(({x, y, text}) => {
      if (run.glyphMatrix) {
        const transform = formatMatrix(
          multiplyMatrices(createTranslation(x, y), run.glyphMatrix),
        );
        elements.push(
          createElement(
            'text',
            {'xml:space': 'preserve', transform, ...attributes},
            escapeXml(text),
          ),
        );
      } else {
        spanMarkup += formatXmlElement(
          'tspan',
          {x: formatNumber(x), y: formatNumber(y), ...attributes},
          escapeXml(text),
        );
      }
    });
  });
  return spanMarkup
    ? [
        createElement('text', {'xml:space': 'preserve'}, spanMarkup),
        ...elements,
      ]
    : elements;
}

/** Underlines and imported glyphs, which have no format, are always written as outlines. */
export async function writeTextLayer(layer, exporter) {
  const runs = await runTask(
    loadFrameGlyphRuns(exporter.context, layer, exporter.pageIndex),
  );
  const isText = (run) =>
    Boolean(run.format) && !exporter.options.textAsOutlines;
  const elements = [
    ...runs
      .filter((run) => !isText(run))
      .map((run) =>
        createElement('path', {
          d: formatPathData(getGlyphRunSubpaths(run)),
          ...writeRunPaints(run, exporter),
        }),
      ),
    ...writeTextElements(runs.filter(isText), exporter),
  ];
  return elements.length === 1 ? elements[0] : createElement('g', {}, elements);
}
