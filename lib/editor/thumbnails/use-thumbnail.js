import {useCallback, useEffect, useState} from 'react';

import {ImageFormat} from '../../render';
import {CancellationError} from '../../runtime';
import {useEditor} from '../editor-context';
import {createThumbnailQueue} from './thumbnail-queue';

const REFRESH_DELAY_MS = 400;

/**
 * Returns the result of the async `render(signal)`, or null at first. It runs again after an
 * Invalidation for which `isAffected` returns true. Both functions must be memoized.
 */
export function useRenderedValue(render, isAffected) {
  const editor = useEditor();
  const [value, setValue] = useState(null);

  useEffect(() => {
    let controller;
    let timeoutId;
    function cancelRender() {
      controller?.abort();
      clearTimeout(timeoutId);
    }
    function startRender() {
      controller = new AbortController();
      editor
        .getResource(createThumbnailQueue)
        .enqueueRender(render, controller.signal)
        .then(
          setValue,
          (error) => error instanceof CancellationError || console.error(error),
        );
    }
    const unsubscribe = editor.context.subscribe((invalidation) => {
      if (!editor.context.isPreview && isAffected(invalidation)) {
        cancelRender();
        timeoutId = setTimeout(startRender, REFRESH_DELAY_MS);
      }
    });
    startRender();
    return () => {
      unsubscribe();
      cancelRender();
    };
  }, [editor, render, isAffected]);

  return value;
}

/** Like useRenderedValue, for the data URI of the image from `renderImage(signal)`. */
export function useThumbnail(renderImage, isAffected) {
  const renderUri = useCallback(
    async (signal) => {
      const image = await renderImage(signal);
      const uri =
        image &&
        `data:image/png;base64,${image.encodeToBase64(ImageFormat.PNG)}`;
      image?.dispose();
      return uri;
    },
    [renderImage],
  );
  return useRenderedValue(renderUri, isAffected);
}
