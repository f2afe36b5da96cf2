import {createColorTransforms} from '../color';
import {convertToPixels} from '../geometry';
import {RenderContext, getTextEngine} from '../render';
import {
  CancellationError,
  createId,
  runTask,
  throwIfCancelled,
} from '../runtime';
import {
  TEMPORARY_DIRECTORY,
  assertFreeSpace,
  loadChosenProfile,
} from '../storage';
import {
  assertExportOptions,
  getDefaultExportOptions,
  getExportFormat,
  resolveExportOptions,
} from './export-options';
import {
  getPageIndexes,
  listExportRegions,
  omitUnselectedLayers,
} from './export-regions';
import {createSafeFileName} from './common/file-names';
import {createZipWriter} from './common/zip-writer';

const PREFLIGHT_PROGRESS_RATIO = 0.3;

/** Writes one file per page into a ZIP archive, for a format that holds a single page. */
async function exportPageArchive(
  exportDocument,
  extension,
  {regions, output, onProgress, ...request},
) {
  const zipWriter = createZipWriter(output);
  const report = [];
  for (const [index, region] of regions.entries()) {
    const result = await zipWriter.addEntry(
      `Page ${String(region.pageIndex + 1).padStart(3, '0')}.${extension}`,
      (entryOutput) =>
        exportDocument({
          ...request,
          regions: [region],
          pageIndexes: [region.pageIndex],
          output: entryOutput,
          onProgress: (ratio) => onProgress((index + ratio) / regions.length),
        }),
    );
    report.push(...result.report);
  }
  await zipWriter.finishArchive();
  return {report};
}

/** Resolves to a context whose document has the selection, bleed and press profile of `options`. */
async function createExportContext({services, document, assetStore}, options) {
  const {layerIds, isPrint, profile, bleedMm} = options;
  const iccProfile = isPrint ? profile : document.iccProfile;
  const pressProfile = await loadChosenProfile(
    {services, assetStore},
    document,
    iccProfile,
  );
  const bleed = convertToPixels(bleedMm, 'mm', document.dpi);
  return new RenderContext({
    services,
    assetStore,
    colorTransforms: createColorTransforms(pressProfile, document),
    document: {
      ...(layerIds ? omitUnselectedLayers(document, layerIds) : document),
      iccProfile,
      pages: document.pages.map((page) =>
        page.bleed < bleed ? {...page, bleed} : page,
      ),
    },
  });
}

/** A task that lays out the text whose bounds depend on its layout, so that the scene knows them. */
function* layOutSizedText(context) {
  for (const {id, type, params, payload} of context.document.layers.values()) {
    const isLaidOut =
      type === 'text' && !params.fallbackAssetId && !payload?.importedGlyphRuns;
    if (isLaidOut && (params.sizing !== 'fixed' || params.path)) {
      yield* getTextEngine(context).layOutFrame(id);
      yield;
    }
  }
}

async function confirmPreflight(request, confirmFindings) {
  const {runPreflight} = await import('./preflight/run-preflight');
  const findings = await runPreflight(request);
  if (findings.length > 0 && !(await confirmFindings(findings)))
    throw new CancellationError();
}

async function writeExport(format, request) {
  const {document, fileSystem} = request.context;
  const isArchive = format.exporter.isSinglePage && request.regions.length > 1;
  const [extension] = format.extensions;
  const fileName = createSafeFileName(
    document.name,
    isArchive ? 'zip' : extension,
  );
  const directory = `${TEMPORARY_DIRECTORY}/${createId()}`;
  const path = `${directory}/${fileName}`;
  const {exportDocument} = await format.exporter.load();
  try {
    await fileSystem.makeDirectory(directory);
    const output = {write: (bytes) => fileSystem.appendBytes(path, bytes)};
    const {report} = await (isArchive
      ? exportPageArchive(exportDocument, extension, {...request, output})
      : exportDocument({...request, output}));
    throwIfCancelled(request.signal);
    return {
      path,
      fileName,
      mimeType: isArchive ? 'application/zip' : format.mimeType,
      byteSize: await fileSystem.getByteSize(path),
      report,
    };
  } catch (error) {
    await fileSystem.remove(directory);
    throw error;
  }
}

/**
 * Exports a document to a file in a temporary directory of its own, and resolves to `{path,
 * fileName, mimeType, byteSize, report}`. A failed or cancelled export leaves no file.
 * With `confirmFindings(findings)`, a print export is preflighted, and goes on if that resolves to true.
 * `textEngine` is that of the open document, whose layouts are then not computed again.
 */
export async function exportFile({
  services,
  document,
  assetStore,
  options: partialOptions,
  signal,
  onProgress = () => {},
  confirmFindings,
  textEngine,
}) {
  const options = resolveExportOptions(document, {
    ...getDefaultExportOptions(document),
    ...partialOptions,
  });
  assertExportOptions(document, options);
  const format = getExportFormat(options);
  const context = await createExportContext(
    {services, document, assetStore},
    options,
  );
  try {
    if (textEngine) getTextEngine(context).reuseLayouts(textEngine);
    if (!format.isNative) await runTask(layOutSizedText(context), signal);
    const regions = await listExportRegions(context, options, signal);
    const pageIndexes = options.layerIds
      ? [regions[0].pageIndex]
      : getPageIndexes(document, options);
    await assertFreeSpace(
      services.fileSystem,
      format.exporter.estimateByteSize({
        document,
        regions,
        pageIndexes,
        options,
      }),
      'export this document',
    );
    const request = {context, regions, pageIndexes, options, signal};
    const hasPreflight = options.isPrint && Boolean(confirmFindings);
    const startRatio = hasPreflight ? PREFLIGHT_PROGRESS_RATIO : 0;
    if (hasPreflight) {
      await confirmPreflight(
        {...request, onProgress: (ratio) => onProgress(ratio * startRatio)},
        confirmFindings,
      );
    }
    return await writeExport(format, {
      ...request,
      onProgress: (ratio) => onProgress(startRatio + ratio * (1 - startRatio)),
    });
  } finally {
    context.dispose();
  }
}
