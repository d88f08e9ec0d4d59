import { setTimeout as sleep } from 'node:timers/promises';

import type SQLite from 'better-sqlite3';
import type { CompiledQuery, DatabaseConnection, QueryResult } from 'kysely';

import { openSqliteFile } from './openSqliteFile';
import { troubleOf } from './troubleOf';

const STATEMENTS_KEPT = 500;
const LOCK_RETRY_MS = 8;

interface Prepared {
  statement: SQLite.Statement;
  /** Null for a statement that returns no rows. */
  columns: string[] | null;
}

/** Naming the values here is almost twice as fast as letting the native code do it. */
const toRow = (columns: string[], values: unknown[]) => {
  const row: Record<string, unknown> = {};
  let index = 0;
  for (const column of columns) row[column] = values[index++];
  return row;
};

/** One handle on the file, which keeps its prepared statements and waits for locks without blocking the process. */
export class SqliteConnection implements DatabaseConnection {
  private readonly handle: SQLite.Database;
  private readonly statements = new Map<string, Prepared>();

  constructor(
    file: string,
    private readonly patienceMs: number,
  ) {
    this.handle = openSqliteFile(file);
  }

  /** Runs a script that needs a lock, trying again while another process holds it. */
  async runWhenUnlocked(script: string): Promise<void> {
    await this.whenUnlocked(() => this.handle.exec(script));
  }

  commit(): void {
    this.handle.exec('commit');
  }

  /** After some failures, a full disk among them, SQLite has rolled back by itself. */
  rollBack(): void {
    if (this.handle.inTransaction) this.handle.exec('rollback');
  }

  /** Only the migrator runs statements outside a transaction, where each takes its own lock. */
  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    return this.handle.inTransaction ? this.execute(query) : this.whenUnlocked(() => this.execute(query));
  }

  private async whenUnlocked<Result>(work: () => Result): Promise<Result> {
    const deadline = performance.now() + this.patienceMs;
    for (;;) {
      try {
        return work();
      } catch (error) {
        this.rollBack();
        if (troubleOf(error) !== 'database_locked' || performance.now() > deadline) throw error;
      }
      await sleep(Math.random() * LOCK_RETRY_MS);
    }
  }

  private execute<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    const { statement, columns } = this.prepared(sql);
    // A migration can change which columns a kept `select *` has.
    if (/^(alter|drop) /.test(sql)) this.statements.clear();
    if (columns === null) return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    return { rows: (statement.all(parameters) as unknown[][]).map((values) => toRow(columns, values) as Row) };
  }

  async *streamQuery<Row>({ sql, parameters }: CompiledQuery, chunkSize = 100): AsyncGenerator<QueryResult<Row>> {
    let rows: Row[] = [];
    const statement = this.handle.prepare<unknown[], unknown[]>(sql).raw();
    const columns = statement.columns().map(({ name }) => name);
    for (const values of statement.iterate(parameters)) {
      if (rows.push(toRow(columns, values) as Row) < chunkSize) continue;
      yield { rows };
      rows = [];
    }
    yield { rows };
  }

  close(): void {
    this.handle.close();
  }

  private prepared(sql: string): Prepared {
    const kept = this.statements.get(sql);
    if (kept) return kept;
    if (this.statements.size >= STATEMENTS_KEPT) this.statements.clear();
    const statement = this.handle.prepare(sql);
    const columns = statement.reader
      ? statement
          .raw()
          .columns()
          .map(({ name }) => name)
      : null;
    this.statements.set(sql, { statement, columns });
    return { statement, columns };
  }
}
