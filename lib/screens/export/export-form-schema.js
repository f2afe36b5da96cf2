import {z} from 'zod';

import {
  MAX_BLEED_MM,
  getDefaultExportOptions,
  listExportSettings,
} from '../../formats';
import {
  convertFromPixels,
  parseLength,
  parseNumber,
  roundToDecimals,
} from '../../geometry';

// The form holds the options of exportFile, with these three as the text that was typed.

export function toFormValues(
  document,
  {pageFrom, pageTo, bleedMm, ...options},
) {
  return {
    ...options,
    pageFrom: String(pageFrom),
    pageTo: String(pageTo ?? document.pages.length),
    bleedMm: String(bleedMm),
  };
}

/** Parses the Export form to the options of exportFile. */
export function createExportFormSchema(document) {
  const {pages, dpi} = document;
  const defaults = toFormValues(document, getDefaultExportOptions(document));
  const pageNumberSchema = z
    .string()
    .transform(parseNumber)
    .refine(
      (value) => Number.isInteger(value) && value >= 1 && value <= pages.length,
      `Enter a page from 1 to ${pages.length}`,
    );
  const bleedSchema = z
    .string()
    .transform((text) =>
      roundToDecimals(
        convertFromPixels(parseLength(text, {unit: 'mm', dpi}), 'mm', dpi),
        3,
      ),
    )
    .refine(
      (value) => value >= 0 && value <= MAX_BLEED_MM,
      `Enter a bleed from 0 to ${MAX_BLEED_MM} mm`,
    );

  /** An error in a hidden field could be neither seen nor corrected. */
  function resetHiddenFields(values) {
    const settings = listExportSettings(values);
    const showsPages =
      settings.includes('pages') &&
      !(settings.includes('selection') && values.layerIds);
    const showsBleed = settings.includes('printerMarks') && values.bleed;
    return {
      ...values,
      ...(!showsPages && {
        pageFrom: defaults.pageFrom,
        pageTo: defaults.pageTo,
      }),
      ...(!showsBleed && {bleedMm: defaults.bleedMm}),
    };
  }

  return z.preprocess(
    resetHiddenFields,
    z
      .looseObject({
        pageFrom: pageNumberSchema,
        pageTo: pageNumberSchema,
        bleedMm: bleedSchema,
      })
      .refine(
        ({pageFrom, pageTo}) =>
          !(pageFrom > pageTo && pageFrom <= pages.length),
        {
          path: ['pageTo'],
          message: 'The last page cannot come before the first',
        },
      ),
  );
}
