import {createGroupLayer, getChildIds, moveLayers} from '../../lib/document';
import {
  addPaintedMask,
  copySelection,
  cutSelection,
  duplicateSelection,
  groupSelection,
  maskLayerBelow,
  pasteClipboard,
  placeFile,
  ungroupSelection,
} from '../../lib/editor';
import {
  ROW_HEIGHT,
  findDropTarget,
  listLayerRows,
} from '../../lib/editor/layers/layer-rows';
import {createTranslation} from '../../lib/geometry';
import {createRange} from '../../lib/runtime';
import {
  createPickedFile,
  createRectangleLayer,
  createTestDocument,
} from '../support/documents';
import {
  dragPointer,
  getMessage,
  openTestEditor,
  readCanvas,
  selectTool,
} from '../support/editor';
import {encodePixels} from '../support/pixels';

const RED_PIXEL = [255, 0, 0, 255];
const WHITE_PIXEL = [255, 255, 255, 255];

function describeTree(editor, containerId = editor.getDocument().pages[0].id) {
  const document = editor.getDocument();
  return getChildIds(document, containerId).map((id) =>
    document.layers.get(id).type === 'group'
      ? describeTree(editor, id)
      : document.layers.get(id).name,
  );
}

function createNamedLayers(...names) {
  return names.map((name) => createRectangleLayer({name, id: `layer ${name}`}));
}

function placeRedImage(editor) {
  const bytes = encodePixels(editor.services.graphics, {
    width: 400,
    height: 200,
    getPixel: () => RED_PIXEL,
  });
  return placeFile(editor, createPickedFile('Red.png', bytes));
}

it('groups layers at the position of the topmost', async () => {
  const editor = await openTestEditor(
    createTestDocument(createNamedLayers('A', 'B', 'C', 'D')),
  );
  editor.selectLayers(['layer C', 'layer A']);

  groupSelection(editor);

  expect(describeTree(editor)).toEqual(['B', ['A', 'C'], 'D']);
});

it('keeps the children of a moved group in place when it is ungrouped', async () => {
  const group = createGroupLayer({transform: createTranslation(30, 40)});
  const editor = await openTestEditor(
    createTestDocument([group, createRectangleLayer({parentId: group.id})]),
  );
  editor.selectLayers([group.id]);

  ungroupSelection(editor);

  expect([...editor.getDocument().layers.values()]).toMatchObject([
    {parentId: null, transform: [1, 0, 0, 1, 30, 40]},
  ]);
});

it('duplicates a group with its children', async () => {
  const group = createGroupLayer();
  const editor = await openTestEditor(
    createTestDocument([
      group,
      createRectangleLayer({name: 'A', parentId: group.id}),
    ]),
  );
  editor.selectLayers([group.id]);

  duplicateSelection(editor);

  expect(describeTree(editor)).toEqual([['A'], ['A']]);
});

it('pastes what was cut', async () => {
  const editor = await openTestEditor(
    createTestDocument(createNamedLayers('A', 'B')),
  );
  editor.selectLayers(['layer A']);

  cutSelection(editor);
  await pasteClipboard(editor);

  expect(describeTree(editor)).toEqual(['B', 'A']);
});

it('places an image centered and scaled to fit', async () => {
  const editor = await openTestEditor();

  await placeRedImage(editor);

  const {getPixel} = await readCanvas(editor);
  expect([
    getPixel(1, 23),
    getPixel(1, 27),
    getPixel(98, 73),
    getPixel(98, 77),
  ]).toEqual([WHITE_PIXEL, RED_PIXEL, RED_PIXEL, WHITE_PIXEL]);
});

it('pastes an image into another document, which keeps its own copy', async () => {
  const source = await openTestEditor();
  await placeRedImage(source);
  await source.persistence.saveNow();
  const target = await openTestEditor(createTestDocument(), source.app);

  copySelection(source);
  await pasteClipboard(target);
  await source.app.repository.deleteDocument(source.getDocument().id);

  expect((await readCanvas(target)).getPixel(50, 50)).toEqual(RED_PIXEL);
});

