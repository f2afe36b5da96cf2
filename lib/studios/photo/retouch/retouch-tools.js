import {createSamplingTool, drawHandles} from '../../../editor';
import {transformPoint} from '../../../geometry';
import {getPhotoStore} from '../photo-store';
import {createPatchTool} from './patch-tool';
import {startClone, startHeal} from './retouch-gestures';

/** The first touch sets the source. The source then keeps its distance from every later stroke. */
function createSourcedTool(editor, startGesture) {
  const store = getPhotoStore(editor);
  const tool = createSamplingTool(editor, (event) => {
    const {retouchSource} = store.getState();
    if (retouchSource?.spreadId !== event.spread.id) {
      return {
        finishGesture: () =>
          store.setState({
            retouchSource: {
              spreadId: event.spread.id,
              point: {x: event.x, y: event.y},
              offset: null,
            },
          }),
      };
    }
    const offset = retouchSource.offset ?? {
      x: retouchSource.point.x - event.x,
      y: retouchSource.point.y - event.y,
    };
    store.setState({retouchSource: {...retouchSource, offset}});
    return startGesture(editor, event, offset);
  });
  let pointer = null;
  return {
    ...tool,
    onPointerMove(event, events) {
      pointer = event;
      tool.onPointerMove(event, events);
    },
    drawOverlay(canvas, {Skia, matrix, spread}) {
      const {spreadId, point, offset} = store.getState().retouchSource ?? {};
      if (spreadId !== spread.id) return;
      const position =
        offset && pointer
          ? {x: pointer.x + offset.x, y: pointer.y + offset.y}
          : point;
      drawHandles(Skia, canvas, [transformPoint(matrix, position)]);
    },
  };
}

export const RETOUCH_METHODS = [
  {
    value: 'spotHeal',
    label: 'Spot heal',
    icon: 'auto-fix',
    hint: 'Tap or brush over a blemish.',
    createTool: (editor) =>
      createSamplingTool(editor, (event) => startHeal(editor, event)),
  },
  {
    value: 'heal',
    label: 'Heal',
    icon: 'bandage',
    needsSource: true,
    createTool: (editor) => createSourcedTool(editor, startHeal),
  },
  {
    value: 'clone',
    label: 'Clone',
    icon: 'stamper',
    needsSource: true,
    createTool: (editor) => createSourcedTool(editor, startClone),
  },
  {
    value: 'patch',
    label: 'Patch',
    icon: 'selection-drag',
    hint: 'Circle an area, then drag it to a clean one.',
    createTool: createPatchTool,
  },
];
