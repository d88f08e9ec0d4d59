import { CompiledQuery, type DatabaseIntrospector, Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';

import type { Connections, Sql } from './database';
import { storable } from './storable';
import { tableNames } from './tableNames';

const POOL_SIZES = { reader: 12, writer: 6 };
const CONNECTION_PATIENCE_MS = 60_000;

class Compiler extends PostgresQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(storable(parameter));
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler() {
    return new Compiler();
  }

  /** The migrator asks whether its tables exist. Kysely's own answer would also count those of other schemas. */
  override createIntrospector(sql: Sql): DatabaseIntrospector {
    const getTables = async () => (await tableNames(sql)).map((name) => ({ name, isView: false, columns: [] }));
    return Object.assign(super.createIntrospector(sql), { getTables });
  }
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A lost connection fails its own query and leaves the pool. Unheard, its event would also end the process. */
const outliveLostConnection = () => undefined;

const connect = (connectionString: string, max: number, patienceMs: number): Sql => {
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: CONNECTION_PATIENCE_MS });
  pool.on('error', outliveLostConnection).on('connect', (client) => client.on('error', outliveLostConnection));
  const limitWaits = CompiledQuery.raw(`set lock_timeout = ${patienceMs}`);
  return new Kysely({
    dialect: new Dialect({
      pool,
      onCreateConnection: async (connection) => void (await connection.executeQuery(limitWaits)),
    }),
  });
};

/** Two pools, so that many downloads at once cannot keep an upload waiting for a connection. */
export const connectPostgres = (url: string, patienceMs: number): Connections => ({
  reader: connect(url, POOL_SIZES.reader, patienceMs),
  writer: connect(url, POOL_SIZES.writer, patienceMs),
});
