import {
  PAGE_NUMBER_FIELD,
  getParagraphs,
  getStoryText,
  resolveFormat,
} from '../../lib/document';
import {renderPage} from '../support/rendering';
import {exportSvg, importSvg, renderSvg, wrapSvg} from '../support/svg';
import {createTextDocument} from '../support/text';

async function importText(markup) {
  const {document} = await importSvg(wrapSvg(markup));
  const stories = [...document.stories.values()];
  const [paragraph] = getParagraphs(stories[0]);
  return {
    document,
    texts: stories.map(getStoryText),
    layer: document.layers.get(stories[0].frameIds[0]),
    format: resolveFormat(document, paragraph, paragraph.runs.at(-1)),
  };
}

function countDifferentPixels(first, second) {
  return first.pixels.filter(
    (value, index) =>
      index % 4 === 3 && Math.abs(value - second.pixels[index]) > 160,
  ).length;
}

describe('import', () => {
  it('makes one story of the lines of a text element', async () => {
    const {texts, layer, format} = await importText(
      '<text x="50" y="20" text-anchor="middle"><tspan>Five days</tspan><tspan x="50" dy="18">on foot</tspan></text>',
    );

    expect([texts, layer.transform, format.leading, format.alignment]).toEqual([
      ['Five days\non foot'],
      [1, 0, 0, 1, 50, 20],
      18,
      'center',
    ]);
  });

  it('keeps letters that have their own positions in one word', async () => {
    const {texts, format} = await importText(
      '<text x="0 8" y="20" font-family="Cousine" font-size="10">ab</text>',
    );

    expect([texts, Math.round(format.manualKerning)]).toEqual([['ab'], 200]);
  });

  it('reads the font shorthand', async () => {
    const {format} = await importText(
      '<style>.a { font: italic bold 30px/1.2 "Playfair Display", serif }</style><text class="a">Bay</text>',
    );

    expect(format).toMatchObject({
      fontFamily: 'Playfair Display',
      fontSize: 30,
      fontWeight: 700,
      isItalic: true,
    });
  });

  it('reports a missing font and keeps its name', async () => {
    const {document, format} = await importText(
      '<text font-family="Frutiger, sans-serif">Bay</text>',
    );

    expect([format.fontFamily, document.importReport[0].message]).toEqual([
      'Frutiger',
      expect.stringContaining('Frutiger'),
    ]);
  });

  it('sets text on its path', async () => {
    const {layer} = await importText(
      '<path id="p" d="M0 50H80"/><text><textPath href="#p" startOffset="25%">Bay</textPath></text>',
    );

    expect(layer.params.path.startOffset).toBe(20);
  });
});

describe('export', () => {
  const createArticle = () =>
    createTextDocument(
      [
        {
          text: 'Two <bays> & a "tower" over the way',
          format: {
            fontFamily: 'Poppins',
            fontSize: 20,
            alignment: 'justify',
            tracking: 40,
          },
        },
        {
          spans: [
            {text: 'Wide', format: {horizontalScale: 1.5}},
            {text: '\tline', format: {isUnderlined: true}},
          ],
          format: {fontFamily: 'Poppins', fontSize: 20},
        },
      ],
      [{width: 190}],
    );

  it.each([false, true])(
    'looks like the page with textAsOutlines %s',
    async (textAsOutlines) => {
      const document = createArticle();

      const {text} = await exportSvg({document, options: {textAsOutlines}});

      expect(text.includes('<text')).toBe(!textAsOutlines);
      expect(
        countDifferentPixels(await renderSvg(text), await renderPage(document)),
      ).toBe(0);
    },
  );

  it('writes markup characters and page numbers as text', async () => {
    const {text} = await exportSvg({
      document: createTextDocument([`<a>&${PAGE_NUMBER_FIELD}`]),
    });

    expect(
      [...(await importSvg(text)).document.stories.values()].map(getStoryText),
    ).toEqual(['<a>&1']);
  });
});
