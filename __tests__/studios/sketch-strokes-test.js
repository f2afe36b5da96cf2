import {parseColor} from '../../lib/color';
import {BUILT_IN_BRUSHES, getStrokePoints} from '../../lib/document';
import {SHAPE_HOLD_MS, openEditor} from '../../lib/editor';
import {createRange} from '../../lib/runtime';
import {createApp} from '../../lib/stores';
import {STUDIOS} from '../../lib/studios';
import {setAlphaLock} from '../../lib/studios/sketch/alpha-lock';
import {deleteSelectedStrokes} from '../../lib/studios/sketch/lasso/stroke-selection';
import {
  duplicateCurrentBrush,
  getCurrentBrush,
  getSketchStore,
  updateCurrentBrush,
} from '../../lib/studios/sketch/sketch-store';
import {createRectangleLayer, createTestDocument} from '../support/documents';
import {
  dragPointer,
  getMessage,
  openTestEditor,
  readCanvas,
  sendSample,
} from '../support/editor';
import {getMaxDifference} from '../support/pixels';
import {
  createPolylinePoints,
  createSketchDocument,
  createStrokeOperation,
} from '../support/strokes';
import {
  INK,
  RED,
  WHITE,
  LINE,
  applyTool,
  openSketch,
  getOperations,
  readPixels,
  pressThrough,
} from '../support/sketch';

describe('brush', () => {
  it.each(['ink', 'pencil', 'watercolor'])(
    'shows a %s stroke in progress as it will be committed',
    async (brushId) => {
      const editor = await openTestEditor();
      getSketchStore(editor).setState({brushId, stabilizer: 0});
      pressThrough(editor, [...LINE, LINE.at(-1)]);
      const live = await readCanvas(editor);

      sendSample(editor, 'up', LINE.at(-1));

      expect(
        getMaxDifference(live.pixels, (await readCanvas(editor)).pixels),
      ).toBeLessThanOrEqual(2);
    },
  );

  it('mirrors a stroke about both axes in one undo step', async () => {
    const editor = await openTestEditor();

    await applyTool(editor, 'brush', [{x: 20, y: 30}], {symmetry: 'both'});

    expect(await readPixels(editor, [80, 30], [20, 70], [80, 70])).toEqual([
      INK,
      INK,
      INK,
    ]);
    expect(editor.history.undoEntries).toHaveLength(1);
  });

  it('paints only over existing paint under alpha lock', async () => {
    const editor = await openSketch();
    setAlphaLock(editor, editor.getSelectedLayers()[0], true);

    await applyTool(editor, 'brush', createPolylinePoints([50, 10], [50, 90]), {
      color: parseColor('red'),
    });

    expect(await readPixels(editor, [50, 50], [50, 20])).toEqual([RED, WHITE]);
  });

  it('maps pressure through the curve from Settings', async () => {
    const editor = await openTestEditor();
    editor.app.settingsStore.setState({
      pressureCurve: [
        {x: 0, y: 0},
        {x: 0.25, y: 0.5},
        {x: 1, y: 1},
      ],
    });

    dragPointer(editor, LINE, {pressure: 0.25});

    expect(getStrokePoints(getOperations(editor)[0])[0].pressure).toBe(0.5);
  });

  it('leaves earlier strokes unchanged when their brush is edited', async () => {
    const editor = await openSketch();
    updateCurrentBrush(getSketchStore(editor), {flow: 0.1});

    await applyTool(editor, 'brush', [{x: 10, y: 10}]);

    expect(
      getOperations(editor).map(
        ({brushId}) => editor.getDocument().brushes.get(brushId).flow,
      ),
    ).toEqual([1, 0.1]);
  });

  it('keeps a custom brush after a relaunch', async () => {
    const editor = await openTestEditor();
    duplicateCurrentBrush(getSketchStore(editor), 'My liner');
    updateCurrentBrush(getSketchStore(editor), {grain: 0.4});

    const relaunchedStore = getSketchStore({app: createApp(editor.services)});

    expect(getCurrentBrush(relaunchedStore.getState())).toMatchObject({
      name: 'My liner',
      grain: 0.4,
    });
  });
});

