import type { OfficeCompany } from '@sfr/contract';

import type { Sql } from '../../db/database';
import { readExportSetup } from '../profile/readExportSetup';

import { type CheckedOrder, checkOrders } from './checkOrders';
import { loadNamesakes } from './namesakes';
import { loadParties } from './parties';

/** What the profile's format would make of a few orders, such as those on the screen. */
export const checkInProfileFormat = async (
  sql: Sql,
  company: OfficeCompany,
  documents: readonly number[],
): Promise<CheckedOrder[]> => {
  if (documents.length === 0) return [];
  const { context, format } = await readExportSetup(sql, company, 'orders', {});
  const parties = await loadParties(sql, company.id, documents);
  const namesakes = await loadNamesakes(sql, company.id, format);
  return checkOrders(sql, documents, { ...parties, ...context, companyId: company.id, format, namesakes });
};
