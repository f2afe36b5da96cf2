import {FloatingSlider} from '../../../components';
import SizeSlider from '../SizeSlider';
import {usePhotoState} from '../photo-store';
import {MASK_METHODS} from './mask-tools';

export default function MaskControls() {
  const [{maskMethod, maskBrushHardness}, setState] = usePhotoState();
  if (!MASK_METHODS.find(({value}) => value === maskMethod).isBrush)
    return null;
  return (
    <>
      <FloatingSlider
        label="Hardness"
        unit="%"
        min={0}
        max={100}
        step={5}
        value={maskBrushHardness * 100}
        onChange={(percent) => setState({maskBrushHardness: percent / 100})}
      />
      <SizeSlider field="maskBrushSize" />
    </>
  );
}
