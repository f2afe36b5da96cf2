import {useState} from 'react';
import tinycolor from 'tinycolor2';

import {formatHexColor} from '../../color';
import {FLOATING_SHADOW, Label, Touchable} from '../../components';
import EditorColorPicker from '../color/EditorColorPicker';
import {describeColor} from '../color/color-actions';
import {useEditor, useEditorState} from '../editor-context';

const styles = {
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 16,
    boxShadow: FLOATING_SHADOW,
  },
};

/** Shows a document color after an optional `prefix`, and opens the color picker. */
export default function ColorButton({
  label = 'Color',
  color,
  prefix = '',
  hasAlpha = false,
  onChange,
  style,
}) {
  const editor = useEditor();
  const {context} = editor;
  // The color on screen depends on both.
  useEditorState(({document}) => [document.swatches, document.iccProfile]);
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
          {describeColor(context, color)}
        </Label>
      </Touchable>
      {isPickerOpen && (
        <EditorColorPicker
          color={color}
          hasAlpha={hasAlpha}
          onConfirm={confirmColor}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
