import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Plugin } from 'vite';
import { PROJECT_ROOT, cachedFile } from './cache';

const require = createRequire(import.meta.url);

const LIBRARIES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|reorderable-list)\/.*\.js$/;
const MAY_HOLD_WORKLETS = /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\.|runOnUI/;

/** Dragging silently does nothing unless the animation libraries pass through their Babel plugin. */
export function worklets(): Plugin {
  const { version } = require('react-native-worklets/package.json');
  return {
    name: 'worklets',
    transform: {
      filter: { id: LIBRARIES, code: MAY_HOLD_WORKLETS },
      async handler(code, filename) {
        const file = await cachedFile('module.js', [version, filename, code], async () => {
          const { transformAsync } = await import('@babel/core');
          const result = await transformAsync(code, {
            filename,
            cwd: PROJECT_ROOT,
            babelrc: false,
            configFile: false,
            envName: 'production',
            parserOpts: { plugins: ['jsx'] },
            plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
          });
          return result?.code ?? code;
        });
        return { code: await readFile(file, 'utf8'), map: null };
      },
    },
  };
}
