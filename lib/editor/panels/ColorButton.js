import {useState} from 'react';
import tinycolor from 'tinycolor2';

import {formatHexColor} from '../../color';
import {ColorPicker, FLOATING_SHADOW, Label, Touchable} from '../../components';
import {useEditor, useEditorState} from '../editor-context';

const styles = {
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    boxShadow: FLOATING_SHADOW,
  },
};

function describeColor(color, swatches, hex) {
  if (color.swatchId) return swatches.get(color.swatchId).name;
  return color.space === 'cmyk'
    ? color.components.map((component) => Math.round(component * 100)).join('/')
    : hex;
}

/** Shows a document color after an optional `prefix`, and opens the color picker. */
export default function ColorButton({
  label = 'Color',
  color,
  prefix = '',
  hasAlpha = false,
  onChange,
  style,
}) {
  const {context} = useEditor();
  const swatches = useEditorState(({document}) => document.swatches);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hex = formatHexColor(context.getDisplayColor(color));

  function confirmColor(nextColor) {
    setIsPickerOpen(false);
    onChange(nextColor);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, {backgroundColor: hex}, style]}>
        <Label
          variant="numeric"
          numberOfLines={1}
          style={{
            color: tinycolor
              .mostReadable(hex, ['#000000', '#ffffff'])
              .toHexString(),
          }}>
          {prefix}
          {describeColor(color, swatches, hex)}
        </Label>
      </Touchable>
      {isPickerOpen && (
        <ColorPicker
          color={color}
          swatches={swatches}
          colorTransforms={context.colorTransforms}
          hasAlpha={hasAlpha}
          onConfirm={confirmColor}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
