import type { ImportRow } from '@sfr/contract';
import { groupBy } from '@sfr/domain';

import { insertRows } from '../../../db/insertRows';
import { isAnyOf } from '../../../db/isAnyOf';
import { changePlans } from '../../visits';
import { matchSellers } from '../planning/knownSpellings';
import { namedCustomers } from '../planning/references';
import { KEY_GAP, replaceLists, type Replacing } from '../planning/replaceLists';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectRoutes } from '../records/selectRecords';
import type { Planner } from '../types';

type Stop = Omit<RecordOf<typeof selectRoutes>, 'date' | 'weekday'>;
type Row = ImportRow<'routes'> & Pick<Stop, 'slot' | 'customerId'>;

const dayOf = ({ seller, slot }: Pick<Stop, 'seller' | 'slot'>) => seller + KEY_GAP + slot;
const keyOf = (stop: Pick<Stop, 'seller' | 'slot' | 'customerId'>) => dayOf(stop) + KEY_GAP + stop.customerId;

const REPLACING: Replacing<Stop> = {
  columns: ['sequence', 'name'],
  subjectOf: ({ seller, slot, customer }) => ({ code: 'subject_stop', params: { customer, seller, slot } }),
  listOf: dayOf,
  keyOf,
};

/** A date beats a weekday. */
export const slotOf = ({ date, weekday }: Pick<ImportRow<'routes'>, 'date' | 'weekday'>): Stop['slot'] | undefined =>
  date ?? (weekday ? `${weekday}` : undefined);

/** One day's rows as stops. The day has one name, and stops without a sequence go last, in the file's order. */
const stopsOf = (rows: Row[], stored: Stop[], isCorrection: boolean): Stop[] => {
  const isNameGiven = rows.some(({ name }) => name !== undefined);
  const name = (isNameGiven ? rows.find((row) => row.name)?.name : stored[0]?.name) ?? '';
  const keys = new Set(rows.map(keyOf));
  const others = isCorrection ? stored.filter((stop) => !keys.has(keyOf(stop))) : [];

  const storedSequenceOf = (row: Row) => stored.find((stop) => keyOf(stop) === keyOf(row))?.sequence;
  const all = [...others, ...(isCorrection ? rows.map((row) => ({ sequence: storedSequenceOf(row), ...row })) : rows)];
  let last = all.reduce((most, { sequence }) => Math.max(most, sequence ?? 0), 0);
  return all.map(({ seller, customer, customerId, slot, sequence }) => {
    return { seller, customer, customerId, slot, name, sequence: sequence ?? ++last };
  });
};

export const planRoutes: Planner<'routes'> = async (planning, table) => {
  const { sql, company, today, options, problems } = planning;
  const customers = await namedCustomers(planning, table);
  await matchSellers(planning, table.rows);

  const placed = table.rows.flatMap((row): Row[] => {
    const slot = slotOf(row);
    const customer = customers.get(row.customer);
    if (!slot) problems.add({ row: row.row, column: 'weekday', value: '', why: { code: 'import_stop_needs_day' } });
    return slot && customer ? [{ ...row, slot, customer: customer.code, customerId: customer.id }] : [];
  });
  const days = groupBy((await withoutRepeats(planning, placed, keyOf)).values(), dayOf);
  const sellersStops = await selectRoutes(sql, company)
    .where(isAnyOf(sql, 'stops.sellerCode', new Set(placed.map(({ seller }) => seller))))
    .execute();
  const stored = sellersStops.filter((stop) => days.has(dayOf(stop)));
  const storedDays = groupBy(stored, dayOf);

  const incoming = [...days].flatMap(([day, rows]) =>
    stopsOf(rows, storedDays.get(day) ?? [], options.isCorrection ?? false),
  );
  const { lists, items } = await replaceLists(planning, incoming, stored, REPLACING);

  const replaceStops = async () => {
    for (const [sellerCode, stops] of groupBy(items, ({ seller }) => seller)) {
      await sql
        .deleteFrom('routeStops')
        .where('companyId', '=', company.id)
        .where('sellerCode', '=', sellerCode)
        .where(isAnyOf(sql, 'slot', new Set(stops.map(({ slot }) => slot))))
        .execute();
    }
    const stops = items.map(({ seller, slot, customerId, sequence, name }) => {
      return { companyId: company.id, sellerCode: seller, slot, customerId, sequence, routeName: name };
    });
    await insertRows(sql, 'routeStops', stops);
  };
  const write = async (writeNumber: number) => {
    const change = { companyId: company.id, today, writeNumber, now: planning.now, by: options.by };
    if (lists.size > 0) await changePlans(sql, change, replaceStops);
  };
  return { write };
};
