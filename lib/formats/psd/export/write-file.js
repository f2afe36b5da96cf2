import {writePsdUint8Array} from 'ag-psd';

import {RGB_SPACES, writeDisplayProfile} from '../../../color';
import {toRect} from '../../../geometry';
import {BlendMode, compositeRegion, readImagePixels} from '../../../render';
import {createDataView, runTask} from '../../../runtime';
import {createInkRenderer} from '../../tiff/export/render-inks';
import {
  COLOR_MODES,
  COMPRESSIONS,
  HEADER_BYTE_SIZE,
  HEADER_OFFSETS,
} from '../records';
import {encodePlanes, isPlaneOpaque} from './encode-planes';

const WHITE = Float32Array.of(1, 1, 1, 1);
// After the header, each section but the last starts with its length.
const SECTION_INDEXES = {layers: 2, composite: 3};
const DERIVED_PIXELS_FLAG = 0x10;

/** A task that returns the RGBA bytes of the flattened page. A PSD stores its colors as they look on white. */
function* renderMattedTile({context, spread, matrix}, bounds) {
  const {width, height} = toRect(bounds);
  const target = yield* compositeRegion(context, {spread, matrix, bounds});
  if (!target)
    return new Uint8Array(new Int32Array(width * height).fill(0xffffff).buffer);
  try {
    const readPixels = () =>
      readImagePixels(target.scope.add(target.readImage()));
    const pixels = readPixels();
    target.getCanvas().drawColor(WHITE, BlendMode.DstOver);
    const mattedPixels = readPixels();
    for (let offset = 3; offset < pixels.length; offset += 4)
      mattedPixels[offset] = pixels[offset];
    return mattedPixels;
  } finally {
    target.dispose();
  }
}

function invertInks(inks) {
  const words = new Int32Array(inks.buffer);
  for (let index = 0; index < words.length; index += 1)
    words[index] = ~words[index];
  return inks;
}

/** Resolves to `{planes, hasAlpha}` of the flattened page, with the EncodedPlanes in the order of the file. */
export async function encodeComposite(exporter, region) {
  const {context, canvasBounds, isCmyk, signal} = exporter;
  const inkRenderer =
    isCmyk &&
    (await createInkRenderer(context, region, {
      size: toRect(canvasBounds),
      signal,
    }));
  const [red, green, blue, alpha, ...inks] = await runTask(
    encodePlanes(canvasBounds, function* renderImages(bounds) {
      const pixels = yield* renderMattedTile(exporter, bounds);
      return isCmyk
        ? [pixels, invertInks(yield* inkRenderer.renderInks(bounds))]
        : [pixels];
    }),
    signal,
  );
  const colors = isCmyk ? inks : [red, green, blue];
  const hasAlpha = !isPlaneOpaque(alpha);
  return {planes: hasAlpha ? [...colors, alpha] : colors, hasAlpha};
}

/** Returns `record` with its paths in widths and heights of the canvas, as the file stores them. */
function normalizePaths(record, size) {
  const {vectorMask, children} = record;
  const normalizeKnot = (knot) => ({
    ...knot,
    points: knot.points.map(
      (value, index) => value / (index % 2 ? size.height : size.width),
    ),
  });
  return {
    ...record,
    children: children?.map((child) => normalizePaths(child, size)),
    vectorMask: vectorMask && {
      ...vectorMask,
      paths: vectorMask.paths.map((path) => ({
        ...path,
        knots: path.knots.map(normalizeKnot),
      })),
    },
  };
}

function createImageResources({context, isCmyk, dpi}, guides) {
  return {
    iccProfile: isCmyk
      ? context.colorTransforms.pressProfile.bytes
      : writeDisplayProfile(RGB_SPACES.srgb),
    resolutionInfo: {
      horizontalResolution: dpi,
      horizontalResolutionUnit: 'PPI',
      widthUnit: 'Inches',
      verticalResolution: dpi,
      verticalResolutionUnit: 'PPI',
      heightUnit: 'Inches',
    },
    gridAndGuidesInformation: {guides},
    versionInfo: {
      hasRealMergedData: true,
      writerName: 'Deckle',
      readerName: 'Deckle',
      fileVersion: 1,
    },
  };
}

function getSectionOffset(view, sectionIndex) {
  let offset = HEADER_BYTE_SIZE;
  for (let index = 0; index < sectionIndex; index += 1)
    offset += 4 + view.getUint32(offset);
  return offset;
}

/** Returns records in the order of the file, where a group stands both before and after its children. */
function flattenRecords(records) {
  return records.flatMap((record) =>
    record.children
      ? [record, ...flattenRecords(record.children), record]
      : [record],
  );
}

/** ag-psd marks the pixels of any layer with a vector mask as derived, so readers would take it for a shape. */
function clearDerivedPixelFlags(view, records) {
  // Two lengths and the layer count precede the records.
  let offset = getSectionOffset(view, SECTION_INDEXES.layers) + 10;
  flattenRecords(records).forEach(({vectorFill, adjustment, children}) => {
    const channelCount = view.getUint16(offset + 16);
    const flagsOffset = offset + 28 + 6 * channelCount;
    if (!vectorFill && !adjustment && !children)
      view.setUint8(
        flagsOffset,
        view.getUint8(flagsOffset) & ~DERIVED_PIXELS_FLAG,
      );
    const extraByteSize = view.getUint32(flagsOffset + 2);
    offset = flagsOffset + 6 + extraByteSize;
  });
}

/**
 * Returns the file up to its composite. ag-psd takes a composite only as one RGBA image, which it
 * converts to CMYK without the profile. So it writes a canvas of one pixel, and the size is set after.
 */
function encodeStructure(exporter, {records, guides, composite}) {
  const size = toRect(exporter.canvasBounds);
  const artboardCount = records.filter(({artboard}) => artboard).length;
  const bytes = writePsdUint8Array({
    width: 1,
    height: 1,
    imageData: {
      width: 1,
      height: 1,
      data: Uint8Array.of(0, 0, 0, composite.hasAlpha ? 0 : 255),
    },
    colorMode: exporter.isCmyk ? COLOR_MODES.cmyk : COLOR_MODES.rgb,
    imageResources: createImageResources(exporter, guides),
    artboards: artboardCount > 0 ? {count: artboardCount} : undefined,
    children: records.map((record) => normalizePaths(record, size)),
  });
  const view = createDataView(bytes);
  view.setUint32(HEADER_OFFSETS.width, size.width);
  view.setUint32(HEADER_OFFSETS.height, size.height);
  clearDerivedPixelFlags(view, records);
  return bytes.subarray(0, getSectionOffset(view, SECTION_INDEXES.composite));
}

/** `content` is `{records, guides, composite}`. */
export async function writePsdFile(exporter, content, output) {
  const {planes} = content.composite;
  await output.write(encodeStructure(exporter, content));
  const compositeParts = [
    Uint8Array.of(0, COMPRESSIONS.packBits),
    ...planes.map(({rowLengths}) => rowLengths),
    ...planes.flatMap(({bands}) => bands),
  ];
  for (const part of compositeParts) await output.write(part);
}
