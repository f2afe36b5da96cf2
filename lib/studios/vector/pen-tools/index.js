import PenOptions from './PenOptions';
import PencilOptions from './PencilOptions';
import {createPenTool} from './pen-tool';
import {createPencilTool} from './pencil-tool';

export const penTool = {
  id: 'pen',
  label: 'Pen',
  icon: 'fountain-pen-tip',
  Options: PenOptions,
  createTool: createPenTool,
};

export const pencilTool = {
  id: 'pencil',
  label: 'Pencil',
  icon: 'draw',
  Options: PencilOptions,
  createTool: createPencilTool,
};
