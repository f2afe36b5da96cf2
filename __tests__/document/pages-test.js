import {
  addMaster,
  appendLayer,
  applyMaster,
  applyRecipes,
  createDuplicatePageRecipes,
  createSection,
  deleteMaster,
  deletePage,
  findTextMatches,
  getChildIds,
  getPageLabel,
  getStoryText,
  insertPage,
  movePage,
  overrideMasterLayers,
  replaceMatches,
  setFirstPageSide,
  updatePages,
} from '../../lib/document';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {createTextDocument} from '../support/text';

function applyCommands(document, ...recipes) {
  return applyRecipes(document, recipes).document;
}

/** Returns three facing pages with a master, an inside margin of 20 and an outside margin of 5. */
function createBooklet() {
  return applyCommands(
    createTestDocument([], {pageCount: 3, facingPages: true}),
    (draft) =>
      updatePages(draft, {
        pageIds: draft.pages.map(({id}) => id),
        margins: {top: 0, bottom: 0, left: 20, right: 5},
      }),
    (draft) => addMaster(draft, {masterPageId: 'left', name: 'Master'}),
    (draft) =>
      applyMaster(draft, {masterPageId: 'left', pageIndexes: [0, 1, 2]}),
  );
}

describe('facing pages', () => {
  it('keep their inside margin at the spine when a page is inserted', () => {
    const {pages} = applyCommands(createBooklet(), (draft) =>
      insertPage(draft, {pageIndex: 0}),
    );

    expect(pages.map(({margins}) => margins.left)).toEqual([20, 5, 20, 5]);
  });

  it('change sides when the document starts on a left page', () => {
    const {pages} = applyCommands(createBooklet(), (draft) =>
      setFirstPageSide(draft, {startsOnLeftPage: true}),
    );

    expect(pages.map(({margins}) => margins.left)).toEqual([5, 20, 5]);
  });

  it('take the matching side of their master when they are reordered', () => {
    const {pages} = applyCommands(createBooklet(), (draft) =>
      movePage(draft, {pageIndex: 0, targetIndex: 1}),
    );

    expect(pages.map(({masterPageId}) => masterPageId === 'left')).toEqual([
      false,
      true,
      false,
    ]);
  });

  it('are duplicated with their layers at the same position on the page', () => {
    const document = createBooklet();
    appendLayer(
      document,
      createRectangleLayer({
        pageId: document.pages[2].id,
        transform: [1, 0, 0, 1, 7, 9],
      }),
    );

    const result = applyCommands(
      document,
      ...createDuplicatePageRecipes(document, {pageIndex: 2, pageId: 'copy'}),
    );

    expect(result.layers.get(getChildIds(result, 'copy')[0]).transform).toEqual(
      [1, 0, 0, 1, 7, 9],
    );
  });
});

it('continues the numbering on a page that is inserted after the start of a section', () => {
  const document = createTestDocument();
  document.pages[0].section = createSection({numberStyle: 'lowerRoman'});

  expect(
    getPageLabel(
      applyCommands(document, (draft) => insertPage(draft, {pageIndex: 0})),
      1,
    ),
  ).toBe('ii');
});

it('keeps a section when its first page is deleted', () => {
  const document = createTestDocument([], {pageCount: 2});
  document.pages[0].section = createSection({numberStyle: 'lowerRoman'});

  expect(
    getPageLabel(
      applyCommands(document, (draft) => deletePage(draft, {pageIndex: 0})),
      0,
    ),
  ).toBe('i');
});

it('deletes the layers and stories of a deleted page', () => {
  const {layers, stories} = applyCommands(
    createTextDocument(['Bay'], [{}], {pageCount: 2}),
    (draft) => deletePage(draft, {pageIndex: 0}),
  );

  expect([layers.size, stories.size]).toEqual([0, 0]);
});

it('refuses to delete the only page', () => {
  expect(() =>
    applyCommands(createTestDocument(), (draft) =>
      deletePage(draft, {pageIndex: 0}),
    ),
  ).toThrow('at least one page');
});

it('refuses margins that cover the page', () => {
  const margins = {top: 60, bottom: 60, left: 0, right: 0};

  expect(() =>
    applyCommands(createTestDocument(), (draft) =>
      updatePages(draft, {pageIds: [draft.pages[0].id], margins}),
    ),
  ).toThrow('no room');
});

describe('a master', () => {
  function createBookletWithLogo() {
    const document = createBooklet();
    appendLayer(
      document,
      createRectangleLayer({id: 'logo', name: 'Logo', pageId: 'left'}),
    );
    return document;
  }

  it('gives a page its own copy of an overridden layer', () => {
    const document = applyCommands(createBookletWithLogo(), (draft) =>
      overrideMasterLayers(draft, {pageIndex: 1}),
    );

    expect(document.pages[1].hiddenMasterLayerIds).toEqual(['logo']);
    expect(
      getChildIds(document, document.pages[1].id).map(
        (id) => document.layers.get(id).name,
      ),
    ).toEqual(['Logo']);
  });

  it('leaves nothing behind when it is deleted', () => {
    const {pages, masterPages, layers} = applyCommands(
      createBookletWithLogo(),
      (draft) => deleteMaster(draft, {masterPageId: 'left'}),
    );

    expect([
      pages.map(({masterPageId}) => masterPageId),
      masterPages,
      layers.size,
    ]).toEqual([[null, null, null], [], 0]);
  });
});

describe('find and replace', () => {
  it.each([
    [{query: 'bay'}, '_ _s (_) isn’t'],
    [{query: 'bay', matchesCase: true}, 'Bay _s (_) isn’t'],
    [{query: 'bay', matchesWholeWords: true}, '_ bays (_) isn’t'],
    [{query: '(bay)'}, 'Bay bays _ isn’t'],
    [{query: "isn't"}, 'Bay bays (bay) _'],
  ])('replaces %j', (search, expected) => {
    const document = createTextDocument(['Bay bays (bay) isn’t']);

    const {stories} = applyCommands(document, (draft) =>
      replaceMatches(draft, {
        matches: findTextMatches(document, search),
        text: '_',
      }),
    );

    expect(getStoryText(stories.get('story'))).toBe(expected);
  });
});
