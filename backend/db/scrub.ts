import { sql } from 'kysely';
import { isPostgres, type Db } from './database';

/**
 * Leaves no copy of a deleted row in SQLite's files. `secure_delete` alone misses the copies that
 * moving rows between pages leaves behind. False where a reader, such as a backup, was in the way.
 */
export async function scrubDeletedRows(db: Db): Promise<boolean> {
  if (isPostgres(db)) {
    return true;
  }
  await sql`vacuum`.execute(db);
  const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
  return rows[0]?.busy === 0;
}
