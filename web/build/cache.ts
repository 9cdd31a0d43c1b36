import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

const CACHE_ROOT = path.join(PROJECT_ROOT, 'node_modules/.cache/web-build');

/** The path of a file made once per set of inputs. Safe for builds that run side by side. */
export async function cachedFile(
  name: string,
  inputs: readonly (string | Uint8Array)[],
  make: () => Promise<string | Uint8Array>,
): Promise<string> {
  const hash = createHash('sha256');
  inputs.forEach(input => hash.update(input));
  const file = path.join(CACHE_ROOT, hash.digest('hex').slice(0, 24), name);
  if (!existsSync(file)) {
    const unfinished = `${file}.${randomUUID()}`;
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(unfinished, await make());
    await rename(unfinished, file);
  }
  return file;
}
