#!/usr/bin/env node
// The installed package's command.
await import('../dist/server/cli.mjs');
