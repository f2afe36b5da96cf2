import {
  createTranslation,
  expandBounds,
  roundBoundsOut,
  transformBounds,
} from '../../geometry';
import {
  BLUR_EXTENT,
  BlendMode,
  FilterMode,
  TileMode,
  beginLayer,
  runInScope,
} from '../skia';

const MAX_MARGIN_PX = 1024;
const LAST_STEP_RADIUS = 2;

// The largest alpha on a ring around each pixel, or with a negative direction the smallest.
const GROW_SOURCE = `
uniform shader source;
uniform float radius;
uniform float direction;
half4 main(float2 position) {
  float extreme = direction * source.eval(position).a;
  for (int index = 0; index < 16; index++) {
    float angle = float(index) * 0.39269908;
    extreme = max(extreme, direction * source.eval(position + radius * float2(cos(angle), sin(angle))).a);
  }
  return half4(0.0, 0.0, 0.0, direction * extreme);
}`;

/** Draws the alpha of `content`, grown by `distance` pixels. Rings of falling radius add up to a disk. */
function drawGrownAlpha(pass, canvas, {content, bounds, distance}) {
  const effect = pass.context.getRuntimeEffect('grow', () => GROW_SOURCE);
  const target = pass.createTarget(bounds);
  try {
    target.getCanvas().drawPicture(content);
    for (let remaining = Math.abs(distance); remaining > 0;) {
      const radius =
        remaining <= LAST_STEP_RADIUS ? remaining : (remaining * 2) / 3;
      target.setShader(
        effect.makeShaderWithChildren(
          [radius, Math.sign(distance)],
          [target.takeSnapshot(FilterMode.Linear)],
        ),
      );
      remaining -= radius;
    }
    target.drawTo(canvas);
  } finally {
    target.dispose();
  }
}

/** Returns `imageFilter` with the alpha of its result multiplied by `gain`. */
function multiplyAlpha(Skia, scope, imageFilter, gain) {
  if (gain === 1) return imageFilter;
  const colorFilter = scope.add(
    Skia.ColorFilter.MakeMatrix([...new Array(18).fill(0), gain, 0]),
  );
  return scope.add(Skia.ImageFilter.MakeColorFilter(colorFilter, imageFilter));
}

/**
 * Draws the shape of the picture `content` in one color, after growing, moving and blurring it by
 * distances in device pixels. `isInverted` colors everything outside that shape instead.
 */
export function drawSilhouette(
  pass,
  canvas,
  {
    content,
    bounds,
    color,
    growth = 0,
    offset = {x: 0, y: 0},
    sigma = 0,
    intensity = 1,
    isInverted = false,
  },
) {
  const {Skia} = pass.context;
  runInScope((scope) => {
    const blurFilter =
      sigma > 0
        ? scope.add(
            Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null),
          )
        : null;
    const colorFilter = scope.add(
      Skia.ColorFilter.MakeBlend(
        pass.context.getSkiaColor(color),
        isInverted ? BlendMode.SrcOut : BlendMode.SrcIn,
      ),
    );
    const saveCount = beginLayer(Skia, canvas, bounds, {
      imageFilter: scope.add(
        Skia.ImageFilter.MakeColorFilter(
          colorFilter,
          multiplyAlpha(Skia, scope, blurFilter, intensity),
        ),
      ),
    });
    canvas.translate(offset.x, offset.y);
    if (growth === 0) {
      canvas.drawPicture(content);
    } else {
      const margin = Math.min(
        MAX_MARGIN_PX,
        BLUR_EXTENT * sigma + Math.abs(growth) + 1,
      );
      const sourceBounds = roundBoundsOut(
        expandBounds(
          transformBounds(createTranslation(-offset.x, -offset.y), bounds),
          margin,
        ),
      );
      drawGrownAlpha(pass, canvas, {
        content,
        bounds: sourceBounds,
        distance: growth,
      });
    }
    canvas.restoreToCount(saveCount);
  });
}
