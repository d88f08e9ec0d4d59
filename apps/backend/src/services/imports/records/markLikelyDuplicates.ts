import type { MasterRecord } from '@sfr/contract';
import { groupBy, taxIdKey } from '@sfr/domain';

import type { Sql } from '../../../db/database';
import { nameKeyOf } from '../planning/createCustomerFinder';

const DUPLICATES_SHOWN = 3;

/** Enough of a phone number to tell it apart, with or without its country and area codes. */
const PHONE_DIGITS = 7;

const LIKENESSES = [
  { column: 'tax_id', label: 'tax ID', keyOf: taxIdKey },
  { column: 'name', label: 'name', keyOf: nameKeyOf },
  { column: 'phone', label: 'phone', keyOf: (phone: string) => phone.replace(/\D/g, '').slice(-PHONE_DIGITS) },
] as const;

/** Adds `likely_duplicates` to the customers that sellers created: others with the same tax ID, name or phone. */
export const markLikelyDuplicates = async (sql: Sql, companyId: string, records: MasterRecord[]): Promise<void> => {
  const created = records.filter((record) => record.created_by !== null);
  if (created.length === 0) return;

  const customers = await sql
    .selectFrom('customers')
    .select(['code', 'name', 'taxId as tax_id', 'phone'])
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();
  const indexes = LIKENESSES.map((likeness) => ({
    ...likeness,
    index: groupBy(customers, (customer) => likeness.keyOf(customer[likeness.column])),
  }));

  for (const record of created) {
    const matches = indexes.flatMap(({ column, label, keyOf, index }) => {
      const key = keyOf(String(record[column]));
      const alike = key === '' ? [] : (index.get(key) ?? []).slice(0, DUPLICATES_SHOWN + 1);
      return alike.filter(({ code }) => code !== record.code).map((customer) => ({ customer, label }));
    });
    const described = [...groupBy(matches, ({ customer }) => customer)].map(
      ([{ code, name }, reasons]) => `${code} ${name} (same ${reasons.map(({ label }) => label).join(', ')})`,
    );
    record.likely_duplicates = described.slice(0, DUPLICATES_SHOWN).join('; ') || null;
  }
};
