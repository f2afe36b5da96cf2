import {createNodeServices} from '../../dev/stand-ins/node-services';
import {createColor} from '../../lib/color';
import {
  applyRecipes,
  createImageFrameLayer,
  deleteLayers,
  getStoryRange,
  replaceText,
  updateTextFrame,
} from '../../lib/document';
import {createEllipseSubpath} from '../../lib/geometry';
import {createImageFromPixels, getTextLayouts} from '../../lib/render';
import {AssetStore} from '../../lib/storage';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {openTestEditor, readCanvas} from '../support/editor';
import {renderPage} from '../support/rendering';
import {createTextDocument} from '../support/text';

const RED = createColor('rgb', [1, 0, 0]);
// U+2588 fills its whole 24 px wide cell.
const RED_BLOCK = {text: '█', format: {fontSize: 40, color: RED}};

async function storeBlueImage() {
  const services = await createNodeServices();
  const assetStore = new AssetStore(services.fileSystem, 'test');
  const asset = await assetStore.writeImage(
    createImageFromPixels(services.graphics.Skia, {
      pixels: Uint8Array.of(0, 0, 255, 255),
      width: 1,
      height: 1,
    }),
  );
  return {services, assetStore, asset, assets: new Map([[asset.id, asset]])};
}

function setText(text) {
  return (draft) =>
    replaceText(draft, {
      storyId: 'story',
      range: getStoryRange(draft.stories.get('story')),
      text,
    });
}

it('draws glyphs in their color', async () => {
  const {getPixel} = await renderPage(createTextDocument([RED_BLOCK]));

  expect([getPixel(12, 15), getPixel(30, 15)]).toEqual([
    [255, 0, 0, 255],
    [0, 0, 0, 0],
  ]);
});

it('draws the fallback image until the text is edited', async () => {
  const {asset, assets, ...storage} = await storeBlueImage();
  const document = createTextDocument(
    [RED_BLOCK],
    [{fallbackAssetId: asset.id, fallbackTransform: [50, 0, 0, 50, 0, 0]}],
    {assets},
  );
  const edited = applyRecipes(document, [setText('██')]).document;

  expect((await renderPage(document, storage)).getPixel(12, 15)).toEqual([
    0, 0, 255, 255,
  ]);
  expect((await renderPage(edited, storage)).getPixel(12, 15)).toEqual([
    255, 0, 0, 255,
  ]);
});

it('draws imported glyph runs until the text is edited', async () => {
  const {subpaths} = createRectangleLayer({x: 100}).payload;
  const document = createTextDocument(
    ['a'],
    [{importedGlyphRuns: [{subpaths, color: RED}]}],
  );
  const edited = applyRecipes(document, [setText('b')]).document;

  expect((await renderPage(document)).getPixel(150, 50)).toEqual([
    255, 0, 0, 255,
  ]);
  expect((await renderPage(edited)).getPixel(150, 50)).toEqual([0, 0, 0, 0]);
});

it('crops an image to the shape of its frame', async () => {
  const {asset, assets, ...storage} = await storeBlueImage();
  const frame = createImageFrameLayer({
    subpaths: [createEllipseSubpath(100, 100)],
    assetId: asset.id,
    contentTransform: [100, 0, 0, 100, 0, 0],
  });

  const {getPixel} = await renderPage(
    createTestDocument([frame], {assets}),
    storage,
  );

  expect([getPixel(50, 50), getPixel(5, 5)]).toEqual([
    [0, 0, 255, 255],
    [0, 0, 0, 0],
  ]);
});

it.each([
  [
    'headline text gets shorter',
    [{sizing: 'auto', transform: [1, 0, 0, 1, 0, 50]}],
    setText('a'),
  ],
  [
    'text moves into a linked frame',
    [{}, {transform: [1, 0, 0, 1, 130, 0]}],
    (draft) => updateTextFrame(draft, {layerId: 'frame0', height: 24}),
  ],
  [
    'the first linked frame is deleted',
    [{}, {transform: [1, 0, 0, 1, 130, 0]}],
    (draft) => deleteLayers(draft, {layerIds: ['frame0']}),
  ],
])('updates the canvas when %s', async (_, frames, recipe) => {
  const editor = await openTestEditor(
    createTextDocument(['aaaaaa bbbbbb cccccc dddddd'], frames),
  );
  await readCanvas(editor);

  editor.execute('Edit', recipe);
  await getTextLayouts(editor.context).waitUntilChecked();

  const expected = await readCanvas(await openTestEditor(editor.getDocument()));
  expect(
    Buffer.compare((await readCanvas(editor)).pixels, expected.pixels),
  ).toBe(0);
});
