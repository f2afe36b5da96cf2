import {useStore} from 'zustand';

import {IconButton, Label, MenuButton, Select} from '../../../components';
import {
  DrawingToggle,
  SnappingToggle,
  useEditor,
  useSelectedLayers,
} from '../../../editor';
import {getNode} from '../../../geometry';
import {
  deleteSelectedNodes,
  getNodeMenuItems,
  getNodePath,
  setSelectedNodeType,
} from './node-actions';
import {
  createNodeSelectionStore,
  getSelectedReferences,
} from './node-selection';

const NODE_TYPE_OPTIONS = [
  {value: 'sharp', label: 'Sharp'},
  {value: 'smooth', label: 'Smooth'},
  {value: 'symmetric', label: 'Symmetric'},
];

const styles = {
  type: {minWidth: 116},
};

export default function NodeOptions() {
  const editor = useEditor();
  const store = editor.getResource(createNodeSelectionStore);
  const {addsToSelection} = useStore(store);
  const path = useSelectedLayers().length > 0 && getNodePath(editor);
  if (!path)
    return (
      <Label variant="caption">Tap a path or shape to edit its nodes.</Label>
    );

  const types = [
    ...new Set(
      getSelectedReferences(editor, path).map(
        (reference) => getNode(path.subpaths, reference).type,
      ),
    ),
  ];
  return (
    <>
      <Select
        label="Node type"
        value={types.length === 1 ? types[0] : null}
        options={NODE_TYPE_OPTIONS.map((option) => ({
          ...option,
          disabled: types.length === 0,
        }))}
        onChange={(type) => setSelectedNodeType(editor, type)}
        style={styles.type}
      />
      <MenuButton
        icon="dots-horizontal"
        label="Node actions"
        getItems={() => getNodeMenuItems(editor)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete nodes"
        disabled={types.length === 0}
        onPress={() => deleteSelectedNodes(editor)}
      />
      <SnappingToggle />
      <IconButton
        icon="selection-multiple"
        label="Add to selection"
        isSelected={addsToSelection}
        onPress={() => store.setState({addsToSelection: !addsToSelection})}
      />
      <DrawingToggle name="usesAngleSteps" />
    </>
  );
}
