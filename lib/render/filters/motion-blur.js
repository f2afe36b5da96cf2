import {toRadians} from '../../geometry';
import {createParameter} from '../adjustments/parameters';

const TAP_COUNT = 12;

const AVERAGE_SOURCE = `
uniform float2 extent;
float4 averageLine(float2 position) {
  float4 sum = float4(0);
  for (int index = 0; index < ${TAP_COUNT}; index++) {
    sum += neighbors.eval(position + extent * ((float(index) + 0.5) / ${TAP_COUNT} - 0.5));
  }
  return sum / ${TAP_COUNT};
}`;

function getDeviceExtent({angleDeg, distance}, {matrix}) {
  const x = distance * Math.cos(toRadians(angleDeg));
  const y = -distance * Math.sin(toRadians(angleDeg));
  return [matrix[0] * x + matrix[2] * y, matrix[1] * x + matrix[3] * y];
}

export const motionBlur = {
  label: 'Motion blur',
  icon: 'motion-outline',
  parameters: [
    createParameter('distance', 'Distance', {
      min: 0,
      max: 150,
      exponent: 2,
      unit: ' px',
      isLength: true,
      defaultValue: 20,
    }),
    createParameter('angleDeg', 'Angle', {min: -90, max: 90, unit: '°'}),
  ],
  getMargin: ({distance}) => distance / 2 + 2,
  // The first pass averages the gap between two taps of the second.
  firstPass: {
    source: `${AVERAGE_SOURCE}
half4 main(float2 position) { return half4(averageLine(position)); }`,
    getUniforms: (values, frame) =>
      getDeviceExtent(values, frame).map((length) => length / TAP_COUNT),
  },
  source: `${AVERAGE_SOURCE}
float4 filterPixel(float3 color, float alpha, float2 position) { return averageLine(position); }`,
  getUniforms: getDeviceExtent,
};
