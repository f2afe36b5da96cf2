import {FloatingSlider} from '../../components';
import {usePhotoState} from './photo-store';

export default function SizeSlider({field}) {
  const [state, setState] = usePhotoState();
  return (
    <FloatingSlider
      label="Size"
      unit=""
      min={4}
      max={200}
      exponent={2}
      value={state[field]}
      onChange={(size) => setState({[field]: size})}
    />
  );
}
