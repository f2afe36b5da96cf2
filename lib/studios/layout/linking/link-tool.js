import {
  getFrameStory,
  getLayerMatrix,
  isLinkableFrame,
  linkTextFrames,
  locatePage,
} from '../../../document';
import {
  createDragTool,
  drawHandles,
  drawPolyline,
  findLayerAt,
} from '../../../editor';
import {addTextLayer, startFrameDrag} from '../../../editor/text';
import {
  createBounds,
  getBoundsCorners,
  multiplyMatrices,
  transformPoint,
} from '../../../geometry';
import LinkOptions from './LinkOptions';
import {createLinkStore, getLinkSource} from './link-store';

// The links of this many frames on either side of the source are drawn.
const DRAWN_LINK_COUNT = 8;

function getScreenCorners(editor, frameId) {
  const document = editor.getDocument();
  const {pageId, params} = document.layers.get(frameId);
  const matrix = multiplyMatrices(
    editor.viewport.getSpreadMatrix(locatePage(document, pageId).spread),
    getLayerMatrix(document, frameId),
  );
  return getBoundsCorners(createBounds(0, 0, params.width, params.height)).map(
    (corner) => transformPoint(matrix, corner),
  );
}

function drawLinks(canvas, {editor, Skia}) {
  const source = getLinkSource(editor);
  if (!source) return;
  const {frameIds} = getFrameStory(editor.getDocument(), source.id);
  const sourceIndex = frameIds.indexOf(source.id);
  const frames = frameIds
    .slice(
      Math.max(0, sourceIndex - DRAWN_LINK_COUNT),
      sourceIndex + DRAWN_LINK_COUNT + 1,
    )
    .map((id) => getScreenCorners(editor, id));
  drawPolyline(Skia, canvas, getScreenCorners(editor, source.id), {
    isClosed: true,
    width: 2,
  });
  frames.slice(1).forEach(([topLeft], index) => {
    const link = [frames[index][2], topLeft];
    drawPolyline(Skia, canvas, link, {isDashed: true, width: 1.5});
    drawHandles(Skia, canvas, link, {isSelected: true, radius: 3});
  });
}

function createLinkTool(editor) {
  function setSource(sourceId) {
    editor.getResource(createLinkStore).setState({sourceId});
    editor.selectLayers(sourceId ? [sourceId] : []);
  }

  function createLinkRecipes(targetId) {
    const source = getLinkSource(editor);
    return source
      ? [(draft) => linkTextFrames(draft, {sourceId: source.id, targetId})]
      : [];
  }

  function handleTap(event) {
    const layer = findLayerAt(editor, event);
    if (layer?.type !== 'text') {
      setSource(null);
    } else if (!isLinkableFrame(layer)) {
      editor.showMessage('Only text frames with a fixed size can be linked.');
    } else if (
      layer.params.storyId === getLinkSource(editor)?.params.storyId ||
      editor.execute('Link frames', ...createLinkRecipes(layer.id))
    ) {
      setSource(layer.id);
    }
  }

  function addLinkedFrame(fields) {
    const frameId = addTextLayer(editor, fields, createLinkRecipes);
    if (frameId) setSource(frameId);
  }

  setSource(editor.getSelectedLayers().find(isLinkableFrame)?.id ?? null);
  return createDragTool(editor, {
    onTap: handleTap,
    startDrag: (event) => startFrameDrag(editor, event, addLinkedFrame),
    drawOverlay: drawLinks,
  });
}

export const linkTool = {
  id: 'link',
  label: 'Link frames',
  icon: 'link-variant',
  acceptsFingerTap: true,
  Options: LinkOptions,
  createTool: createLinkTool,
};
