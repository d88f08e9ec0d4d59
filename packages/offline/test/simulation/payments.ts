import assert from 'node:assert/strict';

import { localDay, sumOf } from '@sfr/domain';

import { exportBatch } from '../../../../apps/backend/src/services/batches/exportBatch';
import { markDelivered } from '../../../../apps/backend/src/services/batches/markDelivered';
import { importRows } from '../../../../apps/backend/src/services/imports';
import {
  collectPayment,
  selectCollecting,
  selectCreditStanding,
  selectHasMasterData,
  selectOwnPayments,
  voidPayment,
} from '../../src';

import { attempt, note } from './happenings';
import type { Company, ExpectedPayment, History, Seat } from './types';

// Every phone collects one invoice. Each payment is another power of two, so a sum shows which it counts, and how often.

const DEBTOR = 'C1';
const DEBT = 2 ** 30;

const paymentsOf = (history: History, company: Company) =>
  history.payments.filter(({ seat }) => seat.company === company);

const storedPayments = ({ world }: History, company: Company) =>
  world.backend.db.read((sql) => sql.selectFrom('payments').selectAll().where('companyId', '=', company.id).execute());

/** The accountant enters some of the payments that have reached the office, and the books are imported. */
export const importBooks = async (history: History, company: Company) => {
  const stored = (await storedPayments(history, company)).filter(({ state }) => state === 'collected');
  const arrived = new Map(stored.map((row) => [row.amountCents / 100, row]));
  const payments = paymentsOf(history, company);
  for (const payment of payments) {
    if (payment.isBooked || !arrived.has(payment.amount) || !history.random.chance(70)) continue;
    payment.isBooked = true;
    payment.isBookedByHand = arrived.get(payment.amount)?.batch === null;
    note(history, 'office', 'payment booked');
  }
  const balance = DEBT - sumOf(payments, ({ isBooked, amount }) => (isBooked ? amount : 0));
  const rows = [{ customer: DEBTOR, number: 'FV-1', due_date: '2026-12-01', balance }];
  await importRows(history.world.backend, company, 'portfolio', rows, {
    by: 'simulation',
    source: 'books',
    force: true,
  });
};

export const exportPayments = async ({ world: { backend } }: History, company: Company) => {
  const by = 'simulation';
  await exportBatch(backend, company, { kind: 'payments', by, handOver: (made) => markDelivered(backend, made, by) });
};

const collect = async (history: History, seat: Seat) => {
  const { phone } = seat.handset;
  const [invoice] = selectCollecting(phone.state, DEBTOR, localDay(phone.now())).payables;
  if (!invoice) return;
  const amount = 2 ** paymentsOf(history, seat.company).length;
  const { invoiceId, number, dueDate } = invoice;
  const allocations = [{ invoiceId, number, dueDate, amount }];

  const result = await attempt(
    history,
    seat.handset,
    collectPayment({ customerId: DEBTOR, amount, method: 'cash', reference: '', allocations }),
  );
  const fates: ExpectedPayment['fates'] = result.ok
    ? ['taken']
    : result.error.code === 'killed'
      ? ['taken', 'unsaved']
      : ['unsaved'];
  history.payments.push({ seat, amount, fates, isBooked: false });
};

const voidOne = async (history: History, seat: Seat) => {
  const expected = history.payments.find((payment) => payment.seat === seat && payment.fates.join() === 'taken');
  const payment = selectOwnPayments(seat.handset.phone.state).find(({ amount }) => amount === expected?.amount);
  if (!expected || !payment) return;
  const result = await attempt(history, seat.handset, voidPayment({ paymentId: payment.id, reason: 'Mistake' }));
  if (result.ok) expected.fates = ['voided'];
  else if (result.error.code === 'killed') expected.fates.push('voided');
};

export const sellerCollects = async (history: History, seat: Seat | undefined) => {
  if (!seat?.handset.phone.isAlive()) return;
  const isVoiding = history.random.chance(20);
  note(history, seat.handset.name, isVoiding ? 'void a payment' : 'collect', seat.company.id);
  await (isVoiding ? voidOne : collect)(history, seat);
};

const countedOn = ({ handset }: Seat) => {
  const { totalDue, collected = 0 } = selectCreditStanding(handset.phone.state, DEBTOR);
  return DEBT - totalDue + collected;
};

/** At any moment a phone counts each of its own payments once, before the books show it and after. */
export const checkCollected = (history: History, seat: Seat) => {
  const { state } = seat.handset.phone;
  const payments = paymentsOf(history, seat.company);
  for (const expected of payments.filter((payment) => payment.seat === seat && payment.fates.length > 1)) {
    const shown = selectOwnPayments(state).find(({ amount }) => amount === expected.amount);
    expected.fates = [
      shown
        ? shown.state === 'voided'
          ? 'voided'
          : 'taken'
        : expected.fates.includes('unsaved')
          ? 'unsaved'
          : 'taken',
    ];
  }
  if (!selectHasMasterData(state) || state.cached.isLoading) return;

  const counted = countedOn(seat);
  assert.ok(counted >= 0 && counted < 2 ** payments.length, `Payments of ${counted} are counted`);
  for (const { seat: own, amount, fates, isBooked } of payments) {
    if (own !== seat || (isBooked && fates[0] === 'voided')) continue;
    assert.equal(
      (counted & amount) !== 0,
      fates[0] === 'taken',
      `The ${fates} payment of ${amount} is miscounted in ${counted}`,
    );
  }
};

/** Once everything is uploaded and exported. */
export const checkStoredPayments = async (history: History, company: Company) => {
  const stored = await storedPayments(history, company);
  const batched = await history.world.backend.db.read((sql) =>
    sql
      .selectFrom('batchPayments')
      .selectAll()
      .where('companyId', '=', company.id)
      .where('voiding', 'is', null)
      .execute(),
  );
  for (const { amount, fates, isBooked, isBookedByHand } of paymentsOf(history, company)) {
    const rows = stored.filter(({ amountCents }) => amountCents === amount * 100);
    const states = { taken: 'collected', voided: 'voided', unsaved: '' }[fates[0]!];
    assert.equal(rows.map(({ state }) => state).join(), states, `The ${fates} payment of ${amount} is lost or doubled`);
    if (fates[0] !== 'taken') continue;
    const batches = batched.filter(({ document }) => document === rows[0]!.document);
    assert.equal(
      batches.length,
      isBookedByHand ? 0 : 1,
      `The payment of ${amount} is in ${batches.length} live batches`,
    );
    assert.equal(rows[0]!.shownWriteNumber !== null, isBooked, `The books' payment of ${amount} is mistaken`);
  }
};

export const checkCollectedAtRest = (history: History, seat: Seat) => {
  const real = sumOf(paymentsOf(history, seat.company), ({ amount, fates, isBooked }) =>
    fates[0] === 'taken' || isBooked ? amount : 0,
  );
  assert.equal(countedOn(seat), real, 'The payments do not add up');
};
