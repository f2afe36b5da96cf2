export const invert = {
  label: 'Invert',
  icon: 'invert-colors',
  parameters: [],
  source: 'float3 adjustColor(float3 color) { return 1 - color; }',
};
