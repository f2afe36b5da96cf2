import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {
  ConfirmDialog,
  MenuButton,
  NameDialog,
  Section,
  useColors,
} from '../../../components';
import {Panel} from '../../../editor';
import {
  duplicateCurrentBrush,
  getCurrentBrush,
  isBuiltInBrush,
  removeSavedBrush,
  updateCurrentBrush,
  useSketchState,
} from '../sketch-store';
import BrushControl from './BrushControl';
import BrushSample from './BrushSample';
import {BRUSH_SECTIONS} from './brush-controls';

const styles = {
  preview: {alignItems: 'center'},
  controls: {paddingHorizontal: 16},
};

export default function BrushEditorPanel() {
  const colors = useColors();
  const [state, store] = useSketchState();
  const [dialogName, setDialogName] = useState(null);
  const brush = getCurrentBrush(state);
  const closeDialog = () => setDialogName(null);
  const confirmWith = (applyChange) => (name) => {
    closeDialog();
    applyChange(name);
  };
  const getMenuItems = () => [
    {
      label: 'Save as new brush',
      icon: 'content-duplicate',
      onPress: () => setDialogName('duplicate'),
    },
    ...(isBuiltInBrush(brush.id)
      ? [
          {
            label: 'Reset brush',
            icon: 'restore',
            onPress: () => removeSavedBrush(store),
          },
        ]
      : [
          {
            label: 'Rename brush',
            icon: 'pencil-outline',
            onPress: () => setDialogName('rename'),
          },
          {
            label: 'Delete brush',
            icon: 'trash-can-outline',
            onPress: () => setDialogName('delete'),
          },
        ]),
  ];
  return (
    <Panel
      title={brush.name}
      scrolls={false}
      actions={<MenuButton label="Brush actions" getItems={getMenuItems} />}>
      <View style={[styles.preview, {backgroundColor: colors.workspace}]}>
        <BrushSample brush={brush} width={280} height={72} />
      </View>
      <ScrollView
        contentContainerStyle={styles.controls}
        keyboardShouldPersistTaps="handled">
        {BRUSH_SECTIONS.map(({title, controls}) => (
          <Section key={title} title={title}>
            {controls.map((control) => (
              <BrushControl
                key={control.field}
                control={control}
                brush={brush}
                onChange={(fields) => updateCurrentBrush(store, fields)}
              />
            ))}
          </Section>
        ))}
      </ScrollView>
      {dialogName === 'duplicate' && (
        <NameDialog
          title="New brush"
          initialName={`${brush.name} copy`}
          confirmLabel="Save"
          onConfirm={confirmWith((name) => duplicateCurrentBrush(store, name))}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'rename' && (
        <NameDialog
          title="Rename brush"
          initialName={brush.name}
          onConfirm={confirmWith((name) => updateCurrentBrush(store, {name}))}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <ConfirmDialog
          title={`Delete “${brush.name}”?`}
          message="Strokes that you drew with it stay as they are."
          confirmLabel="Delete"
          onConfirm={confirmWith(() => removeSavedBrush(store))}
          onCancel={closeDialog}
        />
      )}
    </Panel>
  );
}
