import {createBrush} from '../../../document';
import {
  StrokeSession,
  createSamplingTool,
  preparePaintTarget,
  runEditorTask,
  storeOperationImage,
} from '../../../editor';
import {
  expandBounds,
  getDistance,
  getMatrixScale,
  getPointsBounds,
  interpolatePoint,
  roundBoundsOut,
  scaleBounds,
  transformPoint,
} from '../../../geometry';
import {CellImage, sampleLayer, smudgeCells} from '../../../render';
import {getSketchStore} from '../sketch-store';

const SPACING = 0.08;
// A larger tip smudges at a reduced resolution, which its own blur hides.
const MAX_RADIUS_PX = 96;

async function startSmudge(editor, event) {
  const {context} = editor;
  const target = preparePaintTarget(editor, 'smudge');
  if (!target) return null;
  const {smudgeSize, smudgeStrength} = getSketchStore(editor).getState();
  const size = smudgeSize * getMatrixScale(target.matrix);
  const scale = Math.min(
    1,
    2 ** Math.floor(Math.log2((2 * MAX_RADIUS_PX) / size)),
  );
  const cellImage = new CellImage(context.graphics, {
    scale,
    loadCell: (pixelBounds) =>
      sampleLayer(context, {layerId: target.layerId, scale, pixelBounds}),
  });
  const startBounds = expandBounds(
    getPointsBounds([transformPoint(target.matrix, event)]),
    size,
  );
  await runEditorTask(
    editor,
    cellImage.loadCells(scaleBounds(startBounds, scale)),
  );
  const style = {
    type: 'smudge',
    brush: createBrush({id: 'smudge', name: 'Smudge', size: smudgeSize}),
  };
  const session = new StrokeSession(editor, {
    target,
    style,
    event,
    source: cellImage,
  });
  const radius = Math.max(1, Math.floor((size * scale) / 2));
  const step = Math.max(1, 2 * radius * SPACING) / scale;
  const getPixelPoint = ({x, y}, pressure) => ({
    x: Math.round(x * scale),
    y: Math.round(y * scale),
    pressure,
  });
  let position = session.points[0];

  return {
    async addEvents(events) {
      const points = [getPixelPoint(position, 1)];
      events
        .map((next) => session.getLayerPoint(next))
        .forEach((point) => {
          while (getDistance(position, point) >= step) {
            position = interpolatePoint(
              position,
              point,
              step / getDistance(position, point),
            );
            points.push(getPixelPoint(position, point.pressure));
          }
        });
      await runEditorTask(
        editor,
        smudgeCells(context, cellImage, {
          points,
          radius,
          strength: smudgeStrength,
        }),
      );
      session.addEvents(events);
    },
    async finishGesture() {
      const pixelBounds = roundBoundsOut(
        scaleBounds(session.getBounds(), scale),
      );
      const image = await runEditorTask(
        editor,
        cellImage.readImage(pixelBounds),
      );
      session.commitStroke(
        'Smudge',
        await storeOperationImage(editor, image, {scale, pixelBounds}),
      );
    },
    cancelGesture: () => session.cancelStroke(),
  };
}

export function createSmudgeTool(editor) {
  return createSamplingTool(editor, (event) => startSmudge(editor, event));
}
