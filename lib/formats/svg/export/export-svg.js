import {clampNumber, convertFromPixels, toRect} from '../../../geometry';
import {
  createElement,
  createImageElement,
  formatMatrix,
  formatNumber,
  serializeElement,
} from './markup';
import {SvgExporter} from './svg-exporter';

// Rasterized layers of a small page get more pixels, because an SVG is often shown enlarged.
const TARGET_RASTER_SIZE = 2048;
const MAX_RASTER_SCALE = 4;

function getRootAttributes({unit, dpi}, {width, height}, scale) {
  const formatSize = (pixels) =>
    `${formatNumber(convertFromPixels(pixels * scale, unit, dpi))}${unit === 'px' ? '' : unit}`;
  return {
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
    width: formatSize(width),
    height: formatSize(height),
    viewBox: `0 0 ${formatNumber(width)} ${formatNumber(height)}`,
  };
}

export async function exportDocument({
  context,
  regions: [region],
  options,
  output,
  signal,
  onProgress,
}) {
  const {document} = context;
  const page = toRect(region.bounds);
  const scale = clampNumber(
    Math.floor(TARGET_RASTER_SIZE / Math.max(page.width, page.height)),
    1,
    MAX_RASTER_SCALE,
  );
  const exporter = new SvgExporter({
    context,
    pageIndex: region.pageIndex,
    options,
    scale,
    signal,
  });
  const {backdrop, items} = await exporter.rasterizer.splitRegion(region);
  const elements = backdrop ? [createImageElement(backdrop)] : [];
  for (const [index, {layer, parentMatrix}] of items.entries()) {
    const layerElements = await exporter.writeLayers([layer]);
    const transform = formatMatrix(parentMatrix);
    elements.push(
      ...(transform
        ? [createElement('g', {transform}, layerElements)]
        : layerElements),
    );
    onProgress((index + 1) / items.length);
  }
  if (exporter.definitions.length > 0)
    elements.unshift(createElement('defs', {}, exporter.definitions));
  const markup = serializeElement(
    createElement(
      'svg',
      getRootAttributes(document, page, options.scale),
      elements,
    ),
  );
  await output.write(
    new TextEncoder().encode(
      `<?xml version="1.0" encoding="UTF-8"?>\n${markup}`,
    ),
  );
  return {report: exporter.rasterizer.report};
}
