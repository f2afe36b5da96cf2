import {createColorSampler, moveTool} from '../../editor';
import DrawingAidsPanel from './DrawingAidsPanel';
import {getAlphaLockMenuItems} from './alpha-lock';
import BrushesPanel from './brushes/BrushesPanel';
import BrushControls from './controls/BrushControls';
import EraserControls from './controls/EraserControls';
import FillControls from './controls/FillControls';
import SmudgeControls from './controls/SmudgeControls';
import LassoOptions from './lasso/LassoOptions';
import {createLassoTool} from './lasso/lasso-tool';
import {setPaintColor} from './sketch-store';
import {drawSymmetryAxes} from './symmetry-overlay';
import {createBrushTool, createEraserTool} from './tools/brush-tools';
import {createFillTool} from './tools/fill-tool';
import {createSmudgeTool} from './tools/smudge-tool';

const brushTool = {
  id: 'brush',
  label: 'Brush',
  icon: 'brush',
  FloatingControls: BrushControls,
  onReselect: (editor) => editor.openPanel(BrushesPanel),
  createTool: (editor) => ({
    ...createBrushTool(editor),
    drawOverlay: drawSymmetryAxes,
  }),
};

function createEyedropperTool(editor) {
  return createColorSampler(editor, {
    onPick(color) {
      setPaintColor(editor, color);
      if (editor.store.getState().toolDefinition?.id === 'eyedropper')
        editor.selectTool(brushTool);
    },
  });
}

export const sketchStudio = {
  id: 'sketch',
  label: 'Sketch',
  icon: 'draw',
  tools: [
    moveTool,
    brushTool,
    {
      id: 'eraser',
      label: 'Eraser',
      icon: 'eraser',
      FloatingControls: EraserControls,
      createTool: (editor) => ({
        ...createEraserTool(editor),
        drawOverlay: drawSymmetryAxes,
      }),
    },
    {
      id: 'smudge',
      label: 'Smudge',
      icon: 'blur',
      FloatingControls: SmudgeControls,
      createTool: createSmudgeTool,
    },
    {
      id: 'fill',
      label: 'Fill',
      icon: 'format-color-fill',
      acceptsFingerTap: true,
      FloatingControls: FillControls,
      createTool: createFillTool,
    },
    {
      id: 'eyedropper',
      label: 'Eyedropper',
      icon: 'eyedropper',
      acceptsFingerTap: true,
      createTool: createEyedropperTool,
    },
    {
      id: 'strokeLasso',
      label: 'Select strokes',
      icon: 'lasso',
      acceptsFingerTap: true,
      Options: LassoOptions,
      createTool: createLassoTool,
    },
  ],
  defaultTool: brushTool,
  panels: [
    {
      label: 'Drawing aids',
      icon: 'flip-horizontal',
      Component: DrawingAidsPanel,
    },
  ],
  getLayerMenuItems: getAlphaLockMenuItems,
  describeLayer: (layer) =>
    layer.params.isAlphaLocked ? 'Paint, alpha lock' : null,
};
