import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  SqliteDialect,
  type Dialect,
  type SelectQueryBuilder,
} from 'kysely';
import { SetupError, type Config } from '../config';
import type { Log } from '../log';
import type { Tables } from './tables';

/**
 * The database or a transaction on it. SQLite has one connection: inside a transaction, a query
 * on the outer `Db` would wait for ever.
 */
export type Db = Kysely<Tables>;

export const SQLITE_FILE = 'sprachweg.db';
/** By this name, a restore sees that a server is still connected. */
export const POSTGRES_CLIENT_NAME = 'sprachweg';

async function sqliteDialect({ mode, dataDir }: Config): Promise<Dialect> {
  const { default: Sqlite } = await import('better-sqlite3');
  const file = join(dataDir, SQLITE_FILE);
  if (mode !== 'demo') {
    // SQLite gives its journal files the mode of this one.
    await writeFile(file, '', { flag: 'a', mode: 0o600 });
  }
  const database = new Sqlite(mode === 'demo' ? ':memory:' : file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({ database });
}

async function postgresDialect(connectionString: string, log: Log): Promise<Dialect> {
  const { default: pg } = await import('pg');
  // Counts and sums come as numbers, as they do from SQLite.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, application_name: POSTGRES_CLIENT_NAME, min: 1 });
  pool.on('error', error => log.error('An idle database connection failed', error));
  // The pool does not listen to a connection that is lent out, and an unheard error would end the
  // process. The borrower's next query fails, and is logged.
  pool.on('connect', client => client.on('error', () => undefined));
  await pool.query('select 1').catch(({ message, code }: NodeJS.ErrnoException) => {
    throw new SetupError(`The database in DATABASE_URL cannot be opened: ${message || code}`);
  });
  return new PostgresDialect({ pool });
}

export async function openDatabase(config: Config, log: Log): Promise<Db> {
  return new Kysely<Tables>({
    dialect: await (config.databaseUrl
      ? postgresDialect(config.databaseUrl, log)
      : sqliteDialect(config)),
  });
}

export function isPostgres(db: Db): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

/** Holds the selected rows until the transaction ends. SQLite runs one transaction at a time. */
export function lockingRows<Table extends keyof Tables, Row>(
  db: Db,
  query: SelectQueryBuilder<Tables, Table, Row>,
): SelectQueryBuilder<Tables, Table, Row> {
  return isPostgres(db) ? query.forUpdate() : query;
}

const ROWS_PER_STATEMENT = 500;

/** Both databases limit the parameters of one statement. */
export function inChunks<Row>(rows: readonly Row[]): Row[][] {
  return Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, index) =>
    rows.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Runs several queries on one state of the database. */
export function inSnapshot<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  const transaction = db.transaction();
  return (isPostgres(db) ? transaction.setIsolationLevel('repeatable read') : transaction).execute(
    read,
  );
}
