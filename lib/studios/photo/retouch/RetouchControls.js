import SizeSlider from '../SizeSlider';
import {usePhotoState} from '../photo-store';

export default function RetouchControls() {
  const [{retouchMethod}] = usePhotoState();
  return retouchMethod !== 'patch' && <SizeSlider field="retouchSize" />;
}
