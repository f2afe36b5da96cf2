import NodeOptions from './NodeOptions';
import {createNodeTool} from './node-tool';

export const nodeTool = {
  id: 'node',
  label: 'Node',
  icon: 'vector-bezier',
  acceptsFingerTap: true,
  Options: NodeOptions,
  createTool: createNodeTool,
};
