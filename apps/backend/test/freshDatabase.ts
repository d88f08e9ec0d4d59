import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pg from 'pg';

import { databaseLocationOf, readSettings } from '../src/settings';

const runOn = async (url: string, statement: string) => {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** An empty data folder, with a schema of its own when a PostgreSQL server is named. */
export const freshDatabase = async (serverUrl: string | null = process.env.TEST_DATABASE_URL || null) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'sfr-test-'));
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  const environment = {
    SFR_DATA: folder,
    DATABASE_URL: '',
    SFR_BACKUPS: '0',
    SFR_LOCK_SECONDS: '120',
    SFR_LOG: process.env.SFR_LOG ?? 'silent',
  };

  if (serverUrl) {
    await runOn(serverUrl, `create schema ${schema}`);
    const url = new URL(serverUrl);
    url.searchParams.set('options', `-c search_path=${schema}`);
    environment.DATABASE_URL = url.href;
  }

  return {
    folder,
    environment,
    location: databaseLocationOf(readSettings(environment)),
    remove: async () => {
      rmSync(folder, { recursive: true, force: true });
      if (serverUrl) await runOn(serverUrl, `drop schema ${schema} cascade`);
    },
  };
};
