import type { CodeReplacement, OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import type { Tables } from '../../db/tables';
import { conflict, notFound } from '../../errors';
import { companyToday } from '../companies';
import { setCustomerCode } from '../customers/customerRows';
import { touchWaitingOrders } from '../orders/orderWrites';

import { mergeCustomers } from './mergeCustomers';

type Alias = Tables['customerAliases'];

/** The customer who has a code, or else had it. */
const customerWithCode = async (sql: Sql, companyId: string, code: string) => {
  const customers = sql.selectFrom('customers').select(['id', 'code', 'name']).where('companyId', '=', companyId);
  const aliased = sql
    .selectFrom('customerAliases')
    .select('customerId')
    .where((eb) => eb.and({ companyId, code }));
  return (
    (await customers.where('code', '=', code).executeTakeFirst()) ??
    (await customers.where('id', 'in', aliased).executeTakeFirst())
  );
};

const saveAlias = (sql: Sql, alias: Alias) =>
  insertRows(sql, 'customerAliases', [alias], { key: ['companyId', 'code'], update: ['customerId', 'formerId'] });

const recode = async (sql: Sql, old: Omit<Alias, 'formerId'>, newCode: string, writeNumber: number) => {
  const { companyId, customerId } = old;
  // Going back to an earlier code swaps it with the alias, whose row may also hold a merged customer's id.
  const swapped = await sql
    .deleteFrom('customerAliases')
    .where((eb) => eb.and({ companyId, code: newCode }))
    .returning('formerId')
    .executeTakeFirst();
  await saveAlias(sql, { ...old, formerId: swapped?.formerId ?? null });

  await touchWaitingOrders(sql, { companyId, customerId }, writeNumber);
};

/**
 * The old code stays as an alias, so that files and phones that still use it find the customer. A new code that another
 * customer has merges this one into that one.
 */
export const replaceCustomerCode = (backend: Backend, company: OfficeCompany, replacement: CodeReplacement) =>
  backend.db.write(company.id, async (sql, writeNumber) => {
    const { code, newCode } = replacement;
    const companyId = company.id;
    const customer = await customerWithCode(sql, companyId, code);
    if (customer?.code !== code) throw notFound({ code: 'no_such_coded_record', params: { kind: 'customer', code } });
    if (newCode === code) return { code, merged: false };

    const kept = (await customerWithCode(sql, companyId, newCode)) ?? customer;
    const merged = kept.id !== customer.id;
    if (merged && !replacement.merge) {
      throw conflict(
        'code_in_use',
        { code: 'code_in_use', params: { code: newCode, name: kept.name } },
        { code: kept.code, name: kept.name },
      );
    }

    const old = { companyId, code, customerId: kept.id };
    if (merged) {
      const today = companyToday(backend, company);
      await mergeCustomers(sql, { companyId, fromId: customer.id, intoId: kept.id, today, writeNumber });
      await saveAlias(sql, { ...old, formerId: customer.id });
    } else {
      await recode(sql, old, newCode, writeNumber);
    }

    const keptCode = merged ? kept.code : newCode;
    const stamp = { updatedAt: backend.now().toISOString(), writeNumber };
    await setCustomerCode(sql, { companyId, id: kept.id }, keptCode, stamp);
    return { code: keptCode, merged };
  });
