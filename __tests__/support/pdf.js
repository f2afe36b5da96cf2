import {createPdf} from '../../dev/fixtures/pdf';
import {getStoryText} from '../../lib/document';
import {importBytes} from './imports';
import {getMaxDifference} from './pixels';

export const RED = [255, 0, 0, 255];
export const BLUE = [0, 0, 255, 255];
export const BLACK = [0, 0, 0, 255];
export const WHITE = [255, 255, 255, 255];
export const CLEAR = [0, 0, 0, 0];

/**
 * Imports a PDF, given as bytes or as the fields of createPdf. Adds `layers`, `texts`, `messages` and
 * `renderPixel(x, y)`, which takes points from the top left, to the result of importBytes.
 */
export async function importPdf(source, request) {
  const result = await importBytes(
    ArrayBuffer.isView(source) ? source : createPdf(source),
    request,
  );
  const {layers, stories, importReport, dpi} = result.document;
  return {
    ...result,
    layers: [...layers.values()],
    texts: [...stories.values()].map(getStoryText),
    messages: importReport.map(({message}) => message),
    renderPixel: async (x, y) =>
      (await result.render({scale: 72 / dpi})).getPixel(x, y),
  };
}

/** Checks one pixel in each half of the first page of a result of importPdf. */
export async function expectHalves({renderPixel}, left, right, tolerance = 3) {
  const pixels = [await renderPixel(9, 36), await renderPixel(63, 36)];
  const isClose =
    getMaxDifference(pixels.flat(), [...left, ...right]) <= tolerance;
  expect(isClose ? [left, right] : pixels).toEqual([left, right]);
}
