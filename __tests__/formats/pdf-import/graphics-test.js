import {formatForm, formatStream} from '../../../dev/fixtures/pdf';
import {BLUE, CLEAR, RED, expectHalves, importPdf} from '../../support/pdf';

const FILL_PAGE = '0 0 72 72 re f';
const RED_TO_BLUE =
  '<</FunctionType 2 /Domain [0 1] /C0 [1 0 0] /C1 [0 0 1] /N 1>>';

describe('pages', () => {
  it('takes the size from the trim box and the bleed from the bleed box', async () => {
    const {document} = await importPdf({
      pageEntries: '/TrimBox [12 12 60 48] /BleedBox [6 6 66 54]',
    });

    expect(document.pages).toMatchObject([
      {width: 200, height: 150, bleed: 25},
    ]);
  });

  it('turns a rotated page upright', async () => {
    const result = await importPdf({
      content: '1 0 0 rg 0 0 72 36 re f',
      pageEntries: '/Rotate 90',
    });

    await expectHalves(result, RED, CLEAR);
  });
});

describe('paths', () => {
  it('keeps the style of a stroke', async () => {
    const {layers} = await importPdf({
      content: '6 w 1 J 2 j [12] 0 d 0 0 m 72 72 l S',
    });

    expect(layers[0].params).toMatchObject({
      fill: null,
      stroke: {width: 25, cap: 'round', join: 'bevel', dashes: [50, 50]},
    });
  });

  it('puts objects that share a clip in one masked group', async () => {
    const {layers} = await importPdf({
      content: `0 0 m 72 0 l 0 72 l W n ${FILL_PAGE} ${FILL_PAGE}`,
    });

    expect(layers.map(({name}) => name)).toEqual([
      'Clip group',
      'Clip',
      'Path',
      'Path',
    ]);
  });

  it('drops a clip that cuts nothing', async () => {
    const {layers} = await importPdf({
      content: '5 5 50 50 re W n 10 10 20 20 re f',
    });

    expect(layers).toHaveLength(1);
  });
});

describe('color', () => {
  it('keeps CMYK values exactly, in a CMYK document', async () => {
    const {document, layers} = await importPdf({
      content: `1 0 0.6 0.05 k ${FILL_PAGE}`,
    });

    expect([
      document.colorMode,
      layers[0].params.fill.color.components,
    ]).toEqual(['CMYK', [1, 0, 0.6, 0.05]]);
  });

  it('makes a spot color a swatch, and keeps its tint', async () => {
    const {document, layers} = await importPdf({
      content: `/S cs 0.4 scn ${FILL_PAGE}`,
      resources:
        '/ColorSpace <</S [/Separation /Warm#20Red /DeviceCMYK <</FunctionType 2 /Domain [0 1] /C0 [0 0 0 0] /C1 [0 0.75 0.9 0] /N 1>>]>>',
    });

    const {swatchId, tint} = layers[0].params.fill.color;
    expect({tint, ...document.swatches.get(swatchId)}).toMatchObject({
      tint: 0.4,
      name: 'Warm Red',
      isSpot: true,
      color: {components: [0, 0.75, 0.9, 0]},
    });
  });

  it('turns a clipped shading into one path with the original gradient stops', async () => {
    const {layers} = await importPdf({
      content: '0 0 m 72 0 l 0 72 l W n /S sh',
      resources: `/Shading <</S <</ShadingType 2 /ColorSpace /DeviceRGB /Coords [0 0 72 0] /Function
        <</FunctionType 3 /Domain [0 1] /Bounds [0.25] /Encode [0 1 1 0] /Functions [1 0 R 1 0 R]>>>>>>`,
      objects: [RED_TO_BLUE],
    });

    expect(
      layers.map(({params}) =>
        params.fill.stops.map(
          ({offset, color}) => `${offset}: ${color.components}`,
        ),
      ),
    ).toEqual([['0: 1,0,0', '0.25: 0,0,1', '1: 1,0,0']]);
  });

  it('leaves the area past a shading that is not extended clear', async () => {
    const result = await importPdf({
      content: '/S sh',
      resources: `/Shading <</S <</ShadingType 2 /ColorSpace /DeviceRGB /Coords [30 0 40 0] /Extend [true false] /Function ${RED_TO_BLUE}>>>>`,
    });

    await expectHalves(result, RED, CLEAR);
  });

  it('draws a mesh shading through its function', async () => {
    const result = await importPdf({
      content: '/S sh',
      resources: '/Shading <</S 1 0 R>>',
      objects: [
        formatStream(
          `/ShadingType 5 /VerticesPerRow 2 /ColorSpace /DeviceRGB /BitsPerCoordinate 8 /BitsPerComponent 8 /Decode [0 72 0 72 0 1] /Function ${RED_TO_BLUE}`,
          [0, 0, 0, 255, 0, 255, 0, 255, 0, 255, 255, 255],
        ),
      ],
    });

    await expectHalves(result, [221, 0, 34, 255], [30, 0, 225, 255]);
  });

  it('repeats an uncolored tiling pattern in the current color', async () => {
    const result = await importPdf({
      content: `/C cs 0 0 1 /P scn ${FILL_PAGE}`,
      resources:
        '/Pattern <</P 1 0 R>> /ColorSpace <</C [/Pattern /DeviceRGB]>>',
      objects: [
        formatStream(
          '/PatternType 1 /PaintType 2 /BBox [0 0 12 72] /XStep 12 /YStep 72',
          '6 0 6 72 re f',
        ),
      ],
    });

    await expectHalves(result, BLUE, CLEAR);
  });
});

