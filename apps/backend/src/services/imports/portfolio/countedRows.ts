import type { ImportRow } from '@sfr/contract';
import { someOf, type Table } from '@sfr/exchange';
import type { Message } from '@sfr/messages';

import { stepsOf } from '../planning/loadInSteps';
import { KEY_GAP } from '../planning/replaceLists';
import type { Planning } from '../types';

type Row = ImportRow<'portfolio'>;

const keyOf = ({ customer, branch, number, issue_date, due_date, balance }: Row) =>
  [customer, branch, number, issue_date, due_date, balance].join(KEY_GAP);

/** We convert nothing, so a balance in another currency would be added to ours as it stands. */
const refuseOtherCurrencies = ({ company, problems }: Planning, rows: Row[]) => {
  const parts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency: company.currency,
    currencyDisplay: 'narrowSymbol',
  }).formatToParts(0);
  const ours = [company.currency, parts.find(({ type }) => type === 'currency')?.value];
  for (const { row, currency, balance } of rows) {
    if (!currency || balance === 0 || ours.includes(currency.toUpperCase())) continue;
    const why = { code: 'portfolio_other_currency', params: { currency, ours: company.currency } } as const;
    problems.add({ row, column: 'currency', value: currency, why });
  }
};

const repeatsIn = (rows: Row[]): Row[] => {
  const seen = new Set<string>();
  return rows.filter((row) => row.number && row.balance !== 0 && seen.size === seen.add(keyOf(row)).size);
};

/** The rows that count as debts. A list with a row for each invoice line repeats the invoice's balance on every one. */
export const countedRows = (planning: Planning, { rows }: Table<'portfolio'>) => {
  refuseOtherCurrencies(planning, rows);
  const repeats = new Set(stepsOf(rows, ({ customer }) => customer).flatMap(({ items }) => repeatsIn(items)));
  const repeated = new Map([...repeats].map((row) => [keyOf(row), row]));
  const { repeats: counting } = planning.options;

  const documents = [...repeated.values()].map(({ number, customer }): Message => ({
    code: 'document_of_customer',
    params: { number: number ?? '', customer },
  }));
  const doubts: Message[] =
    counting || repeats.size === 0
      ? []
      : [{ code: 'portfolio_rows_repeat', params: { count: documents.length, documents: someOf(documents) } }];
  return {
    rows: counting === 'once' ? rows.filter((row) => !repeats.has(row)) : rows,
    repeated: repeated.size,
    doubts,
  };
};
