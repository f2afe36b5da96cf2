import {createTranslation} from '../../geometry';
import {getBaseState} from '../drafts';
import {createFragment, insertFragment, renewFragmentIds} from '../fragments';
import {getChildIds} from '../layer-tree';
import {createPage} from '../schema';
import {isLeftPage, locatePage} from '../spreads';
import {clearPages, getMasterSideId, mirrorMargins} from './pages';

// `masterPageId` is either page of a master spread.

function getSpreadPageIds(document, pageId) {
  return locatePage(document, pageId).spread.pages.map(({page}) => page.id);
}

/** Adds an empty master with the setup of the first page. With facing pages, it has two sides. */
export function addMaster(draft, {masterPageId, name}) {
  const {width, height, bleed, margins, columnCount, columnGutter} =
    getBaseState(draft).pages[0];
  const fields = {
    name,
    masterSpreadId: masterPageId,
    width,
    height,
    bleed,
    margins,
    columnCount,
    columnGutter,
  };
  if (draft.facingPages) {
    draft.masterPages.push(
      createPage({
        ...fields,
        id: masterPageId,
        margins: mirrorMargins(margins),
      }),
      createPage(fields),
    );
  } else {
    draft.masterPages.push(createPage({...fields, id: masterPageId}));
  }
}

/** Gives each page the matching side of a master. A null `masterPageId` removes their master. */
export function applyMaster(draft, {pageIndexes, masterPageId}) {
  pageIndexes.forEach((pageIndex) => {
    const page = draft.pages[pageIndex];
    const sideId = getMasterSideId(
      draft,
      masterPageId,
      isLeftPage(draft, pageIndex),
    );
    if (page.masterPageId !== sideId)
      Object.assign(page, {masterPageId: sideId, hiddenMasterLayerIds: []});
  });
}

export function deleteMaster(draft, {masterPageId}) {
  const {pages, masterPages} = getBaseState(draft);
  const pageIds = getSpreadPageIds(draft, masterPageId);
  clearPages(draft, {pageIds});
  applyMaster(draft, {
    pageIndexes: [...pages.keys()].filter((index) =>
      pageIds.includes(pages[index].masterPageId),
    ),
    masterPageId: null,
  });
  draft.masterPages = masterPages.filter(({id}) => !pageIds.includes(id));
}

/** Returns the top-level layers of its master that a page shows. */
export function getShownMasterLayerIds(
  document,
  {masterPageId, hiddenMasterLayerIds},
) {
  return getChildIds(document, masterPageId).filter(
    (id) => !hiddenMasterLayerIds.includes(id),
  );
}

/** Replaces the master layers that a page shows by copies of its own, below its other layers. */
export function overrideMasterLayers(draft, {pageIndex}) {
  const document = getBaseState(draft);
  const page = document.pages[pageIndex];
  const layerIds = getShownMasterLayerIds(document, page);
  insertFragment(draft, {
    fragment: renewFragmentIds(createFragment(document, layerIds)),
    position: {pageId: page.id, index: 0},
    matrix: createTranslation(
      locatePage(document, page.id).x -
        locatePage(document, page.masterPageId).x,
      0,
    ),
  });
  draft.pages[pageIndex].hiddenMasterLayerIds.push(...layerIds);
}
