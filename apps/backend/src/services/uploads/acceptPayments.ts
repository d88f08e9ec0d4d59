import type { PaymentUpload } from '@sfr/contract';
import {
  amountProblem,
  daysBetween,
  fitToInvoices,
  groupBy,
  invoicesBefore,
  overlapsOf,
  paymentSequenceOf,
  toCents,
} from '@sfr/domain';
import { type Coded, inEnglish, type Message } from '@sfr/messages';

import { toFlag } from '../../db/columns';
import { toInvoice } from '../../db/entities';
import { isAnyOf } from '../../db/isAnyOf';
import type { Tables } from '../../db/tables';
import { setLastNumber } from '../companies';
import {
  addPayment,
  changePayments,
  flagsOf,
  isNotSellers,
  loadFallsOf,
  loadPaymentsOf,
  type PaymentChanges,
  type PaymentRow,
  reviewPromises,
  settlePaymentsOf,
  storedFlags,
} from '../payments';
import { currentPortfolio, selectInvoices } from '../receivables';

import { type Arrival, defineIntake, type VerdictOn } from './defineIntake';
import { findCustomers } from './findCustomers';
import { ACCEPTED, rejected } from './verdicts';
import { arrivalColumns, booksWriteNumberAt, markVisitMade } from './visitRecords';

/** An older date more likely comes from a wrong clock, which must not let earlier falls pass for this payment. */
const TRUSTED_AGE_DAYS = 14;

const accepted = (all: Coded[]): VerdictOn<'payments'> => {
  if (all.length === 0) return ACCEPTED;
  const flags = all.some(isNotSellers) ? all.filter(isNotSellers) : all;
  const why: Message = { code: 'payment_flagged', params: { flags } };
  return { ...ACCEPTED, reason: inEnglish(why), ...why, flags };
};

const changePayment = ({ sql, writeNumber }: Arrival, { companyId, document }: PaymentRow, changes: PaymentChanges) =>
  changePayments(sql, { companyId, writeNumber }, [document], changes);

const voidColumns = ({ backend, scope }: Arrival, stateReason: string) =>
  ({ state: 'voided', stateReason, stateAt: backend.now().toISOString(), stateBy: scope.sellerCode }) as const;

/** A repeat changes nothing, unless it voids. */
const takeAgain = async (
  arrival: Arrival,
  row: PaymentRow,
  { voidReason }: PaymentUpload,
): Promise<VerdictOn<'payments'>> => {
  if (row.sellerCode !== arrival.scope.sellerCode) return rejected({ code: 'record_of_another_seller' });
  if (voidReason === null || row.state === 'voided') return accepted(flagsOf(row));

  const isLate = row.everExported === 1 || row.shownWriteNumber !== null || row.state !== 'collected';
  const flags: Coded[] = [...flagsOf(row), ...(isLate ? [{ code: 'payment_voided_late' }] : [])];
  await changePayment(arrival, row, { ...voidColumns(arrival, voidReason), flags: storedFlags(flags) });
  return accepted(flags);
};

const loadBooks = async ({ sql, scope: { companyId } }: Arrival, customerIds: string[]) => {
  const portfolio = await currentPortfolio(sql, companyId);
  const rows = portfolio
    ? await selectInvoices(sql, portfolio)
        .where(isAnyOf(sql, 'customerId', customerIds))
        .execute()
    : [];
  return {
    at: portfolio?.writeNumber ?? 0,
    invoicesOf: groupBy(rows.map(toInvoice), ({ customerId }) => customerId),
    fallsOf: await loadFallsOf(sql, companyId, customerIds),
  };
};

