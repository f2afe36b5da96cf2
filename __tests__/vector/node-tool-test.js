import {createShapeLayer} from '../../lib/document';
import {createRange} from '../../lib/runtime';
import {
  deleteSelectedNodes,
  getNodeMenuItems,
  setSelectedNodeType,
} from '../../lib/studios/vector/node-tool/node-actions';
import {createNodeSelectionStore} from '../../lib/studios/vector/node-tool/node-selection';
import {getSegmentPoint} from '../../lib/geometry';
import {readCanvas} from '../support/editor';
import {
  BLACK_PAINT,
  createStrokedLayer,
  dragThrough,
  getNodePositions,
  getSelectedArea,
  getSelectedSubpaths,
  openVectorEditor,
  tapEach,
} from '../support/vector';

const SQUARE = 'M100 100H300V300H100Z';
const WAVE = 'M50 200C50 100 160 100 200 100C280 100 350 100 350 200';

function openPath(pathData, fields) {
  return openVectorEditor('node', [createStrokedLayer(pathData, fields)]);
}

function getNodes(editor) {
  return getSelectedSubpaths(editor)[0].nodes;
}

function runNodeAction(editor, label) {
  getNodeMenuItems(editor)
    .find((item) => item.label === label)
    .onPress();
}

it('moves a node by the distance of the drag, wherever the finger lands on it', async () => {
  const editor = await openPath(SQUARE);

  dragThrough(editor, [110, 110], [70, 50]);

  expect(getNodePositions(editor)[0]).toEqual([60, 40]);
});

it('moves a node of a scaled layer in its own coordinates', async () => {
  const editor = await openPath('M50 50H150', {transform: [2, 0, 0, 2, 0, 0]});

  dragThrough(editor, [100, 100], [100, 200]);

  expect(getNodePositions(editor)[0]).toEqual([50, 100]);
});

it('moves all nodes of a marquee together', async () => {
  const editor = await openPath(SQUARE);

  dragThrough(editor, [20, 20], [380, 150]);
  dragThrough(editor, [100, 100], [100, 50]);

  expect(getNodes(editor).map(({y}) => y)).toEqual([50, 50, 300, 300]);
});

it('deletes the nodes that taps added to the selection', async () => {
  const editor = await openPath(SQUARE);
  editor
    .getResource(createNodeSelectionStore)
    .setState({addsToSelection: true});

  tapEach(editor, [100, 100], [300, 300]);
  deleteSelectedNodes(editor);

  expect(getNodePositions(editor)).toEqual([
    [300, 100],
    [100, 300],
  ]);
});

it('deletes the layer with its last nodes', async () => {
  const editor = await openPath(SQUARE);

  runNodeAction(editor, 'Select all nodes');
  deleteSelectedNodes(editor);

  expect(editor.getDocument().layers.size).toBe(0);
});

it('turns the opposite handle of a smooth node and keeps its length', async () => {
  const editor = await openPath(WAVE);

  tapEach(editor, [200, 100]);
  dragThrough(editor, [280, 100], [200, 200]);

  expect(getNodes(editor)[1].inHandle).toEqual({x: 200, y: 60});
});

it.each([
  ['sharp', 200, 200],
  ['smooth', 160, 280],
  ['symmetric', 140, 260],
])('makes a node %s', async (type, inX, outX) => {
  const editor = await openPath(WAVE);

  tapEach(editor, [200, 100]);
  setSelectedNodeType(editor, type);

  expect(getNodes(editor)[1]).toMatchObject({
    type,
    inHandle: {x: inX},
    outHandle: {x: outX},
  });
});

it('bends a segment through the pointer', async () => {
  const editor = await openPath('M100 200H300');

  dragThrough(editor, [200, 200], [200, 120]);

  expect(getSegmentPoint(...getNodes(editor), 0.5).y).toBeCloseTo(120, 0);
});

it('inserts a node on a curve without changing its area', async () => {
  const editor = await openPath('M100 200C100 100 300 100 300 200Z');

  tapEach(editor, [200, 125]);

  expect(getNodes(editor)).toHaveLength(3);
  expect(getSelectedArea(editor)).toBeCloseTo(12000);
});

it('breaks a closed path into two open ones', async () => {
  const editor = await openPath(SQUARE);

  dragThrough(editor, [20, 20], [380, 150]);
  runNodeAction(editor, 'Break at nodes');

  expect(getSelectedSubpaths(editor)).toMatchObject([
    {isClosed: false, nodes: {length: 2}},
    {isClosed: false, nodes: {length: 4}},
  ]);
});

it('joins two selected ends', async () => {
  const editor = await openPath('M100 100V300M300 100V300');

  dragThrough(editor, [20, 20], [380, 150]);
  runNodeAction(editor, 'Join ends');

  expect(getNodePositions(editor)).toEqual([
    [100, 300],
    [100, 100],
    [300, 100],
    [300, 300],
  ]);
});

it('reverses a path', async () => {
  const editor = await openPath(WAVE);

  runNodeAction(editor, 'Reverse direction');

  expect(getNodes(editor)[0]).toMatchObject({
    x: 350,
    y: 200,
    outHandle: {x: 350, y: 100},
  });
});

it('simplifies a polyline of 150 nodes to at most 10', async () => {
  const editor = await openPath(
    `M${createRange(0, 150).map((index) => `${50 + 2 * index} ${200 + 80 * Math.sin(index / 24)}`)}`,
  );

  runNodeAction(editor, 'Simplify');

  expect(getNodes(editor).length).toBeLessThanOrEqual(10);
});

it('turns a shape into a path when a node moves, and back on undo', async () => {
  const editor = await openVectorEditor('node', [
    createShapeLayer({
      kind: 'rectangle',
      width: 100,
      height: 100,
      fill: BLACK_PAINT,
    }),
  ]);

  dragThrough(editor, [100, 100], [200, 200]);
  expect(editor.getSelectedLayers()[0].params.kind).toBe('path');
  editor.undo();
  expect(editor.getSelectedLayers()[0].params.kind).toBe('rectangle');
});

it('draws the moved node of a path that is cached in chunks', async () => {
  const topEdge = createRange(0, 1000).map((index) => `${100 + index / 5} 100`);
  const editor = await openPath(`M${topEdge} 200 200Z`, {fill: BLACK_PAINT});
  await readCanvas(editor);

  dragThrough(editor, [200, 200], [200, 350]);

  expect((await readCanvas(editor)).getPixel(200, 300)).toEqual([0, 0, 0, 255]);
});
