import {FloatingSlider} from '../../../components';
import {useEditor} from '../../../editor';
import {straightenCrop} from './crop-store';
import {useCrop} from './use-crop';

export default function CropControls() {
  const editor = useEditor();
  const {angleDeg} = useCrop();
  return (
    <FloatingSlider
      isWide
      label="Straighten"
      unit="°"
      min={-45}
      max={45}
      step={0.1}
      value={angleDeg}
      onChange={(value) => straightenCrop(editor, value)}
    />
  );
}
