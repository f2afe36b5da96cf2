import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';

import {
  Badge,
  FLOATING_SHADOW,
  Label,
  Row,
  Touchable,
  useColors,
  usePopupMenu,
} from '../../components';
import {useApp} from '../../stores';
import {formatModifiedDate} from './format-modified-date';

const KIND_LABELS = {
  sketch: 'Sketch',
  photo: 'Photo',
  vector: 'Vector',
  layout: 'Layout',
  mixed: 'Mixed',
};

const styles = {
  card: {overflow: 'hidden', boxShadow: FLOATING_SHADOW},
  thumbnail: {aspectRatio: 4 / 3},
  image: {flex: 1},
  details: {gap: 4, paddingHorizontal: 10, paddingVertical: 8},
  status: {justifyContent: 'space-between'},
};

/** `getActions()` returns the items of the long-press menu. */
export default function DocumentCard({summary, width, onOpen, getActions}) {
  const colors = useColors();
  const {fileSystem} = useApp().services;
  const {openMenu, menu} = usePopupMenu(getActions);
  const [thumbnailUri, setThumbnailUri] = useState(null);

  useEffect(() => {
    async function loadThumbnail() {
      if (
        summary.thumbnailPath &&
        (await fileSystem.exists(summary.thumbnailPath))
      ) {
        setThumbnailUri(await fileSystem.getImageUri(summary.thumbnailPath));
      }
    }
    loadThumbnail().catch(console.error);
  }, [fileSystem, summary]);

  return (
    <>
      <Touchable
        aria-label={summary.name}
        onPress={onOpen}
        onLongPress={openMenu}
        style={[styles.card, {width, backgroundColor: colors.bar}]}>
        <View style={[styles.thumbnail, {backgroundColor: colors.divider}]}>
          {thumbnailUri && (
            <Image
              source={{uri: thumbnailUri}}
              resizeMode={summary.kind === 'photo' ? 'cover' : 'contain'}
              style={styles.image}
            />
          )}
        </View>
        <View style={styles.details}>
          <Label variant="strong" numberOfLines={1}>
            {summary.name}
          </Label>
          <Row wraps style={styles.status}>
            {summary.kind && <Badge label={KIND_LABELS[summary.kind]} />}
            {summary.updatedAt && (
              <Label variant="caption">
                {formatModifiedDate(summary.updatedAt)}
              </Label>
            )}
          </Row>
        </View>
      </Touchable>
      {menu}
    </>
  );
}
