import {expect, test} from './support/deckle';

test('a fresh install shows the empty state with New and Import', async ({
  deckle,
  page,
}) => {
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(deckle.getButton('New')).toBeVisible();
  await expect(deckle.getButton('Import')).toBeVisible();
});

test('a new A4 CMYK document opens with 2 page thumbnails and a CMYK badge', async ({
  deckle,
  page,
}) => {
  await deckle.createDocument({preset: 'a4', pageCount: 2});

  await expect(page.getByRole('button', {name: /^Page \d+$/})).toHaveCount(2);
  await expect(page.getByText('CMYK', {exact: true})).toBeVisible();
});

test('a 501st page is refused', async ({deckle, page}) => {
  await deckle.createDocument({preset: 'a4', pageCount: 500});

  await deckle.pressButton('Add page');

  await expect(page.getByText('Page limit reached (500)')).toBeVisible();
  expect((await deckle.readStoredDocument()).pages).toHaveLength(500);
});

test('invalid values are explained beside their fields', async ({
  deckle,
  page,
}) => {
  await deckle.pressButton('New');
  await deckle.fillField('Width', 'wide');
  await deckle.fillField('Page count', '501');

  await deckle.pressButton('Create');

  await expect(page.getByRole('alert').filter({hasText: 'Enter'})).toHaveText([
    /Enter a size such as/,
    'Enter a whole number from 1 to 500',
  ]);
});

test('a document can be renamed, duplicated, found and deleted on Home', async ({
  deckle,
  page,
}) => {
  async function chooseAction(name, action) {
    await deckle.getButton(name).click({delay: 900});
    await page.getByRole('menuitem', {name: action}).click();
  }
  await deckle.createDocument({name: 'Draft'});
  await deckle.pressButton('Back');

  await chooseAction('Draft', 'Rename');
  await deckle.fillField('Name', 'Café poster');
  await deckle.pressButton('Rename');
  await chooseAction('Café poster', 'Duplicate');
  await expect(deckle.getButton('Café poster copy')).toBeVisible();
  await deckle.pressButton('Search');
  await deckle.fillField('Search documents', 'cafe poster c');
  await expect(deckle.getButton('Café poster')).toBeHidden();
  await chooseAction('Café poster copy', 'Delete');
  await deckle.pressButton('Delete');
  await deckle.pressButton('Close search');

  await expect(page.getByRole('button', {name: /^Café poster/})).toHaveCount(1);
});

test('a corrupt file is refused and creates nothing', async ({
  deckle,
  page,
}) => {
  await deckle.importFile({
    name: 'broken.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 2]),
  });

  await expect(page.getByText('Could not read this file')).toBeVisible();
  await deckle.pressButton('Back');
  await expect(page.getByText('No documents yet')).toBeVisible();
});
