import {readImage} from './read-image';
import {SHAPE_ELEMENT_NAMES, readShape} from './read-shape';
import {readGroup, readSvg, readSwitch, readUse} from './read-structure';
import {readText} from './text/read-text';

function createOmissionHandler(message) {
  return function* reportOmission(element, {importer}) {
    importer.addReportEntry(message);
    yield;
    return null;
  };
}

/**
 * A handler is a task `(element, scope: ImportScope)` that returns a LayerNode in the user space
 * of the element, or null. The importer adds its name, transform, filter, clip, mask and opacity.
 */
export const ELEMENT_HANDLERS = new Map([
  ...SHAPE_ELEMENT_NAMES.map((name) => [name, readShape]),
  ['a', readGroup],
  [
    'foreignObject',
    createOmissionHandler('Embedded web content was left out.'),
  ],
  ['g', readGroup],
  ['image', readImage],
  ['svg', readSvg],
  ['switch', readSwitch],
  ['text', readText],
  ['use', readUse],
]);
