import type { ImportRow } from '@sfr/contract';
import { groupBy, indexBy, isDay, isDueOn, STOP_INTERVALS, weekdayOf } from '@sfr/domain';

import { toFlag } from '../../../db/columns';
import { isAnyOf } from '../../../db/isAnyOf';
import { changePlans, type PlanChange, replaceStops } from '../../visits';
import { replacesWeekday } from '../../visits/planners';
import { matchSellers } from '../planning/knownSpellings';
import { namedCustomers } from '../planning/references';
import { KEY_GAP, replaceLists, type Replacing } from '../planning/replaceLists';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectRoutes } from '../records/selectRecords';
import { type Planner, type Planning } from '../types';

type Stop = Omit<RecordOf<typeof selectRoutes>, 'date' | 'weekday'>;
type Row = ImportRow<'routes'> & Pick<Stop, 'slot' | 'customerId'>;

const dayOf = ({ seller, slot }: Pick<Stop, 'seller' | 'slot'>) => seller + KEY_GAP + slot;
const keyOf = (stop: Pick<Stop, 'seller' | 'slot' | 'customerId'>) => dayOf(stop) + KEY_GAP + stop.customerId;

const REPLACING: Replacing<Stop> = {
  columns: ['sequence', 'name', 'every_weeks', 'week', 'extra'],
  subjectOf: ({ seller, slot, customer }) => ({ code: 'subject_stop', params: { customer, seller, slot } }),
  listOf: dayOf,
  keyOf,
};

/** A date beats a weekday. */
export const slotOf = ({ date, weekday }: Pick<ImportRow<'routes'>, 'date' | 'weekday'>): Stop['slot'] | undefined =>
  date ?? (weekday ? `${weekday}` : undefined);

export const planChangeOf = ({ company, today, now, options }: Planning, writeNumber: number): PlanChange => ({
  companyId: company.id,
  today,
  writeNumber,
  now,
  by: options.by,
});

/** A column that the file lacks leaves the stop's cycle alone. A dated stop has none. */
const cycleOf = ({ problems }: Planning, row: Row, stored: Stop | undefined) => {
  if (isDay(row.slot)) return { every_weeks: 1, week: 1 };
  const every = (row.every_weeks === undefined ? stored?.every_weeks : row.every_weeks) ?? 1;
  const week = (row.week === undefined && every === stored?.every_weeks ? stored.week : row.week) ?? 1;
  if (!STOP_INTERVALS.includes(every)) {
    problems.add({ row: row.row, column: 'every_weeks', value: `${every}`, why: { code: 'stop_interval_unknown' } });
  } else if (week > every) {
    problems.add({
      row: row.row,
      column: 'week',
      value: `${week}`,
      why: { code: 'stop_week_too_late', params: { everyWeeks: every } },
    });
  }
  return { every_weeks: every, week };
};

/** One day's rows as stops. The day has one name, and stops without a sequence go last, in the file's order. */
const stopsOf = (planning: Planning, rows: Row[], stored: Stop[]): Stop[] => {
  const isAdding = Boolean(planning.options.add || planning.options.isCorrection);
  const givenName = rows.find((row) => row.name)?.name;
  const keepsName = planning.options.add || rows.every((row) => row.name === undefined);
  const name = givenName ?? (keepsName ? stored[0]?.name : undefined) ?? '';
  const storedByKey = indexBy(stored, keyOf);
  const addsToWeekday = isAdding ? stored.every(({ extra }) => extra === 1) : rows.every(({ extra }) => extra === 1);

  const given = rows.map((row) => {
    const before = storedByKey.get(keyOf(row));
    const sequence = isAdding ? (row.sequence ?? before?.sequence) : row.sequence;
    return { ...row, ...cycleOf(planning, row, before), sequence, extra: toFlag(isDay(row.slot) && addsToWeekday) };
  });
  const keys = new Set(rows.map(keyOf));
  const all = [...(isAdding ? stored.filter((stop) => !keys.has(keyOf(stop))) : []), ...given];
  let last = all.reduce((most, { sequence }) => Math.max(most, sequence ?? 0), 0);
  return all.map(({ seller, customer, customerId, slot, sequence, every_weeks, week, extra }) => {
    return { seller, customer, customerId, slot, name, sequence: sequence ?? ++last, every_weeks, week, extra };
  });
};

/** A date that gets a route of its own loses its weekday's other stops, so they count as removed. */
const countDisplaced = ({ changes }: Planning, incoming: Stop[], storedDays: Map<string, Stop[]>) => {
  const replaces = (stops: Stop[] = []) => replacesWeekday(stops.map(({ extra }) => ({ isExtra: extra })));
  for (const [day, stops] of groupBy(incoming, dayOf)) {
    const { seller, slot } = stops[0] as Stop;
    if (!isDay(slot) || !replaces(stops) || replaces(storedDays.get(day))) continue;
    const staying = new Set(stops.map(({ customerId }) => customerId));
    for (const stop of storedDays.get(dayOf({ seller, slot: `${weekdayOf(slot)}` })) ?? []) {
      const isDue = isDueOn({ everyWeeks: stop.every_weeks, week: stop.week }, slot);
      if (isDue && !staying.has(stop.customerId)) changes.compare({ ...stop, slot }, undefined, REPLACING);
    }
  }
};

export const planRoutes: Planner<'routes'> = async (planning, table) => {
  const { sql, company, problems } = planning;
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
  const storedDays = groupBy(sellersStops, dayOf);

  const incoming = [...days].flatMap(([day, rows]) => stopsOf(planning, rows, storedDays.get(day) ?? []));
  const { lists, items } = await replaceLists(planning, incoming, stored, REPLACING);
  countDisplaced(planning, incoming, storedDays);

  const writeStops = async () => {
    const companyId = company.id;
    for (const [sellerCode, ofSeller] of groupBy(items, ({ seller }) => seller)) {
      const stops = ofSeller.map(({ slot, customerId, sequence, name, every_weeks, week, extra }) => {
        const cycle = { everyWeeks: every_weeks, week, isExtra: extra };
        return { companyId, sellerCode, slot, customerId, sequence, routeName: name, ...cycle };
      });
      const slots = new Set(stops.map(({ slot }) => slot));
      await replaceStops(sql, { companyId, sellerCodes: [sellerCode], slots }, stops);
    }
  };
  const write = async (writeNumber: number) => {
    if (lists.size > 0) await changePlans(sql, planChangeOf(planning, writeNumber), writeStops);
  };
  return { write };
};
