import {decodeSrgb} from '../../color';
import {clampNumber} from '../../geometry';
import {createParameter} from './parameters';
import {SRGB_SOURCE} from './srgb-source';

// The change of a channel's gain, in stops, for each unit of the parameter.
const TEMPERATURE_STOPS = 0.012;
const TINT_STOPS = 0.008;

/** Returns the values that make an sRGB color gray. */
export function getNeutralizingBalance({components}) {
  const [red, green, blue] = components.map((value) =>
    Math.log2(Math.max(1e-4, decodeSrgb(value))),
  );
  const toValue = (stops, unitStops) =>
    clampNumber(Math.round(stops / unitStops), -100, 100);
  return {
    temperature: toValue((blue - red) / 2, TEMPERATURE_STOPS),
    tint: toValue(green - (red + blue) / 2, TINT_STOPS),
  };
}

export const whiteBalance = {
  label: 'White balance',
  icon: 'thermometer',
  parameters: [
    createParameter('temperature', 'Temperature'),
    createParameter('tint', 'Tint'),
  ],
  source: `${SRGB_SOURCE}
uniform float3 gains;
float3 adjustColor(float3 color) { return encodeSrgb(decodeSrgb(color) * gains); }`,
  getUniforms({temperature, tint}) {
    const gains = [
      temperature * TEMPERATURE_STOPS,
      -tint * TINT_STOPS,
      -temperature * TEMPERATURE_STOPS,
    ].map((stops) => 2 ** stops);
    const luminance = 0.2126 * gains[0] + 0.7152 * gains[1] + 0.0722 * gains[2];
    return gains.map((gain) => gain / luminance);
  },
};
