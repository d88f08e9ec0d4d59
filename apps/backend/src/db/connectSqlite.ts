import { type Driver, Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import type { Connections, Sql } from './database';
import { SqliteConnection } from './SqliteConnection';
import { storable } from './storable';

const IDLE_CONNECTIONS = 4;

const ROLES = {
  reader: {
    setUp: 'pragma query_only = on',
    // A deferred transaction takes its snapshot at its first read.
    begin: 'begin; pragma schema_version',
  },
  writer: {
    // A commit waits for the disk. The cache is 32 MB, and the log shrinks to 64 MB after a large import.
    setUp:
      'pragma journal_mode = wal; pragma synchronous = full; pragma cache_size = -32000; pragma journal_size_limit = 64000000',
    begin: 'begin immediate',
  },
  // A new file that is thrown away unless it is finished needs no log.
  filler: { setUp: 'pragma journal_mode = off; pragma synchronous = off; pragma cache_size = -64000', begin: 'begin' },
};

/** SQLite changes tables inside a transaction, though Kysely assumes that it does not. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Compiler extends SqliteQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(storable(parameter));
  }
}

/** Gives each transaction a connection of its own, so that a long read holds up nobody. */
const createDriver = (
  file: string,
  { setUp, begin }: (typeof ROLES)[keyof typeof ROLES],
  patienceMs: number,
): Driver => {
  const idle: SqliteConnection[] = [];
  let isDestroyed = false;

  const connect = async () => {
    const connection = new SqliteConnection(file, patienceMs);
    try {
      await connection.runWhenUnlocked(setUp);
      return connection;
    } catch (error) {
      connection.close();
      throw error;
    }
  };

  return {
    init: () => Promise.resolve(),
    acquireConnection: async () => idle.pop() ?? connect(),
    beginTransaction: (connection: SqliteConnection) => connection.runWhenUnlocked(begin),
    commitTransaction: async (connection: SqliteConnection) => connection.commit(),
    rollbackTransaction: async (connection: SqliteConnection) => connection.rollBack(),
    releaseConnection: async (connection: SqliteConnection) => {
      if (isDestroyed || idle.length >= IDLE_CONNECTIONS) connection.close();
      else idle.push(connection);
    },
    destroy: async () => {
      isDestroyed = true;
      for (const connection of idle.splice(0)) connection.close();
    },
  };
};

const kyselyOver = (driver: Driver): Sql =>
  new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: (db) => new SqliteIntrospector(db),
    },
  });

export const connectSqlite = (file: string, patienceMs: number): Connections => ({
  reader: kyselyOver(createDriver(file, ROLES.reader, patienceMs)),
  writer: kyselyOver(createDriver(file, ROLES.writer, patienceMs)),
});

export const connectSqliteToFill = (file: string): Sql => kyselyOver(createDriver(file, ROLES.filler, 0));
