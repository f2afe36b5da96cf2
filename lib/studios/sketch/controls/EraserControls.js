import {Button} from '../../../components';
import {useSketchState} from '../sketch-store';
import SettingSlider from './SettingSlider';

export default function EraserControls() {
  const [{eraserHardness}, store] = useSketchState();
  const isHard = eraserHardness === 1;
  return (
    <>
      <Button
        label={isHard ? 'Hard edge' : 'Soft edge'}
        icon={isHard ? 'circle' : 'blur'}
        onPress={() => store.setState({eraserHardness: isHard ? 0 : 1})}
      />
      <SettingSlider label="Opacity" field="eraserOpacity" min={1} />
      <SettingSlider label="Size" field="eraserSize" isSize />
    </>
  );
}
