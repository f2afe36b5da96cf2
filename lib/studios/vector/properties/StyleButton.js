import {View} from 'react-native';

import {formatHexColor} from '../../../color';
import {
  CORNER_RADIUS,
  FLOATING_SHADOW,
  Label,
  Touchable,
  useColors,
} from '../../../components';
import {useEditor} from '../../../editor';
import {formatLength} from '../../../geometry';
import {getPaintColor} from '../gradients';
import StylePanel from './StylePanel';
import {useStrokeUnits, useVectorStyle} from './use-vector-style';

const styles = {
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    boxShadow: FLOATING_SHADOW,
  },
  swatchFrame: {borderWidth: 1, borderRadius: CORNER_RADIUS},
  swatch: {width: 24, height: 24},
};

/** Shows the current fill and stroke over the canvas, and opens their panel. */
export default function StyleButton() {
  const editor = useEditor();
  const colors = useColors();
  const units = useStrokeUnits();
  const {fill, stroke} = useVectorStyle().style;
  function getSwatchColor(paint) {
    const color = getPaintColor(paint);
    return color
      ? formatHexColor(editor.context.getDisplayColor(color))
      : 'transparent';
  }
  return (
    <Touchable
      aria-label="Fill and stroke"
      onPress={() => editor.openPanel(StylePanel)}
      style={[styles.button, {backgroundColor: colors.bar}]}>
      <View style={[styles.swatchFrame, {borderColor: colors.secondaryText}]}>
        <View
          style={[
            styles.swatch,
            {
              backgroundColor: getSwatchColor(fill),
              borderColor: getSwatchColor(stroke?.paint),
              borderWidth: stroke ? 4 : 0,
            },
          ]}
        />
      </View>
      <Label variant={stroke ? 'numeric' : 'body'}>
        {stroke ? formatLength(stroke.width, units) : 'No stroke'}
      </Label>
    </Touchable>
  );
}
