import RBush from 'rbush';

import {compareByOrder} from '../../document';
import {drawImageAsset} from '../images';
import {OPERATION_TYPES} from '.';

const PICTURE_BYTES_PER_SAMPLE_BYTE = 4;

const boundsByOperation = new WeakMap();

export function getOperationBounds(operation, context) {
  if (!boundsByOperation.has(operation)) {
    boundsByOperation.set(operation, {
      ...OPERATION_TYPES[operation.type].getBounds(operation, context),
      operation,
    });
  }
  return boundsByOperation.get(operation);
}

/** An R-tree of the operations of one layer. */
class OperationIndex {
  constructor() {
    this.operations = new Map();
    this.tree = new RBush();
  }

  setOperations(operations, context) {
    if (operations === this.operations) return;
    const addedEntries = [];
    operations.forEach((operation, id) => {
      if (this.operations.get(id) !== operation)
        addedEntries.push(getOperationBounds(operation, context));
    });
    if (operations.size - addedEntries.length < this.operations.size) {
      this.operations.forEach((operation, id) => {
        if (operations.get(id) !== operation)
          this.tree.remove(getOperationBounds(operation, context));
      });
    }
    this.tree.load(addedEntries);
    this.operations = operations;
  }

  getBounds() {
    const {minX, minY, maxX, maxY} = this.tree.toJSON();
    return minX <= maxX ? {minX, minY, maxX, maxY} : null;
  }

  /** Returns the operations that overlap `bounds`, oldest first. */
  findOperations(bounds) {
    return this.tree
      .search(bounds)
      .map(({operation}) => operation)
      .sort(compareByOrder);
  }
}

function createOperationIndexes() {
  return new Map();
}

export function getOperationIndex(context, layer) {
  const indexes = context.getResource(createOperationIndexes);
  if (!indexes.has(layer.id)) {
    indexes.set(layer.id, new OperationIndex());
  }
  indexes.get(layer.id).setOperations(layer.payload.operations, context);
  return indexes.get(layer.id);
}

export function* drawOperations(canvas, operations, view) {
  const {context} = view;
  for (const operation of operations) {
    const {record, draw} = OPERATION_TYPES[operation.type];
    if (record) {
      const byteSize =
        PICTURE_BYTES_PER_SAMPLE_BYTE * (operation.samples?.byteLength ?? 256);
      canvas.drawPicture(
        context.getPicture(
          {key: operation, dependencies: [], byteSize},
          (pictureCanvas) => record(pictureCanvas, operation, context),
        ),
      );
    } else {
      yield* draw(canvas, operation, view);
    }
    yield;
  }
}

/** Draws the base image and the operations of a pixel layer within `view.bounds`. */
export function* replayOperations(canvas, layer, view) {
  const baseAsset = view.context.document.assets.get(layer.params.baseAssetId);
  if (baseAsset) {
    yield* drawImageAsset(canvas, baseAsset, view);
  }
  yield* drawOperations(
    canvas,
    getOperationIndex(view.context, layer).findOperations(view.bounds),
    view,
  );
}
