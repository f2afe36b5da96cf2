import MoveOptions from './MoveOptions';
import {createMoveTool} from './move-tool';

export * from './box-handles';
export * from './transform-gestures';

export const moveTool = {
  id: 'move',
  label: 'Move',
  icon: 'cursor-default-outline',
  acceptsFingerTap: true,
  Options: MoveOptions,
  createTool: createMoveTool,
};