describe('holding at the end of a stroke', () => {
  async function drawAndHold(points, releaseTime = 1000) {
    const editor = await openTestEditor();
    pressThrough(editor, points);
    await new Promise((resolve) => {
      setTimeout(resolve, SHAPE_HOLD_MS + 20);
    });
    sendSample(editor, 'up', {...points.at(-1), time: releaseTime});
    return getStrokePoints(getOperations(editor)[0]);
  }

  it('makes a wobbly stroke a line', async () => {
    const points = await drawAndHold(
      LINE.map(({x}, index) => ({
        x,
        y: 50 + 2 * Math.sin((index * Math.PI) / 5),
      })),
    );

    expect(points).toMatchObject([
      {x: 20, y: 50},
      {x: 80, y: 50},
    ]);
  });

  it('makes a wobbly loop an ellipse', async () => {
    const loop = createRange(0, 60).map((index) => {
      const wobble = 1 + 0.03 * Math.sin(index);
      return {
        x: 50 + 40 * wobble * Math.cos(index / 10),
        y: 50 + 20 * wobble * Math.sin(index / 10),
      };
    });

    const points = await drawAndHold(loop);

    // Opposite points of an exact ellipse have one common midpoint.
    const midpointXs = createRange(0, 60).map(
      (index) => (points[index].x + points[index + 60].x) / 2,
    );
    expect(Math.max(...midpointXs) - Math.min(...midpointXs)).toBeLessThan(
      0.001,
    );
  });

  it('does not mistake delayed input for a hold', async () => {
    expect(await drawAndHold(LINE, 50)).toHaveLength(22);
  });

  it('leaves a zigzag as it is', async () => {
    expect(
      await drawAndHold(
        createPolylinePoints([10, 10], [30, 90], [60, 10], [90, 90]),
      ),
    ).toHaveLength(64);
  });
});

describe('eraser', () => {
  it('reveals the layer below', async () => {
    const editor = await openSketch(
      LINE,
      createTestDocument([createRectangleLayer({color: [255, 0, 0]})]),
    );

    await applyTool(editor, 'eraser', [{x: 50, y: 50}], {eraserSize: 20});

    expect(await readPixels(editor, [50, 50], [25, 50])).toEqual([RED, INK]);
  });

  it('explains that it needs a paint layer', async () => {
    const editor = await openTestEditor();

    await applyTool(editor, 'eraser', LINE);

    expect(getMessage(editor)).toMatch(/^Choose a paint layer to erase/);
  });
});

describe('smudge', () => {
  const smudgeDownwards = (editor) =>
    applyTool(editor, 'smudge', createPolylinePoints([50, 50], [50, 80]), {
      smudgeSize: 20,
      smudgeStrength: 1,
    });

  it('drags paint along the stroke', async () => {
    const editor = await openSketch();

    await smudgeDownwards(editor);

    expect((await readPixels(editor, [50, 66]))[0][0]).toBeLessThan(200);
  });

  it('leaves the pixels beside the stroke', async () => {
    const editor = await openSketch();

    await smudgeDownwards(editor);

    expect(await readPixels(editor, [30, 50], [30, 66])).toEqual([INK, WHITE]);
  });
});

describe('a layer with many strokes', () => {
  const [brush] = BUILT_IN_BRUSHES;
  const openDottedSketch = () =>
    openTestEditor(
      createSketchDocument(
        brush,
        createRange(0, 100).map((index) =>
          createStrokeOperation(brush, [
            {x: 20 + 40 * (index % 10), y: 20 + 40 * Math.floor(index / 10)},
          ]),
        ),
        {width: 400, height: 400},
      ),
    );

  /** Opens the document again, and returns its pixels and the number of strokes that it replayed. */
  async function reopenSketch(editor) {
    const reopened = await openEditor({
      app: editor.app,
      documentId: editor.getDocument().id,
      studios: STUDIOS,
    });
    const getPicture = jest.spyOn(reopened.context, 'getPicture');
    reopened.viewport.setSize(editor.viewport.size);
    reopened.viewport.setMatrix(editor.viewport.matrix);
    const {pixels} = await readCanvas(reopened);
    await reopened.close();
    return {pixels, replayCount: getPicture.mock.calls.length};
  }

  it('replays only the strokes under an undone one', async () => {
    const editor = await openDottedSketch();
    editor.selectLayers([...editor.getDocument().layers.keys()]);
    await applyTool(editor, 'brush', [{x: 100, y: 100}]);
    await editor.persistence.saveNow();
    await readCanvas(editor);
    const getPicture = jest.spyOn(editor.context, 'getPicture');

    editor.undo();
    await readCanvas(editor);

    expect(getPicture).toHaveBeenCalledTimes(1);
  });

  it('reopens from stored tiles, without a replay', async () => {
    const editor = await openDottedSketch();
    const expected = await readCanvas(editor);
    await editor.persistence.saveNow();

    const {pixels, replayCount} = await reopenSketch(editor);

    expect(replayCount).toBe(0);
    expect(getMaxDifference(pixels, expected.pixels)).toBeLessThanOrEqual(1);
  });

  it('ignores a stored tile that is older than the journal', async () => {
    const editor = await openDottedSketch();
    await editor.persistence.saveNow();
    editor.selectLayers([...editor.getDocument().layers.keys()]);
    await applyTool(editor, 'strokeLasso', [{x: 100, y: 100}]);
    deleteSelectedStrokes(editor);
    await editor.persistence.stop();

    const {pixels} = await reopenSketch(editor);

    expect(
      getMaxDifference(pixels, (await readCanvas(editor)).pixels),
    ).toBeLessThanOrEqual(1);
  });
});
