import {
  assertImageSize,
  getSpreadLayerIds,
  getSubtreeIds,
  locatePage,
} from '../../../document';
import {
  createBounds,
  createScale,
  createTranslation,
  multiplyMatrices,
  toRect,
} from '../../../geometry';
import {findSpreadItems, getRasterSize} from '../../../render';
import {UserError, runTask} from '../../../runtime';
import {getExportDpi} from '../../raster/render-rgb';
import {loadPlateContexts} from '../../common/ink-plates';
import {MESSAGES} from './messages';
import {MAX_PSD_SIZE_PX} from './render-pixels';
import {encodeComposite, writePsdFile} from './write-file';
import {writeLayers} from './write-layers';

/**
 * The state of one export. `matrix` maps `spread` to the pixels of the canvas.
 * @typedef {object} PsdExporter
 * @property {RenderContext} context
 * @property {Bounds} canvasBounds
 * @property {boolean} isCmyk
 * @property {(message: string, layerId?: string) => void} addReportEntry
 * @property {(byteSize: number) => void} reserveMemory Fails once the layers outgrow the device's memory.
 */

const LAYER_PROGRESS_RATIO = 0.8;
// The channels, and the buffer of ag-psd while it doubles.
const MEMORY_PER_LAYER_BYTE = 4;

async function createExporter({
  context,
  regions: [{spread, bounds}],
  options,
  signal,
}) {
  const {width, height} = getRasterSize(bounds, options.scale);
  if (Math.max(width, height) > MAX_PSD_SIZE_PX)
    throw new UserError(MESSAGES.size(MAX_PSD_SIZE_PX));
  assertImageSize(width, height);
  const rect = toRect(bounds);
  const isCmyk = options.colorMode === 'CMYK';
  const report = [];
  let freeByteSize = await context.services.memory.getAvailableByteSize();
  return {
    context,
    signal,
    spread,
    matrix: multiplyMatrices(
      createScale(width / rect.width, height / rect.height),
      createTranslation(-rect.x, -rect.y),
    ),
    canvasBounds: createBounds(0, 0, width, height),
    dpi: getExportDpi(context.document, options),
    isCmyk,
    plateContexts: isCmyk ? await loadPlateContexts(context, [], signal) : null,
    separationTable: null,
    report,
    addReportEntry: (message, layerId) => report.push({message, layerId}),
    reserveMemory(byteSize) {
      freeByteSize -= MEMORY_PER_LAYER_BYTE * byteSize;
      if (freeByteSize < 0) throw new UserError(MESSAGES.memory);
    },
  };
}

/** Returns all layers of a page as items, with those of its master and its facing page that show on it. */
function listPageItems(
  {context, spread, matrix, canvasBounds, addReportEntry},
  page,
) {
  const {document} = context;
  const {masterItems, pageItems} = findSpreadItems(context, spread, {
    matrix,
    bounds: canvasBounds,
  });
  masterItems.forEach(() => addReportEntry(MESSAGES.masterLayer));
  const shownIds = new Set(pageItems.map(({layer}) => layer.id));
  const {clipBaseIds, clippedIds} = context.scene.getStackIndex();
  const items = getSpreadLayerIds(document, spread).flatMap((id) => {
    // A clipped layer is drawn with its base, in the coordinates of that layer's page.
    const base = document.layers.get(clipBaseIds.get(id) ?? id);
    const {x, pageIndex} = locatePage(document, base.pageId);
    return base.pageId === page.id || shownIds.has(base.id)
      ? [
          {
            layer: document.layers.get(id),
            parentMatrix: multiplyMatrices(matrix, createTranslation(x, 0)),
            pageIndex,
          },
        ]
      : [];
  });
  const addClippedItems = (item) => [
    item,
    ...(clippedIds.get(item.layer.id) ?? []).map((id) => ({
      ...item,
      layer: document.layers.get(id),
    })),
  ];
  return [...masterItems.flatMap(addClippedItems), ...items];
}

function writeGuides(
  {context: {document}, matrix: [scaleX, , , scaleY]},
  page,
) {
  return [...document.guides.values()]
    .filter(({pageId}) => pageId === page.id)
    .map(({axis, position}) =>
      axis === 'x'
        ? {direction: 'vertical', location: position * scaleX}
        : {direction: 'horizontal', location: position * scaleY},
    );
}

export async function exportDocument(request) {
  const {
    context: {document},
    regions: [region],
    output,
    signal,
    onProgress,
  } = request;
  const page = document.pages[region.pageIndex];
  const exporter = await createExporter(request);
  const items = listPageItems(exporter, page);
  const layerCount = items.flatMap(({layer}) =>
    getSubtreeIds(document, layer.id),
  ).length;
  let finishedCount = 0;
  function finishLayer() {
    finishedCount += 1;
    onProgress((LAYER_PROGRESS_RATIO * finishedCount) / layerCount);
  }
  const records = await runTask(
    writeLayers({...exporter, finishLayer}, items),
    signal,
  );
  const composite = await encodeComposite(exporter, region);
  await writePsdFile(
    exporter,
    {records, guides: writeGuides(exporter, page), composite},
    output,
  );
  if ([...document.swatches.values()].some(({isSpot}) => isSpot))
    exporter.addReportEntry(MESSAGES.spotColors);
  return {report: exporter.report};
}
