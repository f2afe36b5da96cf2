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
  maskOverlay: '#ff1654',
  outOfGamut: '#808080',
  cropMark: '#000000',
  cropShade: '#00000088',
  paper: '#ffffff',
  transparencyGrid: '#dddddd',
};

/** The channels of a histogram or curve. */
export const CHANNEL_COLORS = {
  red: '#e5484d',
  green: '#30a46c',
  blue: '#3e7bfa',
};
