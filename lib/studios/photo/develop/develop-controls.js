const SIGNED_RANGE = {min: -100, max: 100};
const POSITIVE_RANGE = {min: 0, max: 100};

function createControls(labels, range) {
  return Object.entries(labels).map(([field, label]) => ({
    field,
    label,
    ...range,
  }));
}

export const EXPOSURE_CONTROL = {
  field: 'exposure',
  label: 'Exposure',
  min: -5,
  max: 5,
  step: 0.01,
  unit: ' EV',
};

/** The sliders that follow exposure and white balance. */
export const DEVELOP_SECTIONS = [
  {
    title: null,
    controls: createControls(
      {
        highlights: 'Highlights',
        shadows: 'Shadows',
        whites: 'Whites',
        blacks: 'Blacks',
        contrast: 'Contrast',
        vibrance: 'Vibrance',
      },
      SIGNED_RANGE,
    ),
  },
  {
    title: 'Detail',
    controls: createControls(
      {
        sharpening: 'Sharpening',
        luminanceNoise: 'Luminance noise reduction',
        colorNoise: 'Color noise reduction',
      },
      POSITIVE_RANGE,
    ),
  },
  {
    title: 'Lens',
    controls: createControls(
      {
        distortion: 'Distortion',
        vignetting: 'Vignetting',
        redFringe: 'Red and cyan fringes',
        blueFringe: 'Blue and yellow fringes',
      },
      SIGNED_RANGE,
    ),
  },
];
