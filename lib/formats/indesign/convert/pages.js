import {assertPageCount, createPage, createSection} from '../../../document';
import {
  clampNumber,
  getBoundsCenter,
  toRect,
  transformBounds,
} from '../../../geometry';
import {createId} from '../../../runtime';
import {MESSAGES} from '../messages';
import {assertValid} from '../publication';

/**
 * A page of the file with the document's page for it.
 * @typedef {object} PageEntry
 * @property {Page} source
 * @property {object} page
 * @property {Bounds} box In the coordinates of its spread in the file.
 * @property {SpreadEntry} spread
 * @property {PageEntry | null} master
 *
 * @typedef {{source: Spread, pages: PageEntry[], isMaster: boolean}} SpreadEntry
 */

const MAX_COLUMN_COUNT = 216;
const NUMBER_STYLES = new Map([
  ['Arabic', 'arabic'],
  ['LowerRoman', 'lowerRoman'],
  ['UpperRoman', 'upperRoman'],
  ['LowerLetters', 'lowerLetters'],
  ['UpperLetters', 'upperLetters'],
]);

export function getPageSize({transform, bounds}) {
  const {width, height} = toRect(transformBounds(transform, bounds));
  return {width, height};
}

export function scaleSides({top, right, bottom, left}, scale) {
  return {
    top: top * scale,
    right: right * scale,
    bottom: bottom * scale,
    left: left * scale,
  };
}

export function clampColumnCount(count = 1) {
  return clampNumber(Math.round(count), 1, MAX_COLUMN_COUNT);
}

/** The spine of facing pages is at x = 0. */
function isLeftOfSpine({box}) {
  return getBoundsCenter(box).x < 0;
}

/** Returns the PageEntry that is nearest to a position across its spread. */
export function findNearestPage({pages}, x) {
  const getGap = ({box}) => Math.max(box.minX - x, x - box.maxX);
  return pages.reduce((nearest, entry) =>
    getGap(entry) < getGap(nearest) ? entry : nearest,
  );
}

function createSpreadEntry({scale, publication: {setup}}, source, isMaster) {
  const spread = {source, isMaster};
  const masterFields = isMaster
    ? {name: source.name || 'Master', masterSpreadId: createId()}
    : {};
  spread.pages = source.pages.map((sourcePage) => {
    const {width, height} = getPageSize(sourcePage);
    return {
      source: sourcePage,
      page: createPage({
        width: width * scale,
        height: height * scale,
        bleed: setup.bleed * scale,
        ...masterFields,
      }),
      box: transformBounds(sourcePage.transform, sourcePage.bounds),
      spread,
      master: null,
    };
  });
  if (isMaster)
    spread.pages.sort((first, second) => first.box.minX - second.box.minX);
  return spread;
}

function findMasterPage(entry, masterSpreads, hasFacingPages) {
  const masterPages = masterSpreads.find(
    ({source}) => source.id === entry.source.masterId,
  )?.pages;
  if (!masterPages) return null;
  const {pages} = entry.spread;
  if (hasFacingPages && masterPages.length !== pages.length)
    return masterPages[isLeftOfSpine(entry) ? 0 : masterPages.length - 1];
  const index = pages.filter(({box}) => box.minX < entry.box.minX).length;
  return masterPages[index % masterPages.length];
}

/** Returns a page followed by the master pages that it is based on. */
function listMasterChain(entry) {
  const chain = [];
  for (let link = entry; link; link = link.master) {
    assertValid(
      !chain.includes(link),
      `master page ${link.source.id} is based on itself`,
    );
    chain.push(link);
  }
  return chain;
}

function applyMargins({scale}, entry) {
  const sources = listMasterChain(entry).map(({source}) => source);
  const {margins = entry.page.margins} =
    sources.find((source) => source.margins) ?? {};
  const {columnCount, columnGutter = 0} =
    sources.find((source) => source.columnCount) ?? {};
  Object.assign(entry.page, {
    margins: scaleSides(margins, scale),
    columnCount: clampColumnCount(columnCount),
    columnGutter: columnGutter * scale,
  });
}

function addGuides({document, scale}, spread) {
  spread.source.guides.forEach(({axis, position, pageId}) => {
    const crossedPages =
      axis === 'x' ? [findNearestPage(spread, position)] : spread.pages;
    const pages = pageId
      ? spread.pages.filter(({source}) => source.id === pageId)
      : crossedPages;
    pages.forEach(({page, box}) => {
      const id = createId();
      const origin = axis === 'x' ? box.minX : box.minY;
      document.guides.set(id, {
        id,
        pageId: page.id,
        axis,
        position: (position - origin) * scale,
      });
    });
  });
}

/** A conversion resource: the section marker that each page or master page shows, by its id. */
export function createSectionMarkers() {
  return new Map();
}

function addSections(conversion, pages) {
  const markers = conversion.getResource(createSectionMarkers);
  const sections = new Map(
    conversion.publication.sections.map((section) => [
      section.pageId ?? pages[0].source.id,
      section,
    ]),
  );
  let marker = '';
  pages.forEach(({source, page}) => {
    const section = sections.get(source.id);
    if (section) {
      const {startNumber, numberStyle, prefix} = section;
      if (!NUMBER_STYLES.has(numberStyle))
        conversion.addReportEntry(MESSAGES.numberStyle);
      page.section = createSection({
        startNumber: startNumber ?? (page === pages[0].page ? 1 : null),
        numberStyle: NUMBER_STYLES.get(numberStyle),
        prefix,
      });
      marker = section.marker;
    }
    markers.set(page.id, marker);
    if (!markers.has(page.masterPageId)) markers.set(page.masterPageId, marker);
  });
}

/** Sets the pages, masters, sections, guides and grid of the document. Returns every SpreadEntry, masters first. */
export function addPages(conversion) {
  const {document, publication, scale} = conversion;
  const {hasFacingPages, baselineGrid} = publication.setup;
  const createEntries = (sources, isMaster) =>
    sources
      .filter(({pages}) => pages.length > 0)
      .map((source) => createSpreadEntry(conversion, source, isMaster));
  const masterSpreads = createEntries(publication.masterSpreads, true);
  const spreads = createEntries(publication.spreads, false);
  const masterPages = masterSpreads.flatMap((spread) => spread.pages);
  const pages = spreads.flatMap((spread) => spread.pages);
  assertPageCount(Math.max(pages.length, masterPages.length));

  const allPages = [...masterPages, ...pages];
  allPages.forEach((entry) => {
    entry.master = findMasterPage(entry, masterSpreads, hasFacingPages);
  });
  allPages.forEach((entry) => applyMargins(conversion, entry));
  pages.forEach(({page, master}) => {
    page.masterPageId = master?.page.id ?? null;
  });
  addSections(conversion, pages);

  const {width, height, margins} = pages[0].page;
  Object.assign(document, {
    width,
    height,
    startsOnLeftPage: hasFacingPages && isLeftOfSpine(pages[0]),
    pages: pages.map(({page}) => page),
    masterPages: masterPages.map(({page}) => page),
    baselineGrid: {
      isVisible: false,
      start:
        baselineGrid.start * scale +
        (baselineGrid.startsAtMargin ? margins.top : 0),
      spacing: Math.max(1, baselineGrid.spacing) * scale,
    },
  });
  const allSpreads = [...masterSpreads, ...spreads];
  allSpreads.forEach((spread) => addGuides(conversion, spread));
  return allSpreads;
}
