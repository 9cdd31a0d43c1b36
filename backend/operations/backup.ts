import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SetupError, type Config } from '../config';
import type { Log } from '../log';
import { mediaPath } from '../media/store';
import { carryOutDeletions, noteGoneTokens } from '../privacy/deletion';
import { listMarks } from '../privacy/deletionMarks';
import { openServices } from '../services';
import { databaseCopy } from './databaseCopy';
import { filesIn } from './filesIn';

const PRIVATE_FOLDER = { recursive: true, mode: 0o700 };

/** The folders that cannot be made again, by their name in a backup. */
function keptFolders(config: Config): [name: string, live: string][] {
  return [
    ['uploads', mediaPath(config, 'uploads')],
    ['imported', mediaPath(config, 'imported')],
    ['deletions', config.deletionsDir],
  ];
}

/** These files never change, so one that is there already is left alone. */
async function copyMissing(from: string, to: string): Promise<void> {
  await mkdir(to, PRIVATE_FOLDER);
  const present = new Set(await filesIn(to));
  for (const name of (await filesIn(from)).filter(other => !present.has(other))) {
    await copyFile(join(from, name), join(to, name)).catch(error => {
      // The running server has deleted it in the meantime.
      if (error.code !== 'ENOENT') {
        throw error;
      }
    });
  }
}

/** Safe while the server runs. */
export async function backUp(config: Config, folder: string, log: Log): Promise<void> {
  const database = databaseCopy(config, log);
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new SetupError(`${folder} is not empty. Name a new folder for each backup.`);
  }
  if ((await database.state()) === 'empty') {
    throw new SetupError('There is no database to back up. Check DATA_DIR and DATABASE_URL.');
  }
  const unfinished = join(folder, 'unfinished');
  await mkdir(folder, PRIVATE_FOLDER);
  await database.save(unfinished);
  for (const [name, live] of keptFolders(config)) {
    await copyMissing(live, join(folder, name));
  }
  // Named last, so that an interrupted backup cannot be taken for a whole one.
  await rename(unfinished, join(folder, database.fileName));
}

/** Puts a backup in place of the data, then deletes again each patient who has a mark. */
export async function restore(
  config: Config,
  folder: string,
  mayReplace: boolean,
  log: Log,
): Promise<void> {
  const database = databaseCopy(config, log);
  const file = join(folder, database.fileName);
  if (!existsSync(file)) {
    throw new SetupError(
      `${folder} is not a whole backup of this kind: it lacks ${database.fileName}.`,
    );
  }
  const state = await database.state();
  if (state === 'inUse') {
    throw new SetupError('A server is using the database. Stop it first.');
  }
  if (state === 'filled' && !mayReplace) {
    throw new SetupError('There is data already. Add --replace to put the backup in its place.');
  }
  await mkdir(config.dataDir, PRIVATE_FOLDER);
  await database.load(file);
  for (const [name, live] of keptFolders(config)) {
    await copyMissing(join(folder, name), live);
  }
  const services = await openServices(config, { log });
  try {
    await carryOutDeletions(services);
    // Also of patients who were added after the backup, and whom the database no longer knows.
    for (const mark of await listMarks(config)) {
      await noteGoneTokens(services.db, config, mark);
    }
    // A file that the restored database does not know would escape every later deletion.
    const uploads = await services.db.selectFrom('uploads').select('key').execute();
    const known = new Set(uploads.map(({ key }) => key));
    for (const key of (await filesIn(mediaPath(config, 'uploads'))).filter(k => !known.has(k))) {
      await rm(mediaPath(config, 'uploads', key));
    }
  } finally {
    await services.db.destroy();
  }
}
