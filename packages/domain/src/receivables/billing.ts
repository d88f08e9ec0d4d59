import type { Message } from '@sfr/messages';

import { documentsEnding, isNameOfOrder, type NamedOrder, nameOfOrder } from '../batches';
import { groupBy } from '../collections';
import { addDays, type Day } from '../days';
import { type Amount, shareAmount, sumOf, toCents } from '../money';
import { compareKeys, foldText } from '../text';

import type { Listed } from './pairing';

export const DEFAULT_UNBILLED_DAYS = 7;

/** How far back an invoice is looked for. A company's own limit cannot be longer. */
export const BILLING_WINDOW_DAYS = 90;

/** A delivered batch that the books show nothing of after this long has probably not been entered. */
export const DAYS_BEFORE_UNBILLED_WARNING = 3;

/** An unbilled order counts only if it was delivered on this day or later: an invoice can be paid unseen. */
export const firstCountedDay = (today: Day, unbilledDays: number): Day => addDays(today, -unbilledDays);

export interface BillableOrder extends NamedOrder {
  id: string;
  number: string;
  /** Its own customer, and any that stands for the accounting name that it went out under. */
  customerIds: readonly string[];
  date: Day;
  total: Amount;
  lineCount: number;
  /** Null while accounting does not have its batch. */
  deliveredOn: Day | null;
  /** Whether it counts against credit before this import. */
  counts: boolean;
  isBilled: boolean;
  /** Of the document that billed it in an earlier import. */
  invoiceNumber: string | null;
}

export interface BillingRow extends Listed {
  amount: Amount | null;
  /** The `order` cell, which may list several. */
  order: string | null;
  isNew: boolean;
}

export interface Bill<Order = BillableOrder> {
  order: Order;
  invoiceNumber: string;
  amount: Amount;
  isShort: boolean;
  /** The first day on which the books are known to have it. */
  bookedOn: Day;
}

export interface BillingBasis {
  /** The day of the books. */
  asOf: Day;
  /** The prefix of an order that has not been exported yet. */
  documentPrefix: string;
}

/** An invoice's instalments, as one. */
interface WholeInvoice extends Omit<BillingRow, 'amount'> {
  amount: Amount;
}

const wholeOf = (first: BillingRow, rows: readonly BillingRow[]): WholeInvoice => {
  const balance = sumOf(rows, (row) => row.balance);
  // Some reports repeat the invoice's amount on each instalment, and others give each instalment's own.
  const isRepeated =
    first.amount !== null && first.amount >= balance && rows.every((row) => row.amount === first.amount);
  const amount = isRepeated ? (first.amount ?? 0) : sumOf(rows, (row) => row.amount ?? row.balance);
  return { ...first, amount, isNew: rows.every(({ isNew }) => isNew) };
};

const wholeInvoicesOf = (rows: readonly BillingRow[]): WholeInvoice[] =>
  [...groupBy(rows, (row) => (row.number === '' ? row : `${row.order} ${row.number}`)).values()].flatMap((parts) =>
    parts[0] ? wholeOf(parts[0], parts) : [],
  );

/** Two phones can use one order number, and then it names neither order for sure. */
const onlyOne = <Item>(items: Item[]) => (items.length === 1 ? items : []);

const createNameFinder = <Order extends BillableOrder>(orders: readonly Order[], prefix: string) => {
  const byDocument = groupBy(orders, ({ document }) => document);
  const byName = groupBy(
    orders.flatMap((order) => [order.id, order.number, nameOfOrder(order, prefix)].map((name) => ({ name, order }))),
    ({ name }) => foldText(name),
  );
  const called = (text: string) => [...new Set(byName.get(foldText(text.trim()))?.map(({ order }) => order))];
  const numbered = (text: string) =>
    documentsEnding(text).flatMap(
      (document) => byDocument.get(document)?.filter((order) => isNameOfOrder(text, order, prefix)) ?? [],
    );

  return ({ order: cell, number, issueDate }: WholeInvoice): Order[] => {
    const isNotLater = ({ date }: Order) => issueDate === null || issueDate >= date;
    const inCell = (cell?.split(/[,;]/) ?? []).flatMap((text) =>
      onlyOne([...new Set([...called(text), ...numbered(text)])].filter(isNotLater)),
    );
    if (inCell.length > 0) return [...new Set(inCell)];
    // Accounting's own numbers can look like ours, so they name only what it has been given, and by the whole name.
    return onlyOne(called(number).filter((order) => order.deliveredOn !== null && isNotLater(order)));
  };
};

/** Accounting may round each line, and to whole units where cents are not used. */
const roundingOf = ({ total, lineCount }: BillableOrder) =>
  Math.max(lineCount + 1, Math.min(toCents(total) / 1_000, lineCount * 100));

