import {useWatch} from 'react-hook-form';

import {Label, SegmentedControl} from '../../components';
import {
  EXPORT_FORMATS,
  getExportFormat,
  listExportSettings,
  resolveExportOptions,
} from '../../formats';
import ExportPreview from './ExportPreview';
import PresetField from './PresetField';
import {toFormValues} from './export-form-schema';
import {EXPORT_SETTINGS} from './settings';
import {useExportRegions} from './use-export-regions';

const FORMAT_OPTIONS = EXPORT_FORMATS.map(({id, label}) => ({
  value: id,
  label,
}));

const styles = {
  formats: {flexWrap: 'wrap'},
};

export default function ExportForm({form, schema, editor}) {
  const {control, setValue, reset} = form;
  const document = editor.getDocument();
  const values = useWatch({control});
  const validOptions = schema.safeParse(values).data;
  const options = resolveExportOptions(
    document,
    validOptions ?? {...values, pageFrom: 1, pageTo: null, bleed: false},
  );
  const {regions, errorMessage} = useExportRegions(editor, options);
  const {description} = getExportFormat(values).exporter;
  const changeValues = (fields) =>
    Object.entries(fields).forEach(([name, value]) => setValue(name, value));
  return (
    <>
      <ExportPreview
        editor={editor}
        options={options}
        regions={regions}
        errorMessage={errorMessage}
      />
      <SegmentedControl
        value={values.format}
        options={FORMAT_OPTIONS}
        onChange={(format) => changeValues({format})}
        style={styles.formats}
      />
      {description && <Label variant="caption">{description}</Label>}
      {listExportSettings(values).map((name) => {
        const Setting = EXPORT_SETTINGS[name];
        return (
          <Setting
            key={name}
            editor={editor}
            document={document}
            form={form}
            values={values}
            options={options}
            regions={regions}
            onChange={changeValues}
          />
        );
      })}
      <PresetField
        document={document}
        options={validOptions}
        onApply={(presetOptions) =>
          reset(
            toFormValues(document, {
              ...presetOptions,
              layerIds: values.layerIds,
            }),
          )
        }
      />
    </>
  );
}
