import {
  LINE_BREAK,
  PAGE_NUMBER_FIELD,
  appendLayer,
  createPage,
  createSection,
  createTextStyle,
  createTextWrap,
  getPageLabel,
} from '../../lib/document';
import {createNode} from '../../lib/geometry';
import {runTask} from '../../lib/runtime';
import {
  findTextPosition,
  getCaretSegment,
  getFontProblems,
  getGlyphRuns,
} from '../../lib/text';
import {createRectangleLayer} from '../support/documents';
import {
  createTestEngine,
  createTextDocument,
  getLineTexts,
  layOutDocument,
} from '../support/text';

const SERIF = {fontFamily: 'Source Serif 4'};
const THREE_LINE_HEIGHT = 36;

async function layOutText(text, format, frame = {}) {
  const [layout] = await layOutDocument(
    createTextDocument([{text, format}], [frame]),
  );
  return layout;
}

/** Returns the rounded x of the first glyph that shows `text`. */
function getGlyphX(layout, text) {
  const run = getGlyphRuns(layout).find(({glyphTexts}) =>
    glyphTexts.includes(text),
  );
  return Math.round(run.positions[2 * run.glyphTexts.indexOf(text)]);
}

describe('line breaking', () => {
  it.each([
    ['at spaces', 'one two three four', ['one two ', 'three four']],
    ['after a dash', 'a well-known', ['a well-', 'known']],
    [
      'inside a word that is wider than the line',
      'abcdefghijklm',
      ['abcdefghij', 'klm'],
    ],
    ['at a forced break', `a${LINE_BREAK}b`, [`a${LINE_BREAK}`, 'b']],
    [
      'at a soft hyphen, which becomes visible',
      'abcdef\u00adghijkl',
      ['abcdef\u00ad-', 'ghijkl'],
    ],
    [
      'before a word that a no-break space joins',
      'abcde fg\u00a0hij',
      ['abcde ', 'fg\u00a0hij'],
    ],
  ])('breaks %s', async (_, text, expected) => {
    expect(getLineTexts(await layOutText(text))).toEqual(expected);
  });

  it('hyphenates in the language of the paragraph', async () => {
    expect(
      getLineTexts(
        await layOutText('a hyphenation', {hyphenationLanguage: 'en-US'}),
      ),
    ).toEqual(['a hyphen-', 'ation']);
  });
});

describe('paragraphs', () => {
  it.each([
    ['left', 0],
    ['center', 44],
    ['right', 88],
  ])('aligns a line to the %s', async (alignment, expected) => {
    expect(
      getGlyphX(await layOutText('ab', {alignment}, {width: 100}), 'a'),
    ).toBe(expected);
  });

  it('justifies every line but the last', async () => {
    const {lines} = await layOutText('one two three', {alignment: 'justify'});

    expect(lines.map(({width}) => Math.round(width))).toEqual([61, 30]);
  });

  it('adds the first-line indent to the start indent', async () => {
    const {lines} = await layOutText('one three', {
      startIndent: 6,
      firstLineIndent: 12,
    });

    expect(lines.map(({x}) => x)).toEqual([18, 6]);
  });

  it('separates paragraphs by their leading and spacing', async () => {
    const [{lines}] = await layOutDocument(
      createTextDocument([
        {text: 'a', format: {spaceAfter: 3}},
        {text: 'b', format: {spaceBefore: 4, leading: 20}},
      ]),
    );

    expect(lines[1].baseline - lines[0].baseline).toBeCloseTo(27);
  });

  it.each([
    ['left', 60],
    ['center', 48],
    ['right', 36],
    ['decimal', 54],
  ])('sets text at a %s tab stop', async (alignment, expected) => {
    expect(
      getGlyphX(
        await layOutText(
          'a\t1.50',
          {tabStops: [{position: 60, alignment}]},
          {width: 200},
        ),
        '1',
      ),
    ).toBe(expected);
  });

  it('numbers consecutive list items, and restarts after other text', async () => {
    const item = {text: 'a', format: {listType: 'number'}};
    const [layout] = await layOutDocument(
      createTextDocument([item, item, 'b', item]),
    );

    expect(getLineTexts(layout)).toEqual(['1.a', '2.a', 'b', '1.a']);
  });

  it('puts baselines on the grid of the page', async () => {
    const [{lines}] = await layOutDocument(
      createTextDocument(
        [{text: 'one two three', format: {alignsToGrid: true}}],
        [{transform: [1, 0, 0, 1, 0, 7]}],
        {baselineGrid: {start: 5, spacing: 15}},
      ),
    );

    expect(lines.map(({baseline}) => baseline + 7)).toEqual([20, 35]);
  });

  it('resolves a style through the style that it is based on', async () => {
    const document = createTextDocument([{text: 'a', styleId: 'child'}]);
    document.paragraphStyles.set(
      'parent',
      createTextStyle({
        id: 'parent',
        name: 'Parent',
        format: {startIndent: 9, firstLineIndent: 1},
      }),
    );
    document.paragraphStyles.set(
      'child',
      createTextStyle({
        id: 'child',
        name: 'Child',
        basedOnId: 'parent',
        format: {firstLineIndent: 2},
      }),
    );

    expect((await layOutDocument(document))[0].lines[0].x).toBe(11);
  });
});

