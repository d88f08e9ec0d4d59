import { type CompanySettings, companySettingsSchema, type OfficeCompany } from '@sfr/contract';
import { type Base, decimalsOf, LIVE_ORDER_STATES } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict } from '../../errors';
import { parseInput } from '../../parseInput';
import { takeEdit } from '../../takeEdit';

import { getCompany } from './getCompany';
import { spelledAsStored } from './priceLists';
import { settingsColumns } from './settingsColumns';

/** Nothing converts amounts, so after a change every total would add one currency to another. */
const refuseNewCurrency = async (sql: Sql, { id, currency }: OfficeCompany) => {
  const orders = sql.selectFrom('orders').where('companyId', '=', id).where('state', 'in', LIVE_ORDER_STATES);
  if (await orders.select('document').limit(1).executeTakeFirst()) {
    throw conflict('has_orders', { code: 'company_has_orders', params: { currency } });
  }
};

/** Settings that are left out, or undefined, stay as they are. */
export const changeCompany = (
  backend: Backend,
  { id }: Pick<OfficeCompany, 'id'>,
  { base, ...changes }: Partial<CompanySettings> & { base?: Base },
): Promise<OfficeCompany> =>
  backend.db.write(id, async (sql) => {
    const before = await getCompany(sql, id);
    const settings = parseInput(companySettingsSchema, { ...before, ...takeEdit(before, changes, base) });
    if (settings.currency !== before.currency) {
      await refuseNewCurrency(sql, before);
      settings.decimals = changes.decimals ?? decimalsOf(settings.currency);
    }
    if (settings.defaultPriceListId !== before.defaultPriceListId) {
      settings.defaultPriceListId = await spelledAsStored(sql, id, settings.defaultPriceListId);
    }
    const company = { id, ...settings };
    await sql.updateTable('companies').set(settingsColumns(company)).where('id', '=', id).execute();
    return company;
  });
