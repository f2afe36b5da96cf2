import {
  getAncestorIds,
  getChildIds,
  getPositionAbove,
  getSpreadLayerIds,
} from '../../document';
import {clampNumber} from '../../geometry';
import {createTextMatcher} from '../../runtime';

export const ROW_HEIGHT = 52;

/**
 * Returns the rows `{id, depth}` of the Layers panel, top to bottom. A mask follows its layer. With
 * a `query`, the rows are the matching layers at any depth.
 */
export function listLayerRows(document, spread, {expandedIds, query}) {
  const matchesQuery = query && createTextMatcher(query);
  const rows = [];
  function appendRows(layerIds, depth) {
    for (let index = layerIds.length - 1; index >= 0; index -= 1) {
      const {id, name, maskId} = document.layers.get(layerIds[index]);
      if (!query || matchesQuery(name))
        rows.push({id, depth: query ? 0 : depth});
      if (maskId) appendRows([maskId], depth + 1);
      if (query || expandedIds.has(id))
        appendRows(getChildIds(document, id), depth + 1);
    }
  }
  appendRows(getSpreadLayerIds(document, spread), 0);
  return rows;
}

function getDropSide(layer, fraction, isExpanded) {
  if (
    layer.type === 'group' &&
    fraction > 0.25 &&
    (fraction < 0.75 || isExpanded)
  )
    return 'inside';
  return fraction < 0.5 && !layer.maskSettings ? 'above' : 'below';
}

/**
 * Returns `{rowId, side, position}` for dropping `layerIds` at the offset `y` in the list, or null
 * where that would put a layer into itself.
 */
export function findDropTarget(document, {rows, expandedIds, layerIds, y}) {
  const rowIndex = clampNumber(Math.floor(y / ROW_HEIGHT), 0, rows.length - 1);
  const layer = document.layers.get(rows[rowIndex].id);
  const {pageId: ownPageId} = document.layers.get(layerIds[0]);
  if (y > rows.length * ROW_HEIGHT) {
    return {
      rowId: layer.id,
      side: 'below',
      position: {pageId: ownPageId, index: 0},
    };
  }
  if (
    [layer.id, ...getAncestorIds(document, layer.id)].some((id) =>
      layerIds.includes(id),
    )
  ) {
    return null;
  }
  const side = getDropSide(
    layer,
    y / ROW_HEIGHT - rowIndex,
    expandedIds.has(layer.id),
  );
  if (side === 'inside') {
    return {
      rowId: layer.id,
      side,
      position: {pageId: layer.pageId, parentId: layer.id},
    };
  }
  const {pageId, parentId, index} = getPositionAbove(document, layer.id);
  // The top level is shared by both pages of a spread, so a layer there stays on its own page.
  return {
    rowId: layer.id,
    side,
    position: {
      pageId: parentId ? pageId : ownPageId,
      parentId,
      index: side === 'above' ? index : index - 1,
    },
  };
}
