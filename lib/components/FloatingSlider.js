import ToolbarSlider from './ToolbarSlider';
import {CORNER_RADIUS, FLOATING_SHADOW, useColors} from './theme';

const styles = {
  slider: {
    width: 252,
    paddingHorizontal: 16,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  wide: {width: 330},
};

/** A ToolbarSlider that floats over the canvas. */
export default function FloatingSlider({isWide = false, ...props}) {
  const colors = useColors();
  return (
    <ToolbarSlider
      {...props}
      style={[
        styles.slider,
        isWide && styles.wide,
        {backgroundColor: colors.bar},
      ]}
    />
  );
}
