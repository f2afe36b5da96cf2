import {
  COLOR_RANGES,
  createGroupedParameters,
  createParameter,
} from './parameters';

const GROUPS = {master: 'All colors', ...COLOR_RANGES};

function createGroupParameters(group, index) {
  const center = 60 * (index - 1);
  // As in Photoshop: where the range starts, is full, starts to fade, and ends.
  const range = createParameter('rangeDeg', 'Range', {
    type: 'hidden',
    defaultValue: [-45, -15, 15, 45].map(
      (offset) => (center + offset + 360) % 360,
    ),
  });
  return [
    createParameter('hue', 'Hue', {min: -180, max: 180, unit: '°'}),
    createParameter('saturation', 'Saturation'),
    createParameter('lightness', 'Lightness'),
    ...(group === 'master' ? [] : [range]),
  ];
}

function getShift({hue, saturation, lightness}) {
  return [hue / 360, saturation / 100, lightness / 100];
}

/** Returns the start of a range, and its other three positions relative to the start. */
function getRangeUniform({rangeDeg: [start, ...others]}) {
  return [
    start / 360,
    ...others.map((degrees) => ((degrees - start + 360) % 360) / 360),
  ];
}

export const hueSaturation = {
  label: 'Hue and saturation',
  icon: 'palette-outline',
  groups: GROUPS,
  parameters: [
    ...createGroupedParameters(GROUPS, createGroupParameters),
    createParameter('colorize', 'Colorize', {
      type: 'switch',
      defaultValue: false,
    }),
  ],
  source: `
uniform float3 master;
uniform float colorize;
uniform float3 shifts[6];
uniform float4 ranges[6];
float getHue(float3 c) {
  float high = getMaxChannel(c);
  float3 ratios = (c.gbr - c.brg) / max(getChroma(c), 0.00001);
  return fract((high == c.r ? ratios.r : high == c.g ? ratios.g + 2 : ratios.b + 4) / 6);
}
float3 composeHsl(float hue, float saturation, float lightness) {
  float3 pure = saturate(abs(fract(hue + float3(0, 2, 1) / 3) * 6 - 3) - 1);
  return lightness + (pure - 0.5) * saturation * (1 - abs(2 * lightness - 1));
}
float getSaturationGain(float amount) {
  return amount > 0 ? 1 / max(1 - amount, 0.008) : 1 + amount;
}
float3 adjustColor(float3 color) {
  float hue = getHue(color);
  float2 shift = float2(master.x, 0);
  float gain = 1;
  for (int index = 0; index < 6; index++) {
    float4 range = ranges[index];
    float offset = fract(hue - range.x);
    float weight = saturate(min(offset / max(range.y, 0.0001), (range.w - offset) / max(range.w - range.z, 0.0001)));
    shift += weight * shifts[index].xz;
    gain += weight * (getSaturationGain(shifts[index].y) - 1);
  }
  float3 c = mix(color, float3(step(0, master.z)), abs(master.z));
  if (colorize > 0) return composeHsl(master.x, saturate(master.y), (getMaxChannel(c) + getMinChannel(c)) / 2);
  c = mix(c, float3(shift.y > 0 ? getMaxChannel(c) : getMinChannel(c)), min(1, abs(shift.y)));
  float lightness = (getMaxChannel(c) + getMinChannel(c)) / 2;
  float saturation = getChroma(c) / max(1 - abs(2 * lightness - 1), 0.00001);
  return composeHsl(hue + shift.x, saturate(saturate(saturation * getSaturationGain(master.y)) * gain), lightness);
}`,
  getUniforms(values) {
    const ranges = Object.keys(COLOR_RANGES).map((name) => values[name]);
    return [
      ...getShift(values.master),
      Number(values.colorize),
      ...ranges.flatMap(getShift),
      ...ranges.flatMap(getRangeUniform),
    ];
  },
};
