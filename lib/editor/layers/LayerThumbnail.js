import {useCallback} from 'react';
import {Image, PixelRatio, View} from 'react-native';
import {Icon} from 'react-native-paper';

import {CORNER_RADIUS, LIGHT_THEME, useColors} from '../../components';
import {getAncestorIds} from '../../document';
import {toRect} from '../../geometry';
import {getVisibleLayerBounds, renderLayerImage} from '../../render';
import {useEditor} from '../editor-context';
import {useThumbnail} from '../thumbnails/use-thumbnail';
import {LAYER_TYPE_LABELS} from './layer-labels';

const THUMBNAIL_SIZE = 36;
const ICON_ONLY_TYPES = ['adjustment', 'text'];

const styles = {
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  image: {backgroundColor: LIGHT_THEME.colors.workspace},
  // A mask is painted in white or drawn in black.
  mask: {backgroundColor: LIGHT_THEME.colors.secondaryText},
};

async function renderThumbnail(context, layerId, signal) {
  const bounds =
    !ICON_ONLY_TYPES.includes(context.document.layers.get(layerId)?.type) &&
    getVisibleLayerBounds(context, layerId);
  if (!bounds) return null;
  const {width, height} = toRect(bounds);
  const result = await renderLayerImage(context, layerId, {
    scale: (THUMBNAIL_SIZE * PixelRatio.get()) / Math.max(width, height),
    signal,
  });
  return result?.image;
}

export default function LayerThumbnail({layer: {id, type, maskSettings}}) {
  const {context} = useEditor();
  const colors = useColors();
  const uri = useThumbnail(
    useCallback(
      (signal) => renderThumbnail(context, id, signal),
      [context, id],
    ),
    useCallback(
      ({layerIds}) =>
        [...layerIds].some(
          (changedId) =>
            changedId === id ||
            !context.document.layers.has(changedId) ||
            getAncestorIds(context.document, changedId).includes(id),
        ),
      [context, id],
    ),
  );
  if (uri) {
    return (
      <Image
        source={{uri}}
        resizeMode="contain"
        fadeDuration={0}
        style={[styles.thumbnail, maskSettings ? styles.mask : styles.image]}
      />
    );
  }
  return (
    <View style={[styles.thumbnail, {backgroundColor: colors.workspace}]}>
      <Icon
        source={maskSettings ? 'circle-box' : LAYER_TYPE_LABELS[type].icon}
        size={22}
        color={colors.text}
      />
    </View>
  );
}
