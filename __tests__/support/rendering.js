import {createNodeServices} from '../../dev/stand-ins/node-services';
import {getPageBounds, locatePage} from '../../lib/document';
import {createRenderContext, renderSpreadImage} from '../../lib/render';
import {AssetStore} from '../../lib/storage';
import {takePixels} from './pixels';

/** Renders a page with empty caches. A document with assets needs its `services` and `assetStore`. */
export async function renderPage(
  document,
  {services: givenServices, assetStore, pageIndex = 0, ...options} = {},
) {
  const services = givenServices ?? (await createNodeServices());
  const context = await createRenderContext({
    services,
    document,
    assetStore: assetStore ?? new AssetStore(services.fileSystem, 'test'),
  });
  const location = locatePage(document, document.pages[pageIndex].id);
  const image = await renderSpreadImage(context, {
    spread: location.spread,
    bounds: getPageBounds(location),
    ...options,
  });
  context.dispose();
  return takePixels(image);
}

export async function renderCenterPixel(document, options) {
  const {width, height, getPixel} = await renderPage(document, options);
  return getPixel(width >> 1, height >> 1);
}
