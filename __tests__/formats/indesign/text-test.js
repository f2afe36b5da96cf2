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
  resolveFormat,
} from '../../../lib/document';
import {
  findLayer,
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
