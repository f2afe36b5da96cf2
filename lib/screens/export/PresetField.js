import {useState} from 'react';
import {useStore} from 'zustand';

import {
  Button,
  ConfirmDialog,
  IconButton,
  Label,
  NameDialog,
  Row,
  Section,
  Select,
} from '../../components';
import {useApp} from '../../stores';
import {
  createPresetStore,
  deletePreset,
  getPresetOptions,
  matchesPreset,
  savePreset,
} from './export-presets';

const styles = {
  fill: {flex: 1},
};

/** Applies, saves and deletes presets. `options` is undefined while the form has an error. */
export default function PresetField({document, options, onApply}) {
  const store = useApp().getResource(createPresetStore);
  const presets = useStore(store, (state) => state.presets);
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);
  const currentPreset =
    options &&
    presets.filter((preset) => matchesPreset(document, options, preset)).pop();

  function confirmSave(name) {
    savePreset(store, {name, document, options});
    closeDialog();
  }

  function confirmDeletion() {
    closeDialog();
    deletePreset(store, currentPreset.id);
  }

  return (
    <Section title="Presets">
      <Row>
        {presets.length > 0 ? (
          <Select
            label="Choose a preset"
            value={currentPreset?.id}
            options={presets.map(({id, name}) => ({value: id, label: name}))}
            onChange={(presetId) =>
              onApply(
                getPresetOptions(
                  document,
                  presets.find(({id}) => id === presetId),
                ),
              )
            }
            style={styles.fill}
          />
        ) : (
          <Label variant="caption" style={styles.fill}>
            Save these settings to use them again.
          </Label>
        )}
        {currentPreset ? (
          <IconButton
            icon="trash-can-outline"
            label="Delete preset"
            onPress={() => setDialogName('delete')}
          />
        ) : (
          <Button
            label="Save preset"
            variant="flat"
            disabled={!options}
            onPress={() => setDialogName('save')}
          />
        )}
      </Row>
      {dialogName === 'save' && (
        <NameDialog
          title="Save preset"
          confirmLabel="Save"
          onConfirm={confirmSave}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'delete' && currentPreset && (
        <ConfirmDialog
          title={`Delete “${currentPreset.name}”?`}
          message="The settings in the form stay as they are."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}
