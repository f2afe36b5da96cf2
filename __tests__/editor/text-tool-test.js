import {getParagraphs, getSpans} from '../../lib/document';
import {editTextLayer, getTextSession} from '../../lib/editor/text';
import {
  findTextEdit,
  toBufferSelection,
} from '../../lib/editor/text/input-buffer';
import {cutText, pasteText} from '../../lib/editor/text/text-clipboard';
import {createTranslation} from '../../lib/geometry';
import {getTextLayouts} from '../../lib/render';
import {createRange} from '../../lib/runtime';
import {
  dragPointer,
  openTestEditor,
  readCanvas,
  selectTool,
} from '../support/editor';
import {getMaxDifference} from '../support/pixels';
import {
  LINKED_FRAMES,
  openStoryEditor,
  readTexts,
} from '../support/text-editor';

// Text of this size is not enlarged for editing. A character is 12 px wide, and a line 24 px high.
const LARGE_FORMAT = {fontSize: 20};

const openLargeText = (text) =>
  openStoryEditor(
    [{text, format: LARGE_FORMAT}],
    [{width: 150, transform: createTranslation(20, 20)}],
  );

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

  it.each([
    ['one two', 'one, two'],
    ['Caption', 'Caption'],
  ])('changes the layer name %j to %j after typing', async (name, expected) => {
    const editor = await openLargeText('one two');
    editor.execute('Rename', (draft) =>
      Object.assign(draft.layers.get('frame0'), {name}),
    );

    dragPointer(editor, [{x: 56, y: 30}]);
    typeText(editor, ',');
    editor.selectTool(null);

    expect(editor.getDocument().layers.get('frame0').name).toBe(expected);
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
