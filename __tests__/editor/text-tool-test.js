import {loadBundledAsset} from '../../dev/stand-ins/node-services';
import {
  MAX_PAGE_COUNT,
  appendLayer,
  createTextStyle,
  getFrameStory,
  getParagraphs,
  getSpans,
  getStoryText,
  resolveFormat,
} from '../../lib/document';
import {
  copySelection,
  duplicateSelection,
  pasteClipboard,
} from '../../lib/editor';
import {
  autoflowStory,
  convertToOutlines,
  editTextLayer,
  getTextSession,
  placeTextFile,
} from '../../lib/editor/text';
import {
  copyLibraryFamily,
  importFontFile,
} from '../../lib/editor/text/font-library';
import {
  findTextEdit,
  toBufferSelection,
} from '../../lib/editor/text/input-buffer';
import {cutText, pasteText} from '../../lib/editor/text/text-clipboard';
import {setCharacterFormat} from '../../lib/editor/text/text-selection';
import {createTranslation} from '../../lib/geometry';
import {getTextEngine, getTextLayouts} from '../../lib/render';
import {createRange, runTask} from '../../lib/runtime';
import {getGlyphRuns} from '../../lib/text';
import {
  createPickedFile,
  createRectangleLayer,
  createTestDocument,
} from '../support/documents';
import {createDocx} from '../support/docx';
import {
  dragPointer,
  getMessage,
  openTestEditor,
  readCanvas,
  selectTool,
} from '../support/editor';
import {getMaxDifference} from '../support/pixels';
import {createTextDocument} from '../support/text';

// Text of this size is not enlarged for editing. A character is 12 px wide, and a line 24 px high.
const LARGE_FORMAT = {fontSize: 20};
const LINKED_FRAMES = [
  {height: 12},
  {height: 12, transform: createTranslation(100, 0)},
];

async function openStoryEditor(...documentArguments) {
  const editor = await openTestEditor(createTextDocument(...documentArguments));
  await runTask(getTextEngine(editor.context).layOutStory('story'));
  selectTool(editor, 'layout', 'text');
  return editor;
}

const openLargeText = (text) =>
  openStoryEditor(
    [{text, format: LARGE_FORMAT}],
    [{width: 150, transform: createTranslation(20, 20)}],
  );

function readTexts(editor) {
  return [...editor.getDocument().stories.values()].map(getStoryText);
}

function getInputState(editor) {
  const {buffer, range} = getTextSession(editor).store.getState();
  return {text: buffer.text, ...toBufferSelection(buffer, range)};
}

function typeText(editor, typedText) {
  [...typedText].forEach((character) => {
    const {text, start, end} = getInputState(editor);
    getTextSession(editor).handleInput({
      text: text.slice(0, start) + character + text.slice(end),
    });
  });
}

function doubleTap(editor, point) {
  dragPointer(editor, [point]);
  dragPointer(editor, [point]);
}

it.each([
  [
    'a repeated letter',
    'all',
    'alll',
    {start: 1, end: 1},
    {start: 1, end: 1, text: 'l'},
  ],
  [
    'a backspace',
    'all',
    'al',
    {start: 2, end: 2},
    {start: 1, end: 2, text: ''},
  ],
  [
    'autocorrect',
    'teh bay',
    'the  bay',
    {start: 3, end: 3},
    {start: 1, end: 3, text: 'he '},
  ],
  [
    'an IME conversion',
    'aにほん',
    'a日本',
    {start: 4, end: 4},
    {start: 1, end: 4, text: '日本'},
  ],
  [
    'a replaced selection',
    'a bay',
    'a b',
    {start: 2, end: 5},
    {start: 2, end: 5, text: 'b'},
  ],
])('finds the edit of %s', (name, previousText, text, selection, expected) => {
  expect(findTextEdit(previousText, text, selection)).toEqual(expected);
});

