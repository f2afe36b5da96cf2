import {IDENTITY_MATRIX, getMatrixScale} from '../../../geometry';
import {loadFrameGlyphRuns} from '../../../render';
import {runTask} from '../../../runtime';
import {getGlyphRunFill, getGlyphRunSubpaths} from '../../../text';
import {
  formatCodeUnits,
  formatNumber,
  formatNumbers,
  formatPath,
} from './syntax';
import {applyPaint, writeStroke} from './write-paint';

const MISSING_GLYPH_ID = 0;
// In thousandths of an em. A smaller error is carried over to the next glyph.
const MIN_ADJUSTMENT = 0.25;

/** Returns the operators that show a GlyphRun. Glyphs that follow the baseline share one text array. */
function formatGlyphs(
  {fontSize, glyphIds, positions, glyphTexts, glyphMatrix},
  pdfFont,
) {
  const [a, b, c, d] = glyphMatrix ?? IDENTITY_MATRIX;
  const orientation = glyphMatrix ? formatNumbers([a, b, -c, -d]) : '1 0 0 -1';
  const unitWidth = (a * fontSize) / 1000;
  const isHorizontal = b === 0 && a > 0;
  let operators = `/F${pdfFont.objectId} ${formatNumber(fontSize)} Tf\n`;
  let arrayEnd = '';
  let penX = 0;
  let penY = null;
  for (let index = 0; index < glyphIds.length; index += 1) {
    if (glyphIds[index] === MISSING_GLYPH_ID) continue;
    const x = positions[2 * index];
    const y = positions[2 * index + 1];
    const text = glyphTexts?.[index] ?? '';
    const glyph = pdfFont.getGlyph(glyphIds[index], text);
    if (isHorizontal && y === penY && glyph.text === text) {
      const error = (penX - x) / unitWidth;
      if (error > MIN_ADJUSTMENT || error < -MIN_ADJUSTMENT) {
        const adjustment = Math.round(10 * error) / 10;
        operators += `)${adjustment}(`;
        penX -= adjustment * unitWidth;
      }
      operators += glyph.literal;
    } else {
      // A glyph can stand for other text than at its first use, as a capital does in all caps.
      const hasOtherText = glyph.text !== text;
      const span = hasOtherText
        ? `/Span <</ActualText ${formatCodeUnits(`\ufeff${text}`)}>> BDC `
        : '';
      operators += `${arrayEnd}${span}${orientation} ${formatNumber(x)} ${formatNumber(y)} Tm [(${glyph.literal}`;
      arrayEnd = hasOtherText ? ')] TJ EMC\n' : ')] TJ\n';
      penX = x;
      penY = hasOtherText ? null : y;
    }
    penX += glyph.width * unitWidth;
  }
  return operators + arrayEnd;
}

function formatOutlineFill(run) {
  const path = formatPath(getGlyphRunSubpaths(run));
  return path && `${path}f\n`;
}

/** PDF/X forbids showing a font's missing-character glyph, so the box that the canvas shows is a path. */
function formatMissingGlyphs(run) {
  const {glyphIds, positions} = run;
  if (!glyphIds.includes(MISSING_GLYPH_ID)) return '';
  return formatOutlineFill({
    ...run,
    glyphIds: glyphIds.filter((id) => id === MISSING_GLYPH_ID),
    positions: positions.filter(
      (_, index) => glyphIds[index >> 1] === MISSING_GLYPH_ID,
    ),
  });
}

function formatTextObject(runs, exporter) {
  const operators = runs
    .map((run) => {
      const pdfFont = run.font && exporter.getPdfFont(run.font);
      return pdfFont ? formatGlyphs(run, pdfFont) : '';
    })
    .join('');
  return operators && `BT\n${operators}ET\n`;
}

function formatInvisibleText(runs, exporter) {
  const text = formatTextObject(runs, exporter);
  return text && `q 3 Tr ${text}Q\n`;
}

/** Returns the operators of runs that have the same paints. */
function writeRuns(runs, bounds, exporter) {
  const usage = {bounds, isText: true};
  const [{stroke}] = runs;
  const fill = getGlyphRunFill(runs[0]);
  const formatOutlines = (run) =>
    run.font && exporter.getPdfFont(run.font)
      ? formatMissingGlyphs(run)
      : formatOutlineFill(run);
  const filledText = fill
    ? applyPaint(
        formatTextObject(runs, exporter) + runs.map(formatOutlines).join(''),
        fill,
        usage,
        exporter,
      )
    : formatInvisibleText(runs, exporter);
  if (!stroke) return filledText;
  const subpaths = runs.flatMap(getGlyphRunSubpaths);
  const strokedText = writeStroke(
    {subpaths, stroke, fillRule: 'nonzero'},
    usage,
    exporter,
  );
  return stroke.isBehindFill
    ? strokedText + filledText
    : filledText + strokedText;
}

/** A run on the facing page would be clipped away, but a search would still find it. */
function isRunNear({font, fontSize, positions, glyphMatrix}, {minX, maxX}) {
  if (!font) return true;
  const reach = fontSize * (glyphMatrix ? 2 * getMatrixScale(glyphMatrix) : 1);
  return positions.some(
    (value, index) =>
      index % 2 === 0 && value > minX - 2 * reach && value < maxX + reach,
  );
}

async function loadRuns({layer, pageIndex}, bounds, {context, signal}) {
  const runs = await runTask(
    loadFrameGlyphRuns(context, layer, pageIndex),
    signal,
  );
  return runs.filter((run) => isRunNear(run, bounds));
}

/** Resolves to the operators of a text layer within `bounds`, in its own coordinates. */
export async function writeText(item, bounds, exporter) {
  const batches = [];
  let batch = null;
  for (const run of await loadRuns(item, bounds, exporter)) {
    const first = batch?.[0];
    if (
      !first ||
      first.color !== run.color ||
      first.fillPaint !== run.fillPaint ||
      first.stroke !== run.stroke
    ) {
      batch = [];
      batches.push(batch);
    }
    batch.push(run);
  }
  return batches.map((runs) => writeRuns(runs, bounds, exporter)).join('');
}

/** Like writeText, but the text can only be searched and selected. It goes with the pixels of rasterized text. */
export async function writeInvisibleText(item, bounds, exporter) {
  return formatInvisibleText(await loadRuns(item, bounds, exporter), exporter);
}
