import {
  createContainerLayer,
  createGroupLayer,
  updateLayer,
} from '../../lib/document';
import {
  alignSelection,
  distributeSelection,
  flipSelection,
} from '../../lib/editor';
import {createMoveOptionsStore} from '../../lib/editor/move-tool/move-options-store';
import {toRect} from '../../lib/geometry';
import {getSpreadFrame} from '../../lib/render';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {
  dragPointer,
  openTestEditor,
  selectTool,
  sendSample,
} from '../support/editor';

let editor;
let first;
let second;

async function openWithMoveTool(layers, fields) {
  editor = await openTestEditor(
    createTestDocument(layers, {width: 1000, height: 1000, ...fields}),
  );
  selectTool(editor, 'sketch', 'move');
}

function getRect({id}) {
  return Object.values(toRect(getSpreadFrame(editor.context, id))).map(
    (value) => Math.round(value) + 0,
  );
}

function getSelectedIds() {
  return editor.store.getState().selectedLayerIds;
}

function dragBetween(startX, startY, endX, endY) {
  dragPointer(editor, [
    {x: startX, y: startY},
    {x: endX, y: endY},
  ]);
}

beforeEach(async () => {
  first = createRectangleLayer({x: 100, y: 100, width: 200, height: 100});
  second = createRectangleLayer({x: 700, y: 700});
  await openWithMoveTool([first, second], {pageCount: 2});
});

describe('selection', () => {
  it('follows a tap', () => {
    dragPointer(editor, [{x: 150, y: 150}]);

    expect(getSelectedIds()).toEqual([first.id]);
  });

  it('passes through the container of a named layer', async () => {
    const container = createContainerLayer({name: 'Photos'});
    const child = createRectangleLayer({parentId: container.id});
    await openWithMoveTool([container, child]);

    dragPointer(editor, [{x: 50, y: 50}]);

    expect(getSelectedIds()).toEqual([child.id]);
  });

  it('skips a locked layer', () => {
    editor.execute('Lock', (draft) =>
      updateLayer(draft, {layerId: first.id, locked: true}),
    );

    dragPointer(editor, [{x: 150, y: 150}]);

    expect(getSelectedIds()).toEqual([]);
  });

  it('grows while "Add to selection" is on', () => {
    editor
      .getResource(createMoveOptionsStore)
      .setState({addsToSelection: true});

    dragPointer(editor, [{x: 150, y: 150}]);
    dragPointer(editor, [{x: 750, y: 750}]);

    expect(getSelectedIds()).toEqual([first.id, second.id]);
  });

  it('takes what a marquee touches', () => {
    dragBetween(20, 20, 720, 720);

    expect(getSelectedIds()).toEqual([first.id, second.id]);
  });

  it('takes a group on a tap, and its child on a double tap', async () => {
    const group = createGroupLayer();
    const child = createRectangleLayer({parentId: group.id});
    await openWithMoveTool([group, child]);

    const selections = [0, 100].map((time) => {
      dragPointer(editor, [{x: 50, y: 50}], {time});
      return getSelectedIds();
    });

    expect(selections).toEqual([[group.id], [child.id]]);
  });
});

describe('dragging', () => {
  it('moves a layer in one undo step', () => {
    dragPointer(editor, [
      {x: 150, y: 150},
      {x: 160, y: 160},
      {x: 183, y: 211},
    ]);

    expect(getRect(first)).toEqual([133, 161, 200, 100]);
    expect(editor.history.undoEntries).toHaveLength(1);
  });

  it('restores the layer when it is cancelled', () => {
    sendSample(editor, 'down', {x: 150, y: 150});
    sendSample(editor, 'move', {x: 250, y: 250});

    sendSample(editor, 'cancel');

    expect(getRect(first)).toEqual([100, 100, 200, 100]);
  });

  it('moves a layer to the page on which it is dropped', () => {
    dragBetween(150, 150, 150, 1310);

    expect(editor.getDocument().layers.get(first.id).pageId).toBe(
      editor.getDocument().pages[1].id,
    );
    expect(getRect(first)).toEqual([100, 200, 200, 100]);
  });

  it.each([
    [
      'a corner handle keeps the proportions',
      [300, 200, 400, 210],
      [100, 100, 300, 150],
    ],
    [
      'an edge handle changes one side',
      [300, 150, 400, 190],
      [100, 100, 300, 100],
    ],
    [
      'a handle past the opposite edge flips',
      [300, 150, 40, 150],
      [40, 100, 60, 100],
    ],
    [
      'the rotation handle turns about the center',
      [200, 66, 400, 153],
      [150, 50, 100, 200],
    ],
  ])('%s', (_, coordinates, expectedRect) => {
    editor.selectLayers([first.id]);

    dragBetween(...coordinates);

    expect(getRect(first)).toEqual(expectedRect);
  });
});

describe('snapping', () => {
  it.each([
    ['the page edge', () => {}, 4, 0],
    ['another layer', () => {}, 696, 700],
    [
      'a margin',
      (draft) => Object.assign(draft.pages[0].margins, {left: 60}),
      56,
      60,
    ],
    [
      'a guide',
      (draft) =>
        draft.guides.set('guide', {
          id: 'guide',
          pageId: draft.pages[0].id,
          axis: 'x',
          position: 222,
        }),
      226,
      222,
    ],
    [
      'the grid',
      (draft) => Object.assign(draft.grid, {isVisible: true, spacing: 50}),
      153,
      150,
    ],
  ])('moves an edge onto %s', (_, prepare, draggedX, expectedX) => {
    editor.execute('Prepare', prepare);

    dragBetween(150, 150, draggedX + 50, 150);

    expect(getRect(first)[0]).toBe(expectedX);
  });

  it('can be turned off', () => {
    editor.app.settingsStore.setState({isSnappingEnabled: false});

    dragBetween(150, 150, 54, 150);

    expect(getRect(first)[0]).toBe(4);
  });
});

describe('arranging', () => {
  it('centers a single layer on its page', () => {
    editor.selectLayers([first.id]);

    alignSelection(editor, 'x', 0.5);

    expect(getRect(first)[0]).toBe(400);
  });

  it('aligns several layers with each other', () => {
    editor.selectLayers([first.id, second.id]);

    alignSelection(editor, 'y', 0);

    expect(getRect(second)[1]).toBe(100);
  });

  it('distributes with equal gaps', async () => {
    const layers = [
      [0, 100],
      [120, 50],
      [400, 200],
    ].map(([x, width]) => createRectangleLayer({x, width}));
    await openWithMoveTool(layers);
    editor.selectLayers(layers.map(({id}) => id));

    distributeSelection(editor, 'x');

    expect(layers.map((layer) => getRect(layer)[0])).toEqual([0, 225, 400]);
  });

  it('flips the selection about its center', () => {
    editor.selectLayers([first.id, second.id]);

    flipSelection(editor, 'x');

    expect([getRect(first)[0], getRect(second)[0]]).toEqual([600, 100]);
  });
});
