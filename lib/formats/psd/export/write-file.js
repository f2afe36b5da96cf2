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
const SECTIONS_BEFORE_COMPOSITE = 3;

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
  const renderInks =
    isCmyk &&
    (await createInkRenderer(context, region, {
      size: toRect(canvasBounds),
      signal,
    }));
  const [red, green, blue, alpha, ...inks] = await runTask(
    encodePlanes(canvasBounds, function* renderImages(bounds) {
      const pixels = yield* renderMattedTile(exporter, bounds);
      return isCmyk
        ? [pixels, invertInks(yield* renderInks(bounds))]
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
  let end = HEADER_BYTE_SIZE;
  for (let section = 0; section < SECTIONS_BEFORE_COMPOSITE; section += 1)
    end += 4 + view.getUint32(end);
  return bytes.subarray(0, end);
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
