import {
  createImageFrameLayer,
  getEffectivePpi,
  getStoryText,
  resizeImageFrame,
  setFrameImage,
  unlinkTextFrame,
} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {createImageFromPixels} from '../../lib/render';
import {getRulerTicks} from '../../lib/studios/layout/guides/ruler-ticks';
import {
  createFrameShapeStore,
  getFittingItems,
} from '../../lib/studios/layout/image-frames/image-frame-actions';
import {createTestDocument} from '../support/documents';
import {dragPointer, openTestEditor, selectTool} from '../support/editor';
import {createTextDocument} from '../support/text';

const PAGE_SIZE = {width: 400, height: 400};

describe('the Image frame tool', () => {
  /** Selects a frame of 100 × 100 px at (100, 100), filled with an image of 40 × 20 px. */
  async function openFilledFrame() {
    const frame = createImageFrameLayer({
      id: 'frame',
      width: 100,
      height: 100,
      transform: createTranslation(100, 100),
    });
    const editor = await openTestEditor(createTestDocument([frame], PAGE_SIZE));
    const image = createImageFromPixels(editor.context.Skia, {
      pixels: new Uint8Array(4 * 40 * 20).fill(255),
      width: 40,
      height: 20,
    });
    const asset = await editor.assetStore.writeImage(image);
    image.dispose();
    editor.execute('Place image', (draft) =>
      setFrameImage(draft, {layerId: 'frame', asset}),
    );
    selectTool(editor, 'layout', 'imageFrame');
    editor.selectLayers(['frame']);
    await editor.renderer.waitUntilIdle();
    return editor;
  }

  function expectContentTransform(editor, expected) {
    expect(
      editor.getDocument().layers.get('frame').params.contentTransform,
    ).toEqual(expected.map((value) => expect.closeTo(value)));
  }

  it.each([
    ['rectangle', 4],
    ['rounded', 8],
    ['ellipse', 4],
    ['polygon', 6],
    ['star', 10],
    ['freehand', 3],
  ])('draws a %s frame with %i nodes', async (shape, nodeCount) => {
    const editor = await openTestEditor(createTestDocument([], PAGE_SIZE));
    selectTool(editor, 'layout', 'imageFrame');
    editor.getResource(createFrameShapeStore).setState({shape});

    dragPointer(editor, [
      {x: 50, y: 50},
      {x: 150, y: 50},
      {x: 150, y: 150},
    ]);

    expect(
      editor.getSelectedLayers()[0].payload.subpaths[0].nodes,
    ).toHaveLength(nodeCount);
  });

  it('moves the image inside its frame', async () => {
    const editor = await openFilledFrame();

    dragPointer(editor, [
      {x: 150, y: 150},
      {x: 180, y: 150},
    ]);

    expectContentTransform(editor, [5, 0, 0, 5, -20, 0]);
  });

  it('halves the resolution when a corner doubles the image', async () => {
    const editor = await openFilledFrame();

    dragPointer(editor, [
      {x: 250, y: 200},
      {x: 450, y: 300},
    ]);

    expect(getEffectivePpi(editor.getDocument(), 'frame')).toBeCloseTo(7.2);
  });

  it('fits the whole image in the frame', async () => {
    const editor = await openFilledFrame();

    getFittingItems(editor, 'frame')[1].onPress();

    expectContentTransform(editor, [2.5, 0, 0, 2.5, 0, 25]);
  });

  it('keeps a widened frame filled without stretching its image', async () => {
    const editor = await openFilledFrame();

    editor.execute('Resize', (draft) =>
      resizeImageFrame(draft, {layerId: 'frame', scaleX: 2, scaleY: 1}),
    );

    expectContentTransform(editor, [5, 0, 0, 5, 0, 0]);
  });
});

describe('the Link frames tool', () => {
  async function drawLinkedFrame() {
    const editor = await openTestEditor(
      createTextDocument(['one two three'], [{height: 12}]),
    );
    selectTool(editor, 'layout', 'link');
    dragPointer(editor, [{x: 20, y: 5}]);
    dragPointer(editor, [
      {x: 20, y: 120},
      {x: 150, y: 180},
    ]);
    return editor;
  }

  it('continues a tapped frame in a drawn one', async () => {
    const editor = await drawLinkedFrame();

    expect(editor.getDocument().stories.get('story').frameIds).toEqual([
      'frame0',
      editor.getSelectedLayers()[0].id,
    ]);
  });

  it('leaves all of the text in the first frame when they are unlinked', async () => {
    const editor = await drawLinkedFrame();

    editor.execute('Unlink', (draft) =>
      unlinkTextFrame(draft, {frameId: 'frame0'}),
    );

    expect(
      [...editor.getDocument().stories.values()].map(getStoryText),
    ).toEqual(['one two three', '']);
  });
});

it('resizes a text frame with the Move tool, without scaling its text', async () => {
  const editor = await openTestEditor(
    createTextDocument(['one'], [{width: 80, height: 80}]),
  );
  selectTool(editor, 'layout', 'move');
  editor.selectLayers(['frame0']);

  dragPointer(editor, [
    {x: 80, y: 40},
    {x: 160, y: 40},
  ]);

  const {params, transform} = editor.getDocument().layers.get('frame0');
  expect([params.width, transform[0]]).toEqual([160, 1]);
});

describe('the Guides tool', () => {
  async function dragGuideTo(x) {
    const document = createTestDocument([], PAGE_SIZE);
    document.guides.set('guide', {
      id: 'guide',
      pageId: document.pages[0].id,
      axis: 'x',
      position: 100,
    });
    const editor = await openTestEditor(document);
    selectTool(editor, 'layout', 'guide');
    dragPointer(editor, [
      {x: 100, y: 50},
      {x, y: 50},
    ]);
    return [...editor.getDocument().guides.values()].map(
      ({position}) => position,
    );
  }

  it('moves a guide', async () => {
    expect(await dragGuideTo(150)).toEqual([150]);
  });

  it('deletes a guide that is dropped on the ruler', async () => {
    expect(await dragGuideTo(10)).toEqual([]);
  });
});

it('labels a ruler in the unit of the document, from the edge of the page', () => {
  const ticks = getRulerTicks({
    length: 200,
    origin: 20,
    zoom: 1,
    unit: 'in',
    dpi: 100,
  });

  expect(ticks.filter(({label}) => label)).toEqual([
    {position: 20, label: '0'},
    {position: 70, label: '0.5'},
    {position: 120, label: '1'},
    {position: 170, label: '1.5'},
  ]);
});
