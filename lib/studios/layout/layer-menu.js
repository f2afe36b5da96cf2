import {
  createImageFrameLayer,
  deleteLayers,
  getChildIds,
  isLayerLocked,
  isLinkableFrame,
  updateLayer,
} from '../../document';
import {
  addPathTextLayer,
  convertToOutlines,
  editTextLayer,
} from '../../editor/text';
import {getSubpathsBounds, toRect} from '../../geometry';
import {getVectorSubpaths} from '../../render';
import {imageFrameTool} from './image-frames/image-frame-tool';
import {linkTool} from './linking/link-tool';

function startTool(editor, toolDefinition) {
  editor.closePanel();
  editor.selectTool(toolDefinition);
}

function typeOnPath(editor, layer) {
  const frameId = addPathTextLayer(editor, layer);
  if (frameId) editTextLayer(editor, frameId);
}

function convertToImageFrame(editor, layer) {
  const subpaths = getVectorSubpaths(layer, editor.context).map((subpath) => ({
    ...subpath,
    isClosed: true,
  }));
  const {width, height} = toRect(getSubpathsBounds(subpaths) ?? {});
  if (!(width * height > 0)) {
    editor.showMessage('This shape has no area to hold an image.');
    return;
  }
  const {fill, stroke, fillRule} = layer.params;
  const {type, params, payload} = createImageFrameLayer({
    subpaths,
    fill,
    stroke,
    fillRule,
  });
  editor.execute('Convert to image frame', (draft) => {
    deleteLayers(draft, {layerIds: getChildIds(draft, layer.id)});
    updateLayer(draft, {layerId: layer.id, type, params, payload});
  });
  startTool(editor, imageFrameTool);
}

export function getLayerMenuItems(editor, layers) {
  const [layer] = layers;
  const document = editor.getDocument();
  if (layers.length !== 1 || isLayerLocked(document, layer.id)) return [];
  if (layer.type === 'text') {
    return [
      {
        label: 'Edit text',
        icon: 'cursor-text',
        onPress: () => editTextLayer(editor, layer.id),
      },
      isLinkableFrame(layer) && {
        label: 'Link frames',
        icon: linkTool.icon,
        onPress: () => startTool(editor, linkTool),
      },
      {
        label: 'Convert to outlines',
        icon: 'vector-curve',
        onPress: () =>
          convertToOutlines(editor, layer.id).catch((error) =>
            editor.showError(error),
          ),
      },
    ];
  }
  const isOperand = document.layers.get(layer.parentId)?.type === 'vector';
  return layer.type === 'vector' && !layer.maskSettings && !isOperand
    ? [
        {
          label: 'Type on path',
          icon: 'format-text-rotation-angle-up',
          onPress: () => typeOnPath(editor, layer),
        },
        {
          label: 'Convert to image frame',
          icon: imageFrameTool.icon,
          onPress: () => convertToImageFrame(editor, layer),
        },
      ]
    : [];
}
