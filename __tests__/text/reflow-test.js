import fc from 'fast-check';

import {
  DocumentHistory,
  appendLayer,
  createTextStyle,
  createTextWrap,
  deleteLayers,
  formatCharacters,
  formatParagraphs,
  getChangedLayerIds,
  getParagraphs,
  getStoryText,
  replaceText,
  updateLayer,
  updateTextFrame,
  updateTextStyle,
} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {createRange, runTask} from '../../lib/runtime';
import {encodeValue} from '../../lib/storage';
import {getGlyphRuns} from '../../lib/text';
import {createRectangleLayer} from '../support/documents';
import {
  createTestEngine,
  createTextDocument,
  getLineTexts,
  layOutDocument,
} from '../support/text';

const SENTENCE = 'one two three four five six seven eight';

/** Returns a history with an engine that follows it, as that of an editor does. */
function openStory(document) {
  const history = new DocumentHistory(document);
  const engine = createTestEngine(document);
  history.subscribe((change) =>
    engine.setDocument(change.document, getChangedLayerIds(change.patches)),
  );
  return {
    history,
    engine,
    layOutStory: () => runTask(engine.layOutStory('story')),
  };
}

function createTarget(draft, {index, offset, length = 0, paragraphCount = 1}) {
  const paragraphs = getParagraphs(draft.stories.get('story'));
  const touched = paragraphs
    .slice(index % paragraphs.length)
    .slice(0, paragraphCount);
  const createPosition = ({id, text}, value) => ({
    paragraphId: id,
    offset: Math.min(value, text.length),
  });
  return {
    storyId: 'story',
    range: {
      start: createPosition(touched[0], offset),
      end: createPosition(touched.at(-1), offset + length),
    },
  };
}

function typeLetter(history) {
  history.execute('Typing', (draft) =>
    replaceText(draft, {
      ...createTarget(draft, {index: 0, offset: 0}),
      text: 'x',
    }),
  );
}

function createBook(frameCount) {
  return createTextDocument(
    createRange(0, frameCount).map(() => SENTENCE),
    createRange(0, frameCount).map(() => ({height: 60})),
  );
}

describe('linked frames A and B', () => {
  async function shrinkFirstFrame() {
    const story = openStory(createTextDocument([SENTENCE], [{}, {}]));
    await story.layOutStory();
    story.history.execute('Resize', (draft) =>
      updateTextFrame(draft, {layerId: 'frame0', height: 24}),
    );
    return story;
  }

  it('show each character once, in order, after A is shrunk', async () => {
    const {layOutStory} = await shrinkFirstFrame();

    expect((await layOutStory()).map(getLineTexts)).toEqual([
      ['one two ', 'three four '],
      ['five six ', 'seven ', 'eight'],
    ]);
  });

  it('keep the whole story, marked overset, after B is deleted too', async () => {
    const {history, layOutStory} = await shrinkFirstFrame();

    history.execute('Delete', (draft) =>
      deleteLayers(draft, {layerIds: ['frame1']}),
    );

    expect(getStoryText(history.document.stories.get('story'))).toBe(SENTENCE);
    expect(
      (await layOutStory()).map((layout) => [
        getLineTexts(layout),
        layout.hasOverflow,
      ]),
    ).toEqual([[['one two ', 'three four '], true]]);
  });
});

