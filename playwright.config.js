const {defineConfig} = require('@playwright/test');

const {getChromiumLaunchOptions} = require('./dev/scripts/chromium');

const PORT = Number(process.env.E2E_PORT ?? 3100);
const VIEWPORTS = {
  phone: {width: 390, height: 780},
  tablet: {width: 1180, height: 820},
};

const jobProjects = Object.entries(VIEWPORTS).flatMap(([device, viewport]) =>
  ['light', 'dark'].map((colorScheme) => ({
    name: `${device}-${colorScheme}`,
    testMatch: 'all-jobs.js',
    timeout: 900000,
    use: {viewport, colorScheme, actionTimeout: 120000},
  })),
);

module.exports = defineConfig({
  testDir: '__tests__/e2e',
  outputDir: 'output/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180000,
  expect: {timeout: 30000},
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [{name: 'flows', testMatch: '*-flow.js'}, ...jobProjects],
  webServer: [
    {command: `node dev/scripts/serve-preview.js ${PORT}`, port: PORT},
  ],
});
