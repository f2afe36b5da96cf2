import {LRUCache} from 'lru-cache';

import {getPathChunks} from '../../geometry';
import {buildSkiaPath, createSkiaPath} from '../skia';

const MAX_CHUNK_COUNT = 4096;

/** A context resource. `latest` serves the overlay, which draws the edited path again in the same frame. */
function createPathCache() {
  const cache = {
    chunkPaths: new LRUCache({
      max: MAX_CHUNK_COUNT,
      dispose: (path) => path.dispose(),
    }),
    latest: null,
    dispose() {
      cache.chunkPaths.clear();
      cache.latest?.path.dispose();
    },
  };
  return cache;
}

/**
 * Like createSkiaPath, for a path that is drawn again after small edits. The result is valid until
 * the next call or the end of `scope`.
 */
export function getCachedSkiaPath(context, scope, {subpaths, fillRule}) {
  const {Skia} = context;
  const entries = getPathChunks(subpaths);
  if (!entries) return scope.add(createSkiaPath(Skia, subpaths, fillRule));
  const cache = context.getResource(createPathCache);
  if (
    cache.latest?.subpaths !== subpaths ||
    cache.latest.fillRule !== fillRule
  ) {
    const path = buildSkiaPath(Skia, fillRule, (builder) =>
      entries.forEach(({chunk, continuesSubpath, closesSubpath}) => {
        if (!cache.chunkPaths.has(chunk))
          cache.chunkPaths.set(chunk, createSkiaPath(Skia, chunk.subpaths));
        builder.addPath(
          cache.chunkPaths.get(chunk),
          undefined,
          continuesSubpath,
        );
        if (closesSubpath) builder.close();
      }),
    );
    cache.latest?.path.dispose();
    cache.latest = {subpaths, fillRule, path};
  }
  return cache.latest.path;
}
