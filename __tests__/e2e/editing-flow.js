import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {getStrokePoints} from '../../lib/document';
import {encodePixels} from '../support/pixels';
import {decodeImageFile, expect, test} from './support/deckle';

const WHITE = [255, 255, 255];

async function createPhotoFile() {
  const bytes = encodePixels(await createNodeGraphics(), {
    width: 600,
    height: 400,
    getPixel: (x, y) => [x % 256, y % 256, (x * y) % 200, 255],
  });
  return {name: 'Photo.png', mimeType: 'image/png', buffer: Buffer.from(bytes)};
}

async function readStrokes(deckle) {
  return (await deckle.readStoredLayers()).flatMap(({payload}) => [
    ...(payload?.operations.values() ?? []),
  ]);
}

async function drawLine(deckle) {
  await deckle.pointer.dragFinger(
    await deckle.getCanvasPoint(-100, 0),
    await deckle.getCanvasPoint(100, 0),
  );
}

async function readCenterPixel(deckle) {
  return deckle.readScreenPixel(await deckle.getCanvasPoint());
}

test('a pen stroke widens as its stored pressure rises', async ({deckle}) => {
  await deckle.createDocument();

  await deckle.pointer.dragPen(
    {...(await deckle.getCanvasPoint(-140, 0)), force: 0.1},
    {...(await deckle.getCanvasPoint(140, 0)), force: 1},
  );

  await expect.poll(() => readStrokes(deckle)).toHaveLength(1);
  const pressures = getStrokePoints((await readStrokes(deckle))[0]).map(
    ({pressure}) => pressure,
  );
  expect(pressures[0]).toBeCloseTo(0.1);
  expect(pressures.at(-1)).toBeCloseTo(1);
  expect(pressures).toEqual(
    [...pressures].sort((first, second) => first - second),
  );
  const image = await decodeImageFile(await deckle.exportFile('PNG'));
  const measureWidth = (x) =>
    Array.from(
      {length: image.height},
      (_, y) => image.getPixel(x, y)[3] / 255,
    ).reduce((sum, alpha) => sum + alpha);
  expect(measureWidth(900)).toBeGreaterThan(2 * measureWidth(200));
});

test('hiding an exposure adjustment restores the original pixels exactly', async ({
  deckle,
  page,
}) => {
  const photoFile = await createPhotoFile();
  await deckle.importFile(photoFile);
  await deckle.waitForEditor();
  await expect.poll(() => readCenterPixel(deckle)).not.toEqual(WHITE);
  const clip = {
    ...(await deckle.getCanvasPoint(-100, -60)),
    width: 200,
    height: 120,
  };
  const originalCanvas = await page.screenshot({clip});
  const isCanvasOriginal = async () =>
    originalCanvas.equals(await page.screenshot({clip}));

  await deckle.pressButton('Adjustments');
  await deckle.pressButton('Exposure');
  await deckle.fillField('Exposure value', '1,5');
  await deckle.pressButton('Close');
  await expect.poll(isCanvasOriginal).toBe(false);
  await deckle.pressButton('Layers');
  await deckle.pressButton('Hide Exposure');
  await deckle.pressButton('Close');

  await expect.poll(isCanvasOriginal).toBe(true);
  const exported = await decodeImageFile(await deckle.exportFile('PNG'));
  expect(
    Buffer.compare(
      exported.pixels,
      (await decodeImageFile(photoFile.buffer)).pixels,
    ),
  ).toBe(0);
});

test('edits are present after the autosave interval and a force-quit', async ({
  deckle,
  page,
}) => {
  await page.clock.install();
  await deckle.createDocument({name: 'Leaf'});
  await drawLine(deckle);
  const {updatedAt} = await deckle.readStoredDocument();

  await page.clock.fastForward(61000);
  await expect
    .poll(async () => (await deckle.readStoredDocument()).updatedAt)
    .not.toBe(updatedAt);
  await page.reload();
  await deckle.pressButton('Leaf');

  await deckle.waitForEditor();
  await expect
    .poll(async () => (await readCenterPixel(deckle))[0])
    .toBeLessThan(128);
});

test('an edit survives a force-quit before any autosave', async ({
  deckle,
  page,
}) => {
  await deckle.createDocument({name: 'Leaf'});
  await drawLine(deckle);
  await expect.poll(() => readStrokes(deckle)).toHaveLength(1);

  await page.reload();
  await deckle.pressButton('Leaf');

  await deckle.waitForEditor();
  await expect
    .poll(async () => (await readCenterPixel(deckle))[0])
    .toBeLessThan(128);
});

test('a two-finger tap undoes and a three-finger tap redoes', async ({
  deckle,
}) => {
  await deckle.createDocument();
  await drawLine(deckle);
  const fingers = await Promise.all(
    [-60, 0, 60].map((x) => deckle.getCanvasPoint(x, -80)),
  );

  await deckle.pointer.tapFingers(...fingers.slice(0, 2));
  await expect.poll(() => readCenterPixel(deckle)).toEqual(WHITE);
  await deckle.pointer.tapFingers(...fingers);

  await expect.poll(() => readCenterPixel(deckle)).not.toEqual(WHITE);
});

test('a pinch zooms and leaves no mark', async ({deckle}) => {
  await deckle.createDocument();
  await expect(deckle.getButton('Zoom')).toHaveText('32%');
  const getPath = (...offsets) =>
    Promise.all(offsets.map((x) => deckle.getCanvasPoint(x, 0)));

  await deckle.pointer.dragFingers(
    await getPath(-40, -120),
    await getPath(40, 120),
  );

  await expect(deckle.getButton('Zoom')).toHaveText('97%');
  await expect(deckle.getButton('Undo')).toBeDisabled();
});
