// npm runs this after an install in the checkout, and before it packs the checkout or a git URL.
import { existsSync } from 'node:fs';
import { SERVER_FILE, ensureBuilds } from './lib/builds.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { fromRoot, mustRun, tool } from './lib/run.mjs';

const applyPatches = () =>
  mustRun([...tool('patch-package'), '--error-on-fail'], { output: 'captured' });

const isBuiltWithoutTools = existsSync(SERVER_FILE) && !existsSync(fromRoot('node_modules/vite'));

if (process.env.SPRACHWEG_INSTALL_ONLY) {
  await applyPatches();
} else if (!isBuiltWithoutTools) {
  await ensurePackages();
  await applyPatches();
  await ensureBuilds();
}
