import type { OfficeCompany } from '@sfr/contract';

import { toFlag } from '../../db/columns';

export const settingsColumns = (company: OfficeCompany) => ({
  ...company,
  blockOutOfStock: toFlag(company.blockOutOfStock),
  showPricesWithTax: toFlag(company.showPricesWithTax),
  holdOverLimit: toFlag(company.holdOverLimit),
  holdNewCustomers: toFlag(company.holdNewCustomers),
  collecting: toFlag(company.collecting),
  trackingEnabled: toFlag(company.trackingEnabled),
  ageingEdges: JSON.stringify(company.ageingEdges),
});
