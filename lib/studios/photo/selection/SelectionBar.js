import {
  Button,
  CORNER_RADIUS,
  FLOATING_SHADOW,
  IconButton,
  Row,
  useColors,
} from '../../../components';
import {getPixelSelection} from '../../../document';
import {useEditor, useEditorState} from '../../../editor';
import RefineSelectionPanel from './RefineSelectionPanel';
import {deselectPixels, invertSelection} from './selection-actions';
import {copySelectionToLayer, maskWithSelection} from './selection-layers';

const ACTIONS = {
  Mask: maskWithSelection,
  'New layer': copySelectionToLayer,
  Invert: invertSelection,
  Refine: (editor) => editor.openPanel(RefineSelectionPanel),
};

const styles = {
  bar: {
    position: 'absolute',
    top: 10,
    alignSelf: 'center',
    gap: 0,
    borderRadius: CORNER_RADIUS,
    boxShadow: FLOATING_SHADOW,
  },
  button: {paddingHorizontal: 12, backgroundColor: 'transparent'},
};

/** What can be done with the pixel selection. It shows in every studio, since it limits painting. */
export default function SelectionBar() {
  const editor = useEditor();
  const colors = useColors();
  const isShown = useEditorState(
    ({document, temporaryTool}) =>
      !temporaryTool &&
      getPixelSelection(document, editor.getActiveSpread()) !== null,
  );
  if (!isShown) return null;
  return (
    <Row
      role="toolbar"
      aria-label="Selection"
      style={[styles.bar, {backgroundColor: colors.bar}]}>
      {Object.entries(ACTIONS).map(([label, runAction]) => (
        <Button
          key={label}
          label={label}
          variant="flat"
          onPress={() => runAction(editor)}
          style={styles.button}
        />
      ))}
      <IconButton
        icon="select-off"
        label="Deselect"
        onPress={() => deselectPixels(editor)}
      />
    </Row>
  );
}
