import {
  CHANNEL_COLORS,
  CurveEditor,
  SliderField,
  SwitchField,
} from '../../../components';
import {
  ColorButton,
  GradientStops,
  createEditHandlers,
  useEditor,
  useLengthScale,
} from '../../../editor';
import {
  ADJUSTMENTS,
  getParameterValue,
  setParameterValue,
} from '../../../render';

/** The control of one Parameter of an adjustment layer. */
export default function ParameterControl({layer, parameter, histogram}) {
  const editor = useEditor();
  const lengthScale = useLengthScale();
  const {type, label, group, min, max, step, exponent, unit, isLength} =
    parameter;
  const value = getParameterValue(layer.params.values, parameter);
  const {onPreview, onCommit} = createEditHandlers(
    editor,
    ADJUSTMENTS[layer.params.kind].label,
    (draft, nextValue) =>
      setParameterValue(
        draft.layers.get(layer.id).params.values,
        parameter,
        nextValue,
      ),
  );
  switch (type) {
    case 'switch':
      return <SwitchField label={label} value={value} onChange={onCommit} />;
    case 'color':
      return <ColorButton label={label} color={value} onChange={onCommit} />;
    case 'curve':
      return (
        <CurveEditor
          {...{label, onPreview, onCommit}}
          points={value}
          color={CHANNEL_COLORS[group]}
          histogram={histogram?.[group]}
        />
      );
    case 'gradient':
      return (
        <GradientStops
          gradient={{stops: value}}
          hasAlpha={false}
          onPreview={({stops}) => onPreview(stops)}
          onCommit={({stops}) => onCommit(stops)}
        />
      );
    default:
      return (
        <SliderField
          {...{label, value, min, step, exponent, unit, onPreview, onCommit}}
          max={isLength ? max * lengthScale : max}
        />
      );
  }
}
