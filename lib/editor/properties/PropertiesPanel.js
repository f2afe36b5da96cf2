import {Button, EmptyState} from '../../components';
import {isLayerLocked} from '../../document';
import {useEditor, useEditorState, useSelectedLayers} from '../editor-context';
import {updateSelection} from '../layers/layer-actions';
import Panel from '../panels/Panel';
import EffectsSection from './EffectsSection';
import MaskSection from './MaskSection';
import TransformSection from './TransformSection';

/** Shows the selection's geometry and effects, and the sections of all studios that apply to it. */
export default function PropertiesPanel() {
  const editor = useEditor();
  const layers = useSelectedLayers();
  const isLocked = useEditorState(({document, selectedLayerIds}) =>
    selectedLayerIds.some((id) => isLayerLocked(document, id)),
  );
  if (layers.length === 0) {
    return (
      <Panel title="Properties">
        <EmptyState
          title="Nothing selected"
          message="Select a layer to see its properties."
        />
      </Panel>
    );
  }
  const layer = layers.length === 1 ? layers[0] : null;
  const title = layer?.name ?? `${layers.length} layers`;
  if (isLocked) {
    return (
      <Panel title={title}>
        <EmptyState
          title="Locked"
          message="Unlock the layer, or the group that holds it, to change it.">
          {layers.some(({locked}) => locked) && (
            <Button
              label="Unlock"
              onPress={() => updateSelection(editor, 'Unlock', {locked: false})}
            />
          )}
        </EmptyState>
      </Panel>
    );
  }
  const sections = editor.studios
    .flatMap((studio) => studio.propertySections ?? [])
    .filter(({appliesTo}) => appliesTo(layers));
  return (
    <Panel key={layers[0].id} title={title}>
      {layer?.maskSettings && <MaskSection layer={layer} />}
      <TransformSection layers={layers} />
      {sections.map(({id, Component}) => (
        <Component key={id} layers={layers} />
      ))}
      {layer && !layer.maskSettings && layer.type !== 'adjustment' && (
        <EffectsSection layer={layer} />
      )}
    </Panel>
  );
}
