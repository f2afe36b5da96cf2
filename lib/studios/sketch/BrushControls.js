import {useStore} from 'zustand';

import {
  CORNER_RADIUS,
  FLOATING_SHADOW,
  Label,
  Row,
  Slider,
  useColors,
} from '../../components';
import {ColorButton} from '../../editor';
import {useApp} from '../../stores';
import {createSketchStore} from './sketch-store';

const styles = {
  sizeControl: {
    width: 252,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  slider: {flex: 1},
};

export default function BrushControls() {
  const colors = useColors();
  const store = useApp().getResource(createSketchStore);
  const {size, color} = useStore(store);
  return (
    <>
      <ColorButton
        label="Brush color"
        color={color}
        prefix={`${size} px `}
        onChange={(value) => store.setState({color: value})}
      />
      <Row style={[styles.sizeControl, {backgroundColor: colors.bar}]}>
        <Label variant="caption">Size</Label>
        <Slider
          label="Size"
          value={size}
          min={1}
          max={500}
          exponent={3}
          onChange={(value) => store.setState({size: value})}
          style={styles.slider}
        />
      </Row>
    </>
  );
}
