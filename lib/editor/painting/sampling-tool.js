import {createScale, createTranslation, multiplyMatrices} from '../../geometry';
import {CancellationError, createSerialQueue, runTask} from '../../runtime';

/** Runs a task of a paint tool, and cancels it when the editor closes. */
export function runEditorTask(editor, task) {
  return runTask(task, {
    get aborted() {
      return editor.context.isDisposed;
    },
  });
}

/** Stores and disposes an image of `pixelBounds` at `scale`. Resolves to the fields of its operation. */
export async function storeOperationImage(editor, image, {scale, pixelBounds}) {
  const asset = await editor.assetStore
    .writeImage(image)
    .finally(() => image.dispose());
  return {
    asset,
    assetId: asset.id,
    assetTransform: multiplyMatrices(
      createScale(1 / scale),
      createTranslation(pixelBounds.minX, pixelBounds.minY),
    ),
  };
}

/**
 * Returns a tool for gestures that read pixels, and so finish later than their input. Their steps
 * run one at a time, in order. `startGesture(event)` resolves to null or to an object with the
 * async methods `addEvents(events)` and `finishGesture()`, and with `cancelGesture()`.
 */
export function createSamplingTool(editor, startGesture) {
  const enqueueOperation = createSerialQueue();
  let gesture = null;

  function cancelGesture() {
    gesture?.cancelGesture?.();
    gesture = null;
  }

  function enqueueStep(runStep) {
    editor.trackPendingEdit(
      enqueueOperation(async () => {
        try {
          await runStep();
          editor.requestFrame();
        } catch (error) {
          if (error instanceof CancellationError) return;
          cancelGesture();
          editor.showError(error);
        }
      }),
    );
  }

  return {
    onPointerDown: (event) =>
      enqueueStep(async () => {
        gesture = await startGesture(event);
      }),
    onPointerMove: (event, events) =>
      enqueueStep(() => gesture?.addEvents?.(events)),
    onPointerUp: (event) =>
      enqueueStep(async () => {
        await gesture?.addEvents?.([event]);
        await gesture?.finishGesture();
        gesture = null;
      }),
    onCancel: () => enqueueStep(cancelGesture),
  };
}
