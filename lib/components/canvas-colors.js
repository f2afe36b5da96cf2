/** Colors that are drawn over the artwork, and so are the same in both themes. */
export const CANVAS_COLORS = {
  selection: '#247ba0',
  handle: '#ffffff',
  snapLine: '#ff1654',
  guide: '#00b4d8',
  margin: '#b05bd6',
  baselineGrid: '#70c1b3',
  frameEdge: '#8a9ba3b3',
  warning: '#c77700',
  paper: '#ffffff',
};
