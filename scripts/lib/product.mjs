import { ensureBuilds } from './builds.mjs';
import { ensurePackages } from './packages.mjs';
import { ensureBrowser, ensureFfmpeg } from './programs.mjs';

/** Everything that driving the built product in a browser needs. */
export async function ensureProductAndBrowser() {
  await ensurePackages();
  await ensureBuilds();
  await ensureFfmpeg();
  await ensureBrowser();
}
