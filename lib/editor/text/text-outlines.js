import {
  createPathLayer,
  detachTextFrames,
  getFrameStory,
  getParagraphIndex,
  getParagraphs,
  insertLayers,
  replaceText,
  updateLayer,
} from '../../document';
import {getTextEngine, loadFrameGlyphRuns} from '../../render';
import {UserError, runTask} from '../../runtime';
import {getGlyphRunFill, getGlyphRunSubpaths, getLayoutRange} from '../../text';
import {getTextSession} from './text-session';

/** A task that returns one path layer for each stretch of glyphs with the same fill and stroke. */
function* createOutlineLayers(context, layer) {
  const parts = [];
  for (const run of yield* loadFrameGlyphRuns(context, layer)) {
    const style = {fill: getGlyphRunFill(run), stroke: run.stroke};
    if (JSON.stringify(parts.at(-1)?.style) !== JSON.stringify(style))
      parts.push({style, outlines: []});
    parts.at(-1).outlines.push(getGlyphRunSubpaths(run));
    yield;
  }
  return parts
    .map(({style, outlines}) =>
      createPathLayer({...style, subpaths: outlines.flat()}),
    )
    .filter(({payload}) => payload.subpaths.length > 0);
}

/** Removes the text that a linked frame shows, so that it does not appear again in the next one. */
function removeShownText(draft, story, layout) {
  const {start, end} = getLayoutRange(layout);
  const index = getParagraphIndex(story, end.paragraphId);
  const [last, next] = getParagraphs(story).slice(index, index + 2);
  const endsParagraph = next && end.offset === last.text.length;
  replaceText(draft, {
    storyId: story.id,
    range: {start, end},
    text: start.offset > 0 && !endsParagraph ? '\n' : '',
  });
  if (endsParagraph && start.offset === 0)
    draft.stories.get(story.id).paragraphs.delete(start.paragraphId);
}

/** Turns a text layer into a path, or a group of paths. It keeps its masks, effects and position. */
export async function convertToOutlines(editor, layerId) {
  getTextSession(editor).endEditing();
  const {context} = editor;
  const document = editor.getDocument();
  const layer = document.layers.get(layerId);
  const outlines = layer
    ? await runTask(createOutlineLayers(context, layer))
    : [];
  if (outlines.length === 0)
    throw new UserError('This frame shows no text to convert.');
  const story = getFrameStory(document, layerId);
  const layout =
    story.frameIds.length > 1 &&
    (await runTask(getTextEngine(context).layOutFrame(layerId)));
  if (editor.getDocument() !== document)
    throw new UserError('The document changed meanwhile. Please try again.');
  editor.execute(
    'Convert to outlines',
    (draft) => layout && removeShownText(draft, story, layout),
    (draft) => {
      detachTextFrames(draft, {layerIds: [layerId]});
      const [{params, payload}] = outlines;
      if (outlines.length === 1) {
        updateLayer(draft, {layerId, type: 'vector', params, payload});
      } else {
        updateLayer(draft, {layerId, type: 'group', params: {}, payload: null});
        insertLayers(draft, {
          layers: outlines,
          position: {pageId: layer.pageId, parentId: layerId},
        });
      }
    },
  );
}