describe('the Text tool', () => {
  it('types where the text was tapped', async () => {
    const editor = await openLargeText('one two');

    dragPointer(editor, [{x: 56, y: 30}]);
    typeText(editor, ',');

    expect(readTexts(editor)).toEqual(['one, two']);
  });

  it('extends a double-tapped word by its handle', async () => {
    const editor = await openLargeText('one two six');

    doubleTap(editor, {x: 35, y: 30});
    dragPointer(editor, [
      {x: 56, y: 48},
      {x: 104, y: 48},
    ]);

    expect(getInputState(editor)).toMatchObject({start: 0, end: 7});
  });

  it('starts from a double tap with the Move tool of another studio', async () => {
    const editor = await openLargeText('one');
    selectTool(editor, 'sketch', 'move');

    doubleTap(editor, {x: 100, y: 30});
    typeText(editor, '!');

    expect(readTexts(editor)).toEqual(['one!']);
  });

  it('removes a headline that is left empty', async () => {
    const editor = await openTestEditor();
    selectTool(editor, 'layout', 'text');
    dragPointer(editor, [{x: 30, y: 30}]);

    selectTool(editor, 'layout', 'move');

    expect(editor.getDocument().layers.size).toBe(0);
  });

  it('undoes typing a word at a time, and continues there', async () => {
    const editor = await openStoryEditor(['']);
    editTextLayer(editor, 'frame0');
    typeText(editor, 'one two\nsix');

    editor.undo();
    editor.undo();
    typeText(editor, 'ten');

    expect(readTexts(editor)).toEqual(['one ten']);
  });

  it('replaces all of a story that is longer than the input holds', async () => {
    const editor = await openStoryEditor(createRange(0, 100).map(String));
    editTextLayer(editor, 'frame0');

    getTextSession(editor).selectAll();
    typeText(editor, 'ab');

    expect(readTexts(editor)).toEqual(['ab']);
  });

  it('loses nothing if the phone reports a key before it has taken the previous paragraph', async () => {
    const editor = await openStoryEditor(['first', 'second', '']);
    editTextLayer(editor, 'frame0');

    getTextSession(editor).handleInput({text: 'second'});
    getTextSession(editor).handleInput({text: 'secon'});

    expect(readTexts(editor)).toEqual(['first\nsecon']);
  });

  it('leaves the same pixels after each key as a fresh canvas has', async () => {
    const editor = await openStoryEditor(
      ['one two', 'three', 'four five six', 'seven'],
      [{height: 36}, {transform: createTranslation(100, 0)}],
    );
    editTextLayer(editor, 'frame0', {x: 0, y: 16});
    await getTextSession(editor).revealPromise;
    const {matrix} = editor.viewport;

    for (const text of ['', 'W', 'g words ', '\n', 'j']) {
      typeText(editor, text);
      await getTextLayouts(editor.context).waitUntilChecked();
      await editor.renderer.waitUntilIdle();
    }

    const freshEditor = await openTestEditor(editor.getDocument());
    freshEditor.viewport.setMatrix(matrix);
    editor.viewport.setMatrix(matrix);
    expect(
      getMaxDifference(
        (await readCanvas(editor)).pixels,
        (await readCanvas(freshEditor)).pixels,
      ),
    ).toBeLessThanOrEqual(1);
  });

  it('follows the caret into the next frame', async () => {
    const editor = await openStoryEditor(['one two'], LINKED_FRAMES);
    editTextLayer(editor, 'frame0');

    typeText(editor, ' three');
    await getTextSession(editor).revealPromise;

    expect(editor.store.getState().selectedLayerIds).toEqual(['frame1']);
  });

  it('keeps the formatting of text that is cut and pasted', async () => {
    const editor = await openStoryEditor([
      {spans: [{text: 'a'}, {text: 'b', format: {isUnderlined: true}}]},
    ]);
    editTextLayer(editor, 'frame0');
    getTextSession(editor).selectAll();

    cutText(editor);
    await pasteText(editor);

    expect(
      getSpans(getParagraphs(editor.getDocument().stories.get('story'))[0]),
    ).toMatchObject([{text: 'a'}, {text: 'b', format: {isUnderlined: true}}]);
  });
});

