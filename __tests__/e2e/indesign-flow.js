import {
  createIdml,
  describeIdmlBook,
  formatImage,
  formatItem,
  formatProperties,
  formatStory,
  formatText,
} from '../../dev/fixtures/idml';
import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {isImageFrame} from '../../lib/document';
import {encodePixels} from '../support/pixels';
import {expect, test} from './support/deckle';

const BOOK = describeIdmlBook({
  pageCount: 3,
  story: formatStory(
    'body',
    formatProperties({AppliedFont: 'Minion Pro'}),
    formatText('The path leaves the harbour.'),
  ),
  getPageItems: (pageIndex) =>
    pageIndex === 0
      ? [
          formatItem(
            'Rectangle',
            {box: [20, 110, 160, 80]},
            formatImage({name: 'bay.png', transform: '4 0 0 4 0 0'}),
          ),
        ]
      : [],
});

test('imports IDML, relinks a missing image and chooses a substitute font', async ({
  deckle,
  page,
}) => {
  await deckle.importFile({
    name: 'Walks.idml',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(createIdml(BOOK)),
  });
  await expect(
    page.getByText('The font “Minion Pro” is missing'),
  ).toBeVisible();

  await deckle.pressButton('bay.png');
  await deckle.waitForEditor();
  await deckle.pressButton('Properties');
  const photo = encodePixels(await createNodeGraphics(), {
    width: 80,
    height: 40,
    getPixel: () => [230, 90, 40, 255],
  });
  await deckle.pickFile(
    {name: 'bay.png', mimeType: 'image/png', buffer: Buffer.from(photo)},
    () => deckle.pressButton('Choose file'),
  );
  await expect
    .poll(
      async () => (await deckle.readStoredLayers()).find(isImageFrame).params,
    )
    .toMatchObject({
      missingLinkName: null,
      contentTransform: [2, 0, 0, 2, 0, 0],
    });

  await deckle.chooseMenuItem('More', 'Import report');
  await deckle.pressButton('Choose font substitutes');
  await deckle.pressButton('Change Minion Pro');
  await page.getByLabel('Playfair Display').first().click();
  await expect
    .poll(async () =>
      (await deckle.readStoredDocument()).fontSubstitutes.get('Minion Pro'),
    )
    .toBe('Playfair Display');
});
