import {appendOperation, packStrokePoints} from '../../document';
import {getMatrixScale, transformPoint} from '../../geometry';
import {drawBrushSegments} from '../../render';
import {createId} from '../../runtime';
import {resolvePaintTarget} from './paint-target';

/** Returns a tool that paints strokes with the `{brushId, size, color}` from `getStyle()`. */
export function createStrokeTool(editor, getStyle) {
  let stroke = null;

  function addPoint({x, y, pressure, tiltDeg, azimuthDeg, rollDeg, time}) {
    stroke.points.push({
      ...transformPoint(stroke.target.matrix, {x, y}),
      pressure,
      tiltDeg,
      azimuthDeg,
      rollDeg,
      t: time - stroke.startTime,
    });
  }

  return {
    onPointerDown(event) {
      const target = resolvePaintTarget(editor);
      if (!target || !editor.preview(...target.recipes)) return;
      const style = {
        ...getStyle(),
        size: getStyle().size * getMatrixScale(target.matrix),
      };
      const points = [];
      stroke = {target, style, points, startTime: event.time};
      addPoint(event);
      editor.renderer.beginLiveDrawing({
        layerId: target.layerId,
        draw: (canvas) =>
          drawBrushSegments(canvas, style, points, editor.context),
        dispose() {},
      });
    },
    onPointerMove(event, events) {
      if (stroke) events.forEach(addPoint);
    },
    onPointerUp(event) {
      if (!stroke) return;
      addPoint(event);
      const {target, style, points} = stroke;
      const operation = {
        id: createId(),
        type: 'brush',
        ...style,
        samples: packStrokePoints(points),
      };
      stroke = null;
      editor.renderer.endLiveDrawing({isCommitted: true});
      editor.execute('Brush stroke', ...target.recipes, (draft) =>
        appendOperation(draft, {layerId: target.layerId, operation}),
      );
      editor.selectLayers([target.layerId]);
    },
    onCancel() {
      if (!stroke) return;
      stroke = null;
      editor.renderer.endLiveDrawing({isCommitted: false});
      editor.cancelPreview();
    },
  };
}
