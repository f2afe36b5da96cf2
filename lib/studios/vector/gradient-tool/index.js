import GradientOptions from './GradientOptions';
import {createGradientTool} from './gradient-tool';

export {createGradientToolStore} from './gradient-tool';

export const gradientTool = {
  id: 'gradient',
  label: 'Gradient',
  icon: 'gradient-horizontal',
  acceptsFingerTap: true,
  Options: GradientOptions,
  createTool: createGradientTool,
};
