import {
  createFragment,
  createStory,
  getStoryRange,
  sliceParagraphs,
} from '../../document';
import {getTextEngine, runTaskWithin} from '../../render';
import {getLayoutRange} from '../../text';

/** Returns `story` with only the text of `frameIds`. If they are not laid out yet, all of the text stays. */
function sliceStory(context, story, frameIds) {
  const layouts = frameIds.map((id) =>
    runTaskWithin(getTextEngine(context).layOutFrame(id), Infinity),
  );
  if (!layouts.every(Boolean)) return story;
  const ranges = layouts.map(getLayoutRange).filter(Boolean);
  const includesOverset = frameIds.at(-1) === story.frameIds.at(-1);
  const paragraphs =
    ranges.length > 0
      ? sliceParagraphs(story, {
          start: ranges[0].start,
          end: (includesOverset ? getStoryRange(story) : ranges.at(-1)).end,
        })
      : [];
  return {...createStory({id: story.id, paragraphs}), frameIds};
}

/** Like createFragment, but frames that are copied out of a longer story take only the text that they show. */
export function createShownFragment(editor, layerIds) {
  const fragment = createFragment(editor.getDocument(), layerIds);
  const {stories} = fragment.resources;
  const copiedIds = new Set(fragment.layers.map(({id}) => id));
  stories.forEach((story) => {
    const frameIds = story.frameIds.filter((id) => copiedIds.has(id));
    if (frameIds.length < story.frameIds.length)
      stories.set(story.id, sliceStory(editor.context, story, frameIds));
  });
  return fragment;
}
