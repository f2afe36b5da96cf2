import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {encodePixels} from '../support/pixels';
import {decodeImageFile, expect, test} from './support/deckle';

async function placeSquare(deckle, name, color) {
  const buffer = Buffer.from(
    encodePixels(await createNodeGraphics(), {
      width: 400,
      height: 400,
      getPixel: () => color,
    }),
  );
  await deckle.pickFile({name, mimeType: 'image/png', buffer}, () =>
    deckle.chooseMenuItem('Add layer', 'Place file'),
  );
  await expect(deckle.getButton(`Layer ${name}`)).toBeVisible();
}

test('two placed images are reordered, blended, positioned and given an effect', async ({
  deckle,
  page,
}) => {
  await deckle.createDocument();
  await deckle.pressButton('Layers');
  await placeSquare(deckle, 'Yellow.png', [255, 255, 0, 255]);
  await placeSquare(deckle, 'Cyan.png', [0, 255, 255, 255]);

  const {x, y} = await page.getByLabel('Reorder Yellow.png').boundingBox();
  await deckle.pointer.dragFinger(
    {x: x + 20, y: y + 26},
    {x: x + 20, y: y - 40},
  );
  await deckle.pressButton('Layer Yellow.png');
  await deckle.chooseMenuItem('Blend mode', 'Multiply');
  await deckle.pressButton('Close');
  await deckle.pressButton('Properties');
  await deckle.fillField('X', '500');
  await deckle.chooseMenuItem('Add effect', 'Outline');

  const {getPixel} = await decodeImageFile(await deckle.exportFile('PNG'));
  expect([400, 600, 800, 902].map((column) => getPixel(column, 540))).toEqual([
    [0, 255, 255, 255],
    [0, 255, 0, 255],
    [255, 255, 0, 255],
    [0, 0, 0, 255],
  ]);
});
