import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';

const OUTPUT_DIRECTORY = 'output/hermes';
const BINARY_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMES_PATH = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  BINARY_DIRECTORIES[process.platform],
  'hermes',
);

/**
 * Bundles dev/hermes/<name>.js with Metro, runs it on the Hermes VM, and returns its result.
 * `inputFiles` maps names to bytes, which the program reads with readInputFile.
 */
export function runOnHermes(name, inputFiles = {}) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.js`;
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      '--platform',
      'android',
      '--dev',
      'false',
      '--minify',
      'false',
      '--unstable-transform-profile',
      'default',
      '--entry-file',
      `dev/hermes/${name}.js`,
      '--bundle-output',
      bundlePath,
    ],
    {env: {...process.env, NODE_ENV: 'production'}},
  );
  const encodedFiles = Object.fromEntries(
    Object.entries(inputFiles).map(([fileName, bytes]) => [
      fileName,
      Buffer.from(bytes).toString('base64'),
    ]),
  );
  writeFileSync(
    bundlePath,
    `globalThis.inputFiles = ${JSON.stringify(encodedFiles)};\n${readFileSync(bundlePath, 'utf8')}`,
  );
  // Optimizing a bundle of several megabytes takes a minute.
  const {result, error} = JSON.parse(
    execFileSync(HERMES_PATH, ['-w', '-O0', bundlePath], {
      encoding: 'utf8',
      timeout: 120000,
      maxBuffer: 1 << 26,
    }),
  );
  if (error) throw new Error(`${name} failed on Hermes: ${error}`);
  return result;
}
