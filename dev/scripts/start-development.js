const {spawnSync} = require('node:child_process');

const {concurrently} = require('concurrently');

const {PYTHON_PATH, createPythonEnvironment} = require('../server/python');
const TEST_LOGINS = require('../server/test-logins.json');

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 3000;
const METRO_PORT = process.env.METRO_PORT ?? 8081;
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.txt';

const APP_COMMANDS = [
  {
    name: 'preview',
    command: `node dev/scripts/run-next.js dev --hostname localhost --port ${PREVIEW_PORT}`,
    env: {NEXT_PUBLIC_API_PORT: process.env.DECKLE_API_PORT},
  },
  {
    name: 'metro',
    command: `react-native start --no-interactive --port ${METRO_PORT}`,
  },
];
const SERVER_COMMANDS = ['api', 'worker'].map((name) => ({
  name,
  command: `"${PYTHON_PATH}" -m dev.server.run_${name}`,
  env: createPythonEnvironment(),
}));

/** Prepares the development database. Returns why the server cannot start, or null. */
function prepareServer() {
  const {error, status, stderr} = spawnSync(
    PYTHON_PATH,
    ['-m', 'dev.server.local_data', 'prepare'],
    {env: createPythonEnvironment(), encoding: 'utf8'},
  );
  if (error || stderr.includes('ModuleNotFoundError')) {
    return `The server's packages are missing. Run: ${INSTALL_COMMAND}`;
  }
  return status === 0 ? null : stderr.trim();
}

const serverProblem = prepareServer();
console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(
  `Metro, for debug builds on a phone: http://localhost:${METRO_PORT}`,
);
console.log(
  serverProblem
    ? `Starting without sign-in and AI tools. ${serverProblem}`
    : `Test logins: ${TEST_LOGINS.free} and ${TEST_LOGINS.premium}. Their sign-in codes are printed here.`,
);

concurrently([...APP_COMMANDS, ...(serverProblem ? [] : SERVER_COMMANDS)], {
  prefixColors: 'auto',
}).result.catch(() => {
  process.exitCode = 1;
});
