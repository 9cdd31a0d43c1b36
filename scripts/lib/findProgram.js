// CommonJS, so that Playwright's configuration and the commands can both load it.
const { existsSync } = require('node:fs');
const path = require('node:path');

const SUFFIX = process.platform === 'win32' ? '.exe' : '';

/** @returns {string | undefined} */
function onPath(name) {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(folder => path.join(folder, name + SUFFIX))
    .find(existsSync);
}

/** Undefined leaves the choice to Playwright. */
function findChromium() {
  return process.env.CHROMIUM_PATH || onPath('chromium') || onPath('chromium-browser');
}

module.exports = { onPath, findChromium };
