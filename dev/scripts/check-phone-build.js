// Bundles both entry points for both platforms, compiles the release bundles, and runs codegen.
const assert = require('node:assert');
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync} = require('node:fs');
const {dirname, join, resolve} = require('node:path');

const OUTPUT_DIRECTORY = 'output/phone';
const HERMESC_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);

function runReactNative(...commandArguments) {
  execFileSync('npx', ['react-native', ...commandArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function createBundle(platform, entryFile, name) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${name}.js`;
  runReactNative(
    'bundle',
    '--platform',
    platform,
    '--entry-file',
    entryFile,
    '--dev',
    'false',
    '--minify',
    'false',
    '--bundle-output',
    bundlePath,
    '--sourcemap-output',
    `${bundlePath}.map`,
  );
  return bundlePath;
}

function assertNoDevelopmentCode(bundlePath) {
  const sources = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  ).sources.map((source) => resolve(source));
  assert(
    sources.includes(resolve('App.js')),
    `the source map of ${bundlePath} does not list App.js`,
  );
  assert.deepStrictEqual(
    sources.filter((source) => source.startsWith(`${resolve('dev')}/`)),
    [],
    `${bundlePath} contains modules from dev/`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach((platform) => {
  const bundlePath = createBundle(platform, 'index.js', platform);
  assertNoDevelopmentCode(bundlePath);
  execFileSync(
    HERMESC_PATH,
    ['-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    {stdio: 'inherit'},
  );
  runReactNative(
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    `${OUTPUT_DIRECTORY}/codegen-${platform}`,
  );
  console.log(
    `${platform}: bundled, compiled with hermesc, and generated the native interfaces`,
  );
});
createBundle('android', 'dev/phone-entry.js', 'development');
console.log('development entry point: bundled');
