import {
  HELVETICA_RESOURCES,
  createPdf,
  encryptPdf,
  formatType1Font,
} from '../../dev/fixtures/pdf';
import {getStoryText} from '../../lib/document';
import {expect, test} from './support/deckle';

const PDF_BYTES = createPdf({
  pages: ['One', 'Two', 'Three'].map(
    (text) => `BT /F 20 Tf 14 30 Td (${text}) Tj ET`,
  ),
  resources: HELVETICA_RESOURCES,
});

function describeFile(buffer) {
  return {name: 'Menu.pdf', mimeType: 'application/pdf', buffer};
}

function pollLayerNames(deckle) {
  return expect.poll(async () =>
    (await deckle.readStoredLayers()).map(({name}) => name),
  );
}

test('a locked PDF asks for its password and a page range, and opens as text layers', async ({
  deckle,
  page,
}) => {
  await deckle.importFile(describeFile(await encryptPdf(PDF_BYTES, 'sesame')));
  await page.getByLabel('Password').fill('guess');
  await deckle.pressButton('Unlock');
  await expect(page.getByText('That password is not right')).toBeVisible();
  await page.getByLabel('Password').fill('sesame');
  await deckle.pressButton('Unlock');

  await page.getByLabel('From page').fill('4');
  await deckle.pressButton('Continue');
  await expect(page.getByText('Enter a page from 1 to 3')).toBeVisible();
  await page.getByLabel('From page').fill('2');
  await deckle.pressButton('Continue');

  await deckle.waitForEditor();
  await pollLayerNames(deckle).toEqual(['Two', 'Three']);
});

test('placing a PDF asks which page to place', async ({deckle, page}) => {
  await deckle.createDocument();
  await deckle.pressButton('Layers');
  await deckle.pickFile(describeFile(PDF_BYTES), () =>
    deckle.chooseMenuItem('Add layer', 'Place file'),
  );

  await page.getByLabel('Page', {exact: true}).fill('3');
  await deckle.pressButton('Continue');

  await pollLayerNames(deckle).toContain('Three');
});

test('typing in imported text names a character that its font lacks', async ({
  deckle,
  page,
}) => {
  const bytes = createPdf({
    content: 'BT /F 20 Tf 3 28 Td [(AA) -300 (A)] TJ ET',
    resources:
      '/Font <</F <</Subtype /Type1 /FirstChar 65 /Widths [1000] /FontDescriptor <</FontFile 1 0 R>>>>>>',
    objects: [formatType1Font()],
  });
  await deckle.importFile(describeFile(bytes));
  await deckle.selectTab('Layout');
  await deckle.pressButton('Text');

  await deckle.pointer.dragFinger(await deckle.getCanvasPoint());
  await page.getByLabel('Story text').pressSequentially('z');

  await expect(page.getByText('The font from the file has no z')).toBeVisible();
  await expect
    .poll(async () =>
      [...(await deckle.readStoredDocument()).stories.values()].map(
        getStoryText,
      ),
    )
    .toEqual([expect.stringMatching(/^(?=.*z)[Az ]{5}$/)]);
});
