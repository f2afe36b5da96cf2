import {getBoundsCenter, toRect} from '../../geometry';
import {createParameter} from '../adjustments/parameters';

export const vignette = {
  label: 'Vignette',
  icon: 'circle-box-outline',
  parameters: [
    createParameter('amount', 'Amount', {defaultValue: -50}),
    createParameter('midpoint', 'Midpoint', {min: 0, defaultValue: 75}),
    createParameter('feather', 'Feather', {min: 1, defaultValue: 70}),
  ],
  // It follows the page, and so a crop. The distance is 1 in the corners.
  source: `
uniform float2 center;
uniform float2 pageSize;
uniform float2 edges;
uniform float amount;
float4 filterPixel(float3 color, float alpha, float2 position) {
  float radius = length((getLayerPosition(position) - center) / pageSize) * sqrt(2.0);
  return float4(mix(color, float3(step(0, amount)), abs(amount) * smoothstep(edges.x, edges.y, radius)), 1) * alpha;
}`,
  getUniforms({amount, midpoint, feather}, {pageBounds}) {
    const {x, y} = getBoundsCenter(pageBounds);
    const {width, height} = toRect(pageBounds);
    return [
      x,
      y,
      width,
      height,
      (midpoint - feather / 2) / 100,
      (midpoint + feather / 2) / 100,
      amount / 100,
    ];
  },
};
