import { groupBy, indexBy } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import { saveAccountingNames } from '../../profile/accountingNames';
import { changedOf, mergeRows, type Merging } from '../planning/mergeRows';
import { namedCustomers, namedProducts } from '../planning/references';
import { KEY_GAP } from '../planning/replaceLists';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectAccountingCodes } from '../records/selectRecords';
import type { Planner, Planning } from '../types';

type Stored = RecordOf<typeof selectAccountingCodes>;

const keyOf = ({ kind, id }: Pick<Stored, 'kind' | 'id'>) => kind + KEY_GAP + id;
const ownCodeOf = ({ customer, product }: Stored) => customer ?? product ?? '';

const MERGING: Merging<Stored> = {
  columns: ['customer', 'product', 'accounting_code', 'accounting_name'],
  subjectOf: ownCodeOf,
  blanks: { accounting_code: '', accounting_name: '' },
  defaults: {},
};

const noteSharedCodes = ({ notices }: Planning, all: Iterable<Stored>) => {
  const coded = [...all].filter(({ accounting_code: code }) => code !== '');
  const sharing = [...groupBy(coded, ({ kind, accounting_code: code }) => kind + KEY_GAP + code).values()];
  const shared = sharing.flatMap((some) =>
    some.length > 1 ? `${some[0]?.accounting_code} (${some.map(ownCodeOf).join(', ')})` : [],
  );
  if (shared.length > 0) notices.push({ code: 'import_shared_accounting_codes', params: { codes: someOf(shared) } });
};

export const planAccountingCodes: Planner<'accounting_codes'> = async (planning, table) => {
  const { sql, company, problems } = planning;
  const customers = await namedCustomers(planning, table);
  await namedProducts(planning, table);

  const keyed = table.rows.flatMap((row) => {
    if (Boolean(row.customer) === Boolean(row.product)) {
      problems.add({
        row: row.row,
        column: 'customer',
        value: row.customer,
        why: { code: 'import_customer_or_product' },
      });
    } else if (/[\t\n]/.test(`${row.accounting_code}${row.accounting_name}`)) {
      problems.add({
        row: row.row,
        column: 'accounting_name',
        value: row.accounting_name,
        why: { code: 'cell_control_character' },
      });
    }
    const customer = customers.get(row.customer ?? '');
    const kind: Stored['kind'] = customer ? 'customer' : 'product';
    const id = customer?.id ?? row.product;
    return id ? { ...row, customer: customer?.code, kind, id } : [];
  });
  const stored = indexBy(await selectAccountingCodes(sql, company).execute(), keyOf);
  const saysSomething = keyed.filter((row) => row.accounting_code ?? row.accounting_name ?? stored.has(keyOf(row)));
  const merged = await mergeRows(planning, await withoutRepeats(planning, saysSomething, keyOf), stored, MERGING);
  for (const { row, after } of merged) Object.assign(after, { kind: row.kind, id: row.id });
  const changed = changedOf(merged);
  if (changed.length > 0) noteSharedCodes(planning, new Map([...stored, ...indexBy(changed, keyOf)]).values());

  const write = async () => {
    const names = changed.map(({ kind, id, accounting_code: code, accounting_name: name }) => ({
      companyId: company.id,
      kind,
      id,
      code,
      name,
    }));
    await saveAccountingNames(sql, company.id, names);
  };
  return { write };
};
