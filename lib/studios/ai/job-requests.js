import {UserError, waitForDuration} from '../../runtime';
import {createAccountStore, ignoreApiError} from '../../stores';

const POLL_INTERVAL_MS = 2000;
const TIMEOUT_MS = 120000;

const TIMEOUT_MESSAGE = 'This is taking too long. Please try again.';
const FAILURE_MESSAGES = {
  noSubject: 'No subject was found. Try a photo with a clear foreground.',
  queueTimeout: TIMEOUT_MESSAGE,
};
const DEFAULT_FAILURE_MESSAGE =
  'The image could not be processed. Please try again.';

/** Returns the steps of a job on the server, for the signed-in account. */
export function createJobRequests(app) {
  const {apiClient} = app.services;
  const {callRoute} = app.getResource(createAccountStore).getState();
  return {
    /** Resolves to the id of the new job. The upload times out only when it stops progressing. */
    async uploadImage({signal, onProgress, ...request}) {
      const controller = new AbortController();
      const abortUpload = () => controller.abort();
      let timeoutId = setTimeout(abortUpload, TIMEOUT_MS);
      function handleProgress(progress) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortUpload, TIMEOUT_MS);
        onProgress(progress);
      }
      signal.addEventListener('abort', abortUpload);
      try {
        return (
          await callRoute(apiClient.createJob, {
            ...request,
            signal: controller.signal,
            onProgress: handleProgress,
          })
        ).id;
      } catch (error) {
        throw controller.signal.aborted && !signal.aborted
          ? new UserError(TIMEOUT_MESSAGE)
          : error;
      } finally {
        clearTimeout(timeoutId);
      }
    },

    /**
     * Resolves to the job's `resultUrl`. The deadline is checked after a poll, so a job that
     * finished while the app was suspended is not lost.
     */
    async pollJob({jobId, signal, onStateChange}) {
      const deadline = Date.now() + TIMEOUT_MS;
      for (;;) {
        const {state, error, resultUrl} = await callRoute(apiClient.getJob, {
          jobId,
          signal,
        });
        if (state === 'done') return resultUrl;
        if (state === 'failed' || state === 'cancelled')
          throw new UserError(
            FAILURE_MESSAGES[error] ?? DEFAULT_FAILURE_MESSAGE,
          );
        if (Date.now() >= deadline) throw new UserError(TIMEOUT_MESSAGE);
        onStateChange(state);
        await waitForDuration(POLL_INTERVAL_MS, signal);
      }
    },

    downloadResult: (request) => callRoute(apiClient.downloadResult, request),

    /** Stops a job and deletes its images. If this fails, the server deletes them when they expire. */
    deleteJob: (jobId) =>
      callRoute(apiClient.cancelJob, {jobId}).catch(ignoreApiError),
  };
}
