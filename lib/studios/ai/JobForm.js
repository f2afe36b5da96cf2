import {useState} from 'react';

import {Button, Label, Row} from '../../components';
import {useEditor, useEditorState} from '../../editor';
import StrengthSlider from './StrengthSlider';
import {AI_TOOLS} from './ai-tools';
import {findSourceLayer} from './source-layer';

const styles = {
  footer: {gap: 12},
  notice: {flex: 1},
};

export default function JobForm({runner, tool}) {
  const editor = useEditor();
  const layer = useEditorState(() => findSourceLayer(editor));
  const [strength, setStrength] = useState(AI_TOOLS[tool].defaultStrength);
  if (!layer) {
    return (
      <Label>
        There is no photo on this page. Add one in the Layers panel, or select a
        paint layer.
      </Label>
    );
  }
  return (
    <>
      <StrengthSlider tool={tool} value={strength} onCommit={setStrength} />
      <Row style={styles.footer}>
        <Label variant="caption" style={styles.notice}>
          “{layer.name}” is uploaded to Deckle’s server, and deleted there
          within 24 hours.
        </Label>
        <Button
          label="Preview"
          variant="primary"
          onPress={() => runner.startJob({layerId: layer.id, tool, strength})}
        />
      </Row>
    </>
  );
}
