import RBush from 'rbush';

import {compareByOrder} from '../../document';
import {transformBounds} from '../../geometry';
import {drawImageAsset} from '../images';
import {drawOperation} from './draw-operation';
import {OPERATION_TYPES} from '.';

const boundsByOperation = new WeakMap();

export function getOperationBounds(operation, context) {
  if (!boundsByOperation.has(operation)) {
    const localBounds = OPERATION_TYPES[operation.type].getBounds(
      operation,
      context,
    );
    const {minX, minY, maxX, maxY} = operation.transform
      ? transformBounds(operation.transform, localBounds)
      : localBounds;
    boundsByOperation.set(operation, {minX, minY, maxX, maxY, operation});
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
  for (const operation of operations) {
    yield* drawOperation(canvas, operation, view);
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
