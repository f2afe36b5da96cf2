import {Gunzip} from 'fflate';

import {
  MAX_LAYER_COUNT,
  MAX_PAGE_SIZE_PX,
  createDocument,
} from '../../../document';
import {createScale} from '../../../geometry';
import {
  UserError,
  createTimeSlicer,
  formatByteSize,
  hasSignature,
  runTask,
} from '../../../runtime';
import {decodeXml, parseXml} from '../../common/xml';
import {CSS_DPI, GZIP_SIGNATURE} from '../constants';
import {
  appendNode,
  countLayers,
  dissolvePlainGroups,
  transformNode,
} from '../../common/layer-nodes';
import {SvgImporter} from './svg-importer';

// The text must fit in one string, which holds 2^28 characters on the phone.
const MAX_SVG_BYTE_SIZE = 200 * 1024 ** 2;
const GZIP_CHUNK_BYTE_SIZE = 8192;
const DOCUMENT_UNITS_BY_SUFFIX = {mm: 'mm', cm: 'mm', in: 'in'};

function assertSvgSize(byteSize) {
  if (byteSize > MAX_SVG_BYTE_SIZE) {
    throw new UserError(
      `This SVG holds at least ${formatByteSize(byteSize)}. The limit is ${formatByteSize(MAX_SVG_BYTE_SIZE)}.`,
    );
  }
}

async function decompressGzip(bytes, signal) {
  const yieldIfDue = createTimeSlicer(signal);
  const chunks = [];
  let byteSize = 0;
  const stream = new Gunzip((chunk) => {
    chunks.push({chunk, offset: byteSize});
    byteSize += chunk.length;
    assertSvgSize(byteSize);
  });
  for (let start = 0; start < bytes.length; start += GZIP_CHUNK_BYTE_SIZE) {
    const end = start + GZIP_CHUNK_BYTE_SIZE;
    stream.push(bytes.subarray(start, end), end >= bytes.length);
    await yieldIfDue();
  }
  const result = new Uint8Array(byteSize);
  chunks.forEach(({chunk, offset}) => result.set(chunk, offset));
  return result;
}

export async function importDocument({
  reader,
  assetStore,
  services,
  options,
  signal,
  onProgress,
}) {
  assertSvgSize(reader.byteSize);
  const bytes = await reader.readAll();
  const text = decodeXml(
    hasSignature(bytes, GZIP_SIGNATURE)
      ? await decompressGzip(bytes, signal)
      : bytes,
  );
  const root = await parseXml(text, {signal});
  onProgress(0.3);

  const document = createDocument({
    width: 1,
    height: 1,
    dpi: CSS_DPI,
    unit: DOCUMENT_UNITS_BY_SUFFIX[root.attributes.width?.slice(-2)] ?? 'px',
  });
  const importer = new SvgImporter({
    document,
    assetStore,
    services,
    options,
    signal,
  });
  const {nodes, width, height} = await runTask(importer.readRoot(root), signal);
  onProgress(0.8);

  const scale = Math.min(1, MAX_PAGE_SIZE_PX / Math.max(width, height));
  if (scale < 1)
    importer.addReportEntry(
      'The drawing was scaled down to the largest page size.',
    );
  const pageSize = {width: width * scale, height: height * scale};
  Object.assign(document, pageSize);
  Object.assign(document.pages[0], pageSize);

  const exceedsLayerLimit = countLayers(nodes) > MAX_LAYER_COUNT;
  if (exceedsLayerLimit)
    importer.addReportEntry(
      'Groups were ungrouped to stay within the layer limit.',
    );
  const scaleMatrix = createScale(scale);
  (exceedsLayerLimit ? dissolvePlainGroups(nodes) : nodes).forEach((node) =>
    appendNode(document, transformNode(scaleMatrix, node)),
  );
  return {document, report: [...importer.reportEntries.values()]};
}
