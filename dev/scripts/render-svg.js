const {readFileSync} = require('node:fs');

const {chromium} = require('@playwright/test');

const {getChromiumLaunchOptions} = require('./chromium');

/** Writes Chromium's rendering of each SVG file to `<path>.png`. */
async function renderSvgFiles(paths) {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage();
  for (const path of paths) {
    await page.setContent(
      `<img src="data:image/svg+xml;base64,${readFileSync(path, 'base64')}">`,
    );
    await page
      .locator('img')
      .screenshot({path: `${path}.png`, omitBackground: true});
  }
  await browser.close();
}

renderSvgFiles(process.argv.slice(2));
