import {roundToDecimals} from './scalar';

/** The units that a document can use. Length fields also accept cm and pt. */
export const DOCUMENT_UNITS = ['px', 'mm', 'in'];

const UNITS_PER_INCH = {mm: 25.4, cm: 2.54, in: 1, pt: 72};
const DECIMAL_COUNTS = {px: 1, mm: 2, cm: 3, in: 3, pt: 2};

const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,920" is 1920 in English and 1.92 in German.
const AMBIGUOUS_NUMBER_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const LENGTH_PATTERN = /^(.*?)(px|mm|cm|in|pt|["”″])?$/;

export function convertToPixels(value, unit, dpi) {
  return unit === 'px' ? value : (value * dpi) / UNITS_PER_INCH[unit];
}

export function convertFromPixels(pixels, unit, dpi) {
  return unit === 'px' ? pixels : (pixels * UNITS_PER_INCH[unit]) / dpi;
}

/** Parses typed text with a decimal point or comma. Returns NaN if it is invalid or ambiguous. */
export function parseNumber(text) {
  const compactText = text.replace(/\s/g, '').replace('−', '-');
  const isValid =
    NUMBER_PATTERN.test(compactText) &&
    !AMBIGUOUS_NUMBER_PATTERN.test(compactText);
  return isValid ? Number(compactText.replace(',', '.')) : NaN;
}

/** Parses text such as "12,5", "12.5 mm" or "0.5in" to pixels. `unit` applies if none is typed. */
export function parseLength(text, {unit, dpi}) {
  const [, numberText, suffix = unit] = text
    .replace(/\s/g, '')
    .toLowerCase()
    .match(LENGTH_PATTERN);
  return convertToPixels(
    parseNumber(numberText),
    suffix in DECIMAL_COUNTS ? suffix : 'in',
    dpi,
  );
}

export function formatLengthValue(pixels, {unit, dpi}) {
  return String(
    roundToDecimals(convertFromPixels(pixels, unit, dpi), DECIMAL_COUNTS[unit]),
  );
}

export function formatLength(pixels, {unit, dpi}) {
  return `${formatLengthValue(pixels, {unit, dpi})} ${unit}`;
}
