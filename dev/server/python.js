const {delimiter, join} = require('node:path');

const ROOT_DIRECTORY = join(__dirname, '../..');
const PYTHON_PATH = join(ROOT_DIRECTORY, 'server/.venv/bin/python');

/** Returns the environment in which Python imports both the server and the modules of dev/. */
function createPythonEnvironment(variables) {
  return {
    ...process.env,
    PYTHONPATH: [join(ROOT_DIRECTORY, 'server'), ROOT_DIRECTORY].join(
      delimiter,
    ),
    ...variables,
  };
}

module.exports = {PYTHON_PATH, createPythonEnvironment};
