import {useStore} from 'zustand';

import {IconButton, MenuButton} from '../../components';
import {useEditor, useEditorState} from '../editor-context';
import {deleteSelection} from '../layers/layer-actions';
import {getLayerMenuItems} from '../layers/layer-menus';
import {SnappingToggle, getArrangeItems} from '../selection';
import {createMoveOptionsStore} from './move-options-store';

const TOGGLES = [
  {
    key: 'addsToSelection',
    icon: 'selection-multiple',
    label: 'Add to selection',
  },
  {key: 'keepsProportions', icon: 'aspect-ratio', label: 'Keep proportions'},
  {key: 'rotatesInSteps', icon: 'angle-acute', label: 'Rotate in 15° steps'},
];

export default function MoveOptions() {
  const editor = useEditor();
  const store = editor.getResource(createMoveOptionsStore);
  const options = useStore(store);
  const hasSelection = useEditorState(
    ({selectedLayerIds}) => selectedLayerIds.length > 0,
  );
  return (
    <>
      {TOGGLES.map(({key, icon, label}) => (
        <IconButton
          key={key}
          icon={icon}
          label={label}
          isSelected={options[key]}
          onPress={() => store.setState({[key]: !options[key]})}
        />
      ))}
      <SnappingToggle />
      <MenuButton
        icon="align-horizontal-left"
        label="Arrange"
        disabled={!hasSelection}
        getItems={() => getArrangeItems(editor)}
      />
      <MenuButton
        icon="content-copy"
        label="Edit"
        getItems={() => getLayerMenuItems(editor)}
      />
      <IconButton
        icon="trash-can-outline"
        label="Delete selection"
        disabled={!hasSelection}
        onPress={() => deleteSelection(editor)}
      />
    </>
  );
}