it('hides a layer where its mask is painted', async () => {
  const layer = createRectangleLayer({color: [255, 0, 0]});
  const editor = await openTestEditor(createTestDocument([layer]));
  addPaintedMask(editor, layer);
  selectTool(editor, 'sketch', 'brush');

  dragPointer(editor, [
    {x: 10, y: 50},
    {x: 90, y: 50},
  ]);

  // The default color, #333333, leaves 20% of the layer.
  const {getPixel} = await readCanvas(editor);
  expect([getPixel(50, 50), getPixel(50, 20)]).toEqual([
    [255, 204, 204, 255],
    RED_PIXEL,
  ]);
});

it('masks a layer with the shape above it', async () => {
  const shape = createRectangleLayer({width: 50});
  const editor = await openTestEditor(
    createTestDocument([
      createRectangleLayer({
        color: [255, 0, 0],
        transform: createTranslation(10, 0),
      }),
      shape,
    ]),
  );

  maskLayerBelow(editor, shape);

  const {getPixel} = await readCanvas(editor);
  expect([getPixel(45, 50), getPixel(55, 50)]).toEqual([
    RED_PIXEL,
    WHITE_PIXEL,
  ]);
});

it.each([
  ['duplicating', duplicateSelection],
  ['grouping', groupSelection],
  ['pasting', pasteClipboard],
  [
    'adding a mask',
    (editor) => addPaintedMask(editor, editor.getSelectedLayers()[0]),
  ],
  ['painting', (editor) => dragPointer(editor, [{x: 50, y: 50}])],
  ['placing an image', placeRedImage],
])('refuses the 10,001st layer from %s', async (_, addLayer) => {
  const layers = createRange(0, 10000).map(() => createGroupLayer());
  const editor = await openTestEditor(createTestDocument([layers[0]]));
  editor.execute('Fill', (draft) =>
    layers.forEach((layer, order) =>
      draft.layers.set(layer.id, {...layer, order, pageId: layers[0].pageId}),
    ),
  );
  editor.selectLayers([layers[0].id]);
  copySelection(editor);
  const document = editor.getDocument();

  await addLayer(editor);

  expect(getMessage(editor)).toBe('Layer limit reached (10,000)');
  expect(editor.getDocument()).toBe(document);
});

describe('the rows A, a group that holds B, and C', () => {
  let editor;
  const expandedIds = new Set(['group']);
  const listRows = (query) =>
    listLayerRows(editor.getDocument(), editor.getActiveSpread(), {
      expandedIds,
      query,
    });
  const findTarget = (layerId, rowOffset) =>
    findDropTarget(editor.getDocument(), {
      rows: listRows(),
      expandedIds,
      layerIds: [layerId],
      y: rowOffset * ROW_HEIGHT,
    });

  beforeEach(async () => {
    const [top, child, bottom] = createNamedLayers('A', 'B', 'C');
    editor = await openTestEditor(
      createTestDocument([
        bottom,
        createGroupLayer({id: 'group'}),
        {...child, parentId: 'group'},
        top,
      ]),
    );
  });

  it.each([
    ['onto the group', 1.5, ['C', ['B', 'A']]],
    ['below B', 2.8, ['C', ['A', 'B']]],
    ['above C', 3.2, ['C', 'A', ['B']]],
    ['past the end', 9, ['A', 'C', ['B']]],
  ])('take A when it is dropped %s', (_, rowOffset, expectedTree) => {
    const {position} = findTarget('layer A', rowOffset);

    editor.execute('Reorder', (draft) =>
      moveLayers(draft, {layerIds: ['layer A'], position}),
    );

    expect(describeTree(editor)).toEqual(expectedTree);
  });

  it('do not take the group inside itself', () => {
    expect(findTarget('group', 2.5)).toBeNull();
  });

  it('are searched at any depth', () => {
    expect(listRows('b')).toEqual([{id: 'layer B', depth: 0}]);
  });
});
