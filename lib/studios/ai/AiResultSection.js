import {Button, Section, SwitchField} from '../../components';
import {setAiStrength, updateLayerParams} from '../../document';
import {createEditHandlers, useEditor} from '../../editor';
import StrengthSlider from './StrengthSlider';
import {AI_TOOLS} from './ai-tools';

export default function AiResultSection({
  layers: [{id: layerId, maskId, params}],
}) {
  const editor = useEditor();

  function startMaskPainting() {
    editor.selectStudio('sketch');
    editor.selectLayers([maskId]);
    editor.showMessage(
      'Paint in black to remove more, and in white to bring it back.',
    );
  }

  return (
    <Section title={AI_TOOLS[params.tool].label}>
      <StrengthSlider
        tool={params.tool}
        value={params.strength}
        {...createEditHandlers(editor, 'Strength', (draft, strength) =>
          setAiStrength(draft, {layerId, strength}),
        )}
      />
      <SwitchField
        label="Hide the original layer"
        value={params.hidesSource}
        onChange={(hidesSource) =>
          editor.execute('Hide original', (draft) =>
            updateLayerParams(draft, {layerId, hidesSource}),
          )
        }
      />
      {params.tool === 'cutout' && maskId && (
        <Button
          label="Paint the mask"
          icon="brush"
          variant="flat"
          onPress={startMaskPainting}
        />
      )}
    </Section>
  );
}
