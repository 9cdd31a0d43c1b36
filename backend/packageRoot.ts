import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

function nearestPackage(folder: string): string {
  const isRoot = existsSync(join(folder, 'package.json')) || dirname(folder) === folder;
  return isRoot ? folder : nearestPackage(dirname(folder));
}

/** The folder with package.json. The sources run as CommonJS, and the bundle as an ES module. */
export const PACKAGE_ROOT = nearestPackage(
  typeof __dirname === 'string' ? __dirname : dirname(fileURLToPath(import.meta.url)),
);
