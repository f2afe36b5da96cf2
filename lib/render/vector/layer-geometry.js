/** Returns the outline of a vector layer of any kind, in its own coordinates. */
export function getVectorSubpaths(layer) {
  return layer.payload.subpaths;
}
