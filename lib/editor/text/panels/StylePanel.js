import {useState} from 'react';

import {
  EmptyState,
  IconButton,
  Label,
  MenuButton,
  NameDialog,
  SegmentedControl,
} from '../../../components';
import {
  deleteTextStyle,
  getDefaultFormat,
  getStyleChain,
  getStyleFormat,
  updateTextStyle,
} from '../../../document';
import {useEditor, useEditorState} from '../../editor-context';
import Panel from '../../panels/Panel';
import CharacterControls from './CharacterControls';
import ParagraphControls from './ParagraphControls';
import SelectField from './SelectField';

const TAB_OPTIONS = [
  {value: 'character', label: 'Character'},
  {value: 'paragraph', label: 'Paragraph'},
];

/** Edits a named style. `previousPanel` is the panel to go back to, if there is one. */
export default function StylePanel({collection, styleId, previousPanel}) {
  const editor = useEditor();
  const textStyles = useEditorState(({document}) => document[collection]);
  const [tab, setTab] = useState('character');
  const [isRenaming, setIsRenaming] = useState(false);
  const goBack = () => editor.store.setState({panel: previousPanel});
  const backButton = (
    <IconButton icon="arrow-left" label="Back to styles" onPress={goBack} />
  );
  const style = textStyles.get(styleId);
  if (!style) {
    return (
      <Panel title="Style" actions={backButton}>
        <EmptyState
          title="This style was removed"
          message="Go back to choose another."
        />
      </Panel>
    );
  }

  const updateStyle = (fields, ...recipes) =>
    editor.execute('Edit style', ...recipes, (draft) =>
      updateTextStyle(draft, {collection, styleId, ...fields}),
    );
  function renameStyle(name) {
    setIsRenaming(false);
    updateStyle({name});
  }
  function resetStyle() {
    editor.execute('Reset style', (draft) => {
      draft[collection].get(styleId).format = {};
    });
  }
  function deleteStyle() {
    goBack();
    editor.execute('Delete style', (draft) =>
      deleteTextStyle(draft, {collection, styleId}),
    );
  }
  const getMenuItems = () => [
    {
      label: 'Rename',
      icon: 'pencil-outline',
      onPress: () => setIsRenaming(true),
    },
    {
      label: 'Inherit all settings',
      icon: 'backup-restore',
      onPress: resetStyle,
    },
    {label: 'Delete style', icon: 'trash-can-outline', onPress: deleteStyle},
  ];
  const parentOptions = [...textStyles.values()]
    .filter(({id}) => !getStyleChain(textStyles, id).includes(style))
    .map(({id, name}) => ({value: id, label: name}));
  const Controls = tab === 'character' ? CharacterControls : ParagraphControls;
  const actions = (
    <>
      {backButton}
      <MenuButton label="Style options" getItems={getMenuItems} />
    </>
  );
  return (
    <Panel title={style.name} actions={actions}>
      <Label variant="caption">
        Changes apply to all text in this style, and to styles that are based on
        it.
      </Label>
      <SelectField
        label="Based on"
        value={style.basedOnId}
        options={[{value: null, label: 'No style'}, ...parentOptions]}
        onChange={(basedOnId) => updateStyle({basedOnId})}
      />
      {collection === 'paragraphStyles' && (
        <SegmentedControl value={tab} options={TAB_OPTIONS} onChange={setTab} />
      )}
      <Controls
        format={{
          ...getDefaultFormat(editor.getDocument()),
          ...getStyleFormat(textStyles, styleId),
        }}
        onChange={(format, ...recipes) => updateStyle({format}, ...recipes)}
      />
      {isRenaming && (
        <NameDialog
          title="Rename style"
          initialName={style.name}
          onConfirm={renameStyle}
          onCancel={() => setIsRenaming(false)}
        />
      )}
    </Panel>
  );
}
