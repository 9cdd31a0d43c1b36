// Runs a server subcommand from the checkout, in this very process, so that signals reach it.
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { SERVER_FILE, ensureServer, ensureWeb } from './lib/builds.mjs';
import { ensurePackages } from './lib/packages.mjs';
import { ensureFfmpeg } from './lib/programs.mjs';

const [subcommand, ...args] = process.argv.slice(2);
const servesWebApp = ['start', 'demo'].includes(subcommand) && !process.env.WEB_DIR;

// npm moves to the project's root, but a path means what it meant where it was typed.
const asTyped = arg => (arg.startsWith('-') ? arg : path.resolve(process.env.INIT_CWD ?? '', arg));

await ensurePackages();
await Promise.all([ensureServer(), servesWebApp && ensureWeb(), ensureFfmpeg()]);
process.argv = [process.execPath, SERVER_FILE, subcommand, ...args.map(asTyped)];
await import(pathToFileURL(SERVER_FILE).href);
