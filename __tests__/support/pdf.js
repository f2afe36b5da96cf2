import {createPdf} from '../../dev/fixtures/pdf';
import {getStoryText} from '../../lib/document';
import {importBytes} from './imports';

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
