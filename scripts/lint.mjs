import { runStaticChecks } from './lib/checks.mjs';
import { ensurePackages } from './lib/packages.mjs';

await ensurePackages();
const { failed } = await runStaticChecks();
process.exitCode = failed > 0 ? 1 : 0;
