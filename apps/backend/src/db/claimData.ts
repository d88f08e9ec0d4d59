import { plainText } from '@sfr/messages';
import pg from 'pg';

import { conflict } from '../errors';

import type { DatabaseLocation } from './database';
import { openSqliteFile } from './openSqliteFile';
import { troubleOf } from './troubleOf';

const RECLAIM_EVERY_MS = 2_000;

type Claim = 'shared' | 'sole';
type Release = () => Promise<void>;

/** The lock is on a file of its own, so that it works beside a damaged database. */
const claimFile = (file: string, claim: Claim): Release | null => {
  const handle = openSqliteFile(`${file}.lock`);
  try {
    handle.exec(claim === 'sole' ? 'begin exclusive' : 'begin; select 1 from sqlite_schema');
    return async () => void handle.close();
  } catch (error) {
    handle.close();
    if (troubleOf(error) === 'database_locked') return null;
    throw error;
  }
};

const claimSchema = async (url: string, claim: Claim): Promise<Release | null> => {
  const pool = new pg.Pool({ connectionString: url, max: 1, idleTimeoutMillis: 0 });
  const tryLock = async () => {
    const lock = claim === 'sole' ? 'pg_try_advisory_lock' : 'pg_try_advisory_lock_shared';
    const { rows } = await pool.query<{ held: boolean }>(`select ${lock}(hashtext(current_schema()), 1) as held`);
    return rows[0]?.held === true;
  };

  // The lock goes with its connection, as when PostgreSQL restarts.
  let reclaiming: NodeJS.Timeout | undefined;
  const reclaimSoon = () => {
    if (pool.ending) return;
    reclaiming = setTimeout(() => void tryLock().then((held) => held || reclaimSoon(), reclaimSoon), RECLAIM_EVERY_MS);
  };
  pool.on('error', reclaimSoon);
  const release = () => {
    clearTimeout(reclaiming);
    return pool.end();
  };

  if (await tryLock()) return release;
  await release();
  return null;
};

/** The system drops a claim when its process ends, however that happens. */
const claiming =
  (claim: Claim, refusal: () => Error) =>
  async <Result>(location: DatabaseLocation, work: () => Promise<Result>): Promise<Result> => {
    const release = 'url' in location ? await claimSchema(location.url, claim) : claimFile(location.file, claim);
    if (!release) throw refusal();
    return work().finally(release);
  };

export const dataInUse = () =>
  conflict('in_use', plainText('The server is running, or another program is using this data. Stop it, then restore.'));

/** Every `sfr` process shares the data while it runs. */
export const whileSharing = claiming('shared', () =>
  conflict('restoring', plainText('This data is being restored. Try again when that has finished.')),
);

/** A restore has the data to itself. */
export const whileAlone = claiming('sole', dataInUse);
