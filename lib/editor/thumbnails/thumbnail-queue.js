import {ImageFormat} from '../../render';
import {createSerialQueue, throwIfCancelled} from '../../runtime';

/** An editor resource that renders one thumbnail at a time, after the canvas is current. */
export function createThumbnailQueue(editor) {
  const enqueueRender = createSerialQueue();
  return {
    /** Resolves to a data URI of the image from `renderImage(signal)`, or to null without one. */
    renderThumbnailUri(renderImage, signal) {
      return enqueueRender(async () => {
        throwIfCancelled(signal);
        await editor.renderer.waitUntilIdle();
        throwIfCancelled(signal);
        const image = await renderImage(signal);
        const uri =
          image &&
          `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
        image?.dispose();
        return uri;
      });
    },
  };
}
