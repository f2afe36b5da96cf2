import {getPageAtPoint} from '../../document';
import {
  createToneCurve,
  getMatrixScale,
  invertMatrix,
  toDegrees,
  transformPoint,
} from '../../geometry';
import {PointerInput} from './pointer-input';

/**
 * A PointerSample whose `x` and `y` are in the coordinates of the spread where the gesture began.
 * `pageId` is the page under it, `screenPoint` its position in points, and `zoom` the number of
 * points per document pixel.
 * @typedef {PointerSample & {spread: Spread, pageId: string, screenPoint: Point, zoom: number}} ToolEvent
 */

/** Connects the pointer state machine to the editor's tool, viewport and history. */
export function createEditorInput(editor) {
  const {settingsStore} = editor.app;
  let spread = null;

  function createToolEvents(samples) {
    const screenMatrix = editor.viewport.getSpreadMatrix(spread);
    const inverseMatrix = invertMatrix(screenMatrix);
    const zoom = getMatrixScale(screenMatrix);
    const {usesStylusPressure, pressureCurve} = settingsStore.getState();
    const mapPressure = createToneCurve(pressureCurve);
    const rotationDeg = toDegrees(Math.atan2(screenMatrix[1], screenMatrix[0]));
    return samples.map((sample) => {
      const point = transformPoint(inverseMatrix, sample);
      return {
        ...sample,
        ...point,
        pressure:
          usesStylusPressure && sample.pointerType === 'pen'
            ? mapPressure(sample.pressure)
            : 1,
        azimuthDeg: (sample.azimuthDeg - rotationDeg + 360) % 360,
        spread,
        pageId: getPageAtPoint(spread, point).page.id,
        screenPoint: {x: sample.x, y: sample.y},
        zoom,
      };
    });
  }

  function handleToolDown(sample) {
    spread = editor.viewport.findSpreadAt(sample);
    const [event] = createToolEvents([sample]);
    editor.setActivePage(event.pageId);
    editor.getActiveTool()?.onPointerDown?.(event);
  }

  function handleToolUp(sample) {
    editor.getActiveTool()?.onPointerUp?.(createToolEvents([sample])[0]);
  }

  function handleTap(fingerCount, sample) {
    if (
      fingerCount === 1 &&
      editor.store.getState().toolDefinition?.acceptsFingerTap
    ) {
      handleToolDown(sample);
      handleToolUp(sample);
    } else if (fingerCount === 2 || fingerCount === 3) {
      const entry = fingerCount === 2 ? editor.undo() : editor.redo();
      if (entry)
        editor.showMessage(
          `${fingerCount === 2 ? 'Undo' : 'Redo'}: ${entry.action}`,
        );
    }
  }

  return new PointerInput({
    canFingerDraw: () =>
      editor.store.getState().temporaryTool !== null ||
      (editor.tool !== null && settingsStore.getState().fingerDraws),
    onPenDown() {
      if (!settingsStore.getState().hasSeenStylus) {
        settingsStore.setState({hasSeenStylus: true, fingerDraws: false});
      }
    },
    onToolDown: handleToolDown,
    onToolMove(samples) {
      const events = createToolEvents(samples);
      editor
        .getActiveTool()
        ?.onPointerMove?.(events[events.length - 1], events);
    },
    onToolUp: handleToolUp,
    onToolCancel: () => editor.getActiveTool()?.onCancel?.(),
    onNavigate: (matrix) => editor.viewport.applyGesture(matrix),
    onNavigationEnd: (result) => editor.viewport.endGesture(result),
    onTap: handleTap,
  });
}
