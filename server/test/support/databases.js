import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const DIALECTS = ['sqlite', 'postgres'];

async function administer(statement) {
  if (!process.env.TEST_POSTGRES_URL) throw new Error('Run "npm test", or set TEST_POSTGRES_URL');
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: the settings that name it, and a way to remove it. */
export async function createDatabase(dialect) {
  if (dialect === 'sqlite') {
    const folder = await mkdtemp(join(tmpdir(), 'milk-orders-'));
    return { settings: { DATA_DIR: folder }, remove: () => rm(folder, { recursive: true }) };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    settings: { DATABASE_URL: new URL(name, process.env.TEST_POSTGRES_URL).href },
    remove: () => administer(`drop database ${name} with (force)`),
  };
}
