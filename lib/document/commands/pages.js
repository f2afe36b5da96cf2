import {createTranslation} from '../../geometry';
import {UserError, createId} from '../../runtime';
import {getBaseState} from '../drafts';
import {createFragment, insertFragment, renewFragmentIds} from '../fragments';
import {getChildIds} from '../layer-tree';
import {assertPageCount} from '../limits';
import {isLeftPage, locatePage} from '../spreads';
import {deleteLayers} from './layers';

/** Returns whether a page or master page is to the left of a spine. */
export function isLeftOfSpine(document, pageId) {
  const {pageIndex, spread} = locatePage(document, pageId);
  return spread.isMaster
    ? spread.pages.length > 1 && spread.id === pageId
    : isLeftPage(document, pageIndex);
}

export function mirrorMargins(margins) {
  return {...margins, left: margins.right, right: margins.left};
}

/** Returns the id of the left or right page of the master spread that holds `masterPageId`, or null. */
export function getMasterSideId(document, masterPageId, isLeft) {
  const pages = locatePage(document, masterPageId)?.spread.pages;
  return pages ? pages.at(isLeft ? 0 : -1).page.id : null;
}

/**
 * Replaces the pages by `entries` of `{page, wasLeft}`. A page that moves to the other side of the
 * spine mirrors its margins, and takes that side of its master.
 */
function arrangePages(draft, entries) {
  assertPageCount(entries.length);
  draft.pages = entries.map(({page, wasLeft}, pageIndex) =>
    wasLeft === isLeftPage(draft, pageIndex)
      ? page
      : {
          ...page,
          margins: mirrorMargins(page.margins),
          masterPageId: getMasterSideId(draft, page.masterPageId, !wasLeft),
        },
  );
}

function listPageEntries(draft) {
  const document = getBaseState(draft);
  return document.pages.map((page, pageIndex) => ({
    page,
    wasLeft: isLeftPage(document, pageIndex),
  }));
}

/** Inserts an empty page for each of `pageIds` after `pageIndex`, with the same size, margins and master. */
export function insertPages(draft, {pageIndex, pageIds}) {
  const entries = listPageEntries(draft);
  const {page, wasLeft} = entries[pageIndex];
  entries.splice(
    pageIndex + 1,
    0,
    ...pageIds.map((id) => ({
      page: {...page, id, hiddenMasterLayerIds: [], section: null},
      wasLeft,
    })),
  );
  arrangePages(draft, entries);
}

export function insertPage(draft, {pageIndex, pageId = createId()}) {
  insertPages(draft, {pageIndex, pageIds: [pageId]});
}

/** Returns the recipes that copy a page to the new page `pageId` after it. `fragment` holds its layers. */
export function createDuplicatePageRecipes(
  document,
  {
    pageIndex,
    pageId,
    fragment = createFragment(
      document,
      getChildIds(document, document.pages[pageIndex].id),
    ),
  },
) {
  const source = locatePage(document, document.pages[pageIndex].id);
  function copyContent(draft) {
    draft.pages[pageIndex + 1].hiddenMasterLayerIds =
      source.page.hiddenMasterLayerIds;
    insertFragment(draft, {
      fragment: renewFragmentIds(fragment),
      position: {pageId},
      matrix: createTranslation(locatePage(draft, pageId).x - source.x, 0),
    });
    document.guides.forEach((guide) => {
      if (guide.pageId !== source.page.id) return;
      const id = createId();
      draft.guides.set(id, {...guide, id, pageId});
    });
  }
  return [(draft) => insertPage(draft, {pageIndex, pageId}), copyContent];
}

export function movePage(draft, {pageIndex, targetIndex}) {
  const entries = listPageEntries(draft);
  entries.splice(targetIndex, 0, ...entries.splice(pageIndex, 1));
  arrangePages(draft, entries);
}

/** Deletes the layers and guides of pages or master pages. */
export function clearPages(draft, {pageIds}) {
  deleteLayers(draft, {
    layerIds: pageIds.flatMap((id) => getChildIds(draft, id)),
  });
  getBaseState(draft).guides.forEach(({id, pageId}) => {
    if (pageIds.includes(pageId)) draft.guides.delete(id);
  });
}

export function deletePage(draft, {pageIndex}) {
  const entries = listPageEntries(draft);
  if (entries.length === 1)
    throw new UserError('A document needs at least one page.');
  const [{page}] = entries.splice(pageIndex, 1);
  const nextEntry = entries[pageIndex];
  if (page.section && nextEntry && !nextEntry.page.section)
    nextEntry.page = {...nextEntry.page, section: page.section};
  clearPages(draft, {pageIds: [page.id]});
  arrangePages(draft, entries);
}

export function setFacingPages(draft, {facingPages}) {
  draft.facingPages = facingPages;
  arrangePages(draft, listPageEntries(draft));
}

/** Moves every facing page to the other side of the spine if `startsOnLeftPage` changes. */
export function setFirstPageSide(draft, {startsOnLeftPage}) {
  draft.startsOnLeftPage = startsOnLeftPage;
  arrangePages(draft, listPageEntries(draft));
}

/** Sets `fields` on pages or master pages. `margins` are those of a right-hand page. */
export function updatePages(draft, {pageIds, margins, ...fields}) {
  pageIds.forEach((pageId) => {
    const {pageIndex} = locatePage(draft, pageId);
    const page =
      pageIndex < 0
        ? draft.masterPages.find(({id}) => id === pageId)
        : draft.pages[pageIndex];
    Object.assign(page, fields);
    if (margins)
      page.margins = isLeftOfSpine(draft, pageId)
        ? mirrorMargins(margins)
        : margins;
    const {top, right, bottom, left} = page.margins;
    if (
      top + bottom >= page.height ||
      left + right + (page.columnCount - 1) * page.columnGutter >= page.width
    ) {
      throw new UserError(
        'These margins and gutters leave no room on the page.',
      );
    }
  });
}
