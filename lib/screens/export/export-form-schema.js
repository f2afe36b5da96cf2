import {z} from 'zod';

import {parseNumber} from '../../geometry';

/** Parses the Export form to the options of exportFile. */
export function createExportFormSchema(pageCount) {
  const pageNumberSchema = z
    .string()
    .transform(parseNumber)
    .refine(
      (value) => Number.isInteger(value) && value >= 1 && value <= pageCount,
      `Enter a page from 1 to ${pageCount}`,
    );
  return z
    .looseObject({pageFrom: pageNumberSchema, pageTo: pageNumberSchema})
    .refine(({pageFrom, pageTo}) => !(pageFrom > pageTo), {
      path: ['pageTo'],
      message: 'The last page cannot come before the first',
    });
}
