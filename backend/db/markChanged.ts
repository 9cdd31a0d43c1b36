import { randomUUID } from 'node:crypto';
import { lockingRows, type Db } from './database';

/**
 * Moves the feed cursor of this therapist's patients; call it in the transaction of the change.
 * Called first, it also makes the therapist's other changes wait until that transaction ends.
 */
export async function markChanged(db: Db, therapistId: string): Promise<void> {
  await db
    .updateTable('therapists')
    .set({ changeToken: randomUUID() })
    .where('userId', '=', therapistId)
    .execute();
}

/** Makes the therapist's other changes wait until this transaction ends. */
export async function lockTherapist(db: Db, therapistId: string): Promise<void> {
  const query = db.selectFrom('therapists').select('userId').where('userId', '=', therapistId);
  await lockingRows(db, query).execute();
}
