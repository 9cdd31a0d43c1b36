import { Buffer } from 'node:buffer';
import { posix } from 'node:path';

type Encoding = 'utf8' | 'base64';

export const disk = {
  files: new Map<string, Buffer>(),
  folders: new Set<string>(),
  excludedFromBackup: new Set<string>(),
  isFull: false,
};

const pathOf = (address: string): string => address.replace(/^file:\/\//, '');
const has = (path: string): boolean => disk.files.has(path) || disk.folders.has(path);
const everything = (): string[] => [...disk.files.keys(), ...disk.folders];

function existing(address: string): string {
  if (!has(pathOf(address))) {
    throw new Error(`ENOENT: ${address}`);
  }
  return pathOf(address);
}

/** Refuses whatever either platform refuses. */
export default {
  DocumentDirectoryPath: '/app/Documents',
  LibraryDirectoryPath: '/app/Library',
  CachesDirectoryPath: '/app/Caches',
  TemporaryDirectoryPath: '/app/tmp',

  exists: async (path: string) => has(pathOf(path)),
  async mkdir(path: string, options?: { NSURLIsExcludedFromBackupKey?: boolean }) {
    for (let folder = path; folder !== '/'; folder = posix.dirname(folder)) {
      disk.folders.add(folder);
    }
    if (options?.NSURLIsExcludedFromBackupKey) {
      disk.excludedFromBackup.add(path);
    }
  },
  async writeFile(path: string, content: string, encoding: Encoding = 'utf8') {
    existing(posix.dirname(path));
    const bytes = Buffer.from(content, encoding);
    disk.files.set(path, disk.isFull ? bytes.subarray(0, 1) : bytes);
    if (disk.isFull) {
      throw new Error('ENOSPC');
    }
  },
  readFile: async (path: string, encoding: Encoding = 'utf8') =>
    disk.files.get(existing(path))!.toString(encoding),
  async readdir(path: string) {
    existing(path);
    return everything()
      .filter(entry => posix.dirname(entry) === path)
      .map(entry => posix.basename(entry));
  },
  stat: async (path: string) => ({ size: disk.files.get(existing(path))!.length }),
  async copyFile(from: string, to: string) {
    existing(posix.dirname(to));
    if (has(to) || disk.isFull) {
      throw new Error(has(to) ? `EEXIST: ${to}` : 'ENOSPC');
    }
    disk.files.set(to, disk.files.get(existing(from))!);
  },
  async moveFile(from: string, to: string) {
    if (has(to)) {
      throw new Error(`EEXIST: ${to}`);
    }
    disk.files.set(to, disk.files.get(existing(from))!);
    disk.files.delete(from);
  },
  async unlink(address: string) {
    const path = existing(address);
    for (const entry of everything().filter(name => `${name}/`.startsWith(`${path}/`))) {
      disk.files.delete(entry);
      disk.folders.delete(entry);
    }
  },
};
