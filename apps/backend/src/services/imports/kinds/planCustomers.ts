import { randomUUID } from 'node:crypto';

import type { ImportRow } from '@sfr/contract';
import { CUSTOMER_EDITABLE_FIELDS, type CustomerField, indexBy, toCents } from '@sfr/domain';
import { someOf } from '@sfr/exchange';

import { isAnyOf } from '../../../db/isAnyOf';
import { saveCustomers } from '../../customers/customerRows';
import { changePlans } from '../../visits';
import { customersByEarlierCode } from '../planning/createCustomerFinder';
import { matchOwnCodes, matchPriceLists, matchSellers } from '../planning/knownSpellings';
import { mergeInSteps, type Merging } from '../planning/mergeRows';
import { customersByCode } from '../planning/references';
import { withoutRepeats } from '../planning/withoutRepeats';
import { type RecordOf, selectCustomers } from '../records/selectRecords';
import type { Planner, Planning } from '../types';

import { giveCodes } from './giveCodes';
import { planChangeOf } from './planRoutes';

type Row = ImportRow<'customers'>;
type Stored = RecordOf<typeof selectCustomers> & { id?: string };

const COLUMN_OF_FIELD = {
  taxId: 'tax_id',
  name: 'name',
  contact: 'contact',
  phone: 'phone',
  address: 'address',
  area: 'area',
  priceListId: 'price_list',
  lat: 'lat',
  lng: 'lng',
  shopName: 'shop_name',
  email: 'email',
} as const satisfies Record<CustomerField, keyof Row>;

const BLANKS = {
  shop_name: '',
  email: '',
  tax_id: '',
  branch: '',
  contact: '',
  phone: '',
  address: '',
  area: '',
  price_list: null,
  credit_limit: null,
  terms_days: 0,
  tax_exempt: 0 as const,
  seller: null,
  lat: null,
  lng: null,
};

const MERGING: Merging<Stored> = {
  columns: ['code', 'name', 'status', ...(Object.keys(BLANKS) as (keyof typeof BLANKS)[])],
  subjectOf: ({ code, name }) => `${code} ${name}`,
  blanks: BLANKS,
  defaults: { status: 'active' },
};

/** A row under an earlier code is about the customer who has it now, unless the file lists that customer too. */
const underCurrentCodes = async ({ sql, company, notices }: Planning, rows: Row[]): Promise<Row[]> => {
  const aliases = await customersByEarlierCode(sql, company.id);
  if (aliases.size === 0) return rows;

  const codes = new Set(rows.map(({ code }) => code));
  const current = await customersByCode(sql, company.id, aliases.keys());
  return rows.flatMap((row) => {
    const code = current.get(row.code)?.code ?? row.code;
    if (code === row.code) return [row];
    if (!codes.has(code)) return [{ ...row, code }];
    notices.push({ code: 'import_earlier_code', params: { row: row.row, earlier: row.code, code } });
    return [];
  });
};

/** Accounting has not had these edits yet, so its file cannot be meant to undo them. */
const keepSellersEdits = async ({ sql, company, notices }: Planning, rows: Map<string, Row>) => {
  const edits = await selectCustomers(sql, company)
    .select(['unexportedFields', 'awaitsAccounting'])
    .where((eb) => eb.or([eb('unexportedFields', 'is not', null), eb('awaitsAccounting', '=', 1)]))
    .orderBy('code')
    .execute();
  const keptFor = edits.filter((customer) => {
    const row = rows.get(customer.code);
    const edited = JSON.parse(customer.unexportedFields ?? '[]') as CustomerField[];
    const overwritten = (customer.awaitsAccounting ? CUSTOMER_EDITABLE_FIELDS : edited)
      .map((field) => COLUMN_OF_FIELD[field])
      .filter((column) => row?.[column] !== undefined && (row[column] ?? '') !== (customer[column] ?? ''));
    for (const column of overwritten) Object.assign(row ?? {}, { [column]: customer[column] });
    return overwritten.length > 0;
  });
  if (keptFor.length === 0) return;
  const codes = someOf(keptFor.map(({ code }) => code));
  notices.push({ code: 'import_edits_kept', params: { count: keptFor.length, codes } });
};

export const toCustomerRow = (
  { company, now }: Planning,
  writeNumber: number,
  customer: Pick<Stored, 'id' | 'code' | 'name'> & Partial<Stored>,
) => {
  const creditLimit = customer.credit_limit ?? null;
  return {
    companyId: company.id,
    id: customer.id ?? randomUUID(),
    code: customer.code,
    name: customer.name,
    taxId: customer.tax_id ?? '',
    branch: customer.branch ?? '',
    contact: customer.contact ?? '',
    phone: customer.phone ?? '',
    address: customer.address ?? '',
    area: customer.area ?? '',
    priceListId: customer.price_list ?? null,
    creditLimitCents: creditLimit === null ? null : toCents(creditLimit),
    termsDays: customer.terms_days ?? 0,
    taxExempt: customer.tax_exempt ?? 0,
    shopName: customer.shop_name ?? '',
    email: customer.email ?? '',
    status: customer.status ?? 'active',
    sellerCode: customer.seller ?? null,
    lat: customer.lat ?? null,
    lng: customer.lng ?? null,
    awaitsAccounting: 0 as const,
    updatedAt: now,
    writeNumber,
  };
};

export const planCustomers: Planner<'customers'> = async (planning, table) => {
  const { sql, company, options, notices } = planning;
  await giveCodes(planning, table.rows);
  await matchOwnCodes(planning, 'customers', table.rows);
  await matchSellers(planning, table.rows);
  const unpriced = await matchPriceLists(planning, table.rows);
  if (unpriced.length > 0) notices.push({ code: 'import_unpriced_lists', params: { lists: someOf(unpriced) } });

  const rows = await withoutRepeats(planning, await underCurrentCodes(planning, table.rows), ({ code }) => code);
  if (!options.isCorrection) await keepSellersEdits(planning, rows);
  let movesRoutes = false;
  const writeInSteps = await mergeInSteps(planning, rows, MERGING, {
    load: async (codes) =>
      indexBy<Stored, string>(
        await selectCustomers(sql, company)
          .select('id')
          .where(isAnyOf(sql, 'code', codes))
          .execute(),
        ({ code }) => code,
      ),
    isDue: ({ before, after, isChanged }) => {
      movesRoutes ||= before !== undefined && (before.status === 'inactive') !== (after.status === 'inactive');
      return isChanged;
    },
  });

  const save = (writeNumber: number) =>
    writeInSteps((changed) =>
      saveCustomers(
        sql,
        changed.map(({ after }) => toCustomerRow(planning, writeNumber, after)),
      ),
    );
  return {
    write: (writeNumber) =>
      movesRoutes ? changePlans(sql, planChangeOf(planning, writeNumber), () => save(writeNumber)) : save(writeNumber),
  };
};
