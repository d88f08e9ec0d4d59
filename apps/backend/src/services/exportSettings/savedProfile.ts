import {
  type ExportProfile,
  type FormatCodes,
  formatCodesSchema,
  type OfficeCompany,
  type ProfileChange,
  type SavedProfile,
} from '@sfr/contract';
import { rateOfPercent } from '@sfr/domain';
import { type Base } from '@sfr/domain';
import { codesToConfirm, codesToStore } from '@sfr/exchange';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import { conflict, invalid } from '../../errors';
import { parseInput } from '../../parseInput';
import { takeEdit } from '../../takeEdit';
import { companyToday, setLastNumber } from '../companies';
import { keepUncertainNames } from '../orders/orderWrites';
import { getProfile, saveProfile } from '../profile/profile';
import { requireFormat } from '../profile/requireFormat';

export const getSavedProfile = async (sql: Sql, companyId: string): Promise<SavedProfile> => {
  const { lastDocument, taxRate } = await sql
    .selectFrom('companies')
    .select(['lastDocument', 'taxRate'])
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const unexported = await sql
    .selectFrom('orders')
    .innerJoin('orderLines as lines', (join) =>
      join.onRef('lines.companyId', '=', 'orders.companyId').onRef('lines.document', '=', 'orders.document'),
    )
    .select('lines.taxRate')
    .distinct()
    .where('orders.companyId', '=', companyId)
    .where('state', 'in', ['waiting', 'held'])
    .execute();
  const products = await sql
    .selectFrom('products')
    .select(['unit', 'taxPct'])
    .distinct()
    .where('companyId', '=', companyId)
    .orderBy('unit')
    .execute();
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'name'])
    .where('companyId', '=', companyId)
    .orderBy('code')
    .execute();
  const ownRates = products.flatMap(({ taxPct }) => rateOfPercent(taxPct) ?? []);
  return {
    profile: await getProfile(sql, companyId),
    nextDocument: lastDocument + 1,
    taxRates: [...new Set([taxRate, ...unexported.map((line) => line.taxRate), ...ownRates])],
    units: [...new Set(products.map((product) => product.unit))],
    sellers,
  };
};

/** The numbering can go back as far as the last number that an order has, or that a restore may have lost. */
const startDocumentsAt = async (sql: Sql, companyId: string, nextDocument: number) => {
  const { lastLostDocument, lastUsed } = await sql
    .selectFrom('companies')
    .select('lastLostDocument')
    .select((eb) =>
      eb
        .selectFrom('orders')
        .select(({ fn }) => fn.max('document').as('last'))
        .where('companyId', '=', companyId)
        .as('lastUsed'),
    )
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  const last = Math.max(lastLostDocument, lastUsed ?? 0);
  if (nextDocument <= last)
    throw conflict('document_used', { code: 'document_used', params: { last, first: last + 1 } });
  await setLastNumber(sql, companyId, 'lastDocument', nextDocument - 1);
};

const withCodes = (company: OfficeCompany, profile: ExportProfile, codes: FormatCodes): ExportProfile => {
  const isForPayments = profile.layouts.some(({ name, kind }) => name === codes.format && kind === 'payments');
  requireFormat(isForPayments ? 'payments' : 'orders', codes.format, { company, profile });
  return { ...profile, codes: [...profile.codes.filter(({ format }) => format !== codes.format), codes] };
};

export const changeCodes = (
  backend: Backend,
  company: OfficeCompany,
  format: string,
  changes: Record<string, string>,
  base?: Base,
): Promise<void> =>
  backend.db.write(company.id, async (sql) => {
    const saved = await getSavedProfile(sql, company.id);
    const stored = Object.fromEntries(codesToConfirm(format, company, saved).map(({ field, code }) => [field, code]));
    const codes = parseInput(
      formatCodesSchema,
      codesToStore(format, { ...stored, ...takeEdit(stored, changes, base) }, saved.profile),
    );
    await saveProfile(sql, company.id, withCodes(company, saved.profile, codes));
  });

export const changeProfile = (backend: Backend, company: OfficeCompany, change: ProfileChange): Promise<SavedProfile> =>
  backend.db.write(company.id, async (sql) => {
    const { nextDocument, codes, base, ...changes } = change;
    const saved = await getProfile(sql, company.id);
    const settings = takeEdit(saved, changes, base);
    const profile = { ...saved, ...settings };
    if (profile.documentPrefix !== saved.documentPrefix)
      await keepUncertainNames(sql, company.id, saved.documentPrefix);
    requireFormat('orders', profile.format, { company, profile });
    if (profile.paymentFormat) requireFormat('payments', profile.paymentFormat, { company, profile });
    if (settings.closedThrough && settings.closedThrough > companyToday(backend, company)) {
      throw invalid({ code: 'closed_in_future' });
    }
    if (nextDocument !== undefined) await startDocumentsAt(sql, company.id, nextDocument);
    await saveProfile(sql, company.id, codes ? withCodes(company, profile, codes) : profile);
    return getSavedProfile(sql, company.id);
  });
