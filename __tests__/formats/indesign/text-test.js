import {
  describeIdmlBook,
  formatElement,
  formatImage,
  formatItem,
  formatParagraphs,
  formatProperties,
  formatRun,
  formatStory,
  formatText,
} from '../../../dev/fixtures/idml';
import {
  getParagraphs,
  getShownMasterLayerIds,
  getSpans,
  resolveFormat,
} from '../../../lib/document';
import {createRange} from '../../../lib/runtime';
import {
  findLayer,
  getLayerPosition,
  getLayerText,
  importIdml,
  importStory,
  layOutLayer,
} from '../../support/indesign';
import {getLineTexts} from '../../support/text';

function formatBody(...paragraphs) {
  return formatElement('Story', {Self: 'body'}, ...paragraphs);
}

function getBodyParagraphs(imported) {
  return getParagraphs(
    imported.document.stories.get(findLayer(imported, 'Body').params.storyId),
  );
}

function formatWrap(offsets) {
  return formatElement(
    'TextWrapPreference',
    {TextWrapMode: 'BoundingBoxTextWrap'},
    formatElement('Properties', {}, formatElement('TextWrapOffset', offsets)),
  );
}

function listPageFrames({document, layers}) {
  return document.pages.map(({id}) =>
    layers.find(({type, pageId}) => type === 'text' && pageId === id),
  );
}

describe('stories', () => {
  it('flows text through frames in thread order, not stacking order', async () => {
    const imported = await importIdml({
      items: [
        formatItem('TextFrame', {
          Self: 'b',
          Name: 'Second',
          ParentStory: 'body',
        }),
        formatItem('TextFrame', {
          Self: 'a',
          ParentStory: 'body',
          NextTextFrame: 'b',
          box: [0, 0, 100, 12],
        }),
      ],
      stories: [formatStory('body', formatText('One\nTwo'))],
    });

    expect(
      getLineTexts(await layOutLayer(imported, findLayer(imported, 'Second'))),
    ).toEqual(['Two']);
  });

  it('keeps the columns and insets of a frame', async () => {
    const insets = [1, 2, 3, 4].map((value) => `<ListItem>${value}</ListItem>`);
    const preference = formatElement(
      'TextFramePreference',
      {TextColumnCount: 2, TextColumnGutter: 9},
      formatProperties({InsetSpacing: insets}),
    );
    const {layers} = await importIdml({
      items: [
        formatItem('TextFrame', {Self: 'a', ParentStory: 'body'}, preference),
      ],
    });

    expect(layers[0].params).toMatchObject({
      columnCount: 2,
      columnGutter: 9,
      insets: {top: 1, left: 2, bottom: 3, right: 4},
    });
  });

  it('stores only what a style changes from the style that it is based on', async () => {
    const heading = formatElement(
      'ParagraphStyle',
      {Self: 'Heading', Name: 'Heading', PointSize: 20},
      formatProperties({BasedOn: '$ID/Base'}),
    );
    const imported = await importStory(
      formatBody(
        formatParagraphs(
          {AppliedParagraphStyle: 'Heading'},
          formatRun({}, formatText('Title')),
        ),
      ),
      {paragraphStyles: [heading]},
    );

    const [paragraph] = getBodyParagraphs(imported);
    expect(
      imported.document.paragraphStyles.get(paragraph.styleId).format,
    ).toEqual({fontSize: 20});
    expect(resolveFormat(imported.document, paragraph).fontFamily).toBe(
      'Cousine',
    );
  });

  it('applies local formatting over a character style', async () => {
    const style = formatElement('CharacterStyle', {
      Self: 'Strong',
      Name: 'Strong',
      FontStyle: 'Bold',
      PointSize: 12,
    });
    const imported = await importStory(
      formatBody(
        formatParagraphs(
          {},
          formatRun(
            {AppliedCharacterStyle: 'Strong', PointSize: 14},
            formatText('Loud'),
          ),
        ),
      ),
      {resources: [formatElement('RootCharacterStyleGroup', {}, style)]},
    );

    const [paragraph] = getBodyParagraphs(imported);
    expect(
      resolveFormat(imported.document, paragraph, paragraph.runs[0]),
    ).toMatchObject({fontWeight: 700, fontSize: 14});
  });

  it('keeps linked and inserted text, but not notes or deleted text', async () => {
    const imported = await importStory(
      formatStory(
        'body',
        formatElement('HyperlinkTextSource', {}, formatText('<a> & ')),
        formatElement('Note', {}, formatText('check')),
        formatElement('Change', {ChangeType: 'DeletedText'}, formatText('old')),
        formatElement(
          'Change',
          {ChangeType: 'InsertedText'},
          formatText('new'),
        ),
      ),
    );

    expect(getLayerText(imported, findLayer(imported, 'Body'))).toBe(
      '<a> & new',
    );
  });

  it('starts the paragraph after a page break in the next frame', async () => {
    const imported = await importStory(
      formatBody(
        formatParagraphs(
          {},
          formatRun({ParagraphBreakType: 'NextPage'}, formatText('One\n')),
          formatRun({}, formatText('Two\nThree')),
        ),
      ),
    );

    expect(
      getBodyParagraphs(imported).map(({format}) => format.startsIn),
    ).toEqual([undefined, 'frame', undefined]);
  });

  it('ignores and reports a setting with an invalid value', async () => {
    const imported = await importStory(
      formatBody(
        formatParagraphs(
          {},
          formatRun({PointSize: '100%'}, formatText('Text')),
        ),
      ),
    );

    expect(getBodyParagraphs(imported)[0].runs[0].format).toEqual({});
    expect(imported.report).toContain('invalid values');
  });

  it('reports a missing font with its substitute', async () => {
    const {report} = await importStory(
      formatStory(
        'body',
        formatProperties({AppliedFont: 'Minion Pro'}),
        formatText('Text'),
      ),
    );

    expect(report).toContain('“Minion Pro” is missing, so Tinos is shown');
  });

  it('makes a headline frame taller when its substitute font needs one more line', async () => {
    const imported = await importIdml({
      items: [
        formatItem('TextFrame', {
          Self: 'a',
          ParentStory: 'body',
          box: [0, 0, 50, 10],
        }),
      ],
      stories: [
        formatStory(
          'body',
          formatProperties({AppliedFont: 'Narrow Mono'}),
          formatText('Summer sale'),
        ),
      ],
    });

    expect(
      getLineTexts(await layOutLayer(imported, imported.layers[0])),
    ).toEqual(['Summer ', 'sale']);
  });
});

