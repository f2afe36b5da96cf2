import {createScale} from '../../geometry';
import {
  BlendMode,
  DisposalScope,
  TileMode,
  clipToBounds,
  createImageShader,
  createPaint,
} from '../skia';
import {getPaperImage} from './brush-textures';
import {drawDabs} from './draw-dabs';
import {hasVaryingOpacity} from './dynamics';

const OPACITY_LEVEL_COUNT = 16;
const BLACK = Float32Array.of(0, 0, 0, 1);

/**
 * Turns the coverage in red, and the paper's depth in green, into paint. Light coverage reaches
 * only the peaks of the paper. A wet edge removes pigment from where the coverage is high.
 */
function createPigmentFilter(
  Skia,
  scope,
  {grain, wetEdge},
  [red, green, blue, opacity],
) {
  const edgeGain = 1 + 9 * wetEdge;
  const grainGain = 1.8 * grain * grain + 0.4 * grain;
  const coverageRows = [
    [edgeGain * (1 + 0.75 * grainGain), -edgeGain * grainGain, 0, 0, 0],
    [1.4, -1.2 * grain, 0, 0, -0.3],
    [0, 0, 0, 0, 0],
    [0, 0, 0, 1, 0],
  ];
  const colorRows = [
    [0, 0, 0, 0, red],
    [0, 0, 0, 0, green],
    [0, 0, 0, 0, blue],
    [opacity, -opacity * wetEdge, 0, 0, 0],
  ];
  const [outer, inner] = [colorRows, coverageRows].map((rows) =>
    scope.add(Skia.ColorFilter.MakeMatrix(rows.flat())),
  );
  return scope.add(Skia.ColorFilter.MakeCompose(outer, inner));
}

/**
 * Paints the dabs of one stroke.
 *
 * Opaque paint without texture is stamped directly. Otherwise the dabs accumulate coverage in the
 * red channel of a layer, where each moves the value towards its own opacity. They are drawn in
 * order of opacity, so that a light part of a stroke never lightens a darker part that it crosses.
 */
export class StrokePainter {
  /** `color` is a Skia color whose alpha is the opacity of the stroke. */
  constructor(context, {brush, color, scale, blendMode}) {
    Object.assign(this, {context, brush, color, scale, blendMode});
    this.isDirect =
      color[3] === 1 &&
      brush.grain === 0 &&
      brush.wetEdge === 0 &&
      brush.tiltMap !== 'shading' &&
      !hasVaryingOpacity(brush);
    this.scope = new DisposalScope();
    this.dabPaint = this.scope.add(
      createPaint(context.Skia, {
        blendMode: this.isDirect ? blendMode : BlendMode.SrcOver,
      }),
    );
  }

  createLayerPaints() {
    const {context, brush, color, blendMode, scope} = this;
    const {Skia} = context;
    const shader = createImageShader(Skia, getPaperImage(context), {
      matrix: createScale(brush.grainScale),
      tileMode: TileMode.Repeat,
    });
    return {
      pigment: scope.add(
        createPaint(Skia, {
          blendMode,
          colorFilter: createPigmentFilter(Skia, scope, brush, color),
        }),
      ),
      paper: scope.add(
        createPaint(Skia, {
          shader: scope.add(shader),
          blendMode: BlendMode.Plus,
        }),
      ),
    };
  }

  drawDabs(canvas, dabs) {
    const {context, brush, scale, isDirect} = this;
    const [red, green, blue] = this.color;
    drawDabs(canvas, dabs, {
      context,
      brush,
      scale,
      paint: this.dabPaint,
      getColor: isDirect
        ? ({alpha}) => [red, green, blue, alpha]
        : ({opacity, alpha}) => [opacity, 0, 0, alpha],
    });
  }

  /** `drawLevels()` calls drawDabs for each result of groupDabsByOpacity, in order. */
  drawStroke(canvas, bounds, drawLevels) {
    if (this.isDirect) {
      drawLevels();
      return;
    }
    this.layerPaints ??= this.createLayerPaints();
    const saveCount = canvas.save();
    clipToBounds(canvas, bounds);
    canvas.saveLayer(this.layerPaints.pigment);
    canvas.drawColor(BLACK);
    drawLevels();
    if (this.brush.grain > 0) canvas.drawPaint(this.layerPaints.paper);
    canvas.restoreToCount(saveCount);
  }

  dispose() {
    this.scope.dispose();
  }
}

/** Returns a sparse array of dab lists, from the lowest opacity to the highest. */
export function groupDabsByOpacity(dabs) {
  const levels = [];
  dabs.forEach((dab) => {
    const level = Math.round(dab.opacity * OPACITY_LEVEL_COUNT);
    levels[level] ??= [];
    levels[level].push(dab);
  });
  return levels;
}
