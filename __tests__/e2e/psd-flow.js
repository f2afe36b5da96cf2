import {createHash} from 'node:crypto';

import {
  createPixelLength,
  createPixelRecord,
  createPsd,
  createTextRecord,
} from '../../dev/fixtures/psd';
import {decodePsd, getNameTree} from '../support/psd';
import {expect, test} from './support/deckle';

function createPsdFile(bytes) {
  return {
    name: 'Poster.psd',
    mimeType: 'image/vnd.adobe.photoshop',
    buffer: Buffer.from(bytes),
  };
}

test('imports three named layers and keeps the original, after refusing a truncated copy', async ({
  deckle,
  page,
}) => {
  const names = ['Sky', 'Hills', 'Sun'];
  const bytes = createPsd(
    names.map((name, index) =>
      createPixelRecord({name, top: 12 * index, color: [80 * index, 120, 200]}),
    ),
  );

  await deckle.importFile(createPsdFile(bytes.slice(0, -20)));
  await expect(page.getByText('Could not read this file')).toBeVisible();
  await deckle.pickFile(createPsdFile(bytes), () =>
    deckle.pressButton('Choose a file'),
  );
  await deckle.waitForEditor();

  await expect
    .poll(async () => deckle.readScreenPixel(await deckle.getCanvasPoint()))
    .toEqual([80, 120, 200]);
  const document = await deckle.readStoredDocument();
  expect(getNameTree(document)).toEqual(names);
  expect(document.assets.get(document.sourceAssetId).sha256).toBe(
    createHash('sha256').update(bytes).digest('hex'),
  );
});

test('follows the report to a text layer, edits it and sends a layered PSD back', async ({
  deckle,
  page,
}) => {
  const bytes = createPsd([
    createPixelRecord({
      name: 'Card',
      color: [240, 220, 180],
      effects: {
        innerGlow: {
          enabled: true,
          size: createPixelLength(6),
          color: {r: 200, g: 80, b: 0},
        },
      },
    }),
    createTextRecord('Sale'),
  ]);

  await deckle.importFile(createPsdFile(bytes));
  await expect(
    page.getByText('The inner glow effect became a separate pixel layer'),
  ).toBeVisible();
  await deckle.pressButton('Open');
  await deckle.waitForEditor();
  await deckle.selectTab('Layout');
  await deckle.chooseMenuItem('More', 'Import report');
  await expect(page.getByText('The font “Futura PT” is missing')).toBeVisible();
  await deckle.pressButton('Sale');
  await deckle.pressButton('Layers');
  await deckle.chooseMenuItem('Layer actions', 'Edit text');
  await expect(page.getByLabel('Story text')).toBeFocused();
  await page.keyboard.insertText('s');
  await deckle.pressButton('Finish typing');

  await deckle.selectTab('Photo');
  await deckle.pressButton('Adjustments');
  await deckle.pressButton('Vignette');
  await deckle.chooseMenuItem('More', 'Export');
  await deckle.selectTab('PSD');
  await deckle.pressButton('Export');
  await expect(page.getByText('its result became a pixel layer')).toBeVisible();
  const psd = decodePsd(await deckle.saveExportedFile());

  expect(psd.children).toMatchObject([
    {name: 'Card'},
    {name: 'Card: Inner glow'},
    {text: {text: 'Sales'}},
    {name: 'Vignette'},
  ]);
});
