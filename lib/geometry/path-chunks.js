import {hasOverlap, uniteBounds} from './bounds';
import {getSubpathsBounds} from './path';
import {countNodes} from './path-editing';

/**
 * A long path is measured, searched and drawn in chunks, so that an edit repeats only the work for
 * the chunks that it changes. A chunk is a part of one long subpath, or several short subpaths.
 * `items` are the nodes or subpaths that it was made from.
 * @typedef {{items: object[], subpaths: Subpath[], bounds: Bounds | null}} PathChunk
 */

const CHUNK_NODE_COUNT = 64;
const MIN_CHUNKED_NODE_COUNT = 256;

const chunksByFirstItem = new WeakMap();
const chunkListsBySubpaths = new WeakMap();

// The indexed loops here run for every node in every frame of a drag, where callbacks are too slow.

function hasSameItems(chunk, items) {
  const chunkItems = chunk.items;
  for (let index = items.length - 1; index >= 0; index -= 1) {
    if (chunkItems[index] !== items[index]) return false;
  }
  return chunkItems.length === items.length;
}

function getChunk(items, subpaths) {
  let chunk = chunksByFirstItem.get(items[0]);
  if (!chunk || !hasSameItems(chunk, items)) {
    chunk = {items, subpaths, bounds: getSubpathsBounds(subpaths)};
    chunksByFirstItem.set(items[0], chunk);
  }
  return chunk;
}

function splitLongSubpath({isClosed, nodes}) {
  const entries = [];
  for (let start = 0; start < nodes.length - 1; start += CHUNK_NODE_COUNT) {
    const items = nodes.slice(start, start + CHUNK_NODE_COUNT + 1);
    const closesSubpath = isClosed && start + items.length === nodes.length;
    if (closesSubpath) items.push(nodes[0]);
    entries.push({
      chunk: getChunk(items, [{isClosed: false, nodes: items}]),
      continuesSubpath: start > 0,
      closesSubpath,
    });
  }
  return entries;
}

/** Returns runs of consecutive subpaths with at most CHUNK_NODE_COUNT nodes. A longer subpath is a run of its own. */
function groupSubpaths(subpaths) {
  const runs = [];
  let nodeCount = Infinity;
  subpaths.forEach((subpath) => {
    nodeCount += subpath.nodes.length;
    if (nodeCount > CHUNK_NODE_COUNT) {
      runs.push([]);
      nodeCount = subpath.nodes.length;
    }
    runs[runs.length - 1].push(subpath);
  });
  return runs;
}

/** Returns `{chunk, continuesSubpath, closesSubpath}` for each chunk in order, or null for a short path. */
export function getPathChunks(subpaths) {
  if (!chunkListsBySubpaths.has(subpaths)) {
    if (countNodes(subpaths) < MIN_CHUNKED_NODE_COUNT) return null;
    chunkListsBySubpaths.set(
      subpaths,
      groupSubpaths(subpaths).flatMap((run) =>
        run[0].nodes.length > CHUNK_NODE_COUNT
          ? splitLongSubpath(run[0])
          : {
              chunk: getChunk(run, run),
              continuesSubpath: false,
              closesSubpath: false,
            },
      ),
    );
  }
  return chunkListsBySubpaths.get(subpaths);
}

/** Like getSubpathsBounds, for a path that is measured again after small edits. */
export function getCachedPathBounds(subpaths) {
  return (
    getPathChunks(subpaths)?.reduce(
      (bounds, {chunk}) => uniteBounds(bounds, chunk.bounds),
      null,
    ) ?? getSubpathsBounds(subpaths)
  );
}

export function findNodesInBounds(subpaths, bounds) {
  const {minX, minY, maxX, maxY} = bounds;
  const candidates = getPathChunks(subpaths)
    ?.filter(({chunk}) => chunk.bounds && hasOverlap(chunk.bounds, bounds))
    .flatMap(({chunk}) => chunk.subpaths);
  const foundNodes = [];
  (candidates ?? subpaths).forEach(({nodes}) => {
    for (let index = 0; index < nodes.length; index += 1) {
      const node = nodes[index];
      if (node.x >= minX && node.x <= maxX && node.y >= minY && node.y <= maxY)
        foundNodes.push(node);
    }
  });
  return foundNodes;
}
