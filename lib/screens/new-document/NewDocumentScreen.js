import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';

import {
  Button,
  COLOR_MODE_OPTIONS,
  ErrorNotice,
  FormTextField,
  IconButton,
  PickerField,
  Row,
  Screen,
  SwitchField,
  UNIT_OPTIONS,
  useCancellableTask,
} from '../../components';
import {createDocument} from '../../document';
import {
  convertToPixels,
  formatLengthValue,
  parseLength,
  parseNumber,
} from '../../geometry';
import {copyLibraryProfile} from '../../storage';
import {useApp, useRouter, useSettings} from '../../stores';
import {newDocumentSchema} from './new-document-schema';
import {CUSTOM_PRESET_ID, PRESETS} from './presets';

const PRINT_BLEED_MM = 3;

const styles = {
  row: {alignItems: 'flex-start'},
  field: {flex: 1},
  swapButton: {marginTop: 19},
};

export default function NewDocumentScreen() {
  const {repository, services} = useApp();
  const {replaceRoute} = useRouter();
  const {
    defaultUnit,
    defaultColorMode,
    defaultPressProfile,
    defaultRenderingIntent,
    defaultBlackPointCompensation,
  } = useSettings();
  const {startTask, isRunning, errorMessage} = useCancellableTask(
    'The document could not be created. Free up some storage and try again.',
  );
  const [presetId, setPresetId] = useState(PRESETS[0].value);
  const {control, getValues, setValue, watch, handleSubmit, formState} =
    useForm({
      resolver: zodResolver(newDocumentSchema),
      mode: 'onTouched',
      defaultValues: {
        name: 'Untitled',
        ...PRESETS[0].fields,
        pageCount: '1',
        facingPages: false,
      },
    });
  const {isSubmitted} = formState;
  const setFields = (fields) =>
    Object.entries(fields).forEach(([name, value]) =>
      setValue(name, value, {shouldValidate: isSubmitted}),
    );

  function changeUnit(unit) {
    const fields = getValues();
    const dpi = parseNumber(fields.dpi);
    const convertText = (text) => {
      const pixels = parseLength(text, {unit: fields.unit, dpi});
      const convertedText = formatLengthValue(
        unit === 'px' ? Math.round(pixels) : pixels,
        {unit, dpi},
      );
      return Number.isFinite(Number(convertedText)) ? convertedText : text;
    };
    setFields({
      unit,
      width: convertText(fields.width),
      height: convertText(fields.height),
    });
  }

  function applyPreset(id) {
    setPresetId(id);
    if (id === CUSTOM_PRESET_ID) {
      changeUnit(defaultUnit);
      setFields({colorMode: defaultColorMode});
    } else {
      setFields(PRESETS.find(({value}) => value === id).fields);
    }
  }

  async function submitFields(fields) {
    const bleed =
      fields.colorMode === 'CMYK'
        ? convertToPixels(PRINT_BLEED_MM, 'mm', fields.dpi)
        : 0;
    const document = await startTask(() =>
      repository.addDocument(async (assetStore) => {
        const profileAsset = await copyLibraryProfile(
          {services, assetStore},
          defaultPressProfile,
        );
        return createDocument({
          ...fields,
          bleed,
          iccProfile: defaultPressProfile,
          renderingIntent: defaultRenderingIntent,
          blackPointCompensation: defaultBlackPointCompensation,
          assets: new Map(profileAsset && [[profileAsset.id, profileAsset]]),
        });
      }),
    );
    if (document) replaceRoute('editor', {documentId: document.id});
  }

  const sizeProps = {
    control,
    keyboardType: 'numbers-and-punctuation',
    autoCapitalize: 'none',
    onChangeText: () => setPresetId(CUSTOM_PRESET_ID),
    style: styles.field,
  };
  return (
    <Screen
      title="New document"
      footer={
        <Button
          label="Create"
          variant="primary"
          disabled={isRunning}
          onPress={handleSubmit(submitFields)}
        />
      }>
      {errorMessage && <ErrorNotice message={errorMessage} />}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
      />
      <PickerField
        label="Preset"
        value={presetId}
        options={PRESETS}
        onChange={applyPreset}
      />
      <Row style={styles.row}>
        <FormTextField name="width" label="Width" {...sizeProps} />
        <IconButton
          icon="swap-horizontal"
          label="Switch orientation"
          onPress={() =>
            setFields({width: getValues('height'), height: getValues('width')})
          }
          style={styles.swapButton}
        />
        <FormTextField name="height" label="Height" {...sizeProps} />
      </Row>
      <Row style={styles.row}>
        <PickerField
          label="Unit"
          value={watch('unit')}
          options={UNIT_OPTIONS}
          onChange={changeUnit}
          style={styles.field}
        />
        <FormTextField
          control={control}
          name="dpi"
          label="DPI"
          keyboardType="number-pad"
          style={styles.field}
        />
      </Row>
      <Row style={styles.row}>
        <PickerField
          label="Color mode"
          value={watch('colorMode')}
          options={COLOR_MODE_OPTIONS}
          onChange={(colorMode) => setFields({colorMode})}
          style={styles.field}
        />
        <FormTextField
          control={control}
          name="pageCount"
          label="Page count"
          keyboardType="number-pad"
          style={styles.field}
        />
      </Row>
      <SwitchField
        label="Facing pages"
        description="Pages sit side by side, as in a book."
        value={watch('facingPages')}
        onChange={(facingPages) => setFields({facingPages})}
      />
    </Screen>
  );
}
