import {createParameter} from '../adjustments/parameters';

export const pixelate = {
  label: 'Pixelate',
  icon: 'checkerboard',
  parameters: [
    createParameter('cellSize', 'Cell size', {
      min: 2,
      max: 60,
      exponent: 2,
      unit: ' px',
      isLength: true,
      defaultValue: 12,
    }),
  ],
  // A blur with the variance of a cell gives its mean color at its center.
  getBlurSigma: ({cellSize}) => cellSize / Math.sqrt(12),
  getMargin: ({cellSize}) => cellSize,
  source: `
uniform float2 xAxis;
uniform float2 yAxis;
uniform float cellSize;
float4 filterPixel(float3 color, float alpha, float2 position) {
  float2 offset = (0.5 - fract(getLayerPosition(position) / cellSize)) * cellSize;
  return neighbors.eval(position + offset.x * xAxis + offset.y * yAxis);
}`,
  getUniforms: ({cellSize}, {matrix}) => [...matrix.slice(0, 4), cellSize],
};
