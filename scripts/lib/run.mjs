import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const children = new Set();
let receivedSignal = null;

function passOn(signal) {
  receivedSignal = signal;
  children.forEach(child => child.kill(signal));
}

// npm signals only the shell between it and us, and Debian's shell dies without passing that on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid !== shell) {
      clearInterval(watch);
      process.kill(process.pid, 'SIGTERM');
    }
  }, 50).unref();
}

export const fromRoot = (...parts) => path.join(ROOT, ...parts);
export const readJson = file => JSON.parse(readFileSync(file, 'utf8'));

/** Progress goes to stderr, so that a command's stdout is its result alone. */
export const say = message => console.error(`› ${message}`);

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Runs a program in the project's root and resolves to `{ok, stdout, stderr}`.
 * `output` is 'shown', 'stderr' (shown, but off our stdout) or 'captured'.
 */
export function run([program, ...args], { output = 'shown', env, shell } = {}) {
  const stdio = {
    shown: 'inherit',
    stderr: ['ignore', 2, 2],
    captured: ['ignore', 'pipe', 'pipe'],
  };
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: stdio[output],
    env: { ...process.env, ...env },
    shell,
  });
  if (children.size === 0) {
    SIGNALS.forEach(signal => process.on(signal, passOn));
  }
  children.add(child);

  const result = { ok: false, stdout: '', stderr: '' };
  child.stdout?.setEncoding('utf8').on('data', text => (result.stdout += text));
  child.stderr?.setEncoding('utf8').on('data', text => (result.stderr += text));
  child.on('error', error => (result.stderr += error.message));
  return new Promise(resolve =>
    child.on('close', code => {
      children.delete(child);
      if (children.size === 0) {
        SIGNALS.forEach(signal => process.off(signal, passOn));
      }
      if (!receivedSignal) {
        resolve({ ...result, ok: code === 0 });
      } else if (children.size === 0) {
        process.kill(process.pid, receivedSignal);
      }
    }),
  );
}

/** As `run`, but a failure ends this command. Resolves to the captured stdout. */
export async function mustRun(command, options) {
  const { ok, stdout, stderr } = await run(command, options);
  if (!ok) {
    fail(`${stdout}${stderr}\nFailed: ${command.join(' ')}`);
  }
  return stdout;
}

/** The command line for an installed package's program. */
export function tool(packageName, program = packageName) {
  const { bin } = readJson(fromRoot('node_modules', packageName, 'package.json'));
  return [process.execPath, fromRoot('node_modules', packageName, bin[program] ?? bin)];
}
