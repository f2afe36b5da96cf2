import {getSketchStore} from '../../lib/studios/sketch/sketch-store';
import {
  dragPointer,
  openTestEditor,
  readCanvas,
  selectTool,
  sendSample,
} from './editor';
import {createPolylinePoints} from './strokes';

export const INK = [51, 51, 51, 255];

export const RED = [255, 0, 0, 255];

export const WHITE = [255, 255, 255, 255];

export const LINE = createPolylinePoints([20, 50], [80, 50]);

export const SQUARE = createPolylinePoints(
  [20, 20],
  [80, 20],
  [80, 80],
  [20, 80],
  [20, 20],
);

export async function applyTool(editor, toolId, points, settings = {}) {
  getSketchStore(editor).setState(settings);
  if (editor.store.getState().toolDefinition.id !== toolId)
    selectTool(editor, 'sketch', toolId);
  dragPointer(editor, points);
  await editor.pendingEdits;
}

export async function openSketch(points = LINE, document = undefined) {
  const editor = await openTestEditor(document);
  await applyTool(editor, 'brush', points);
  return editor;
}

export function getOperations(editor) {
  return [...editor.getSelectedLayers()[0].payload.operations.values()];
}

export async function readPixels(editor, ...positions) {
  const {getPixel} = await readCanvas(editor);
  return positions.map(([x, y]) => getPixel(x, y));
}

export function pressThrough(editor, points) {
  points.forEach((point, index) =>
    sendSample(editor, index ? 'move' : 'down', point),
  );
}
