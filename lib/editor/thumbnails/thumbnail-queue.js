import {createSerialQueue, throwIfCancelled} from '../../runtime';

/** An editor resource that runs one background render at a time, after the canvas is current. */
export function createThumbnailQueue(editor) {
  const enqueueOperation = createSerialQueue();
  return {
    /** Resolves to the result of `render(signal)`. */
    enqueueRender(render, signal) {
      return enqueueOperation(async () => {
        throwIfCancelled(signal);
        await editor.renderer.waitUntilIdle();
        throwIfCancelled(signal);
        return render(signal);
      });
    },
  };
}
