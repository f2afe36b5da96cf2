import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {promisify} from 'node:util';

import {PYTHON_PATH, createPythonEnvironment} from './python';

const OUTPUT_POLL_INTERVAL_MS = 20;

function startModule(moduleName, env) {
  const child = spawn(PYTHON_PATH, ['-m', moduleName], {env});
  const exit = once(child, 'exit');
  let output = '';
  [child.stdout, child.stderr].forEach((stream) =>
    stream.on('data', (chunk) => {
      output += chunk;
    }),
  );
  return {
    /** Resolves to the word after the next `prefix` in the output. */
    async readWordAfter(prefix) {
      while (!output.includes(prefix)) {
        if (child.exitCode !== null)
          throw new Error(`${moduleName} exited: ${output}`);
        await sleep(OUTPUT_POLL_INTERVAL_MS);
      }
      output = output.slice(output.indexOf(prefix) + prefix.length);
      return output.split(/\s/)[0];
    },
    stopProcess() {
      child.kill('SIGKILL');
      return exit;
    },
  };
}

/** Starts the development API on a free port, and optionally a worker, with data of their own. */
export async function startTemporaryServer({hasWorker}) {
  const name = `deckle_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = new URL(
    process.env.DECKLE_DATABASE_URL ?? 'postgresql:///',
  );
  databaseUrl.pathname = `/${name}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'deckle-media-'));
  const env = createPythonEnvironment({
    DECKLE_API_HOST: '127.0.0.1',
    DECKLE_API_PORT: '0',
    DECKLE_DATABASE_URL: databaseUrl.href,
    DECKLE_MEDIA_DIRECTORY: mediaDirectory,
    DECKLE_REDIS_KEY_PREFIX: name,
    DECKLE_SIGNING_SECRET: randomBytes(32).toString('hex'),
  });
  const runDataCommand = (command) =>
    promisify(execFile)(PYTHON_PATH, ['-m', 'dev.server.local_data', command], {
      env,
    });

  await runDataCommand('prepare');
  const api = startModule('dev.server.run_api', env);
  const url = await api.readWordAfter('Uvicorn running on ');
  const worker = hasWorker ? startModule('dev.server.run_worker', env) : null;
  return {
    url,
    readSignInCode: (email) => api.readWordAfter(`Sign-in code for ${email}: `),
    async stopServer() {
      await Promise.all([api.stopProcess(), worker?.stopProcess()]);
      await runDataCommand('delete');
      await rm(mediaDirectory, {recursive: true});
    },
  };
}
