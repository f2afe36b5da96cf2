import {useEffect, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {Label, Touchable, useColors} from '../../../components';
import {getPageLabel, getSpreads} from '../../../document';
import {SpreadThumbnail, useEditor} from '../../../editor';
import {useActivePage} from './page-actions';

const THUMBNAIL_HEIGHT = 46;
const ITEM_PADDING = 6;
const SINGLE_ITEM_WIDTH = 60;
const FACING_ITEM_WIDTH = 92;

const styles = {
  list: {paddingHorizontal: 4},
  item: {
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 18,
  },
  pages: [StyleSheet.absoluteFill, {flexDirection: 'row', padding: 2}],
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderWidth: 2,
  },
};

/** The virtualized thumbnails of all spreads. It keeps the active page in view. */
export default function SpreadList({onOpenPage}) {
  const editor = useEditor();
  const colors = useColors();
  const listRef = useRef(null);
  const {document, page: activePage, spread: activeSpread} = useActivePage();
  const itemWidth = document.facingPages
    ? FACING_ITEM_WIDTH
    : SINGLE_ITEM_WIDTH;
  const activeIndex = activeSpread.isMaster ? 0 : activeSpread.index;
  const scrollToSpread = (index) =>
    listRef.current.scrollToIndex({index, viewPosition: 0.5, animated: false});
  useEffect(() => {
    scrollToSpread(activeIndex);
  }, [activeIndex]);

  function renderPage({page, pageIndex}) {
    const isActive = page.id === activePage.id;
    const showPage = () => editor.viewport.showPage(page.id);
    function openPage() {
      showPage();
      onOpenPage?.();
    }
    return (
      <Touchable
        key={page.id}
        aria-label={`Page ${pageIndex + 1}`}
        aria-selected={isActive}
        onPress={showPage}
        onLongPress={openPage}
        style={[
          styles.page,
          {borderColor: isActive ? colors.primary : 'transparent'},
        ]}>
        <Label variant="caption" numberOfLines={1}>
          {getPageLabel(document, pageIndex)}
        </Label>
      </Touchable>
    );
  }

  function renderSpread({item: spread}) {
    const scale = Math.min(
      THUMBNAIL_HEIGHT / spread.height,
      (itemWidth - 2 * ITEM_PADDING) / spread.width,
    );
    return (
      <View style={[styles.item, {width: itemWidth}]}>
        <SpreadThumbnail
          spread={spread}
          width={spread.width * scale}
          height={spread.height * scale}
        />
        <View style={styles.pages}>{spread.pages.map(renderPage)}</View>
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={getSpreads(document)}
      extraData={activePage}
      renderItem={renderSpread}
      getItemLayout={(spreads, index) => ({
        index,
        length: itemWidth,
        offset: index * itemWidth,
      })}
      onContentSizeChange={() => scrollToSpread(activeIndex)}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      showsHorizontalScrollIndicator={false}
    />
  );
}
