import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { ensurePackages } from './lib/packages.mjs';
import { fail, fromRoot, mustRun, readJson, say, tool } from './lib/run.mjs';

const PLATFORMS = ['android', 'ios'];
const OUTPUT = fromRoot('dist/native');
const CAPTURED = { output: 'captured' };

const manifestOf = name => readJson(fromRoot('node_modules', name, 'package.json'));

/** Our packages that ship native code, which each declare with a podspec. */
function nativeLibraries() {
  return Object.keys(readJson(fromRoot('package.json')).devDependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(fromRoot('node_modules', name)).some(file => file.endsWith('.podspec')),
  );
}

function requireAll(step, libraries, isCovered) {
  const missing = libraries.filter(name => !isCovered(name));
  if (missing.length > 0) {
    fail(`${step} leaves out: ${missing.join(', ')}`);
  }
  console.log(`${step}: ${libraries.length} libraries`);
}

async function checkAutolinking(libraries) {
  const { dependencies } = JSON.parse(await mustRun([...tool('react-native'), 'config'], CAPTURED));
  for (const platform of PLATFORMS) {
    requireAll(
      `Autolinking, ${platform}`,
      libraries,
      name => dependencies[name]?.platforms[platform],
    );
  }
}

async function checkCodegen(libraries, platform) {
  const folder = path.join(OUTPUT, platform, 'codegen');
  const generator = fromRoot('node_modules/react-native/scripts/generate-codegen-artifacts.js');
  await mustRun([process.execPath, generator, '-p', '.', '-t', platform, '-o', folder], CAPTURED);
  const generated = readdirSync(folder, { recursive: true }).map(file => path.basename(file));
  requireAll(
    `Codegen, ${platform}`,
    libraries.filter(name => manifestOf(name).codegenConfig),
    name => generated.some(file => file.startsWith(manifestOf(name).codegenConfig.name)),
  );
}

function hermesCompiler() {
  const build = {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  };
  const compiler = fromRoot('node_modules/hermes-compiler/hermesc', build[process.platform]);
  // The Linux compiler is built for x64 alone.
  return process.platform === 'linux' && process.arch !== 'x64' ? null : compiler;
}

async function bundle(platform) {
  const folder = path.join(OUTPUT, platform);
  const script = path.join(folder, 'index.bundle.js');
  const bytecode = path.join(folder, 'index.hbc');
  const compiler = hermesCompiler();
  say(`Bundling for ${platform}`);
  mkdirSync(folder, { recursive: true });
  await mustRun(
    [
      ...tool('react-native'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${script}`,
      `--assets-dest=${folder}`,
    ],
    CAPTURED,
  );
  if (compiler) {
    await mustRun([compiler, '-emit-binary', '-O', '-w', '-out', bytecode, script], CAPTURED);
  } else {
    say('Hermes has no compiler for this processor, so the bundle stays JavaScript.');
  }
  const result = compiler ? bytecode : script;
  console.log(
    `${path.relative(fromRoot(), result)}: ${Math.round(statSync(result).size / 1000)} kB`,
  );
}

await ensurePackages();
rmSync(OUTPUT, { recursive: true, force: true });
const libraries = nativeLibraries();
await checkAutolinking(libraries);
for (const platform of PLATFORMS) {
  await checkCodegen(libraries, platform);
  await bundle(platform);
}
