import {createMosaic, writeDng} from '../../dev/fixtures/raw';
import {importBytes} from './imports';

export const RAMP = createMosaic(
  64,
  4,
  (x, y, channel) => 100 + 4 * x + 20 * y + 50 * channel,
);

export const NO_DETAIL = {sharpening: 0, colorNoise: 0};

export function createFlatDng(levels, tags) {
  return writeDng(
    createMosaic(32, 32, (x, y, channel) => levels[channel]),
    {},
    tags,
  );
}

export async function developFile(bytes, settings, options) {
  const {document, render} = await importBytes(bytes);
  const [layer] = document.layers.values();
  layer.params.settings = {...layer.params.settings, ...NO_DETAIL, ...settings};
  return render({
    ...options,
    clippingLayerId: options?.showsClipping && layer.id,
  });
}

export async function developColor(levels, settings, tags, options) {
  return (await developFile(createFlatDng(levels, tags), settings, options))
    .getPixel(16, 16)
    .slice(0, 3);
}
