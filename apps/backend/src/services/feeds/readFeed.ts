import type { FeedQuery } from '@sfr/contract';

import type { Sql } from '../../db/database';

type Feed<Row> = (sql: Sql, companyId: string, query: FeedQuery) => Promise<{ rows: Row[]; cursor: string }>;

const EPOCH_PREFIX = /^(\w+):/;

/**
 * A restore puts records back without changing them, so a cursor names the company's epoch, and one from another epoch
 * starts the feed again. A cursor of the first release names none.
 */
export const readFeed = async <Row>(feed: Feed<Row>, sql: Sql, companyId: string, { cursor, limit }: FeedQuery) => {
  const company = await sql
    .selectFrom('companies')
    .select('epoch')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const epoch = company.epoch.replace(/\W/g, '');
  const givenEpoch = EPOCH_PREFIX.exec(cursor)?.[1] ?? epoch;
  const page = await feed(sql, companyId, {
    cursor: givenEpoch === epoch ? cursor.replace(EPOCH_PREFIX, '') : '0',
    limit,
  });
  return { rows: page.rows, cursor: `${epoch}:${page.cursor}` };
};
