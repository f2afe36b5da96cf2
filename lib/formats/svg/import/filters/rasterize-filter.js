import {
  IDENTITY_MATRIX,
  intersectBounds,
  invertMatrix,
  multiplyMatrices,
  roundBoundsOut,
  toRect,
  transformBounds,
  uniteBounds,
} from '../../../../geometry';
import {
  DisposalScope,
  FilterMode,
  TileMode,
  clipToBounds,
  createImageShader,
  createPaint,
  drawRasterImage,
  fillBounds,
} from '../../../../render';
import {resolveRegion} from '../import-scope';
import {createGroupNode} from '../../../common/layer-nodes';
import {
  createRasterFrame,
  renderNode,
  storeRasterNode,
} from '../../../common/rasterize-node';
import {readImage} from '../read-image';
import {getHref} from '../svg-source';
import {PRIMITIVE_PAINTERS} from './primitive-painters';
import {evaluateFilter} from './read-filters';

/**
 * The output of a primitive. `bounds` is its subregion in pixels.
 * @typedef {{image: SkImage, isLinear: boolean, bounds: Bounds | null}} FilterImage
 */

const ALPHA_ONLY_MATRIX = [...new Array(18).fill(0), 1, 0];

/** Runs the primitives of one filter on images that all have the size of its region. */
class FilterRenderer {
  constructor(filter, frame) {
    this.graphics = filter.scope.importer.services.graphics;
    Object.assign(this, {filter, frame, Skia: this.graphics.Skia});
    this.disposalScope = new DisposalScope();
    /** Maps the units of the primitives to pixels. */
    this.matrix = multiplyMatrices(frame.matrix, filter.units.matrix);
    this.referencedImages = new Map();
  }

  /** Keeps a Skia object until the filter is complete. */
  retain(object) {
    return this.disposalScope.add(object);
  }

  createImage(draw) {
    return this.retain(drawRasterImage(this.graphics, this.frame, draw));
  }

  drawImage(canvas, image, paintOptions) {
    canvas.drawImage(
      image,
      0,
      0,
      this.retain(createPaint(this.Skia, paintOptions)),
    );
  }

  fillRegion(canvas, paintOptions) {
    fillBounds(this.Skia, canvas, this.frame.pixelBounds, paintOptions);
  }

  createShader(image, tileMode = TileMode.Decal) {
    return this.retain(
      createImageShader(this.Skia, image, {
        matrix: IDENTITY_MATRIX,
        filterMode: FilterMode.Nearest,
        tileMode,
      }),
    );
  }

  drawRuntimeEffect(canvas, source, {uniforms = [], shaders}) {
    const effect = this.retain(this.Skia.RuntimeEffect.Make(source));
    this.fillRegion(canvas, {
      shader: this.retain(effect.makeShaderWithChildren(uniforms, shaders)),
    });
  }

  applyColorFilter(image, colorFilter) {
    return this.createImage((canvas) =>
      this.drawImage(canvas, image, {colorFilter: this.retain(colorFilter)}),
    );
  }

  convertColorSpace({image, isLinear}, needsLinear) {
    if (isLinear === needsLinear) return image;
    const {ColorFilter} = this.Skia;
    return this.applyColorFilter(
      image,
      needsLinear
        ? ColorFilter.MakeSRGBToLinearGamma()
        : ColorFilter.MakeLinearToSRGBGamma(),
    );
  }

  /** Returns the subregion of a primitive in user space, or null. `defaultBounds` is in pixels. */
  resolveSubregion({attributes}, defaultBounds) {
    const {x, y, width, height} = toRect(
      transformBounds(invertMatrix(this.matrix), defaultBounds),
    );
    return resolveRegion(
      {
        x: `${x}`,
        y: `${y}`,
        width: `${width}`,
        height: `${height}`,
        ...attributes,
      },
      this.filter.units,
    );
  }

