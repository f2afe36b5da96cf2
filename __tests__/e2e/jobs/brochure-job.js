import {readPdfSyntax} from '../../support/pdf-syntax';
import {expect} from '../support/deckle';
import {WALK_TEXT} from './sample-files';

const A5_ASPECT_RATIO = 148 / 210;

async function placePhoto(job, photoFile, ...corners) {
  await job.pressButton('Image frame');
  await job.dragOnSpread(...corners);
  await job.pickFile(photoFile, () =>
    job.chooseMenuItem('Add image', 'Choose file'),
  );
  await expect(job.page.getByText(/^\d+ ppi$/)).toBeVisible();
}

async function makeCover(job, {logoFile, photoFile}) {
  job.spreadAspectRatio = A5_ASPECT_RATIO;
  await placePhoto(job, photoFile, [0.16, 0.1], [0.84, 0.58]);
  await job.usePanel('Layers', async () => {
    await job.pickFile(logoFile, () =>
      job.chooseMenuItem('Add layer', 'Place file'),
    );
    await expect(job.getButton('Layer Coast logo')).toBeVisible();
  });
  await job.usePanel('Properties', async () => {
    for (const [name, value] of Object.entries({
      W: '72',
      H: '64',
      X: '38',
      Y: '130',
    }))
      await job.fillField(name, value);
  });
  await job.pressButton('Move');
  await job.saveScreenshot('brochure-cover');
}

async function makeFirstSpread(job, photoFile) {
  job.spreadAspectRatio = 2 * A5_ASPECT_RATIO;
  await job.pressButton('Page 2');
  await job.addHeadline({
    text: 'Five days on foot',
    position: [0.06, 0.14],
    font: 'Playfair Display',
    size: '42 pt',
    color: '#16465c',
  });
  await placePhoto(job, photoFile, [0.06, 0.3], [0.44, 0.84]);
  await job.pressButton('Text');
  await job.dragOnSpread([0.56, 0.1], [0.94, 0.9]);
  await job.typeStoryText(WALK_TEXT.repeat(22));
  await job.pressButton('Link frames');
  await job.getButton('Autoflow').last().click();
  await expect(job.page.getByText(/The text continues on/)).toBeVisible();
  await job.pressButton('Finish linking');
  await expect(job.page.getByText(/The text continues on/)).toBeHidden();
  await job.saveScreenshot('brochure');
}

/** Lays out 12 CMYK pages, and exports them for print. A preflight finding would stop the export. */
export async function makeBrochure(job, files) {
  await job.createDocument({
    name: 'Coast guide',
    preset: 'a5',
    pageCount: 12,
    facingPages: true,
  });
  await job.selectTab('Layout');
  await makeCover(job, files);
  await makeFirstSpread(job, files.photoFile);

  const syntax = readPdfSyntax(
    await job.exportFile('PDF', async () => {
      await job.fillField('Bleed in mm', '3');
      await job.page.getByRole('switch', {name: 'Crop marks'}).click();
      await job.saveScreenshot('brochure-export');
    }),
  );
  await job.pressButton('Back');
  await job.saveScreenshot('home');

  expect(syntax.match(/\/TrimBox/g)).toHaveLength(12);
  expect(syntax).toContain('/GTS_PDFX');
}
