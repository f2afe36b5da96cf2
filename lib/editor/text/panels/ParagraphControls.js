import {
  Button,
  Section,
  SegmentedControl,
  SwitchField,
} from '../../../components';
import {MAX_PAGE_SIZE_PX} from '../../../document';
import {AUTO_LEADING_RATIO, HYPHENATION_LANGUAGES} from '../../../text';
import FieldGrid from './FieldGrid';
import SelectField from './SelectField';
import TabStopList from './TabStopList';
import TypeLengthField from './TypeLengthField';

const ALIGNMENT_OPTIONS = [
  {value: 'left', label: 'Align text left', icon: 'format-align-left'},
  {value: 'center', label: 'Center text', icon: 'format-align-center'},
  {value: 'right', label: 'Align text right', icon: 'format-align-right'},
  {value: 'justify', label: 'Justify', icon: 'text-long'},
  {
    value: 'justifyAll',
    label: 'Justify all lines',
    icon: 'format-align-justify',
  },
];
const LIST_OPTIONS = [
  {value: 'none', label: 'None'},
  {value: 'bullet', label: 'Bullets'},
  {value: 'number', label: 'Numbers'},
];
const HYPHENATION_OPTIONS = [
  {value: null, label: 'Off'},
  ...Object.entries(HYPHENATION_LANGUAGES).map(([value, {label}]) => ({
    value,
    label,
  })),
];
const DIRECTION_OPTIONS = [
  {value: 'auto', label: 'Automatic'},
  {value: 'ltr', label: 'Left to right'},
  {value: 'rtl', label: 'Right to left'},
];
const START_OPTIONS = [
  {value: 'anywhere', label: 'Anywhere'},
  {value: 'column', label: 'In the next column'},
  {value: 'frame', label: 'In the next frame'},
];

/** Shows a resolved `format`, and calls `onChange(properties)`. */
export default function ParagraphControls({
  format,
  scale = 1,
  isRtl = format.direction === 'rtl',
  onChange,
}) {
  const bindLength = (key) => ({
    scale,
    value: format[key],
    onCommit: (value) => onChange({[key]: value}),
  });
  const bindChoice = (key) => ({
    value: format[key],
    onChange: (value) => onChange({[key]: value}),
  });
  const startAlignment = isRtl ? 'right' : 'left';
  return (
    <Section>
      <SegmentedControl
        hidesLabels
        options={ALIGNMENT_OPTIONS}
        {...bindChoice('alignment')}
        value={format.alignment === 'start' ? startAlignment : format.alignment}
      />
      <FieldGrid>
        <TypeLengthField
          label="Leading"
          min={1}
          {...bindLength('leading')}
          value={format.leading ?? AUTO_LEADING_RATIO * format.fontSize}
        />
        <TypeLengthField
          label="First line"
          min={-MAX_PAGE_SIZE_PX}
          {...bindLength('firstLineIndent')}
        />
        <TypeLengthField label="Indent" {...bindLength('startIndent')} />
        <TypeLengthField label="End indent" {...bindLength('endIndent')} />
        <TypeLengthField label="Before" {...bindLength('spaceBefore')} />
        <TypeLengthField label="After" {...bindLength('spaceAfter')} />
      </FieldGrid>
      {format.leading !== null && (
        <Button
          variant="flat"
          label="Use automatic leading"
          onPress={() => onChange({leading: null})}
        />
      )}
      <SelectField
        label="List"
        options={LIST_OPTIONS}
        {...bindChoice('listType')}
      />
      <SelectField
        label="Hyphenation"
        options={HYPHENATION_OPTIONS}
        {...bindChoice('hyphenationLanguage')}
      />
      <SelectField
        label="Direction"
        options={DIRECTION_OPTIONS}
        {...bindChoice('direction')}
      />
      <SelectField
        label="Start"
        options={START_OPTIONS}
        {...bindChoice('startsIn')}
      />
      <SwitchField
        label="Avoid widows and orphans"
        {...bindChoice('hasWidowControl')}
      />
      <SwitchField
        label="Keep with next paragraph"
        {...bindChoice('keepsWithNext')}
      />
      <SwitchField
        label="Align to baseline grid"
        {...bindChoice('alignsToGrid')}
      />
      <TabStopList format={format} scale={scale} onChange={onChange} />
    </Section>
  );
}
