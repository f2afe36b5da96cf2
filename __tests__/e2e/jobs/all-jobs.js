import {test} from '../support/deckle';
import {makeBrochure} from './brochure-job';
import {editClientFiles} from './client-files-job';
import {JobPage} from './job-page';
import {makeLogo} from './logo-job';
import {editPhoto} from './photo-job';

test('a logo and a photo are made, and printed in a brochure', async ({
  deckle,
}, testInfo) => {
  const job = new JobPage(deckle, testInfo);

  const logoFile = await test.step('logo', () => makeLogo(job));
  const photoFile = await test.step('photo', () => editPhoto(job));
  await test.step('brochure', () => makeBrochure(job, {logoFile, photoFile}));
});

test('the headlines of a PSD and an INDD are changed and sent back', async ({
  deckle,
}, testInfo) => {
  await editClientFiles(new JobPage(deckle, testInfo));
});
