import {useState} from 'react';
import tinycolor from 'tinycolor2';

import {formatHexColor} from '../../color';
import {ColorPicker, FLOATING_SHADOW, Label, Touchable} from '../../components';
import {createId} from '../../runtime';
import {pickCanvasColor} from '../canvas/color-sampler';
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
  const editor = useEditor();
  const {context} = editor;
  const swatches = useEditorState(({document}) => document.swatches);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hex = formatHexColor(context.getDisplayColor(color));

  function confirmColor(nextColor) {
    setIsPickerOpen(false);
    onChange(nextColor);
  }

  function addSwatch(swatchColor) {
    const name = describeColor(
      swatchColor,
      swatches,
      formatHexColor(context.getDisplayColor(swatchColor)),
    );
    const swatch = {
      id: createId(),
      name,
      color: {...swatchColor, alpha: 1},
      isSpot: false,
    };
    editor.execute('Add swatch', (draft) =>
      draft.swatches.set(swatch.id, swatch),
    );
    return {swatchId: swatch.id, tint: 1, alpha: 1};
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
          onAddSwatch={addSwatch}
          onSample={async () => (await pickCanvasColor(editor))?.color}
          onConfirm={confirmColor}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