it('gives the same glyphs by incremental reflow as by a full layout', async () => {
  const targets = fc.record({
    index: fc.nat(20),
    offset: fc.nat(45),
    length: fc.nat(20),
    paragraphCount: fc.integer({min: 1, max: 2}),
  });
  const createTextEdits = (command, fields) =>
    fc.tuple(targets, fc.record(fields)).map(
      ([target, values]) =>
        (draft) =>
          command(draft, {...createTarget(draft, target), ...values}),
    );
  const recipes = fc.oneof(
    createTextEdits(replaceText, {
      text: fc.constantFrom(
        '',
        'x',
        ' ',
        '\n',
        'a\tb\n\nc',
        'internationalization ',
        'אבג דה',
        SENTENCE,
      ),
    }),
    createTextEdits(formatCharacters, {
      format: fc.constantFrom({fontSize: 16}, {tracking: 200}),
    }),
    createTextEdits(formatParagraphs, {
      format: fc.constantFrom(
        {listType: 'number'},
        {keepsWithNext: true},
        {startsIn: 'frame'},
        {alignsToGrid: true},
        {spaceAfter: 9},
        {alignment: 'justify', hyphenationLanguage: 'en-US'},
      ),
    }),
    fc
      .record({
        layerId: fc.constantFrom('frame0', 'frame2'),
        width: fc.integer({min: 40, max: 160}),
        height: fc.integer({min: 5, max: 120}),
        columnCount: fc.integer({min: 1, max: 2}),
      })
      .map((fields) => (draft) => updateTextFrame(draft, fields)),
    fc.tuple(fc.nat(90), fc.nat(90)).map(
      ([x, y]) =>
        (draft) =>
          updateLayer(draft, {
            layerId: 'photo',
            transform: createTranslation(x, y),
          }),
    ),
    fc.nat(12).map(
      (firstLineIndent) => (draft) =>
        updateTextStyle(draft, {
          collection: 'paragraphStyles',
          styleId: 'body',
          format: {firstLineIndent},
        }),
    ),
  );
  const steps = fc.array(
    fc.record({recipe: fc.option(recipes), shownFrameIndex: fc.nat(5)}),
    {minLength: 1, maxLength: 12},
  );
  const describeLayout = (layout) => [
    layout.hasOverflow,
    getGlyphRuns(layout).map(
      ({glyphIds, positions}) => `${glyphIds} ${positions}`,
    ),
  ];

  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const document = createTextDocument(
        createRange(0, 8).map(() => ({text: SENTENCE, styleId: 'body'})),
        createRange(0, 6).map(() => ({width: 100, height: 60})),
      );
      document.paragraphStyles.set(
        'body',
        createTextStyle({id: 'body', name: 'Body'}),
      );
      appendLayer(
        document,
        createRectangleLayer({
          id: 'photo',
          width: 20,
          height: 20,
          textWrap: createTextWrap(),
        }),
      );
      const {history, engine, layOutStory} = openStory(document);
      await layOutStory();

      for (const {recipe, shownFrameIndex} of sequence) {
        if (recipe) history.execute('Edit', recipe);
        else history.undo();
        await runTask(engine.layOutFrame(`frame${shownFrameIndex}`));
      }

      expect((await layOutStory()).map(describeLayout)).toEqual(
        (await layOutDocument(history.document)).map(describeLayout),
      );
    }),
    {seed: 7, numRuns: 60},
  );
}, 30000);

it('reflows one frame of 50 for a letter that keeps the line count', async () => {
  const {history, engine, layOutStory} = openStory(createBook(50));
  await layOutStory();

  typeLetter(history);
  await layOutStory();

  expect(engine.flowedFrameCount).toBe(51);
});

it('journals a keystroke in as many bytes in a long story as in a short one', () => {
  const [shortSize, longSize] = [1, 500].map((frameCount) => {
    const history = new DocumentHistory(createBook(frameCount));
    typeLetter(history);
    return encodeValue(history.undoEntries[0].patches).length;
  });

  expect(longSize).toBe(shortSize);
});

it('keeps the kerning of a pair when one of its letters is underlined', async () => {
  const format = {fontFamily: 'Arimo', fontSize: 20};
  const document = createTextDocument([
    {text: 'AV', format},
    {spans: [{text: 'A'}, {text: 'V', format: {isUnderlined: true}}], format},
  ]);

  const [{lines}] = await layOutDocument(document);

  expect(lines[1].width).toBeCloseTo(lines[0].width);
});

it('shows a missing font in the substitute that the user chose, and keeps its name', async () => {
  const document = createTextDocument(
    [{text: 'Bay', format: {fontFamily: 'Frutiger'}}],
    [{}],
    {fontSubstitutes: new Map([['Frutiger', 'Oswald']])},
  );

  const [{font, format}] = getGlyphRuns((await layOutDocument(document))[0]);

  expect([font.face.family, format.fontFamily]).toEqual(['Oswald', 'Frutiger']);
});
