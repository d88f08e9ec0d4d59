import type { OfficeCompany } from '@sfr/contract';
import type { DayRange } from '@sfr/domain';

import type { Backend } from '../../backend';
import { companyToday } from '../companies/companyToday';
import type { VisitScope } from '../visits/loadVisits';

/** A day that is left out sets no limit. */
export interface Period extends Partial<DayRange> {
  seller?: string;
}

export const scopeOf = (backend: Backend, company: OfficeCompany, period: Period): VisitScope => ({
  companyId: company.id,
  today: companyToday(backend, company),
  from: period.from ?? '0000-01-01',
  to: period.to ?? '9999-12-31',
  sellerCode: period.seller,
});
