import {getDocumentBrush, packStrokePoints} from '../../document';
import {
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  transformPoint,
} from '../../geometry';
import {LiveOperation} from '../../render';
import {createId} from '../../runtime';
import {commitOperations} from './paint-target';

/**
 * `type` is that of the operation. `smoothing` is in points on the screen. Each of `mirrors` is a
 * matrix in spread coordinates that adds a copy of the stroke.
 * @typedef {{type: string, brush: Brush, color?: Color, smoothing?: number, mirrors?: Matrix[]}} StrokeStyle
 */

function createOperations(
  target,
  {type, brush, color, smoothing = 0, mirrors = []},
  zoom,
) {
  const layerScale = getMatrixScale(target.matrix);
  const operation = {
    id: createId(),
    type,
    brushId: brush.id,
    size: brush.size * layerScale,
    opacity: brush.opacity,
    smoothing: (smoothing * layerScale) / zoom,
    ...(color && {color}),
    ...target.operationFields,
  };
  const copies = mirrors.map((mirror) => {
    const transform = multiplyMatrices(
      target.matrix,
      mirror,
      invertMatrix(target.matrix),
    );
    const copy = {...operation, id: createId(), transform};
    // The selection stays where it is, and a mirror is its own inverse.
    if (copy.selectionMaskTransform)
      copy.selectionMaskTransform = multiplyMatrices(
        transform,
        copy.selectionMaskTransform,
      );
    return copy;
  });
  return [operation, ...copies];
}

/** One stroke from its first sample to its commit, which the canvas shows meanwhile. */
export class StrokeSession {
  /** `target` is from preparePaintTarget, and `source` is that of a LiveOperation. */
  constructor(editor, {target, style, event, source}) {
    const brush = getDocumentBrush(style.brush);
    const operations = createOperations(target, {...style, brush}, event.zoom);
    Object.assign(this, {
      editor,
      target,
      brush,
      operations,
      startTime: event.time,
    });
    /** In the coordinates of the layer. */
    this.points = [];
    const scale =
      (event.zoom * editor.viewport.size.pixelRatio) /
      getMatrixScale(target.matrix);
    this.drawing = new LiveOperation(editor.context, {
      layerId: target.layerId,
      operations,
      brush,
      scale,
      source,
    });
    this.addEvents([event]);
    editor.renderer.beginLiveDrawing(this.drawing);
  }

  getLayerPoint({x, y, pressure, tiltDeg, azimuthDeg, rollDeg, time}) {
    return {
      ...transformPoint(this.target.matrix, {x, y}),
      pressure,
      tiltDeg,
      azimuthDeg,
      rollDeg,
      t: time - this.startTime,
    };
  }

  /** Returns the bounds of the stroke so far, in the coordinates of the layer. */
  getBounds() {
    return this.drawing.stroke.bounds;
  }

  addEvents(events) {
    const points = events.map((event) => this.getLayerPoint(event));
    this.points.push(...points);
    this.drawing.stroke.addSamples(packStrokePoints(points));
  }

  replacePoints(points, smoothing = 0) {
    this.points = points;
    this.operations.forEach((operation) =>
      Object.assign(operation, {smoothing}),
    );
    this.drawing.clearSamples();
    // The curve passes through a point that is repeated.
    this.drawing.stroke.addSamples(
      packStrokePoints([...points, points[points.length - 1]]),
    );
  }

  /** `fields` are added to the operations, and `asset` to the document. */
  commitStroke(action, {asset, ...fields} = {}) {
    const {editor, target, brush} = this;
    const samples = packStrokePoints(this.points);
    const operations = this.operations.map((operation) => ({
      ...operation,
      ...fields,
      samples,
    }));
    editor.renderer.endLiveDrawing(this.drawing, {isCommitted: true});
    commitOperations(editor, action, {target, operations, brush, asset});
  }

  cancelStroke() {
    this.editor.renderer.endLiveDrawing(this.drawing, {isCommitted: false});
    this.editor.cancelPreview();
  }
}
