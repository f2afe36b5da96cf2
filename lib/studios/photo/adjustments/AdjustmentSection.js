import {useState} from 'react';
import {View} from 'react-native';

import {
  IconButton,
  Row,
  SegmentedControl,
  Select,
  SwitchField,
} from '../../../components';
import {
  BlendControls,
  pickCanvasColor,
  updateSelection,
  useEditor,
} from '../../../editor';
import {
  ADJUSTMENTS,
  getNeutralizingBalance,
  showLayersBelow,
} from '../../../render';
import CompareButton from './CompareButton';
import Histogram from './Histogram';
import ParameterControl from './ParameterControl';
import {useHistogram} from './use-histogram';

const MAX_SEGMENT_COUNT = 4;

const styles = {
  section: {gap: 4},
  header: {gap: 8, marginBottom: 8},
  groups: {flex: 1},
};

async function pickNeutralColor(editor, layerId) {
  const result = await pickCanvasColor(editor, {
    prompt: 'Touch something gray or white',
    passOptions: {
      getDisplayOpacity: showLayersBelow(editor.getDocument(), layerId),
    },
  });
  if (result) {
    editor.execute('White balance', (draft) =>
      Object.assign(
        draft.layers.get(layerId).params.values,
        getNeutralizingBalance(result.color),
      ),
    );
  }
}

/** The controls of an adjustment layer, generated from its declared parameters. */
export default function AdjustmentSection({layers}) {
  const editor = useEditor();
  const [layer] = layers;
  const {kind, values} = layer.params;
  const {parameters, groups = {}} = ADJUSTMENTS[kind];
  const groupOptions = Object.entries(groups).map(([value, label]) => ({
    value,
    label,
  }));
  const [group, setGroup] = useState(groupOptions[0]?.value);
  // Levels and curves are set against their input.
  const histogram = useHistogram(
    ['levels', 'curves'].includes(kind) ? layer.id : null,
  );
  const shownParameters = parameters.filter(
    (parameter) =>
      parameter.type !== 'hidden' &&
      (!parameter.group || parameter.group === group) &&
      (parameter.isShown?.(values) ?? true),
  );
  const GroupControl =
    groupOptions.length > MAX_SEGMENT_COUNT ? Select : SegmentedControl;
  const groupControl = group && (
    <GroupControl
      label="Range"
      value={group}
      options={groupOptions}
      onChange={setGroup}
      style={styles.groups}
    />
  );
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Row>
          {kind === 'curves' ? (
            groupControl
          ) : (
            <Histogram histogram={histogram} />
          )}
          {kind === 'whiteBalance' && (
            <IconButton
              icon="eyedropper"
              label="Pick a neutral color"
              onPress={() => pickNeutralColor(editor, layer.id)}
            />
          )}
          <CompareButton />
        </Row>
        {group && kind !== 'curves' && <Row>{groupControl}</Row>}
      </View>
      {shownParameters.map((parameter) => (
        <ParameterControl
          key={parameter.path.join()}
          layer={layer}
          parameter={parameter}
          histogram={histogram}
        />
      ))}
      <BlendControls layers={layers} />
      <SwitchField
        label="Affect only the layer below"
        value={layer.isClipped}
        onChange={(isClipped) =>
          updateSelection(editor, 'Clip to layer below', {isClipped})
        }
      />
    </View>
  );
}
