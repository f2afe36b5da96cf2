const OPACITY = {
  key: 'opacity',
  label: 'Effect opacity',
  min: 0,
  max: 100,
  unit: '%',
  factor: 100,
};
const BLUR = {
  key: 'blur',
  label: 'Blur',
  min: 0,
  max: 60,
  isLength: true,
  exponent: 2,
};
const SPREAD = {
  key: 'spread',
  label: 'Spread',
  min: 0,
  max: 40,
  isLength: true,
  exponent: 2,
};

const SHADOW_SLIDERS = [
  OPACITY,
  {key: 'offsetX', label: 'Offset X', min: -60, max: 60, isLength: true},
  {key: 'offsetY', label: 'Offset Y', min: -60, max: 60, isLength: true},
  BLUR,
  SPREAD,
];

/** The controls of each effect type. A slider shows its field times `factor`. */
export const EFFECT_CONTROLS = {
  dropShadow: {label: 'Drop shadow', sliders: SHADOW_SLIDERS},
  innerShadow: {label: 'Inner shadow', sliders: SHADOW_SLIDERS},
  outerGlow: {
    label: 'Outer glow',
    sliders: [
      OPACITY,
      BLUR,
      SPREAD,
      {
        key: 'intensity',
        label: 'Intensity',
        min: 100,
        max: 400,
        unit: '%',
        factor: 100,
      },
    ],
  },
  outline: {
    label: 'Outline',
    choice: {
      key: 'position',
      options: [
        {value: 'outside', label: 'Outside'},
        {value: 'center', label: 'Center'},
        {value: 'inside', label: 'Inside'},
      ],
    },
    sliders: [
      OPACITY,
      {
        key: 'width',
        label: 'Outline width',
        min: 0,
        max: 40,
        isLength: true,
        exponent: 2,
      },
    ],
  },
  colorOverlay: {label: 'Color overlay', sliders: [OPACITY]},
  gradientOverlay: {
    label: 'Gradient overlay',
    choice: {
      key: 'shape',
      options: [
        {value: 'linear', label: 'Linear'},
        {value: 'radial', label: 'Radial'},
      ],
    },
    sliders: [
      OPACITY,
      {key: 'angleDeg', label: 'Angle', min: -180, max: 180, unit: '°'},
      {key: 'scale', label: 'Scale', min: 10, max: 200, unit: '%', factor: 100},
    ],
  },
  blur: {
    label: 'Blur',
    sliders: [
      {...BLUR, key: 'sigmaX', label: 'Horizontal blur'},
      {...BLUR, key: 'sigmaY', label: 'Vertical blur'},
    ],
  },
};
