import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fromRoot, mustRun, readJson, say, tool } from './run.mjs';

export const SERVER_FILE = fromRoot('dist/server/cli.mjs');

const COMMON_INPUTS = ['domain', 'package-lock.json', 'scripts/lib/builds.mjs'];
/** Loading their hundreds of small modules one by one would slow every start. */
const BUNDLED = ['kysely', 'date-fns', 'uuid', '@streamparser/json'];
const TEST_FILE = /\.test\.tsx?$|(^|[\\/])testing[\\/]/;

function fingerprintOf(inputs) {
  const hash = createHash('sha256');
  for (const input of inputs) {
    const isFolder = statSync(fromRoot(input)).isDirectory();
    const names = isFolder ? readdirSync(fromRoot(input), { recursive: true }).sort() : [''];
    for (const name of names.map(inner => path.join(input, inner))) {
      if (!TEST_FILE.test(name) && !name.endsWith('.tsbuildinfo')) {
        hash
          .update(name)
          .update(statSync(fromRoot(name)).isFile() ? readFileSync(fromRoot(name)) : '');
      }
    }
  }
  return hash.digest('hex');
}

async function buildIfStale(name, inputs, result, build) {
  const stamp = fromRoot(`dist/${name}.stamp`);
  const fingerprint = fingerprintOf([...COMMON_INPUTS, ...inputs]);
  if (existsSync(result) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) {
    return;
  }
  say(`Building dist/${name}`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}

export const ensureServer = () =>
  buildIfStale('server', ['backend'], SERVER_FILE, async () => {
    const { build } = await import('esbuild');
    const { dependencies } = readJson(fromRoot('package.json'));
    await build({
      absWorkingDir: fromRoot(),
      entryPoints: ['backend/cli.ts'],
      outfile: SERVER_FILE,
      bundle: true,
      external: Object.keys(dependencies).filter(name => !BUNDLED.includes(name)),
      platform: 'node',
      format: 'esm',
      target: 'node20',
    });
  });

export const ensureWeb = () =>
  buildIfStale(
    'web',
    ['App.tsx', 'src', 'web', 'vite.config.mts'],
    fromRoot('dist/web/index.html'),
    () =>
      mustRun([...tool('vite'), 'build', '--logLevel', 'error'], {
        output: 'stderr',
        env: { NODE_ENV: 'production' },
      }),
  );

export const ensureBuilds = () => Promise.all([ensureServer(), ensureWeb()]);
