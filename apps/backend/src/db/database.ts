import type { Kysely } from 'kysely';

import type { DialectName } from './dialectOf';
import type { Tables } from './tables';

/** A connection or an open transaction. Services that only query take one of these. */
export type Sql = Kysely<Tables>;

export type DatabaseLocation = { file: string } | { url: string };

export interface Connections {
  reader: Sql;
  writer: Sql;
}

/** Inside a callback, use the `sql` that it is given: asking the database for another can wait for ever. */
export interface Database {
  location: DatabaseLocation;
  dialect: DialectName;
  /** Reads one snapshot. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One short transaction, in turn with the company's other writers. `writeNumber` is its place among them. */
  write<Result>(companyId: string, work: (sql: Sql, writeNumber: number) => Promise<Result>): Promise<Result>;
  /** A transaction on what belongs to no single company, such as accounts. */
  writeShared<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** While a worker of ours runs, a lock is likely its own and soon over, so writes go on waiting for it. */
  bePatientDuring<Result>(work: Promise<Result>): Promise<Result>;
  /** Throws what a read or a write would meet just now. */
  checkHealth(): Promise<void>;
  close(): Promise<void>;
}
