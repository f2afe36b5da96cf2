import {View} from 'react-native';
import {Icon} from 'react-native-paper';

import {
  CORNER_RADIUS,
  IconButton,
  Label,
  Touchable,
  useColors,
} from '../../components';
import {updateLayer} from '../../document';
import {useEditor} from '../editor-context';
import {LAYER_TYPE_LABELS} from './layer-labels';

const styles = {
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 52,
    paddingLeft: 12,
    paddingRight: 4,
  },
  main: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  thumbnail: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  text: {flex: 1},
};

export default function LayerRow({layer, isSelected}) {
  const editor = useEditor();
  const colors = useColors();
  const {label, icon} = LAYER_TYPE_LABELS[layer.type];
  const visibilityAction = layer.visible ? 'Hide' : 'Show';
  return (
    <View
      style={[styles.row, isSelected && {backgroundColor: colors.selected}]}>
      <Touchable
        aria-label={`Layer ${layer.name}`}
        aria-selected={isSelected}
        onPress={() => editor.selectLayers([layer.id])}
        style={styles.main}>
        <View style={[styles.thumbnail, {backgroundColor: colors.workspace}]}>
          <Icon source={icon} size={22} color={colors.text} />
        </View>
        <View style={styles.text}>
          <Label numberOfLines={1}>{layer.name}</Label>
          <Label variant="caption">{label}</Label>
        </View>
      </Touchable>
      <IconButton
        icon={layer.visible ? 'eye-outline' : 'eye-off-outline'}
        label={`${visibilityAction} ${layer.name}`}
        onPress={() =>
          editor.execute(`${visibilityAction} layer`, (draft) =>
            updateLayer(draft, {layerId: layer.id, visible: !layer.visible}),
          )
        }
      />
    </View>
  );
}
