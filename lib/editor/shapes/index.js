import ShapeOptions from './ShapeOptions';
import {createShapeTool} from './shape-tool';

export {default as DrawingToggle} from './DrawingToggle';
export {default as ShapeFields} from './ShapeFields';
export * from './drawing-options';
export * from './node-snapper';

export const shapeTool = {
  id: 'shape',
  label: 'Shapes',
  icon: 'shape-outline',
  acceptsFingerTap: true,
  Options: ShapeOptions,
  createTool: createShapeTool,
};
