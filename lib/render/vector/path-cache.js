import {LRUCache} from 'lru-cache';

import {getPathChunks} from '../../geometry';
import {buildSkiaPath, createSkiaPath} from '../skia';

const MAX_CHUNK_COUNT = 8192;
const MAX_RUN_COUNT = 8;

/**
 * A context resource. `runs` holds consecutive chunks as one path, by the first of them. `latest`
 * serves the overlay, which draws the edited path again in the same frame.
 */
function createPathCache() {
  const cache = {
    chunkPaths: new LRUCache({
      max: MAX_CHUNK_COUNT,
      dispose: (path) => path.dispose(),
    }),
    runs: new LRUCache({
      max: MAX_RUN_COUNT,
      dispose: ({path}) => path.dispose(),
    }),
    latest: null,
    dispose() {
      cache.chunkPaths.clear();
      cache.runs.clear();
      cache.latest?.path.dispose();
    },
  };
  return cache;
}

function isSameEntry(entry, other) {
  return (
    entry.chunk === other?.chunk &&
    entry.continuesSubpath === other.continuesSubpath &&
    entry.closesSubpath === other.closesSubpath
  );
}

function getRunPath(Skia, {chunkPaths, runs}, entries) {
  const run = runs.get(entries[0].chunk);
  if (
    run?.entries.length === entries.length &&
    entries.every((entry, index) => isSameEntry(entry, run.entries[index]))
  )
    return run.path;
  const path = buildSkiaPath(Skia, 'nonzero', (builder) =>
    entries.forEach(({chunk, continuesSubpath, closesSubpath}) => {
      if (!chunkPaths.has(chunk))
        chunkPaths.set(chunk, createSkiaPath(Skia, chunk.subpaths));
      builder.addPath(chunkPaths.get(chunk), undefined, continuesSubpath);
      if (closesSubpath) builder.close();
    }),
  );
  runs.set(entries[0].chunk, {entries, path});
  return path;
}

/** Returns the runs before, at and after an edit. The outer two stay the same throughout a drag. */
function splitAtEdit(entries, previousEntries = []) {
  const isChanged = entries.map(
    (entry, index) => !isSameEntry(entry, previousEntries[index]),
  );
  const start = Math.max(0, isChanged.indexOf(true));
  const end = isChanged.lastIndexOf(true) + 1;
  return [
    entries.slice(0, start),
    entries.slice(start, end),
    entries.slice(end),
  ].filter((run) => run.length > 0);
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
  const {latest} = cache;
  if (latest?.entries === entries && latest.fillRule === fillRule)
    return latest.path;
  const path = buildSkiaPath(Skia, fillRule, (builder) =>
    splitAtEdit(entries, latest?.entries).forEach((run) =>
      builder.addPath(
        getRunPath(Skia, cache, run),
        undefined,
        run[0].continuesSubpath,
      ),
    ),
  );
  latest?.path.dispose();
  cache.latest = {entries, fillRule, path};
  return path;
}