describe('facing pages with page numbers and a wrapped image', () => {
  let imported;

  beforeAll(async () => {
    const image = formatItem(
      'Rectangle',
      {box: [-180, 60, 70, 50]},
      formatWrap({Right: 10}),
      formatImage({}),
    );
    imported = await importIdml(
      describeIdmlBook({
        pageCount: 3,
        story: formatStory('body', formatText('word '.repeat(300))),
        getPageItems: (pageIndex) => (pageIndex === 1 ? [image] : []),
      }),
    );
  });

  it('shows sequential page numbers', async () => {
    const {document} = imported;
    const layouts = await Promise.all(
      document.pages.map((page, index) =>
        layOutLayer(
          imported,
          document.layers.get(getShownMasterLayerIds(document, page)[0]),
          index,
        ),
      ),
    );

    expect(layouts.flatMap(getLineTexts)).toEqual(['1', '2', '3']);
  });

  it('sets the lines beside the image after its right offset', async () => {
    const {lines} = await layOutLayer(imported, listPageFrames(imported)[1]);

    // In the frame, the image spans y = 40 to 90 and ends at x = 70.
    expect(lines.slice(2, 9).map(({x}) => x)).toEqual([
      0, 80, 80, 80, 80, 80, 0,
    ]);
  });
});

