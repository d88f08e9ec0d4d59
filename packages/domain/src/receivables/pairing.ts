import { groupBy } from '../collections';

import type { Invoice } from './types';

/** What an import says of a document, by which it is recognised in the next one. */
export type Listed = Pick<Invoice, 'customerId' | 'number' | 'issueDate' | 'dueDate' | 'balance'>;

/** Rows of two imports that are the same debt. Several stand on a side when nothing tells them apart. */
export interface Pair<Row> {
  before: Row[];
  after: Row[];
}

export interface Pairing<Row> {
  /** Only those whose rows differ. */
  changed: Pair<Row>[];
  gone: Row[];
  added: Row[];
}

const instalmentOf = ({ number, dueDate }: Listed) => `${dueDate} ${number}`;
const datesOf = ({ issueDate, dueDate }: Listed) => `${issueDate} ${dueDate}`;

/** For rows with no number, and for a file that has lost or gained its numbers. */
const BY_FIGURES: ((row: Listed) => string)[] = [
  (row) => `${datesOf(row)} ${row.balance}`,
  ({ issueDate, balance }) => `${issueDate} ${balance}`,
  datesOf,
  ({ issueDate }) => issueDate ?? '',
];

const isUnnumbered = ({ number }: Listed) => number === '';

const isSameRow = (a: Listed | undefined, b: Listed | undefined) =>
  a?.number === b?.number && a?.dueDate === b?.dueDate && a?.balance === b?.balance;

const pairAccount = <Row extends Listed>(before: Row[], after: Row[], pairing: Pairing<Row>) => {
  if (before.length === after.length && before.every((row, index) => isSameRow(row, after[index]))) return;
  const [gone, added] = [new Set(before), new Set(after)];

  const pairBy = (keyOf: (row: Listed) => string, needsBlank: boolean) => {
    if (gone.size === 0 || added.size === 0) return;
    const later = groupBy(added, keyOf);
    for (const [key, earlier] of groupBy(gone, keyOf)) {
      const pair = { before: earlier, after: later.get(key) ?? [] };
      // Two different numbers are two documents, however alike.
      if (needsBlank && !pair.before.every(isUnnumbered)) pair.after = pair.after.filter(isUnnumbered);
      if (key === '' || pair.after.length === 0) continue;
      // Of rows with one balance, those that outnumber the other side have come or gone.
      if (pair.before.concat(pair.after).every(({ balance }) => balance === earlier[0]?.balance)) {
        const count = Math.min(pair.before.length, pair.after.length);
        [pair.before, pair.after] = [pair.before.slice(0, count), pair.after.slice(0, count)];
      } else pairing.changed.push(pair);
      for (const row of pair.before) gone.delete(row);
      for (const row of pair.after) added.delete(row);
    }
  };
  // Surest first. With no key, a row waits for a later step.
  pairBy((row) => row.number && `${row.balance} ${instalmentOf(row)}`, false);
  const instalments = new Set(before.map(instalmentOf));
  const rescheduled = new Set(after.filter((row) => !instalments.has(instalmentOf(row))).map(({ number }) => number));
  pairBy((row) => (isUnnumbered(row) || rescheduled.has(row.number) ? '' : instalmentOf(row)), false);
  pairBy(({ number }) => number, false);
  for (const keyOf of BY_FIGURES) pairBy(keyOf, true);

  for (const row of gone) pairing.gone.push(row);
  for (const row of added) pairing.added.push(row);
};

/** A credit often carries the number of the invoice that it is for, and is another document all the same. */
const accountSideOf = ({ customerId, balance }: Listed) => (balance < 0 ? '-' : '+') + customerId;

/** Which documents of one import are those of the next, though a due date moved or the numbers went unread. */
export const pairDocuments = <Row extends Listed>(before: Iterable<Row>, after: Iterable<Row>): Pairing<Row> => {
  const pairing: Pairing<Row> = { changed: [], gone: [], added: [] };
  const [earlier, later] = [groupBy(before, accountSideOf), groupBy(after, accountSideOf)];
  for (const side of new Set([...earlier.keys(), ...later.keys()])) {
    pairAccount(earlier.get(side) ?? [], later.get(side) ?? [], pairing);
  }
  return pairing;
};
