import {SAMPLE_STRIDE, getStrokePoints} from '../../document';
import {expandBounds, getMatrixScale, uniteBounds} from '../../geometry';
import {PictureChain} from '../skia';
import {DabGenerator, getDabReach} from './dab-generator';
import {getInputFactor} from './dynamics';
import {createStabilizer} from './stroke-curve';
import {StrokePainter, groupDabsByOpacity} from './stroke-painter';

/**
 * The fields that every operation with a brush has. Without `color`, it only gives coverage.
 * @typedef {{brushId: string, size: number, opacity: number, smoothing: number, color?: Color, samples: Float32Array}} Stroke
 */

// In device pixels. It covers the smallest dab and the padding of a tip image.
const EDGE_MARGIN = 2;

/** Returns the bounds of a stroke, before its `transform`. */
export function getStrokeBounds({samples, size}, brush) {
  const bounds = {
    minX: Infinity,
    minY: Infinity,
    maxX: -Infinity,
    maxY: -Infinity,
  };
  let tiltDeg = 0;
  for (let offset = 0; offset < samples.length; offset += SAMPLE_STRIDE) {
    const x = samples[offset];
    const y = samples[offset + 1];
    if (x < bounds.minX) bounds.minX = x;
    if (x > bounds.maxX) bounds.maxX = x;
    if (y < bounds.minY) bounds.minY = y;
    if (y > bounds.maxY) bounds.maxY = y;
    if (samples[offset + 3] > tiltDeg) tiltDeg = samples[offset + 3];
  }
  return expandBounds(
    bounds,
    getDabReach(brush, size, {pressure: 1, tiltDeg, rollDeg: 0}) + 1,
  );
}

function getTransformScale({transform}) {
  return transform ? getMatrixScale(transform) : 1;
}

/** Returns the width of a stroke at each of its samples, in the coordinates of its layer. */
export function getStrokeWidths(stroke, document) {
  const brush = document.brushes.get(stroke.brushId);
  const size = stroke.size * getTransformScale(stroke);
  return Float32Array.from(
    getStrokePoints(stroke),
    (point) => size * getInputFactor(brush, point, 'size'),
  );
}

/** Returns the position of each sample on the drawn curve, in the coordinates of its layer. */
export function getStabilizedPoints(stroke) {
  const points = getStrokePoints(stroke);
  const stabilizeSample = createStabilizer(
    stroke.smoothing * getTransformScale(stroke),
  );
  return [
    ...points.slice(0, -1).map(stabilizeSample),
    points[points.length - 1],
  ];
}

/** Dabs are generated for powers of two, so that a recorded stroke serves a range of zooms. */
export function getDabScale(viewScale) {
  return 2 ** Math.round(Math.log2(viewScale));
}

function createStrokeParts(stroke, {context, brush, scale, blendMode}) {
  const color = stroke.color
    ? context.getSkiaColor(stroke.color)
    : Float32Array.of(0, 0, 0, 1);
  color[3] *= stroke.opacity;
  return {
    generator: new DabGenerator({
      brush,
      size: stroke.size,
      smoothing: stroke.smoothing,
      scale,
    }),
    painter: new StrokePainter(context, {brush, color, scale, blendMode}),
  };
}

/** Draws a whole stroke. `options` are `{context, brush, scale, blendMode}`. */
export function drawStroke(canvas, stroke, options) {
  const {generator, painter} = createStrokeParts(stroke, options);
  const dabs = generator
    .addSamples(getStrokePoints({samples: stroke.samples}))
    .concat(generator.finishStroke());
  painter.drawStroke(
    canvas,
    expandBounds(
      getStrokeBounds(stroke, options.brush),
      EDGE_MARGIN / options.scale,
    ),
    () =>
      groupDabsByOpacity(dabs).forEach((levelDabs) =>
        painter.drawDabs(canvas, levelDabs),
      ),
  );
  painter.dispose();
}

/** A stroke in progress. Adding samples and drawing it cost the same at any length. */
export class LiveStroke {
  /** `stroke` has no samples. `options` are those of drawStroke. */
  constructor(stroke, options) {
    Object.assign(this, {stroke, options}, createStrokeParts(stroke, options));
    this.chains = [];
    this.bounds = null;
  }

  /** Takes packed samples, and returns their dabs. */
  addSamples(samples) {
    const {context, brush, scale} = this.options;
    const dabs = this.generator.addSamples(getStrokePoints({samples}));
    groupDabsByOpacity(dabs).forEach((levelDabs, level) => {
      this.chains[level] ??= new PictureChain(context.Skia);
      this.chains[level].appendDrawing((canvas) =>
        this.painter.drawDabs(canvas, levelDabs),
      );
    });
    const bounds = getStrokeBounds({samples, size: this.stroke.size}, brush);
    this.bounds = uniteBounds(
      this.bounds,
      expandBounds(bounds, EDGE_MARGIN / scale),
    );
    return dabs;
  }

  drawTo(canvas) {
    this.painter.drawStroke(canvas, this.bounds, () =>
      this.chains.forEach((chain) => chain.drawTo(canvas)),
    );
  }

  dispose() {
    this.chains.forEach((chain) => chain.dispose());
    this.painter.dispose();
  }
}
