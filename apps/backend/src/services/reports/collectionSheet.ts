import {
  addAmounts,
  ageDocument,
  type Amount,
  collectedByInvoice,
  compareKeys,
  type Day,
  groupBy,
  type ReportColumnOf,
  reportTableOf,
  sortDocuments,
  subtractAmounts,
  sumOf,
} from '@sfr/domain';
import { ageingWords, collectionReportWords, groupingWords, reportWords, type Translator } from '@sfr/messages';

import type { Sql } from '../../db/database';
import { invalid } from '../../errors';
import { listDisputes, listPromises } from '../collections';
import { companyToday } from '../companies';
import { collectedFrom } from '../payments';
import { customerDebts, type DebtCustomer } from '../receivables';
import { loadPlanners } from '../visits/planners';

import type { ReportDefinition } from './definition';

interface SheetRow {
  /** The customer's code and name. */
  key: string;
  label: string;
  seller: string;
  number: string;
  dueDate: Day | null;
  daysOverdue: number;
  balance: Amount;
  /** By sellers, and not yet in the books. */
  collected: Amount;
  toCollect: Amount;
  note: string;
}

/** The seller of each customer on the sheet, in the order of the routes. */
const stopsOn = async (sql: Sql, scope: { companyId: string; today: Day; sellerCode?: string }, day: Day) => {
  const planners = (await loadPlanners(sql, scope)).sort((a, b) => compareKeys(a.sellerCode, b.sellerCode));
  return new Map(planners.flatMap((planner) => planner.stopsOn(day)).map((stop) => [stop.customerId, stop.sellerCode]));
};

const columnsOf = (
  totals: Record<'balance' | 'collected' | 'toCollect', Amount>,
  isOneSellers: boolean,
  t: Translator,
): ReportColumnOf<SheetRow>[] => [
  { heading: t(groupingWords.customer), kind: 'text', value: ({ label }) => label },
  { heading: t(reportWords.code), kind: 'text', value: ({ key }) => key },
  ...(isOneSellers
    ? []
    : [{ heading: t(groupingWords.seller), kind: 'text' as const, value: (row: SheetRow) => row.seller }]),
  { heading: t(reportWords.document), kind: 'text', value: ({ number }) => number },
  { heading: t(collectionReportWords.due), kind: 'day', value: ({ dueDate }) => dueDate },
  { heading: t(collectionReportWords.daysOverdue), kind: 'count', value: ({ daysOverdue }) => daysOverdue || null },
  { heading: t(collectionReportWords.balance), kind: 'amount', value: ({ balance }) => balance, total: totals.balance },
  {
    heading: t(collectionReportWords.collected),
    kind: 'amount',
    value: ({ collected }) => collected || null,
    total: totals.collected,
  },
  {
    heading: t(collectionReportWords.toCollect),
    kind: 'amount',
    value: ({ toCollect }) => toCollect,
    total: totals.toCollect,
  },
  { heading: t(collectionReportWords.notes), kind: 'text', value: ({ note }) => note },
];

export const collectionSheet: ReportDefinition<'seller' | 'route'> = {
  name: 'collection-sheet',
  title: collectionReportWords.sheet,
  description: collectionReportWords.sheetAbout,
  groupings: ['seller', 'route'],
  period: 'as-of',
  takesSeller: true,

  run: (backend, company, { by, asOf, seller, t }) =>
    backend.db.read(async (sql) => {
      const scope = { companyId: company.id, today: companyToday(backend, company) };
      const day = asOf ?? scope.today;
      if (day < scope.today) throw invalid({ code: 'sheet_for_past_day' });

      const stops = by === 'route' ? await stopsOn(sql, { ...scope, sellerCode: seller }, day) : null;
      const sellerOf = (customer: DebtCustomer) => (stops ? stops.get(customer.id) : (customer.sellerCode ?? ''));
      const isOnSheet = (customer: DebtCustomer) =>
        seller === undefined ? sellerOf(customer) !== undefined : sellerOf(customer) === seller;
      const { portfolio, rows: debts } = await customerDebts(sql, company, day, isOnSheet);
      const places = new Map([...(stops?.keys() ?? [])].map((id, place) => [id, place]));
      const owing = debts
        .filter(({ debt }) => debt.total > 0)
        .sort(
          ({ customer: a }, { customer: b }) =>
            compareKeys(sellerOf(a) ?? '', sellerOf(b) ?? '') ||
            (places.get(a.id) ?? 0) - (places.get(b.id) ?? 0) ||
            a.name.localeCompare(b.name),
        );

      const payments = groupBy(
        await collectedFrom(
          sql,
          company.id,
          owing.map(({ customer }) => customer.id),
        ),
        ({ customerId }) => customerId,
      );
      const promises = groupBy(await listPromises(sql, scope, { status: 'open' }), ({ customerCode }) => customerCode);
      const disputes = groupBy(await listDisputes(sql, scope, { answered: false }), ({ customerCode }) => customerCode);

      const rows = owing.flatMap(({ customer, invoices }): SheetRow[] => {
        const taken = payments.get(customer.id) ?? [];
        const onInvoices = collectedByInvoice(
          invoices,
          taken.flatMap(({ allocations }) => allocations),
        );
        const onAccount = subtractAmounts(
          sumOf(taken, ({ amount }) => amount),
          addAmounts(...onInvoices.values()),
        );
        const promised = (promises.get(customer.code) ?? []).map(({ dueOn, amount, paid }) =>
          t(collectionReportWords.promised, { dueOn, amount: subtractAmounts(amount, paid) }),
        );
        const documents = invoices.map((invoice) =>
          ageDocument(invoice, customer.termsDays, { today: day, edges: company.ageingEdges }),
        );
        const lines = sortDocuments(documents, 'due').map(({ id, number, dueDate, daysOverdue, balance }) => ({
          number,
          dueDate,
          daysOverdue,
          balance,
          collected: onInvoices.get(id) ?? 0,
        }));
        if (onAccount > 0)
          lines.push({
            number: t(collectionReportWords.onAccount),
            dueDate: null,
            daysOverdue: 0,
            balance: 0,
            collected: onAccount,
          });

        return lines.map((line, index) => {
          const isDisputed = disputes.get(customer.code)?.some(({ invoiceNumber }) => invoiceNumber === line.number);
          return {
            key: customer.code,
            label: customer.name,
            seller: sellerOf(customer) ?? '',
            ...line,
            toCollect: subtractAmounts(line.balance, line.collected),
            note: [...(index === 0 ? promised : []), ...(isDisputed ? [t(collectionReportWords.disputed)] : [])].join(
              '; ',
            ),
          };
        });
      });

      const totals = {
        balance: sumOf(rows, ({ balance }) => balance),
        collected: sumOf(rows, ({ collected }) => collected),
        toCollect: sumOf(rows, ({ toCollect }) => toCollect),
      };
      const table = reportTableOf(t, {
        title: t(by === 'route' ? collectionReportWords.routeSheet : collectionReportWords.sheet),
        subtitle: portfolio ? t(ageingWords.subtitle, { day, asOf: portfolio.asOf }) : t(ageingWords.noPortfolio),
        columns: columnsOf(totals, seller !== undefined, t),
        rows,
      });
      return { rows, totals, table, days: [day] };
    }),
};
