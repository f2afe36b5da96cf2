import {z} from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_PAGE_COUNT,
  MAX_PAGE_SIZE_PX,
} from '../../document';
import {
  DOCUMENT_UNITS,
  formatLength,
  parseLength,
  parseNumber,
} from '../../geometry';

const MAX_DPI = 2400;
const DEFAULT_MARGINS = {px: '0', mm: '15', in: '0.5'};
const MAX_MARGIN_RATIO = 0.1;

function createIntegerSchema(min, max) {
  return z
    .string()
    .transform(parseNumber)
    .refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `Enter a whole number from ${min} to ${max}`,
    );
}

function findSizeError(text, units) {
  const pixels = parseLength(text, units);
  if (Number.isNaN(pixels))
    return 'Enter a size such as 210 or 8.5 in, with no thousands separator';
  if (pixels < 1) return `Enter ${formatLength(1, units)} or more`;
  return pixels > MAX_PAGE_SIZE_PX
    ? `Enter ${formatLength(MAX_PAGE_SIZE_PX, units)} or less`
    : null;
}

/** Parses the text of the New Document form to the fields of createDocument. */
export const newDocumentSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter a name')
      .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`),
    width: z.string(),
    height: z.string(),
    unit: z.enum(DOCUMENT_UNITS),
    dpi: createIntegerSchema(1, MAX_DPI),
    colorMode: z.enum(['RGB', 'CMYK']),
    pageCount: createIntegerSchema(1, MAX_PAGE_COUNT),
    facingPages: z.boolean(),
  })
  .superRefine((fields, context) => {
    // An invalid DPI has its own error, and must not make valid sizes look wrong.
    const units = {
      unit: fields.unit,
      dpi: fields.dpi >= 1 && fields.dpi <= MAX_DPI ? fields.dpi : 72,
    };
    ['width', 'height'].forEach((name) => {
      const message = findSizeError(fields[name], units);
      if (message) context.addIssue({code: 'custom', path: [name], message});
    });
  })
  .transform((fields) => {
    const width = parseLength(fields.width, fields);
    const height = parseLength(fields.height, fields);
    const margin = Math.min(
      parseLength(DEFAULT_MARGINS[fields.unit], fields),
      MAX_MARGIN_RATIO * Math.min(width, height),
    );
    return {...fields, width, height, margin};
  });
