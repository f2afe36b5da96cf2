import {readPdfSyntax} from '../support/pdf-syntax';
import {expect, test} from './support/deckle';

/** Draws a shape over the center of the page, and opens the picker for its fill. */
async function drawShapeAndPickFill(deckle) {
  await deckle.selectTab('Vector');
  await deckle.pressButton('Shapes');
  await deckle.pointer.dragFinger(
    await deckle.getCanvasPoint(-100, -100),
    await deckle.getCanvasPoint(100, 60),
  );
  await deckle.pressButton('Fill and stroke');
  await deckle.pressButton('Fill color');
}

async function typeInks(deckle, percentages) {
  for (const [index, name] of [
    'Cyan',
    'Magenta',
    'Yellow',
    'Black',
  ].entries()) {
    await deckle.fillField(`${name} value`, String(percentages[index]));
  }
}

test('a two-page CMYK document is exported for print with typed inks, bleed and crop marks', async ({
  deckle,
  page,
}) => {
  await deckle.createDocument({name: 'Flyer', preset: 'a4', pageCount: 2});
  await drawShapeAndPickFill(deckle);
  await typeInks(deckle, [100, 0, 60, 5]);
  await deckle.pressButton('Done');
  await deckle.pressButton('Back');
  await page.getByText('Flyer').filter({visible: true}).click();
  await deckle.waitForEditor();

  const syntax = readPdfSyntax(
    await deckle.exportFile('PDF', async () => {
      await deckle.fillField('To page', '3');
      await expect(page.getByText('Enter a page from 1 to 2')).toBeVisible();
      await deckle.pressButton('All pages');
      await deckle.fillField('Bleed in mm', '3 mm');
      await page.getByRole('switch', {name: 'Crop marks'}).click();
      await deckle.pressButton('Save preset');
      await deckle.fillField('Name', 'Print shop');
      await deckle.pressButton('Save');
      await deckle.selectTab('TIFF');
      await deckle.chooseMenuItem('Choose a preset', 'Print shop');
    }),
  );

  expect(
    syntax.match(/\/BleedBox \[17\.0\d+ .*\/TrimBox \[25\.5\d+ /g),
  ).toHaveLength(2);
  expect(syntax.match(/CS 1 SCN/g)).toHaveLength(2);
  expect(syntax).toMatch(/1 0 0\.6 0\.05 k[^]*0 0 0 1 K/);
});

test('a color out of gamut is flagged, replaced, and kept as a swatch that preflight checks', async ({
  deckle,
  page,
}) => {
  const readCenterPixel = async () =>
    deckle.readScreenPixel(await deckle.getCanvasPoint(20, 20));
  await deckle.createDocument({preset: 'a5'});
  await drawShapeAndPickFill(deckle);
  await deckle.fillField('Hex color', '#00ff00');
  await deckle.pressButton('Done');
  await deckle.chooseMenuItem('More', 'Color and swatches');
  await page.getByRole('switch', {name: 'Out-of-gamut warning'}).click();
  await deckle.pressButton('Close');
  await expect.poll(readCenterPixel).toEqual([128, 128, 128]);

  await deckle.pressButton('Fill and stroke');
  await deckle.pressButton('Fill color');
  await deckle.pressButton('Use nearest printable color');
  await deckle.pressButton('Add swatch');
  await deckle.pressButton('Done');
  await deckle.chooseMenuItem('More', 'Color and swatches');
  await deckle.selectTab('Swatches');
  await page.getByRole('button', {name: /^Edit \d+\//}).click();
  await typeInks(deckle, [100, 90, 90, 90]);
  await deckle.pressButton('Done');
  await deckle.chooseMenuItem('More', 'Export');
  await deckle.pressButton('Export');

  await expect(page.getByText('A color uses 370% ink')).toBeVisible();
  await deckle.pressButton('Rectangle');
  await deckle.waitForEditor();
});
