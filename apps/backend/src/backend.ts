import type { Database, DatabaseLocation } from './db/database';
import { openDatabase } from './db/openDatabase';

/** What services work with. Tests hand in their own database and clock. */
export interface Backend {
  db: Database;
  now: () => Date;
  /** The bcrypt cost of new passwords, when it is not the standard one. */
  passwordCost?: number;
}

export const openBackend = async (
  location: DatabaseLocation,
  now = () => new Date(),
  patienceMs?: number,
): Promise<Backend> => ({
  db: await openDatabase(location, patienceMs),
  now,
});
