import {getSpreadLayerIds} from '../../lib/document';
import {computeHistogram} from '../../lib/render';
import {
  commitCrop,
  getCrop,
  revealAllContent,
  setCropAspect,
  straightenCrop,
} from '../../lib/studios/photo/crop/crop-store';
import {createTestAdjustment} from '../support/adjustments';
import {selectTool} from '../support/editor';
import {
  applyPhotoTool,
  openPhotoEditor,
  renderEditorPage,
} from '../support/photos';
import {createPolylinePoints} from '../support/strokes';

const CENTER = [{x: 50, y: 50}];

function getGradientPixel(x, y) {
  return [40 + 2 * x, 60 + y, 200 - x];
}

function openBlemishedPhoto({
  getCleanPixel = getGradientPixel,
  center = CENTER[0],
  layers,
} = {}) {
  return openPhotoEditor({
    layers,
    getPixel: (x, y) =>
      Math.hypot(x - center.x, y - center.y) < 6
        ? [20, 0, 0]
        : getCleanPixel(x, y),
  });
}

/** Returns the mean difference from the clean photo in the 12 × 12 pixels of the blemish. */
async function measureBlemish(
  editor,
  {getCleanPixel = getGradientPixel, center = CENTER[0]} = {},
) {
  const {getPixel} = await renderEditorPage(editor);
  let sum = 0;
  for (let index = 0; index < 144; index += 1) {
    const [x, y] = [
      center.x - 6 + (index % 12),
      center.y - 6 + Math.floor(index / 12),
    ];
    sum += getCleanPixel(x, y).reduce(
      (error, value, channel) =>
        error + Math.abs(value - getPixel(x, y)[channel]),
      0,
    );
  }
  return sum / (3 * 144);
}

function retouchWith(editor, retouchMethod, points) {
  return applyPhotoTool(editor, 'retouch', points, {
    retouchMethod,
    retouchSize: 16,
  });
}

describe('retouching', () => {
  it.each([
    {x: 50, y: 50},
    {x: 6, y: 6},
  ])('heals a blemish on a gradient with one tap at %j', async (center) => {
    const editor = await openBlemishedPhoto({center});

    await retouchWith(editor, 'spotHeal', [center]);

    expect(await measureBlemish(editor, {center})).toBeLessThan(2);
  });

  it('heals with the texture of the source and the tone of the surroundings', async () => {
    const getCleanPixel = (x, y) =>
      getGradientPixel(x, y).map((value) => value + (x % 4 < 2 ? 12 : -12));
    const editor = await openBlemishedPhoto({getCleanPixel});

    await retouchWith(editor, 'heal', [{x: 22, y: 30}]);
    await retouchWith(editor, 'heal', CENTER);

    expect(await measureBlemish(editor, {getCleanPixel})).toBeLessThan(2);
  });

  it('patches a circled area from where it is dragged', async () => {
    const editor = await openBlemishedPhoto();

    await retouchWith(
      editor,
      'patch',
      createPolylinePoints([38, 38], [62, 38], [62, 62], [38, 62]),
    );
    await retouchWith(
      editor,
      'patch',
      createPolylinePoints([50, 50], [20, 25]),
    );

    expect(await measureBlemish(editor)).toBeLessThan(2);
  });

  it('clones the exact pixels of the source', async () => {
    const editor = await openBlemishedPhoto();

    await retouchWith(editor, 'clone', [{x: 20, y: 30}]);
    await retouchWith(editor, 'clone', CENTER);

    expect((await renderEditorPage(editor)).getPixel(50, 50)).toEqual([
      80, 90, 180, 255,
    ]);
  });

  it('puts its operations on one new layer, under the adjustments', async () => {
    const editor = await openBlemishedPhoto({
      layers: [createTestAdjustment('invert')],
    });

    await retouchWith(editor, 'spotHeal', CENTER);
    await retouchWith(editor, 'spotHeal', CENTER);

    const document = editor.getDocument();
    expect(
      getSpreadLayerIds(document, editor.getActiveSpread()).map(
        (id) => document.layers.get(id).name,
      ),
    ).toEqual(['Image', 'Retouch', 'Adjustment']);
    expect(
      await measureBlemish(editor, {
        getCleanPixel: (x, y) =>
          getGradientPixel(x, y).map((value) => 255 - value),
      }),
    ).toBeLessThan(2);
  });
});