/** Money that a seller has taken is never refused for good: whatever is odd about it is flagged for the office. */
export const acceptPayments = defineIntake({
  name: 'payments',
  extras: { flags: [] },
  revised: 'perChange',
  open: async (arrival, payments) => {
    const { sql, scope, company, writeNumber } = arrival;
    const { companyId, sellerCode, today } = scope;
    const { customerOf, isSellers } = await findCustomers(
      sql,
      scope,
      payments.map(({ customerId }) => customerId),
    );
    const customerIds = [...new Set(payments.flatMap(({ customerId }) => customerOf(customerId)?.id ?? []))];
    const books = await loadBooks(arrival, customerIds);
    const { restoredAt, ...counters } = await sql
      .selectFrom('companies')
      .select(['lastPayment', 'restoredAt'])
      .where('id', '=', companyId)
      .executeTakeFirstOrThrow();

    const takeNew = async (payment: PaymentUpload, customer: Tables['customers']) => {
      const columns = arrivalColumns(arrival, payment, customer.id);
      const isStale = daysBetween(payment.date, today) > TRUSTED_AGE_DAYS;
      const takenAfter = isStale ? books.at : await booksWriteNumberAt(arrival, columns.createdAt);
      const falls = books.fallsOf.get(customer.id)?.filter(({ at }) => at > takenAfter) ?? [];
      const invoices = invoicesBefore(books.invoicesOf.get(customer.id) ?? [], falls);
      const { allocations, flags } = fitToInvoices(payment, invoices);

      const held = restoredAt !== null && (payment.resent === true || columns.createdAt < restoredAt);
      if (held) flags.push({ code: 'payment_after_restore' });
      if (payment.date > today) flags.push({ code: 'payment_dated_ahead', params: { date: payment.date, today } });
      if (isStale) flags.push({ code: 'payment_dated_long_ago', params: { date: payment.date } });
      if (!isSellers(customer.id)) flags.push({ code: 'payment_for_anothers_customer' });
      if (!company.collecting) flags.push({ code: 'payment_while_off' });

      const earlier =
        payment.voidReason === null
          ? (await loadPaymentsOf(sql, companyId, [customer.id], today)).get(customer.id)
          : [];
      const others = (earlier ?? []).flatMap((other) =>
        other.isLive ? { ...other, sellerCode: other.row.sellerCode } : [],
      );
      for (const { other, number } of overlapsOf({ sellerCode, takenAfter, allocations }, others, invoices)) {
        flags.push({
          code: 'payment_collected_twice',
          params: { number, seller: other.sellerCode, receipt: other.number },
        });
        const told: Message = {
          code: 'payment_collected_twice',
          params: { number, seller: sellerCode, receipt: payment.number },
        };
        other.row.flags = storedFlags([...flagsOf(other.row), told]);
        await changePayment(arrival, other.row, { flags: other.row.flags });
      }

      const document = (counters.lastPayment += 1);
      const row = {
        ...columns,
        document,
        number: payment.number,
        sequence: paymentSequenceOf(payment.number),
        customerName: customer.name,
        currency: company.currency,
        method: payment.method,
        reference: payment.reference,
        amountCents: toCents(payment.amount),
        ...(payment.voidReason === null ? { state: 'collected' as const } : voidColumns(arrival, payment.voidReason)),
        flags: storedFlags(flags),
        held: toFlag(held),
        everExported: toFlag(held),
        booksWriteNumber: takenAfter,
      };
      const parts = allocations.map(({ invoiceId, number: invoiceNumber, dueDate, amount }, index) => ({
        companyId,
        document,
        line: index + 1,
        invoiceId,
        invoiceNumber,
        dueDate,
        amountCents: toCents(amount),
      }));
      await addPayment(sql, row, parts);
      await markVisitMade(arrival, columns);
      return accepted(flags);
    };

    const take = async (payment: PaymentUpload) => {
      const stored = await sql
        .selectFrom('payments')
        .selectAll()
        .where((eb) => eb.and({ companyId, id: payment.id }))
        .executeTakeFirst();
      if (stored) return takeAgain(arrival, stored, payment);

      const problem = amountProblem(payment.amount);
      if (problem) return rejected(problem);
      const customer = customerOf(payment.customerId);
      return customer ? takeNew(payment, customer) : rejected({ code: 'upload_customer_first' });
    };

    const store = async () => {
      await setLastNumber(sql, companyId, 'lastPayment', counters.lastPayment);
      // The cashier may have entered the paper receipt, and the books been imported, before the phone found a signal.
      await settlePaymentsOf(sql, { ...scope, writeNumber }, customerIds, { at: books.at, creditsOf: new Map() });
      await reviewPromises(sql, { ...scope, writeNumber }, customerIds);
    };
    return { keyOf: ({ id }) => id, take, store };
  },
});
