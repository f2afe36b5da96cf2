import {createMosaic, writeDng} from '../../dev/fixtures/raw';
import {expect, test} from './support/deckle';

test('a RAW photo is developed, and its settings stay editable after a relaunch', async ({
  deckle,
  page,
}) => {
  const buffer = Buffer.from(
    writeDng(
      createMosaic(120, 80, (x, y, channel) => [260, 200, 130][channel]),
    ),
  );
  const readCenter = async () =>
    deckle.readScreenPixel(await deckle.getCanvasPoint());
  await deckle.importFile({
    name: 'Wall.dng',
    mimeType: 'image/x-adobe-dng',
    buffer,
  });
  await deckle.pressButton('Develop');

  await deckle.fillField('Exposure value', '+1,5');
  await deckle.pressButton('Pick gray');
  await deckle.pointer.dragFinger(await deckle.getCanvasPoint());
  await expect(deckle.getButton('As shot')).toBeEnabled();
  await expect
    .poll(
      async () =>
        (await deckle.readStoredLayers())[0].params.settings.whiteBalance,
    )
    .not.toBeNull();
  await page.reload();
  await page.getByText('Wall', {exact: true}).click();
  await deckle.pressButton('Develop');

  await expect(page.getByLabel('Exposure value')).toHaveValue('+1.50 EV');
  await expect.poll(readCenter).toEqual([165, 165, 165]);
});
