import { PostgresAdapter, type QueryExecutorProvider } from 'kysely';

export type DialectName = 'sqlite' | 'postgres';

export const dialectOf = (sql: QueryExecutorProvider): DialectName =>
  sql.getExecutor().adapter instanceof PostgresAdapter ? 'postgres' : 'sqlite';
