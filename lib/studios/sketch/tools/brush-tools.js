import {createBrush, getPageBounds, locatePage} from '../../../document';
import {createStrokeTool} from '../../../editor/painting';
import {applyAboutPivot, createScale, getBoundsCenter} from '../../../geometry';
import {getCurrentBrush, getPaintColor, getSketchStore} from '../sketch-store';

// How far the line trails the pointer at full stabilization, in points.
const MAX_SMOOTHING = 60;

export const SYMMETRIES = [
  {value: 'none', label: 'Off', scales: []},
  {value: 'vertical', label: 'Vertical', scales: [[-1, 1]]},
  {value: 'horizontal', label: 'Horizontal', scales: [[1, -1]]},
  {
    value: 'both',
    label: 'Both',
    scales: [
      [-1, 1],
      [1, -1],
      [-1, -1],
    ],
  },
];

function getSharedStyle(editor, {pageId}) {
  const {stabilizer, symmetry} = getSketchStore(editor).getState();
  const center = getBoundsCenter(
    getPageBounds(locatePage(editor.getDocument(), pageId)),
  );
  const {scales} = SYMMETRIES.find(({value}) => value === symmetry);
  return {
    smoothing: MAX_SMOOTHING * stabilizer ** 1.5,
    mirrors: scales.map((scale) =>
      applyAboutPivot(createScale(...scale), center),
    ),
  };
}

export function createBrushTool(editor) {
  return createStrokeTool(editor, {
    action: 'Brush stroke',
    getStyle(event) {
      const state = getSketchStore(editor).getState();
      return {
        ...getSharedStyle(editor, event),
        type: 'brush',
        brush: getCurrentBrush(state),
        color: getPaintColor(state, editor.getDocument()),
      };
    },
  });
}

export function createEraserTool(editor) {
  return createStrokeTool(editor, {
    action: 'Erase',
    getStyle(event) {
      const {eraserSize, eraserHardness, eraserOpacity} =
        getSketchStore(editor).getState();
      const brush = createBrush({
        id: 'eraser',
        name: 'Eraser',
        size: eraserSize,
        hardness: eraserHardness,
        opacity: eraserOpacity,
        pressureMap: 'size',
        minSize: 0.5,
      });
      return {...getSharedStyle(editor, event), type: 'erase', brush};
    },
  });
}
