import {createShapeLayer} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {getConversionActions} from '../../lib/studios/vector/actions/action-list';
import {combineLayers} from '../../lib/studios/vector/actions/path-actions';
import {dragPointer, getMessage, readCanvas} from '../support/editor';
import {
  BLACK_PAINT,
  createStrokedLayer,
  dragThrough,
  getNodePositions,
  getSelectedArea,
  openVectorEditor,
  tapEach,
} from '../support/vector';

const CORNERS = [
  [150, 150],
  [250, 150],
  [250, 250],
  [150, 250],
];

function createSquare(position) {
  return createShapeLayer({
    kind: 'rectangle',
    width: 100,
    height: 100,
    fill: BLACK_PAINT,
    transform: createTranslation(position, position),
  });
}

function combineAllLayers(editor, operation) {
  combineLayers(editor, [...editor.getDocument().layers.values()], operation);
}

async function openBoolean(operation, secondPosition = 150) {
  const editor = await openVectorEditor('move', [
    createSquare(100),
    createSquare(secondPosition),
  ]);
  combineAllLayers(editor, operation);
  return editor;
}

function runAction(editor, label) {
  getConversionActions(editor)
    .find((action) => action.label === label)
    .onPress();
}

it.each([
  ['clockwise', CORNERS],
  ['counterclockwise', [...CORNERS].reverse()],
])('unites a square with one that the Pen drew %s', async (_, corners) => {
  const editor = await openVectorEditor('pen', [createSquare(100)]);
  tapEach(editor, ...corners, corners[0]);

  combineAllLayers(editor, 'union');

  expect(getSelectedArea(editor)).toBe(17500);
});

it.each([
  ['subtract', 7500],
  ['intersect', 2500],
  ['exclude', 15000],
])('gives %s an area of %i', async (operation, area) => {
  expect(getSelectedArea(await openBoolean(operation))).toBe(area);
});

it('redraws a boolean after an operand is double-tapped and moved', async () => {
  const editor = await openBoolean('union');
  await readCanvas(editor);

  dragPointer(editor, [{x: 225, y: 225}]);
  dragPointer(editor, [{x: 225, y: 225}]);
  dragThrough(editor, [200, 200], [320, 320]);

  const {getPixel} = await readCanvas(editor);
  expect([
    getPixel(225, 225)[0],
    getPixel(350, 350)[0],
    getPixel(120, 120)[0],
  ]).toEqual([255, 0, 0]);
});

it('converts a boolean to one path', async () => {
  const editor = await openBoolean('union');

  runAction(editor, 'Convert to curves');

  expect([...editor.getDocument().layers.values()]).toMatchObject([
    {params: {kind: 'path'}, payload: {subpaths: [{nodes: {length: 8}}]}},
  ]);
});

it('keeps the operands when an empty boolean is converted', async () => {
  const editor = await openBoolean('intersect', 250);

  runAction(editor, 'Convert to curves');

  expect(getMessage(editor)).toBe('“Intersect” is empty, so it has no curves.');
  expect(editor.getDocument().layers.size).toBe(3);
});

it('releases the operands of a boolean', async () => {
  const editor = await openBoolean('subtract');

  runAction(editor, 'Release shapes');

  expect([...editor.getDocument().layers.values()]).toMatchObject([
    {parentId: null},
    {parentId: null},
  ]);
});

it.each([
  [{alignment: 'center'}, 4000],
  [{alignment: 'inside'}, 3600],
  [{alignment: 'outside'}, 4400],
  [{join: 'bevel'}, 3950],
  [{dashes: [10, 40], dashOffset: 30}, 800],
])('expands a stroke with %j to an area of %i', async (stroke, area) => {
  const editor = await openVectorEditor('move', [
    createStrokedLayer('M100 100H200V200H100Z', {
      stroke: {width: 10, ...stroke},
    }),
  ]);

  runAction(editor, 'Expand stroke');

  expect(getSelectedArea(editor)).toBeCloseTo(area, 0);
});

it('joins two layers at their nearest ends', async () => {
  const editor = await openVectorEditor('move', [
    createStrokedLayer('M0 0H100'),
    createStrokedLayer('M100 0H20', {transform: createTranslation(100, 0)}),
  ]);

  runAction(editor, 'Join paths');

  expect(getNodePositions(editor).map(([x]) => x)).toEqual([0, 100, 120, 200]);
});

it('keeps the stroke width when the Move tool resizes a path', async () => {
  const editor = await openVectorEditor('move', [
    createStrokedLayer('M100 100H200V200H100Z'),
  ]);

  dragThrough(editor, [200, 200], [300, 300]);

  expect(getSelectedArea(editor)).toBeCloseTo(40000);
  expect(editor.getSelectedLayers()).toMatchObject([
    {params: {stroke: {width: 2}}, transform: {0: 1, 3: 1}},
  ]);
});
