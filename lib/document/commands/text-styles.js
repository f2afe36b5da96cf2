import {getBaseState} from '../drafts';

// `collection` is 'paragraphStyles' or 'characterStyles'.

export function addTextStyle(draft, {collection, style}) {
  draft[collection].set(style.id, style);
}

/** `format` is merged into the style's own properties. `fields` can hold `name` and `basedOnId`. */
export function updateTextStyle(
  draft,
  {collection, styleId, format, ...fields},
) {
  const style = draft[collection].get(styleId);
  Object.assign(style, fields);
  Object.assign(style.format, format);
}

/** Deletes a style. Its uses take its parent style and its properties, so they look the same. */
export function deleteTextStyle(draft, {collection, styleId}) {
  const document = getBaseState(draft);
  const {basedOnId, format} = document[collection].get(styleId);
  const isUse = (owner) => owner.styleId === styleId;
  const detachStyle = (owner) =>
    isUse(owner)
      ? {...owner, styleId: basedOnId, format: {...format, ...owner.format}}
      : owner;
  document[collection].forEach((style) => {
    if (style.basedOnId === styleId)
      draft[collection].set(style.id, {
        ...style,
        basedOnId,
        format: {...format, ...style.format},
      });
  });
  document.stories.forEach((story) =>
    story.paragraphs.forEach((paragraph) => {
      if (isUse(paragraph) || paragraph.runs.some(isUse)) {
        draft.stories.get(story.id).paragraphs.set(paragraph.id, {
          ...detachStyle(paragraph),
          runs: paragraph.runs.map(detachStyle),
        });
      }
    }),
  );
  draft[collection].delete(styleId);
}
