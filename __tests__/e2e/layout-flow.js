import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {
  PAGE_NUMBER_FIELD,
  getParagraphs,
  getSpans,
  getStoryText,
  isImageFrame,
} from '../../lib/document';
import {runTask} from '../../lib/runtime';
import {encodePixels} from '../support/pixels';
import {createTestEngine, getLineTexts} from '../support/text';
import {expect, test} from './support/deckle';

const BODY_TEXT =
  'The path leaves the harbour behind the old net store and climbs through gorse to the first headland. '.repeat(
    30,
  );

/** Drags a finger through `[x, y]` offsets from the center of the canvas. One offset is a tap. */
async function touchCanvas(deckle, ...offsets) {
  await deckle.pointer.dragFinger(
    ...(await Promise.all(
      offsets.map((offset) => deckle.getCanvasPoint(...offset)),
    )),
  );
}

async function createPhotoFile() {
  const bytes = encodePixels(await createNodeGraphics(), {
    width: 300,
    height: 200,
    getPixel: (x, y) => [230, y, x / 2, 255],
  });
  return {name: 'bay.png', mimeType: 'image/png', buffer: Buffer.from(bytes)};
}

async function readStoryTexts(deckle) {
  return [...(await deckle.readStoredDocument()).stories.values()].map(
    getStoryText,
  );
}

test('builds a brochure with a master, page numbers, linked frames and a wrapped image', async ({
  deckle,
  page,
}) => {
  await deckle.createDocument({preset: 'a4', pageCount: 2});
  await deckle.selectTab('Layout');

  await deckle.pressButton('Pages');
  await deckle.selectTab('Masters');
  await deckle.pressButton('New master');
  await deckle.pressButton('Text');
  await touchCanvas(deckle, [-130, 195]);
  await deckle.chooseMenuItem('Insert', 'Page number');
  await deckle.pressButton('Finish typing');
  await deckle.pressButton('Back to pages');

  await deckle.pressButton('Text');
  await touchCanvas(deckle, [-120, -180], [120, -20]);
  await deckle.typeStoryText(BODY_TEXT);
  await expect(page.getByText('This text does not fit.')).toBeVisible();
  await deckle.pressButton('Link frames');
  await deckle.pressButton('Page 2');
  await touchCanvas(deckle, [-120, -180], [120, 100]);

  await deckle.pressButton('Page 1');
  await deckle.pressButton('Image frame');
  await deckle.chooseMenuItem('Frame shape', 'Ellipse');
  await touchCanvas(deckle, [-40, -140], [40, -60]);
  await deckle.pickFile(await createPhotoFile(), () =>
    deckle.chooseMenuItem('Add image', 'Choose file'),
  );
  await expect(page.getByText(/^\d+ ppi$/)).toBeVisible();
  await deckle.pressButton('Properties');
  await deckle.chooseMenuItem('Text wrap', 'Around its shape');
  await deckle.pressButton('Close');

  await expect
    .poll(
      async () =>
        (await deckle.readStoredLayers()).find(isImageFrame)?.textWrap?.mode,
    )
    .toBe('shape');
  const document = await deckle.readStoredDocument();
  const [folio, body] = document.stories.values();
  const engine = createTestEngine(document);
  const layouts = await runTask(engine.layOutStory(body.id));
  const baselines = layouts[0].lines.map(({baseline}) => baseline);
  expect(getStoryText(folio)).toBe(PAGE_NUMBER_FIELD);
  expect(
    getLineTexts(await runTask(engine.layOutFrame(folio.frameIds[0], 1))),
  ).toEqual(['2']);
  expect(layouts.map(({hasOverflow}) => hasOverflow)).toEqual([true, false]);
  expect(layouts.flatMap(getLineTexts).join('')).toBe(BODY_TEXT);
  // A baseline that the image divides has a line on either side of it.
  expect(new Set(baselines).size).toBeLessThan(baselines.length);
});

test('types, formats, finds and replaces text', async ({deckle, page}) => {
  await deckle.createDocument();
  await deckle.selectTab('Layout');
  await deckle.pressButton('Text');
  await touchCanvas(deckle, [-150, -100]);
  await expect(page.getByLabel('Story text')).toBeFocused();
  await page.keyboard.type('Five dayz');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('s\n');
  await deckle.pressButton('Bold');
  await expect(page.getByLabel('Story text')).toBeFocused();
  await page.keyboard.type('on fot');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('o');
  await deckle.pressButton('Finish typing');

  await deckle.chooseMenuItem('More', 'Find and replace');
  await deckle.fillField('Find', 'five');
  await deckle.fillField('Replace with', 'Six');
  await deckle.pressButton('Replace all');

  await expect
    .poll(() => readStoryTexts(deckle))
    .toEqual(['Six days\non foot']);
  const [story] = (await deckle.readStoredDocument()).stories.values();
  expect(
    getParagraphs(story).map(
      (paragraph) =>
        ({...paragraph.format, ...getSpans(paragraph)[0].format}).fontWeight,
    ),
  ).toEqual([undefined, 700]);
});
