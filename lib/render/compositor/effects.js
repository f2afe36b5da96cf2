import {expandBounds, getMatrixScale, transformBounds} from '../../geometry';
import {BLEND_MODES} from '../blend-modes';
import {getEffectMargin} from '../effects/effect-margin';
import {EFFECT_TYPES} from '../effects/effect-types';
import {getLayerFrame} from '../scene/frames';
import {
  BlendMode,
  DisposalScope,
  TileMode,
  beginLayer,
  recordPicture,
  recordPictureTask,
} from '../skia';
import {blendOnto, drawClippedTo, drawPictureWith} from './isolation';

function applyBlurEffect(
  Skia,
  scope,
  content,
  {effect: {sigmaX, sigmaY}, matrix},
) {
  const deviceSigmaX = Math.hypot(matrix[0] * sigmaX, matrix[2] * sigmaY);
  const deviceSigmaY = Math.hypot(matrix[1] * sigmaX, matrix[3] * sigmaY);
  if (deviceSigmaX === 0 && deviceSigmaY === 0) return content;
  const imageFilter = scope.add(
    Skia.ImageFilter.MakeBlur(deviceSigmaX, deviceSigmaY, TileMode.Decal, null),
  );
  return scope.add(
    recordPicture(Skia, (canvas) =>
      drawPictureWith(Skia, canvas, content, {imageFilter}),
    ),
  );
}

/** Returns the effects that have the drawing function `side`, in their stacking order. */
function selectEffects(effects, side) {
  return Object.keys(EFFECT_TYPES)
    .filter((type) => EFFECT_TYPES[type][side])
    .flatMap((type) => effects.filter((effect) => effect.type === type));
}

/** Returns the enabled effects of `layer` that draw behind it, in their stacking order. */
export function listOutsideEffects({effects}) {
  return effects.length > 0
    ? selectEffects(effects, 'drawOutside').filter(({isEnabled}) => isEnabled)
    : effects;
}

/** Like blendOnto, for a `draw` that is an ordinary function. */
function blendDrawing(pass, target, options, draw) {
  return blendOnto(pass, target, options, function* drawAsTask(canvas) {
    draw(canvas);
    yield;
  });
}

function* drawOutsideEffects(
  target,
  effects,
  source,
  {opacity, isTranslucent},
) {
  const {pass, content, bounds} = source;
  const {Skia} = pass.context;
  for (const effect of selectEffects(effects, 'drawOutside')) {
    const isKnockedOut = isTranslucent && !effect.showsThroughLayer;
    yield* blendDrawing(
      pass,
      target,
      {bounds, blendMode: effect.blendMode, opacity: opacity * effect.opacity},
      (canvas) => {
        const saveCount = isKnockedOut
          ? beginLayer(Skia, canvas, bounds)
          : canvas.save();
        EFFECT_TYPES[effect.type].drawOutside(canvas, effect, source);
        if (isKnockedOut)
          drawPictureWith(Skia, canvas, content, {blendMode: BlendMode.DstOut});
        canvas.restoreToCount(saveCount);
      },
    );
  }
}

function* drawWithInsideEffects(canvas, effects, source, fillOpacity) {
  const {pass, content, bounds} = source;
  const insideEffects = selectEffects(effects, 'drawInside');
  if (insideEffects.length === 0) {
    drawPictureWith(pass.context.Skia, canvas, content, {
      bounds,
      alpha: fillOpacity,
    });
    return;
  }
  const readsBackdrop = insideEffects.some(
    (effect) => BLEND_MODES[effect.blendMode].skiaMode === undefined,
  );
  yield* drawClippedTo(
    pass,
    {canvas, bounds, base: content, baseOpacity: fillOpacity, readsBackdrop},
    function* drawInsideEffects(target) {
      for (const effect of insideEffects) {
        yield* blendDrawing(
          pass,
          target,
          {bounds, blendMode: effect.blendMode, opacity: effect.opacity},
          (effectCanvas) =>
            EFFECT_TYPES[effect.type].drawInside(effectCanvas, effect, source),
        );
      }
    },
  );
}

/** Blends a layer with its effects onto `target`. The task `drawContent(canvas, bounds)` draws the layer. */
export function* drawWithEffects(
  pass,
  target,
  {item, bounds, blendMode, opacity},
  drawContent,
) {
  const {context} = pass;
  const {Skia} = context;
  const {layer, parentMatrix: matrix} = item;
  const effects = layer.effects.filter(({isEnabled}) => isEnabled);
  const contentBounds = expandBounds(
    bounds,
    Math.ceil(getEffectMargin(effects) * getMatrixScale(matrix)),
  );
  const scope = new DisposalScope();
  try {
    const content = effects
      .filter(({type}) => type === 'blur')
      .reduce(
        (picture, effect) =>
          applyBlurEffect(Skia, scope, picture, {effect, matrix}),
        scope.add(
          yield* recordPictureTask(Skia, (canvas) =>
            drawContent(canvas, contentBounds),
          ),
        ),
      );
    const getFrame = () => {
      const frame = getLayerFrame(context, layer);
      return frame && transformBounds(layer.transform, frame);
    };
    const source = {pass, content, bounds, matrix, getFrame};

    // As in Photoshop, an effect behind a translucent layer does not show through it.
    const isTranslucent =
      opacity * layer.fillOpacity < 1 || blendMode !== 'normal';
    yield* drawOutsideEffects(target, effects, source, {
      opacity,
      isTranslucent,
    });
    // An exporter sets this override to draw the layer itself by other means.
    if (layer.showsOnlyOutsideEffects) return;
    yield* blendOnto(pass, target, {bounds, blendMode, opacity}, (canvas) =>
      drawWithInsideEffects(canvas, effects, source, layer.fillOpacity),
    );
  } finally {
    scope.dispose();
  }
}
