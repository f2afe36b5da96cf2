import {useState} from 'react';
import {View} from 'react-native';

import {
  Button,
  IconButton,
  Row,
  Section,
  SliderField,
  usePopupMenu,
} from '../../components';
import {
  EFFECT_LENGTH_FIELDS,
  createEffect,
  updateEffect,
  updateLayer,
} from '../../document';
import {createEditHandlers, useEditor} from '../editor-context';
import EffectEditor from './EffectEditor';
import {EFFECT_CONTROLS} from './effect-controls';
import {useLengthScale} from './use-length-scale';

const styles = {
  title: {flex: 1, justifyContent: 'flex-start', paddingHorizontal: 8},
  fillOpacity: {marginTop: 8},
};

export default function EffectsSection({layer}) {
  const editor = useEditor();
  const lengthScale = useLengthScale();
  const [openEffectId, setOpenEffectId] = useState(null);
  const layerId = layer.id;
  const setEffects = (action, effects) =>
    editor.execute(action, (draft) => updateLayer(draft, {layerId, effects}));

  function addEffect(type) {
    const effect = createEffect(type);
    EFFECT_LENGTH_FIELDS.filter((field) => field in effect).forEach((field) => {
      effect[field] *= lengthScale;
    });
    setEffects('Add effect', [...layer.effects, effect]);
    setOpenEffectId(effect.id);
  }
  const {openMenu, menu} = usePopupMenu(() =>
    Object.entries(EFFECT_CONTROLS).map(([type, {label}]) => ({
      label,
      onPress: () => addEffect(type),
    })),
  );

  return (
    <Section title="Effects">
      {layer.effects.map((effect) => {
        const {label} = EFFECT_CONTROLS[effect.type];
        const isOpen = effect.id === openEffectId;
        const toggleLabel = `Turn ${effect.isEnabled ? 'off' : 'on'} ${label}`;
        return (
          <View key={effect.id}>
            <Row>
              <Button
                variant="flat"
                label={label}
                icon={isOpen ? 'chevron-down' : 'chevron-right'}
                onPress={() => setOpenEffectId(isOpen ? null : effect.id)}
                style={styles.title}
              />
              <IconButton
                icon={effect.isEnabled ? 'eye-outline' : 'eye-off-outline'}
                label={toggleLabel}
                onPress={() =>
                  editor.execute(toggleLabel, (draft) =>
                    updateEffect(draft, {
                      layerId,
                      effectId: effect.id,
                      isEnabled: !effect.isEnabled,
                    }),
                  )
                }
              />
              <IconButton
                icon="trash-can-outline"
                label={`Remove ${label}`}
                onPress={() =>
                  setEffects(
                    'Remove effect',
                    layer.effects.filter((other) => other !== effect),
                  )
                }
              />
            </Row>
            {isOpen && <EffectEditor layerId={layerId} effect={effect} />}
          </View>
        );
      })}
      {(layer.effects.length > 0 || layer.fillOpacity < 1) && (
        <SliderField
          label="Fill opacity"
          unit="%"
          min={0}
          max={100}
          value={layer.fillOpacity * 100}
          style={styles.fillOpacity}
          {...createEditHandlers(editor, 'Fill opacity', (draft, percent) =>
            updateLayer(draft, {layerId, fillOpacity: percent / 100}),
          )}
        />
      )}
      <Button
        variant="flat"
        icon="plus"
        label="Add effect"
        onPress={openMenu}
      />
      {menu}
    </Section>
  );
}
