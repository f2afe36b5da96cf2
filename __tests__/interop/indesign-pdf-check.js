import {
  describeIdmlBook,
  formatElement,
  formatImage,
  formatItem,
  formatStory,
  formatText,
} from '../../dev/fixtures/idml';
import {hasOverlap} from '../../lib/geometry';
import {exportDocument} from '../support/exporting';
import {createTwoColorPng, importIdml} from '../support/indesign';
import {runProgram, writeTemporaryFile} from './support/programs';

const WORD_PATTERN =
  /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.+?)</g;

/** Returns the size and the words of each page, as Poppler reads them. */
function readPdfPages(bytes) {
  const markup = runProgram('pdftotext', [
    '-bbox',
    writeTemporaryFile('book.pdf', bytes),
    '-',
  ]).toString();
  return markup
    .split('<page ')
    .slice(1)
    .map((page) => ({
      size: page
        .match(/^width="(.+?)" height="(.+?)"/)
        .slice(1)
        .map(Number),
      words: [...page.matchAll(WORD_PATTERN)].map((match) => {
        const [minX, minY, maxX, maxY] = match.slice(1, 5).map(Number);
        return {text: match[5], minX, minY, maxX, maxY};
      }),
    }));
}

describe('the PDF of facing IDML pages with page-number markers and a wrapped image', () => {
  let pages;

  beforeAll(async () => {
    const image = formatItem(
      'Rectangle',
      {box: [-160, 60, 80, 40]},
      formatElement(
        'TextWrapPreference',
        {TextWrapMode: 'BoundingBoxTextWrap'},
        '<Properties><TextWrapOffset Top="4" Left="4" Bottom="4" Right="4"/></Properties>',
      ),
      formatImage({bytes: await createTwoColorPng(), transform: '2 0 0 2 0 0'}),
    );
    const {document, services, assetStore} = await importIdml(
      describeIdmlBook({
        pageCount: 4,
        story: formatStory('body', formatText('word '.repeat(400))),
        getPageItems: (pageIndex) => (pageIndex === 1 ? [image] : []),
      }),
    );
    const {bytes} = await exportDocument(
      document,
      {format: 'pdf'},
      {services, assetStore},
    );
    pages = readPdfPages(bytes);
  });

  it('has single pages', () => {
    expect(pages.map(({size}) => size)).toEqual(new Array(4).fill([200, 300]));
  });

  it('has sequential page numbers', () => {
    expect(
      pages.map(({words}) =>
        words.map(({text}) => text).filter((text) => text !== 'word'),
      ),
    ).toEqual([['1'], ['2'], ['3'], ['4']]);
  });

  it('has text beside the image, and none over it', () => {
    const wordsBesideImage = pages[1].words.filter(
      ({minY, maxY}) => maxY > 60 && minY < 100,
    );

    expect(wordsBesideImage.length).toBeGreaterThan(0);
    expect(
      wordsBesideImage.filter((word) =>
        hasOverlap(word, {minX: 40, minY: 60, maxX: 120, maxY: 100}),
      ),
    ).toEqual([]);
  });
});