describe('frames', () => {
  const countLines = async (paragraphs) =>
    (
      await layOutDocument(
        createTextDocument(paragraphs, [{height: THREE_LINE_HEIGHT}, {}]),
      )
    ).map(({lines}) => lines.length);

  it('fills columns in turn, inside the insets', async () => {
    const {lines} = await layOutText(
      'aaaaaa bbbbbb',
      {},
      {
        width: 120,
        height: 15,
        columnCount: 2,
        columnGutter: 10,
        insets: {top: 0, right: 5, bottom: 0, left: 5},
      },
    );

    expect(lines.map(({x}) => x)).toEqual([5, 65]);
  });

  it('moves a second line to the next frame to avoid a widow', async () => {
    expect(await countLines(['aaaaaa bbbbbb cccccc dddddd'])).toEqual([2, 2]);
  });

  it('moves an orphan to the next frame', async () => {
    expect(await countLines(['a', 'b', 'cccccc dddddd eeeeee'])).toEqual([
      2, 3,
    ]);
  });

  it('keeps a heading with the next paragraph', async () => {
    expect(
      await countLines([
        'a',
        'b',
        {text: 'c', format: {keepsWithNext: true}},
        'd',
      ]),
    ).toEqual([2, 2]);
  });

  it('sizes headline text to its content, around its first baseline', async () => {
    const {box, lines} = await layOutText(
      'abcdefghijklmnopqrst',
      {alignment: 'center'},
      {sizing: 'auto'},
    );

    expect([
      Math.round(box.minX),
      Math.round(box.maxX),
      lines[0].baseline,
    ]).toEqual([-60, 60, 0]);
  });

  it('sets text on both sides of a wrapped object', async () => {
    const document = createTextDocument(['aaaaaa bbbbbb'], [{width: 200}]);
    appendLayer(
      document,
      createRectangleLayer({
        x: 60,
        width: 40,
        height: 40,
        textWrap: createTextWrap({offset: 5}),
      }),
    );

    const [{lines}] = await layOutDocument(document);

    expect(
      lines.map(({x, baseline}) => [x, baseline - lines[0].baseline]),
    ).toEqual([
      [0, 0],
      [105, 0],
    ]);
  });

  it('turns glyphs to follow a path', async () => {
    const subpath = {
      isClosed: false,
      nodes: [createNode({x: 50, y: 0}), createNode({x: 50, y: 100})],
    };
    const runs = getGlyphRuns(
      await layOutText('ab', {}, {path: {subpath, startOffset: 10}}),
    );

    expect(
      [...runs[1].positions, runs[1].glyphMatrix[1]].map(Math.round),
    ).toEqual([50, 16, 1]);
  });

  it('shows the number of each page in a frame of its master', async () => {
    const document = createTextDocument(
      [`p${PAGE_NUMBER_FIELD}`],
      [{pageId: 'master'}],
      {
        pageCount: 12,
        masterPages: [createPage({id: 'master', width: 200, height: 200})],
      },
    );
    const engine = createTestEngine(document);

    const layouts = await Promise.all(
      [0, 11].map((pageIndex) =>
        runTask(engine.layOutFrame('frame0', pageIndex)),
      ),
    );

    expect(layouts.flatMap(getLineTexts)).toEqual(['p1', 'p12']);
  });

  it('restarts page numbers at a section', () => {
    const pages = [
      {section: createSection({startNumber: 3, numberStyle: 'lowerRoman'})},
      {},
      {section: createSection({prefix: 'A-'})},
    ];

    expect(pages.map((_, index) => getPageLabel({pages}, index))).toEqual([
      'iii',
      'iv',
      'A-1',
    ]);
  });
});