const gapOf = (order: BillableOrder, { amount }: WholeInvoice) => Math.abs(toCents(amount) - toCents(order.total));

const AMOUNT_STEPS: { isShort: boolean; fits: (order: BillableOrder, invoice: WholeInvoice) => boolean }[] = [
  { isShort: false, fits: (order, invoice) => gapOf(order, invoice) === 0 },
  { isShort: false, fits: (order, invoice) => gapOf(order, invoice) <= roundingOf(order) },
  { isShort: true, fits: ({ total }, { amount }) => amount < total && toCents(amount) * 2 >= toCents(total) },
];

/** Were an order that has stopped counting to go first, a standing order would bill one week behind for ever. */
const inTurn = (a: BillableOrder, b: BillableOrder) =>
  Number(b.counts) - Number(a.counts) || compareKeys(a.date, b.date) || a.document - b.document;

/**
 * The orders that an import's invoices bill for the first time: by name, else by a new invoice of the order's total,
 * else by a new one for less, down to half. An invoice bills one order, unless its `order` cell lists several.
 */
export const billOrders = <Order extends BillableOrder>(
  orders: readonly Order[],
  rows: readonly BillingRow[],
  { asOf, documentPrefix }: BillingBasis,
): Bill<Order>[] => {
  const bills = new Map<Order, Bill<Order>>();
  const isOpen = (order: Order) => !order.isBilled && !bills.has(order);
  const bill = (order: Order, { number, issueDate }: WholeInvoice, amount: Amount, isShort: boolean) => {
    const bookedOn = issueDate !== null && issueDate < asOf ? issueDate : asOf;
    bills.set(order, { order, invoiceNumber: number, amount, isShort, bookedOn });
  };

  const rowsByCustomer = groupBy(rows, ({ customerId }) => customerId);
  const accounts = groupBy(
    orders.flatMap((order) => order.customerIds.map((customerId) => ({ customerId, order }))),
    ({ customerId }) => customerId,
  );
  const unclaimed = new Map<string, Set<WholeInvoice>>();

  for (const [customerId, entries] of accounts) {
    const own = entries.map(({ order }) => order);
    const ordersNamedBy = createNameFinder(own, documentPrefix);
    const spent = new Set(own.flatMap(({ invoiceNumber }) => invoiceNumber || []));
    const free = new Set<WholeInvoice>();
    for (const invoice of wholeInvoicesOf(rowsByCustomer.get(customerId) ?? [])) {
      const named = ordersNamedBy(invoice);
      const totals = named.map(({ total }) => total);
      const shares = shareAmount(invoice.amount, totals);
      named.forEach((order, index) => {
        const share = shares[index] ?? 0;
        if (isOpen(order)) bill(order, invoice, share, toCents(order.total) - toCents(share) > roundingOf(order));
      });
      if (named.length === 0 && invoice.isNew && !spent.has(invoice.number)) free.add(invoice);
    }
    unclaimed.set(customerId, free);
  }

  const delivered = orders.filter(({ deliveredOn }) => deliveredOn !== null && deliveredOn <= asOf).sort(inTurn);
  for (const { fits, isShort } of AMOUNT_STEPS) {
    for (const order of delivered.filter(isOpen)) {
      const [invoice] = order.customerIds
        .flatMap((customerId) => [...(unclaimed.get(customerId) ?? [])])
        .filter(
          (candidate) => (candidate.issueDate ?? candidate.dueDate ?? asOf) >= order.date && fits(order, candidate),
        )
        .sort((a, b) => gapOf(order, a) - gapOf(order, b));
      if (!invoice) continue;
      unclaimed.get(invoice.customerId)?.delete(invoice);
      bill(order, invoice, invoice.amount, isShort);
    }
  }
  return [...bills.values()];
};

/** What an import makes of the exported orders that were waiting for it. */
export interface BillingSummary {
  exported: number;
  billed: number;
  /** Of those billed. */
  billedShort: number;
  /** With no invoice, but in a posted batch or sold for cash. */
  posted: number;
  counting: number;
  /** The last delivered batch with an order that still counts. */
  postableBatch: number | null;
}

export const billingMessages = ({ exported, billed, billedShort, posted, counting }: BillingSummary): Message[] => {
  if (exported === 0) return [];
  const messages: Message[] = [{ code: 'bills_orders', params: { billed, exported, counting } }];
  if (billedShort > 0) messages.push({ code: 'bills_for_less', params: { count: billedShort } });
  if (posted > 0) messages.push({ code: 'bills_posted', params: { count: posted } });
  return messages;
};
