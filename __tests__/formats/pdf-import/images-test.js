import {formatDeflatedStream, formatStream} from '../../../dev/fixtures/pdf';
import {createNodeServices} from '../../../dev/stand-ins/node-services';
import {readInkSamples} from '../../../lib/formats/raster/ink-images';
import {ImageFormat} from '../../../lib/render';
import {createCmykJpeg} from '../../support/jpeg';
import {
  BLACK,
  BLUE,
  CLEAR,
  RED,
  WHITE,
  expectHalves,
  importPdf,
} from '../../support/pdf';
import {encodePixels} from '../../support/pixels';

function importImage(...objects) {
  return importPdf({
    content: '1 0 0 rg 72 0 0 72 0 0 cm /I Do',
    resources: '/XObject <</I 1 0 R>>',
    objects,
  });
}

describe('images', () => {
  const IMAGE = '/Subtype /Image /Width 2 /Height 1';
  const RGB_IMAGE = `${IMAGE} /ColorSpace /DeviceRGB /BitsPerComponent 8`;
  const RED_AND_BLUE = [255, 0, 0, 0, 0, 255];
  const BILEVEL_IMAGE =
    '/Subtype /Image /Width 8 /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 1';
  // Four white and four black pixels in Group 4 coding, and the end of the block.
  const FAX_DATA = '36c0040040';
  const JBIG2_SIZE = '00000008 00000001 00000000 00000000';
  // A page information segment, and a generic region in fax coding.
  const JBIG2_DATA = `00000000 30 00 01 00000013 ${JBIG2_SIZE} 00 0000 00000001 26 00 01 00000017 ${JBIG2_SIZE} 00 01 ${FAX_DATA}`;
  // A codestream of RED_AND_BLUE.
  const JPEG_2000_DATA =
    'ff4fff51002f000000000002000000010000000000000000000000020000000100000000000000000003070101070101070101ff52000c00000001000004040001ff5c00044040ff90000a0000000000200001ff93df80200bb28a7fdf8010093fdf801805a2ddffd9';

  it.each([
    [
      'a PNG predictor',
      [
        formatDeflatedStream(
          `${RGB_IMAGE} /DecodeParms <</Predictor 15 /Colors 3 /Columns 2>>`,
          Buffer.from([1, 255, 0, 0, 1, 0, 255]),
        ),
      ],
      RED,
      BLUE,
    ],
    [
      'a palette of 4 bits',
      [
        formatStream(
          `${IMAGE} /BitsPerComponent 4 /ColorSpace [/Indexed /DeviceRGB 1 <0000ffff0000>]`,
          [0x10],
        ),
      ],
      RED,
      BLUE,
    ],
    [
      '16 bits and an inverting Decode',
      [
        formatStream(
          `${IMAGE} /BitsPerComponent 16 /ColorSpace /DeviceGray /Decode [1 0]`,
          [0, 0, 255, 255],
        ),
      ],
      WHITE,
      BLACK,
    ],
    [
      'a color key',
      [formatStream(`${RGB_IMAGE} /Mask [0 0 0 0 255 255]`, RED_AND_BLUE)],
      RED,
      CLEAR,
    ],
    [
      'a soft mask',
      [
        formatStream(`${RGB_IMAGE} /SMask 2 0 R`, RED_AND_BLUE),
        formatStream(
          `${IMAGE} /ColorSpace /DeviceGray /BitsPerComponent 8`,
          [0, 255],
        ),
      ],
      CLEAR,
      BLUE,
    ],
    [
      'a stencil mask of its size',
      [
        formatStream(`${RGB_IMAGE} /Mask 2 0 R`, RED_AND_BLUE),
        formatStream(`${IMAGE} /ImageMask true`, [0x40]),
      ],
      RED,
      CLEAR,
    ],
    [
      'a finer stencil mask',
      [
        formatStream(`${RGB_IMAGE} /Mask 2 0 R`, RED_AND_BLUE),
        formatStream('/Width 8 /Height 1 /ImageMask true', [0x0f]),
      ],
      RED,
      CLEAR,
    ],
    [
      'the fill color',
      [formatStream(`${IMAGE} /ImageMask true`, [0x40])],
      RED,
      CLEAR,
    ],
    [
      'CCITT coding',
      [
        formatStream(
          `${BILEVEL_IMAGE} /Filter [/ASCIIHexDecode /CCITTFaxDecode] /DecodeParms [null <</K -1 /Columns 8>>]`,
          FAX_DATA,
        ),
      ],
      WHITE,
      BLACK,
    ],
    [
      'CCITT rows that refer to runs of length 0',
      [
        formatStream(
          `${BILEVEL_IMAGE} /Height 3 /Filter [/ASCIIHexDecode /CCITTFaxDecode] /DecodeParms [null <</K -1 /Columns 8>>]`,
          '26a1b9b63e002002',
        ),
      ],
      WHITE,
      BLACK,
    ],
    [
      'JBIG2 coding',
      [
        formatStream(
          `${BILEVEL_IMAGE} /Filter [/ASCIIHexDecode /JBIG2Decode]`,
          JBIG2_DATA,
        ),
      ],
      WHITE,
      BLACK,
    ],
    [
      'JPEG 2000 coding',
      [
        formatStream(
          `${IMAGE} /Filter [/ASCIIHexDecode /JPXDecode]`,
          JPEG_2000_DATA,
        ),
      ],
      RED,
      BLUE,
    ],
  ])('draws an image with %s', async (name, objects, left, right) => {
    await expectHalves(await importImage(...objects), left, right);
  });

  it('reads an inline image whose data contains its end keyword', async () => {
    const result = await importPdf({
      content: '72 0 0 72 0 0 cm BI /W 4 /H 1 /CS /G /BPC 8 ID  EI \nEI',
    });

    await expectHalves(result, [32, 32, 32, 255], [32, 32, 32, 255]);
  });

  it('stores JPEG data as it is', async () => {
    const {graphics} = await createNodeServices();
    const jpeg = encodePixels(graphics, {
      width: 2,
      height: 1,
      getPixel: () => RED,
      format: ImageFormat.JPEG,
    });

    const {document, layers, assetStore} = await importImage(
      formatStream(`${RGB_IMAGE} /Filter /DCTDecode`, jpeg),
    );

    expect([
      ...(await assetStore.readBytes(
        document.assets.get(layers[0].params.assetId),
      )),
    ]).toEqual([...jpeg]);
  });

  it.each([
    [true, '/Decode [1 0 1 0 1 0 1 0]'],
    [false, ''],
  ])(
    'keeps the inks of a CMYK JPEG whose isAdobe is %s',
    async (isAdobe, decode) => {
      const {document, layers, assetStore} = await importImage(
        formatStream(
          `/Subtype /Image /Width 8 /Height 8 /ColorSpace /DeviceCMYK /Filter /DCTDecode ${decode}`,
          createCmykJpeg([255, 0, 0, 0], {isAdobe}),
        ),
      );

      const {inkAssetId} = document.assets.get(layers[0].params.assetId);
      expect([
        ...(
          await readInkSamples(assetStore, document.assets.get(inkAssetId))
        ).subarray(0, 4),
      ]).toEqual([255, 0, 0, 0]);
    },
  );
});
