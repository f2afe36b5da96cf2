import {invertMatrix, transformPoint} from '../../geometry';
import {getGlyphRunFill, getGlyphRunSubpaths} from '../../text';
import {
  FontHinting,
  createPaint,
  createSkiaData,
  runInScope,
  toSkiaMatrix,
} from '../skia';
import {drawSubpaths} from '../vector';

function createSkiaFontCache({Skia}) {
  const skiaFonts = new Map();
  function createSkiaFont({bytes}) {
    return runInScope((scope) => {
      const typeface = scope.add(
        Skia.Typeface.MakeFreeTypeFaceFromData(
          scope.add(createSkiaData(Skia, bytes)),
        ),
      );
      if (!typeface) return null;
      const skiaFont = Skia.Font(typeface, 1);
      skiaFont.setHinting(FontHinting.None);
      skiaFont.setSubpixel(true);
      skiaFont.setLinearMetrics(true);
      return skiaFont;
    });
  }
  return {
    getSkiaFont(font) {
      if (!skiaFonts.has(font)) skiaFonts.set(font, createSkiaFont(font));
      return skiaFonts.get(font);
    },
    dispose: () => skiaFonts.forEach((skiaFont) => skiaFont?.dispose()),
  };
}

/** Returns the context's Skia font for a Font, set to `fontSize`, or null if Skia cannot read it. */
function getSkiaFont(context, font, fontSize) {
  const skiaFont = context.getResource(createSkiaFontCache).getSkiaFont(font);
  skiaFont?.setSize(fontSize);
  return skiaFont;
}

function drawGlyphs(
  canvas,
  {glyphIds, positions, glyphMatrix},
  skiaFont,
  paint,
) {
  const points = [];
  for (let index = 0; index < positions.length; index += 2)
    points.push({x: positions[index], y: positions[index + 1]});
  if (!glyphMatrix) {
    canvas.drawGlyphs(glyphIds, points, 0, 0, skiaFont, paint);
    return;
  }
  const inverse = invertMatrix(glyphMatrix);
  canvas.save();
  canvas.concat(toSkiaMatrix(glyphMatrix));
  canvas.drawGlyphs(
    glyphIds,
    points.map((point) => transformPoint(inverse, point)),
    0,
    0,
    skiaFont,
    paint,
  );
  canvas.restore();
}

/** Plain text goes through Skia's glyph cache. Strokes and gradients are drawn as paths. */
export function drawGlyphRuns(canvas, runs, context) {
  const paint = createPaint(context.Skia);
  let paintColor = null;
  runs.forEach((run) => {
    const skiaFont =
      run.font &&
      run.color &&
      !run.fillPaint &&
      !run.stroke &&
      getSkiaFont(context, run.font, run.fontSize);
    if (!skiaFont) {
      drawSubpaths(canvas, context, getGlyphRunSubpaths(run), {
        fill: getGlyphRunFill(run),
        stroke: run.stroke,
        fillRule: 'nonzero',
      });
      return;
    }
    if (run.color !== paintColor) {
      paintColor = run.color;
      paint.setColor(context.getSkiaColor(paintColor));
    }
    drawGlyphs(canvas, run, skiaFont, paint);
  });
  paint.dispose();
}
