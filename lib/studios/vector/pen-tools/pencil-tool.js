import {createStore} from 'zustand';

import {DRAG_THRESHOLD, getNewLayerStyle} from '../../../editor';
import {createNode, fitSubpath, getDistance} from '../../../geometry';
import {drawSubpaths, toSkiaMatrix} from '../../../render';
import {createDrawnLayer} from './pen-path';

// These lengths are points on the screen.
const FIT_TOLERANCES = {low: 1, medium: 2.5, high: 6};
const CLOSE_DISTANCE = 16;

/** An editor resource. `smoothing` is a key of FIT_TOLERANCES. */
export function createPencilStore() {
  return createStore(() => ({smoothing: 'medium'}));
}

export function createPencilTool(editor) {
  let nodes = [];
  const addNode = ({x, y}) => nodes.push(createNode({x, y}));

  return {
    onPointerDown: addNode,
    onPointerMove: (event, events) => events.forEach(addNode),
    onPointerUp(event) {
      addNode(event);
      const points = nodes;
      nodes = [];
      const getStartDistance = (point) =>
        getDistance(points[0], point) * event.zoom;
      if (points.every((point) => getStartDistance(point) < DRAG_THRESHOLD))
        return;
      const subpath = fitSubpath(points, {
        tolerance:
          FIT_TOLERANCES[
            editor.getResource(createPencilStore).getState().smoothing
          ] / event.zoom,
        isClosed:
          getStartDistance(event) < CLOSE_DISTANCE &&
          points.some((point) => getStartDistance(point) > 2 * CLOSE_DISTANCE),
      });
      editor.addLayer('Pencil', createDrawnLayer(editor, subpath));
    },
    onCancel() {
      nodes = [];
    },
    drawOverlay(canvas, {matrix}) {
      if (nodes.length < 2) return;
      canvas.save();
      canvas.concat(toSkiaMatrix(matrix));
      drawSubpaths(
        canvas,
        editor.context,
        [{isClosed: false, nodes}],
        getNewLayerStyle(editor, {isFilled: false}),
      );
      canvas.restore();
    },
  };
}
