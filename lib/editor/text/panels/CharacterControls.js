import {useState} from 'react';

import {
  Button,
  IconButton,
  NumberField,
  Row,
  Section,
  Select,
  SwitchField,
} from '../../../components';
import {MAX_PAGE_SIZE_PX, getDefaultFormat} from '../../../document';
import {WEIGHT_NAMES, findFontFace} from '../../../text';
import {useEditor} from '../../editor-context';
import ColorButton from '../../panels/ColorButton';
import {listAvailableFaces} from '../font-library';
import {getEmphasisToggles} from '../text-selection';
import FieldGrid from './FieldGrid';
import FontDialog from './FontDialog';
import SelectField from './SelectField';
import TypeLengthField from './TypeLengthField';

const CAPITALS_OPTIONS = [
  {value: 'none', label: 'As typed'},
  {value: 'all', label: 'All capitals'},
  {value: 'small', label: 'Small capitals'},
];

const styles = {
  toggles: {justifyContent: 'space-between', gap: 0},
};

function getToggles(format) {
  const createPositionToggle = (label, position) => ({
    label,
    icon: `format-${position}`,
    isSelected: format.position === position,
    change: {position: format.position === position ? 'normal' : position},
  });
  return [
    ...getEmphasisToggles(format),
    {
      label: 'Strikethrough',
      icon: 'format-strikethrough-variant',
      isSelected: format.isStruckThrough,
      change: {isStruckThrough: !format.isStruckThrough},
    },
    createPositionToggle('Superscript', 'superscript'),
    createPositionToggle('Subscript', 'subscript'),
  ];
}

function getWeightOptions(faces, format) {
  const {family} = findFontFace(faces, format).face;
  const weights = faces
    .filter((face) => face.family === family)
    .map(({weight}) => weight);
  return [...new Set([format.fontWeight, ...weights])]
    .sort((first, second) => first - second)
    .map((value) => ({value, label: WEIGHT_NAMES[value] ?? String(value)}));
}

/** Shows a resolved `format`, and calls `onChange(properties, ...recipes)`. */
export default function CharacterControls({format, scale = 1, onChange}) {
  const editor = useEditor();
  const [isChoosingFont, setIsChoosingFont] = useState(false);
  const bindField = (key) => ({
    value: format[key],
    onCommit: (value) => onChange({[key]: value}),
  });
  const bindChoice = (key) => ({
    value: format[key],
    onChange: (value) => onChange({[key]: value}),
  });
  return (
    <Section>
      <FieldGrid>
        <Button
          variant="flat"
          icon="format-font"
          aria-label="Font"
          label={format.fontFamily}
          onPress={() => setIsChoosingFont(true)}
        />
        <Select
          label="Weight"
          value={format.fontWeight}
          options={getWeightOptions(listAvailableFaces(editor), format)}
          onChange={(fontWeight) =>
            onChange({fontWeight, postscriptName: null})
          }
        />
        <TypeLengthField
          label="Size"
          min={1}
          scale={scale}
          {...bindField('fontSize')}
        />
        <ColorButton
          label="Text color"
          hasAlpha
          color={format.color ?? getDefaultFormat(editor.getDocument()).color}
          onChange={(color) => onChange({color, fillPaint: null})}
        />
      </FieldGrid>
      <Row style={styles.toggles}>
        {getToggles(format).map(({change, ...toggle}) => (
          <IconButton
            key={toggle.label}
            {...toggle}
            onPress={() => onChange(change)}
          />
        ))}
      </Row>
      <FieldGrid>
        <NumberField
          label="Tracking"
          min={-500}
          max={5000}
          {...bindField('tracking')}
        />
        <NumberField
          label="Kerning"
          min={-1000}
          max={5000}
          {...bindField('manualKerning')}
        />
        <TypeLengthField
          label="Raise"
          min={-MAX_PAGE_SIZE_PX}
          scale={scale}
          {...bindField('baselineShift')}
        />
        <NumberField
          label="Width"
          unit="%"
          min={10}
          max={1000}
          value={100 * format.horizontalScale}
          onCommit={(percent) => onChange({horizontalScale: percent / 100})}
        />
      </FieldGrid>
      <SelectField
        label="Capitals"
        options={CAPITALS_OPTIONS}
        {...bindChoice('capitals')}
      />
      <SwitchField label="Automatic kerning" {...bindChoice('hasKerning')} />
      <SwitchField label="Ligatures" {...bindChoice('hasLigatures')} />
      {isChoosingFont && (
        <FontDialog
          family={format.fontFamily}
          onChoose={(fontFamily, recipe) =>
            onChange({fontFamily, postscriptName: null}, recipe)
          }
          onClose={() => setIsChoosingFont(false)}
        />
      )}
    </Section>
  );
}
