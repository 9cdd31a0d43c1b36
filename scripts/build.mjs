import { ensureBuilds } from './lib/builds.mjs';
import { ensurePackages } from './lib/packages.mjs';

await ensurePackages();
await ensureBuilds();
