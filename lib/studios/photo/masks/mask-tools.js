import {createColor} from '../../../color';
import {
  appendOperation,
  createBrush,
  replaceOperations,
} from '../../../document';
import {
  DRAG_THRESHOLD,
  commitOperations,
  createStrokeTool,
  drawHandles,
  drawPolyline,
} from '../../../editor';
import {
  expandBounds,
  getDistance,
  toRect,
  transformPoint,
} from '../../../geometry';
import {getPaintableBounds} from '../../../render';
import {createId} from '../../../runtime';
import {getPhotoStore} from '../photo-store';
import {findPaintedMask, prepareMaskTarget} from './painted-mask';

function getMaskColor(editor, {reveals, alpha = 1}) {
  const level = Number(
    reveals !== Boolean(findPaintedMask(editor)?.maskSettings.isInverted),
  );
  return createColor('rgb', [level, level, level], alpha);
}

function createMaskBrush(editor, {reveals}) {
  return createStrokeTool(editor, {
    action: 'Paint mask',
    prepareTarget: prepareMaskTarget,
    getStyle({zoom}) {
      const {maskBrushSize, maskBrushHardness} =
        getPhotoStore(editor).getState();
      const brush = createBrush({
        id: 'mask',
        name: 'Mask',
        size: maskBrushSize / zoom,
        hardness: maskBrushHardness,
      });
      return {type: 'brush', brush, color: getMaskColor(editor, {reveals})};
    },
  });
}

/** The layer fades out from the start of a drag to its end. A new gradient replaces the last one. */
function createMaskGradientTool(editor, type) {
  let drag = null;

  function getOperation() {
    const [start, end] = [drag.start, drag.end].map((event) =>
      transformPoint(drag.target.matrix, event),
    );
    const stops = [0, 1].map((offset) => ({
      offset,
      color: getMaskColor(editor, {reveals: false, alpha: offset}),
    }));
    const paint =
      type === 'linear'
        ? {type, stops, start, end}
        : {type, stops, center: start, radius: getDistance(start, end)};
    return {id: createId(), type: 'gradient', paint, bounds: drag.bounds};
  }

  function startDrag(start) {
    const target = prepareMaskTarget(editor);
    if (!target) return null;
    const {layerId} = target;
    const {document} = editor.context;
    const removedIds = [
      ...document.layers.get(layerId).payload.operations.values(),
    ]
      .filter((operation) => operation.type === 'gradient')
      .map(({id}) => id);
    const bounds = getPaintableBounds(document, layerId);
    return {
      start,
      end: null,
      // The margin covers parts of the layer that a move or a larger canvas brings into view.
      bounds: expandBounds(
        bounds,
        4 * Math.max(toRect(bounds).width, toRect(bounds).height),
      ),
      target: {
        ...target,
        recipes: [
          ...target.recipes,
          (draft) => replaceOperations(draft, {layerId, removedIds}),
        ],
      },
    };
  }

  function cancelDrag() {
    drag = null;
    editor.cancelPreview();
  }

  return {
    onPointerDown(event) {
      drag = startDrag(event);
    },
    onPointerMove(event) {
      if (
        !drag ||
        getDistance(drag.start.screenPoint, event.screenPoint) < DRAG_THRESHOLD
      )
        return;
      drag.end = event;
      editor.preview(...drag.target.recipes, (draft) =>
        appendOperation(draft, {
          layerId: drag.target.layerId,
          operation: getOperation(),
        }),
      );
    },
    onPointerUp() {
      if (drag?.end)
        commitOperations(editor, 'Mask gradient', {
          target: drag.target,
          operations: [getOperation()],
        });
      cancelDrag();
    },
    onCancel: cancelDrag,
    drawOverlay(canvas, {Skia}) {
      if (!drag?.end) return;
      const points = [drag.start.screenPoint, drag.end.screenPoint];
      drawPolyline(Skia, canvas, points, {width: 2});
      drawHandles(Skia, canvas, points);
    },
  };
}

export const MASK_METHODS = [
  {
    value: 'hide',
    label: 'Hide',
    icon: 'eraser',
    isBrush: true,
    createTool: (editor) => createMaskBrush(editor, {reveals: false}),
  },
  {
    value: 'reveal',
    label: 'Reveal',
    icon: 'brush',
    isBrush: true,
    createTool: (editor) => createMaskBrush(editor, {reveals: true}),
  },
  {
    value: 'linear',
    label: 'Linear fade',
    icon: 'gradient-vertical',
    createTool: (editor) => createMaskGradientTool(editor, 'linear'),
  },
  {
    value: 'radial',
    label: 'Radial fade',
    icon: 'blur-radial',
    createTool: (editor) => createMaskGradientTool(editor, 'radial'),
  },
];
