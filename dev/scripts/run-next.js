// Runs the Next.js command in the arguments, after copying the files that the preview serves.
const {spawnSync} = require('node:child_process');
const {cpSync} = require('node:fs');

const PUBLIC_FILES = {
  assets: 'public/assets',
  'node_modules/canvaskit-wasm/bin/full/canvaskit.wasm':
    'public/canvaskit.wasm',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf':
    'public/MaterialDesignIcons.ttf',
};

Object.entries(PUBLIC_FILES).forEach(([source, target]) =>
  cpSync(source, target, {recursive: true}),
);

const {status} = spawnSync(
  process.execPath,
  [require.resolve('next/dist/bin/next'), ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: {...process.env, NEXT_TELEMETRY_DISABLED: '1'},
  },
);
process.exitCode = status ?? 1;
