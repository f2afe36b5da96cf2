import {createStrokeTool, moveTool} from '../../editor';
import BrushControls from './BrushControls';
import {createSketchStore} from './sketch-store';

const brushTool = {
  id: 'brush',
  label: 'Brush',
  icon: 'brush',
  FloatingControls: BrushControls,
  createTool: (editor) =>
    createStrokeTool(
      editor,
      editor.app.getResource(createSketchStore).getState,
    ),
};

export const sketchStudio = {
  id: 'sketch',
  label: 'Sketch',
  icon: 'draw',
  tools: [moveTool, brushTool],
  defaultTool: brushTool,
};
