import {useState} from 'react';

import {Button, Label, Row, SliderField} from '../../../components';
import {Panel, useEditor, useLengthScale} from '../../../editor';
import {
  featherSelection,
  growSelection,
  refineSelectionEdge,
} from './selection-actions';

const OPERATIONS = {
  Feather: featherSelection,
  Grow: growSelection,
  Shrink: (editor, distance) => growSelection(editor, -distance),
  'Refine edge': refineSelectionEdge,
};

const styles = {
  button: {flexGrow: 1, paddingHorizontal: 8},
};

export default function RefineSelectionPanel() {
  const editor = useEditor();
  const lengthScale = useLengthScale();
  const [distance, setDistance] = useState(4 * lengthScale);
  return (
    <Panel title="Refine selection">
      <SliderField
        label="Distance"
        unit=" px"
        min={1}
        max={Math.min(250, 50 * lengthScale)}
        exponent={2}
        value={distance}
        onCommit={setDistance}
      />
      <Row wraps>
        {Object.entries(OPERATIONS).map(([label, applyOperation]) => (
          <Button
            key={label}
            label={label}
            variant="flat"
            onPress={() => applyOperation(editor, distance)}
            style={styles.button}
          />
        ))}
      </Row>
      <Label variant="caption">
        Refine edge follows the photo within that distance, for hair and soft
        edges.
      </Label>
    </Panel>
  );
}
