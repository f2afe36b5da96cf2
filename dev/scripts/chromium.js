const which = require('which');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, {nothrow: true})).find(
      Boolean,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  // Without a GPU, WebGL needs the software renderer.
  return {executablePath, args: ['--enable-unsafe-swiftshader']};
}

module.exports = {getChromiumLaunchOptions};
