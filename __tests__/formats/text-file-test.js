import fc from 'fast-check';

import {readTextFile} from '../../lib/formats/text/read-text-file';
import {UserError} from '../../lib/runtime';
import {createDocx} from '../support/docx';

function readBytes(source) {
  const bytes = Uint8Array.from(source);
  return readTextFile({
    byteSize: bytes.length,
    readAll: async () => bytes,
    readRange: async (offset, length) => bytes.slice(offset, offset + length),
  });
}

async function readTexts(bytes) {
  return (await readBytes(bytes)).paragraphs.map(({spans}) =>
    spans.map(({text}) => text).join(''),
  );
}

const createRun = (text, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;

describe('.txt', () => {
  it.each([
    ['UTF-8', Buffer.from('Café\nBay\n')],
    ['a byte order mark and CRLF', Buffer.from('\ufeffCafé\r\nBay\r\n\r\n')],
    ['UTF-16', Buffer.from('\ufeffCafé\r\nBay', 'utf16le')],
    ['CR and decomposed accents', Buffer.from('Cafe\u0301\rBay')],
  ])('reads %s', async (name, bytes) => {
    expect(await readTexts(bytes)).toEqual(['Café', 'Bay']);
  });

  it.each([
    ['Latin-1', Buffer.from('Café', 'latin1'), /not UTF-8/],
    ['RTF', Buffer.from('{\\rtf1 Bay}'), /not a .txt or .docx/],
    ['blank lines', Buffer.from(' \n\n'), /no text/],
  ])('names the cause for %s', async (name, bytes, expected) => {
    await expect(readBytes(bytes)).rejects.toThrow(expected);
  });
});

describe('.docx', () => {
  it('keeps bold and italic, also from a character style', async () => {
    const styles =
      '<w:style w:styleId="Emphasis"><w:rPr><w:i/></w:rPr></w:style>';
    const runs =
      createRun('a', '<w:b/>') +
      createRun('b', '<w:rStyle w:val="Emphasis"/>') +
      createRun('c', '<w:b w:val="0"/>');

    const {paragraphs} = await readBytes(
      createDocx(`<w:p>${runs}</w:p>`, {styles}),
    );

    expect(paragraphs[0].spans.map(({format}) => format)).toEqual([
      {fontWeight: 700},
      {isItalic: true},
      {},
    ]);
  });

  it('recognizes a heading whose style id is translated', async () => {
    const styles =
      '<w:style w:styleId="berschrift2"><w:name w:val="heading 2"/></w:style>';

    const {paragraphs} = await readBytes(
      createDocx(
        `<w:p><w:pPr><w:pStyle w:val="berschrift2"/></w:pPr>${createRun('Bay')}</w:p>`,
        {styles},
      ),
    );

    expect(paragraphs[0].headingLevel).toBe(2);
  });

  it('keeps a bulleted list', async () => {
    const numbering =
      '<w:abstractNum w:abstractNumId="7"><w:lvl w:ilvl="0"><w:numFmt w:val="bullet"/></w:lvl></w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="7"/></w:num>';

    const {paragraphs} = await readBytes(
      createDocx(
        `<w:p><w:pPr><w:numPr><w:numId w:val="1"/></w:numPr></w:pPr>${createRun('Map')}</w:p>`,
        {numbering},
      ),
    );

    expect(paragraphs[0].format).toEqual({listType: 'bullet'});
  });

  it('accepts tracked changes', async () => {
    const body = `<w:p><w:moveFrom>${createRun('old')}</w:moveFrom><w:ins>${createRun('new')}</w:ins></w:p>`;

    expect(await readTexts(createDocx(body))).toEqual(['new']);
  });

  it('starts a frame after a page break', async () => {
    const {paragraphs} = await readBytes(
      createDocx(
        `<w:p>${createRun('a')}<w:r><w:br w:type="page"/></w:r></w:p><w:p>${createRun('b')}</w:p>`,
      ),
    );

    expect(paragraphs.map(({format}) => format)).toEqual([
      {},
      {startsIn: 'frame'},
    ]);
  });

  it('says what it left out', async () => {
    const {notes} = await readBytes(
      createDocx(
        `<w:p>${createRun('a')}<w:r><w:footnoteReference/></w:r></w:p>`,
      ),
    );

    expect(notes).toEqual(['Footnotes and endnotes were left out.']);
  });

  it('gives text or a message for any truncated or mutated file', async () => {
    const original = createDocx(`<w:p>${createRun('Bay', '<w:b/>')}</w:p>`);
    const offsets = fc.nat(original.length - 1);

    await fc.assert(
      fc.asyncProperty(
        offsets,
        fc.nat(255),
        fc.option(offsets, {nil: undefined, freq: 2}),
        async (offset, value, length) => {
          const bytes = original
            .slice()
            .fill(value, offset, offset + 1)
            .slice(0, length);

          const outcome = await readBytes(bytes).catch((error) => error);

          expect(
            outcome instanceof UserError || outcome.paragraphs?.length > 0,
          ).toBe(true);
        },
      ),
      {seed: 7, numRuns: 200},
    );
  });
});
