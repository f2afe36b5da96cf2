// The Finder adds a resource fork for each file that it compresses.
const RESOURCE_FORK_PATTERN = /(^|\/)(__MACOSX\/|\._)/;

/** Returns the paths of an archive that match `pattern`, the least nested first. */
export function listArchivePaths({entries}, pattern) {
  const getDepth = (path) => path.split('/').length;
  return [...entries.keys()]
    .filter((path) => pattern.test(path) && !RESOURCE_FORK_PATTERN.test(path))
    .sort(
      (first, second) =>
        getDepth(first) - getDepth(second) || (first < second ? -1 : 1),
    );
}

export function getBaseName(path) {
  return path.split(/[/\\]/).pop();
}

export function findDesignMapPath(archive) {
  return listArchivePaths(archive, /(^|\/)designmap\.xml$/)[0];
}

/** A package holds its document in both formats. The IDML file sorts first. */
export function listPackagedDocumentPaths(archive) {
  return listArchivePaths(archive, /\.(idml|ind[dt])$/i).filter(
    (path) => !/(^|\/)Links\//.test(path),
  );
}

export function findPackagedDocumentPath(archive) {
  return listPackagedDocumentPaths(archive)[0];
}
