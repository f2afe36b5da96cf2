import {isRawLayer} from '../../document';
import {moveTool} from '../../editor';
import {textTool} from '../../editor/text';
import AdjustmentSection from './adjustments/AdjustmentSection';
import AdjustmentsPanel from './adjustments/AdjustmentsPanel';
import DevelopButton from './develop/DevelopButton';
import {PHOTO_TOOLS} from './photo-tools';
import SelectionBar from './selection/SelectionBar';
import {drawSelectionOutline} from './selection/selection-overlay';

export const photoStudio = {
  id: 'photo',
  label: 'Photo',
  icon: 'image-outline',
  tools: [moveTool, ...PHOTO_TOOLS, textTool],
  drawOverlay: drawSelectionOutline,
  CanvasOverlay: DevelopButton,
  SharedCanvasOverlay: SelectionBar,
  describeLayer: (layer) => (isRawLayer(layer) ? 'RAW photo' : null),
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
