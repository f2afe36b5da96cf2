import {BLEND_MODES, createBlendShader} from '../blend-modes';
import {BlendMode, beginLayer, runInScope} from '../skia';
import {createCanvasTarget} from './render-targets';

/** Runs the task `draw()` inside a canvas layer that is composited with `paintOptions`. */
export function* drawInLayer(pass, {canvas, bounds, ...paintOptions}, draw) {
  const saveCount = beginLayer(pass.context.Skia, canvas, bounds, paintOptions);
  try {
    yield* draw();
  } finally {
    canvas.restoreToCount(saveCount);
  }
}

/** Runs the task `draw(target)` over a transparent backdrop, and draws the result on `canvas`. */
export function* drawIsolated(pass, {canvas, bounds, readsBackdrop}, draw) {
  if (!readsBackdrop) {
    yield* drawInLayer(pass, {canvas, bounds}, () =>
      draw(createCanvasTarget(canvas, bounds)),
    );
    return;
  }
  const target = pass.createTarget(bounds);
  try {
    yield* draw(target);
    target.drawTo(canvas);
  } finally {
    target.dispose();
  }
}

/** Returns what the task `draw(canvas)` draws as a shader, valid until `target` is disposed. */
export function* renderShader(pass, target, draw, filterMode) {
  const sourceTarget = pass.createTarget(target.bounds);
  try {
    yield* draw(sourceTarget.getCanvas());
    const shader = sourceTarget.takeSnapshot(filterMode);
    sourceTarget.scope.transferTo(target.scope);
    return shader;
  } finally {
    sourceTarget.dispose();
  }
}

/** Blends what the task `draw(canvas)` draws onto `target`. */
export function* blendOnto(pass, target, {bounds, blendMode, opacity}, draw) {
  const {skiaMode} = BLEND_MODES[blendMode];
  const drawWithMode = (canvas, mode) =>
    mode === BlendMode.SrcOver && opacity === 1
      ? draw(canvas)
      : drawInLayer(
          pass,
          {canvas, bounds, alpha: opacity, blendMode: mode},
          () => draw(canvas),
        );
  if (skiaMode !== undefined) {
    yield* drawWithMode(target.getCanvas(), skiaMode);
    return;
  }
  const source = yield* renderShader(pass, target, (canvas) =>
    drawWithMode(canvas, BlendMode.SrcOver),
  );
  target.setShader(
    createBlendShader(pass.context, blendMode, {
      backdrop: target.getShader(),
      source,
    }),
  );
}

export function drawPictureWith(
  Skia,
  canvas,
  picture,
  {bounds, ...paintOptions},
) {
  const saveCount = beginLayer(Skia, canvas, bounds, paintOptions);
  canvas.drawPicture(picture);
  canvas.restoreToCount(saveCount);
}

/**
 * Draws the picture `base`, and the task `drawOver(target)` within its shape. The base is made
 * opaque for blending and its alpha is applied last, so that soft edges stay as they are.
 */
export function drawClippedTo(
  pass,
  {canvas, bounds, base, baseOpacity = 1, readsBackdrop},
  drawOver,
) {
  const {Skia} = pass.context;
  const constantAlphaMatrix = [
    1,
    0,
    0,
    0,
    0,
    0,
    1,
    0,
    0,
    0,
    0,
    0,
    1,
    0,
    0,
    0,
    0,
    0,
    0,
    baseOpacity,
  ];
  return drawIsolated(
    pass,
    {canvas, bounds, readsBackdrop},
    function* drawClipGroup(target) {
      runInScope((scope) =>
        drawPictureWith(Skia, target.getCanvas(), base, {
          colorFilter: scope.add(
            Skia.ColorFilter.MakeMatrix(constantAlphaMatrix),
          ),
        }),
      );
      yield* drawOver(target);
      drawPictureWith(Skia, target.getCanvas(), base, {
        blendMode: BlendMode.DstIn,
      });
    },
  );
}
