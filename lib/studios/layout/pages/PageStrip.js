import {View} from 'react-native';

import {
  Button,
  IconButton,
  Label,
  Row,
  Touchable,
  useColors,
} from '../../../components';
import {useEditor} from '../../../editor';
import {useTextSessionState} from '../../../editor/text';
import PagesPanel from './PagesPanel';
import SpreadList from './SpreadList';
import {addPageAfter, leaveMaster, useActivePage} from './page-actions';

const styles = {
  strip: {gap: 0, paddingRight: 4, borderTopWidth: 1},
  masterBar: {paddingVertical: 6, paddingHorizontal: 12},
  masterName: {flex: 1},
  count: {justifyContent: 'center', paddingHorizontal: 8},
};

/** The thumbnails below the canvas, or the name of the master that is being edited. Typing hides it. */
export default function PageStrip() {
  const editor = useEditor();
  const colors = useColors();
  const {document, page, spread} = useActivePage();
  const isTyping = useTextSessionState(({storyId}) => storyId !== null);
  if (isTyping) return null;
  if (spread.isMaster) {
    return (
      <Row style={[styles.masterBar, {backgroundColor: colors.selected}]}>
        <View style={styles.masterName}>
          <Label variant="strong" numberOfLines={1}>
            {page.name}
          </Label>
          <Label variant="caption">Appears on each page that uses it.</Label>
        </View>
        <Button label="Back to pages" onPress={() => leaveMaster(editor)} />
      </Row>
    );
  }
  const pageCount = document.pages.length;
  const openPanel = () => editor.openPanel(PagesPanel);
  return (
    <Row
      style={[
        styles.strip,
        {backgroundColor: colors.bar, borderColor: colors.divider},
      ]}>
      <SpreadList onOpenPage={openPanel} />
      <Touchable onPress={openPanel} style={styles.count}>
        <Label color="primaryText">
          {pageCount === 1 ? '1 page' : `${pageCount} pages`}
        </Label>
      </Touchable>
      <IconButton
        icon="plus"
        label="Add page"
        onPress={() => addPageAfter(editor, pageCount - 1)}
      />
    </Row>
  );
}
