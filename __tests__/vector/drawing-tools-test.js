import {createDrawingOptionsStore} from '../../lib/editor';
import {createRange} from '../../lib/runtime';
import {sendSample} from '../support/editor';
import {
  createStrokedLayer,
  dragThrough,
  getNodePositions,
  getSelectedSubpaths,
  openVectorEditor,
  tapEach,
} from '../support/vector';

function setDrawingOptions(editor, options) {
  editor.getResource(createDrawingOptionsStore).setState(options);
}

describe('Pen', () => {
  it('adds a sharp node for each tap', async () => {
    const editor = await openVectorEditor('pen');

    tapEach(editor, [50, 50], [150, 50], [150, 150]);

    expect(getSelectedSubpaths(editor)).toMatchObject([
      {
        isClosed: false,
        nodes: [
          {x: 50, y: 50, type: 'sharp'},
          {x: 150, y: 50, type: 'sharp'},
          {x: 150, y: 150, type: 'sharp'},
        ],
      },
    ]);
  });

  it('pulls symmetric handles out of a dragged node', async () => {
    const editor = await openVectorEditor('pen');

    tapEach(editor, [50, 50]);
    dragThrough(editor, [150, 100], [180, 120]);

    expect(getSelectedSubpaths(editor)[0].nodes[1]).toEqual({
      x: 150,
      y: 100,
      inHandle: {x: 120, y: 80},
      outHandle: {x: 180, y: 120},
      type: 'symmetric',
    });
  });

  it('closes the path at its first node', async () => {
    const editor = await openVectorEditor('pen');

    tapEach(editor, [50, 50], [150, 50], [150, 150], [58, 45]);

    expect(getSelectedSubpaths(editor)).toMatchObject([
      {isClosed: true, nodes: {length: 3}},
    ]);
  });

  it('starts a new path after a tap on the last node', async () => {
    const editor = await openVectorEditor('pen');

    tapEach(editor, [50, 50], [150, 50], [150, 50], [50, 200], [150, 200]);

    expect(editor.getDocument().layers.size).toBe(2);
  });

  it('continues an unselected open path from its start, keeping its direction', async () => {
    const editor = await openVectorEditor('pen', [
      createStrokedLayer('M100 100L200 100'),
    ]);
    editor.selectLayers([]);

    tapEach(editor, [101, 100], [50, 50]);

    expect(getNodePositions(editor)).toEqual([
      [50, 50],
      [100, 100],
      [200, 100],
    ]);
  });

  it('continues from the previous node after an undo', async () => {
    const editor = await openVectorEditor('pen');
    tapEach(editor, [50, 50], [150, 50], [150, 150]);

    editor.undo();
    tapEach(editor, [250, 50]);

    expect(getNodePositions(editor)).toEqual([
      [50, 50],
      [150, 50],
      [250, 50],
    ]);
  });

  it('adds nothing for a cancelled press', async () => {
    const editor = await openVectorEditor('pen');
    tapEach(editor, [50, 50]);

    sendSample(editor, 'down', {x: 200, y: 200});
    sendSample(editor, 'cancel', {x: 200, y: 200});

    expect(editor.context.document.layers.size).toBe(0);
  });
});

describe('snapping', () => {
  it('snaps to a node of a transformed layer', async () => {
    const target = createStrokedLayer('M10 10L35 55L80 90', {
      transform: [2, 0, 0, 2, 3, 3],
    });
    const editor = await openVectorEditor('pen', [target], {
      isSnappingEnabled: true,
    });

    tapEach(editor, [300, 300], [76, 110]);

    expect(getNodePositions(editor)[1]).toEqual([73, 113]);
  });

  it('snaps to a guide', async () => {
    const editor = await openVectorEditor('pen', [], {isSnappingEnabled: true});
    editor.execute('Guide', (draft) =>
      draft.guides.set('guide', {
        id: 'guide',
        pageId: draft.pages[0].id,
        axis: 'x',
        position: 123,
      }),
    );

    tapEach(editor, [300, 300], [127, 60]);

    expect(getNodePositions(editor)[1]).toEqual([123, 60]);
  });

  it('snaps to the visible grid', async () => {
    const editor = await openVectorEditor('pen', [], {
      isSnappingEnabled: true,
      grid: {isVisible: true, spacing: 40},
    });

    tapEach(editor, [43, 78], [124, 157]);

    expect(getNodePositions(editor)).toEqual([
      [40, 80],
      [120, 160],
    ]);
  });

  it('turns a segment to the nearest 15° step', async () => {
    const editor = await openVectorEditor('pen');
    setDrawingOptions(editor, {usesAngleSteps: true});

    tapEach(editor, [100, 100], [180, 160]);

    expect(getNodePositions(editor)[1]).toEqual([187, 150]);
  });
});

describe('Pencil', () => {
  const CIRCLE_POINTS = createRange(0, 200).map((index) => [
    200 + 100 * Math.cos((index * Math.PI) / 100) + (index % 3) / 2,
    200 + 100 * Math.sin((index * Math.PI) / 100),
  ]);

  it('fits 200 samples of a circle with at most 8 nodes', async () => {
    const editor = await openVectorEditor('pencil');

    dragThrough(editor, ...CIRCLE_POINTS);

    expect(getNodePositions(editor).length).toBeLessThanOrEqual(8);
  });

  it('closes a line that ends at its start', async () => {
    const editor = await openVectorEditor('pencil');

    dragThrough(editor, ...CIRCLE_POINTS);

    expect(getSelectedSubpaths(editor)[0].isClosed).toBe(true);
  });

  it('keeps a corner', async () => {
    const editor = await openVectorEditor('pencil');

    dragThrough(
      editor,
      ...createRange(0, 101).map((index) => [
        50 + 2 * index,
        150 - Math.abs(100 - 2 * index),
      ]),
    );

    expect(getNodePositions(editor)).toEqual([
      [50, 50],
      [150, 150],
      [250, 50],
    ]);
  });
});

describe('Shapes', () => {
  it.each([
    ['rectangle', 4],
    ['ellipse', 4],
    ['polygon', 6],
    ['star', 10],
  ])('draws a parametric %s with %i nodes', async (shapeKind, nodeCount) => {
    const editor = await openVectorEditor('shape');
    setDrawingOptions(editor, {shapeKind});

    dragThrough(editor, [250, 150], [50, 50]);

    expect(editor.getSelectedLayers()).toMatchObject([
      {
        params: {kind: shapeKind, width: 200, height: 100},
        transform: {4: 50, 5: 50},
      },
    ]);
    expect(getNodePositions(editor)).toHaveLength(nodeCount);
  });

  it('draws a line in the direction of the drag', async () => {
    const editor = await openVectorEditor('shape');
    setDrawingOptions(editor, {shapeKind: 'line'});

    dragThrough(editor, [250, 50], [50, 150]);

    expect(editor.getSelectedLayers()[0].params).toMatchObject({
      width: -200,
      height: 100,
      fill: null,
    });
  });

  it('draws a square with equal sides on', async () => {
    const editor = await openVectorEditor('shape');
    setDrawingOptions(editor, {keepsProportions: true});

    dragThrough(editor, [50, 50], [250, 100]);

    expect(editor.getSelectedLayers()[0].params).toMatchObject({
      width: 200,
      height: 200,
    });
  });

  it('adds no layer for a drag without height', async () => {
    const editor = await openVectorEditor('shape');

    dragThrough(editor, [50, 50], [150, 90], [250, 50]);

    expect(editor.context.document.layers.size).toBe(0);
  });
});
