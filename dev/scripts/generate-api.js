// Writes server/openapi.json and the zod schemas. With --check, it fails if either was stale.
const {execFileSync} = require('node:child_process');
const {readFileSync, writeFileSync} = require('node:fs');

const {generate} = require('orval');

const {PYTHON_PATH, createPythonEnvironment} = require('../server/python');

const OPENAPI_PATH = 'server/openapi.json';
const SCHEMAS_PATH = 'lib/api/generated/schemas.js';

function readGeneratedFiles() {
  return [OPENAPI_PATH, SCHEMAS_PATH]
    .map((path) => readFileSync(path, 'utf8'))
    .join('');
}

async function main() {
  const previousContent =
    process.argv.includes('--check') && readGeneratedFiles();
  writeFileSync(
    OPENAPI_PATH,
    execFileSync(PYTHON_PATH, ['-m', 'app.cli', 'print-openapi'], {
      env: createPythonEnvironment(),
    }),
  );
  await generate({
    input: OPENAPI_PATH,
    output: {client: 'zod', target: SCHEMAS_PATH, fileExtension: '.js'},
  });
  if (previousContent && previousContent !== readGeneratedFiles()) {
    console.error(
      `${OPENAPI_PATH} or ${SCHEMAS_PATH} was stale. Commit the regenerated files.`,
    );
    process.exitCode = 1;
  }
}

main();
