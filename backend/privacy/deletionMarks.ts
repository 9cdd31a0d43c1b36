import { open, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { hashSecret } from '../auth/secrets';
import type { Config } from '../config';

// A mark is a file named by the hash of a deleted patient's id, with the hashes of their tokens.
// It lies outside the database, so that it outlives the restore of an older one.

export function markName(patientId: string): string {
  return hashSecret(patientId);
}

export async function listMarks({ deletionsDir }: Config): Promise<Set<string>> {
  return new Set(await readdir(deletionsDir));
}

/** Answers all token hashes of the mark, those of an earlier deletion included. */
export async function writeMark(
  { deletionsDir }: Config,
  patientId: string,
  tokenHashes: string[],
): Promise<string[]> {
  const path = join(deletionsDir, markName(patientId));
  const file = await open(path, 'a', 0o600);
  try {
    await file.appendFile(`\n${tokenHashes.join('\n')}`);
    await file.sync();
  } finally {
    await file.close();
  }
  return (await readFile(path, 'utf8')).split('\n').filter(Boolean);
}
