import {getPageLabel} from '../../../document';
import {createId} from '../../../runtime';
import {PdfExporter} from './pdf-exporter';
import {PdfWriter} from './pdf-writer';
import {formatReference, formatText} from './syntax';
import {writeMetadata, writeOutputIntent} from './write-metadata';
import {writePage} from './write-page';

/** Returns the labels by which a reader shows the document's own page numbers, or null if they count from 1. */
function createPageLabels(document, regions) {
  const labels = regions.map(({pageIndex}) =>
    getPageLabel(document, pageIndex),
  );
  return labels.every((label, index) => label === String(index + 1))
    ? null
    : {Nums: labels.flatMap((label, index) => [index, {P: formatText(label)}])};
}

export async function exportDocument({
  context,
  regions,
  options,
  output,
  signal,
  onProgress,
}) {
  const writer = new PdfWriter(output);
  const exporter = new PdfExporter({context, options, writer, signal});
  const pageTreeId = writer.reserveObject();
  const pageIds = [];
  for (const region of regions) {
    await exporter.yieldIfDue();
    pageIds.push(await writePage(region, pageTreeId, exporter));
    await writer.flushChunks();
    onProgress(pageIds.length / regions.length);
  }
  await exporter.writeFonts();
  writer.addObject(
    {Type: '/Pages', Kids: pageIds.map(formatReference), Count: pageIds.length},
    pageTreeId,
  );

  const fileId = createId();
  const {Info, Metadata} = writeMetadata(exporter, fileId);
  const catalogId = writer.addObject({
    Type: '/Catalog',
    Pages: formatReference(pageTreeId),
    PageLabels: createPageLabels(context.document, regions),
    Metadata,
    OutputIntents: options.isPrint ? [writeOutputIntent(exporter)] : null,
  });
  const idString = `<${fileId.replace(/-/g, '')}>`;
  await writer.finishFile({
    Root: formatReference(catalogId),
    Info,
    ID: [idString, idString],
  });
  return {report: exporter.rasterizer.report};
}
