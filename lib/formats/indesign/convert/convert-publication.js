import {MAX_PAGE_SIZE_PX, createDocument} from '../../../document';
import {convertToPixels} from '../../../geometry';
import {listMissingFonts} from '../../../text';
import {MESSAGES} from '../messages';
import {assertValid} from '../publication';
import {fillStories} from './anchors';
import {addSwatches} from './colors';
import {Conversion} from './conversion';
import {addPages, getPageSize} from './pages';
import {addSpreadItems} from './spread-items';
import {getTextFormats} from './text-formats';

const PRINT_DPI = 300;
const SCREEN_DPI = 72;
const ITEM_PROGRESS_RATIO = 0.6;

function createEmptyDocument({setup, spreads, masterSpreads}) {
  const sizes = [...spreads, ...masterSpreads].flatMap(({pages}) =>
    pages.map(getPageSize),
  );
  const fitsAtDpi = (dpi) =>
    sizes.every(
      ({width, height}) =>
        convertToPixels(Math.max(width, height), 'pt', dpi) <= MAX_PAGE_SIZE_PX,
    );
  assertValid(
    spreads.some(({pages}) => pages.length > 0),
    'document has no page',
  );
  assertValid(
    fitsAtDpi(SCREEN_DPI) &&
      sizes.every(({width, height}) => width >= 1 && height >= 1),
    'a page size is out of range',
  );
  const isInPixels = setup.unit === 'px';
  return createDocument({
    ...sizes[0],
    unit: setup.unit,
    dpi:
      setup.isForPrint && !isInPixels && fitsAtDpi(PRINT_DPI)
        ? PRINT_DPI
        : SCREEN_DPI,
    colorMode: setup.isForPrint ? 'CMYK' : 'RGB',
    facingPages: setup.hasFacingPages,
  });
}

function reportMissingFonts(conversion) {
  const {usedFamilies} = getTextFormats(conversion);
  listMissingFonts(conversion.document, conversion.request.services)
    .filter(({fontFamily}) => usedFamilies.has(fontFamily))
    .forEach((font) => conversion.addReportEntry(MESSAGES.missingFont(font)));
}

async function fillDocument(conversion) {
  const {publication, document, request} = conversion;
  const {fontAssets = [], onProgress} = request;
  publication.messages.forEach((message) => conversion.addReportEntry(message));
  fontAssets.forEach((asset) => document.assets.set(asset.id, asset));
  addSwatches(conversion);
  getTextFormats(conversion).addStyles();
  await addSpreadItems(conversion, addPages(conversion), (ratio) =>
    onProgress(ratio * ITEM_PROGRESS_RATIO),
  );
  await fillStories(conversion, (ratio) =>
    onProgress(ITEM_PROGRESS_RATIO + ratio * (1 - ITEM_PROGRESS_RATIO)),
  );
  reportMissingFonts(conversion);
}

/**
 * Resolves to `{document, report}`. For a package, `request` also has its `fontAssets`, and
 * `extractLink(linkName)`, which resolves to a stored asset or to null.
 */
export async function convertPublication(publication, request) {
  const document = createEmptyDocument(publication);
  const conversion = new Conversion(publication, document, request);
  await fillDocument(conversion).finally(() => conversion.resources.dispose());
  return {document, report: [...conversion.reportEntries.values()]};
}
