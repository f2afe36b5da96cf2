import {useStore} from 'zustand';

import {IconButton, Label, LengthField, MenuButton} from '../../../components';
import {locatePage} from '../../../document';
import {useDocumentUnits, useEditor, useEditorState} from '../../../editor';
import GuidesPanel from './GuidesPanel';
import {addCenterGuide, deleteGuides, setGuide} from './guide-actions';
import {createGuideStore} from './guide-store';

const styles = {
  hint: {flex: 1},
};

export default function GuideOptions() {
  const editor = useEditor();
  const units = useDocumentUnits();
  const store = editor.getResource(createGuideStore);
  const document = useEditorState((state) => state.document);
  const guide = useStore(
    store,
    ({draggedGuide, selectedGuideId}) =>
      draggedGuide ?? document.guides.get(selectedGuideId),
  );
  const page = guide && locatePage(document, guide.pageId).page;
  const getAddItems = () => [
    {
      label: 'Vertical guide',
      icon: 'border-vertical',
      onPress: () => addCenterGuide(editor, 'x'),
    },
    {
      label: 'Horizontal guide',
      icon: 'border-horizontal',
      onPress: () => addCenterGuide(editor, 'y'),
    },
  ];
  return (
    <>
      {guide ? (
        <>
          <LengthField
            {...units}
            label="Position"
            min={-page.bleed}
            max={(guide.axis === 'x' ? page.width : page.height) + page.bleed}
            value={guide.position}
            onCommit={(position) => setGuide(editor, {...guide, position})}
          />
          <IconButton
            icon="trash-can-outline"
            label="Delete guide"
            onPress={() => deleteGuides(editor, [guide.id])}
          />
        </>
      ) : (
        <Label variant="caption" style={styles.hint}>
          Drag a guide out of a ruler.
        </Label>
      )}
      <MenuButton icon="plus" label="Add guide" getItems={getAddItems} />
      <IconButton
        icon="grid"
        label="Grid settings"
        onPress={() => editor.openPanel(GuidesPanel)}
      />
    </>
  );
}
