import {readPsd} from 'ag-psd';

import {getStoryText} from '../../../lib/document';
import {readPdfSyntax} from '../../support/pdf-syntax';
import {expect} from '../support/deckle';
import {createGuideInddFile, createPosterPsdFile} from './sample-files';

async function openFile(job, file) {
  await job.importFile(file);
  const openButton = job.getButton('Open');
  await openButton.or(job.page.getByTestId('canvas')).waitFor();
  if (await openButton.isVisible()) {
    await job.saveScreenshot('import-report');
    await openButton.click();
  }
  await job.waitForEditor();
  await job.selectTab('Layout');
}

async function editPoster(job) {
  await openFile(job, createPosterPsdFile());
  job.spreadAspectRatio = 3 / 4;
  await job.pressButton('Text');
  await job.dragOnSpread([0.3, 0.13]);
  await job.chooseMenuItem('Edit text', 'Select all');
  await job.typeStoryText('Autumn sailings');
  await job.pressButton('Finish typing');
  await job.usePanel('Layers', () => job.saveScreenshot('psd'));

  const {children} = readPsd(await job.exportFile('PSD'), {
    useRawData: true,
    skipThumbnail: true,
  });
  await job.pressButton('Back');

  expect(children.map(({name, text}) => text?.text ?? name)).toEqual([
    'Bay',
    'Every hour from the old quay',
    'Autumn sailings',
  ]);
}

async function editGuide(job) {
  await openFile(job, createGuideInddFile());
  await job.chooseMenuItem('More', 'Find and replace');
  await job.fillField('Find', 'Five days');
  await job.fillField('Replace with', 'A week');
  await job.pressButton('Replace all');
  await job.saveScreenshot('indd');
  await job.pressButton('Close');

  const syntax = readPdfSyntax(await job.exportFile('PDF'));

  const {stories} = await job.readStoredDocument('Guide');
  expect([...stories.values()].map(getStoryText)).toContainEqual(
    expect.stringMatching(/^A week on foot/),
  );
  expect(syntax.match(/\/TrimBox/g)).toHaveLength(3);
}

export async function editClientFiles(job) {
  await editPoster(job);
  await editGuide(job);
}
