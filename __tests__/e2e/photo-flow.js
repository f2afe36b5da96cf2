import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {encodePixels} from '../support/pixels';
import {decodeImageFile, expect, test} from './support/deckle';

const SKY = [120, 170, 220, 255];
const ORANGE = [230, 120, 30, 255];

async function createPhoto(name, size, getPixel) {
  return {
    name,
    mimeType: 'image/png',
    buffer: Buffer.from(
      encodePixels(await createNodeGraphics(), {...size, getPixel}),
    ),
  };
}

test('a photo is cropped and healed, and the subject of a second one is composited into it', async ({
  deckle,
  page,
}) => {
  await deckle.importFile(
    await createPhoto('Sky.png', {width: 600, height: 400}, (x, y) =>
      Math.hypot(x - 300, y - 200) < 8 ? [30, 20, 20, 255] : SKY,
    ),
  );
  await deckle.waitForEditor();

  await deckle.pressButton('Crop');
  await deckle.chooseMenuItem('Aspect ratio', '1:1');
  await deckle.pressButton('Apply');
  await deckle.pressButton('Retouch');
  await deckle.pointer.dragFinger(await deckle.getCanvasPoint());
  await expect
    .poll(async () => deckle.readScreenPixel(await deckle.getCanvasPoint()))
    .toEqual(SKY.slice(0, 3));

  const ball = await createPhoto(
    'Ball.png',
    {width: 300, height: 300},
    (x, y) =>
      Math.hypot(x - 150, y - 85) < 45 ? ORANGE : [30, 90 + y / 5, 50, 255],
  );
  await deckle.pressButton('Layers');
  await deckle.pickFile(ball, () =>
    deckle.chooseMenuItem('Add layer', 'Place file'),
  );
  await expect(deckle.getButton('Layer Ball.png')).toBeVisible();
  await deckle.pressButton('Close');
  await deckle.pressButton('Select');
  await deckle.pressButton('Select subject');
  await deckle.pressButton('Mask');
  await expect(page.getByRole('toolbar', {name: 'Selection'})).toBeHidden();

  const {width, height, getPixel} = await decodeImageFile(
    await deckle.exportFile('PNG'),
  );
  expect([width, height]).toEqual([400, 400]);
  expect([getPixel(200, 135), getPixel(200, 200), getPixel(100, 300)]).toEqual([
    ORANGE,
    SKY,
    SKY,
  ]);
});
