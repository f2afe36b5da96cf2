import {createColor} from '../../../color';
import {createBrush, packStrokePoints} from '../../../document';
import {
  StrokeSession,
  runEditorTask,
  storeOperationImage,
} from '../../../editor/painting';
import {roundBoundsOut} from '../../../geometry';
import {
  BlendMode,
  CellImage,
  drawStroke,
  findHealOffset,
  healRegion,
} from '../../../render';
import {getPhotoStore} from '../photo-store';
import {getLayerOffset, prepareRetouchTarget} from './retouch-target';

// These are gestures of createSamplingTool. `spreadOffset` leads from the stroke to its source.

const PENDING_COLOR = createColor('rgb', [0, 0, 0], 0.35);
// The soft edge of a healing stroke lies outside the size that the user chose.
const HEAL_SIZE_RATIO = 1.25;

function createRetouchBrush(editor, event, {sizeRatio, hardness}) {
  return createBrush({
    id: 'retouch',
    name: 'Retouch',
    size:
      (sizeRatio * getPhotoStore(editor).getState().retouchSize) / event.zoom,
    hardness,
  });
}

export async function startClone(editor, event, spreadOffset) {
  const target = prepareRetouchTarget(editor);
  if (!target) return null;
  const offset = getLayerOffset(target, spreadOffset);
  const source = new CellImage(editor.context.graphics, {
    scale: 1,
    loadCell: (pixelBounds) =>
      target.sampleImage({scale: 1, pixelBounds, offset}),
  });
  const brush = createRetouchBrush(editor, event, {
    sizeRatio: 1,
    hardness: 0.5,
  });
  const session = new StrokeSession(editor, {
    target,
    event,
    source,
    style: {type: 'clone', brush},
  });
  return {
    async addEvents(events) {
      session.addEvents(events);
      await runEditorTask(editor, source.loadCells(session.getBounds()));
    },
    async finishGesture() {
      const pixelBounds = roundBoundsOut(session.getBounds());
      const image = await runEditorTask(editor, source.readImage(pixelBounds));
      session.commitStroke(
        'Clone',
        await storeOperationImage(editor, image, {scale: 1, pixelBounds}),
      );
    },
    cancelGesture: () => session.cancelStroke(),
  };
}

/** Without `spreadOffset`, it finds its own source. */
export function startHeal(editor, event, spreadOffset) {
  const {context} = editor;
  const target = prepareRetouchTarget(editor);
  if (!target) return null;
  const brush = createRetouchBrush(editor, event, {
    sizeRatio: HEAL_SIZE_RATIO,
    hardness: 1 / HEAL_SIZE_RATIO,
  });
  const session = new StrokeSession(editor, {
    target,
    event,
    style: {type: 'heal', brush, color: PENDING_COLOR},
  });

  function* healStroke() {
    const stroke = {
      ...session.operations[0],
      color: null,
      samples: packStrokePoints(session.points),
    };
    const region = {
      bounds: session.getBounds(),
      sampleImage: target.sampleImage,
      drawShape: (canvas) =>
        drawStroke(canvas, stroke, {
          context,
          brush: {...brush, hardness: 1},
          scale: Math.min(1, 32 / stroke.size),
          blendMode: BlendMode.SrcOver,
        }),
    };
    const offset = spreadOffset
      ? getLayerOffset(target, spreadOffset)
      : yield* findHealOffset(context, region, stroke.size);
    return yield* healRegion(context, region, {offset});
  }

  return {
    addEvents: (events) => session.addEvents(events),
    async finishGesture() {
      const {image, ...grid} = await runEditorTask(editor, healStroke());
      session.commitStroke('Heal', {
        ...(await storeOperationImage(editor, image, grid)),
        color: null,
      });
    },
    cancelGesture: () => session.cancelStroke(),
  };
}
