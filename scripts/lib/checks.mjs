import { run, tool } from './run.mjs';

const lintCommands = () => ({
  Prettier: [...tool('prettier'), '--check', '--cache', '--log-level=warn', '.'],
  ESLint: [...tool('eslint'), '--cache', '--max-warnings=0', '--ext=.js,.mjs,.ts,.tsx,.mts', '.'],
  'Types of the app': [...tool('typescript', 'tsc'), '-p', '.'],
  'Types of the web app': [...tool('typescript', 'tsc'), '-p', 'web'],
  'Types of the server': [...tool('typescript', 'tsc'), '-p', 'backend'],
});

/** Runs every check of format, lint and types, and resolves to `{passed, failed}`. */
export async function runStaticChecks() {
  const tally = { passed: 0, failed: 0 };
  for (const [name, command] of Object.entries(lintCommands())) {
    const { ok, stdout, stderr } = await run(command, { output: 'captured' });
    console.log(ok ? `PASS ${name}` : `FAIL ${name}\n${stdout}${stderr}`);
    tally[ok ? 'passed' : 'failed'] += 1;
  }
  return tally;
}
