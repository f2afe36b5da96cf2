import {useWatch} from 'react-hook-form';

import {
  FormTextField,
  Label,
  Row,
  Section,
  SegmentedControl,
  SliderField,
  SwitchField,
} from '../../components';
import {EXPORT_FORMATS} from '../../formats';

const FORMAT_OPTIONS = EXPORT_FORMATS.map(({id, label}) => ({
  value: id,
  label,
}));

const styles = {
  row: {alignItems: 'flex-start'},
  field: {flex: 1},
};

export default function ExportForm({form: {control, setValue}, document}) {
  const {format, scale, quality, isTransparent, textAsOutlines} = useWatch({
    control,
  });
  const [{width, height}] = document.pages;
  return (
    <>
      <SegmentedControl
        value={format}
        options={FORMAT_OPTIONS}
        onChange={(value) => setValue('format', value)}
      />
      {document.pages.length > 1 && (
        <Section title="Pages">
          <Row style={styles.row}>
            <FormTextField
              control={control}
              name="pageFrom"
              label="From page"
              keyboardType="number-pad"
              style={styles.field}
            />
            <FormTextField
              control={control}
              name="pageTo"
              label="To page"
              keyboardType="number-pad"
              style={styles.field}
            />
          </Row>
        </Section>
      )}
      <Section>
        <SliderField
          label="Size"
          unit="%"
          min={10}
          max={400}
          value={scale * 100}
          onCommit={(percent) => setValue('scale', percent / 100)}
        />
        <Label variant="caption">
          {Math.round(width * scale)} × {Math.round(height * scale)} px
        </Label>
      </Section>
      {format === 'jpeg' && (
        <SliderField
          label="Quality"
          min={1}
          max={100}
          value={quality}
          onCommit={(value) => setValue('quality', value)}
        />
      )}
      {format === 'svg' && document.stories.size > 0 && (
        <SwitchField
          label="Text as outlines"
          description="It looks the same everywhere, but cannot be retyped."
          value={textAsOutlines}
          onChange={(value) => setValue('textAsOutlines', value)}
        />
      )}
      {format === 'png' && (
        <SwitchField
          label="Transparent background"
          value={isTransparent}
          onChange={(value) => setValue('isTransparent', value)}
        />
      )}
    </>
  );
}
