import {useDeferredValue, useMemo} from 'react';
import {Image} from 'react-native';

import {parseColor} from '../../../color';
import {useColors} from '../../../components';
import {useEditor} from '../../../editor';
import {ImageFormat, renderBrushSample} from '../../../render';

const PIXELS_PER_POINT = 2;

/** A stroke that the engine draws with `brush`. `width` and `height` are in points. */
export default function BrushSample({brush, width, height}) {
  const {context} = useEditor();
  const {text} = useColors();
  const shownBrush = useDeferredValue(brush);
  const uri = useMemo(() => {
    const image = renderBrushSample(context, shownBrush, {
      width: PIXELS_PER_POINT * width,
      height: PIXELS_PER_POINT * height,
      color: parseColor(text),
    });
    const base64 = image.encodeToBase64(ImageFormat.PNG);
    image.dispose();
    return `data:image/png;base64,${base64}`;
  }, [context, shownBrush, text, width, height]);
  return (
    <Image
      aria-hidden
      source={{uri}}
      fadeDuration={0}
      style={{width, height}}
    />
  );
}
