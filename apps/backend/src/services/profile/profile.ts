import { type ExportProfile, exportProfileSchema } from '@sfr/contract';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { insertRows } from '../../db/insertRows';
import { parseInput } from '../../parseInput';

export const getProfile = async (sql: Sql, companyId: string): Promise<ExportProfile> => {
  const row = await sql
    .selectFrom('exportProfiles')
    .select('profile')
    .where('companyId', '=', companyId)
    .executeTakeFirst();
  return exportProfileSchema.parse(row ? JSON.parse(row.profile) : {});
};

export const saveProfile = async (sql: Sql, companyId: string, input: ExportProfile): Promise<ExportProfile> => {
  const profile = parseInput(exportProfileSchema, input);
  const row = { companyId, profile: JSON.stringify(profile) };
  await insertRows(sql, 'exportProfiles', [row], { key: ['companyId'], update: ['profile'] });
  return profile;
};

export const updateProfile = (
  backend: Backend,
  company: { id: string },
  change: (profile: ExportProfile) => ExportProfile,
): Promise<ExportProfile> =>
  backend.db.write(company.id, async (sql) => saveProfile(sql, company.id, change(await getProfile(sql, company.id))));
