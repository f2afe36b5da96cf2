import {createPixelLayer} from '../../lib/document';
import {addAdjustment} from '../../lib/studios/photo/adjustments/add-adjustment';
import {
  deselectPixels,
  featherSelection,
  growSelection,
  invertSelection,
  refineSelectionEdge,
  selectSubject,
} from '../../lib/studios/photo/selection/selection-actions';
import {
  copySelectionToLayer,
  maskWithSelection,
} from '../../lib/studios/photo/selection/selection-layers';
import {
  dragPointer,
  getMessage,
  readCanvas,
  selectTool,
} from '../support/editor';
import {
  applyPhotoTool,
  openPhotoEditor,
  renderEditorPage,
} from '../support/photos';
import {createPolylinePoints} from '../support/strokes';

const ORANGE = [230, 120, 30];

/** An L-shaped subject away from the center, on a textured gradient. */
function isSubject(x, y) {
  return x >= 20 && y >= 25 && y < 75 && x < (y < 55 ? 40 : 70);
}

function openSubjectPhoto() {
  return openPhotoEditor({
    getPixel: (x, y) =>
      isSubject(x, y)
        ? ORANGE
        : [40 + ((x * 7 + y * 13) % 11), 90 + y / 2, 150],
  });
}

function selectWith(editor, selectionMethod, points, settings) {
  return applyPhotoTool(editor, 'select', points, {
    selectionMethod,
    ...settings,
  });
}

async function openSelectedSquare() {
  const editor = await openSubjectPhoto();
  await selectWith(
    editor,
    'rectangle',
    createPolylinePoints([30, 30], [70, 70]),
  );
  return editor;
}

/** Masks the photo, and returns the selected area and its pixels that differ from the subject. */
async function measureSelection(editor) {
  maskWithSelection(editor);
  const {getPixel} = await renderEditorPage(editor);
  const result = {
    area: 0,
    errorArea: 0,
    getCoverage: (x, y) => getPixel(x, y)[3] / 255,
  };
  for (let index = 0; index < 10000; index += 1) {
    const [x, y] = [index % 100, Math.floor(index / 100)];
    result.area += result.getCoverage(x, y);
    result.errorArea += Math.abs(result.getCoverage(x, y) - isSubject(x, y));
  }
  return result;
}

it.each([
  [
    'rectangle',
    [
      [10, 10],
      [50, 30],
    ],
    800,
  ],
  [
    'ellipse',
    [
      [10, 10],
      [50, 30],
    ],
    628,
  ],
  [
    'lasso',
    [
      [10, 10],
      [90, 10],
      [90, 90],
    ],
    3200,
  ],
])('selects a %s', async (method, corners, expectedArea) => {
  const editor = await openSubjectPhoto();

  await selectWith(editor, method, createPolylinePoints(...corners));

  expect((await measureSelection(editor)).area).toBeCloseTo(expectedArea, -1);
});

it.each([
  ['new', 1600],
  ['add', 2800],
  ['subtract', 1200],
  ['intersect', 400],
])('combines two squares by %s', async (selectionMode, expectedArea) => {
  const editor = await openSelectedSquare();

  await selectWith(
    editor,
    'rectangle',
    createPolylinePoints([50, 50], [90, 90]),
    {selectionMode},
  );

  expect((await measureSelection(editor)).area).toBeCloseTo(expectedArea, 0);
});

it.each([
  ['inverts', invertSelection, 8400],
  ['grows', (editor) => growSelection(editor, 10), 3514],
  ['shrinks', (editor) => growSelection(editor, -10), 400],
])('%s a selection', async (name, editSelection, expectedArea) => {
  const editor = await openSelectedSquare();

  await editSelection(editor);

  expect((await measureSelection(editor)).area).toBeCloseTo(expectedArea, -2.3);
});

it('feathers a selection', async () => {
  const editor = await openSelectedSquare();

  await featherSelection(editor, 5);

  expect((await measureSelection(editor)).getCoverage(24, 50)).toBeCloseTo(
    0.14,
    1,
  );
});

it('refines a rough outline onto the edge in the photo', async () => {
  const editor = await openSubjectPhoto();
  await selectWith(
    editor,
    'rectangle',
    createPolylinePoints([22, 23], [42, 73]),
  );
  await selectWith(
    editor,
    'rectangle',
    createPolylinePoints([22, 53], [72, 73]),
  );

  await refineSelectionEdge(editor, 4);

  expect((await measureSelection(editor)).errorArea).toBeLessThan(60);
});

it('selects a color range', async () => {
  const editor = await openSubjectPhoto();

  await selectWith(editor, 'colorRange', [{x: 30, y: 40}]);

  expect((await measureSelection(editor)).errorArea).toBeLessThan(1);
});

it('extends the selection brush to the edges around it', async () => {
  const editor = await openSubjectPhoto();

  await selectWith(
    editor,
    'brush',
    createPolylinePoints([30, 32], [30, 65], [62, 65]),
    {selectionBrushSize: 12},
  );

  expect((await measureSelection(editor)).errorArea).toBeLessThan(40);
});

describe('smart subject', () => {
  it('finds an off-center, concave subject', async () => {
    const editor = await openSubjectPhoto();

    await selectSubject(editor);

    expect((await measureSelection(editor)).errorArea).toBeLessThan(40);
  });

  it('says so when nothing stands out', async () => {
    const editor = await openPhotoEditor({getPixel: () => ORANGE});

    await selectSubject(editor);

    expect(getMessage(editor)).toMatch(/^No subject stands out/);
  });

  it('removes a selected region that is tapped', async () => {
    const editor = await openSubjectPhoto();
    await invertSelection(editor);

    await selectWith(editor, 'subject', [{x: 30, y: 60}]);

    expect((await measureSelection(editor)).errorArea).toBeGreaterThan(9950);
  });
});

it('limits a stroke for good, also after deselecting', async () => {
  const editor = await openSelectedSquare();
  editor.addLayer('Add layer', createPixelLayer());
  selectTool(editor, 'sketch', 'brush');

  dragPointer(editor, createPolylinePoints([10, 60], [90, 60]));
  deselectPixels(editor);

  const {getPixel} = await renderEditorPage(editor);
  expect([getPixel(29, 60), getPixel(30, 60)]).toEqual([
    [...ORANGE, 255],
    [51, 51, 51, 255],
  ]);
});

it('masks a new adjustment', async () => {
  const editor = await openSelectedSquare();

  addAdjustment(editor, 'invert');

  const {getPixel} = await readCanvas(editor);
  expect([getPixel(29, 60), getPixel(30, 60)]).toEqual([
    [...ORANGE, 255],
    [25, 135, 225, 255],
  ]);
});

it('copies the selection to a masked layer, and leaves the photo', async () => {
  const editor = await openSelectedSquare();
  const [photo] = editor.getDocument().layers.values();

  copySelectionToLayer(editor);

  expect(editor.getSelectedLayers()).toMatchObject([
    {name: 'Cutout', maskId: expect.any(String)},
  ]);
  expect(editor.getDocument().layers.get(photo.id)).toBe(photo);
});

it('keeps no asset of a replaced selection', async () => {
  const editor = await openSelectedSquare();

  await invertSelection(editor);
  deselectPixels(editor);

  expect(editor.getDocument().assets.size).toBe(1);
});
