import { RateLimiterRes, RateLimiterStoreAbstract } from 'rate-limiter-flexible';

import type { Backend } from '../../backend';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';

type Attempts = Tables['signInAttempts'];

/** Keeps the limiter's counts in our database, so that they hold across processes and restarts. */
export class AttemptLimiter extends RateLimiterStoreAbstract {
  constructor(
    private readonly backend: Backend,
    limit: { keyPrefix: string; points: number; duration: number },
  ) {
    super({ ...limit, storeClient: backend.db });
  }

  _upsert(key: string, points: number, msDuration: number): Promise<Attempts> {
    return this.backend.db.writeShared(async (sql) => {
      const now = this.backend.now();
      const earlier = await sql
        .selectFrom('signInAttempts')
        .selectAll()
        .where('key', '=', key)
        .where('expiresAt', '>', now.toISOString())
        .executeTakeFirst();
      const attempts = {
        key,
        points: (earlier?.points ?? 0) + points,
        expiresAt: earlier?.expiresAt ?? new Date(now.getTime() + msDuration).toISOString(),
      };
      await insertRows(sql, 'signInAttempts', [attempts], { key: ['key'], update: ['points', 'expiresAt'] });
      return attempts;
    });
  }

  async _delete(key: string): Promise<boolean> {
    await this.backend.db.writeShared((sql) => sql.deleteFrom('signInAttempts').where('key', '=', key).execute());
    return true;
  }

  _getRateLimiterRes(_key: string, changedPoints: number, { points, expiresAt }: Attempts): RateLimiterRes {
    const msBeforeNext = Date.parse(expiresAt) - this.backend.now().getTime();
    return new RateLimiterRes(Math.max(this.points - points, 0), msBeforeNext, points, points === changedPoints);
  }
}
