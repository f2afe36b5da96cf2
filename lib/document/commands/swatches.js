import {resolveColor} from '../../color';
import {UserError, createId} from '../../runtime';
import {getBaseState} from '../drafts';

const COLORED_MAP_NAMES = [
  'layers',
  'stories',
  'paragraphStyles',
  'characterStyles',
];

function isNameUsed(swatches, name, ownId) {
  return [...swatches.values()].some(
    (swatch) => swatch.name === name && swatch.id !== ownId,
  );
}

/** Returns a process swatch for `document`. A name that is taken gets a number. */
export function createSwatch({swatches}, {name, color}) {
  let uniqueName = name;
  for (let number = 2; isNameUsed(swatches, uniqueName); number += 1)
    uniqueName = `${name} (${number})`;
  return {
    id: createId(),
    name: uniqueName,
    color: {...color, alpha: 1},
    isSpot: false,
  };
}

export function addSwatch(draft, {swatch}) {
  draft.swatches.set(swatch.id, swatch);
}

/** The name of a spot color is the name of its printing plate, so names are unique. */
export function updateSwatch(draft, {swatchId, ...fields}) {
  if (isNameUsed(getBaseState(draft).swatches, fields.name, swatchId)) {
    throw new UserError('Another swatch has that name.');
  }
  Object.assign(draft.swatches.get(swatchId), fields);
}

/** Returns `value` with each reference to one of `swatches` replaced by its color. Unchanged parts are shared. */
function detachSwatches(value, swatches) {
  if (!value || typeof value !== 'object' || ArrayBuffer.isView(value))
    return value;
  if (swatches.has(value.swatchId)) return resolveColor(value, swatches);
  const isMap = value instanceof Map;
  let result = value;
  (isMap ? [...value] : Object.entries(value)).forEach(([key, child]) => {
    const detachedChild = detachSwatches(child, swatches);
    if (detachedChild === child) return;
    if (isMap) {
      result = (result === value ? new Map(value) : result).set(
        key,
        detachedChild,
      );
    } else {
      if (result === value)
        result = Array.isArray(value) ? [...value] : {...value};
      result[key] = detachedChild;
    }
  });
  return result;
}

/** For a tool's state, which outlives a swatch that is deleted or whose creation is undone. */
export function detachRemovedSwatches(value, previousDocument, {swatches}) {
  if (swatches === previousDocument.swatches) return value;
  return detachSwatches(
    value,
    new Map([...previousDocument.swatches].filter(([id]) => !swatches.has(id))),
  );
}

/** Whatever used the swatch keeps its color. */
export function deleteSwatch(draft, {swatchId}) {
  const document = getBaseState(draft);
  const removedSwatches = new Map([
    [swatchId, document.swatches.get(swatchId)],
  ]);
  COLORED_MAP_NAMES.forEach((mapName) =>
    document[mapName].forEach((record, id) => {
      const detachedRecord = detachSwatches(record, removedSwatches);
      if (detachedRecord !== record) draft[mapName].set(id, detachedRecord);
    }),
  );
  draft.swatches.delete(swatchId);
}
