import {UserError, createId} from '../../runtime';
import {getBaseState} from '../drafts';
import {locatePage} from '../spreads';
import {getFrameStory, getParagraphs, getStoryText} from '../stories';
import {createParagraph, createStory} from '../text-schema';
import {discardImportedAppearance} from './text';

/** Adds `story` for text layers that the same command inserts. */
export function addStory(draft, {story, frameIds}) {
  draft.stories.set(story.id, {...story, frameIds});
}

export function updateTextFrame(draft, {layerId, ...params}) {
  discardImportedAppearance(draft, {storyId: getFrameStory(draft, layerId).id});
  Object.assign(draft.layers.get(layerId).params, params);
}

/** Takes text layers that are being deleted out of their stories. A story goes with its last frame. */
export function detachTextFrames(draft, {layerIds}) {
  const {layers, stories} = getBaseState(draft);
  const detachedIds = new Set(
    layerIds.filter((id) => layers.get(id).type === 'text'),
  );
  new Set([...detachedIds].map((id) => layers.get(id).params.storyId)).forEach(
    (storyId) => {
      const frameIds = stories
        .get(storyId)
        .frameIds.filter((id) => !detachedIds.has(id));
      if (frameIds.length > 0) draft.stories.get(storyId).frameIds = frameIds;
      else draft.stories.delete(storyId);
    },
  );
}

/** Returns whether text can flow through a layer and on to another frame. */
export function isLinkableFrame({type, params}) {
  return type === 'text' && params.sizing === 'fixed' && !params.path;
}

function assertLinkable(document, frames) {
  if (!frames.every(isLinkableFrame))
    throw new UserError('Only text frames with a fixed size can be linked.');
  if (frames[0].params.storyId === frames[1].params.storyId)
    throw new UserError('These frames are already linked.');
  const [first, second] = frames.map(
    ({pageId}) => locatePage(document, pageId).spread,
  );
  if ((first.isMaster || second.isMaster) && first !== second)
    throw new UserError(
      'A frame on a master page can only be linked within that master.',
    );
}

/** Continues the story of `sourceId` in the frames of `targetId`. Their text is added to its end. */
export function linkTextFrames(draft, {sourceId, targetId}) {
  const document = getBaseState(draft);
  assertLinkable(
    document,
    [sourceId, targetId].map((id) => document.layers.get(id)),
  );
  const source = getFrameStory(document, sourceId);
  const target = getFrameStory(document, targetId);
  [source, target].forEach(({id}) =>
    discardImportedAppearance(draft, {storyId: id}),
  );
  const story = draft.stories.get(source.id);
  if (getStoryText(target) !== '') {
    const lastOrder = getParagraphs(source).at(-1).order;
    getParagraphs(target).forEach((paragraph, index) => {
      // A duplicated story has the paragraph ids of its original.
      const id = createId();
      story.paragraphs.set(id, {
        ...paragraph,
        id,
        order: lastOrder + 1 + index,
      });
    });
  }
  const index = source.frameIds.indexOf(sourceId) + 1;
  story.frameIds = [
    ...source.frameIds.slice(0, index),
    ...target.frameIds,
    ...source.frameIds.slice(index),
  ];
  target.frameIds.forEach((id) => {
    draft.layers.get(id).params.storyId = source.id;
  });
  draft.stories.delete(target.id);
}

/** Ends a story at `frameId`. It keeps all of its text, and the frames after it become empty. */
export function unlinkTextFrame(draft, {frameId}) {
  const source = getFrameStory(draft, frameId);
  const index = source.frameIds.indexOf(frameId) + 1;
  const frameIds = source.frameIds.slice(index);
  if (frameIds.length === 0) return;
  const {styleId, format} = getParagraphs(source).at(-1);
  const story = createStory({paragraphs: [createParagraph({styleId, format})]});
  addStory(draft, {story, frameIds});
  draft.stories.get(source.id).frameIds = source.frameIds.slice(0, index);
  frameIds.forEach((id) => {
    draft.layers.get(id).params.storyId = story.id;
  });
}