describe('glyphs', () => {
  const getGlyphTexts = (layout) =>
    getGlyphRuns(layout).flatMap(({glyphTexts}) => glyphTexts);

  it.each([
    [true, ['fi', 'n']],
    [false, ['f', 'i', 'n']],
  ])(
    'keeps the source text of each glyph when hasLigatures is %s',
    async (hasLigatures, expected) => {
      expect(
        getGlyphTexts(await layOutText('fin', {...SERIF, hasLigatures})),
      ).toEqual(expected);
    },
  );

  it('kerns a pair unless kerning is off', async () => {
    const [kerned, unkerned] = await Promise.all(
      [true, false].map((hasKerning) =>
        layOutText('AV', {...SERIF, hasKerning}),
      ),
    );

    expect(kerned.lines[0].width).toBeLessThan(unkerned.lines[0].width - 0.5);
  });

  it('tracks in thousandths of an em', async () => {
    expect(getGlyphX(await layOutText('ab', {tracking: 400}), 'b')).toBe(10);
  });

  it('orders right-to-left words from the right, and their digits from the left', async () => {
    expect(getGlyphTexts(await layOutText('אב 12')).join('')).toBe('12 בא');
  });

  it('mirrors a parenthesis in right-to-left text', async () => {
    const [run] = getGlyphRuns(await layOutText('(א)'));

    expect(run.glyphIds[0]).toBe(
      run.font.source.glyphForCodePoint('('.codePointAt(0)).id,
    );
  });

  it('takes Arabic from a fallback font', async () => {
    expect(
      getGlyphRuns(await layOutText('a سلام')).map(
        ({font}) => font.face.family,
      ),
    ).toEqual(['Cousine', 'Noto Sans Arabic']);
  });

  it('flags a missing font, a substituted glyph and a missing glyph', async () => {
    expect(
      getFontProblems(await layOutText('aس漢', {fontFamily: 'Unknown Sans'})),
    ).toEqual({
      missingFonts: ['Unknown Sans'],
      substitutedCharacters: ['س'],
      missingCharacters: ['漢'],
    });
  });
});

describe('caret', () => {
  it.each([
    ['abc', 12],
    ['אבג', 49],
  ])('stands after two characters of %s', async (text, expected) => {
    const layout = await layOutText(text);

    expect(
      getCaretSegment(layout, {
        paragraphId: layout.lines[0].paragraphId,
        offset: 2,
      }).top.x,
    ).toBeCloseTo(expected, 1);
  });

  it('stays on a short line that is tapped beyond its end', async () => {
    expect(
      findTextPosition(await layOutText('abcdefghi j'), {x: 55, y: 16}).offset,
    ).toBe(11);
  });
});
