import {createAdjustmentLayer} from '../../lib/document';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {openTestEditor, readCanvas} from '../support/editor';
import {renderCenterPixel} from '../support/rendering';

function createExposureLayer(stops) {
  return createAdjustmentLayer({kind: 'exposure', values: {stops}});
}

it('doubles linear light at an exposure of +1 EV', async () => {
  const document = createTestDocument([
    createRectangleLayer({color: [100, 100, 100]}),
    createExposureLayer(1),
  ]);

  expect(await renderCenterPixel(document)).toEqual([138, 138, 138, 255]);
});

it('does not round between consecutive adjustments', async () => {
  const document = createTestDocument([
    createRectangleLayer({color: [21, 22, 23]}),
    createExposureLayer(-5),
    createExposureLayer(5),
  ]);

  expect(await renderCenterPixel(document)).toEqual([21, 22, 23, 255]);
});

it('shows a previewed value on the canvas', async () => {
  const layer = createExposureLayer(0);
  const editor = await openTestEditor(
    createTestDocument([createRectangleLayer({color: [100, 100, 100]}), layer]),
  );

  editor.preview((draft) => {
    draft.layers.get(layer.id).params.values.stops = 1;
  });

  expect((await readCanvas(editor)).getPixel(50, 50)).toEqual([
    138, 138, 138, 255,
  ]);
});
