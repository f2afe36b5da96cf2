import {writeFile} from 'node:fs/promises';
import {basename, join} from 'node:path';

import {getStoryText} from '../../lib/document';
import {FORMATS, exportFile, importFile} from '../../lib/formats';
import {getUserMessage} from '../../lib/runtime';
import {DocumentRepository} from '../../lib/storage';
import {createNodeServices, pickLocalFile} from '../stand-ins/node-services';

function getExportScale(document, maxSize) {
  if (!maxSize) return 1;
  const sourceFormat = FORMATS.find(
    ({id}) => id === document.assets.get(document.sourceAssetId)?.format,
  );
  const scale =
    maxSize / Math.max(document.pages[0].width, document.pages[0].height);
  return sourceFormat?.isScalable ? scale : Math.min(1, scale);
}

function summarizeDocument(document) {
  return {
    pageCount: document.pages.length,
    sourceSha256: document.assets.get(document.sourceAssetId)?.sha256 ?? null,
    text: [...document.stories.values()].map(getStoryText).join('\n'),
    layers: [...document.layers.values()].map(({type, name}) => ({type, name})),
    report: [...new Set(document.importReport.map(({message}) => message))],
  };
}

/** Imports one file, stores it, opens it again and exports it. Resolves to the summary that it writes. */
export async function convertFile(
  inputPath,
  {format, outputDirectory, maxSize, exportOptions, installedFonts},
) {
  const outputPath = join(outputDirectory, basename(inputPath));
  const summary = {
    error: null,
    pageCount: 0,
    sourceSha256: null,
    text: '',
    layers: [],
    report: [],
  };
  try {
    const services = {...(await createNodeServices()), installedFonts};
    const repository = new DocumentRepository(services);
    const {id} = await importFile({
      services,
      repository,
      file: await pickLocalFile(inputPath),
    });
    const {document, assetStore} = await repository.openDocument(id);
    Object.assign(summary, summarizeDocument(document));

    const pageTo = format.exporter.isSinglePage
      ? (exportOptions.pageFrom ?? 1)
      : null;
    const options = {
      pageTo,
      scale: getExportScale(document, maxSize),
      ...exportOptions,
      format: format.id,
    };
    const {path, byteSize} = await exportFile({
      services,
      document,
      assetStore,
      options,
    });
    await writeFile(
      `${outputPath}.${format.id}`,
      await services.fileSystem.readBytes(path, 0, byteSize),
    );
  } catch (error) {
    summary.error = getUserMessage(error, 'Could not read this file');
    if (error.detail) console.error(`${inputPath}: ${error.detail}`);
  }
  await writeFile(
    `${outputPath}.json`,
    `${JSON.stringify(summary, null, 2)}\n`,
  );
  return summary;
}
