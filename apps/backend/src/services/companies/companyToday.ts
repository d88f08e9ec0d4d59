import type { OfficeCompany } from '@sfr/contract';
import { type Day, dayInZone } from '@sfr/domain';

import type { Backend } from '../../backend';

export const companyToday = (backend: Backend, company: Pick<OfficeCompany, 'timeZone'>): Day =>
  dayInZone(backend.now(), company.timeZone);
