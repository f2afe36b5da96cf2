import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {encodePixels} from '../support/pixels';
import {decodeImageFile, expect} from './support/deckle';
import {TEST_LOGINS, test} from './support/server';

const SUBJECT_COLOR = [220, 40, 30, 255];
const BACKGROUND_COLOR = [60, 130, 70, 255];

async function openPhotoAs(email, {deckle, signIn}) {
  await deckle.pressButton('Account');
  await signIn(email);
  await deckle.pressButton('Back');
  const bytes = encodePixels(await createNodeGraphics(), {
    width: 400,
    height: 300,
    getPixel: (x, y) =>
      Math.hypot(x - 200, y - 150) < 90 ? SUBJECT_COLOR : BACKGROUND_COLOR,
  });
  await deckle.importFile({
    name: 'Ball.png',
    mimeType: 'image/png',
    buffer: Buffer.from(bytes),
  });
  await deckle.waitForEditor();
}

test('Denoise is locked on the free plan, and leads to Upgrade', async ({
  deckle,
  page,
  signIn,
}) => {
  await openPhotoAs(TEST_LOGINS.free, {deckle, signIn});

  await deckle.chooseMenuItem('More', 'AI Studio');
  await deckle.selectTab('Denoise');

  await expect(deckle.getButton('Preview')).toBeHidden();
  await deckle.pressButton('Upgrade');
  await expect(page.getByText('Free plan')).toBeVisible();
});

test('Remove Background at 50 adds a layer and leaves the original untouched', async ({
  deckle,
  signIn,
}) => {
  await openPhotoAs(TEST_LOGINS.premium, {deckle, signIn});
  const [original] = await deckle.readStoredLayers();

  await deckle.pressButton('AI Studio');
  await deckle.selectTab('Remove Background');
  await deckle.fillField('Feather strength value', '50');
  await deckle.pressButton('Preview');
  await deckle.pressButton('Apply');

  await expect
    .poll(() => deckle.readStoredLayers())
    .toMatchObject([
      original,
      {type: 'ai-result', params: {tool: 'cutout', strength: 50}},
      {name: 'Mask'},
    ]);
  const {getPixel} = await decodeImageFile(await deckle.exportFile('PNG'));
  expect([getPixel(200, 150), getPixel(20, 20)]).toEqual([
    SUBJECT_COLOR,
    [0, 0, 0, 0],
  ]);
});

test('offline, the AI Studio asks for a connection and creates no job', async ({
  context,
  deckle,
  page,
  signIn,
}) => {
  await openPhotoAs(TEST_LOGINS.premium, {deckle, signIn});

  await context.setOffline(true);
  await deckle.pressButton('AI Studio');

  await expect(page.getByText('Connect to use AI tools')).toBeVisible();
  await expect(deckle.getButton('Preview')).toBeHidden();
  expect(
    await page.evaluate(() => localStorage.getItem('app/aiJobs')),
  ).toBeNull();
});
