import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';

const REDRAW_DELAY_MS = 100;

/** An uncaught error would end the app, so a failing overlay only keeps the previous frame. */
function tryRecordFrame(editor) {
  try {
    return editor.recordFrame();
  } catch (error) {
    console.error(error);
    return null;
  }
}

/** Shows the editor's frames, recording at most one per animation frame. */
export default function FrameView({editor}) {
  const [picture, setPicture] = useState(null);
  const recordedPictures = useRef([]);
  const viewRef = useRef(null);

  useEffect(() => {
    let frameRequestId = null;
    function showFrame() {
      frameRequestId = null;
      const framePicture = tryRecordFrame(editor);
      if (framePicture) {
        recordedPictures.current.push(framePicture);
        setPicture(framePicture);
      }
    }
    editor.frameListener = () => {
      frameRequestId ??= requestAnimationFrame(showFrame);
    };
    editor.requestFrame();
    return () => {
      editor.frameListener = null;
      cancelAnimationFrame(frameRequestId);
    };
  }, [editor]);

  useEffect(() => {
    // The view has taken `picture` by now, so all earlier pictures are unused.
    const pictures = recordedPictures.current;
    pictures
      .splice(0, pictures.indexOf(picture))
      .forEach((unused) => unused.dispose());
    // The native view ignores a redraw request during a draw, so the last frame is drawn again.
    const timeoutId = setTimeout(
      () => viewRef.current?.redraw?.(),
      REDRAW_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [picture]);

  useEffect(() => {
    const pictures = recordedPictures.current;
    return () => pictures.splice(0).forEach((unused) => unused.dispose());
  }, []);

  return (
    picture && (
      <SkiaPictureView
        ref={viewRef}
        picture={picture}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
