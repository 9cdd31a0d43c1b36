import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../config';

/** Such as .DS_Store, and the "._Apfel.jpg" twins that a Mac leaves on other disks. */
const SYSTEM_FILE = /(^|[\\/])(\.|__MACOSX|Thumbs\.db$|desktop\.ini$)/i;

/** The files in a folder and its subfolders, by their relative paths, sorted. */
export async function filesIn(folder: string): Promise<string[]> {
  const found = await stat(folder).catch(() => null);
  if (!found?.isDirectory()) {
    throw new SetupError(`There is no folder at ${folder}`);
  }
  return (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter(entry => !entry.isDirectory())
    .map(entry => path.relative(folder, path.join(entry.parentPath, entry.name)))
    .filter(file => !SYSTEM_FILE.test(file))
    .sort();
}
