import CropControls from './crop/CropControls';
import CropOptions from './crop/CropOptions';
import {createCropTool} from './crop/crop-tool';
import MaskControls from './masks/MaskControls';
import MaskOptions from './masks/MaskOptions';
import {drawMaskOverlay} from './masks/mask-overlay';
import {MASK_METHODS} from './masks/mask-tools';
import {createMethodTool} from './method-tool';
import RetouchControls from './retouch/RetouchControls';
import RetouchOptions from './retouch/RetouchOptions';
import {RETOUCH_METHODS} from './retouch/retouch-tools';
import SelectionControls from './selection/SelectionControls';
import SelectionOptions from './selection/SelectionOptions';
import {SELECTION_METHODS} from './selection/selection-tools';

function createMaskTool(editor) {
  const tool = createMethodTool('maskMethod', MASK_METHODS)(editor);
  return {
    ...tool,
    drawOverlay(canvas, view) {
      drawMaskOverlay(canvas, view);
      tool.drawOverlay?.(canvas, view);
    },
  };
}

export const PHOTO_TOOLS = [
  {
    id: 'crop',
    label: 'Crop',
    icon: 'crop',
    Options: CropOptions,
    FloatingControls: CropControls,
    createTool: createCropTool,
  },
  {
    id: 'select',
    label: 'Select',
    icon: 'select',
    acceptsFingerTap: true,
    Options: SelectionOptions,
    FloatingControls: SelectionControls,
    createTool: createMethodTool('selectionMethod', SELECTION_METHODS),
  },
  {
    id: 'retouch',
    label: 'Retouch',
    icon: 'bandage',
    Options: RetouchOptions,
    FloatingControls: RetouchControls,
    createTool: createMethodTool('retouchMethod', RETOUCH_METHODS),
  },
  {
    id: 'mask',
    label: 'Edit mask',
    icon: 'circle-box',
    Options: MaskOptions,
    FloatingControls: MaskControls,
    createTool: createMaskTool,
  },
];
