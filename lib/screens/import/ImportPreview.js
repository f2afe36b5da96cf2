import {toBase64} from '@exodus/bytes/base64.js';
import {useMemo} from 'react';
import {Image} from 'react-native';

import {orientImage} from '../../geometry';

const styles = {
  image: {width: '100%', maxWidth: 420, aspectRatio: 1, alignSelf: 'center'},
};

/** Shows the JPEG that an importer passed to `onPreview`, while the import goes on. */
export default function ImportPreview({preview: {jpegBytes, orientation}}) {
  const uri = useMemo(
    () => `data:image/jpeg;base64,${toBase64(jpegBytes)}`,
    [jpegBytes],
  );
  const [a, b, c, d] = orientImage({width: 0, height: 0}, orientation).matrix;
  const transform = [
    {rotate: `${Math.atan2(b, a)}rad`},
    {scaleY: a * d - b * c},
  ];
  return (
    <Image
      alt="Preview"
      source={{uri}}
      resizeMode="contain"
      resizeMethod="resize"
      style={[styles.image, {transform}]}
    />
  );
}
