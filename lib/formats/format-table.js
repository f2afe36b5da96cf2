import {jpegFormat, pngFormat} from './raster';
import {rawFormat} from './raw';
import {svgFormat} from './svg';
import {tiffFormat} from './tiff';

/**
 * A format's code is loaded on first use. `load()` resolves to a module with `importDocument` or
 * `exportDocument`; import-file.js and export-file.js show what they receive.
 * @typedef {object} Format
 * @property {string} id
 * @property {string} label
 * @property {string[]} extensions The first is used for exports.
 * @property {string} mimeType
 * @property {boolean} [isScalable] Its pages have no fixed pixel size.
 * @property {{matches: (header: Uint8Array, reader) => boolean | Promise<boolean>, load: Function}} [importer]
 * @property {{isSinglePage: boolean, estimateByteSize: Function, load: Function}} [exporter]
 */

/** The first importer that matches a file reads it. */
export const FORMATS = [
  pngFormat,
  jpegFormat,
  rawFormat,
  tiffFormat,
  svgFormat,
];

export const IMPORT_FORMATS = FORMATS.filter(({importer}) => importer);
export const EXPORT_FORMATS = FORMATS.filter(({exporter}) => exporter);
