import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { type Plugin, normalizePath } from 'vite';
import { PROJECT_ROOT, cachedFile } from './cache';

const INTER = path.join(PROJECT_ROOT, 'node_modules/@expo-google-fonts/inter');
const ICONS = path.join(
  PROJECT_ROOT,
  'node_modules/@react-native-vector-icons/material-design-icons',
);
const STYLESHEET = 'virtual:fonts.css';
const GLYPH_MAP = 'virtual:icon-glyphs';

const range = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, step) => first + step));

// Basic Latin, Latin-1, Latin Extended-A, and the marks of German typography.
const TEXT_CHARACTERS = `${range(0x20, 0x7e)}${range(0xa0, 0x17f)}ẞȘșȚț‑–—‘’‚“”„•…‹›€←→−≤≥\u2009\u202f`;

/** The icons whose names stand as string literals in the app's source. */
function glyphsInUse(): Record<string, number> {
  const all: Record<string, number> = JSON.parse(
    readFileSync(path.join(ICONS, 'glyphmaps/MaterialDesignIcons.json'), 'utf8'),
  );
  const folder = path.join(PROJECT_ROOT, 'src');
  const literals = new Set(
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(file => /(?<!\.test)\.tsx?$/.test(file))
      .flatMap(
        file =>
          readFileSync(path.join(folder, file), 'utf8').match(/(?<=['"`])[a-z0-9-]+(?=['"`])/g) ??
          [],
      ),
  );
  return Object.fromEntries(Object.entries(all).filter(([name]) => literals.has(name)));
}

async function fontFace(
  family: string,
  source: string,
  characters: string,
  display: 'swap' | 'block',
): Promise<string> {
  const font = readFileSync(source);
  const file = await cachedFile(`${family}.woff2`, [font, characters], () =>
    subsetFont(font, characters, { targetFormat: 'woff2' }),
  );
  // Claiming every weight keeps the browser from thickening the bold family further.
  return `@font-face { font-family: '${family}'; font-weight: 100 900; font-display: ${display};
    src: url('${normalizePath(file)}') format('woff2'); }`;
}

async function stylesheet(glyphs: Record<string, number>): Promise<string> {
  const text = (family: string, file: string): Promise<string> =>
    fontFace(family, path.join(INTER, file), TEXT_CHARACTERS, 'swap');
  return [
    await text('Inter-Regular', '400Regular/Inter_400Regular.ttf'),
    await text('Inter-Bold', '700Bold/Inter_700Bold.ttf'),
    await fontFace(
      'MaterialDesignIcons',
      path.join(ICONS, 'fonts/MaterialDesignIcons.ttf'),
      String.fromCodePoint(0x20, ...Object.values(glyphs)),
      'block',
    ),
  ].join('\n');
}

/** Ships only the letters and icons that the app shows, and has the page fetch them early. */
export function fonts(): Plugin {
  const glyphs = glyphsInUse();
  return {
    name: 'fonts',
    resolveId: { filter: { id: /^virtual:(fonts\.css|icon-glyphs)$/ }, handler: id => `\0${id}` },
    load: {
      filter: { id: [new RegExp(`^\0${STYLESHEET}$`), new RegExp(`^\0${GLYPH_MAP}$`)] },
      handler: id =>
        id.endsWith(STYLESHEET) ? stylesheet(glyphs) : `export default ${JSON.stringify(glyphs)}`,
    },
    transformIndexHtml: (_html, { bundle = {} }) =>
      Object.keys(bundle)
        .filter(file => file.endsWith('.woff2'))
        .map(file => ({
          tag: 'link',
          injectTo: 'head',
          attrs: { rel: 'preload', as: 'font', href: `/${file}`, crossorigin: true },
        })),
  };
}
