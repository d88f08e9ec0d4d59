import { randomUUID } from 'node:crypto';

import { type NewCompany, newCompanySchema, type OfficeCompany } from '@sfr/contract';
import { decimalsOf, DEFAULT_AGEING_EDGES, DEFAULT_UNBILLED_DAYS } from '@sfr/domain';

import type { Backend } from '../../backend';
import { conflict } from '../../errors';
import { parseInput } from '../../parseInput';

import { addDefaultReasons } from './saveReasons';
import { settingsColumns } from './settingsColumns';

const DEFAULT_PRICE_LIST = 'default';

export const addCompany = async (backend: Backend, input: NewCompany): Promise<OfficeCompany> => {
  const settings = parseInput(newCompanySchema, input);
  const company: OfficeCompany = {
    ...settings,
    language: settings.language ?? 'en',
    blockOutOfStock: settings.blockOutOfStock ?? false,
    decimals: settings.decimals ?? decimalsOf(settings.currency),
    showPricesWithTax: settings.showPricesWithTax ?? false,
    collecting: settings.collecting ?? true,
    trackingEnabled: settings.trackingEnabled ?? false,
    ageingEdges: settings.ageingEdges ?? DEFAULT_AGEING_EDGES,
    holdOverLimit: settings.holdOverLimit ?? false,
    holdOverdueDays: settings.holdOverdueDays ?? null,
    holdNewCustomers: settings.holdNewCustomers ?? false,
    unbilledDays: settings.unbilledDays ?? DEFAULT_UNBILLED_DAYS,
    defaultPriceListId: settings.defaultPriceListId ?? DEFAULT_PRICE_LIST,
  };

  await backend.db.writeShared(async (sql) => {
    const added = await sql
      .insertInto('companies')
      .values({
        ...settingsColumns(company),
        counter: 0,
        revision: 0,
        epoch: randomUUID(),
        restoredAt: null,
        lastDocument: 0,
        lastLostDocument: 0,
        lastPayment: 0,
        lastBatch: 0,
        portfolioId: null,
        createdAt: backend.now().toISOString(),
      })
      .onConflict((existing) => existing.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) throw conflict('company_exists', { code: 'company_exists', params: { id: company.id } });
    await addDefaultReasons(sql, company);
  });
  return company;
};
