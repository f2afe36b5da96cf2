export const LAYER_TYPE_LABELS = {
  pixel: {label: 'Paint', icon: 'draw'},
  vector: {label: 'Vector', icon: 'vector-curve'},
  text: {label: 'Text', icon: 'format-text'},
  image: {label: 'Image', icon: 'image-outline'},
  adjustment: {label: 'Adjustment', icon: 'chart-bell-curve'},
  group: {label: 'Group', icon: 'group'},
  'ai-result': {label: 'AI result', icon: 'creation-outline'},
};
