import { type CompanySettings, companySettingsSchema, type OfficeCompany } from '@sfr/contract';
import { LIVE_ORDER_STATES } from '@sfr/domain';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict } from '../../errors';
import { parseInput } from '../../parseInput';

import { getCompany } from './getCompany';
import { settingsColumns } from './settingsColumns';

/** Nothing converts amounts, so after a change every total would add one currency to another. */
const refuseNewCurrency = async (sql: Sql, { id, currency }: OfficeCompany) => {
  const orders = sql.selectFrom('orders').where('companyId', '=', id).where('state', 'in', LIVE_ORDER_STATES);
  if (await orders.select('document').limit(1).executeTakeFirst()) {
    throw conflict(
      'has_orders',
      `The company has orders in ${currency}. Cancel them, or add a company for the new currency`,
    );
  }
};

/** Settings that are left out, or undefined, stay as they are. */
export const changeCompany = (
  backend: Backend,
  { id }: Pick<OfficeCompany, 'id'>,
  changes: Partial<CompanySettings>,
): Promise<OfficeCompany> =>
  backend.db.write(id, async (sql) => {
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    const before = await getCompany(sql, id);
    const settings = parseInput(companySettingsSchema, { ...before, ...Object.fromEntries(given) });
    if (settings.currency !== before.currency) await refuseNewCurrency(sql, before);
    const company = { id, ...settings };
    await sql.updateTable('companies').set(settingsColumns(company)).where('id', '=', id).execute();
    return company;
  });
