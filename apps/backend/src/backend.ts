import type { Database } from './db/database';

/** What services work with. Tests hand in their own database and clock. */
export interface Backend {
  db: Database;
  now: () => Date;
}
