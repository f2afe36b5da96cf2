import {
  Label,
  NumberField,
  PickerField,
  Row,
  Section,
  SliderField,
  SwitchField,
} from '../../../components';
import {MAX_IMAGE_MEGAPIXELS, MAX_PAGE_SIZE_PX} from '../../../document';
import {toRect} from '../../../geometry';
import {getRasterSize} from '../../../render';

const MAX_DPI = 2400;
const IMAGE_PPI_OPTIONS = [
  {value: 96, label: '96 ppi, smallest file'},
  {value: 150, label: '150 ppi, for screens'},
  {value: 300, label: '300 ppi, for office printers'},
];

export function SizeSetting({values: {scale}, regions: [region], onChange}) {
  const size = region && getRasterSize(region.bounds, scale);
  const megapixels = size ? (size.width * size.height) / 1e6 : 0;
  return (
    <Section>
      <SliderField
        label="Size"
        unit="%"
        min={Math.min(10, Math.floor(scale * 100) || 1)}
        max={Math.max(400, Math.ceil(scale * 100))}
        value={scale * 100}
        onCommit={(percent) => onChange({scale: percent / 100})}
      />
      {size && (
        <Row>
          {Object.entries({width: 'Width', height: 'Height'}).map(
            ([side, label]) => (
              <NumberField
                key={side}
                label={label}
                unit=" px"
                min={1}
                max={MAX_PAGE_SIZE_PX}
                value={size[side]}
                onCommit={(pixels) =>
                  onChange({scale: pixels / toRect(region.bounds)[side]})
                }
              />
            ),
          )}
        </Row>
      )}
      {megapixels > MAX_IMAGE_MEGAPIXELS && (
        <Label variant="caption" color="error">
          That is {Math.ceil(megapixels)} megapixels. The limit for an image is{' '}
          {MAX_IMAGE_MEGAPIXELS}.
        </Label>
      )}
    </Section>
  );
}

/** A document in pixels keeps its pixels at any resolution, and one in millimeters or inches its printed size. */
export function ResolutionSetting({document, values: {dpi, scale}, onChange}) {
  return (
    <Row>
      <NumberField
        label="Resolution"
        unit=" ppi"
        min={1}
        max={MAX_DPI}
        value={Math.round(dpi ?? document.dpi * scale)}
        onCommit={(value) =>
          onChange(
            document.unit === 'px'
              ? {dpi: value}
              : {dpi: null, scale: value / document.dpi},
          )
        }
      />
    </Row>
  );
}

export function QualitySetting({values, onChange}) {
  return (
    <Section>
      <SliderField
        label="Quality"
        min={1}
        max={100}
        value={values.quality}
        onCommit={(quality) => onChange({quality})}
      />
    </Section>
  );
}

export function ImageResolutionSetting({values, onChange}) {
  return (
    <PickerField
      label="Images"
      value={values.imagePpi}
      options={IMAGE_PPI_OPTIONS}
      onChange={(imagePpi) => onChange({imagePpi})}
    />
  );
}

export function TextOutlinesSetting({document, values, onChange}) {
  if (document.stories.size === 0) return null;
  return (
    <SwitchField
      label="Text as outlines"
      description="It looks the same everywhere, but cannot be retyped."
      value={values.textAsOutlines}
      onChange={(textAsOutlines) => onChange({textAsOutlines})}
    />
  );
}
