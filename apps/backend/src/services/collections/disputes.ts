import type { OfficeDispute } from '@sfr/contract';
import { addDays, type Base, fromCents } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { notFound } from '../../errors';
import { takeEdit } from '../../takeEdit';
import { saveDisputeAnswer } from '../payments';

import { customersNamedIn } from './customersNamedIn';
import type { CompanyDay } from './listPayments';

const DAYS_LISTED = 60;

/** Open ones with the oldest first, and answered ones with the latest first. */
export const listDisputes = async (
  sql: Sql,
  { companyId, today }: CompanyDay,
  { answered, seller }: { answered: boolean; seller?: string },
): Promise<OfficeDispute[]> => {
  const disputes = sql
    .selectFrom('disputes')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode: seller }));
  const rows = await (
    answered
      ? disputes.where('answeredAt', '>=', addDays(today, -DAYS_LISTED) as string).orderBy('answeredAt', 'desc')
      : disputes.where('answeredAt', 'is', null).orderBy('createdAt')
  ).execute();

  const customerOf = await customersNamedIn(sql, companyId, rows);
  return rows.map((row) => {
    const { id, date, sellerCode, invoiceNumber, cause, note, answer, answeredAt, answeredBy } = row;
    const { customerCode, customerName } = customerOf(row);
    const balance = fromCents(row.balanceCents);
    return {
      id,
      date,
      sellerCode,
      customerCode,
      customerName,
      invoiceNumber,
      balance,
      cause,
      note,
      answer,
      answeredAt,
      answeredBy,
    };
  });
};

export const answerDispute = (
  backend: Backend,
  companyId: string,
  id: string,
  { base, ...changes }: { answer?: string; base?: Base },
  by: string,
): Promise<void> =>
  backend.db.write(companyId, async (sql, writeNumber) => {
    const stored = await sql
      .selectFrom('disputes')
      .select('answer')
      .where((eb) => eb.and({ companyId, id }))
      .executeTakeFirst();
    if (!stored) throw notFound({ code: 'no_such_dispute' });
    const { answer } = takeEdit({ answer: stored.answer ?? '' }, changes, base);
    if (answer === undefined) return;
    const answered = { answer, answeredAt: backend.now().toISOString(), answeredBy: by };
    await saveDisputeAnswer(sql, { companyId, writeNumber }, id, answered);
  });
