import {createColorTransforms, loadBundledProfile} from '../../../color';
import {createDocument, createImageLayer} from '../../../document';
import {createBounds} from '../../../geometry';
import {createId, createTimeSlicer} from '../../../runtime';
import {listFontFaces} from '../../../text';
import {adoptPressProfile} from '../../common/embedded-profile';
import {appendNode, createLayerNode} from '../../common/layer-nodes';
import {COLOR_MODES} from '../records';
import {createColorReader, findSourceProfile, getProfileBytes} from './colors';
import {MESSAGES} from './messages';
import {getColorSpace, getCompositeImage} from './planar-images';
import {readPsdFile} from './read-file';
import {readLayers} from './read-layers';
import {storePlanarImage} from './store-image';

/**
 * The state of one import, with the `services`, `assetStore` and `signal` of its request.
 * @typedef {object} Conversion
 * @property {object} psd The file as ag-psd gives it.
 * @property {object} document The document under construction.
 * @property {(color: object) => Color} readColor
 * @property {(message: string, layerId?: string) => void} addReportEntry The default is the layer that is being read.
 * @property {(pixelCount: number) => void} advanceProgress
 */

const DEFAULT_DPI = 72;
const READING_PROGRESS_RATIO = 0.1;
// Converting a layer takes about as long as decoding this many pixels.
const PIXELS_PER_RECORD = 10000;
const CONVERTED_MODE_LABELS = {
  [COLOR_MODES.bitmap]: 'bitmap',
  [COLOR_MODES.gray]: 'grayscale',
  [COLOR_MODES.indexed]: 'indexed',
  [COLOR_MODES.multichannel]: 'multichannel',
  [COLOR_MODES.lab]: 'Lab',
};

function createEmptyDocument({width, height, colorMode, imageResources}) {
  const dpi = Math.round(imageResources.resolutionInfo?.horizontalResolution);
  const document = createDocument({
    width,
    height,
    dpi: dpi > 0 ? dpi : DEFAULT_DPI,
    colorMode: colorMode === COLOR_MODES.cmyk ? 'CMYK' : 'RGB',
  });
  imageResources.gridAndGuidesInformation?.guides?.forEach(
    ({direction, location}) => {
      const id = createId();
      document.guides.set(id, {
        id,
        pageId: document.pages[0].id,
        axis: direction === 'vertical' ? 'x' : 'y',
        position: location,
      });
    },
  );
  return document;
}

/** Returns what the report says about the file as a whole. */
function listFileMessages({
  psd: {bitsPerChannel, colorMode, imageResources, hasShapeBurst},
  profileBytes,
}) {
  const {alphaIdentifiers, savedPaths, layerComps} = imageResources;
  const profile = findSourceProfile(profileBytes, 'rgb');
  return [
    bitsPerChannel > 8 && MESSAGES.bitDepth(bitsPerChannel),
    colorMode in CONVERTED_MODE_LABELS &&
      MESSAGES.colorMode(CONVERTED_MODE_LABELS[colorMode]),
    colorMode === COLOR_MODES.duotone && MESSAGES.duotone,
    profile && MESSAGES.profile(profile.description),
    // The transparency of the composite has the identifier 0.
    alphaIdentifiers?.some((id) => id !== 0) && MESSAGES.extraChannels,
    savedPaths?.length > 0 && MESSAGES.savedPaths,
    layerComps?.list.length > 0 && MESSAGES.layerComps,
    hasShapeBurst && MESSAGES.shapeBurst,
  ].filter(Boolean);
}

async function createConversion(request, {psd, recordCount, pixelCount}) {
  const {services, assetStore, signal, options, onProgress} = request;
  const document = createEmptyDocument(psd);
  const space = getColorSpace(psd);
  const profileBytes = getProfileBytes(psd);
  const pressProfile =
    (await adoptPressProfile(request, document, profileBytes)) ??
    (await loadBundledProfile(services.loadBundledAsset));
  const reportEntries = new Map();
  const yieldIfDue = createTimeSlicer(signal);
  const progressPerPixel =
    (1 - READING_PROGRESS_RATIO) /
    (pixelCount + PIXELS_PER_RECORD * recordCount);
  let progress = READING_PROGRESS_RATIO;
  function advanceProgress(count) {
    const previousPercentage = Math.floor(100 * progress);
    progress += count * progressPerPixel;
    if (Math.floor(100 * progress) > previousPercentage)
      onProgress(Math.min(1, progress));
  }
  return {
    services,
    assetStore,
    signal,
    defersPyramid: options.defersPyramid,
    psd,
    document,
    pageBounds: createBounds(0, 0, psd.width, psd.height),
    space,
    blendsInSrgb:
      ['rgb', 'gray'].includes(space) &&
      psd.bitsPerChannel < 32 &&
      !findSourceProfile(profileBytes, space),
    profileBytes,
    colorTransforms: createColorTransforms(pressProfile, document),
    readColor: createColorReader(profileBytes),
    fontFaces: listFontFaces(document, services),
    reportEntries,
    addReportEntry: (message, layerId) =>
      reportEntries.set(`${layerId}/${message}`, {message, layerId}),
    advanceProgress,
    finishLayer() {
      advanceProgress(PIXELS_PER_RECORD);
      return yieldIfDue();
    },
  };
}

/** A file without layers is only its composite, which is imported as any other image is. */
async function readFlattenedImage(conversion) {
  const pixels = await storePlanarImage(
    conversion,
    getCompositeImage(conversion.psd),
  );
  return createLayerNode(createImageLayer({...pixels, name: 'Background'}));
}

export async function importDocument(request) {
  const file = await readPsdFile(request, (ratio) =>
    request.onProgress(ratio * READING_PROGRESS_RATIO),
  );
  const conversion = await createConversion(request, file);
  const {psd, document, reportEntries} = conversion;
  const nodes =
    psd.children.length > 0
      ? await readLayers(conversion, psd.children)
      : [await readFlattenedImage(conversion)];
  nodes.forEach((node) => appendNode(document, node));
  return {
    document,
    report: [
      ...listFileMessages(conversion).map((message) => ({message})),
      ...reportEntries.values(),
    ],
  };
}
