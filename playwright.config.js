const {defineConfig} = require('@playwright/test');

const {getChromiumLaunchOptions} = require('./dev/scripts/chromium');

const PORT = Number(process.env.E2E_PORT ?? 3100);

module.exports = defineConfig({
  testDir: '__tests__/e2e',
  testMatch: '*-flow.js',
  outputDir: 'output/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180000,
  expect: {timeout: 30000},
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: {width: 390, height: 780},
    hasTouch: true,
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    {command: `node dev/scripts/serve-preview.js ${PORT}`, port: PORT},
  ],
});
