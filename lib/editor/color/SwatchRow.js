import {useState} from 'react';
import {View} from 'react-native';

import {formatHexColor, resolveColor} from '../../color';
import {
  CORNER_RADIUS,
  Label,
  MenuButton,
  NameDialog,
  Row,
  Touchable,
  useColors,
} from '../../components';
import {deleteSwatch, updateSwatch} from '../../document';
import {useEditor} from '../editor-context';
import EditorColorPicker from './EditorColorPicker';
import {describeColor} from './color-actions';

const styles = {
  button: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12},
  chip: {width: 36, height: 36, borderWidth: 1, borderRadius: CORNER_RADIUS},
  spotChip: {borderRadius: 18},
  text: {flex: 1},
};

export default function SwatchRow({
  swatch: {id: swatchId, name, color, isSpot},
}) {
  const editor = useEditor();
  const colors = useColors();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  function changeSwatch(fields) {
    if (
      editor.execute('Edit swatch', (draft) =>
        updateSwatch(draft, {swatchId, ...fields}),
      )
    )
      closeDialog();
  }

  const getMenuItems = () => [
    {
      label: 'Edit color',
      icon: 'palette-outline',
      onPress: () => setDialogName('color'),
    },
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setDialogName('name'),
    },
    {
      label: isSpot ? 'Make process color' : 'Make spot color',
      icon: isSpot ? 'square-outline' : 'circle-outline',
      onPress: () => changeSwatch({isSpot: !isSpot}),
    },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      onPress: () =>
        editor.execute('Delete swatch', (draft) =>
          deleteSwatch(draft, {swatchId}),
        ),
    },
  ];
  const backgroundColor = formatHexColor(editor.context.getDisplayColor(color));
  return (
    <Row>
      <Touchable
        aria-label={`Edit ${name}`}
        onPress={() => setDialogName('color')}
        style={styles.button}>
        <View
          style={[
            styles.chip,
            isSpot && styles.spotChip,
            {backgroundColor, borderColor: colors.divider},
          ]}
        />
        <View style={styles.text}>
          <Label numberOfLines={1}>{name}</Label>
          <Label variant="caption" numberOfLines={1}>
            {isSpot ? 'Spot' : 'Process'},{' '}
            {describeColor(editor.context, color)}
          </Label>
        </View>
      </Touchable>
      <MenuButton label={`Options for ${name}`} getItems={getMenuItems} />
      {dialogName === 'name' && (
        <NameDialog
          title="Rename swatch"
          initialName={name}
          onConfirm={(newName) => changeSwatch({name: newName})}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'color' && (
        <EditorColorPicker
          color={color}
          onAddSwatch={null}
          {...(isSpot && {warnsForPrint: false})}
          onConfirm={(newColor) =>
            changeSwatch({
              color: resolveColor(newColor, editor.getDocument().swatches),
            })
          }
          onCancel={closeDialog}
        />
      )}
    </Row>
  );
}
