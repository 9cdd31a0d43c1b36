import { sql, type Insertable } from 'kysely';
import { inChunks, type Db } from './database';
import type { Tables } from './tables';

/** Inserts rows, each in place of any that has the same `key`. */
export async function saveRows<Table extends keyof Tables>(
  db: Db,
  table: Table,
  key: (keyof Tables[Table] & string)[],
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  const others = Object.keys(rows[0] ?? {}).filter(column => !key.some(part => part === column));
  const replacement = Object.fromEntries(
    others.map(column => [column, sql.ref(`excluded.${column}`)]),
  );
  for (const chunk of inChunks(rows)) {
    await db
      .insertInto(table)
      .values(chunk)
      .onConflict(conflict => conflict.columns(key as never).doUpdateSet(replacement as never))
      .execute();
  }
}
