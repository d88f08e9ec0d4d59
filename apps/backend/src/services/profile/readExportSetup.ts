import type { ExportRequest, OfficeCompany } from '@sfr/contract';
import { type BatchKind } from '@sfr/domain';
import { type FormatContext, usualFormat } from '@sfr/exchange';

import type { Sql } from '../../db/database';
import { notFound } from '../../errors';

import { getProfile } from './profile';
import { requireFormat } from './requireFormat';

const requireSeller = async (sql: Sql, companyId: string, code: string) => {
  const seller = await sql
    .selectFrom('companySellers')
    .select('code')
    .where((eb) => eb.and({ companyId, code }))
    .executeTakeFirst();
  if (!seller) throw notFound({ code: 'no_seller_to_export', params: { code } });
};

/** The format that a request means, set up for the company. A mistyped format or seller is refused. */
export const readExportSetup = async <Kind extends BatchKind>(
  sql: Sql,
  company: OfficeCompany,
  kind: Kind,
  request: ExportRequest,
) => {
  if (request.seller !== undefined) await requireSeller(sql, company.id, request.seller);
  const { counter, ...details } = await sql
    .selectFrom('companies')
    .select(['id', 'name', 'currency', 'taxRate', 'counter'])
    .where('id', '=', company.id)
    .executeTakeFirstOrThrow();
  const context: FormatContext = { company: details, profile: await getProfile(sql, company.id) };
  return {
    context,
    format: requireFormat(kind, request.format ?? usualFormat(kind, context.profile), context),
    writeNumber: counter,
  };
};
