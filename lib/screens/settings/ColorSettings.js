import {useState} from 'react';

import {DEFAULT_PRESS_PROFILE} from '../../color';
import {
  ConfirmDialog,
  IconButton,
  Label,
  PickerField,
  PressProfileField,
  RENDERING_INTENT_OPTIONS,
  Row,
  Section,
  SwitchField,
} from '../../components';
import {listLibraryProfiles, removeLibraryProfile} from '../../storage';
import {useApp, useSettings} from '../../stores';

const styles = {
  name: {flex: 1},
};

export default function ColorSettings() {
  const {
    services,
    settingsStore: {setState},
  } = useApp();
  const settings = useSettings();
  const [removedProfile, setRemovedProfile] = useState(null);

  function removeProfile() {
    if (settings.defaultPressProfile === removedProfile.id)
      setState({defaultPressProfile: DEFAULT_PRESS_PROFILE});
    removeLibraryProfile(services, removedProfile.id).catch(console.error);
    setRemovedProfile(null);
  }

  return (
    <Section title="Color for new documents">
      <PressProfileField
        value={settings.defaultPressProfile}
        onChange={(defaultPressProfile) => setState({defaultPressProfile})}
      />
      {listLibraryProfiles(services).map((profile) => (
        <Row key={profile.id}>
          <Label numberOfLines={2} style={styles.name}>
            {profile.label}
          </Label>
          <IconButton
            icon="trash-can-outline"
            label={`Remove ${profile.label}`}
            onPress={() => setRemovedProfile(profile)}
          />
        </Row>
      ))}
      <PickerField
        label="Rendering intent"
        value={settings.defaultRenderingIntent}
        options={RENDERING_INTENT_OPTIONS}
        onChange={(defaultRenderingIntent) =>
          setState({defaultRenderingIntent})
        }
      />
      <SwitchField
        label="Black point compensation"
        description="Keeps shadow detail when RGB is converted."
        value={settings.defaultBlackPointCompensation}
        onChange={(defaultBlackPointCompensation) =>
          setState({defaultBlackPointCompensation})
        }
      />
      {removedProfile && (
        <ConfirmDialog
          title={`Remove “${removedProfile.label}”?`}
          message="Documents that use this profile keep their own copy."
          confirmLabel="Remove"
          onConfirm={removeProfile}
          onCancel={() => setRemovedProfile(null)}
        />
      )}
    </Section>
  );
}