  renderPrimitive(primitive, getInput) {
    const {inputCount, draw} = PRIMITIVE_PAINTERS[primitive.name];
    const {pixelBounds, matrix} = this.frame;
    const {name, attributes, children, style} = primitive;
    const inputs = (
      name === 'feMerge'
        ? children.map((child) => child.attributes.in)
        : [attributes.in, attributes.in2].slice(0, inputCount)
    ).map(getInput);
    const inputBounds =
      name === 'feTile'
        ? null
        : inputs.reduce(
            (union, input) =>
              uniteBounds(union, input.exactBounds ?? input.bounds),
            null,
          );
    const subregion = this.resolveSubregion(
      primitive,
      inputBounds ?? pixelBounds,
    );
    const exactBounds =
      subregion &&
      intersectBounds(transformBounds(matrix, subregion), pixelBounds);
    const bounds = exactBounds && roundBoundsOut(exactBounds);
    // A primitive that does not mix colors skips the conversion, which loses precision in 8 bits.
    const isLinear = PRIMITIVE_PAINTERS[name].keepsColors
      ? (inputs[0]?.isLinear ?? false)
      : style['color-interpolation-filters'] !== 'sRGB';
    const image = this.createImage((canvas) => {
      if (!bounds) return;
      clipToBounds(canvas, bounds);
      draw(canvas, this, {
        ...primitive,
        primitive,
        inputs,
        isLinear,
        images: inputs.map((input) => this.convertColorSpace(input, isLinear)),
      });
    });
    return {image, isLinear, bounds, exactBounds};
  }

  /** Renders the element or data URL of an feImage. */
  *loadReferencedImage(primitive) {
    const {scope} = this.filter;
    const subregion = this.resolveSubregion(primitive, this.frame.pixelBounds);
    if (!subregion) return;
    const {x, y, width, height} = toRect(subregion);
    const address = getHref(primitive);
    let node;
    if (address?.startsWith('#')) {
      const target = scope.source.findByAddress(address);
      const content =
        target && (yield* scope.importer.readElement(target, scope));
      node =
        content && createGroupNode([content], {transform: [1, 0, 0, 1, x, y]});
    } else {
      node = yield* readImage(
        {
          attributes: {
            ...primitive.attributes,
            x: `${x}`,
            y: `${y}`,
            width: `${width}`,
            height: `${height}`,
          },
        },
        scope,
      );
    }
    if (node)
      this.referencedImages.set(
        primitive,
        this.retain(yield* renderNode(scope.importer, node, this.frame)),
      );
  }

  /** A task that returns the filtered image of `node` in sRGB, which the caller owns. */
  *renderFilter(node) {
    const {filter, frame} = this;
    for (const primitive of filter.primitives.filter(
      ({name}) => name === 'feImage',
    )) {
      yield* this.loadReferencedImage(primitive);
    }
    const sourceImage = this.retain(
      yield* renderNode(filter.scope.importer, node, frame),
    );
    const result = yield* evaluateFilter(filter, {
      getSource: (name) => ({
        image:
          name === 'SourceGraphic'
            ? sourceImage
            : this.applyColorFilter(
                sourceImage,
                this.Skia.ColorFilter.MakeMatrix(ALPHA_ONLY_MATRIX),
              ),
        isLinear: false,
        bounds: frame.pixelBounds,
      }),
      evaluatePrimitive: (primitive, getInput) =>
        this.renderPrimitive(primitive, getInput),
    });
    return drawRasterImage(this.graphics, frame, (canvas) =>
      this.drawImage(canvas, this.convertColorSpace(result, false)),
    );
  }
}

// Every result stays in memory until the filter is complete.
const MAX_PRIMITIVE_COUNT = 64;

export function canRasterizeFilter({primitives}) {
  return (
    primitives.length <= MAX_PRIMITIVE_COUNT &&
    primitives.every(({name}) => name in PRIMITIVE_PAINTERS)
  );
}

/** A task that returns a pixel layer with the result of `filter` on `node`. */
export function* rasterizeFilter(node, filter) {
  const frame = createRasterFrame(filter.scope, filter.region, {
    imageCount: 2 * filter.primitives.length,
  });
  const renderer = new FilterRenderer(filter, frame);
  try {
    return yield* storeRasterNode(
      filter.scope.importer,
      yield* renderer.renderFilter(node),
      frame,
    );
  } finally {
    renderer.disposalScope.dispose();
  }
}
