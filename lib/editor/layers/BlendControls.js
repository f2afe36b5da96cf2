import {Row, Select, SliderField} from '../../components';
import {updateLayer} from '../../document';
import {BLEND_MODES} from '../../render';
import {createEditHandlers, useEditor} from '../editor-context';
import {updateSelection} from './layer-actions';

export const BLEND_MODE_OPTIONS = Object.entries(BLEND_MODES).map(
  ([value, {label}]) => ({value, label}),
);

const GROUP_BLEND_MODE_OPTIONS = [
  {value: 'passThrough', label: 'Pass Through'},
  ...BLEND_MODE_OPTIONS,
];

const styles = {
  row: {gap: 16},
  select: {width: 128},
  slider: {flex: 1, marginTop: 10},
};

/** The blend mode and opacity of `layers`. A mask has only an opacity, which is its density. */
export default function BlendControls({layers, style}) {
  const editor = useEditor();
  const [{blendMode, opacity, maskSettings}] = layers;
  const options = layers.every(({type}) => type === 'group')
    ? GROUP_BLEND_MODE_OPTIONS
    : BLEND_MODE_OPTIONS;
  return (
    <Row style={[styles.row, style]}>
      {!maskSettings && (
        <Select
          label="Blend mode"
          value={blendMode}
          options={options}
          onChange={(value) =>
            updateSelection(editor, 'Blend mode', {blendMode: value})
          }
          style={styles.select}
        />
      )}
      <SliderField
        label={maskSettings ? 'Density' : 'Opacity'}
        unit="%"
        min={0}
        max={100}
        value={opacity * 100}
        style={styles.slider}
        {...createEditHandlers(editor, 'Opacity', (draft, percent) =>
          layers.forEach(({id}) =>
            updateLayer(draft, {layerId: id, opacity: percent / 100}),
          ),
        )}
      />
    </Row>
  );
}
