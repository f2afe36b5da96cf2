import {
  describeIdmlBook,
  formatElement,
  formatItem,
  formatPage,
  formatProperties,
  formatStory,
  formatText,
} from '../../../dev/fixtures/idml';
import {
  getChildIds,
  getPageLabel,
  getShownMasterLayerIds,
  getSpreads,
} from '../../../lib/document';
import {getLayerPosition, importIdml} from '../../support/indesign';
import {renderPage} from '../../support/rendering';

const FACING = {FacingPages: true};
const TWO_LAYERS = [
  formatElement('Layer', {Self: 'back', Name: 'Photos', Locked: true}),
  formatElement('Layer', {Self: 'front', Name: 'Captions'}),
];

function formatRectangle(attributes, ...children) {
  return formatItem(
    'Rectangle',
    {FillColor: 'Color/Red', ...attributes},
    ...children,
  );
}

function formatMaster(id, pageAttributes, ...items) {
  return formatElement(
    'MasterSpread',
    {Self: id, Name: id},
    formatPage({Self: `${id}Page`, ...pageAttributes}),
    ...items,
  );
}

async function importRectangle(attributes, {children = [], ...options} = {}) {
  const imported = await importIdml({
    ...options,
    items: [formatRectangle(attributes, ...children)],
  });
  return {...imported, layer: imported.layers[0]};
}

describe('pages', () => {
  it('converts the size, bleed, margins and columns of a print page to 300 dpi', async () => {
    const margins = {
      Top: 36,
      Right: 18,
      Bottom: 72,
      Left: 36,
      ColumnCount: 2,
      ColumnGutter: 18,
    };
    const {document} = await importIdml({
      unit: 'Inches',
      setup: {DocumentBleedTopOffset: 9},
      spreads: [
        [
          formatPage(
            {width: 612, height: 792},
            formatElement('MarginPreference', margins),
          ),
        ],
      ],
    });

    expect(document).toMatchObject({dpi: 300, unit: 'in', colorMode: 'CMYK'});
    expect(document.pages[0]).toMatchObject({
      width: 2550,
      height: expect.closeTo(3300),
      bleed: 37.5,
      margins: {top: 150, right: 75, bottom: 300, left: 150},
      columnCount: 2,
      columnGutter: 75,
    });
  });

  it('keeps a first spread of two pages together', async () => {
    const {document} = await importIdml({
      setup: FACING,
      spreads: [[formatPage({x: -200}), formatPage({})]],
    });

    expect(getSpreads(document).map(({pages}) => pages.length)).toEqual([2]);
  });

  it('copies an object across a fold to both pages of a spread that is split', async () => {
    const imported = await importIdml({
      spreads: [
        [
          formatPage({}),
          formatPage({x: 200}),
          formatRectangle({box: [140, 0, 100, 50]}),
        ],
      ],
    });

    expect(
      imported.layers.map((layer) => getLayerPosition(imported, layer)),
    ).toEqual([
      [140, 0],
      [-60, 0],
    ]);
  });

  it('measures a guide from its own page', async () => {
    const guide = formatElement('Guide', {
      Orientation: 'Vertical',
      Location: 250,
    });
    const {document} = await importIdml({
      setup: FACING,
      spreads: [
        [
          formatPage({Self: 'left', x: -200}),
          formatPage({Self: 'right'}, guide),
        ],
      ],
    });

    expect([...document.guides.values()]).toMatchObject([
      {pageId: document.pages[1].id, axis: 'x', position: 50},
    ]);
  });

  it('numbers pages by their sections', async () => {
    const {document} = await importIdml({
      ...describeIdmlBook({
        pageCount: 4,
        story: formatStory('body', formatText('Body')),
      }),
      resources: [
        formatElement(
          'Section',
          {PageStart: 'page1'},
          formatProperties({PageNumberStyle: 'LowerRoman'}),
        ),
        formatElement('Section', {
          PageStart: 'page3',
          ContinueNumbering: false,
          PageNumberStart: 7,
          SectionPrefix: 'A',
          IncludeSectionPrefix: true,
        }),
      ],
    });

    expect([0, 1, 2, 3].map((index) => getPageLabel(document, index))).toEqual([
      'i',
      'ii',
      'A7',
      'A8',
    ]);
  });
});

describe('masters and layers', () => {
  const getShownNames = ({document}, pageIndex) =>
    getShownMasterLayerIds(document, document.pages[pageIndex]).map(
      (id) => document.layers.get(id).name,
    );

  it('hides an overridden master item on that page only', async () => {
    const imported = await importIdml({
      masters: [
        formatMaster(
          'A',
          {},
          formatRectangle({Self: 'bar', Name: 'Bar'}),
          formatRectangle({Self: 'logo', Name: 'Logo'}),
        ),
      ],
      spreads: [
        [formatPage({AppliedMaster: 'A', OverrideList: 'bar n'})],
        [formatPage({AppliedMaster: 'A'})],
      ],
    });

    expect([0, 1].map((index) => getShownNames(imported, index))).toEqual([
      ['Logo'],
      ['Bar', 'Logo'],
    ]);
  });

  it('shows the items of the master that a master is based on', async () => {
    const imported = await importIdml({
      masters: [
        formatMaster('B', {AppliedMaster: 'A'}, formatRectangle({Name: 'Own'})),
        formatMaster('A', {}, formatRectangle({Name: 'Base'})),
      ],
      spreads: [[formatPage({AppliedMaster: 'B'})]],
    });

    expect(getShownNames(imported, 0)).toEqual(['Base', 'Own']);
  });

  it('keeps a master item of an upper layer above the page', async () => {
    const imported = await importIdml({
      resources: TWO_LAYERS,
      masters: [formatMaster('A', {}, formatRectangle({ItemLayer: 'front'}))],
      spreads: [
        [
          formatPage({AppliedMaster: 'A'}),
          formatRectangle({ItemLayer: 'back', FillColor: 'Color/Black'}),
        ],
      ],
    });

    const [red] = (await renderPage(imported.document, imported)).getPixel(
      50,
      50,
    );
    expect(red).toBeGreaterThan(200);
  });

  it('stacks items in a group for each named layer', async () => {
    const {document} = await importIdml({
      resources: TWO_LAYERS,
      items: [
        formatRectangle({ItemLayer: 'front'}),
        formatRectangle({ItemLayer: 'back'}),
      ],
    });

    expect(
      getChildIds(document, document.pages[0].id).map((id) =>
        document.layers.get(id),
      ),
    ).toMatchObject([
      {type: 'group', name: 'Photos', locked: true},
      {type: 'group', name: 'Captions', locked: false},
    ]);
  });

  it('hides and reports an item that does not print', async () => {
    const {layer, report} = await importRectangle({Nonprinting: true});

    expect(layer.visible).toBe(false);
    expect(report).toContain('not to print');
  });
});
