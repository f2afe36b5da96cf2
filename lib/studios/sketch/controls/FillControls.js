import {Button} from '../../../components';
import {useSketchState} from '../sketch-store';
import PaintColorButton from './PaintColorButton';
import SettingSlider from './SettingSlider';

export default function FillControls() {
  const [{fillSamplesAllLayers}, store] = useSketchState();
  return (
    <>
      <Button
        label={fillSamplesAllLayers ? 'All layers' : 'This layer'}
        icon={fillSamplesAllLayers ? 'layers-triple-outline' : 'layers-outline'}
        onPress={() =>
          store.setState({fillSamplesAllLayers: !fillSamplesAllLayers})
        }
      />
      <PaintColorButton label="Fill color" />
      <SettingSlider label="Tolerance" field="fillTolerance" />
    </>
  );
}
