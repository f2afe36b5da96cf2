import {createColor} from '../color';
import {createId} from '../runtime';

const BLACK = createColor('rgb', [0, 0, 0]);
const WHITE = createColor('rgb', [1, 1, 1]);

// Lengths are in the coordinates of the layer's container, so a shadow does not turn or stretch
// with its layer. `blur`, `sigmaX` and `sigmaY` are Gaussian sigmas.
const EFFECT_DEFAULTS = {
  dropShadow: {
    color: BLACK,
    opacity: 0.5,
    offsetX: 4,
    offsetY: 4,
    blur: 4,
    spread: 0,
    showsThroughLayer: false,
  },
  innerShadow: {
    color: BLACK,
    opacity: 0.5,
    offsetX: 3,
    offsetY: 3,
    blur: 3,
    spread: 0,
  },
  // `intensity` multiplies the blurred alpha.
  outerGlow: {
    color: createColor('rgb', [1, 0.85, 0.3]),
    blur: 6,
    spread: 2,
    intensity: 1,
  },
  // `position` is 'outside', 'center' or 'inside'.
  outline: {color: BLACK, width: 3, position: 'outside'},
  colorOverlay: {color: createColor('rgb', [0.14, 0.48, 0.63])},
  // `shape` is 'linear' or 'radial'. The angle is clockwise from the x axis. `centerOffset` is in
  // widths and heights of the layer.
  gradientOverlay: {
    stops: [
      {offset: 0, color: WHITE},
      {offset: 1, color: BLACK},
    ],
    shape: 'linear',
    angleDeg: 90,
    scale: 1,
    centerOffset: {x: 0, y: 0},
  },
  blur: {sigmaX: 4, sigmaY: 4},
};

export const EFFECT_LENGTH_FIELDS = [
  'offsetX',
  'offsetY',
  'blur',
  'spread',
  'width',
  'sigmaX',
  'sigmaY',
];

export function createEffect(type, fields) {
  return {
    id: createId(),
    type,
    isEnabled: true,
    blendMode: 'normal',
    opacity: 1,
    ...EFFECT_DEFAULTS[type],
    ...fields,
  };
}

export function updateEffect(draft, {layerId, effectId, ...fields}) {
  Object.assign(
    draft.layers.get(layerId).effects.find(({id}) => id === effectId),
    fields,
  );
}
