import { sql } from 'kysely';
import { isPostgres, type Db } from '../database';

const PERSONAL_COLUMNS = [
  ['patients', 'pseudonym'],
  ['patients', 'interests'],
  ['practiceSets', 'name'],
  ['ownItems', 'item'],
  ['devices', 'name'],
] as const;

/** PostgreSQL's planner keeps sample values of each column, which would outlive a deleted patient. */
export async function up(db: Db): Promise<void> {
  for (const [table, column] of isPostgres(db) ? PERSONAL_COLUMNS : []) {
    await sql`alter table ${sql.table(table)} alter ${sql.ref(column)} set statistics 0`.execute(
      db,
    );
  }
}
