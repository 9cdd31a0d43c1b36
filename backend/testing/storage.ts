import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { Environment } from '../config';

export interface TestStorage {
  /** DATA_DIR, and DATABASE_URL where the tests run on PostgreSQL. */
  env: Environment & { DATA_DIR: string };
  remove(): Promise<void>;
}

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty data folder, and an empty PostgreSQL database where TEST_DATABASE_URL is set. */
export async function createStorage(): Promise<TestStorage> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'sprachweg-test-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!POSTGRES_URL) {
    return { env: { DATA_DIR }, remove: removeFolder };
  }
  const name = `sprachweg_test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return {
    env: { DATA_DIR, DATABASE_URL: url.href },
    async remove() {
      await administer(`drop database ${name} with (force)`);
      await removeFolder();
    },
  };
}
