import type { CollectionDay, CollectionPeriod, Handover, HandoverRequest, OfficeCompany } from '@sfr/contract';
import {
  type Amount,
  compareKeys,
  daysBetween,
  fromCents,
  groupBy,
  PAYMENT_METHODS,
  type PaymentMethod,
  subtractAmounts,
  sumOf,
  toCents,
} from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { conflict, invalid } from '../../errors';
import { companyToday } from '../companies';
import { getSeller } from '../sellers';

const MOST_DAYS = 366;

type ByMethod = Record<PaymentMethod, Amount>;

const byMethod = (amountOf: (method: PaymentMethod) => Amount) =>
  Object.fromEntries(PAYMENT_METHODS.map((method) => [method, amountOf(method)])) as ByMethod;

/** Each method that either side has. */
const compared = (collected: ByMethod, handedOver: ByMethod): Handover['methods'] =>
  PAYMENT_METHODS.filter((method) => collected[method] !== 0 || handedOver[method] !== 0).map((method) => ({
    method,
    collected: collected[method],
    handedOver: handedOver[method],
    difference: subtractAmounts(handedOver[method], collected[method]),
  }));

type HandoverRow = Tables['handovers'];

const figuresOf = (rows: readonly HandoverRow[], column: 'collectedCents' | 'handedOverCents') =>
  byMethod((method) => fromCents(rows.find((row) => row.method === method)?.[column] ?? 0));

/** From the rows of one entry. */
const toHandover = (rows: readonly HandoverRow[]): Handover => {
  const { at = '', by = '', note = '' } = rows[0] ?? {};
  return { at, by, note, methods: compared(figuresOf(rows, 'collectedCents'), figuresOf(rows, 'handedOverCents')) };
};

/** The latest day first. A payment or a void that arrives after the handover shows as a difference. */
export const collectionDays = async (
  sql: Sql,
  companyId: string,
  { from, to, seller }: CollectionPeriod,
): Promise<CollectionDay[]> => {
  if (from > to) throw invalid({ code: 'period_backwards' });
  if (daysBetween(from, to) >= MOST_DAYS) throw invalid({ code: 'period_too_long', params: { most: MOST_DAYS } });

  const sums = await sql
    .selectFrom('payments')
    .select(['date', 'sellerCode', 'method', 'state'])
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.sum<number>('amountCents').as('cents')])
    .where((eb) => eb.and({ companyId, sellerCode: seller }).and(eb.between('date', from, to)))
    .groupBy(['date', 'sellerCode', 'method', 'state'])
    .execute();
  const handovers = await sql
    .selectFrom('handovers')
    .selectAll()
    .where((eb) => eb.and({ companyId, sellerCode: seller }).and(eb.between('date', from, to)))
    .orderBy('entry')
    .execute();
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'name'])
    .where('companyId', '=', companyId)
    .execute();

  const keyOf = ({ date, sellerCode }: Pick<HandoverRow, 'date' | 'sellerCode'>) => `${date} ${sellerCode}`;
  const [sumsOf, handoversOf] = [groupBy(sums, keyOf), groupBy(handovers, keyOf)];
  const days = new Map([...sums, ...handovers].map((row) => [keyOf(row), row]));

  return [...days]
    .map(([key, { date, sellerCode }]): CollectionDay => {
      const all = sumsOf.get(key) ?? [];
      const taken = all.filter(({ state }) => state !== 'voided');
      const countOf = (some: typeof all) => some.reduce((sum, { count }) => sum + count, 0);
      const collected = byMethod((method) => sumOf(taken, (sum) => (sum.method === method ? fromCents(sum.cents) : 0)));
      const entries = [...groupBy(handoversOf.get(key) ?? [], ({ entry }) => entry).values()];
      const last = entries.at(-1);
      const counted = last && compared(collected, figuresOf(last, 'handedOverCents'));
      return {
        date,
        sellerCode,
        sellerName: sellers.find(({ code }) => code === sellerCode)?.name ?? sellerCode,
        count: countOf(taken),
        collected: sumOf(PAYMENT_METHODS, (method) => collected[method]),
        byMethod: collected,
        voided: countOf(all) - countOf(taken),
        handedOver: counted ? sumOf(counted, ({ handedOver }) => handedOver) : null,
        differences: counted?.filter(({ difference }) => difference !== 0) ?? null,
        handovers: entries.map(toHandover),
      };
    })
    .sort((a, b) => compareKeys(b.date, a.date) || compareKeys(a.sellerCode, b.sellerCode));
};

/** A correction is one more entry, so that every difference stays on record. */
export const recordHandover = async (
  backend: Backend,
  company: OfficeCompany,
  { date, sellerCode, amounts, note, earlier }: HandoverRequest,
  by: string,
): Promise<Handover> => {
  if (date > companyToday(backend, company)) throw invalid({ code: 'handover_in_future' });
  const companyId = company.id;

  return backend.db.write(companyId, async (sql) => {
    await getSeller(sql, companyId, sellerCode);
    const [day] = await collectionDays(sql, companyId, { from: date, to: date, seller: sellerCode });
    const last = day?.handovers.at(-1);
    if ((day?.handovers.length ?? 0) !== earlier) {
      throw conflict('handover_recorded', { code: 'handover_recorded', params: { by: last?.by ?? by } });
    }

    const entry = { companyId, date, sellerCode, entry: earlier + 1, note, at: backend.now().toISOString(), by };
    const rows = PAYMENT_METHODS.map((method) => ({
      ...entry,
      method,
      collectedCents: toCents(day?.byMethod[method] ?? 0),
      handedOverCents: toCents(amounts[method] ?? 0),
    }));
    await insertRows(sql, 'handovers', rows);
    return toHandover(rows);
  });
};
