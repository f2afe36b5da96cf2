export const vectorStudio = {
  id: 'vector',
  label: 'Vector',
  icon: 'vector-curve',
  tools: [],
};
