import {BUILT_IN_BRUSHES} from '../../lib/document';
import {convertStrokes} from '../../lib/studios/vector/actions/convert-strokes';
import {createRange} from '../../lib/runtime';
import {parseColor} from '../../lib/color';
import {createStrokeTool} from '../../lib/editor';
import {dragPointer, readCanvas, selectTool} from '../support/editor';
import {renderPage} from '../support/rendering';
import {openVectorEditor} from '../support/vector';

const INK_STYLE = {
  type: 'brush',
  brush: {...BUILT_IN_BRUSHES.find(({id}) => id === 'ink'), size: 40},
  color: parseColor('black'),
};

/** Opens a sketch with one horizontal stroke of size 40, whose pressure rises from left to right. */
async function openSketch() {
  const editor = await openVectorEditor('move');
  editor.selectTool({
    createTool: () =>
      createStrokeTool(editor, {
        action: 'Brush stroke',
        getStyle: () => INK_STYLE,
      }),
  });
  dragPointer(
    editor,
    createRange(0, 101).map((index) => ({
      x: 50 + 3 * index,
      y: 200,
      pressure: 0.1 + 0.009 * index,
      time: 8 * index,
    })),
  );
  return editor;
}

async function convertSketch(editor, mode) {
  await convertStrokes(editor, editor.getSelectedLayers()[0], {mode});
  return [...editor.getDocument().layers.values()].find(
    ({type}) => type === 'vector',
  );
}

async function measureStrokeWidth(editor, x) {
  const {getPixel} = await renderPage(editor.getDocument());
  return createRange(0, 400).filter((y) => getPixel(x, y)[3] > 127).length;
}

it('dims a sketch on the canvas of the Vector studio', async () => {
  const {getPixel} = await readCanvas(await openSketch());

  expect(getPixel(300, 200)[0]).toBe(166);
});

it('does not dim a sketch in an export', async () => {
  const {getPixel} = await renderPage((await openSketch()).getDocument());

  expect(getPixel(300, 200)).toEqual([0, 0, 0, 255]);
});

it('converts a straight stroke to a center line with two nodes', async () => {
  const layer = await convertSketch(await openSketch(), 'centerLines');

  expect(layer.payload.subpaths).toMatchObject([
    {
      nodes: [
        {x: 50, y: 200},
        {x: 350, y: 200},
      ],
    },
  ]);
});

it.each([100, 300])(
  'gives an outline the width that the stroke has at x = %i',
  async (x) => {
    const editor = await openSketch();
    const strokeWidth = await measureStrokeWidth(editor, x);

    await convertSketch(editor, 'outlines');

    expect(
      Math.abs((await measureStrokeWidth(editor, x)) - strokeWidth),
    ).toBeLessThanOrEqual(2);
  },
);

it('keeps the sketch as a hidden layer', async () => {
  const editor = await openSketch();
  const [{id, payload}] = editor.getSelectedLayers();

  await convertSketch(editor, 'outlines');

  expect(editor.getDocument().layers.get(id)).toMatchObject({
    visible: false,
    payload,
  });
});

it.each(['centerLines', 'outlines'])(
  'leaves an erased part out of %s',
  async (mode) => {
    const editor = await openSketch();
    selectTool(editor, 'sketch', 'eraser');
    dragPointer(
      editor,
      createRange(0, 50).map((index) => ({x: 200, y: 100 + 4 * index})),
    );

    const layer = await convertSketch(editor, mode);

    expect(layer.payload.subpaths).toHaveLength(2);
  },
);

it.each(['centerLines', 'outlines'])('converts a dot to %s', async (mode) => {
  const editor = await openSketch();
  dragPointer(editor, [{x: 100, y: 50}]);

  await convertSketch(editor, mode);

  expect((await renderPage(editor.getDocument())).getPixel(110, 50)).toEqual([
    0, 0, 0, 255,
  ]);
});
