import {
  getFrameStory,
  getEffectivePpi,
  getPageLabel,
  isImageFrame,
  locatePage,
  resizeImageFrame,
  updateTextFrame,
} from '../../document';
import {moveTool, shapeTool} from '../../editor';
import {
  MissingFontsPanel,
  TextControls,
  editTextLayer,
  textTool,
} from '../../editor/text';
import FindPanel from './FindPanel';
import WrapSection from './WrapSection';
import Rulers from './guides/Rulers';
import {guideTool} from './guides/guide-tool';
import ImageFrameSection from './image-frames/ImageFrameSection';
import {imageFrameTool} from './image-frames/image-frame-tool';
import {getLayerMenuItems} from './layer-menu';
import {drawLayoutOverlay} from './layout-overlay';
import {linkTool} from './linking/link-tool';
import PageStrip from './pages/PageStrip';
import PagesPanel from './pages/PagesPanel';

function describeLayer(layer, editor) {
  const document = editor.getDocument();
  if (!document.layers.has(layer.id)) return null;
  if (isImageFrame(layer)) {
    return layer.params.assetId
      ? `Image, ${Math.round(getEffectivePpi(document, layer.id))} ppi`
      : 'Empty image frame';
  }
  const frameIds =
    (layer.type === 'text' && getFrameStory(document, layer.id)?.frameIds) ||
    [];
  const nextFrame = document.layers.get(
    frameIds[frameIds.indexOf(layer.id) + 1],
  );
  return nextFrame
    ? `Text, continues on page ${getPageLabel(document, locatePage(document, nextFrame.pageId).pageIndex)}`
    : null;
}

/** A frame changes its size and keeps that of its text. Headlines and text on a path are scaled. */
function resizeLayer(draft, {layer, scaleX, scaleY}) {
  const {id: layerId, type, params} = layer;
  const isTextFrame =
    type === 'text' && params.sizing !== 'auto' && !params.path;
  if (isTextFrame)
    updateTextFrame(draft, {
      layerId,
      width: params.width * scaleX,
      height: params.height * scaleY,
    });
  else if (isImageFrame(layer))
    resizeImageFrame(draft, {layerId, scaleX, scaleY});
  return isTextFrame || isImageFrame(layer);
}

function handleLayerDoubleTap(editor, layer, event) {
  if (layer.type === 'text') editTextLayer(editor, layer.id, event);
  else if (isImageFrame(layer)) editor.selectTool(imageFrameTool);
  return layer.type === 'text' || isImageFrame(layer);
}

export const layoutStudio = {
  id: 'layout',
  label: 'Layout',
  icon: 'book-open-outline',
  tools: [moveTool, textTool, imageFrameTool, shapeTool, linkTool, guideTool],
  panels: [
    {
      label: 'Pages',
      icon: 'book-open-page-variant-outline',
      Component: PagesPanel,
    },
  ],
  propertySections: [
    {
      id: 'text',
      appliesTo: (layers) => layers.every(({type}) => type === 'text'),
      Component: TextControls,
    },
    {
      id: 'imageFrame',
      appliesTo: (layers) => layers.length === 1 && isImageFrame(layers[0]),
      Component: ImageFrameSection,
    },
    {
      id: 'textWrap',
      appliesTo: (layers) =>
        layers.every(
          ({type, maskSettings}) => type !== 'adjustment' && !maskSettings,
        ),
      Component: WrapSection,
    },
  ],
  Footer: PageStrip,
  CanvasOverlay: Rulers,
  getMenuItems: (editor) =>
    editor.getDocument().stories.size === 0
      ? []
      : [
          {
            label: 'Find and replace',
            icon: 'find-replace',
            onPress: () => editor.openPanel(FindPanel),
          },
          {
            label: 'Missing fonts',
            icon: 'format-font',
            onPress: () => editor.openPanel(MissingFontsPanel),
          },
        ],
  getLayerMenuItems,
  describeLayer,
  resizeLayer,
  onLayerDoubleTap: handleLayerDoubleTap,
  drawOverlay: drawLayoutOverlay,
};