describe('tables', () => {
  function formatTable(rowCount, cells, attributes = {}) {
    return formatElement(
      'Table',
      attributes,
      createRange(0, rowCount).map(() =>
        formatElement('Row', {SingleRowHeight: 20}),
      ),
      [60, 80].map((SingleColumnWidth) =>
        formatElement('Column', {SingleColumnWidth}),
      ),
      cells.map(({text, ...cell}) =>
        formatElement(
          'Cell',
          cell,
          formatParagraphs({}, formatRun({}, formatText(text))),
        ),
      ),
    );
  }
  const CELLS = [
    {
      Name: '0:0',
      ColumnSpan: 2,
      text: 'Title',
      FillColor: 'Color/Red',
      BottomEdgeStrokeWeight: 3,
      BottomEdgeStrokeColor: 'Color/Black',
    },
    {Name: '0:1', text: 'Left'},
    {Name: '1:1', text: 'Right'},
  ];

  it('gives each cell a text frame at its position', async () => {
    const imported = await importStory(
      formatStory('body', formatTable(2, CELLS)),
    );

    expect(
      ['Title', 'Left', 'Right'].map((name) =>
        getLayerPosition(imported, findLayer(imported, name)),
      ),
    ).toEqual([
      [20, 30],
      [20, 50],
      [80, 50],
    ]);
    expect(imported.report).toContain('A table became a group');
  });

  it('keeps fills and rules', async () => {
    const imported = await importStory(
      formatStory('body', formatTable(2, CELLS)),
    );

    expect(
      findLayer(imported, 'Fills').payload.subpaths[0].nodes[2],
    ).toMatchObject({x: 140, y: 20});
    expect(findLayer(imported, 'Rules').params.stroke.width).toBe(3);
  });

  it('sets the following text below the table', async () => {
    const imported = await importStory(
      formatStory('body', formatTable(2, CELLS), formatText('\nAfter')),
    );

    expect(
      (await layOutLayer(imported, findLayer(imported, 'Body'))).lines.at(-1)
        .baseline,
    ).toBe(52);
  });

  it('makes a row as tall as its text needs', async () => {
    const imported = await importStory(
      formatStory(
        'body',
        formatTable(1, [{Name: '0:0', text: 'One\nTwo\nThree'}]),
      ),
    );

    expect(
      (await layOutLayer(imported, findLayer(imported, 'One Two Three')))
        .hasOverflow,
    ).toBe(false);
  });

  it('continues a long table in the next frame', async () => {
    const cells = createRange(0, 14).map((row) => ({
      Name: `0:${row}`,
      text: `R${row}`,
    }));
    const imported = await importIdml(
      describeIdmlBook({
        pageCount: 2,
        story: formatStory('body', formatTable(14, cells)),
      }),
    );

    expect(
      ['R11', 'R12'].map((name) => findLayer(imported, name).pageId),
    ).toEqual(imported.document.pages.map(({id}) => id));
  });
});

describe('anchored objects and footnotes', () => {
  const formatFootnote = (text) =>
    formatElement(
      'Footnote',
      {},
      formatParagraphs(
        {},
        formatRun({}, `<Content><?ACE 4?> ${text}</Content>`),
      ),
    );

  it('keeps room in the line for an inline object', async () => {
    const icon = formatItem('Rectangle', {Name: 'Icon', box: [0, 0, 30, 40]});
    const imported = await importStory(
      formatStory('body', formatText('ab'), icon, formatText('cd')),
    );

    expect(getLayerPosition(imported, findLayer(imported, 'Icon'))).toEqual([
      32, 30,
    ]);
    expect(
      (await layOutLayer(imported, findLayer(imported, 'Body'))).lines[0],
    ).toMatchObject({baseline: 40, width: expect.closeTo(54)});
  });

  it('puts an anchored text frame in the margin, with its story', async () => {
    const settings = {
      AnchoredPosition: 'Anchored',
      AnchorPoint: 'TopRightAnchor',
      VerticalReferencePoint: 'TextFrame',
      AnchorXoffset: 2,
    };
    const note = formatItem(
      'TextFrame',
      {Self: 'note', ParentStory: 'aside', box: [0, 0, 15, 40]},
      formatElement('AnchoredObjectSetting', settings),
    );
    const imported = await importStory(
      formatStory('body', note, formatText('Text')),
      {stories: [formatStory('aside', formatText('NB'))]},
    );

    expect(getLayerPosition(imported, findLayer(imported, 'NB'))).toEqual([
      3, 30,
    ]);
  });

  it('replaces a footnote by its superscript number', async () => {
    const imported = await importStory(
      formatStory('body', formatText('Claim'), formatFootnote('Source')),
    );

    expect(getSpans(getBodyParagraphs(imported)[0])).toMatchObject([
      {text: 'Claim'},
      {text: '1', format: {position: 'superscript'}},
    ]);
  });

  it('puts each footnote below the text of the page that refers to it', async () => {
    const lines = formatText('Line\n'.repeat(20));
    const imported = await importIdml(
      describeIdmlBook({
        pageCount: 2,
        story: formatStory(
          'body',
          formatFootnote('First'),
          lines,
          formatFootnote('Second'),
        ),
      }),
    );

    const notes = imported.layers.filter(({name}) => name === 'Footnotes');
    const [firstPage, secondPage] = imported.document.pages;
    expect(
      notes.map((layer) => [layer.pageId, getLayerText(imported, layer)]),
    ).toEqual([
      [firstPage.id, '1 First'],
      [secondPage.id, '2 Second'],
    ]);
    const layout = await layOutLayer(imported, listPageFrames(imported)[0]);
    expect(20 + layout.lines.at(-1).baseline).toBeLessThan(
      getLayerPosition(imported, notes[0])[1],
    );
  });
});
