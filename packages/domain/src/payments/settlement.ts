import type { Day } from '../days';
import { addAmounts, type Amount, subtractAmounts, sumOf } from '../money';
import { type Invoice, type Reduction, referenceKey } from '../receivables';

import type { Allocation, Payment } from './types';

// Imports are counted by any rising number. `shownAt` is the one that showed a part, or null.

/** A payment that the books have not shown after this long is raised on Home. */
export const DAYS_BEFORE_UNSHOWN_WARNING = 7;

export interface TrackedAllocation extends Pick<Allocation, 'number' | 'dueDate' | 'amount'> {
  shownAt: number | null;
}

export interface TrackedPayment extends Pick<Payment, 'number' | 'reference' | 'date' | 'amount'> {
  /** The last import before the money was taken. */
  takenAfter: number;
  allocations: TrackedAllocation[];
  onAccountShownAt: number | null;
  /** For the whole of it. */
  shownAt: number | null;
}

export interface Fall extends Reduction {
  at: number;
}

export interface Credit extends Pick<Invoice, 'number'> {
  /** The last day on which its money can have come. */
  paidBy: Day;
  /** Above zero. */
  amount: Amount;
  /** Whether this import brought it. */
  isNew: boolean;
}

/** One customer's books at one import. */
export interface AccountBooks {
  at: number;
  /** This import's and earlier ones'. */
  falls: readonly Fall[];
  credits: readonly Credit[];
}

type Named = Pick<Allocation, 'number' | 'dueDate'>;

const isSameInvoice = (a: Named, b: Named) => a.number === b.number && (a.number !== '' || a.dueDate === b.dueDate);

const sizeOf = ({ previousBalance, balance }: Reduction) => subtractAmounts(previousBalance, balance);

/** Books of an earlier day cannot have the money, however late they are imported. */
const canShow = (fall: Fall, { takenAfter, date }: TrackedPayment) => fall.at > takenAfter && fall.noticedOn >= date;

const onAccountPart = ({ amount, allocations }: TrackedPayment) =>
  subtractAmounts(
    amount,
    sumOf(allocations, (allocation) => allocation.amount),
  );

/** What still counts as collected. */
export const unshownAmountOf = (payment: TrackedPayment): Amount => {
  if (payment.shownAt !== null) return 0;
  const shown = sumOf(payment.allocations, ({ amount, shownAt }) => (shownAt === null ? 0 : amount));
  return subtractAmounts(payment.amount, shown, payment.onAccountShownAt === null ? 0 : onAccountPart(payment));
};

/** Beyond this many waiting on one invoice, the oldest are taken first. */
const MOST_COMBINED = 12;

/** The parts that add up to exactly this amount, the older ones by preference. */
const combinationOf = (parts: readonly TrackedAllocation[], amount: Amount): TrackedAllocation[] => {
  const bySum = new Map<Amount, TrackedAllocation[]>([[0, []]]);
  for (const part of parts.slice(0, MOST_COMBINED)) {
    for (const [sum, some] of [...bySum]) {
      const next = addAmounts(sum, part.amount);
      if (next <= amount && !bySum.has(next)) bySum.set(next, [...some, part]);
    }
  }
  return bySum.get(amount) ?? [];
};

const showAllocations = (payments: readonly TrackedPayment[], { at, falls }: AccountBooks) => {
  const parts = payments.flatMap((payment) => payment.allocations.map((part) => ({ payment, part })));
  const waiting = () => parts.filter(({ part }) => part.shownAt === null);
  const shownOn = (invoice: Named, isCounted: (shownAt: number) => boolean) =>
    sumOf(parts, ({ part }) =>
      part.shownAt !== null && isCounted(part.shownAt) && isSameInvoice(part, invoice) ? part.amount : 0,
    );

  // Accounting enters payments in any order, so a fall of exactly some payments' size is those payments.
  for (const fall of falls.filter((each) => each.at === at)) {
    const possible = waiting().flatMap(({ payment, part }) =>
      canShow(fall, payment) && isSameInvoice(fall, part) ? part : [],
    );
    const free = subtractAmounts(
      sizeOf(fall),
      shownOn(fall, (shownAt) => shownAt === at),
    );
    for (const part of combinationOf(possible, free)) part.shownAt = at;
  }

  for (const { payment, part } of waiting()) {
    const since = falls.filter((fall) => canShow(fall, payment) && isSameInvoice(fall, part));
    const hasLeft = since.some(({ balance, dueDate }) => balance === 0 && dueDate === part.dueDate);
    const first = Math.min(...since.map((fall) => fall.at));
    const free = subtractAmounts(
      sumOf(since, sizeOf),
      shownOn(part, (shownAt) => shownAt >= first),
    );
    if (hasLeft || free >= part.amount) part.shownAt = at;
  }
};

