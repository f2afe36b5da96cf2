import {createColorTransforms, loadBundledProfile} from '../../../color';
import {MAX_FILE_BYTE_SIZE, assertNestingDepth} from '../../../document';
import {
  createBounds,
  createScale,
  expandBounds,
  multiplyMatrices,
} from '../../../geometry';
import {
  CancellationError,
  CorruptFileError,
  UserError,
  concatenateBytes,
  formatByteSize,
  waitForResult,
} from '../../../runtime';
import {FontLoader, listFontFaces} from '../../../text';
import {adoptPressProfile} from '../../common/embedded-profile';
import {readAnnotationItems} from './content/annotations';
import {createGraphicsState} from './content/graphics-state';
import {Interpreter} from './content/interpreter';
import {buildNodes} from './layers/build-nodes';
import {ERROR_MESSAGES, REPORT_MESSAGES} from './messages';
import {OptionalContent} from './optional-content';
import {assertStreamSize, readStream} from './syntax/streams';

export const POINTS_PER_INCH = 72;
const MAX_OBJECT_COUNT = 500000;
// Each use of a stream counts as at least this much content, which stops forms that multiply each other.
const MIN_CONTENT_BYTE_SIZE = 1024;
const STREAM_SEPARATOR = ['\n'.charCodeAt(0)];

function readContentStream(importer, stream) {
  return readStream(stream);
}

/** What all pages of one import share: the document under construction, caches, limits and the report. */
export class PdfImporter {
  constructor({catalog, document, services, assetStore, signal}) {
    Object.assign(this, {catalog, document, services, assetStore, signal});
    this.optionalContent = new OptionalContent(catalog);
    this.faces = listFontFaces(document, services);
    this.fontLoader = new FontLoader({services, assetStore});
    this.spotSwatches = new Map();
    this.tilingPaints = new Map();
    this.pressProfile = null;
    this.reportEntries = new Map();
    this.outcomesByReader = new Map();
    this.openObjects = new Set();
    this.storageError = null;
    this.damageError = null;
    this.objectCount = 0;
    this.imageByteSize = 0;
    this.pageContentByteSize = 0;
  }

  addReportEntry(message, layerId) {
    this.reportEntries.set(
      `${message}/${layerId}`,
      layerId ? {message, layerId} : {message},
    );
  }

  /** Reports `message` if damaged data caused `error`. A limit, a failed write or a cancellation ends the import. */
  handleDamage(error, message) {
    const isRefusal =
      error instanceof UserError && !(error instanceof CorruptFileError);
    if (
      isRefusal ||
      error instanceof CancellationError ||
      error === this.storageError
    )
      throw error;
    if (!message) return;
    this.damageError = error;
    this.addReportEntry(message);
  }

  /** A task that returns the result of `task`, or undefined if its data is damaged. */
  *recoverFromDamage(task, message) {
    try {
      return yield* task;
    } catch (error) {
      this.handleDamage(error, message);
      return undefined;
    }
  }

  /** Runs a `task` that writes files, whose failure must not pass for damage in the PDF. */
  *writeAssets(task) {
    try {
      return yield* task;
    } catch (error) {
      if (!(error instanceof CorruptFileError)) this.storageError = error;
      throw error;
    }
  }

  /** Runs the task `createTask()`, which reads `object`. It refuses cycles and deep nesting. */
  *runNested(object, createTask) {
    if (this.openObjects.has(object)) throw new UserError(ERROR_MESSAGES.cycle);
    assertNestingDepth(this.openObjects.size + 1);
    this.openObjects.add(object);
    try {
      return yield* createTask();
    } finally {
      this.openObjects.delete(object);
    }
  }

  /** A task that runs `read(importer, object, options)` once for each object, and afterward repeats its result or error. */
  *readOnce(read, object, options) {
    if (!this.outcomesByReader.has(read))
      this.outcomesByReader.set(read, new Map());
    const outcomes = this.outcomesByReader.get(read);
    if (!outcomes.has(object)) {
      try {
        outcomes.set(object, {
          result: yield* this.runNested(object, () =>
            read(this, object, options),
          ),
        });
      } catch (error) {
        outcomes.set(object, {error});
      }
    }
    const {result, error} = outcomes.get(object);
    if (error) throw error;
    return result;
  }

