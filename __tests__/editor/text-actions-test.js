import {loadBundledAsset} from '../../dev/stand-ins/node-services';
import {
  MAX_PAGE_COUNT,
  appendLayer,
  createTextStyle,
  getFrameStory,
  getParagraphs,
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
  placeTextFile,
} from '../../lib/editor/text';
import {
  copyLibraryFamily,
  importFontFile,
} from '../../lib/editor/text/font-library';
import {setCharacterFormat} from '../../lib/editor/text/text-selection';
import {getTextEngine} from '../../lib/render';
import {createRange, runTask} from '../../lib/runtime';
import {getGlyphRuns} from '../../lib/text';
import {
  createPickedFile,
  createRectangleLayer,
  createTestDocument,
} from '../support/documents';
import {createDocx} from '../support/docx';
import {getMessage, openTestEditor} from '../support/editor';
import {createTextDocument} from '../support/text';
import {
  LINKED_FRAMES,
  openStoryEditor,
  readTexts,
} from '../support/text-editor';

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
