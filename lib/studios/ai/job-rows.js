const JOBS_KEY = 'aiJobs';

/**
 * @typedef {object} AiJob
 * @property {string} id
 * @property {string} documentId
 * @property {string} layerId
 * @property {'denoise' | 'deblur' | 'cutout'} tool
 * @property {number} strength
 * @property {'uploading' | 'queued' | 'processing' | 'done' | 'failed' | 'cancelled'} state
 * @property {string | null} resultPath
 * @property {string | null} error A message for the user.
 * @property {string} [serverJobId] Set while the server holds the job.
 * @property {object} [original] As in AiResult, once the upload is written.
 * @property {object} [output] As in AiResult, once the job is done.
 */

/** Returns the stored AiJob of a document, or null. */
export function readJob({services: {keyValueStore}}, documentId) {
  return (
    keyValueStore
      .getItem(JOBS_KEY)
      ?.find((job) => job.documentId === documentId) ?? null
  );
}

/** Replaces the job of a document, or removes it for null. Jobs of deleted documents are dropped. */
export function writeJob(
  {repository, services: {keyValueStore}},
  documentId,
  job,
) {
  const documentIndex = repository.readIndex();
  const otherJobs = (keyValueStore.getItem(JOBS_KEY) ?? []).filter(
    (other) =>
      other.documentId !== documentId && other.documentId in documentIndex,
  );
  keyValueStore.setItem(JOBS_KEY, job ? [...otherJobs, job] : otherJobs);
}
