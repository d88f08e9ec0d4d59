import type { BatchKind } from '@sfr/domain';
import type { FormatContext } from '@sfr/exchange';
import type { AliasedRawBuilder, Expression, SqlBool } from 'kysely';

import type { Sql } from '../../../db/database';
import type { CheckingContext } from '../../exportCheck/checkOrders';
import type { Finding } from '../../exportCheck/Finding';
import type { FreezingContext } from '../../exportCheck/freezeOrders';
import type { Parties } from '../../exportCheck/parties';
import type { CentTotals } from '../../orders/controlTotals';

export interface CheckedDocument {
  document: number;
  number: string;
  customerId: string;
  totals: CentTotals;
  findings: Finding[];
}

export interface BatchWrite {
  companyId: string;
  batch: number;
  writeNumber: number;
}

/** All that differs between a batch of orders and one of payments. */
export interface BatchContents<Frozen> {
  table: BatchKind;
  /** Where a batch lists what it took. */
  taken: 'batchOrders' | 'batchPayments';
  /** Whether new and edited customers go out with it. */
  carriesCustomers: boolean;
  isWaiting: Expression<SqlBool>;
  isHeld: Expression<SqlBool>;
  /** The control totals, for a select from `table`. */
  summed: readonly AliasedRawBuilder<number, keyof CentTotals>[];
  loadParties: (
    sql: Sql,
    companyId: string,
    documents: readonly number[],
    otherCustomerIds: string[],
  ) => Promise<Parties>;
  check: (sql: Sql, documents: readonly number[], context: CheckingContext<Frozen>) => Promise<CheckedDocument[]>;
  /** Takes those of the documents that are still waiting. */
  claim: (sql: Sql, write: BatchWrite, documents: readonly number[], context: FormatContext) => Promise<unknown>;
  free: (sql: Sql, write: BatchWrite, documents: Iterable<number>) => Promise<unknown>;
  /** The next documents of a batch, under the customers that they had when it was made. */
  readPage: (sql: Sql, batch: number, after: number, context: FreezingContext) => Promise<Frozen[]>;
  /** From its lines, to hold against the batch's control totals. */
  totalsOf: (document: Frozen) => CentTotals;
  /** What people call these documents. */
  namesOf: (sql: Sql, companyId: string, documents: number[]) => Promise<[document: number, name: string][]>;
}
