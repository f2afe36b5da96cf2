import {AxiosError} from 'axios';

import {waitForDuration} from '../../../lib/runtime';
import {createAccountRoutes} from './account-routes';
import {createJobRoutes} from './job-routes';

const JOB_ID_PATTERN = /[0-9a-f-]{36}/;
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * The server's routes in memory, behind an axios `adapter`. Its `mode` is 'normal', 'fail' or
 * 'hang' for every request, or 'failJobs' or 'hangJobs' for the worker alone. A route receives
 * `{body, token, account, jobId}` and returns `[status, data]`.
 */
export function createFakeServer({
  graphics,
  mode = 'normal',
  jobDurationMs = 1500,
  sendCode = () => {},
}) {
  const server = {
    mode,
    jobDurationMs,
    requestLog: [],
    accountsByEmail: new Map(),
    emailsByToken: new Map(),
    codesByEmail: new Map(),
    jobs: new Map(),
  };
  const routes = {
    ...createAccountRoutes(server, sendCode),
    ...createJobRoutes(server, graphics),
  };

  async function handleRequest(routeName, {url, data, headers}) {
    const token = headers.Authorization?.replace('Bearer ', '');
    const account = server.accountsByEmail.get(server.emailsByToken.get(token));
    const jobId = url.match(JOB_ID_PATTERN)?.[0];
    if (server.mode === 'fail') return [503];
    if (!account && !['/auth/code', '/auth/verify'].includes(url)) return [401];
    if (url.startsWith('/ai/') && account.plan !== 'premium') return [403];
    if (jobId && server.jobs.get(jobId)?.account !== account) return [404];
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    return routes[routeName]({body, token, account, jobId});
  }

  server.adapter = async (config) => {
    const routeName = `${config.method.toUpperCase()} ${config.url.replace(JOB_ID_PATTERN, '{id}')}`;
    server.requestLog.push(routeName);
    if (server.mode === 'hang') {
      await waitForDuration(config.timeout || MAX_TIMEOUT_MS, config.signal);
      throw new AxiosError(`${routeName} timed out`);
    }
    const [status, data] = await handleRequest(routeName, config);
    if (config.validateStatus(status)) return {status, data};
    throw new AxiosError(
      `${routeName} gave status ${status}`,
      undefined,
      config,
      null,
      {status},
    );
  };
  return server;
}
