import {getPageAtPoint, getSpreadBounds, locatePage} from '../../../document';
import {createSnapper} from '../../../editor';
import {
  containsPoint,
  getBoundsCenter,
  invertMatrix,
  transformPoint,
} from '../../../geometry';
import {createId} from '../../../runtime';
import {RULER_THICKNESS, createGuideStore} from './guide-store';

export function setGuide(editor, guide) {
  editor.execute(
    editor.getDocument().guides.has(guide.id) ? 'Move guide' : 'Add guide',
    (draft) => draft.guides.set(guide.id, guide),
  );
  editor.getResource(createGuideStore).setState({selectedGuideId: guide.id});
}

export function deleteGuides(editor, guideIds) {
  editor.execute('Delete guides', (draft) =>
    guideIds.forEach((id) => draft.guides.delete(id)),
  );
}

export function addCenterGuide(editor, axis) {
  const {page} = locatePage(
    editor.getDocument(),
    editor.store.getState().activePageId,
  );
  setGuide(editor, {
    id: createId(),
    pageId: page.id,
    axis,
    position: (axis === 'x' ? page.width : page.height) / 2,
  });
}

/**
 * Returns the drag of the guide `id`, or of a new guide, on the active spread. Its events need only a
 * `screenPoint`. A guide that is dropped on a ruler or off the spread is deleted.
 */
export function startGuideDrag(editor, {id = createId(), axis}) {
  const store = editor.getResource(createGuideStore);
  const spread = editor.getActiveSpread();
  const bounds = getSpreadBounds(spread);
  const snapper = createSnapper(editor);
  const getPoint = ({screenPoint}) =>
    snapper.snapPoint(
      transformPoint(
        invertMatrix(editor.viewport.getSpreadMatrix(spread)),
        screenPoint,
      ),
      [axis],
    );

  function createGuide(point) {
    const {page, x} = getPageAtPoint(spread, point);
    return {
      id,
      pageId: page.id,
      axis,
      position: axis === 'x' ? point.x - x : point.y,
    };
  }

  function showGuide(draggedGuide) {
    store.setState({draggedGuide});
    editor.requestFrame();
  }

  return {
    update: (event) => showGuide(createGuide(getPoint(event))),
    finish(event) {
      const point = getPoint(event);
      showGuide(null);
      const isOnSpread = containsPoint(bounds, {
        ...getBoundsCenter(bounds),
        [axis]: point[axis],
      });
      if (isOnSpread && event.screenPoint[axis] > RULER_THICKNESS)
        setGuide(editor, createGuide(point));
      else deleteGuides(editor, [id]);
    },
    cancel: () => showGuide(null),
  };
}
