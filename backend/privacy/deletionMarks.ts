import { open, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashSecret } from '../auth/secrets';
import type { Config } from '../config';
import { filesIn } from '../operations/filesIn';

// A mark is a file named by the hash of a deleted patient's id, with the hashes of their tokens.
// It lies outside the database, so that it outlives the restore of an older one.

export function markName(patientId: string): string {
  return hashSecret(patientId);
}

export async function listMarks({ deletionsDir }: Config): Promise<Set<string>> {
  return new Set(await filesIn(deletionsDir));
}

/** The token hashes of a mark. */
export async function readMark({ deletionsDir }: Config, name: string): Promise<string[]> {
  return (await readFile(join(deletionsDir, name), 'utf8')).split('\n').filter(Boolean);
}

/** Keeps the token hashes of an earlier deletion of the same patient. */
export async function writeMark(
  { deletionsDir }: Config,
  patientId: string,
  tokenHashes: string[],
): Promise<void> {
  const file = await open(join(deletionsDir, markName(patientId)), 'a', 0o600);
  try {
    await file.appendFile(`\n${tokenHashes.join('\n')}`);
    await file.sync();
  } finally {
    await file.close();
  }
}
