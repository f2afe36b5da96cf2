import ToolbarSlider from './ToolbarSlider';
import {CORNER_RADIUS, FLOATING_SHADOW, useColors} from './theme';

const styles = {
  slider: {
    width: 252,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
};

/** A ToolbarSlider that floats over the canvas. */
export default function FloatingSlider(props) {
  const colors = useColors();
  return (
    <ToolbarSlider
      {...props}
      style={[styles.slider, {backgroundColor: colors.bar}]}
    />
  );
}
