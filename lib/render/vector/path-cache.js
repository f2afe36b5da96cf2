import {LRUCache} from 'lru-cache';

import {countNodes, getSubpathsBounds, uniteBounds} from '../../geometry';
import {addSubpath, buildSkiaPath, createSkiaPath} from '../skia';

// A long subpath is cached in chunks, so that moving a node rebuilds only the chunk that holds it.
const CHUNK_SEGMENT_COUNT = 192;
const MIN_CACHED_NODE_COUNT = 2 * CHUNK_SEGMENT_COUNT;
const MAX_CHUNK_COUNT = 4096;

function createChunkCache() {
  const chunks = new LRUCache({
    max: MAX_CHUNK_COUNT,
    dispose: ({path}) => path?.dispose(),
  });
  return {chunks, dispose: () => chunks.clear()};
}

function isChunkCurrent(chunk, nodes, start, end) {
  const chunkNodes = chunk.subpath.nodes;
  if (
    chunkNodes.length !== end - start + 1 ||
    chunkNodes[end - start] !== nodes[end % nodes.length]
  )
    return false;
  for (let index = start; index < end; index += 1) {
    if (chunkNodes[index - start] !== nodes[index]) return false;
  }
  return true;
}

/** Calls `visit({subpath, bounds, path}, isFirst)`. A chunk is valid only during that call. */
function forEachChunk(context, {isClosed, nodes}, visit) {
  const {chunks} = context.getResource(createChunkCache);
  const segmentCount = isClosed ? nodes.length : nodes.length - 1;
  for (let start = 0; start < segmentCount; start += CHUNK_SEGMENT_COUNT) {
    const end = Math.min(segmentCount, start + CHUNK_SEGMENT_COUNT);
    let chunk = chunks.get(nodes[start]);
    if (!chunk || !isChunkCurrent(chunk, nodes, start, end)) {
      const subpath = {
        isClosed: false,
        nodes: [...nodes.slice(start, end), nodes[end % nodes.length]],
      };
      chunk = {subpath, bounds: getSubpathsBounds([subpath]), path: null};
      chunks.set(nodes[start], chunk);
    }
    visit(chunk, start === 0);
  }
}

function isLongPath(subpaths) {
  return countNodes(subpaths) >= MIN_CACHED_NODE_COUNT;
}

/** Like createSkiaPath, for a path that is drawn again after small edits. The caller owns the result. */
export function createEditablePath(context, subpaths, fillRule) {
  const {Skia} = context;
  if (!isLongPath(subpaths)) return createSkiaPath(Skia, subpaths, fillRule);
  return buildSkiaPath(Skia, fillRule, (builder) =>
    subpaths.forEach((subpath) => {
      if (subpath.nodes.length < 3) {
        addSubpath(builder, subpath);
        return;
      }
      forEachChunk(context, subpath, (chunk, isFirst) => {
        chunk.path ??= createSkiaPath(Skia, [chunk.subpath]);
        builder.addPath(chunk.path, undefined, !isFirst);
      });
      if (subpath.isClosed) builder.close();
    }),
  );
}

const boundsBySubpaths = new WeakMap();

/** Like getSubpathsBounds, for a path that is measured again after small edits. */
export function getEditablePathBounds(context, subpaths) {
  if (!isLongPath(subpaths)) return getSubpathsBounds(subpaths);
  if (!boundsBySubpaths.has(subpaths)) {
    let bounds = null;
    subpaths.forEach((subpath) =>
      forEachChunk(context, subpath, (chunk) => {
        bounds = uniteBounds(bounds, chunk.bounds);
      }),
    );
    boundsBySubpaths.set(subpaths, bounds);
  }
  return boundsBySubpaths.get(subpaths);
}
