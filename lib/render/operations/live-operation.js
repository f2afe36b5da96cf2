import {IDENTITY_MATRIX, transformBounds, uniteBounds} from '../../geometry';
import {LiveStroke, getDabScale} from '../brushes';
import {drawOperation, getStrokeBlendMode} from './draw-operation';
import {OPERATION_TYPES} from '.';

/**
 * The live drawing of a stroke in progress. `operations` have no samples yet, and differ only in
 * their transforms. `source` is a CellImage that stands for the asset that they will have, and
 * that this object then owns.
 */
export class LiveOperation {
  constructor(context, {layerId, operations, brush, scale, source}) {
    Object.assign(this, {layerId, operations, source});
    this.strokeOptions = {
      context,
      brush,
      scale: getDabScale(scale),
      blendMode: getStrokeBlendMode(operations[0]),
    };
    this.type = {
      ...OPERATION_TYPES[operations[0].type],
      getBounds: () => this.stroke.bounds,
      drawStroke: (canvas) => this.stroke.drawTo(canvas),
      drawSource:
        source &&
        function* drawSource(canvas) {
          canvas.scale(1 / source.scale, 1 / source.scale);
          source.drawTo(canvas);
          yield;
        },
    };
    this.clearSamples();
  }

  clearSamples() {
    this.stroke?.dispose();
    this.stroke = new LiveStroke(this.operations[0], this.strokeOptions);
  }

  getBounds() {
    return this.operations.reduce(
      (bounds, {transform}) =>
        uniteBounds(
          bounds,
          transformBounds(transform ?? IDENTITY_MATRIX, this.stroke.bounds),
        ),
      null,
    );
  }

  *draw(canvas, view) {
    for (const operation of this.operations) {
      yield* drawOperation(canvas, operation, view, this.type);
    }
  }

  dispose() {
    this.stroke.dispose();
    this.source?.dispose();
  }
}