describe('transparency', () => {
  it('gives a transparency group the opacity and blend mode of its use', async () => {
    const {layers} = await importPdf({
      content: '/G gs /X Do',
      resources:
        '/ExtGState <</G <</ca 0.5 /BM /Multiply>>>> /XObject <</X 1 0 R>>',
      objects: [
        formatForm(`${FILL_PAGE} ${FILL_PAGE}`, '/Group <</S /Transparency>>'),
      ],
    });

    expect(
      layers.map(({opacity, blendMode}) => `${blendMode} ${opacity}`),
    ).toEqual(['multiply 0.5', 'normal 1', 'normal 1']);
  });

  it('applies a luminosity soft mask', async () => {
    const result = await importPdf({
      content: `/G gs 1 0 0 rg ${FILL_PAGE}`,
      resources: '/ExtGState <</G <</SMask <</S /Luminosity /G 1 0 R>>>>>>',
      objects: [formatForm('1 g 0 0 36 72 re f')],
    });

    await expectHalves(result, RED, CLEAR);
  });
});

describe('layers', () => {
  it('makes optional content nested groups with their names, visibility and locks', async () => {
    const {layers} = await importPdf({
      content: `/OC /A BDC ${FILL_PAGE} EMC /OC /B BDC ${FILL_PAGE} EMC`,
      resources: '/Properties <</A 1 0 R /B 2 0 R>>',
      catalogEntries:
        '/OCProperties <</OCGs [1 0 R 2 0 R] /D <</Order [1 0 R [2 0 R]] /OFF [2 0 R] /Locked [1 0 R]>>>>',
      objects: [
        '<</Type /OCG /Name (Map)>>',
        '<</Type /OCG /Name <feff00c9007400e9>>>',
      ],
    });

    expect(layers.filter(({type}) => type === 'group')).toMatchObject([
      {name: 'Map', visible: true, locked: true},
      {name: 'Été', visible: false, parentId: layers[0].id},
    ]);
  });

  it('reads the layers of an Illustrator CS2 file', async () => {
    const {layers} = await importPdf({
      content: `/Layer /A BDC ${FILL_PAGE} EMC`,
      resources: '/Properties <</A <</Title (Ink) /Visible false>>>>',
    });

    expect(layers).toMatchObject([
      {name: 'Ink', visible: false},
      {type: 'vector'},
    ]);
  });

  it.each([
    ['two styles', (index) => index % 2, /same style were combined/],
    [
      'a style each',
      (index) => index / 10200,
      /different colors were combined/,
    ],
  ])(
    'combines 10,201 paths with %s, and reports it',
    async (name, getBlue, pattern) => {
      const squares = Array.from(
        {length: 10201},
        (_, index) =>
          `1 0 ${getBlue(index).toFixed(5)} rg ${(index % 101) / 4} ${Math.floor(index / 101) / 2} 0.25 0.5 re f`,
      );

      const {messages} = await importPdf({content: squares.join('\n')});

      expect(messages).toEqual([expect.stringMatching(pattern)]);
    },
  );
});
