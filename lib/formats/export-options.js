import {RGB_SPACES} from '../color';
import {convertFromPixels, roundToDecimals} from '../geometry';
import {UserError} from '../runtime';
import {EXPORT_FORMATS} from './format-table';

export const MAX_BLEED_MM = 10;
const STANDARD_BLEED_MM = 3;

/** Returns the options that suit `document`. docs/color-and-printing.md describes them. */
export function getDefaultExportOptions({pages, dpi, colorMode}) {
  const isCmyk = colorMode === 'CMYK';
  const bleedMm = convertFromPixels(
    Math.max(...pages.map(({bleed}) => bleed)),
    'mm',
    dpi,
  );
  return {
    format: isCmyk || pages.length > 1 ? 'pdf' : 'png',
    pageFrom: 1,
    pageTo: null,
    layerIds: null,
    scale: 1,
    dpi: null,
    quality: 90,
    isTransparent: true,
    textAsOutlines: false,
    colorMode,
    profile: null,
    pdfVariant: isCmyk || bleedMm > 0 ? 'print' : 'digital',
    bleed: bleedMm > 0,
    bleedMm:
      Math.min(MAX_BLEED_MM, roundToDecimals(bleedMm, 3)) || STANDARD_BLEED_MM,
    cropMarks: false,
    asSpreads: false,
    imagePpi: 150,
  };
}

export function getExportFormat({format}) {
  return EXPORT_FORMATS.find(({id}) => id === format);
}

/** Returns the names of the settings that apply to `options`, in the order of the form. */
export function listExportSettings(options) {
  return getExportFormat(options).exporter.listSettings?.(options) ?? ['pages'];
}

/** Turns off what the format does not offer, and adds `isPrint`. `bleedMm` is then the bleed to write. */
export function resolveExportOptions(document, options) {
  const settings = listExportSettings(options);
  const isPrint = settings.includes('pressProfile');
  const hasPrinterMarks = settings.includes('printerMarks');
  const isRgbProfile = Object.keys(RGB_SPACES).includes(options.profile);
  const defaultProfile = isPrint ? document.iccProfile : 'srgb';
  return {
    ...options,
    ...(!settings.includes('pages') && {pageFrom: 1, pageTo: null}),
    isPrint,
    layerIds: settings.includes('selection') ? options.layerIds : null,
    profile: (isPrint !== isRgbProfile && options.profile) || defaultProfile,
    isTransparent: settings.includes('transparency') && options.isTransparent,
    bleedMm: hasPrinterMarks && options.bleed ? options.bleedMm : 0,
    cropMarks: hasPrinterMarks && options.cropMarks,
    asSpreads: settings.includes('spreads') && options.asSpreads,
  };
}

export function assertExportOptions(
  {pages},
  {pageFrom, pageTo, bleedMm, scale, quality},
) {
  const lastPage = pageTo ?? pages.length;
  const isValidRange =
    [pageFrom, lastPage].every(Number.isInteger) &&
    pageFrom >= 1 &&
    pageFrom <= lastPage &&
    lastPage <= pages.length;
  if (!isValidRange)
    throw new UserError(`Choose pages between 1 and ${pages.length}.`);
  if (!(bleedMm >= 0 && bleedMm <= MAX_BLEED_MM))
    throw new UserError(`Choose a bleed between 0 and ${MAX_BLEED_MM} mm.`);
  if (!(scale > 0)) throw new UserError('Choose a size above 0%.');
  if (!(quality >= 1 && quality <= 100))
    throw new UserError('Choose a quality between 1 and 100.');
}
