import {
  addStory,
  createParagraph,
  createStory,
  createTextLayer,
  deleteLayers,
  deriveTextLayerName,
  getContainerMatrix,
  getFrameStory,
  getLayerMatrix,
  getParagraphs,
  updateLayer,
} from '../../document';
import {
  convertToPixels,
  getMatrixScale,
  invertMatrix,
  multiplyMatrices,
  transformSubpaths,
  IDENTITY_MATRIX,
} from '../../geometry';
import {getVectorSubpaths} from '../../render';
import {getLeftmostOffset} from '../../text';

const BODY_SIZE_PT = 12;
// In a document for the screen, this many lines of body text fit the short side of the page.
const SCREEN_LINE_COUNT = 36;
const HEADLINE_SCALE = 3;

export function getBodyFontSize({unit, dpi, width, height}) {
  return unit === 'px'
    ? Math.max(
        BODY_SIZE_PT,
        Math.round(Math.min(width, height) / SCREEN_LINE_COUNT),
      )
    : convertToPixels(BODY_SIZE_PT, 'pt', dpi);
}

/** Adds and selects `layer`, whose transform maps to the spread. Returns whether it was added. */
export function addSpreadLayer(editor, action, layer, ...recipes) {
  const containerMatrix = getContainerMatrix(
    editor.getDocument(),
    editor.getInsertionPosition(),
  );
  return editor.addLayer(
    action,
    {
      ...layer,
      transform: multiplyMatrices(
        invertMatrix(containerMatrix),
        layer.transform,
      ),
    },
    ...recipes,
  );
}

/** Adds a text layer with an empty story. `fields` are those of createTextLayer. Returns its id, or null. */
export function addTextLayer(editor, fields, createRecipes = () => []) {
  const bodySize = getBodyFontSize(editor.getDocument());
  const fontSize =
    fields.sizing === 'auto' ? HEADLINE_SCALE * bodySize : bodySize;
  const story = createStory({
    paragraphs: [createParagraph({format: {fontSize}})],
  });
  const layer = createTextLayer({
    name: deriveTextLayerName(''),
    storyId: story.id,
    columnGutter: bodySize,
    ...fields,
  });
  const isAdded = addSpreadLayer(
    editor,
    'Add text',
    layer,
    (draft) => addStory(draft, {story, frameIds: [layer.id]}),
    ...createRecipes(layer.id),
  );
  return isAdded ? layer.id : null;
}

/** Adds empty text along the first subpath of a vector layer, which stays as it is. */
export function addPathTextLayer(editor, layer) {
  const subpath = transformSubpaths(
    getLayerMatrix(editor.getDocument(), layer.id),
    getVectorSubpaths(layer, editor.context),
  ).find(({nodes}) => nodes.length > 1);
  if (!subpath) {
    editor.showMessage('This shape has no outline to type on.');
    return null;
  }
  return addTextLayer(editor, {
    sizing: 'auto',
    path: {
      subpath,
      startOffset: subpath.isClosed ? getLeftmostOffset(subpath) : 0,
    },
    transform: IDENTITY_MATRIX,
  });
}

/** Returns the factor by which a layer's transform enlarges its text. */
export function getTextScale(document, frameId) {
  return getMatrixScale(getLayerMatrix(document, frameId));
}

export function deriveFrameName(document, frameId) {
  return deriveTextLayerName(
    getParagraphs(getFrameStory(document, frameId))[0].text,
  );
}

/**
 * Removes a headline that was left empty, or renames a layer whose name is the `derivedName` of its
 * earlier text. If the undo step `typingEntry` of this editing still stands, the change joins it.
 */
export function finishTypedLayer(editor, layerId, {typingEntry, derivedName}) {
  const {history} = editor;
  const {name, params} = history.document.layers.get(layerId);
  const paragraphs = getParagraphs(getFrameStory(history.document, layerId));
  const text = paragraphs[0].text.trim();
  const lastEntry = history.undoEntries.at(-1);
  const followsTyping =
    history.undoEntries.includes(typingEntry) &&
    history.redoEntries.length === 0;
  if (params.sizing === 'auto' && paragraphs.length === 1 && text === '') {
    editor.execute('Delete', (draft) =>
      deleteLayers(draft, {layerIds: [layerId]}),
    );
  } else if (followsTyping && name === derivedName && text !== '') {
    editor.execute('Rename', (draft) =>
      updateLayer(draft, {layerId, name: deriveTextLayerName(text)}),
    );
  }
  if (followsTyping && history.undoEntries.at(-1) !== lastEntry)
    history.mergeLastEntry();
}
