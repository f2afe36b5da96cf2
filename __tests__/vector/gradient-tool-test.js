import {createGradientToolStore} from '../../lib/studios/vector/gradient-tool';
import {createRectangleLayer} from '../support/documents';
import {readCanvas} from '../support/editor';
import {dragThrough, openVectorEditor, tapEach} from '../support/vector';

/** Opens a black page, and drags a gradient to white from x = 100 to x = 300. */
async function openGradient(type = 'linear') {
  const editor = await openVectorEditor('gradient', [
    createRectangleLayer({width: 400, height: 400}),
  ]);
  editor.getResource(createGradientToolStore).setState({type});
  dragThrough(editor, [100, 200], [300, 200]);
  return editor;
}

async function readGrayLevel(editor, x, y) {
  return (await readCanvas(editor)).getPixel(x, y)[0];
}

it('draws a linear gradient along a drag', async () => {
  expect(await readGrayLevel(await openGradient(), 200, 20)).toBeCloseTo(
    128,
    -0.5,
  );
});

it('draws a radial gradient around the start of a drag', async () => {
  expect(
    await readGrayLevel(await openGradient('radial'), 100, 300),
  ).toBeCloseTo(128, -0.5);
});

it('keeps the start when the end handle moves', async () => {
  const editor = await openGradient();

  dragThrough(editor, [300, 200], [100, 300]);

  expect(await readGrayLevel(editor, 20, 250)).toBeCloseTo(128, -0.5);
});

it('adds a stop where the axis is tapped, in the color at that point', async () => {
  const editor = await openGradient();

  tapEach(editor, [150, 205]);

  expect(editor.getSelectedLayers()[0].params.fill.stops[1]).toMatchObject({
    offset: 0.25,
    color: {components: [0.25, 0.25, 0.25]},
  });
});

it('drags a stop along the axis', async () => {
  const editor = await openGradient();
  tapEach(editor, [150, 200]);

  dragThrough(editor, [150, 200], [250, 240]);

  expect(editor.getSelectedLayers()[0].params.fill.stops[1].offset).toBe(0.75);
});
