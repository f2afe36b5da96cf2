import fc from 'fast-check';

import {createColor} from '../../lib/color';
import {
  addBrush,
  addMask,
  appendOperation,
  createAdjustmentLayer,
  createBrush,
  createEffect,
  createGroupLayer,
  createGroupRecipes,
  createMaskSettings,
  createPixelLayer,
  createUngroupRecipes,
  deleteLayers,
  insertLayers,
  moveLayers,
  packStrokePoints,
  transformLayers,
  updateLayer,
} from '../../lib/document';
import {createTranslation} from '../../lib/geometry';
import {createId} from '../../lib/runtime';
import {createRectangleLayer} from './documents';

const BLEND_MODES = ['multiply', 'screen', 'linearDodge', 'normal'];

function createInsertion(layer) {
  return [
    (draft) =>
      insertLayers(draft, {
        layers: [layer],
        position: {pageId: draft.pages[0].id},
      }),
  ];
}

function createUpdate({id}, fields) {
  return [(draft) => updateLayer(draft, {layerId: id, ...fields})];
}

function createStroke(x, y) {
  const points = [0, 1].map((index) => ({
    x: x + 60 * index,
    y,
    pressure: 1,
    tiltDeg: 0,
    azimuthDeg: 0,
    rollDeg: 0,
    t: index,
  }));
  return {
    id: createId(),
    type: 'brush',
    brushId: 'ink',
    size: 12,
    opacity: 1,
    color: createColor('rgb', [0.2, 0, 0.4]),
    samples: packStrokePoints(points),
  };
}

// Each entry returns the recipes of one command on `layer`, which is never a mask.
const COMMANDS = {
  addRectangle: (layer, x, y) =>
    createInsertion(
      createRectangleLayer({
        x,
        y,
        width: 90,
        height: 30,
        color: [x % 256, 4 * y, 128],
        alpha: 0.8,
      }),
    ),
  addExposure: (layer, x, y) =>
    createInsertion(
      createAdjustmentLayer({kind: 'exposure', values: {stops: y / 50 - 1}}),
    ),
  paint(layer, x, y) {
    const target = layer.type === 'pixel' ? layer : createPixelLayer();
    const paintRecipes = [0, 1, 2, 3, 4].map(
      (index) => (draft) =>
        appendOperation(draft, {
          layerId: target.id,
          operation: createStroke(x + 9 * index, y),
        }),
    );
    return [
      ...(target === layer ? [] : createInsertion(target)),
      (draft) => addBrush(draft, {brush: createBrush({id: 'ink'})}),
      ...paintRecipes,
    ];
  },
  translate: ({id}, x, y) => [
    (draft) =>
      transformLayers(draft, {
        layerIds: [id],
        matrix: createTranslation((x % 80) - 40, (y % 20) - 10),
      }),
  ],
  sendToBack: ({id, pageId}) => [
    (draft) =>
      moveLayers(draft, {layerIds: [id], position: {pageId, index: 0}}),
  ],
  delete: ({id}) => [(draft) => deleteLayers(draft, {layerIds: [id]})],
  toggleGroup: ({id, type}) =>
    type === 'group'
      ? createUngroupRecipes({layerId: id})
      : createGroupRecipes({layerIds: [id], group: createGroupLayer()}),
  toggleVisibility: (layer) => createUpdate(layer, {visible: !layer.visible}),
  toggleClipping: (layer) => createUpdate(layer, {isClipped: !layer.isClipped}),
  setOpacity: (layer, x, y) => createUpdate(layer, {opacity: 0.3 + y / 100}),
  setBlendMode: (layer, x) =>
    createUpdate(layer, {blendMode: BLEND_MODES[x % BLEND_MODES.length]}),
  addShadow: (layer) =>
    createUpdate(layer, {
      effects: [createEffect('dropShadow', {offsetX: 20, blur: 2})],
    }),
  addMask: ({id}, x) => [
    (draft) =>
      addMask(draft, {
        layerId: id,
        mask: createRectangleLayer({
          x,
          width: 40,
          maskSettings: createMaskSettings(),
        }),
      }),
  ],
};

/** A step for applyRandomStep, in a region from (400, 0) to (600, 60) that spans a tile boundary. */
export const randomStepArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys(COMMANDS),
    'addRectangle',
    'undo',
    'undo',
    'redo',
  ),
  layerNumber: fc.nat(),
  x: fc.integer({min: 400, max: 540}),
  y: fc.nat(50),
});

/** Returns the recipes of a step, which are empty for undo and redo. */
export function getStepRecipes(document, {name, layerNumber, x, y}) {
  const layers = [...document.layers.values()].filter(
    ({maskSettings}) => !maskSettings,
  );
  return COMMANDS[name]
    ? COMMANDS[layers.length > 0 ? name : 'addRectangle'](
        layers[layerNumber % layers.length],
        x,
        y,
      )
    : [];
}

export function applyRandomStep(history, step) {
  if (COMMANDS[step.name])
    history.execute(step.name, ...getStepRecipes(history.document, step));
  else history[step.name]();
}
