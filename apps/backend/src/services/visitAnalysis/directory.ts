import type { OfficeCompany } from '@sfr/contract';
import {
  categoryOf,
  type Day,
  dayInZone,
  indexBy,
  type NoSaleGrouping,
  resultOf,
  type LossGrouping,
  type VisitResult,
} from '@sfr/domain';
import { inEnglish, visitWords } from '@sfr/messages';

import type { Backend } from '../../backend';
import type { Sql } from '../../db/database';
import type { OfficeVisit } from '../visits/visitRows';

export interface Named {
  key: string;
  label: string;
}

export type GroupedVisit = Pick<OfficeVisit, 'sellerCode' | 'date' | 'customerId' | 'nonSaleReasonId' | 'which'>;

/** The company's sellers, customers and reasons, for naming and grouping visits. */
export const loadDirectory = async (backend: Backend, sql: Sql, company: OfficeCompany) => {
  const now = backend.now().toISOString();
  const sellers = await sql
    .selectFrom('companySellers')
    .select(['code', 'name', 'caughtUpAt'])
    .where('companyId', '=', company.id)
    .execute();
  const customers = await sql
    .selectFrom('customers')
    .select(['id', 'code', 'name', 'area', 'sellerCode', 'status'])
    .where('companyId', '=', company.id)
    .execute();
  const reasons = await sql
    .selectFrom('reasons')
    .select(['code', 'label', 'category'])
    .where('companyId', '=', company.id)
    .execute();
  const competitors = await sql
    .selectFrom('competitors')
    .select(['id', 'name'])
    .where('companyId', '=', company.id)
    .execute();

  const competitorById = indexBy(competitors, (competitor) => competitor.id);
  const sellerByCode = indexBy(sellers, (seller) => seller.code);
  const customerById = indexBy(customers, (customer) => customer.id);
  const reasonByCode = indexBy(reasons, (reason) => reason.code);
  // A moment that is still to come was noted by a clock that was ahead.
  const caughtUpDays = new Map<string, Day | null>(
    sellers.map(({ code, caughtUpAt }) => [
      code,
      caughtUpAt !== null && caughtUpAt <= now ? dayInZone(new Date(caughtUpAt), company.timeZone) : null,
    ]),
  );

  const sellerName = (code: string) => sellerByCode.get(code)?.name ?? code;
  const customerOf = (id: string) => customerById.get(id) ?? { id, code: id, name: id, area: '' };
  const isInactive = (id: string) => customerById.get(id)?.status === 'inactive';
  const reasonOf = ({ nonSaleReasonId: code }: Pick<GroupedVisit, 'nonSaleReasonId'>) =>
    reasonByCode.get(code ?? '') ?? { code: code ?? '', label: code ?? '', category: '' };
  const selfNamed = (key: string): Named => ({ key, label: key });

  const groupOf: Record<NoSaleGrouping | LossGrouping, (visit: GroupedVisit) => Named> = {
    reason: (visit) => ({ key: reasonOf(visit).code, label: reasonOf(visit).label }),
    category: (visit) => selfNamed(categoryOf(reasonOf(visit), company.language)),
    seller: ({ sellerCode }) => ({ key: sellerCode, label: sellerName(sellerCode) }),
    customer: ({ customerId }) => ({ key: customerOf(customerId).code, label: customerOf(customerId).name }),
    area: ({ customerId }) => ({
      key: customerOf(customerId).area,
      label: customerOf(customerId).area || inEnglish(visitWords.noArea),
    }),
    date: ({ date }) => selfNamed(date),
    product: ({ which }) => (which?.kind === 'product' ? { key: which.id, label: which.label } : selfNamed('')),
    competitor: ({ which }) =>
      which?.kind === 'competitor'
        ? { key: which.id, label: competitorById.get(which.id)?.name ?? which.label }
        : selfNamed(''),
  };

  return {
    customers,
    customerOf,
    /** Whose coverage the customer counts in. */
    assignedTo: (customerId: string) =>
      isInactive(customerId) ? null : (customerById.get(customerId)?.sellerCode ?? null),
    isInactive,
    sellerName,
    reasonOf,
    groupOf,
    resultOf: (visit: OfficeVisit): VisitResult => resultOf(visit, caughtUpDays.get(visit.sellerCode) ?? null),
  };
};

export type Directory = Awaited<ReturnType<typeof loadDirectory>>;
