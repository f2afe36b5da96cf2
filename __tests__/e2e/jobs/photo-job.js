import {decodeImageFile, expect} from '../support/deckle';
import {
  BAY_SIZE,
  DUST_POSITION,
  createBalloonFile,
  createBayRawFile,
} from './sample-files';

/** Develops, crops and heals a RAW photo, and adds a cutout. Resolves to its JPEG file. */
export async function editPhoto(job) {
  await job.importFile(createBayRawFile());
  job.spreadAspectRatio = BAY_SIZE.width / BAY_SIZE.height;
  await job.pressButton('Develop');
  await job.fillField('Exposure value', '0.6');
  await job.saveScreenshot('photo-develop');
  await job.pressButton('Close');

  await job.pressButton('Crop');
  await job.chooseMenuItem('Aspect ratio', '1:1');
  await job.pressButton('Apply');
  job.spreadAspectRatio = 1;
  await job.pressButton('Retouch');
  await job.dragOnSpread(DUST_POSITION);
  await expect.poll(() => job.readStoredLayers('Bay')).toHaveLength(2);

  const balloonFile = await createBalloonFile();
  await job.usePanel('Layers', async () => {
    await job.pickFile(balloonFile, () =>
      job.chooseMenuItem('Add layer', 'Place file'),
    );
    await expect(job.getButton('Layer Balloon.jpg')).toBeVisible();
  });
  await job.pressButton('Select');
  await job.pressButton('Select subject');
  await job.getButton('Mask').waitFor();
  await job.saveScreenshot('photo-subject');
  await job.pressButton('Mask');
  await job.pressButton('Move');
  await job.dragOnSpread([0.5, 0.47], [0.27, 0.27]);
  await job.usePanel('Layers', () => job.saveScreenshot('photo'));

  const buffer = await job.exportFile('JPEG');
  await job.pressButton('Back');

  const {width, height, getPixel} = await decodeImageFile(buffer);
  const [healedRed] = getPixel(
    ...DUST_POSITION.map((fraction) => fraction * width),
  );
  expect([width, height]).toEqual([BAY_SIZE.height, BAY_SIZE.height]);
  expect(healedRed).toBeGreaterThan(90);
  return {name: 'Bay.jpg', mimeType: 'image/jpeg', buffer};
}
