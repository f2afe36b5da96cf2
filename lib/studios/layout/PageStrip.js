import {FlatList} from 'react-native';

import {IconButton, Label, Row, Touchable, useColors} from '../../components';
import {getSpreads, insertPage} from '../../document';
import {SpreadThumbnail, useEditor, useEditorState} from '../../editor';

const THUMBNAIL_HEIGHT = 52;
const MAX_THUMBNAIL_WIDTH = 104;

const styles = {
  strip: {gap: 0, paddingRight: 4, borderTopWidth: 1},
  list: {paddingHorizontal: 8},
  item: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: 4,
    marginHorizontal: 2,
    padding: 3,
    paddingBottom: 0,
    gap: 2,
    borderWidth: 2,
  },
};

export default function PageStrip() {
  const editor = useEditor();
  const colors = useColors();
  const spreads = useEditorState(({document}) => getSpreads(document));
  const activePageId = useEditorState((state) => state.activePageId);

  function addPage() {
    const pageIndex = editor.getDocument().pages.length - 1;
    if (editor.execute('Add page', (draft) => insertPage(draft, {pageIndex}))) {
      editor.viewport.showPage(editor.getDocument().pages[pageIndex + 1].id);
    }
  }

  function renderSpread({item: spread}) {
    const label = spread.pages.map(({pageIndex}) => pageIndex + 1).join('–');
    const isActive = spread.pages.some(({page}) => page.id === activePageId);
    const scale = Math.min(
      THUMBNAIL_HEIGHT / spread.height,
      MAX_THUMBNAIL_WIDTH / spread.width,
    );
    return (
      <Touchable
        aria-label={`Page ${label}`}
        aria-selected={isActive}
        onPress={() => editor.viewport.showPage(spread.id)}
        style={[
          styles.item,
          {borderColor: isActive ? colors.primary : colors.bar},
        ]}>
        <SpreadThumbnail
          spread={spread}
          width={spread.width * scale}
          height={spread.height * scale}
        />
        <Label variant="caption">{label}</Label>
      </Touchable>
    );
  }

  const pageCount = editor.getDocument().pages.length;
  return (
    <Row
      style={[
        styles.strip,
        {backgroundColor: colors.bar, borderColor: colors.divider},
      ]}>
      <FlatList
        horizontal
        data={spreads}
        extraData={activePageId}
        renderItem={renderSpread}
        windowSize={3}
        contentContainerStyle={styles.list}
        showsHorizontalScrollIndicator={false}
      />
      <Label variant="caption">
        {pageCount === 1 ? '1 page' : `${pageCount} pages`}
      </Label>
      <IconButton icon="plus" label="Add page" onPress={addPage} />
    </Row>
  );
}
