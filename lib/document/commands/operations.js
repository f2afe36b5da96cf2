/** Appends a paint operation to a pixel layer or a painted mask. */
export function appendOperation(draft, {layerId, operation}) {
  const {payload} = draft.layers.get(layerId);
  payload.lastOrder = (payload.lastOrder ?? payload.operations.size) + 1;
  payload.operations.set(operation.id, {
    ...operation,
    order: payload.lastOrder,
  });
}
