import type { FrozenPayment } from '@sfr/exchange';
import type { Coded } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';

import type { CheckingContext } from './checkOrders';
import { type Finding, toFinding } from './Finding';
import { freezePayments } from './freezePayments';

type PaymentRow = Tables['payments'];

/** What holds for a payment whatever the format. */
const officeFindings = (
  row: PaymentRow,
  payment: FrozenPayment,
  context: CheckingContext<FrozenPayment>,
): Finding[] => {
  const { profile, customers, format } = context;
  const flags: Coded[] = JSON.parse(row.flags ?? '[]');
  const findings = flags.map((why): Finding => ({ kind: 'flagged', level: 'warning', why, fix: null }));
  if (row.shownWriteNumber !== null) {
    const fix = { place: 'entered_payments', key: '' } as const;
    findings.push({ kind: 'invoiced', level: 'blocking', why: { code: 'payment_already_shown' }, fix });
  } else if (row.everExported) {
    const why = { code: 'payment_exported_before', params: { secondImport: format.secondImport } } as const;
    findings.push({ kind: 'exported_before', level: 'warning', why, fix: null });
  }

  if (profile.closedThrough !== null && payment.postingDate !== payment.date) {
    const why = {
      code: 'payment_in_closed_books',
      params: { closed: profile.closedThrough, posted: payment.postingDate },
    } as const;
    findings.push({ kind: 'closed_books', level: 'note', why, fix: { place: 'books', key: '' } });
  }

  if (customers.get(row.customerId)?.inCustomersFile?.change === 'new') {
    const { ownCode, code, name } = payment.customer;
    const why = { code: 'payment_of_new_customer', params: { name, code } } as const;
    findings.push({ kind: 'new_customer', level: 'warning', why, fix: { place: 'customer', key: ownCode } });
  }
  return findings;
};

/** Each payment of a page with its findings. */
export const checkPayments = async (
  sql: Sql,
  documents: readonly number[],
  context: CheckingContext<FrozenPayment>,
) => {
  const rows = await sql
    .selectFrom('payments')
    .selectAll()
    .where('companyId', '=', context.companyId)
    .where(isAnyOf(sql, 'document', documents))
    .orderBy('document')
    .execute();
  const frozen = await freezePayments(sql, rows, context);
  return rows.flatMap((row, index) => {
    const payment = frozen[index];
    if (!payment) return [];
    const namesake = context.namesakes.customer.get(payment.customer.ownCode) ?? [];
    const findings = [context.format.check(payment).map(toFinding), namesake, officeFindings(row, payment, context)];
    return { payment: row, findings: findings.flat() };
  });
};
