import { type CompanySettings, companySettingsSchema, type OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import { parseInput } from '../../parseInput';

import { getCompany } from './getCompany';
import { settingsColumns } from './settingsColumns';

/** Settings that are left out, or undefined, stay as they are. */
export const changeCompany = (
  backend: Backend,
  { id }: Pick<OfficeCompany, 'id'>,
  changes: Partial<CompanySettings>,
): Promise<OfficeCompany> =>
  backend.db.write(id, async (sql) => {
    const given = Object.entries(changes).filter(([, value]) => value !== undefined);
    const settings = parseInput(companySettingsSchema, {
      ...(await getCompany(sql, id)),
      ...Object.fromEntries(given),
    });
    const company = { id, ...settings };
    await sql.updateTable('companies').set(settingsColumns(company)).where('id', '=', id).execute();
    return company;
  });
