import {getPageBounds, getSpreadBounds, locatePage} from '../../../document';
import {
  createScale,
  createTranslation,
  expandBounds,
  getPointsBounds,
  intersectBounds,
  invertMatrix,
  multiplyMatrices,
  toRect,
  transformBounds,
  transformPoint,
} from '../../../geometry';
import {
  REGION_IMAGE_SIZE,
  SUBJECT_IMAGE_SIZE,
  createColorRangeCoverage,
  createImageCoverage,
  createImageFromPixels,
  getMaskGrid,
  getVisibleLayerBounds,
  growRegion,
  readImagePixels,
  refineCoverage,
  renderSpreadImage,
  segmentSubject,
  showOnlyLayer,
} from '../../../render';
import {runTask} from '../../../runtime';

// How far an edge from the reduced image can be from the true one, in its pixels.
const EDGE_UNCERTAINTY = 1.5;

/** Computes Coverages from the pixels of the selected photo layer, or else of the whole page. */
export class PhotoAnalysis {
  /** `scope` owns the images that the results use. */
  constructor(editor, {spread, scope, signal}) {
    const {context} = editor;
    const {document} = context;
    const [selectedLayer] = editor.getSelectedLayers();
    const layerBounds =
      ['image', 'ai-result'].includes(selectedLayer?.type) &&
      !selectedLayer.isClipped &&
      getVisibleLayerBounds(context, selectedLayer.id);
    Object.assign(this, {context, spread, scope, signal});
    this.bounds =
      layerBounds ||
      getPageBounds(locatePage(document, editor.store.getState().activePageId));
    this.getDisplayOpacity = layerBounds
      ? showOnlyLayer(document, selectedLayer.id)
      : null;
  }

  /** Resolves to `{image, matrix, bounds}`, on white. */
  async renderPhoto(bounds, scale) {
    const {context, spread, signal, getDisplayOpacity} = this;
    const image = this.scope.add(
      await renderSpreadImage(context, {
        spread,
        bounds,
        scale,
        signal,
        getDisplayOpacity,
        backgroundColor: 'white',
      }),
    );
    const {x, y, width, height} = toRect(bounds);
    return {
      image,
      bounds,
      matrix: multiplyMatrices(
        createTranslation(x, y),
        createScale(width / image.width(), height / image.height()),
      ),
    };
  }

  renderAtMaskResolution(bounds) {
    const grid = getMaskGrid(bounds);
    return this.renderPhoto(grid.bounds, grid.scale);
  }

  async refineEdge(coverage, radius, limits = getSpreadBounds(this.spread)) {
    const photo = await this.renderAtMaskResolution(
      intersectBounds(expandBounds(coverage.bounds, 2 * radius), limits),
    );
    return refineCoverage(this.context, coverage, {photo, radius});
  }

  /** Runs the task `createTask(rgbaImage, matrix)` on a reduced image, and refines its mask. */
  async segmentBounds(bounds, longSide, createTask) {
    const rect = toRect(bounds);
    const {image, matrix} = await this.renderPhoto(
      bounds,
      longSide / Math.max(rect.width, rect.height),
    );
    const size = {width: image.width(), height: image.height()};
    const mask = await runTask(
      createTask({...size, pixels: readImagePixels(image)}, matrix),
      this.signal,
    );
    if (!mask.includes(1)) return null;

    const {Skia} = this.context;
    const pixels = new Uint32Array(mask.length);
    const pixelBounds = {
      minX: size.width,
      maxX: 0,
      minY: Math.floor(mask.indexOf(1) / size.width),
      maxY: Math.floor(mask.lastIndexOf(1) / size.width) + 1,
    };
    for (
      let index = mask.indexOf(1);
      index >= 0;
      index = mask.indexOf(1, index + 1)
    ) {
      pixels[index] = 0xffffffff;
      pixelBounds.minX = Math.min(pixelBounds.minX, index % size.width);
      pixelBounds.maxX = Math.max(pixelBounds.maxX, (index % size.width) + 1);
    }
    const maskImage = this.scope.add(
      createImageFromPixels(Skia, {
        ...size,
        pixels: new Uint8Array(pixels.buffer),
      }),
    );
    const coverage = createImageCoverage(Skia, {
      image: maskImage,
      matrix,
      bounds: transformBounds(matrix, pixelBounds),
    });
    return this.refineEdge(
      coverage,
      Math.max(1.5, EDGE_UNCERTAINTY * matrix[0]),
      bounds,
    );
  }

  findSubject() {
    return this.segmentBounds(this.bounds, SUBJECT_IMAGE_SIZE, segmentSubject);
  }

  /** Resolves to the region around a stroke, up to the edges in the photo. Lengths are in the spread. */
  findRegion({points, radius, reach}) {
    const bounds = intersectBounds(
      expandBounds(getPointsBounds(points), 1.15 * reach),
      this.bounds,
    );
    return (
      bounds &&
      this.segmentBounds(bounds, REGION_IMAGE_SIZE, (rgbaImage, matrix) =>
        growRegion(rgbaImage, {
          points: points.map((point) =>
            transformPoint(invertMatrix(matrix), point),
          ),
          radius: radius / matrix[0],
          reach: reach / matrix[0],
        }),
      )
    );
  }

  async findColorRange(options) {
    return createColorRangeCoverage(
      this.context,
      await this.renderAtMaskResolution(this.bounds),
      options,
    );
  }
}
