import {exposure} from './exposure';

export * from './srgb-source';

/** By `params.kind`. `source` is SkSL that defines `float3 adjustColor(float3 color)`. */
export const ADJUSTMENTS = {exposure};

export function getDefaultValues(parameters) {
  return Object.fromEntries(
    parameters.map(({key, defaultValue}) => [key, defaultValue]),
  );
}
