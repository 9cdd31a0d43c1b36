import { copyFile, readFile, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import type { Plugin } from 'vite';
import { cachedFile } from './cache';

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const brotli = await cachedFile('file.br', [bytes], () => promisify(brotliCompress)(bytes));
  await copyFile(brotli, `${file}.br`);
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Writes a .br and a .gz beside every text file, so that the server never compresses them. */
export function precompress(): Plugin {
  return {
    name: 'precompress',
    async writeBundle({ dir = '' }) {
      const names = await readdir(dir, { recursive: true });
      await Promise.all(
        names
          .filter(name => /\.(js|css|html|svg)$/.test(name))
          .map(name => compress(path.join(dir, name))),
      );
    },
  };
}
