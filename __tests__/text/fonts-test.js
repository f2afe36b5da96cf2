import {
  createNodeServices,
  loadBundledAsset,
} from '../../dev/stand-ins/node-services';
import {runTask} from '../../lib/runtime';
import {AssetStore} from '../../lib/storage';
import {
  TextEngine,
  findFontFace,
  getGlyphRuns,
  listFontFaces,
  parsePostscriptName,
  readFontMetadata,
  writeFontAsset,
} from '../../lib/text';
import {createTextDocument} from '../support/text';

const BUNDLED_FACES = listFontFaces({assets: new Map()}, {});

it('describes each bundled face as its file does', async () => {
  const metadata = await Promise.all(
    BUNDLED_FACES.map(async ({bundledPath}) =>
      readFontMetadata(await loadBundledAsset(bundledPath)),
    ),
  );

  expect(metadata).toMatchObject(
    BUNDLED_FACES.map(({family, weight, isItalic, postscriptName}) => ({
      family,
      weight,
      isItalic,
      postscriptName,
    })),
  );
});

it.each([
  [
    {fontFamily: 'poppins', fontWeight: 900, isItalic: true},
    'Poppins-700-italic',
    false,
  ],
  [
    {fontFamily: 'Unknown', postscriptName: 'Oswald-Light'},
    'Oswald-300',
    false,
  ],
  [{fontFamily: 'Arial', fontWeight: 700}, 'Arimo-700', true],
  [{fontFamily: 'Times New Roman'}, 'Tinos-400', true],
  [{fontFamily: 'Courier New'}, 'Cousine-400', true],
  [{fontFamily: 'Minion Pro'}, 'Tinos-400', true],
])('finds a face for %j', (format, id, isSubstitute) => {
  expect(findFontFace(BUNDLED_FACES, format)).toMatchObject({
    face: {id},
    isSubstitute,
  });
});

it.each([
  [
    'ABCDEF+MinionPro-SemiboldIt',
    {fontFamily: 'Minion Pro', fontWeight: 600, isItalic: true},
  ],
  [
    'TimesNewRomanPS-BoldMT',
    {fontFamily: 'Times New Roman', fontWeight: 700, isItalic: false},
  ],
])('parses the PostScript name %s', (name, expected) => {
  expect(parsePostscriptName(name)).toMatchObject(expected);
});

it('loads only the fonts that the text uses', async () => {
  const services = {loadBundledAsset: jest.fn(loadBundledAsset)};

  await runTask(
    new TextEngine({
      document: createTextDocument(['abc']),
      services,
    }).layOutStory('story'),
  );

  expect(services.loadBundledAsset.mock.calls).toEqual([
    ['fonts/Cousine-400.ttf'],
  ]);
});

it('sets text in a font asset of the document', async () => {
  const services = await createNodeServices();
  const assetStore = new AssetStore(services.fileSystem, 'test');
  const asset = await writeFontAsset(
    assetStore,
    await loadBundledAsset('fonts/Oswald-400.ttf'),
    {family: 'Client Sans'},
  );
  const document = createTextDocument(
    [{text: 'a', format: {fontFamily: 'Client Sans'}}],
    [{}],
    {assets: new Map([[asset.id, asset]])},
  );

  const layout = await runTask(
    new TextEngine({document, services, assetStore}).layOutFrame('frame0'),
  );

  expect(getGlyphRuns(layout)[0].font.face).toBe(asset);
});

it('rejects a truncated font file', async () => {
  const bytes = await loadBundledAsset('fonts/Oswald-400.ttf');

  await expect(readFontMetadata(bytes.slice(0, 2000))).rejects.toThrow(
    'Could not read this file',
  );
});
