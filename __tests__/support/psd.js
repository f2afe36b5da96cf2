import {initializeCanvas, readPsd} from 'ag-psd';

import {createPsd} from '../../dev/fixtures/psd';
import {getChildIds} from '../../lib/document';
import {importBytes} from './imports';

initializeCanvas(null, (width, height) => ({
  width,
  height,
  data: new Uint8ClampedArray(4 * width * height),
}));

/** Takes the arguments of createPsd, and resolves as importBytes does. */
export function importRecords(records, fields) {
  return importBytes(createPsd(records, fields));
}

/** Returns a file as ag-psd reads it, with every image decoded. */
export function decodePsd(bytes) {
  return readPsd(bytes, {useImageData: true, strict: true});
}

export function findNamedLayer({layers}, name) {
  return [...layers.values()].find((layer) => layer.name === name);
}

/** Returns the names of a document's layers, bottom to top, with a group as `{[name]: children}`. */
export function getNameTree(document, containerId = document.pages[0].id) {
  return getChildIds(document, containerId).map((id) => {
    const {name, type} = document.layers.get(id);
    return type === 'group' ? {[name]: getNameTree(document, id)} : name;
  });
}

/** Matches levels that each differ from `levels` by at most 5. */
export function matchLevels(levels) {
  return levels.map((level) => expect.closeTo(level, -1.01));
}
