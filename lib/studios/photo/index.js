import {moveTool} from '../../editor';
import {textTool} from '../../editor/text';
import AdjustmentSection from './AdjustmentSection';
import AdjustmentsPanel from './AdjustmentsPanel';

export const photoStudio = {
  id: 'photo',
  label: 'Photo',
  icon: 'image-outline',
  tools: [moveTool, textTool],
  panels: [
    {
      label: 'Adjustments',
      icon: 'contrast-circle',
      Component: AdjustmentsPanel,
    },
  ],
  propertySections: [
    {
      id: 'adjustment',
      appliesTo: (layers) =>
        layers.length === 1 && layers[0].type === 'adjustment',
      Component: AdjustmentSection,
    },
  ],
};
