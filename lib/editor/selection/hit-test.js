import {
  getAncestorIds,
  getChildIds,
  getSiblingIds,
  isContainerLayer,
} from '../../document';
import {containsBounds, hasOverlap} from '../../geometry';
import {getSpreadFrame, hitTestSpread} from '../../render';

const HIT_TOLERANCES = {touch: 10, pen: 5, mouse: 3};

/** Returns the topmost visible, unlocked layer under a ToolEvent, or null. It is never a group. */
export function findLayerAt(editor, event) {
  return hitTestSpread(editor.context, event.spread, {
    point: event,
    tolerance: HIT_TOLERANCES[event.pointerType] / event.zoom,
    scale: editor.renderer.tileScale,
  });
}

/**
 * Returns the id of what a tap on `layer` selects: its outermost group, unless the selection is
 * already inside that group. With `entersSelection`, a selected group gives way to its child.
 */
export function getSelectableId(editor, layer, {entersSelection = false} = {}) {
  const document = editor.getDocument();
  const {selectedLayerIds} = editor.store.getState();
  const enteredIds = new Set(
    selectedLayerIds.flatMap((id) => [
      ...getAncestorIds(document, id),
      entersSelection && id,
    ]),
  );
  return (
    getAncestorIds(document, layer.id)
      .reverse()
      .find(
        (id) =>
          !enteredIds.has(id) && !isContainerLayer(document.layers.get(id)),
      ) ?? layer.id
  );
}

/** Returns the top-level layers that a marquee touches, except a background that surrounds it. */
export function findLayersInMarquee(editor, pageId, marqueeBounds) {
  const document = editor.getDocument();
  const listMemberIds = (id) => {
    const layer = document.layers.get(id);
    return isContainerLayer(layer) && layer.visible && !layer.locked
      ? getChildIds(document, id)
      : [id];
  };
  return getSiblingIds(document, {pageId})
    .flatMap(listMemberIds)
    .filter((id) => {
      const {visible, locked} = document.layers.get(id);
      const frame = visible && !locked && getSpreadFrame(editor.context, id);
      return (
        frame &&
        hasOverlap(frame, marqueeBounds) &&
        !containsBounds(frame, marqueeBounds)
      );
    });
}
