import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { JSONParser } from '@streamparser/json';
import { PACKAGE_ROOT } from '../packageRoot';
import { parseScene } from './scene';

/** Every drawing is SVG on a square of this edge. */
export const DRAWING_EDGE = 128;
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

/** The drawings that these scenes need, by name. Noto's 25 MB are streamed, so the rest is never held. */
export async function readDrawings(scenes: readonly string[]): Promise<Map<string, string>> {
  const wanted = new Set(scenes.flatMap(parseScene).map(layer => layer.drawing));
  const drawings = new Map(Object.entries(PROPS));
  const parser = new JSONParser({ paths: ['$.icons.*'], keepStack: false });
  parser.onValue = ({ key, value }): void => {
    if (wanted.has(String(key))) {
      drawings.set(String(key), (value as { body: string }).body);
    }
  };
  for await (const chunk of createReadStream(NOTO_FILE)) {
    parser.write(chunk);
  }
  return drawings;
}
