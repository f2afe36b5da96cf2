/** Appends a paint operation to a pixel layer or a painted mask. */
export function appendOperation(draft, {layerId, operation}) {
  const {payload} = draft.layers.get(layerId);
  payload.lastOrder = (payload.lastOrder ?? payload.operations.size) + 1;
  payload.operations.set(operation.id, {
    ...operation,
    order: payload.lastOrder,
  });
}

/**
 * Removes the operations with `removedIds`, and adds `operations` at their own `order`. Cached
 * tiles are identified by operation ids, so a changed operation must have a new id.
 */
export function replaceOperations(
  draft,
  {layerId, removedIds, operations = []},
) {
  const {payload} = draft.layers.get(layerId);
  removedIds.forEach((id) => payload.operations.delete(id));
  operations.forEach((operation) =>
    payload.operations.set(operation.id, operation),
  );
}
