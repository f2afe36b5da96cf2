import {createColor, formatHexColor} from '../../color';
import {CANVAS_COLORS} from '../../components/canvas-colors';
import {createBounds, createScale} from '../../geometry';
import {
  createPaint,
  renderRegion,
  runInScope,
  runRenderTask,
  takeSampledPixels,
} from '../../render';
import {CancellationError} from '../../runtime';

const RING_RADIUS = 46;
const RING_WIDTH = 16;

/** Resolves to the color of all layers on white paper at a ToolEvent. `passOptions` are those of a Pass. */
async function sampleCanvasColor(editor, {spread, x, y}, passOptions) {
  const {context} = editor;
  const scale = editor.renderer.tileScale;
  const bounds = createBounds(
    Math.floor(x * scale),
    Math.floor(y * scale),
    1,
    1,
  );
  const image = await runRenderTask(context, () =>
    renderRegion(context, {
      ...passOptions,
      spread,
      matrix: createScale(scale),
      bounds,
    }),
  );
  const [red, green, blue, alpha] = takeSampledPixels(image, bounds);
  return createColor(
    'rgb',
    [red, green, blue].map(
      (value) => Math.round(255 + ((value - 255) * alpha) / 255) / 255,
    ),
  );
}

/** Returns a tool that shows the color under the pointer, and calls `onPick(color, event)` on release. */
export function createColorSampler(editor, {onPick, passOptions}) {
  let pointerEvent = null;
  let color = null;
  let isSampling = false;
  const handleError = (error) =>
    error instanceof CancellationError || editor.showError(error);

  async function followPointer(event) {
    pointerEvent = event;
    if (isSampling) return;
    isSampling = true;
    color = await sampleCanvasColor(editor, event, passOptions).catch(
      () => null,
    );
    isSampling = false;
    editor.requestFrame();
    if (pointerEvent && pointerEvent !== event) followPointer(pointerEvent);
  }

  return {
    onPointerDown: followPointer,
    onPointerMove: followPointer,
    onPointerUp(event) {
      pointerEvent = null;
      editor.trackPendingEdit(
        sampleCanvasColor(editor, event, passOptions).then(
          (picked) => onPick(picked, event),
          handleError,
        ),
      );
    },
    onCancel() {
      pointerEvent = null;
    },
    drawOverlay(canvas, {Skia}) {
      if (!pointerEvent || !color) return;
      const {x, y} = pointerEvent.screenPoint;
      runInScope((scope) =>
        [
          {color: CANVAS_COLORS.selection, strokeWidth: RING_WIDTH + 6},
          {color: CANVAS_COLORS.handle, strokeWidth: RING_WIDTH + 4},
          {color: formatHexColor(color), strokeWidth: RING_WIDTH},
        ].forEach((options) =>
          canvas.drawCircle(
            x,
            y,
            RING_RADIUS,
            scope.add(createPaint(Skia, options)),
          ),
        ),
      );
    },
  };
}

/** Asks the user to touch the canvas. Resolves to `{color, event}`, or to null if they cancel. */
export function pickCanvasColor(
  editor,
  {prompt = 'Touch a color on the canvas', passOptions} = {},
) {
  return new Promise((resolve) => {
    const onPick = (color, event) => {
      resolve({color, event});
      editor.setTemporaryTool(null);
    };
    editor.setTemporaryTool({
      ...createColorSampler(editor, {onPick, passOptions}),
      prompt,
      dispose: () => resolve(null),
    });
  });
}
