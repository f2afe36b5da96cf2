import {useState} from 'react';

import {createColor, resolveColor} from '../../color';
import {Button, Label} from '../../components';
import {useEditor, useEditorState} from '../editor-context';
import EditorColorPicker from './EditorColorPicker';
import SwatchRow from './SwatchRow';
import {addColorSwatch} from './color-actions';

const INITIAL_COLORS = {
  RGB: createColor('rgb', [0.14, 0.48, 0.63]),
  CMYK: createColor('cmyk', [0.8, 0.4, 0.2, 0]),
};

export default function SwatchList() {
  const editor = useEditor();
  const [swatches, colorMode] = useEditorState(({document}) => [
    document.swatches,
    document.colorMode,
  ]);
  const [isAdding, setIsAdding] = useState(false);

  function addSwatch(color) {
    setIsAdding(false);
    addColorSwatch(editor, resolveColor(color, swatches));
  }

  return (
    <>
      {[...swatches.values()].map((swatch) => (
        <SwatchRow key={swatch.id} swatch={swatch} />
      ))}
      <Label variant="caption">
        {swatches.size === 0 && 'No swatches yet. '}
        Editing a swatch recolors everything that uses it. A spot color prints
        on its own plate, under its name.
      </Label>
      <Button
        label="Add swatch"
        icon="plus"
        variant="flat"
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <EditorColorPicker
          color={INITIAL_COLORS[colorMode]}
          onAddSwatch={null}
          onConfirm={addSwatch}
          onCancel={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
