import {VerbosityLevel, setVerbosityLevel} from 'pdfjs-dist/lib/shared/util.js';

import {
  MAX_PAGE_COUNT,
  MAX_PAGE_SIZE_PX,
  assertNestingDepth,
  createDocument,
  createPage,
  isContainerLayer,
} from '../../../document';
import {roundToDecimals} from '../../../geometry';
import {CorruptFileError, UserError, runTask} from '../../../runtime';
import {appendNode} from '../../common/layer-nodes';
import {fitLayerLimit} from './layers/combine-nodes';
import {ERROR_MESSAGES} from './messages';
import {listPages} from './pages';
import {POINTS_PER_INCH, PdfImporter} from './pdf-importer';
import {isPostscript} from './signatures';
import {openPdf} from './syntax/open-pdf';

const DOCUMENT_DPI = 300;

// The decoders and font parsers would log each repair that they make.
setVerbosityLevel(VerbosityLevel.ERRORS);

/** Resolves to the pages to import: the range in `options`, or else the one that the user chooses. */
async function selectPages(pages, {options, askQuestion}) {
  const pageCount = pages.length;
  const {maxPageCount = MAX_PAGE_COUNT} = options;
  const needsQuestion =
    askQuestion && pageCount > 1 && options.pageFrom === undefined;
  const {pageFrom = 1, pageTo = maxPageCount === 1 ? pageFrom : pageCount} =
    needsQuestion
      ? await askQuestion({type: 'pageRange', pageCount, maxPageCount})
      : options;
  if (!(pageFrom >= 1 && pageFrom <= pageTo && pageTo <= pageCount))
    throw new UserError(`Choose pages between 1 and ${pageCount}.`);
  if (pageTo - pageFrom >= maxPageCount)
    throw new UserError(
      `This PDF has ${pageCount} pages. Choose a range of at most ${maxPageCount}.`,
    );
  return pages.slice(pageFrom - 1, pageTo);
}

function createEmptyDocument(pdfPages) {
  const longestSide = Math.max(
    ...pdfPages.flatMap(({width, height}) => [width, height]),
  );
  const dpi = Math.min(
    DOCUMENT_DPI,
    Math.floor((MAX_PAGE_SIZE_PX * POINTS_PER_INCH) / longestSide),
  );
  if (!(dpi >= 1))
    throw new CorruptFileError(`page is ${longestSide} points long`);
  const toPixels = (points) =>
    roundToDecimals((points * dpi) / POINTS_PER_INCH, 4);
  const pages = pdfPages.map(({width, height, bleed}) =>
    createPage({
      width: Math.max(1, toPixels(width)),
      height: Math.max(1, toPixels(height)),
      bleed: toPixels(bleed),
    }),
  );
  const isInEighthInches = [pdfPages[0].width, pdfPages[0].height].every(
    (points) => points % (POINTS_PER_INCH / 8) === 0,
  );
  return createDocument({
    width: pages[0].width,
    height: pages[0].height,
    dpi,
    unit: isInEighthInches ? 'in' : 'mm',
    pages,
  });
}

function listLeafLayers(nodes) {
  return nodes.flatMap(({layer, children}) =>
    layer.type === 'group' ? listLeafLayers(children) : layer,
  );
}

/** Without PDF content, Illustrator fills the page with copies of a notice, which names these two in every language. */
function isIllustratorNotice({dictionary}, nodes) {
  if (!dictionary.getDictionary('PieceInfo')?.get('Illustrator')) return false;
  const layers = listLeafLayers(nodes);
  const text = layers
    .flatMap(({paragraphs = []}) =>
      paragraphs.map((paragraph) => paragraph.text),
    )
    .join(' ');
  const hasLayerStructure = nodes.some(({layer}) => isContainerLayer(layer));
  return (
    !hasLayerStructure &&
    layers.every(({type}) => type === 'text') &&
    text.match(/Illustrator/g)?.length >= 2 &&
    text.match(/PDF/g)?.length >= 2
  );
}

function assertTreeDepth(nodes, depth = 1) {
  nodes.forEach(({children, mask}) => {
    assertNestingDepth(depth);
    assertTreeDepth(mask ? [mask, ...children] : children, depth + 1);
  });
}

function* readPages(importer, pdfPages, onProgress) {
  const {document} = importer;
  yield* importer.readOutputIntent();
  const nodeLists = [];
  for (const [index, pdfPage] of pdfPages.entries()) {
    const reportProgress = (ratio) =>
      onProgress((0.95 * (index + ratio)) / pdfPages.length);
    const nodes = yield* importer.readPage(
      pdfPage,
      document.pages[index],
      reportProgress,
    );
    if (isIllustratorNotice(pdfPage, nodes))
      throw new UserError(ERROR_MESSAGES.noPdfContent);
    assertTreeDepth(nodes);
    nodeLists.push(nodes);
    reportProgress(1);
  }
  const {damageError} = importer;
  if (damageError && nodeLists.every((nodes) => nodes.length === 0))
    throw new CorruptFileError(damageError.detail ?? damageError.message);

  for (const [index, nodes] of (yield* fitLayerLimit(
    importer,
    nodeLists,
  )).entries()) {
    nodes.forEach((node) => {
      node.layer.pageId = document.pages[index].id;
      appendNode(document, node);
    });
    yield;
  }
}

/**
 * `options` can have `password`, `pageFrom`, `pageTo` and `maxPageCount`. For what they lack, the
 * optional `askQuestion(question)` resolves to the user's answer. docs/pdf-import.md lists the questions.
 */
export async function importDocument(request) {
  const {reader, services, assetStore, signal, onProgress} = request;
  const bytes = await reader.readAll();
  if (isPostscript(bytes)) throw new UserError(ERROR_MESSAGES.noPdfContent);
  const catalog = await openPdf(bytes, request);
  const allPages = listPages(catalog);
  if (allPages.length === 0) throw new CorruptFileError('PDF has no pages');
  const pdfPages = await selectPages(allPages, request);

  const document = createEmptyDocument(pdfPages);
  const importer = new PdfImporter({
    catalog,
    document,
    services,
    assetStore,
    signal,
  });
  await runTask(readPages(importer, pdfPages, onProgress), signal);
  // A layer inside a pattern or glyph does not become a layer of the document.
  const report = [...importer.reportEntries.values()].map((entry) =>
    document.layers.has(entry.layerId) ? entry : {message: entry.message},
  );
  return {document, report};
}
