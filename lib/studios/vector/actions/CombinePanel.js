import {Button, Label, Row} from '../../../components';
import {BOOLEAN_OPERATION_LABELS} from '../../../document';
import {Panel, useEditor, useEditorState} from '../../../editor';
import {getSelectedVectorLayers} from '../vector-style';
import {getConversionActions, getSingleBoolean} from './action-list';
import {combineLayers, setBooleanOperation} from './path-actions';

const OPERATION_ICONS = {
  union: 'vector-union',
  subtract: 'vector-difference-ba',
  intersect: 'vector-intersection',
  exclude: 'vector-difference',
};

const styles = {
  button: {
    flexGrow: 1,
    flexBasis: '45%',
    minWidth: 150,
    justifyContent: 'flex-start',
    paddingHorizontal: 12,
  },
};

function getHint(layers) {
  if (getSingleBoolean(layers))
    return 'The shapes stay editable. Double-tap one to move it.';
  return layers.length < 2
    ? 'To combine shapes, drag around two or more with the Move tool.'
    : `${layers.length} shapes are selected. The result takes the style of the bottom one.`;
}

export default function CombinePanel() {
  const editor = useEditor();
  useEditorState(({document, selectedLayerIds}) => [
    document,
    selectedLayerIds,
  ]);
  const layers = getSelectedVectorLayers(editor);
  const booleanLayer = getSingleBoolean(layers);
  return (
    <Panel title="Combine and convert">
      <Label variant="caption">{getHint(layers)}</Label>
      <Row wraps>
        {Object.entries(BOOLEAN_OPERATION_LABELS).map(([operation, label]) => (
          <Button
            key={operation}
            label={label}
            icon={OPERATION_ICONS[operation]}
            variant={
              booleanLayer?.params.operation === operation ? 'primary' : 'flat'
            }
            disabled={!booleanLayer && layers.length < 2}
            onPress={() =>
              booleanLayer
                ? setBooleanOperation(editor, booleanLayer, operation)
                : combineLayers(editor, layers, operation)
            }
            style={styles.button}
          />
        ))}
        {getConversionActions(editor).map((action) => (
          <Button
            key={action.label}
            variant="flat"
            {...action}
            style={styles.button}
          />
        ))}
      </Row>
    </Panel>
  );
}
