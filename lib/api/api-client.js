import axios from 'axios';

import {throwIfCancelled} from '../runtime';
import {ApiError, NO_REPLY} from './api-error';
import {
  getAccountResponse,
  getJobResponse,
  submitReceiptResponse,
  verifyCodeResponse,
} from './generated/schemas';

// These three equal the limits in server/app/limits.py.
export const MAX_UPLOAD_BYTE_SIZE = 100 * 1024 ** 2;
export const MAX_UPLOAD_MEGAPIXELS = 26;
export const MAX_UPLOAD_SIDE = 30000;

const REQUEST_TIMEOUT_MS = 20000;

const JOB_MESSAGES = {404: 'This result is no longer available. Try again.'};

/**
 * Moves files without loading them into JavaScript.
 * @typedef {object} FileTransfer
 * @property {(path: string, type: string) => Promise<object>} createFormPart A FormData value.
 * @property {({url, headers, path, signal, onProgress}) => Promise<number>} downloadFile
 *   Resolves to the HTTP status, and rejects if there is no complete reply.
 */

/**
 * Returns the routes of the server. Each validates its reply, and rejects with an ApiError.
 * `adapter` replaces the transport of axios.
 */
export function createApiClient({baseUrl, fileTransfer, adapter}) {
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    adapter,
  });
  const createHeaders = (token) =>
    token ? {Authorization: `Bearer ${token}`} : {};

  async function sendRequest(
    method,
    url,
    {token, schema, messages, headers, ...options},
  ) {
    const {data} = await http
      .request({
        method,
        url,
        headers: {...createHeaders(token), ...headers},
        ...options,
      })
      .catch((error) => {
        throwIfCancelled(options.signal);
        throw new ApiError(error.response?.status ?? NO_REPLY, messages);
      });
    return schema?.parse(data);
  }

  return {
    requestCode: ({email}) =>
      sendRequest('post', '/auth/code', {
        data: {email},
        messages: {
          422: 'Deckle cannot send mail to this address. Check it and try again.',
          429: 'Too many codes were requested. Try again later.',
          503: 'The code could not be sent. Check the address, or try again in a few minutes.',
        },
      }),

    verifyCode: ({email, code}) =>
      sendRequest('post', '/auth/verify', {
        data: {email, code},
        schema: verifyCodeResponse,
        messages: {
          400: 'This code is wrong or has expired. Check it, or send a new one.',
          429: 'Too many attempts. Try again later.',
        },
      }),

    signOut: ({token}) => sendRequest('post', '/auth/signout', {token}),

    getAccount: ({token}) =>
      sendRequest('get', '/account', {token, schema: getAccountResponse}),

    deleteAccount: ({token}) => sendRequest('delete', '/account', {token}),

    submitReceipt: ({token, receipt}) =>
      sendRequest('post', '/account/receipt', {
        token,
        data: {receipt},
        schema: submitReceiptResponse,
        messages: {
          [NO_REPLY]:
            'Could not reach Deckle to confirm your purchase. Check your connection, then tap Restore.',
          400: 'The store did not confirm this purchase. Tap Restore to try again.',
          409: 'This purchase belongs to another Deckle account. Sign in with that account’s email.',
        },
      }),

    /** Uploads the PNG or JPEG at `path`. A slow upload has no time limit, so only `signal` ends it. */
    async createJob({token, path, tool, strength, signal, onProgress}) {
      const data = new FormData();
      data.append('tool', tool);
      data.append('strength', String(strength));
      data.append(
        'image',
        await fileTransfer.createFormPart(path, 'application/octet-stream'),
      );
      return sendRequest('post', '/ai/jobs', {
        token,
        data,
        signal,
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: 0,
        onUploadProgress: ({progress}) => onProgress(progress),
        schema: getJobResponse,
        messages: {
          413: 'This image is too large to upload.',
          429: 'Your other images are still being processed. Try again in a minute.',
        },
      });
    },

    getJob: ({token, jobId, signal}) =>
      sendRequest('get', `/ai/jobs/${jobId}`, {
        token,
        signal,
        schema: getJobResponse,
        messages: JOB_MESSAGES,
      }),

    cancelJob: ({token, jobId}) =>
      sendRequest('delete', `/ai/jobs/${jobId}`, {token}),

    async downloadResult({token, resultUrl, ...options}) {
      const status = await fileTransfer
        .downloadFile({
          url: http.getUri({url: resultUrl}),
          headers: createHeaders(token),
          ...options,
        })
        .catch(() => NO_REPLY);
      throwIfCancelled(options.signal);
      if (status !== 200) throw new ApiError(status, JOB_MESSAGES);
    },
  };
}
