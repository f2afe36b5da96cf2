import {View} from 'react-native';

import {SliderField} from '../../components';
import {createEditHandlers, useEditor} from '../../editor';
import {ADJUSTMENTS} from '../../render';

/** The controls of an adjustment layer, generated from its declared parameters. */
export default function AdjustmentSection({layers: [layer]}) {
  const editor = useEditor();
  const adjustment = ADJUSTMENTS[layer.params.kind];
  return (
    <View>
      {adjustment.parameters.map(({key, label, min, max, step, unit}) => (
        <SliderField
          key={key}
          {...{label, min, max, step, unit}}
          value={layer.params.values[key]}
          {...createEditHandlers(editor, adjustment.label, (draft, value) => {
            draft.layers.get(layer.id).params.values[key] = value;
          })}
        />
      ))}
    </View>
  );
}
