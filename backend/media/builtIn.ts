import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mouthTrackKey } from '../../domain/model/mouth';
import type { Config } from '../config';
import { paintScene } from './paintScene';
import type { Recipe } from './recipes';
import { speak } from './speech';
import { mediaPath, shelve, withWorkFolder } from './store';

/** A sound and its track are often asked for together, and must come from the same utterance. */
const underWay = new Map<string, Promise<void>>();

/** The files that a recipe gives, by key: a picture, or a sound with its mouth track. */
export async function cook(key: string, recipe: Recipe): Promise<Map<string, Buffer>> {
  if (recipe.kind === 'picture') {
    return new Map([[key, await paintScene(recipe.scene)]]);
  }
  const { wav, track } = await speak(recipe);
  return new Map([
    [mouthTrackKey(key), Buffer.from(JSON.stringify(track))],
    [key, wav],
  ]);
}

async function make(config: Config, key: string, recipe: Recipe): Promise<void> {
  const files = await cook(key, recipe);
  await withWorkFolder(config, async folder => {
    for (const [name, bytes] of files) {
      await writeFile(path.join(folder, name), bytes);
      await shelve(config, path.join(folder, name), 'built-in', name);
    }
  });
}

/** Makes a recipe's files the first time they are asked for. */
export async function ensureBuiltIn(config: Config, key: string, recipe: Recipe): Promise<void> {
  const file = mediaPath(config, 'built-in', key);
  if (!underWay.has(file) && !existsSync(file)) {
    underWay.set(
      file,
      make(config, key, recipe).finally(() => underWay.delete(file)),
    );
  }
  await underWay.get(file);
}
