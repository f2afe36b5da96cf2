import {useState} from 'react';

import {IconButton, MenuButton, SearchField} from '../../components';
import {useEditor, useSelectedLayers} from '../editor-context';
import Panel from '../panels/Panel';
import BlendControls from './BlendControls';
import LayerList from './LayerList';
import {getAddMenuItems, getLayerMenuItems} from './layer-menus';

const styles = {
  controls: {marginHorizontal: 16},
};

export default function LayersPanel() {
  const editor = useEditor();
  const layers = useSelectedLayers();
  const [query, setQuery] = useState(null);
  const actions = (
    <>
      <IconButton
        icon="magnify"
        label="Search layers"
        onPress={() => setQuery(query === null ? '' : null)}
      />
      <MenuButton
        icon="plus"
        label="Add layer"
        getItems={() => getAddMenuItems(editor)}
      />
      <MenuButton
        label="Layer actions"
        getItems={() => getLayerMenuItems(editor)}
      />
    </>
  );
  return (
    <Panel title="Layers" actions={actions} scrolls={false}>
      {query !== null && (
        <SearchField
          label="Layer name"
          value={query}
          onChange={setQuery}
          onClose={() => setQuery(null)}
          style={styles.controls}
        />
      )}
      {query === null && layers.length > 0 && (
        <BlendControls layers={layers} style={styles.controls} />
      )}
      <LayerList query={query} />
    </Panel>
  );
}
