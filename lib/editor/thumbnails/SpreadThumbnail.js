import {useCallback} from 'react';
import {Image, PixelRatio, View} from 'react-native';

import {CANVAS_COLORS, FLOATING_SHADOW} from '../../components';
import {renderSpreadThumbnail} from '../../render';
import {useEditor} from '../editor-context';
import {useThumbnail} from './use-thumbnail';

const styles = {
  paper: {backgroundColor: CANVAS_COLORS.paper, boxShadow: FLOATING_SHADOW},
};

export default function SpreadThumbnail({spread, width, height}) {
  const {context} = useEditor();
  const maxSize = Math.max(width, height) * PixelRatio.get();
  const uri = useThumbnail(
    useCallback(
      (signal) => renderSpreadThumbnail(context, spread, {maxSize, signal}),
      [context, spread, maxSize],
    ),
    useCallback(
      ({boundsBySpreadId}) =>
        !boundsBySpreadId || boundsBySpreadId.has(spread.id),
      [spread],
    ),
  );
  return (
    <View style={[styles.paper, {width, height}]}>
      {uri && <Image source={{uri}} fadeDuration={0} style={{width, height}} />}
    </View>
  );
}
