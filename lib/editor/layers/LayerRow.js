import {StyleSheet, View} from 'react-native';
import {Icon} from 'react-native-paper';

import {
  IconButton,
  Label,
  TOUCH_TARGET_SIZE,
  Touchable,
  useColors,
  useDrag,
} from '../../components';
import {getChildIds, updateLayer} from '../../document';
import {useEditor} from '../editor-context';
import LayerThumbnail from './LayerThumbnail';
import {LAYER_TYPE_LABELS} from './layer-labels';
import {ROW_HEIGHT} from './layer-rows';

const INDENT = 16;
const MAX_INDENT_DEPTH = 4;

const styles = {
  row: {flexDirection: 'row', alignItems: 'center', height: ROW_HEIGHT},
  dragged: {opacity: 0.4},
  main: {
    flex: 1,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  text: {flex: 1},
  grip: {
    width: TOUCH_TARGET_SIZE,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  passive: {pointerEvents: 'none'},
  above: {borderTopWidth: 3},
  below: {borderBottomWidth: 3},
  inside: {borderWidth: 2},
};

function describeLayer(editor, layer) {
  const studioDescription = editor.studios
    .map((studio) => studio.describeLayer?.(layer, editor))
    .find(Boolean);
  const typeDescription = layer.maskSettings
    ? 'Mask'
    : (studioDescription ?? LAYER_TYPE_LABELS[layer.type].label);
  return [
    typeDescription,
    layer.isClipped && 'clipped',
    layer.effects.length > 0 && 'effects',
  ]
    .filter(Boolean)
    .join(', ');
}

/** `dropSide` marks where dragged layers would land. Without `dragHandlers`, the row has no grip. */
export default function LayerRow({
  layer,
  depth,
  isSelected,
  isExpanded,
  isDragged,
  dropSide,
  dragHandlers,
  onPress,
  onLongPress,
  onToggleExpanded,
}) {
  const editor = useEditor();
  const colors = useColors();
  const dragProps = useDrag(dragHandlers);
  const visibilityAction = layer.visible ? 'Hide' : 'Show';
  const hasChildren = getChildIds(editor.getDocument(), layer.id).length > 0;
  return (
    <View
      style={[
        styles.row,
        {paddingLeft: 12 + INDENT * Math.min(depth, MAX_INDENT_DEPTH)},
        isSelected && {backgroundColor: colors.selected},
        isDragged && styles.dragged,
      ]}>
      <Touchable
        aria-label={`Layer ${layer.name}`}
        aria-selected={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.main}>
        {layer.isClipped && (
          <Icon
            source="arrow-down-thin"
            size={16}
            color={colors.secondaryText}
          />
        )}
        <LayerThumbnail layer={layer} />
        <View style={styles.text}>
          <Label numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {layer.name}
          </Label>
          <Label
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {describeLayer(editor, layer)}
          </Label>
        </View>
        {layer.locked && (
          <Icon source="lock-outline" size={18} color={colors.secondaryText} />
        )}
      </Touchable>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${layer.name}`}
          onPress={onToggleExpanded}
        />
      )}
      <IconButton
        icon={layer.visible ? 'eye-outline' : 'eye-off-outline'}
        label={`${visibilityAction} ${layer.name}`}
        onPress={() =>
          editor.execute(`${visibilityAction} layer`, (draft) =>
            updateLayer(draft, {layerId: layer.id, visible: !layer.visible}),
          )
        }
      />
      {dragHandlers ? (
        <View
          aria-label={`Reorder ${layer.name}`}
          style={styles.grip}
          {...dragProps}>
          <Icon
            source="drag-horizontal-variant"
            size={20}
            color={colors.secondaryText}
          />
        </View>
      ) : (
        <View style={styles.grip} />
      )}
      {dropSide && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.passive,
            styles[dropSide],
            {borderColor: colors.primary},
          ]}
        />
      )}
    </View>
  );
}
