import fc from 'fast-check';

import {
  DocumentHistory,
  deleteLayers,
  getChildIds,
  insertLayers,
  insertPage,
  renameDocument,
} from '../../lib/document';
import {createRange} from '../../lib/runtime';
import {createRectangleLayer, createTestDocument} from '../support/documents';

function insertLayerAt(history, index, name) {
  const position = {pageId: history.document.pages[0].id, index};
  history.execute('Add', (draft) =>
    insertLayers(draft, {layers: [createRectangleLayer({name})], position}),
  );
}

function getLayerNames({document}) {
  return getChildIds(document, document.pages[0].id).map(
    (id) => document.layers.get(id).name,
  );
}

it('restores the initial state when every command is undone', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.boolean(), fc.nat())), (steps) => {
      const document = createTestDocument([createRectangleLayer()]);
      const history = new DocumentHistory(document);
      steps.forEach(([isInsertion, number]) => {
        const layerIds = [...history.document.layers.keys()];
        if (isInsertion)
          insertLayerAt(history, number % (layerIds.length + 1), 'Added');
        else
          history.execute('Delete', (draft) =>
            deleteLayers(draft, {layerIds: layerIds.slice(number % 3)}),
          );
      });

      steps.forEach(() => history.undo());

      expect(history.document).toEqual(document);
    }),
    {seed: 1},
  );
});

it('keeps the last 500 undo steps', () => {
  const history = new DocumentHistory(createTestDocument());
  createRange(1, 511).forEach((number) =>
    history.execute('Rename', (draft) =>
      renameDocument(draft, {name: `Version ${number}`}),
    ),
  );

  createRange(0, 600).forEach(() => history.undo());

  expect(history.document.name).toBe('Version 10');
});

it('does not commit a preview', () => {
  const history = new DocumentHistory(createTestDocument());

  history.preview((draft) => renameDocument(draft, {name: 'Preview'}));

  expect(history.document.name).toBe('Untitled');
});

it('refuses a 501st page', () => {
  const history = new DocumentHistory(createTestDocument([], {pageCount: 500}));

  expect(() =>
    history.execute('Add page', (draft) => insertPage(draft, {pageIndex: 0})),
  ).toThrow('Page limit reached (500)');
});

it('keeps the stacking order through 100 insertions at one index', () => {
  const history = new DocumentHistory(
    createTestDocument([
      createRectangleLayer({name: 'Bottom'}),
      createRectangleLayer({name: 'Top'}),
    ]),
  );
  const names = createRange(0, 100).map(String);

  names.forEach((name) => insertLayerAt(history, 1, name));

  expect(getLayerNames(history)).toEqual(['Bottom', ...names.reverse(), 'Top']);
});
