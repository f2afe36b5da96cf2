import {
  addMaster,
  applyMaster,
  createDuplicatePageRecipes,
  getChildIds,
  getMasterSpreads,
  insertPage,
  locatePage,
  movePage,
} from '../../../document';
import {useEditorState} from '../../../editor';
import {createShownFragment} from '../../../editor/text';
import {createId, createRange} from '../../../runtime';

/** Returns the committed `document`, with the `page`, `pageIndex` and `spread` of the active page. */
export function useActivePage() {
  const [document, activePageId] = useEditorState((state) => [
    state.document,
    state.activePageId,
  ]);
  return {document, ...locatePage(document, activePageId)};
}

export function addPageAfter(editor, pageIndex) {
  const pageId = createId();
  if (
    editor.execute('Add page', (draft) =>
      insertPage(draft, {pageIndex, pageId}),
    )
  )
    editor.viewport.showPage(pageId);
}

export function duplicatePage(editor, pageIndex) {
  const document = editor.getDocument();
  const pageId = createId();
  const fragment = createShownFragment(
    editor,
    getChildIds(document, document.pages[pageIndex].id),
  );
  if (
    editor.execute(
      'Duplicate page',
      ...createDuplicatePageRecipes(document, {pageIndex, pageId, fragment}),
    )
  )
    editor.viewport.showPage(pageId);
}

export function reorderPage(editor, pageIndex, targetIndex) {
  if (pageIndex === targetIndex) return;
  editor.execute('Move page', (draft) =>
    movePage(draft, {pageIndex, targetIndex}),
  );
  editor.viewport.fitSpread();
}

export function editMaster(editor, masterPageId) {
  editor.closePanel();
  editor.viewport.showPage(masterPageId);
}

/** Adds a master and shows it. The first master of a document is applied to all of its pages. */
export function createMaster(editor) {
  const document = editor.getDocument();
  const names = getMasterSpreads(document).map(({pages}) => pages[0].page.name);
  const name = createRange(1, names.length + 2)
    .map((number) => `Master ${number}`)
    .find((candidate) => !names.includes(candidate));
  const masterPageId = createId();
  editor.execute(
    'New master',
    (draft) => addMaster(draft, {masterPageId, name}),
    (draft) =>
      applyMaster(draft, {
        masterPageId,
        pageIndexes: names.length === 0 ? [...document.pages.keys()] : [],
      }),
  );
  editMaster(editor, masterPageId);
}

/** Returns from a master to the first page that uses it. */
export function leaveMaster(editor) {
  const {pages} = editor.getDocument();
  const sideIds = editor.getActiveSpread().pages.map(({page}) => page.id);
  editor.viewport.showPage(
    (pages.find(({masterPageId}) => sideIds.includes(masterPageId)) ?? pages[0])
      .id,
  );
}
