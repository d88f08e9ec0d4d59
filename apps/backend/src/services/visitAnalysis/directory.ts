import type { OfficeCompany } from '@sfr/contract';
import {
  categoryOf,
  type Day,
  dayInZone,
  indexBy,
  type NoSaleGrouping,
  resultOf,
  UNCATEGORISED,
  type VisitResult,
} from '@sfr/domain';

import type { Sql } from '../../db/database';
import type { OfficeVisit } from '../visits/visitRows';

export interface Named {
  key: string;
  label: string;
}

export type GroupedVisit = Pick<OfficeVisit, 'sellerCode' | 'date' | 'customerId' | 'nonSaleReasonId'>;

const NO_AREA = 'No area';

/** The company's sellers, customers and reasons, for naming and grouping visits. */
export const loadDirectory = async (sql: Sql, company: OfficeCompany) => {
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'name', 'lastSyncAt'])
    .where('companyId', '=', company.id)
    .execute();
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'code', 'name', 'area', 'sellerCode'])
    .where('companyId', '=', company.id)
    .execute();
  const reasons = await sql
    .selectFrom('reasons')
    .select(['code', 'label', 'category'])
    .where('companyId', '=', company.id)
    .execute();

  const sellerByCode = indexBy(sellers, (seller) => seller.code);
  const customerById = indexBy(customers, (customer) => customer.id);
  const reasonByCode = indexBy(reasons, (reason) => reason.code);
  const lastSyncDays = new Map<string, Day | null>(
    sellers.map(({ code, lastSyncAt }) => [code, lastSyncAt && dayInZone(new Date(lastSyncAt), company.timeZone)]),
  );

  const sellerName = (code: string) => sellerByCode.get(code)?.name ?? code;
  const customerOf = (id: string) => customerById.get(id) ?? { id, code: id, name: id, area: '', sellerCode: null };
  const reasonOf = ({ nonSaleReasonId: code }: GroupedVisit) =>
    reasonByCode.get(code ?? '') ?? { code: code ?? '', label: code ?? '', category: UNCATEGORISED };
  const selfNamed = (key: string): Named => ({ key, label: key });

  const groupOf: Record<NoSaleGrouping, (visit: GroupedVisit) => Named> = {
    reason: (visit) => ({ key: reasonOf(visit).code, label: reasonOf(visit).label }),
    category: (visit) => selfNamed(categoryOf(reasonOf(visit))),
    seller: ({ sellerCode }) => ({ key: sellerCode, label: sellerName(sellerCode) }),
    customer: ({ customerId }) => ({ key: customerOf(customerId).code, label: customerOf(customerId).name }),
    area: ({ customerId }) => ({ key: customerOf(customerId).area, label: customerOf(customerId).area || NO_AREA }),
    date: ({ date }) => selfNamed(date),
  };

  return {
    customers,
    customerOf,
    sellerName,
    groupOf,
    resultOf: (visit: OfficeVisit): VisitResult => resultOf(visit, lastSyncDays.get(visit.sellerCode) ?? null),
  };
};

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;
