import {EmptyState} from '../../components';
import {useEditor, useSelectedLayers} from '../editor-context';
import Panel from '../panels/Panel';

/** Shows the property sections of all studios that apply to the selection. */
export default function PropertiesPanel() {
  const editor = useEditor();
  const layers = useSelectedLayers();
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
  const sections = editor.studios
    .flatMap((studio) => studio.propertySections ?? [])
    .filter(({appliesTo}) => appliesTo(layers));
  return (
    <Panel
      title={layers.length === 1 ? layers[0].name : `${layers.length} layers`}>
      {sections.map(({id, Component}) => (
        <Component key={`${id}/${layers[0].id}`} layers={layers} />
      ))}
    </Panel>
  );
}
