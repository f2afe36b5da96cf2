import {
  createBounds,
  createTranslation,
  expandBounds,
  toRect,
  transformBounds,
} from '../../../geometry';
import {getPrinterMarks} from '../../common/crop-marks';
import {formatColor} from './pdf-colors';
import {listResources} from './pdf-writer';
import {
  formatNumbers,
  formatRectangle,
  formatReference,
  toBox,
  transformContent,
  wrapInState,
} from './syntax';

const POINTS_PER_INCH = 72;
// Readers limit a page to this many units, so a larger page gets a larger unit.
const MAX_PAGE_UNIT_COUNT = 14400;
const CROP_MARK_WIDTH_PT = 0.25;
const RENDERING_INTENTS = {
  relative: '/RelativeColorimetric',
  perceptual: '/Perceptual',
  saturation: '/Saturation',
};

function formatCropMarks(lines, {context, colors}) {
  if (lines.length === 0) return '';
  const width = (CROP_MARK_WIDTH_PT * context.document.dpi) / POINTS_PER_INCH;
  const path = lines.map(
    (line) =>
      `${formatNumbers(line.slice(0, 2))} m ${formatNumbers(line.slice(2))} l\n`,
  );
  return `${formatColor(colors.getRegistrationColor(), {isStroke: true})}${formatNumbers([width])} w\n${path.join('')}S\n`;
}

/** Writes an ExportRegion as a page of the tree `parentId`, and resolves to its object id. */
export async function writePage({spread, bounds}, parentId, exporter) {
  const {context, options, writer, colors} = exporter;
  const {dpi, renderingIntent} = context.document;
  const {width, height} = toRect(bounds);
  const {bleed, margin, lines} = getPrinterMarks({width, height}, options, dpi);
  const trimBounds = createBounds(0, 0, width, height);
  const userUnit = Math.ceil(
    ((Math.max(width, height) + 2 * margin) * POINTS_PER_INCH) /
      dpi /
      MAX_PAGE_UNIT_COUNT,
  );
  const scale = POINTS_PER_INCH / dpi / userUnit;
  const trimToPage = [
    scale,
    0,
    0,
    -scale,
    margin * scale,
    (height + margin) * scale,
  ];
  const getBox = (distance) =>
    toBox(transformBounds(trimToPage, expandBounds(trimBounds, distance)));

  const artwork = await exporter.writeRegion({
    spread,
    bounds: expandBounds(bounds, bleed),
  });
  const clippedArtwork = wrapInState(
    `${formatRectangle(expandBounds(trimBounds, bleed))}W n\n${options.isPrint ? `${RENDERING_INTENTS[renderingIntent]} ri\n` : ''}`,
    transformContent(createTranslation(-bleed, -bleed), artwork),
  );
  const content = transformContent(
    trimToPage,
    clippedArtwork + formatCropMarks(lines, exporter),
  );
  return writer.addObject({
    Type: '/Page',
    Parent: formatReference(parentId),
    MediaBox: getBox(margin),
    ...(options.isPrint && {BleedBox: getBox(bleed), TrimBox: getBox(0)}),
    UserUnit: userUnit > 1 ? userUnit : null,
    Group: {
      S: '/Transparency',
      I: true,
      CS: options.isPrint ? '/DeviceCMYK' : colors.getSrgbSpace().value,
    },
    Resources: listResources(content),
    // Compressing takes a third of the time of a book, and saves little beside the images of a print file.
    Contents: formatReference(
      writer.addStream({}, content, {isCompressed: !options.isPrint}),
    ),
  });
}
