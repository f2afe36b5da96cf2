import {LengthField, NumberField, Row, SliderField} from '../../../components';
import {useLengthScale} from '../../../editor';
import {formatLength, parseLength} from '../../../geometry';
import ChoiceField from './ChoiceField';
import {useStrokeUnits, useVectorStyle} from './use-vector-style';

const MAX_WIDTH = 100;
const MIN_GAP = 0.1;

const CHOICES = [
  {
    key: 'cap',
    label: 'Cap',
    options: [
      {value: 'butt', label: 'Butt'},
      {value: 'round', label: 'Round'},
      {value: 'square', label: 'Square'},
    ],
  },
  {
    key: 'join',
    label: 'Join',
    options: [
      {value: 'miter', label: 'Miter'},
      {value: 'round', label: 'Round'},
      {value: 'bevel', label: 'Bevel'},
    ],
  },
  {
    key: 'alignment',
    label: 'Align',
    options: [
      {value: 'center', label: 'Center'},
      {value: 'inside', label: 'Inside'},
      {value: 'outside', label: 'Outside'},
    ],
  },
];

// A dot is a dash of length 0 with round caps.
const DASH_PRESETS = {
  none: {label: 'None', getFields: () => ({dashes: []})},
  dashed: {
    label: 'Dashed',
    getFields: (width) => ({dashes: [4 * width, 3 * width]}),
  },
  dotted: {
    label: 'Dotted',
    getFields: (width) => ({dashes: [0, 2 * width], cap: 'round'}),
  },
};
const DASH_OPTIONS = Object.entries(DASH_PRESETS).map(([value, {label}]) => ({
  value,
  label,
}));

const styles = {
  width: {marginTop: 8},
};

function getDashPreset({dashes}) {
  if (dashes.length === 0) return 'none';
  return dashes[0] === 0 ? 'dotted' : 'dashed';
}

/** The dashes scale with the width, so that dots stay apart. */
function getWidthFields(stroke, width) {
  return {
    width,
    dashes: stroke.dashes.map(
      (length) => (length * width) / (stroke.width || width),
    ),
  };
}

export default function StrokeFields() {
  const units = useStrokeUnits();
  const lengthScale = useLengthScale();
  const {style, createHandlers} = useVectorStyle();
  const createStrokeHandlers = (getFields) =>
    createHandlers('Stroke', ({stroke}, value) =>
      stroke ? {stroke: {...stroke, ...getFields(stroke, value)}} : {},
    );
  const createFieldSetter = (key) =>
    createStrokeHandlers((_, value) => ({[key]: value})).onCommit;
  const {width, dashes, join, miterLimit} = style.stroke;

  return (
    <>
      <SliderField
        label="Stroke width"
        min={0.1}
        max={Math.max(width, MAX_WIDTH * lengthScale)}
        step={0.1}
        exponent={2}
        value={width}
        formatValue={(pixels) => formatLength(pixels, units)}
        parseValue={(text) => parseLength(text, units)}
        style={styles.width}
        {...createStrokeHandlers(getWidthFields)}
      />
      {CHOICES.map(({key, label, options}) => (
        <ChoiceField
          key={key}
          label={label}
          options={options}
          value={style.stroke[key]}
          onChange={createFieldSetter(key)}
        />
      ))}
      <ChoiceField
        label="Dashes"
        value={getDashPreset(style.stroke)}
        options={DASH_OPTIONS}
        onChange={
          createStrokeHandlers((stroke, preset) =>
            DASH_PRESETS[preset].getFields(stroke.width || 1),
          ).onCommit
        }
      />
      {dashes.length > 0 && (
        <Row>
          {['Dash', 'Gap'].map((label, dashIndex) => (
            <LengthField
              key={label}
              label={label}
              {...units}
              min={dashIndex * MIN_GAP}
              value={dashes[dashIndex]}
              onCommit={(length) =>
                createFieldSetter('dashes')(
                  dashes.map((other, index) =>
                    index === dashIndex ? length : other,
                  ),
                )
              }
            />
          ))}
        </Row>
      )}
      {join === 'miter' && (
        <NumberField
          label="Miter limit"
          min={1}
          max={100}
          value={miterLimit}
          onCommit={createFieldSetter('miterLimit')}
        />
      )}
    </>
  );
}