const showCredits = (payments: readonly TrackedPayment[], { at, credits }: AccountBooks) => {
  const free = new Set(credits);
  const claim = (isIt: (credit: Credit) => boolean): boolean => {
    const credit = [...free].find(isIt);
    return credit !== undefined && free.delete(credit);
  };
  const isNewFor = (date: Day, amount: Amount) => (credit: Credit) =>
    credit.isNew && credit.amount === amount && credit.paidBy >= date;
  const open = () => payments.filter((payment) => unshownAmountOf(payment) > 0);

  // Also for payments that are shown, so that their credit is not taken for another's.
  for (const payment of payments) {
    const isNamed = ({ number, isNew }: Credit) =>
      number !== '' &&
      (referenceKey(number) === referenceKey(payment.number) ||
        (isNew && referenceKey(number) === referenceKey(payment.reference)));
    if (claim(isNamed)) payment.shownAt ??= at;
  }
  for (const payment of open()) {
    if (claim(isNewFor(payment.date, unshownAmountOf(payment)))) payment.shownAt = at;
  }
  for (const payment of open().filter(({ onAccountShownAt }) => onAccountShownAt === null)) {
    if (claim(isNewFor(payment.date, onAccountPart(payment)))) payment.onAccountShownAt = at;
  }
};

/** Accounting may set money on account against any invoice: then this import has a fall that nothing else explains. */
const showMoneyOnAccount = (payments: readonly TrackedPayment[], { at, falls }: AccountBooks) => {
  const allocations = payments.flatMap((payment) => payment.allocations);
  const latest = falls.filter((fall) => fall.at === at);
  let unexplained = latest
    .map((fall) =>
      subtractAmounts(
        sizeOf(fall),
        sumOf(allocations, (part) => (part.shownAt === at && isSameInvoice(part, fall) ? part.amount : 0)),
      ),
    )
    .filter((size) => size > 0);

  for (const payment of payments) {
    const amount = onAccountPart(payment);
    if (amount === 0 || (payment.shownAt ?? payment.onAccountShownAt) !== null) continue;
    if (!latest.some((fall) => canShow(fall, payment))) continue;
    const index = unexplained.indexOf(amount);
    if (index === -1 && sumOf(unexplained, (size) => size) !== amount) continue;
    payment.onAccountShownAt = at;
    unexplained = index === -1 ? [] : unexplained.filter((_size, other) => other !== index);
  }
};

/**
 * One customer's payments, oldest first, as these books leave them. A part is shown when its invoice fell by that much
 * or left, and the whole when a credit of its amount or number appeared. Each fall and credit shows one payment.
 */
export const showPayments = <Tracked extends TrackedPayment>(
  before: readonly Tracked[],
  books: AccountBooks,
): Tracked[] => {
  const payments = before.map((payment) => ({
    ...payment,
    allocations: payment.allocations.map((part) => ({ ...part })),
  }));
  showAllocations(payments, books);
  showCredits(payments, books);
  showMoneyOnAccount(payments, books);
  for (const payment of payments) if (unshownAmountOf(payment) === 0) payment.shownAt ??= books.at;
  return payments;
};

type OpenInvoice = Pick<Invoice, 'id' | 'number' | 'dueDate' | 'balance'>;

/** The open invoices as they stood before these falls. */
export const invoicesBefore = (invoices: readonly OpenInvoice[], falls: readonly Reduction[]): OpenInvoice[] => {
  const before = invoices.filter(({ balance }) => balance > 0).map((invoice) => ({ ...invoice }));
  for (const fall of falls) {
    const { number, dueDate } = fall;
    const invoice = before.find((open) => open.number === number && open.dueDate === dueDate);
    if (invoice) invoice.balance = addAmounts(invoice.balance, sizeOf(fall));
    else before.push({ id: `${number} ${dueDate}`, number, dueDate, balance: sizeOf(fall) });
  }
  return before;
};

interface Collecting<Part> {
  sellerCode: string;
  allocations: readonly Part[];
}

/** Earlier payments on the same invoices that the office should look at: another seller's, or too much together. */
export const overlapsOf = <Other extends Collecting<TrackedAllocation>>(
  payment: Collecting<Allocation> & { takenAfter: number },
  earlier: readonly Other[],
  invoices: readonly OpenInvoice[],
) =>
  payment.allocations.flatMap(({ invoiceId, number, dueDate, amount }) => {
    const shareOf = ({ allocations }: Other) =>
      sumOf(allocations, (part) =>
        part.number === number && part.dueDate === dueDate && (part.shownAt ?? Infinity) > payment.takenAfter
          ? part.amount
          : 0,
      );
    const balance = invoices.find(({ id }) => id === invoiceId)?.balance ?? 0;
    const isTooMuch = addAmounts(amount, sumOf(earlier, shareOf)) > balance;
    return earlier
      .filter((other) => shareOf(other) > 0 && (isTooMuch || other.sellerCode !== payment.sellerCode))
      .map((other) => ({ other, number }));
  });
