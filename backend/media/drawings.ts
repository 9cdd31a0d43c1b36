import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { LRUCache } from 'lru-cache';
import { PACKAGE_ROOT } from '../packageRoot';

/** Every drawing is SVG on a square of this edge. */
export const DRAWING_EDGE = 128;
const IDLE_MS = 20_000;
const NOTO_FILE = createRequire(path.join(PACKAGE_ROOT, 'package.json')).resolve(
  '@iconify-json/noto/icons.json',
);

const inPercent = (body: string): string => `<g transform="scale(1.28)">${body}</g>`;

/** What scenes need and Noto lacks. */
const PROPS: Record<string, string> = {
  table: inPercent(
    '<path fill="#7a4f2a" d="M12 37h7v53h-7zM81 37h7v53h-7z"/>' +
      '<rect fill="#a06b3b" x="5" y="30" width="90" height="8" rx="1.5"/>',
  ),
  ground: inPercent('<rect fill="#9e9e9e" y="49" width="100" height="2" rx="1"/>'),
};

interface IconSet {
  icons: Record<string, { body: string }>;
  aliases: Record<string, { parent: string }>;
}

// Noto takes 25 MB as a file and more in memory, so it is held only while pictures are being made.
const noto = new LRUCache<string, IconSet>({
  max: 1,
  ttl: IDLE_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  fetchMethod: async file => JSON.parse(await readFile(file, 'utf8')) as IconSet,
});

export async function drawingNamed(name: string): Promise<string> {
  const { icons, aliases } = await noto.forceFetch(NOTO_FILE);
  const body = PROPS[name] ?? icons[aliases[name]?.parent ?? name]?.body;
  if (body === undefined) {
    throw new Error(`There is no drawing named "${name}"`);
  }
  return body;
}
