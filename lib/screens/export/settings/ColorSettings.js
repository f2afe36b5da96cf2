import {
  COLOR_MODE_OPTIONS,
  PickerField,
  PressProfileField,
  SwitchField,
} from '../../../components';

const RGB_PROFILE_OPTIONS = [
  {value: 'srgb', label: 'sRGB, for the web'},
  {value: 'displayP3', label: 'Display P3'},
  {value: 'adobeRgb', label: 'Adobe RGB'},
];

export function ColorModeSetting({values, onChange}) {
  return (
    <PickerField
      label="Color mode"
      value={values.colorMode}
      options={COLOR_MODE_OPTIONS}
      onChange={(colorMode) => onChange({colorMode})}
    />
  );
}

export function PressProfileSetting({document, options, onChange}) {
  // Null stands for the document's own profile, so that a preset suits other documents too.
  return (
    <PressProfileField
      value={options.profile}
      document={document}
      onChange={(profile) =>
        onChange({profile: profile === document.iccProfile ? null : profile})
      }
    />
  );
}

export function RgbProfileSetting({options, onChange}) {
  return (
    <PickerField
      label="Color profile"
      value={options.profile}
      options={RGB_PROFILE_OPTIONS}
      onChange={(profile) => onChange({profile})}
    />
  );
}

export function TransparencySetting({values, onChange}) {
  return (
    <SwitchField
      label="Transparent background"
      value={values.isTransparent}
      onChange={(isTransparent) => onChange({isTransparent})}
    />
  );
}
