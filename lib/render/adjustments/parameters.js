/**
 * One value of an adjustment. Without a `type` it is a slider. `group` names the tab that shows
 * it, and `path` is its position in `params.values`.
 * @typedef {object} Parameter
 * @property {string[]} path
 * @property {string} label
 * @property {*} defaultValue
 * @property {'switch' | 'color' | 'curve' | 'gradient' | 'hidden'} [type]
 * @property {boolean} [isLength] Its default and range grow with the size of the document.
 * @property {(values: object) => boolean} [isShown]
 */

export const CHANNEL_GROUPS = {
  rgb: 'RGB',
  red: 'Red',
  green: 'Green',
  blue: 'Blue',
};
export const INK_LABELS = {
  cyan: 'Cyan',
  magenta: 'Magenta',
  yellow: 'Yellow',
  black: 'Black',
};
export const COLOR_RANGES = {
  reds: 'Reds',
  yellows: 'Yellows',
  greens: 'Greens',
  cyans: 'Cyans',
  blues: 'Blues',
  magentas: 'Magentas',
};

/** The default is a slider from -100 to 100 that starts at 0. */
export function createParameter(key, label, fields) {
  return {path: [key], label, min: -100, max: 100, defaultValue: 0, ...fields};
}

/** Repeats `createParameters(group, index)` under each key of `groups`. */
export function createGroupedParameters(groups, createParameters) {
  return Object.keys(groups).flatMap((group, index) =>
    createParameters(group, index).map((parameter) => ({
      ...parameter,
      group,
      path: [group, ...parameter.path],
    })),
  );
}

export function getParameterValue(values, {path}) {
  return path.reduce((value, key) => value[key], values);
}

export function setParameterValue(values, {path, group}, value) {
  if (group) values[group] ??= {};
  (group ? values[group] : values)[path[path.length - 1]] = value;
}

export function getDefaultValues(parameters, lengthScale = 1) {
  const values = {};
  parameters.forEach((parameter) =>
    setParameterValue(
      values,
      parameter,
      parameter.isLength
        ? parameter.defaultValue * lengthScale
        : parameter.defaultValue,
    ),
  );
  return values;
}
