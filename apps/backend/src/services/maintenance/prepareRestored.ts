import { randomUUID } from 'node:crypto';

import type { OfficeCompany } from '@sfr/contract';
import { LIVE_PAYMENT_STATES, RESTORE_HOLD_REASON } from '@sfr/domain';
import { inEnglish } from '@sfr/messages';
import type { ExpressionBuilder } from 'kysely';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { holdReasonsIn, storedHoldReasons } from '../../db/stateReasons';
import type { Tables } from '../../db/tables';
import { NO_ONE_TIME_CODE } from '../access';
import { undeliveredBatches } from '../batches/batchRows';
import { voidBatch } from '../batches/voidBatch';
import { listCompanies } from '../companies';
import { flagsOf, storedFlags } from '../payments';

export type Numbering = Pick<Tables['companies'], 'lastDocument' | 'lastPayment' | 'lastBatch' | 'counter'>;

/**
 * The numbers used since the backup may be lost with the database, so each series skips more than a company could have
 * used: a fixed amount, and so many for each second since the backup's last order.
 */
const SKIPS: Record<keyof Numbering, { atLeast: number; perSecond: number }> = {
  lastDocument: { atLeast: 10_000, perSecond: 1 },
  lastPayment: { atLeast: 10_000, perSecond: 1 },
  lastBatch: { atLeast: 100, perSecond: 1 / 600 },
  counter: { atLeast: 1_000_000, perSecond: 1_000 },
};

/** Such a batch would be offered again by the next export, though it may have been delivered since the backup. */
const voidUndelivered = async (backup: Backend, company: OfficeCompany) => {
  for (const { number, kind } of await backup.db.read((sql) => undeliveredBatches(sql, company.id))) {
    const why = { code: 'voided_by_restore', params: { kind } } as const;
    await voidBatch(backup, company, number, { reason: inEnglish(why), why }, 'sfr restore');
  }
};

const skipNumbers = async (sql: Sql, companyId: string, now: Date, replaced?: Numbering): Promise<Numbering> => {
  const company = await sql.selectFrom('companies').selectAll().where('id', '=', companyId).executeTakeFirstOrThrow();
  const lastOrder = await sql
    .selectFrom('orders')
    .select('receivedAt')
    .where('companyId', '=', companyId)
    .orderBy('document', 'desc')
    .limit(1)
    .executeTakeFirst();
  const seconds = Math.max(0, now.getTime() - Date.parse(lastOrder?.receivedAt ?? company.createdAt)) / 1_000;

  const skip = (series: keyof Numbering) => {
    const { atLeast, perSecond } = SKIPS[series];
    return Math.max(company[series] + atLeast + Math.ceil(seconds * perSecond), replaced?.[series] ?? 0);
  };
  return {
    lastDocument: skip('lastDocument'),
    lastPayment: skip('lastPayment'),
    lastBatch: skip('lastBatch'),
    counter: skip('counter') + 1,
  };
};

const holdUnexported = async (sql: Sql, companyId: string, writeNumber: number): Promise<number> => {
  const unexported = (eb: ExpressionBuilder<Tables, 'orders'>) =>
    eb('companyId', '=', companyId).and('state', 'in', ['waiting', 'held']);

  for (const { holdReasons } of await sql
    .selectFrom('orders')
    .select('holdReasons')
    .distinct()
    .where(unexported)
    .execute()) {
    const others = holdReasonsIn(holdReasons).filter(({ code }) => code !== RESTORE_HOLD_REASON.code);
    await sql
      .updateTable('orders')
      .set({ holdReasons: storedHoldReasons([RESTORE_HOLD_REASON, ...others]) })
      .where(unexported)
      .where('holdReasons', holdReasons === null ? 'is' : '=', holdReasons)
      .execute();
  }

  const { numUpdatedRows } = await sql
    .updateTable('orders')
    .set({ state: 'held', everExported: 1, writeNumber })
    .where(unexported)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
};

const holdUnexportedPayments = async (sql: Sql, companyId: string, writeNumber: number) => {
  const waiting = await sql
    .selectFrom('payments')
    .select(['document', 'flags'])
    .where((eb) => eb.and({ companyId, batch: null, held: 0 }))
    .where('state', 'in', LIVE_PAYMENT_STATES)
    .execute();
  for (const { document, flags } of waiting) {
    await sql
      .updateTable('payments')
      .set({
        held: 1,
        everExported: 1,
        flags: storedFlags([...flagsOf({ flags }), { code: 'payment_after_restore' }]),
        writeNumber,
      })
      .where((eb) => eb.and({ companyId, document }))
      .execute();
  }
};

/** Makes the copy of a backup safe to go live, and returns how many orders it held for the accountant. */
export const prepareRestored = async (backup: Backend, replaced: ReadonlyMap<string, Numbering>): Promise<number> => {
  await backup.db.writeShared(async (sql) => {
    await sql.deleteFrom('sessions').execute();
    await sql.deleteFrom('jobs').execute();
    // A code that was spent since the backup must not work a second time.
    await sql.updateTable('accounts').set(NO_ONE_TIME_CODE).execute();
    await sql.updateTable('batches').set({ leaseId: null, leasedUntil: null }).execute();
  });

  let held = 0;
  for (const company of await backup.db.read(listCompanies)) {
    await voidUndelivered(backup, company);
    held += await backup.db.write(company.id, async (sql) => {
      const numbering = await skipNumbers(sql, company.id, backup.now(), replaced.get(company.id));
      await sql
        .updateTable('companies')
        .set({
          ...numbering,
          lastLostDocument: numbering.lastDocument,
          epoch: randomUUID(),
          restoredAt: backup.now().toISOString(),
        })
        .where('id', '=', company.id)
        .execute();
      await holdUnexportedPayments(sql, company.id, numbering.counter);
      return holdUnexported(sql, company.id, numbering.counter);
    });
  }
  return held;
};
