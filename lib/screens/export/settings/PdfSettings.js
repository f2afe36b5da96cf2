import {
  FormTextField,
  Label,
  SegmentedControl,
  SwitchField,
} from '../../../components';

const VARIANT_OPTIONS = [
  {
    value: 'print',
    label: 'Print',
    description: 'PDF/X-4, for a commercial printer.',
  },
  {
    value: 'digital',
    label: 'Digital',
    description: 'A small file in sRGB, for screens and email.',
  },
];

export function PdfVariantSetting({values, onChange}) {
  return (
    <>
      <SegmentedControl
        value={values.pdfVariant}
        options={VARIANT_OPTIONS}
        onChange={(pdfVariant) => onChange({pdfVariant})}
      />
      <Label variant="caption">
        {
          VARIANT_OPTIONS.find(({value}) => value === values.pdfVariant)
            .description
        }
      </Label>
    </>
  );
}

export function PrinterMarksSetting({form, values, onChange}) {
  return (
    <>
      <SwitchField
        label="Bleed"
        value={values.bleed}
        onChange={(bleed) => onChange({bleed})}
      />
      {values.bleed && (
        <FormTextField
          control={form.control}
          name="bleedMm"
          label="Bleed in mm"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
        />
      )}
      <SwitchField
        label="Crop marks"
        value={values.cropMarks}
        onChange={(cropMarks) => onChange({cropMarks})}
      />
    </>
  );
}

export function SpreadsSetting({document, values, onChange}) {
  if (!document.facingPages || values.layerIds) return null;
  return (
    <SwitchField
      label="Spreads"
      description="Facing pages side by side."
      value={values.asSpreads}
      onChange={(asSpreads) => onChange({asSpreads})}
    />
  );
}
