import {
  FLOATING_SHADOW,
  FloatingSlider,
  IconButton,
  Row,
  useColors,
} from '../../../components';
import {useEditor} from '../../../editor';
import BrushesPanel from '../brushes/BrushesPanel';
import {
  BRUSH_SIZE_RANGE,
  getCurrentBrush,
  updateCurrentBrush,
  useSketchState,
} from '../sketch-store';
import PaintColorButton from './PaintColorButton';

export default function BrushControls() {
  const editor = useEditor();
  const colors = useColors();
  const [state, store] = useSketchState();
  const {size} = getCurrentBrush(state);
  return (
    <>
      <PaintColorButton label="Brush color" prefix={`${size} px `} />
      <Row>
        <IconButton
          icon="brush-variant"
          label="Brushes"
          onPress={() => editor.openPanel(BrushesPanel)}
          style={{backgroundColor: colors.bar, boxShadow: FLOATING_SHADOW}}
        />
        <FloatingSlider
          label="Size"
          value={size}
          {...BRUSH_SIZE_RANGE}
          onChange={(value) => updateCurrentBrush(store, {size: value})}
        />
      </Row>
    </>
  );
}
