import {clearPixelSelection} from '../../../document';
import {
  commitOperations,
  createSamplingTool,
  runEditorTask,
  storeOperationImage,
} from '../../../editor';
import {
  createTranslation,
  multiplyMatrices,
  toRect,
  transformBounds,
} from '../../../geometry';
import {
  DisposalScope,
  featherCoverage,
  healRegion,
  toSkiaMatrix,
} from '../../../render';
import {createId} from '../../../runtime';
import {loadSelectionCoverage} from '../selection/edit-selection';
import {drawSelectionOutline} from '../selection/selection-overlay';
import {createOutlineTool, isPointSelected} from '../selection/selection-tools';
import {getLayerOffset, prepareRetouchTarget} from './retouch-target';

// The blur of a patch's edge, as a share of its shorter side.
const EDGE_SOFTNESS = 0.015;

/** Replaces the selected area with the texture at `spreadOffset` from it, and deselects. */
async function patchSelection(editor, spread, spreadOffset) {
  const {context} = editor;
  const target = prepareRetouchTarget(editor);
  if (!target) return;
  const scope = new DisposalScope();
  try {
    const selection = await loadSelectionCoverage(editor, spread, scope);
    const {width, height} = toRect(selection.bounds);
    const coverage = featherCoverage(
      context.Skia,
      selection,
      Math.max(0.5, EDGE_SOFTNESS * Math.min(width, height)),
    );
    const drawShape = (canvas) => {
      canvas.concat(toSkiaMatrix(target.matrix));
      coverage.draw(canvas);
    };
    const region = {
      bounds: transformBounds(target.matrix, coverage.bounds),
      drawShape,
      sampleImage: target.sampleImage,
    };
    const {image, ...grid} = await runEditorTask(
      editor,
      healRegion(context, region, {
        offset: getLayerOffset(target, spreadOffset),
        drawAlpha: drawShape,
      }),
    );
    const {asset, ...imageFields} = await storeOperationImage(
      editor,
      image,
      grid,
    );
    commitOperations(editor, 'Patch', {
      target: {...target, recipes: [clearPixelSelection, ...target.recipes]},
      operations: [{id: createId(), type: 'patch', ...imageFields}],
      asset,
    });
  } finally {
    scope.dispose();
  }
}

/** A drag outside the selection draws a new one. A drag from inside it chooses the source. */
export function createPatchTool(editor) {
  let offset = null;
  const lassoTool = createOutlineTool(editor, (events) => events, 'new');
  const sourceTool = createSamplingTool(editor, (start) => ({
    addEvents(events) {
      const {x, y} = events[events.length - 1];
      offset = {x: x - start.x, y: y - start.y};
    },
    async finishGesture() {
      if (Math.hypot(offset.x, offset.y) >= 1)
        await patchSelection(editor, start.spread, offset);
      offset = null;
    },
    cancelGesture() {
      offset = null;
      editor.cancelPreview();
    },
  }));
  let tool = lassoTool;
  return {
    onPointerDown(event) {
      tool = isPointSelected(editor, event) ? sourceTool : lassoTool;
      tool.onPointerDown(event);
    },
    onPointerMove: (event, events) => tool.onPointerMove(event, events),
    onPointerUp: (event) => tool.onPointerUp(event),
    onCancel: () => tool.onCancel(),
    drawOverlay(canvas, view) {
      lassoTool.drawOverlay(canvas, view);
      if (offset)
        drawSelectionOutline(canvas, {
          ...view,
          matrix: multiplyMatrices(
            view.matrix,
            createTranslation(offset.x, offset.y),
          ),
        });
    },
  };
}
