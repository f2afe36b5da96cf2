import {PAGE_NUMBER_FIELD} from './text-schema';

const MAX_DERIVED_NAME_LENGTH = 32;

/** Returns the first words of `text`, as the name of its layer. */
export function deriveTextLayerName(text) {
  const characters = Array.from(
    text
      .trim()
      .slice(0, 4 * MAX_DERIVED_NAME_LENGTH)
      .replaceAll(PAGE_NUMBER_FIELD, '#')
      .replace(/[\s\ufffc]+/g, ' ')
      .trim(),
  );
  if (characters.length <= MAX_DERIVED_NAME_LENGTH)
    return characters.join('') || 'Text';
  const spaceIndex = characters.lastIndexOf(' ', MAX_DERIVED_NAME_LENGTH);
  return `${characters.slice(0, spaceIndex > 0 ? spaceIndex : MAX_DERIVED_NAME_LENGTH).join('')}…`;
}

/** Returns `name`, or else `name` with the first number from 2 that no layer has. */
export function createUniqueLayerName({layers}, name) {
  const names = new Set(Array.from(layers.values(), (layer) => layer.name));
  let uniqueName = name;
  for (let number = 2; names.has(uniqueName); number += 1)
    uniqueName = `${name} ${number}`;
  return uniqueName;
}
