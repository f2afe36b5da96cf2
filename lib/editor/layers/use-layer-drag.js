import {useEffect, useRef, useState} from 'react';

import {moveLayers} from '../../document';
import {clampNumber} from '../../geometry';
import {useEditor} from '../editor-context';
import {ROW_HEIGHT, findDropTarget} from './layer-rows';

const SCROLL_INTERVAL_MS = 30;
const SCROLL_STEP = 10;

/** Reorders layers by dragging a row, and scrolls the list when the drag reaches its edge. */
export function useLayerDrag({rows, expandedIds}) {
  const editor = useEditor();
  const listRef = useRef(null);
  const metrics = useRef({scrollY: 0, height: 0});
  /** `y` is relative to the visible part of the list. */
  const [drag, setDrag] = useState(null);
  const dropTarget =
    drag &&
    findDropTarget(editor.getDocument(), {
      rows,
      expandedIds,
      layerIds: drag.layerIds,
      y: drag.y + drag.scrollY,
    });
  const scrollDirection = drag
    ? Number(drag.y > metrics.current.height - ROW_HEIGHT / 4) -
      Number(drag.y < ROW_HEIGHT / 4)
    : 0;

  useEffect(() => {
    if (scrollDirection === 0) return undefined;
    const intervalId = setInterval(() => {
      const maxScrollY = Math.max(
        0,
        rows.length * ROW_HEIGHT - metrics.current.height,
      );
      const scrollY = clampNumber(
        metrics.current.scrollY + scrollDirection * SCROLL_STEP,
        0,
        maxScrollY,
      );
      metrics.current.scrollY = scrollY;
      listRef.current.scrollToOffset({offset: scrollY, animated: false});
      setDrag((current) => current && {...current, scrollY});
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [scrollDirection, rows.length]);

  function createDragHandlers(rowIndex) {
    return {
      onStart() {
        const {selectedLayerIds, document} = editor.store.getState();
        const {id} = rows[rowIndex];
        const layerIds = (
          selectedLayerIds.includes(id) ? selectedLayerIds : [id]
        ).filter((layerId) => !document.layers.get(layerId).maskSettings);
        const {scrollY} = metrics.current;
        const startY = (rowIndex + 0.5) * ROW_HEIGHT - scrollY;
        setDrag({layerIds, startY, y: startY, scrollY});
      },
      onMove: ({dy}) =>
        setDrag((current) => current && {...current, y: current.startY + dy}),
      onEnd() {
        if (dropTarget)
          editor.execute('Reorder layers', (draft) =>
            moveLayers(draft, {
              layerIds: drag.layerIds,
              position: dropTarget.position,
            }),
          );
        setDrag(null);
      },
      onCancel: () => setDrag(null),
    };
  }

  const listProps = {
    ref: listRef,
    scrollEnabled: !drag,
    scrollEventThrottle: 16,
    onScroll: ({nativeEvent}) =>
      Object.assign(metrics.current, {scrollY: nativeEvent.contentOffset.y}),
    onLayout: ({nativeEvent}) =>
      Object.assign(metrics.current, {height: nativeEvent.layout.height}),
  };
  return {
    listProps,
    createDragHandlers,
    dropTarget,
    draggedIds: drag?.layerIds ?? [],
  };
}
