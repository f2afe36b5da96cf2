import {FloatingSlider} from '../../../components';
import {BRUSH_SIZE_RANGE, useSketchState} from '../sketch-store';

/** Edits a `field` of the sketch store: a size in pixels with `isSize`, or else a ratio. */
export default function SettingSlider({label, field, isSize = false, min = 0}) {
  const [state, store] = useSketchState();
  const factor = isSize ? 1 : 100;
  return (
    <FloatingSlider
      label={label}
      value={state[field] * factor}
      onChange={(value) => store.setState({[field]: value / factor})}
      {...(isSize
        ? {...BRUSH_SIZE_RANGE, unit: ''}
        : {min, max: 100, unit: '%'})}
    />
  );
}
