import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { SetupError, type Config } from '../config';
import { openDatabase, POSTGRES_CLIENT_NAME, SQLITE_FILE } from '../db/database';
import type { Log } from '../log';

/** How one kind of database goes into a backup and comes out of it. */
export interface DatabaseCopy {
  fileName: string;
  state(): Promise<'empty' | 'filled' | 'inUse'>;
  save(file: string): Promise<void>;
  load(file: string): Promise<void>;
}

function withSqlite<Result>(file: string, work: (database: Sqlite.Database) => Result): Result {
  const database = new Sqlite(file, { fileMustExist: true, timeout: 1000 });
  try {
    return work(database);
  } finally {
    database.close();
  }
}

function isOpenElsewhere(file: string): boolean {
  try {
    withSqlite(file, database => database.exec('pragma locking_mode = exclusive; begin exclusive'));
    return false;
  } catch (error) {
    // Any other failure is a damaged file, which is what a restore is for.
    return (error as { code?: string }).code === 'SQLITE_BUSY';
  }
}

function isIntact(file: string): boolean {
  try {
    return withSqlite(file, database => database.pragma('quick_check', { simple: true })) === 'ok';
  } catch {
    return false;
  }
}

function sqliteCopy(live: string): DatabaseCopy {
  return {
    fileName: SQLITE_FILE,
    state: async () => (!existsSync(live) ? 'empty' : isOpenElsewhere(live) ? 'inUse' : 'filled'),
    async save(file) {
      withSqlite(live, database => database.prepare('vacuum into ?').run(file));
    },
    async load(file) {
      if (!isIntact(file)) {
        throw new SetupError("The backup's database is damaged. Nothing was restored.");
      }
      await copyFile(file, `${live}.new`);
      await rm(`${live}-wal`, { force: true });
      await rm(`${live}-shm`, { force: true });
      await rename(`${live}.new`, live);
    },
  };
}

async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  // Other users can read a command line, but not its environment.
  const url = new URL(databaseUrl);
  const env = { PGPASSWORD: decodeURIComponent(url.password) || undefined, ...process.env };
  url.password = '';
  await promisify(execFile)(tool, ['--no-owner', '--dbname', url.href, ...args], { env }).catch(
    error => {
      throw new SetupError(`${tool} failed: ${error.stderr || 'it is not on the PATH.'}`);
    },
  );
}

function postgresCopy(config: Config, databaseUrl: string, log: Log): DatabaseCopy {
  return {
    fileName: 'sprachweg.pgdump',
    async state() {
      const db = await openDatabase(config, log);
      try {
        const others = await sql`select 1 from pg_stat_activity
          where datname = current_database() and pid <> pg_backend_pid()
          and application_name = ${POSTGRES_CLIENT_NAME}`.execute(db);
        const tables = await sql`select 1 where to_regclass('server') is not null`.execute(db);
        return others.rows.length > 0 ? 'inUse' : tables.rows.length > 0 ? 'filled' : 'empty';
      } finally {
        await db.destroy();
      }
    },
    save: file => runPostgresTool('pg_dump', databaseUrl, ['--format=custom', '--file', file]),
    load: file =>
      runPostgresTool('pg_restore', databaseUrl, [
        '--clean',
        '--if-exists',
        '--single-transaction',
        file,
      ]),
  };
}

export function databaseCopy(config: Config, log: Log): DatabaseCopy {
  return config.databaseUrl
    ? postgresCopy(config, config.databaseUrl, log)
    : sqliteCopy(join(config.dataDir, SQLITE_FILE));
}