describe('masks', () => {
  async function readAlphas(editor, columns) {
    const {getPixel} = await renderEditorPage(editor);
    return columns.map((x) => getPixel(x, 50)[3]);
  }

  it('hides where it is painted, on a mask that it creates', async () => {
    const editor = await openBlemishedPhoto();

    await applyPhotoTool(editor, 'mask', CENTER, {maskMethod: 'hide'});

    expect(await readAlphas(editor, [5, 50])).toEqual([255, 0]);
  });

  it('reveals what was hidden', async () => {
    const editor = await openBlemishedPhoto();
    await applyPhotoTool(editor, 'mask', CENTER, {maskMethod: 'hide'});

    await applyPhotoTool(editor, 'mask', CENTER, {maskMethod: 'reveal'});

    expect(await readAlphas(editor, [50])).toEqual([255]);
  });

  it('fades along the last gradient that was dragged', async () => {
    const editor = await openBlemishedPhoto();
    await applyPhotoTool(
      editor,
      'mask',
      createPolylinePoints([80, 50], [20, 50]),
      {maskMethod: 'linear'},
    );

    await applyPhotoTool(
      editor,
      'mask',
      createPolylinePoints([20, 50], [80, 50]),
    );

    expect(await readAlphas(editor, [10, 50, 90])).toEqual([
      255,
      expect.closeTo(125, -0.7),
      0,
    ]);
  });
});

describe('cropping', () => {
  async function openCroppedPhoto() {
    const editor = await openBlemishedPhoto();
    await applyPhotoTool(
      editor,
      'crop',
      createPolylinePoints([0, 0], [30, 20]),
    );
    commitCrop(editor, 'Crop', getCrop(editor));
    return editor;
  }

  it('keeps the exact pixels inside the frame', async () => {
    const {width, height, getPixel} = await renderEditorPage(
      await openCroppedPhoto(),
    );

    expect([width, height, getPixel(0, 0)]).toEqual([
      70,
      80,
      [100, 80, 170, 255],
    ]);
  });

  it('discards no pixels', async () => {
    const editor = await openCroppedPhoto();

    revealAllContent(editor);

    expect((await renderEditorPage(editor)).pixels).toEqual(
      (await renderEditorPage(await openBlemishedPhoto())).pixels,
    );
  });

  it('keeps a preset ratio while a handle is dragged', async () => {
    const editor = await openBlemishedPhoto();
    selectTool(editor, 'photo', 'crop');
    setCropAspect(editor, 2);

    await applyPhotoTool(
      editor,
      'crop',
      createPolylinePoints([100, 75], [60, 70]),
    );

    expect(getCrop(editor).bounds).toEqual({
      minX: 0,
      minY: 25,
      maxX: 60,
      maxY: 55,
    });
  });

  it('straightens without transparent corners', async () => {
    const editor = await openBlemishedPhoto();
    straightenCrop(editor, 10);

    commitCrop(editor, 'Crop', getCrop(editor));

    const {width, pixels} = await renderEditorPage(editor);
    expect(width).toBe(84);
    expect(Math.min(...pixels.filter((value, index) => index % 4 === 3))).toBe(
      255,
    );
  });
});

it('counts the levels of each channel in the histogram', async () => {
  const editor = await openPhotoEditor({
    getPixel: (x) => (x < 20 ? [40, 0, 0] : [200, 0, 0]),
  });

  const {red} = await computeHistogram(
    editor.context,
    editor.getActiveSpread(),
  );

  expect([red[10], red[30], red[50]]).toEqual([0.25, 0, 1]);
});
