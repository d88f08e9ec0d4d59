import { type NewCompany, newCompanySchema, type OfficeCompany } from '@sfr/contract';
import { DEFAULT_AGEING_EDGES } from '@sfr/domain';

import type { Backend } from '../../backend';
import { conflict } from '../../errors';
import { parseInput } from '../../parseInput';

import { settingsColumns } from './settingsColumns';

const DEFAULT_PRICE_LIST = 'default';

export const addCompany = async (backend: Backend, input: NewCompany): Promise<OfficeCompany> => {
  const settings = parseInput(newCompanySchema, input);
  const company: OfficeCompany = {
    ...settings,
    blockOutOfStock: settings.blockOutOfStock ?? false,
    trackingEnabled: settings.trackingEnabled ?? false,
    ageingEdges: settings.ageingEdges ?? DEFAULT_AGEING_EDGES,
    defaultPriceListId: settings.defaultPriceListId ?? DEFAULT_PRICE_LIST,
  };

  await backend.db.writeShared(async (sql) => {
    const added = await sql
      .insertInto('companies')
      .values({
        ...settingsColumns(company),
        counter: 0,
        lastDocument: 0,
        lastBatch: 0,
        portfolioId: null,
        createdAt: backend.now().toISOString(),
      })
      .onConflict((existing) => existing.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw conflict('company_exists', `There is already a company "${company.id}"`);
  });
  return company;
};
