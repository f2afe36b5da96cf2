import {
  getMatrixScale,
  toDegrees,
  toRadians,
  transformPoint,
} from '../../../geometry';
import {
  SIGMA_PER_EFFECT_SIZE,
  writeBlendMode,
  writePixelLength,
} from '../records';
import {MESSAGES} from './messages';
import {writeColor, writeGradientStops} from './write-paints';

const LINEAR_CONTOUR = {
  name: 'Linear',
  curve: [
    {x: 0, y: 0},
    {x: 255, y: 255},
  ],
};

function transformVector([a, b, c, d], x, y) {
  return transformPoint([a, b, c, d, 0, 0], {x, y});
}

function writeSoftness({blur, spread}, matrix) {
  const size = spread + blur / SIGMA_PER_EFFECT_SIZE;
  return {
    size: writePixelLength(size * getMatrixScale(matrix)),
    // A percentage of the size, although the file labels it as pixels.
    choke: writePixelLength(size && (100 * spread) / size),
    noise: 0,
    antialiased: false,
    contour: LINEAR_CONTOUR,
  };
}

function writeShadow(effect, matrix) {
  const {x, y} = transformVector(
    matrix,
    effect.offsetX ?? 0,
    effect.offsetY ?? 0,
  );
  return {
    useGlobalLight: false,
    angle: toDegrees(Math.atan2(y, -x)),
    distance: writePixelLength(Math.hypot(x, y)),
    ...writeSoftness(effect, matrix),
  };
}

function writeGradientOverlay(
  {stops, shape, angleDeg, scale, centerOffset = {x: 0, y: 0}},
  matrix,
  exporter,
) {
  const {x, y} = transformVector(
    matrix,
    Math.cos(toRadians(angleDeg)),
    Math.sin(toRadians(angleDeg)),
  );
  return {
    gradient: writeGradientStops(exporter, stops),
    interpolationMethod: 'classic',
    type: shape,
    angle: toDegrees(Math.atan2(-y, x)),
    reverse: false,
    align: true,
    scale,
    offset: centerOffset,
  };
}

// By effect type. `key` is its field in the effects of a record.
const EFFECT_WRITERS = {
  dropShadow: {
    key: 'dropShadow',
    writeFields: (effect, matrix) => ({
      ...writeShadow(effect, matrix),
      layerConceals: !effect.showsThroughLayer,
    }),
  },
  innerShadow: {key: 'innerShadow', writeFields: writeShadow},
  outerGlow: {
    key: 'outerGlow',
    writeFields: (effect, matrix) => ({
      ...writeSoftness(effect, matrix),
      technique: 'softer',
      jitter: 0,
      range: 1 / (effect.intensity ?? 1),
    }),
  },
  outline: {
    key: 'stroke',
    writeFields: ({width, position}, matrix) => ({
      fillType: 'color',
      position,
      size: writePixelLength(width * getMatrixScale(matrix)),
    }),
  },
  colorOverlay: {key: 'solidFill', writeFields: () => ({})},
  gradientOverlay: {key: 'gradientOverlay', writeFields: writeGradientOverlay},
};

/** Returns the `effects` of a record, or undefined if the layer has none that Photoshop has. */
export function writeEffects(exporter, {layer, parentMatrix}) {
  const effects = layer.effects.filter(({type}) => type in EFFECT_WRITERS);
  if (effects.length === 0) return undefined;
  const styles = {};
  // Photoshop lists the topmost effect of a kind first.
  effects.reverse().forEach((effect) => {
    const isExtraGlow = effect.type === 'outerGlow' && 'outerGlow' in styles;
    if (isExtraGlow) exporter.addReportEntry(MESSAGES.extraGlow, layer.id);
    const {key, writeFields} =
      EFFECT_WRITERS[isExtraGlow ? 'dropShadow' : effect.type];
    const style = {
      enabled: effect.isEnabled,
      present: true,
      showInDialog: true,
      blendMode: writeBlendMode(effect.blendMode),
      opacity: effect.opacity * (effect.color?.alpha ?? 1),
      ...(effect.color && {color: writeColor(exporter, effect.color)}),
      ...writeFields(effect, parentMatrix, exporter),
    };
    styles[key] = key === 'outerGlow' ? style : [...(styles[key] ?? []), style];
  });
  return styles;
}
