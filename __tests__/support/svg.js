import {createNodeServices} from '../../dev/stand-ins/node-services';
import {exportFile, importFile} from '../../lib/formats';
import {DocumentRepository} from '../../lib/storage';
import {createPickedFile} from './documents';
import {renderPage} from './rendering';

export function wrapSvg(content, attributes = 'width="100" height="100"') {
  return `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`;
}

/** Resolves to `{document, services, assetStore}` for the text or bytes of an SVG file. */
export async function importSvg(source) {
  const services = await createNodeServices();
  const repository = new DocumentRepository(services);
  const bytes =
    typeof source === 'string' ? new TextEncoder().encode(source) : source;
  const {id} = await importFile({
    services,
    repository,
    file: createPickedFile('Drawing.svg', bytes),
  });
  const {document, assetStore} = await repository.openDocument(id);
  return {document, services, assetStore};
}

export async function renderSvg(source) {
  const {document, ...resources} = await importSvg(source);
  return renderPage(document, resources);
}

/** Resolves to `{text, report}`. A document with assets needs its `services` and `assetStore`. */
export async function exportSvg({
  document,
  services: givenServices,
  assetStore,
  options,
}) {
  const services = givenServices ?? (await createNodeServices());
  const {path, byteSize, report} = await exportFile({
    services,
    document,
    assetStore,
    options: {format: 'svg', ...options},
  });
  return {
    text: new TextDecoder().decode(
      await services.fileSystem.readBytes(path, 0, byteSize),
    ),
    report,
  };
}
