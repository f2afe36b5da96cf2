const {concurrently} = require('concurrently');

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? 3000;
const METRO_PORT = process.env.METRO_PORT ?? 8081;

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(
  `Metro, for debug builds on a phone: http://localhost:${METRO_PORT}`,
);

concurrently(
  [
    {
      name: 'preview',
      command: `node dev/scripts/run-next.js dev --hostname localhost --port ${PREVIEW_PORT}`,
    },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${METRO_PORT}`,
    },
  ],
  {prefixColors: 'auto'},
).result.catch(() => {
  process.exitCode = 1;
});
