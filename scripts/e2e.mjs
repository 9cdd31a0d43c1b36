import { ensureProductAndBrowser } from './lib/product.mjs';
import { run, tool } from './lib/run.mjs';

await ensureProductAndBrowser();
const playwright = tool('@playwright/test', 'playwright');
const { ok } = await run([...playwright, 'test', ...process.argv.slice(2)]);
process.exitCode = ok ? 0 : 1;
