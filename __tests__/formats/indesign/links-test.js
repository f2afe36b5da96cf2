import {readFileSync} from 'node:fs';

import {strToU8, zipSync} from 'fflate';
import {produce} from 'immer';

import {
  createIdml,
  formatElement,
  formatImage,
  formatItem,
  formatProperties,
} from '../../../dev/fixtures/idml';
import {createInddBook} from '../../../dev/fixtures/indd';
import {relinkFrameImages} from '../../../lib/document';
import {
  createTwoColorPng,
  findLayer,
  importPublication,
  importIdml,
} from '../../support/indesign';
import {renderPage} from '../../support/rendering';

const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

/** The image covers the frame, which spans x = 20 to 120 and y = 30 to 80. */
function formatImageFrame(image, ...children) {
  return formatItem(
    'Rectangle',
    {},
    formatImage({transform: '2.5 0 0 2.5 0 0', ...image}, ...children),
  );
}

async function renderImageHalves(imported) {
  const {getPixel} = await renderPage(imported.document, imported);
  return [getPixel(40, 50), getPixel(100, 50)];
}

function importPackage(linkName, files) {
  return importPublication(
    zipSync({
      'Job Folder/Job.idml': createIdml({
        items: [formatImageFrame({name: linkName})],
      }),
      ...files,
    }),
  );
}

describe('images', () => {
  it('shows an embedded image in its frame', async () => {
    const imported = await importIdml({
      items: [formatImageFrame({bytes: await createTwoColorPng()})],
    });

    expect(await renderImageHalves(imported)).toEqual([RED, BLUE]);
  });

  it('stores an image that is embedded twice once', async () => {
    const frame = formatImageFrame({bytes: await createTwoColorPng()});
    const {layers} = await importIdml({items: [frame, frame]});

    expect(layers[0].params.assetId).toBe(layers[1].params.assetId);
  });

  it('imports the rest of a document whose embedded image is damaged', async () => {
    const {layers, report} = await importIdml({
      items: [formatImageFrame({bytes: strToU8('not an image')})],
    });

    expect(layers[0].params.missingLinkName).toBe('photo.png');
    expect(report).toContain('“photo.png” could not be placed');
  });

  it('shows the thumbnail in the metadata of a missing link', async () => {
    const thumbnail = Buffer.from(await createTwoColorPng()).toString('base64');
    const packet = formatProperties({
      Contents: `<![CDATA[<xmpGImg:image>${thumbnail}</xmpGImg:image>]]>`,
    });
    const imported = await importIdml({
      items: [
        formatImageFrame(
          {},
          formatElement('MetadataPacketPreference', {}, packet),
        ),
      ],
    });

    expect(await renderImageHalves(imported)).toEqual([RED, BLUE]);
    expect(imported.report).toContain('low-resolution preview');
  });

  it('relinks every frame that misses a file, with the original crop', async () => {
    const frame = formatImageFrame({transform: '5 0 0 5 -30 -10'});
    const {document, layers} = await importIdml({items: [frame, frame]});

    const asset = {id: 'found', width: 400, height: 200};
    const relinked = produce(document, (draft) =>
      relinkFrameImages(draft, {layerId: layers[0].id, asset}),
    );

    expect(relinked.layers.get(layers[1].id).params).toMatchObject({
      assetId: 'found',
      missingLinkName: null,
      contentTransform: [0.5, 0, 0, 0.5, -30, -10],
    });
  });
});

describe('packages', () => {
  it('finds a link whose name differs in case and Unicode normalization', async () => {
    const imported = await importPackage('Café 1.png', {
      'Job Folder/Links/cafe\u0301 1.PNG': await createTwoColorPng(),
      '__MACOSX/Job Folder/._Job.idml': strToU8('resource fork'),
    });

    expect(await renderImageHalves(imported)).toEqual([RED, BLUE]);
  });

  it('links the images of an INDD file', async () => {
    const previewBytes = await createTwoColorPng(4, 2);
    const imported = await importPublication(
      zipSync({
        'Job.indd': createInddBook({
          addFirstPageItems: (writer) => [writer.addImageFrame(previewBytes)],
        }),
        'Links/photo.png': await createTwoColorPng(80, 40),
      }),
    );

    expect(
      imported.document.assets.get(
        findLayer(imported, 'photo.png').params.assetId,
      ).width,
    ).toBe(80);
  });

  it('places a linked drawing as shapes', async () => {
    const svg =
      '<svg width="4" height="2"><rect width="2" height="2" fill="red"/><rect x="2" width="2" height="2" fill="blue"/></svg>';
    const imported = await importPackage('logo.svg', {
      'Job Folder/Links/logo.svg': strToU8(svg),
    });

    expect(await renderImageHalves(imported)).toEqual([RED, BLUE]);
    expect(imported.layers.map(({type}) => type)).not.toContain('image');
  });

  it('renders a linked file with text at 300 dpi', async () => {
    const svg = '<svg width="40pt" height="20pt"><text y="20">Ad</text></svg>';
    const {document, layers} = await importPackage('ad.svg', {
      'Job Folder/Links/ad.svg': strToU8(svg),
    });

    expect(document.assets.get(layers[0].params.assetId).width).toBe(417);
  });

  it('adds its fonts to the document', async () => {
    const {document} = await importPackage('photo.png', {
      'Job Folder/Document fonts/Oswald.ttf': readFileSync(
        'assets/fonts/Oswald-400.ttf',
      ),
      'Job Folder/Document fonts/Empty.otf': new Uint8Array(0),
    });

    expect(
      [...document.assets.values()].filter(({format}) => format === 'font'),
    ).toMatchObject([{family: 'Oswald'}]);
  });

  it('keeps no extracted file that the document does not use', async () => {
    const {document, services, assetStore} = await importPackage('bad.png', {
      'Job Folder/Links/bad.png': strToU8('damaged'),
    });

    expect(
      await services.fileSystem.listDirectory(`${assetStore.directory}/assets`),
    ).toEqual([document.sourceAssetId]);
  });
});
