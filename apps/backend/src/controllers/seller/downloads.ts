import { downloadHistory, downloadMaster, downloadPortfolio } from '../../services/downloads';

import type { SellerCall } from './SellerCall';

export const downloadsController = {
  master: ({ backend, company, sellerCode, ctx }: SellerCall) =>
    downloadMaster(backend, company, sellerCode, new Set(String(ctx.query.known ?? '').split(','))),

  history: ({ backend, company, sellerCode }: SellerCall) => downloadHistory(backend, company, sellerCode),

  portfolio: ({ backend, company, sellerCode }: SellerCall) => downloadPortfolio(backend, company, sellerCode),
};
