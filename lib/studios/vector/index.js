import {resizeVectorLayer} from '../../document';
import {moveTool, shapeTool} from '../../editor';
import {textTool} from '../../editor/text';
import {SHAPES} from '../../geometry';
import CombinePanel from './actions/CombinePanel';
import {getConversionActions} from './actions/action-list';
import {describeVectorLayer} from './describe-layer';
import {findOperandAt} from './edited-path';
import {gradientTool} from './gradient-tool';
import {nodeTool} from './node-tool';
import {penTool, pencilTool} from './pen-tools';
import ShapeSection from './properties/ShapeSection';
import StyleButton from './properties/StyleButton';
import StyleSections from './properties/StyleSections';

const SKETCH_DISPLAY_OPACITY = 0.35;

const TOOLS = [
  moveTool,
  nodeTool,
  penTool,
  pencilTool,
  shapeTool,
  gradientTool,
].map((tool) => ({
  ...tool,
  FloatingControls: StyleButton,
}));

/** A pixel layer with a base image is a photo or rasterized artwork. */
function isSketchLayer({type, params, maskSettings}) {
  return type === 'pixel' && !params.baseAssetId && !maskSettings;
}

/** A mask or an operand would not follow a change of the outline, so such a layer scales its transform. */
function resizeLayer(draft, {layer, scaleX, scaleY}) {
  const isResizable =
    layer.type === 'vector' && layer.params.kind !== 'boolean' && !layer.maskId;
  if (isResizable)
    resizeVectorLayer(draft, {layerId: layer.id, scaleX, scaleY});
  return isResizable;
}

/** Selects an operand of a live boolean, or opens a path in the Node tool. */
function handleLayerDoubleTap(editor, layer, event) {
  if (layer.type !== 'vector') return false;
  if (layer.params.kind === 'boolean') {
    editor.selectLayers([findOperandAt(editor, layer, event).id]);
  } else {
    editor.selectStudio('vector');
    editor.selectTool(TOOLS.find(({id}) => id === nodeTool.id));
  }
  return true;
}

export const vectorStudio = {
  id: 'vector',
  label: 'Vector',
  icon: 'vector-curve',
  tools: [...TOOLS, textTool],
  panels: [
    {
      label: 'Combine and convert',
      icon: 'vector-union',
      Component: CombinePanel,
    },
  ],
  propertySections: [
    {
      id: 'shape',
      appliesTo: (layers) =>
        layers.every(
          ({type, params}) =>
            type === 'vector' &&
            params.kind in SHAPES &&
            params.kind === layers[0].params.kind,
        ),
      Component: ShapeSection,
    },
    {
      id: 'fill-and-stroke',
      appliesTo: (layers) => layers.some(({type}) => type === 'vector'),
      Component: StyleSections,
    },
  ],
  getDisplayOpacity: (layer) =>
    isSketchLayer(layer) ? SKETCH_DISPLAY_OPACITY : 1,
  getLayerMenuItems: (editor) =>
    getConversionActions(editor).filter(({disabled}) => !disabled),
  describeLayer: describeVectorLayer,
  onLayerDoubleTap: handleLayerDoubleTap,
  resizeLayer,
};