describe('a copied frame', () => {
  it('holds the text that it showed in a linked story', async () => {
    const editor = await openStoryEditor(['one two three'], LINKED_FRAMES);
    editor.selectLayers(['frame1']);

    duplicateSelection(editor);

    expect(readTexts(editor)).toEqual(['one two three', 'three']);
  });

  it('brings its styles and their parents to another document', async () => {
    const styles = [
      createTextStyle({id: 'base', name: 'Base', format: {tracking: 50}}),
      createTextStyle({id: 'note', name: 'Note', basedOnId: 'base'}),
    ];
    const source = await openStoryEditor(
      [{text: 'Bay', styleId: 'note'}],
      [{}],
      {paragraphStyles: new Map(styles.map((style) => [style.id, style]))},
    );
    const target = await openTestEditor(createTestDocument(), source.app);
    source.selectLayers(['frame0']);

    copySelection(source);
    await pasteClipboard(target);

    const [paragraph] = getParagraphs(
      getFrameStory(target.getDocument(), target.getSelectedLayers()[0].id),
    );
    expect(resolveFormat(target.getDocument(), paragraph).tracking).toBe(50);
  });
});

it('converts a linked frame to a path without repeating its text in the next', async () => {
  const editor = await openStoryEditor(['one two three'], LINKED_FRAMES);

  await convertToOutlines(editor, 'frame0');

  expect(editor.getDocument().layers.get('frame0')).toMatchObject({
    type: 'vector',
    params: {kind: 'path'},
  });
  expect(readTexts(editor)).toEqual(['three']);
});

describe('autoflow', () => {
  // A page of 200 px holds 14 lines inside its default border.
  const LINES = createRange(0, 30).map(String);

  it('fills the empty page that follows, and then adds pages', async () => {
    const editor = await openStoryEditor(LINES, [{height: 12}], {pageCount: 2});

    await autoflowStory(editor, 'story');

    const layouts = await runTask(
      getTextEngine(editor.context).layOutStory('story'),
    );
    expect(layouts.map(({lines}) => lines.length)).toEqual([1, 14, 14, 1]);
    expect(editor.getDocument().pages).toHaveLength(4);
  });

  it('stops at the page limit', async () => {
    const document = createTextDocument(LINES, [{height: 12}], {
      pageCount: MAX_PAGE_COUNT - 1,
    });
    appendLayer(document, createRectangleLayer({pageId: document.pages[1].id}));
    const editor = await openTestEditor(document);

    await autoflowStory(editor, 'story');

    expect(editor.getDocument().pages).toHaveLength(500);
    expect(getMessage(editor)).toMatch('Page limit reached (500)');
  });
});

it('places the headings of a Word file in a style that is based on Body', async () => {
  const editor = await openTestEditor(
    createTestDocument([], {width: 400, height: 400}),
  );
  const bytes = createDocx(
    '<w:p><w:pPr><w:outlineLvl w:val="0"/></w:pPr><w:r><w:t>Bay</w:t></w:r></w:p>',
  );

  await placeTextFile(editor, createPickedFile('bay.docx', bytes));

  const {stories, paragraphStyles} = editor.getDocument();
  const {name, basedOnId} = paragraphStyles.get(
    getParagraphs([...stories.values()][0])[0].styleId,
  );
  expect([name, paragraphStyles.get(basedOnId).name]).toEqual([
    'Heading 1',
    'Body',
  ]);
});

describe('font import', () => {
  it('sets text in the document’s own copy of the file', async () => {
    const editor = await openStoryEditor(['Bay']);
    editor.selectLayers(['frame0']);

    const fontFamily = await importFontFile(
      editor.app,
      createPickedFile(
        'mine.ttf',
        await loadBundledAsset('fonts/Oswald-400.ttf'),
      ),
    );
    setCharacterFormat(
      editor,
      {fontFamily},
      await copyLibraryFamily(editor, fontFamily),
    );

    const [{font}] = getGlyphRuns(
      await runTask(getTextEngine(editor.context).layOutFrame('frame0')),
    );
    expect(editor.getDocument().assets.get(font.face.id).originalFilename).toBe(
      'mine.ttf',
    );
  });

  it('refuses a file that is not a font', async () => {
    const editor = await openTestEditor();

    await expect(
      importFontFile(
        editor.app,
        createPickedFile('a.woff', Uint8Array.of(1, 2, 3, 4)),
      ),
    ).rejects.toThrow('Choose a TTF or OTF file');
  });
});
