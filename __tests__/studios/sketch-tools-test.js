import {parseColor} from '../../lib/color';
import {
  createBrush,
  createPixelLayer,
  getDocumentBrush,
} from '../../lib/document';
import {pickCanvasColor} from '../../lib/editor';
import {createRange} from '../../lib/runtime';
import {
  deleteSelectedStrokes,
  recolorSelectedStrokes,
  setSelectedStrokesBrush,
} from '../../lib/studios/sketch/lasso/stroke-selection';
import {getSketchStore} from '../../lib/studios/sketch/sketch-store';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {dragPointer, openTestEditor, selectTool} from '../support/editor';
import {createPolylinePoints} from '../support/strokes';
import {
  INK,
  RED,
  WHITE,
  SQUARE,
  applyTool,
  openSketch,
  readPixels,
} from '../support/sketch';

describe('fill', () => {
  const fillCenter = (editor, settings) =>
    applyTool(editor, 'fill', [{x: 50, y: 50}], {
      color: parseColor('red'),
      ...settings,
    });

  it('fills an outline and keeps its line', async () => {
    const editor = await openSketch(SQUARE);

    await fillCenter(editor);

    expect(await readPixels(editor, [50, 50], [50, 20], [5, 5])).toEqual([
      RED,
      INK,
      WHITE,
    ]);
  });

  it('leaves no pale fringe inside the line', async () => {
    const editor = await openSketch(SQUARE);

    await fillCenter(editor);

    const column = await readPixels(
      editor,
      ...createRange(20, 35).map((y) => [50, y]),
    );
    expect(Math.max(...column.map(([, green]) => green))).toBeLessThanOrEqual(
      52,
    );
  });

  it.each([
    [true, WHITE],
    [false, RED],
  ])(
    'is bounded by another layer only if it samples all layers: %s',
    async (fillSamplesAllLayers, expectedOutside) => {
      const editor = await openSketch(SQUARE);
      editor.addLayer('Add layer', createPixelLayer());

      await fillCenter(editor, {fillSamplesAllLayers});

      expect(await readPixels(editor, [50, 50], [5, 5])).toEqual([
        RED,
        expectedOutside,
      ]);
    },
  );

  it.each([
    [0.05, [120, 120, 120, 255]],
    [0.1, RED],
  ])(
    'crosses a step of 20 levels according to a tolerance of %d',
    async (fillTolerance, expectedPixel) => {
      const editor = await openTestEditor(
        createTestDocument([
          createRectangleLayer({color: [100, 100, 100]}),
          createRectangleLayer({x: 70, color: [120, 120, 120]}),
        ]),
      );

      await fillCenter(editor, {fillSamplesAllLayers: true, fillTolerance});

      expect(await readPixels(editor, [90, 50])).toEqual([expectedPixel]);
    },
  );
});

describe('eyedropper', () => {
  const openTintedEditor = () =>
    openTestEditor(
      createTestDocument([createRectangleLayer({color: [36, 123, 160]})]),
    );

  it('sets the brush color', async () => {
    const editor = await openTintedEditor();

    await applyTool(editor, 'eyedropper', [{x: 50, y: 50}]);

    expect(getSketchStore(editor).getState().color).toEqual(
      parseColor('#247ba0'),
    );
  });

  it('takes one touch for the color picker, without painting', async () => {
    const editor = await openTintedEditor();
    selectTool(editor, 'sketch', 'brush');
    const result = pickCanvasColor(editor);

    dragPointer(editor, [{x: 50, y: 50}]);

    expect((await result).color).toEqual(parseColor('#247ba0'));
    expect(editor.history.undoEntries).toHaveLength(0);
  });
});

describe('lassoed strokes', () => {
  async function openLassoedSketch() {
    const editor = await openSketch(
      createPolylinePoints([50, 50], [150, 150]),
      createTestDocument([], {width: 400, height: 400}),
    );
    await applyTool(editor, 'brush', [{x: 350, y: 50}]);
    await applyTool(
      editor,
      'strokeLasso',
      createPolylinePoints([20, 20], [180, 20], [180, 180], [20, 180]),
    );
    return editor;
  }

  it('move, and leave the other strokes', async () => {
    const editor = await openLassoedSketch();

    dragPointer(editor, createPolylinePoints([100, 100], [100, 300]));

    expect(await readPixels(editor, [100, 100], [100, 300], [350, 50])).toEqual(
      [WHITE, INK, INK],
    );
  });

  it('scale with their width', async () => {
    const editor = await openLassoedSketch();

    dragPointer(editor, createPolylinePoints([157, 157], [271, 271]));

    expect(await readPixels(editor, [246, 234])).toEqual([INK]);
  });

  it('are recolored', async () => {
    const editor = await openLassoedSketch();

    recolorSelectedStrokes(editor, parseColor('red'));

    expect(await readPixels(editor, [100, 100], [350, 50])).toEqual([RED, INK]);
  });

  it('take another brush', async () => {
    const editor = await openLassoedSketch();

    setSelectedStrokesBrush(editor, getDocumentBrush(createBrush({size: 60})));

    expect(await readPixels(editor, [115, 85])).toEqual([INK]);
  });

  it('are deleted', async () => {
    const editor = await openLassoedSketch();

    deleteSelectedStrokes(editor);

    expect(await readPixels(editor, [100, 100], [350, 50])).toEqual([
      WHITE,
      INK,
    ]);
  });
});
