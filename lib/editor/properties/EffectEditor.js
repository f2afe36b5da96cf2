import {
  Row,
  Section,
  SegmentedControl,
  Select,
  SliderField,
} from '../../components';
import {updateEffect} from '../../document';
import {createEditHandlers, useEditor} from '../editor-context';
import {BLEND_MODE_OPTIONS} from '../layers/BlendControls';
import ColorButton from '../panels/ColorButton';
import {EFFECT_CONTROLS} from './effect-controls';
import {useLengthScale} from './use-length-scale';

const styles = {
  control: {flexGrow: 1},
  colors: {marginBottom: 8},
};

export default function EffectEditor({layerId, effect}) {
  const editor = useEditor();
  const lengthScale = useLengthScale();
  const {label: action, sliders, choice} = EFFECT_CONTROLS[effect.type];
  const applyFields = (draft, fields) =>
    updateEffect(draft, {layerId, effectId: effect.id, ...fields});
  const commitFields = createEditHandlers(editor, action, applyFields).onCommit;
  const stops =
    effect.stops?.map((stop, index) => ({
      stop,
      label: `Gradient color ${index + 1}`,
    })) ?? [];

  return (
    <Section>
      {choice && (
        <SegmentedControl
          value={effect[choice.key]}
          options={choice.options}
          onChange={(value) => commitFields({[choice.key]: value})}
        />
      )}
      {effect.type !== 'blur' && (
        <Row wraps style={styles.colors}>
          {effect.color && (
            <ColorButton
              label="Effect color"
              color={effect.color}
              onChange={(color) => commitFields({color})}
              style={styles.control}
            />
          )}
          {stops.map(({stop, label}) => (
            <ColorButton
              key={label}
              label={label}
              hasAlpha
              color={stop.color}
              onChange={(color) =>
                commitFields({
                  stops: effect.stops.map((other) =>
                    other === stop ? {...stop, color} : other,
                  ),
                })
              }
              style={styles.control}
            />
          ))}
          <Select
            label="Effect blend mode"
            value={effect.blendMode}
            options={BLEND_MODE_OPTIONS}
            onChange={(blendMode) => commitFields({blendMode})}
            style={styles.control}
          />
        </Row>
      )}
      {sliders.map(({key, min, max, isLength, factor = 1, ...props}) => (
        <SliderField
          key={key}
          unit=" px"
          {...props}
          min={isLength ? min * lengthScale : min}
          max={isLength ? max * lengthScale : max}
          value={effect[key] * factor}
          {...createEditHandlers(editor, action, (draft, value) =>
            applyFields(draft, {[key]: value / factor}),
          )}
        />
      ))}
    </Section>
  );
}
