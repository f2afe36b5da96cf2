import {useEffect, useMemo, useState} from 'react';
import {FlatList} from 'react-native';

import {EmptyState} from '../../components';
import {getAncestorIds, locatePage} from '../../document';
import {useEditor, useEditorState} from '../editor-context';
import LayerRow from './LayerRow';
import {ROW_HEIGHT, listLayerRows} from './layer-rows';
import {useLayerDrag} from './use-layer-drag';

// A selected row further down than this is scrolled into view when the list opens.
const INITIAL_ROW_COUNT = 8;

function toggleMember(values, value) {
  return values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];
}

function addAncestors(expandedIds, {document, selectedLayerIds}) {
  const missingIds = selectedLayerIds
    .flatMap((id) => getAncestorIds(document, id))
    .filter((id) => !expandedIds.has(id));
  return missingIds.length > 0
    ? new Set([...expandedIds, ...missingIds])
    : expandedIds;
}

/** The virtualized layer tree of the active spread. A long press adds a row to the selection. */
export default function LayerList({query}) {
  const editor = useEditor();
  const [document, selectedLayerIds, activePageId] = useEditorState((state) => [
    state.document,
    state.selectedLayerIds,
    state.activePageId,
  ]);
  const {spread} = locatePage(document, activePageId);
  const [expandedIds, setExpandedIds] = useState(() =>
    addAncestors(new Set(), editor.store.getState()),
  );
  useEffect(
    () =>
      setExpandedIds((current) =>
        addAncestors(current, editor.store.getState()),
      ),
    [editor, selectedLayerIds],
  );
  const rows = useMemo(
    () => listLayerRows(document, spread, {expandedIds, query}),
    [document, spread, expandedIds, query],
  );
  const [initialIndex] = useState(() =>
    rows.findIndex(({id}) => id === selectedLayerIds[0]),
  );
  const {listProps, createDragHandlers, dropTarget, draggedIds} = useLayerDrag({
    rows,
    expandedIds,
  });

  function renderRow({item: {id, depth}, index}) {
    const layer = document.layers.get(id);
    return (
      <LayerRow
        layer={layer}
        depth={depth}
        isSelected={selectedLayerIds.includes(id)}
        isExpanded={expandedIds.has(id)}
        isDragged={draggedIds.includes(id)}
        dropSide={dropTarget?.rowId === id ? dropTarget.side : null}
        dragHandlers={
          query || layer.maskSettings ? null : createDragHandlers(index)
        }
        onPress={() => editor.selectLayers([id])}
        onLongPress={() =>
          editor.selectLayers(toggleMember(selectedLayerIds, id))
        }
        onToggleExpanded={() =>
          setExpandedIds(new Set(toggleMember([...expandedIds], id)))
        }
      />
    );
  }

  return (
    <FlatList
      {...listProps}
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({
        length: ROW_HEIGHT,
        offset: ROW_HEIGHT * index,
        index,
      })}
      initialNumToRender={INITIAL_ROW_COUNT}
      initialScrollIndex={
        initialIndex >= INITIAL_ROW_COUNT ? initialIndex - 2 : 0
      }
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={
        query ? (
          <EmptyState
            title="No matches"
            message="Try another part of the name."
          />
        ) : (
          <EmptyState
            title="No layers yet"
            message="Draw on the page, or add a layer."
          />
        )
      }
    />
  );
}
