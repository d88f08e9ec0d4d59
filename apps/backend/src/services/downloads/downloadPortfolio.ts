import type { OfficeCompany, PortfolioAnswer } from '@sfr/contract';

import type { Backend } from '../../backend';
import { companyToday } from '../companies';
import { collectionsForDownload } from '../payments';
import { portfolioForDownload } from '../receivables/portfolioForDownload';
import { sellerCustomerIds } from '../visits';

export const downloadPortfolio = (
  backend: Backend,
  company: OfficeCompany,
  sellerCode: string,
): Promise<PortfolioAnswer> =>
  backend.db.read(async (sql) => {
    const today = companyToday(backend, company);
    const customerIds = await sellerCustomerIds(sql, { companyId: company.id, sellerCode, today });
    const scope = { companyId: company.id, sellerCode, customerIds, today };
    return { ...(await portfolioForDownload(sql, company.id, scope)), ...(await collectionsForDownload(sql, scope)) };
  });
