import {Button, Row} from '../../components';
import {createAdjustmentLayer} from '../../document';
import {Panel, PropertiesPanel, useEditor} from '../../editor';
import {ADJUSTMENTS, getDefaultValues} from '../../render';

export default function AdjustmentsPanel() {
  const editor = useEditor();

  function addAdjustment(kind) {
    const {label, parameters} = ADJUSTMENTS[kind];
    if (
      editor.addLayer(
        `Add ${label}`,
        createAdjustmentLayer({
          kind,
          name: label,
          values: getDefaultValues(parameters),
        }),
      )
    ) {
      editor.openPanel(PropertiesPanel);
    }
  }

  return (
    <Panel title="Adjustments">
      <Row wraps>
        {Object.entries(ADJUSTMENTS).map(([kind, {label, icon}]) => (
          <Button
            key={kind}
            variant="flat"
            label={label}
            icon={icon}
            onPress={() => addAdjustment(kind)}
          />
        ))}
      </Row>
    </Panel>
  );
}
