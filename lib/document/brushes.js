import {createId, hashText} from '../runtime';

/** The dab properties that each value of `pressureMap`, `tiltMap` and `rollMap` controls. */
export const INPUT_TARGETS = {
  none: {},
  size: {size: true},
  opacity: {opacity: true},
  flow: {flow: true},
  sizeAndOpacity: {size: true, opacity: true},
  sizeAndFlow: {size: true, flow: true},
  // Only for tilt.
  shading: {},
  // Only for roll.
  angle: {},
};

/** docs/sketch.md describes the fields. */
export function createBrush(fields) {
  return {
    id: createId(),
    name: 'Brush',
    size: 12,
    opacity: 1,
    flow: 1,
    pressureMap: 'none',
    tiltMap: 'none',
    rollMap: 'none',
    minSize: 0.1,
    tip: 'round',
    hardness: 1,
    roundness: 1,
    angleDeg: 0,
    spacing: 0.12,
    scatter: 0,
    grain: 0,
    grainScale: 1,
    wetEdge: 0,
    ...fields,
  };
}

const PENCIL = {
  pressureMap: 'sizeAndOpacity',
  tiltMap: 'shading',
  minSize: 0.6,
  hardness: 0.5,
  spacing: 0.15,
};

export const BUILT_IN_BRUSHES = [
  {
    id: 'pencil',
    name: 'HB pencil',
    ...PENCIL,
    size: 7,
    flow: 0.85,
    opacity: 0.8,
    grain: 0.5,
    grainScale: 0.75,
  },
  {
    id: 'softPencil',
    name: '6B pencil',
    ...PENCIL,
    size: 16,
    flow: 0.95,
    hardness: 0.3,
    grain: 0.55,
  },
  {id: 'technicalPen', name: 'Technical pen', size: 6, spacing: 0.2},
  {id: 'ink', name: 'Ink', pressureMap: 'size'},
  {
    id: 'dryBrush',
    name: 'Dry brush',
    size: 56,
    tip: 'bristle',
    pressureMap: 'sizeAndFlow',
    minSize: 0.45,
    spacing: 0.04,
    flow: 0.99,
    grain: 0.35,
  },
  {
    id: 'calligraphy',
    name: 'Calligraphy',
    size: 40,
    pressureMap: 'size',
    rollMap: 'angle',
    minSize: 0.5,
    roundness: 0.14,
    angleDeg: 135,
    spacing: 0.25,
  },
  {
    id: 'marker',
    name: 'Marker',
    size: 48,
    opacity: 0.6,
    tip: 'chisel',
    rollMap: 'angle',
    roundness: 0.4,
    angleDeg: 110,
    hardness: 0.85,
    grain: 0.05,
    wetEdge: 0.12,
  },
  {
    id: 'airbrush',
    name: 'Airbrush',
    size: 160,
    flow: 0.5,
    pressureMap: 'flow',
    hardness: 0,
    spacing: 0.1,
  },
  {
    id: 'charcoal',
    name: 'Charcoal',
    ...PENCIL,
    size: 44,
    tip: 'rough',
    flow: 0.98,
    scatter: 0.1,
    grain: 0.5,
    grainScale: 1.3,
  },
  {
    id: 'crayon',
    name: 'Crayon',
    size: 34,
    pressureMap: 'opacity',
    tiltMap: 'shading',
    flow: 0.9,
    hardness: 0.8,
    grain: 0.9,
    grainScale: 1.3,
  },
  {
    id: 'watercolor',
    name: 'Watercolor',
    size: 110,
    opacity: 0.7,
    tip: 'rough',
    pressureMap: 'size',
    minSize: 0.3,
    hardness: 0.3,
    flow: 0.9,
    scatter: 0.04,
    grain: 0.3,
    grainScale: 4,
    wetEdge: 0.55,
  },
  {
    id: 'sprayPaint',
    name: 'Spray paint',
    size: 120,
    tip: 'spray',
    pressureMap: 'sizeAndFlow',
    minSize: 0.6,
    scatter: 0.05,
  },
].map(createBrush);

/**
 * Returns the copy of `brush` that a document stores. Its id depends on its settings, so editing
 * a brush never changes earlier strokes. Size and opacity are stored with each stroke.
 */
export function getDocumentBrush(brush) {
  const settings = JSON.stringify({...brush, size: null, opacity: null});
  return {...brush, id: `${brush.id}-${hashText(settings).toString(36)}`};
}

export function addBrush(draft, {brush}) {
  if (!draft.brushes.has(brush.id)) draft.brushes.set(brush.id, brush);
}
