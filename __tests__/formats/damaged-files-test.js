import {createNodeGraphics} from '../../dev/stand-ins/node-graphics';
import {loadBundledAsset} from '../../dev/stand-ins/node-services';
import {ImageFormat} from '../../lib/render';
import {UserError} from '../../lib/runtime';
import {writeFontAsset} from '../../lib/text';
import {createEnvironment, exportDocument} from '../support/exporting';
import {createDamagedCopies, findUncleanErrors} from '../support/imports';
import {createCmykJpeg} from '../support/jpeg';
import {encodePixels} from '../support/pixels';
import {renderPage} from '../support/rendering';
import {createTextDocument} from '../support/text';

// The other formats have this test beside their fixtures.

const FONT_HEADER_BYTE_SIZE = 600;

describe('a document or a clean error results from', () => {
  it.each(['PNG', 'JPEG'])('a damaged %s', async (formatName) => {
    const bytes = encodePixels(await createNodeGraphics(), {
      width: 16,
      height: 16,
      getPixel: (x, y) => [16 * x, 16 * y, 0, 255],
      format: ImageFormat[formatName],
    });

    expect(await findUncleanErrors(bytes, 100)).toEqual([]);
  });

  it('a damaged CMYK JPEG', async () => {
    const bytes = createCmykJpeg([9, 99, 199, 0], {isAdobe: true});

    expect(await findUncleanErrors(bytes, 60)).toEqual([]);
  });

  it('a damaged .deckle file', async () => {
    const {bytes} = await exportDocument(createTextDocument(['Text']), {
      format: 'deckle',
    });

    expect(await findUncleanErrors(bytes, 60)).toEqual([]);
  });
});

it('sets text in a font with damaged tables, or refuses the font cleanly', async () => {
  const bytes = await loadBundledAsset('fonts/Oswald-400.ttf');
  const environment = await createEnvironment();
  async function setText(header) {
    const copy = Buffer.concat([header, bytes.subarray(FONT_HEADER_BYTE_SIZE)]);
    const asset = await writeFontAsset(environment.assetStore, copy, {
      family: 'Damaged',
    });
    const document = createTextDocument(
      [{text: 'Café', format: {fontFamily: 'Damaged'}}],
      [{}],
      {assets: new Map([[asset.id, asset]])},
    );
    await renderPage(document, {...environment, scale: 0.1});
  }
  const errors = [];

  for (const header of createDamagedCopies(
    bytes.subarray(0, FONT_HEADER_BYTE_SIZE),
    80,
  ))
    await setText(header).catch((error) => errors.push(error));

  expect(errors.filter((error) => !(error instanceof UserError))).toEqual([]);
});
