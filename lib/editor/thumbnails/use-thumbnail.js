import {useEffect, useState} from 'react';

import {CancellationError} from '../../runtime';
import {useEditor} from '../editor-context';
import {createThumbnailQueue} from './thumbnail-queue';

const REFRESH_DELAY_MS = 400;

/**
 * Returns the URI of the image from `renderImage(signal)`. It is rendered again after an
 * Invalidation for which `isAffected` returns true. Both functions must be memoized.
 */
export function useThumbnail(renderImage, isAffected) {
  const editor = useEditor();
  const [uri, setUri] = useState(null);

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
        .renderThumbnailUri(renderImage, controller.signal)
        .then(
          setUri,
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
  }, [editor, renderImage, isAffected]);

  return uri;
}