  countObject() {
    this.objectCount += 1;
    if (this.objectCount > MAX_OBJECT_COUNT)
      throw new UserError(
        `These pages have more than ${MAX_OBJECT_COUNT.toLocaleString('en-US')} objects, which is the limit. Import fewer pages.`,
      );
  }

  countImageBytes(byteSize) {
    this.imageByteSize += byteSize;
    if (this.imageByteSize > MAX_FILE_BYTE_SIZE)
      throw new UserError(
        `The images on these pages expand past the limit of ${formatByteSize(MAX_FILE_BYTE_SIZE)}. Import fewer pages.`,
      );
  }

  /** A file that paints with any process or spot ink becomes a CMYK document. */
  recordColor({space, swatchId}) {
    if (space === 'cmyk' || swatchId) this.document.colorMode = 'CMYK';
  }

  /** A task that makes the first usable CMYK profile the document's. */
  *offerPressProfile(bytes) {
    if (!this.pressProfile)
      this.pressProfile = yield* this.writeAssets(
        waitForResult(adoptPressProfile(this, this.document, bytes)),
      );
  }

  *readOutputIntent() {
    for (const intent of this.catalog.listDictionaries('OutputIntents'))
      yield* this.offerPressProfile(
        yield* this.recoverFromDamage(
          readStream(intent.getStream('DestOutputProfile')),
        ),
      );
    if (this.pressProfile) this.document.colorMode = 'CMYK';
  }

  *loadColorTransforms() {
    this.colorTransforms ??= createColorTransforms(
      this.pressProfile ??
        (yield* waitForResult(
          loadBundledProfile(this.services.loadBundledAsset),
        )),
    );
    return this.colorTransforms;
  }

  /** Returns the scope for createRasterFrame, which then gives one pixel to a document pixel. */
  getRasterScope() {
    return {importer: this, matrix: createScale(0.5), pageSize: Infinity};
  }

  /** A task that returns the DisplayItems of content `streams`. `options` are those of Interpreter, and `onProgress`. */
  *interpretContent(streams, options) {
    const parts = [];
    for (const stream of streams) {
      const bytes =
        (yield* this.recoverFromDamage(
          this.readOnce(readContentStream, stream),
          REPORT_MESSAGES.damagedContent,
        )) ?? [];
      this.pageContentByteSize += Math.max(bytes.length, MIN_CONTENT_BYTE_SIZE);
      assertStreamSize(this.pageContentByteSize);
      parts.push(bytes, STREAM_SEPARATOR);
      yield;
    }
    const interpreter = new Interpreter(this, options);
    yield* this.runNested(streams[0], () =>
      interpreter.runOperations(concatenateBytes(parts), options.onProgress),
    );
    return interpreter.items;
  }

  /** A task that returns the layer nodes of a PdfPage, whose document page is `page`. */
  *readPage(pdfPage, {width, height, bleed}, onProgress) {
    const {dictionary, resources, matrix} = pdfPage;
    const createState = () =>
      createGraphicsState({
        matrix: multiplyMatrices(
          createScale(this.document.dpi / POINTS_PER_INCH),
          matrix,
        ),
        clipBounds: expandBounds(createBounds(0, 0, width, height), bleed),
      });
    this.pageContentByteSize = 0;
    this.outcomesByReader.delete(readContentStream);
    const streams = dictionary.listDictionaries('Contents');
    if (
      dictionary.listKeys().includes('Contents') &&
      !dictionary.get('Contents')
    )
      this.handleDamage(
        new CorruptFileError('Contents of a page is missing'),
        REPORT_MESSAGES.damagedContent,
      );
    const items = yield* this.interpretContent(streams, {
      resources,
      state: createState(),
      onProgress,
    });
    const annotationItems = yield* readAnnotationItems(
      this,
      pdfPage,
      createState(),
    );
    return yield* buildNodes(this, items.concat(annotationItems));
  }
}
