import { Kysely, PostgresDialect, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';

import type { Connections, Sql } from './database';
import { storable } from './storable';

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
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A lost connection fails its own query and leaves the pool. Unheard, its event would also end the process. */
const outliveLostConnection = () => undefined;

const connect = (connectionString: string, max: number): Sql => {
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: CONNECTION_PATIENCE_MS });
  pool.on('error', outliveLostConnection).on('connect', (client) => client.on('error', outliveLostConnection));
  return new Kysely({ dialect: new Dialect({ pool }) });
};

/** Two pools, so that many downloads at once cannot keep an upload waiting for a connection. */
export const connectPostgres = (url: string): Connections => ({
  reader: connect(url, POOL_SIZES.reader),
  writer: connect(url, POOL_SIZES.writer),
});
