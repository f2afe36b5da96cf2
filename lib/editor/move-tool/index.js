import MoveOptions from './MoveOptions';
import {createMoveTool} from './move-tool';

export * from './box-handles';

export const moveTool = {
  id: 'move',
  label: 'Move',
  icon: 'cursor-default-outline',
  acceptsFingerTap: true,
  Options: MoveOptions,
  createTool: createMoveTool,
};
