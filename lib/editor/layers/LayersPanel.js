import {FlatList} from 'react-native';

import {EmptyState, IconButton} from '../../components';
import {
  createPixelLayer,
  deleteLayers,
  getSpreadLayerIds,
} from '../../document';
import {useEditor, useEditorState} from '../editor-context';
import Panel from '../panels/Panel';
import LayerRow from './LayerRow';

export default function LayersPanel() {
  const editor = useEditor();
  const {document, selectedLayerIds} = useEditorState((state) => state);
  const layerIds = [
    ...getSpreadLayerIds(document, editor.getActiveSpread()),
  ].reverse();
  const actions = (
    <>
      <IconButton
        icon="plus"
        label="Add layer"
        onPress={() => editor.addLayer('Add layer', createPixelLayer())}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete layer"
        disabled={selectedLayerIds.length === 0}
        onPress={() =>
          editor.execute('Delete', (draft) =>
            deleteLayers(draft, {layerIds: selectedLayerIds}),
          )
        }
      />
    </>
  );
  return (
    <Panel title="Layers" actions={actions} scrolls={false}>
      <FlatList
        data={layerIds}
        keyExtractor={(id) => id}
        renderItem={({item: id}) => (
          <LayerRow
            layer={document.layers.get(id)}
            isSelected={selectedLayerIds.includes(id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            title="No layers yet"
            message="Draw on the page, or add a layer."
          />
        }
      />
    </Panel>
  );
}
