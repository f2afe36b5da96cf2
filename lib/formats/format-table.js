import {deckleFormat} from './deckle';
import {idmlFormat, inDesignPackageFormat, inddFormat} from './indesign';
import {illustratorFormat, pdfFormat} from './pdf';
import {psdFormat} from './psd';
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
 * @property {boolean} [isNative] It holds a whole document, so an import keeps no source file.
 * @property {{matches: (header: Uint8Array, reader) => boolean | Promise<boolean>, load: Function}} [importer]
 * @property {Exporter} [exporter]
 */

/**
 * @typedef {object} Exporter
 * @property {boolean} isSinglePage Several pages become a ZIP archive.
 * @property {string} [description] Shown in the Export screen.
 * @property {(options) => string[]} [listSettings] Keys of EXPORT_SETTINGS, for the form. The default is `['pages']`.
 * @property {({document, regions, pageIndexes, options}) => number} estimateByteSize
 * @property {Function} load Its `exportDocument` resolves to `{report}`, which is shown before saving.
 */

/** The first importer that matches a file reads it. */
export const FORMATS = [
  illustratorFormat,
  pdfFormat,
  pngFormat,
  jpegFormat,
  rawFormat,
  tiffFormat,
  psdFormat,
  svgFormat,
  deckleFormat,
  inddFormat,
  idmlFormat,
  inDesignPackageFormat,
];

export const IMPORT_FORMATS = FORMATS.filter(({importer}) => importer);
export const EXPORT_FORMATS = FORMATS.filter(({exporter}) => exporter);
