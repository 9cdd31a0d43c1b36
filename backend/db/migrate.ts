import { Migrator, type Migration } from 'kysely';
import type { Db } from './database';
import * as core from './migrations/0001-core';
import * as library from './migrations/0002-library';
import * as noSamples from './migrations/0003-no-samples';

const MIGRATIONS: Record<string, Migration> = {
  '0001-core': core,
  '0002-library': library,
  '0003-no-samples': noSamples,
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
