import {
  describeIdmlBook,
  formatElement,
  formatItem,
  formatParagraphs,
  formatRun,
  formatStory,
  formatText,
} from '../../../dev/fixtures/idml';
import {getParagraphs, getSpans} from '../../../lib/document';
import {createRange} from '../../../lib/runtime';
import {
  findLayer,
  getLayerPosition,
  getLayerText,
  importIdml,
  importStory,
  layOutLayer,
} from '../../support/indesign';

function getBodyParagraphs(imported) {
  return getParagraphs(
    imported.document.stories.get(findLayer(imported, 'Body').params.storyId),
  );
}

function listPageFrames({document, layers}) {
  return document.pages.map(({id}) =>
    layers.find(({type, pageId}) => type === 'text' && pageId === id),
  );
}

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
