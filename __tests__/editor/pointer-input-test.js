import {getStrokePoints} from '../../lib/document';
import {createRange} from '../../lib/runtime';
import {
  dragPointer,
  openTestEditor,
  readCanvas,
  sendSample,
} from '../support/editor';

const LINE = [
  {x: 10, y: 20},
  {x: 90, y: 20},
];

let editor;

beforeEach(async () => {
  editor = await openTestEditor();
  editor.app.settingsStore.setState({hasSeenStylus: true, fingerDraws: true});
});

function getStrokes() {
  return [...editor.getDocument().layers.values()].flatMap(({payload}) => [
    ...payload.operations.values(),
  ]);
}

function sendTouch(phase, fields) {
  sendSample(editor, phase, {pointerType: 'touch', pointerId: 10, ...fields});
}

function sendTouches(phase, fingerCount, fields) {
  createRange(0, fingerCount).forEach((index) =>
    sendTouch(phase, {pointerId: 10 + index, x: 20 + 30 * index, ...fields}),
  );
}

function tapFingers(fingerCount, {time, ...fields}) {
  sendTouches('down', fingerCount, {time, ...fields});
  sendTouches('up', fingerCount, {time: time + 80, ...fields});
}

function panFinger(time) {
  dragPointer(
    editor,
    [
      {x: 30, y: 50},
      {x: 70, y: 50},
    ],
    {pointerType: 'touch', pointerId: 10, time},
  );
}

describe('a touch that moves 40 px, with finger drawing off', () => {
  beforeEach(() => editor.app.settingsStore.setState({fingerDraws: false}));

  it('pans', () => {
    panFinger(0);

    expect(editor.viewport.getSpreadMatrix(editor.getActiveSpread())[4]).toBe(
      40,
    );
  });

  it('is ignored while the pen hovers', () => {
    const {matrix} = editor.viewport;
    sendSample(editor, 'hover', {time: 1000});

    panFinger(1100);

    expect(editor.viewport.matrix).toEqual(matrix);
  });

  it('is ignored within 300 ms after pen-up', () => {
    const {matrix} = editor.viewport;
    dragPointer(editor, LINE, {time: 1000});

    panFinger(1290);

    expect(editor.viewport.matrix).toEqual(matrix);
  });

  it('is undone when the pen lands just after it', () => {
    const {matrix} = editor.viewport;
    sendTouch('down', {x: 30});
    sendTouch('move', {x: 70, time: 40});

    sendSample(editor, 'down', {time: 60});

    expect(editor.viewport.matrix).toEqual(matrix);
  });
});

describe('with finger drawing on', () => {
  it('leaves no mark or history entry for a touch that the pen follows after 50 ms', async () => {
    sendTouch('down', {x: 50, y: 80});

    dragPointer(editor, LINE, {time: 50});
    sendTouch('up', {x: 50, y: 80, time: 900});

    expect(editor.history.undoEntries).toHaveLength(1);
    expect((await readCanvas(editor)).getPixel(50, 80)).toEqual([
      255, 255, 255, 255,
    ]);
  });

  it('keeps redo available after a cancelled touch', () => {
    dragPointer(editor, LINE);
    editor.undo();

    sendTouch('down', {time: 1000});
    sendTouch('cancel', {time: 1020});

    expect(editor.store.getState().canRedo).toBe(true);
  });

  it('turns finger drawing off when a stylus is first seen', () => {
    editor.app.settingsStore.setState({hasSeenStylus: false});

    dragPointer(editor, LINE);

    expect(editor.app.settingsStore.getState().fingerDraws).toBe(false);
  });
});

describe('with one stroke to undo and one to redo', () => {
  beforeEach(() => {
    dragPointer(editor, LINE);
    dragPointer(editor, LINE);
    editor.undo();
  });

  it.each([
    [2, 0],
    [3, 2],
  ])('a tap with %i fingers leaves %i strokes', (fingerCount, strokeCount) => {
    tapFingers(fingerCount, {time: 1000});

    expect(getStrokes()).toHaveLength(strokeCount);
  });

  it.each([2, 3])('%i palm-sized contacts do nothing', (contactCount) => {
    tapFingers(contactCount, {time: 1000, contactSize: 140});

    expect(getStrokes()).toHaveLength(1);
  });

  it.each([2, 3])(
    '%i contacts that overlap a pen stroke do nothing',
    (contactCount) => {
      sendTouches('down', contactCount, {time: 1000});
      sendSample(editor, 'down', {time: 1020});
      sendTouches('up', contactCount, {time: 1080});

      expect(getStrokes()).toHaveLength(1);
    },
  );

  it('a fast pinch does not undo', () => {
    sendTouches('down', 2, {time: 1000});
    sendTouch('up', {pointerId: 11, x: 95, time: 1040});
    sendTouch('up', {pointerId: 10, x: 20, time: 1040});

    expect(getStrokes()).toHaveLength(1);
  });
});

it('keeps the first and last samples of 20 strokes that are 30 ms apart', () => {
  const rows = createRange(0, 20);

  rows.forEach((y) =>
    dragPointer(
      editor,
      [
        {x: 10, y},
        {x: 90, y},
      ],
      {time: 30 * y},
    ),
  );

  const endpoints = getStrokes()
    .map(getStrokePoints)
    .map((points) => [points[0].x, points.at(-1).x, points[0].y]);
  expect(endpoints).toEqual(rows.map((y) => [10, 90, y]));
});

it('draws a dot for a tap without movement', async () => {
  dragPointer(editor, [{x: 50, y: 50}]);

  expect((await readCanvas(editor)).getPixel(50, 50)).toEqual([
    51, 51, 51, 255,
  ]);
});

it('rotates the canvas with two fingers', () => {
  sendTouches('down', 2);

  sendTouch('move', {pointerId: 11, x: 20, y: 80});

  const [a, b] = editor.viewport.matrix;
  expect(Math.atan2(b, a)).toBeCloseTo(Math.PI / 2);
});
