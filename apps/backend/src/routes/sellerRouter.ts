import Router, { type RouterContext } from '@koa/router';

import { authController } from '../controllers/seller/auth';
import { downloadsController as downloads } from '../controllers/seller/downloads';
import type { SellerCall } from '../controllers/seller/SellerCall';
import { uploadsController as uploads } from '../controllers/seller/uploads';
import { identifySeller } from '../middleware/identifySeller';
import type { Serving } from '../serving';

export const sellerRouter = (serving: Serving): Router => {
  const { backend } = serving;
  const auth = authController(serving);

  const asSeller = (controller: (call: SellerCall) => Promise<unknown>) => async (ctx: RouterContext) => {
    const place = await identifySeller(backend, ctx, ctx.params.companyId ?? '');
    // Koa answers 204 for null.
    ctx.body = (await controller({ backend, ctx, ...place })) ?? null;
  };

  const router = new Router();
  router.get('/health', async (ctx) => {
    await backend.db.read((sql) => sql.selectFrom('companies').select('id').limit(1).execute());
    ctx.body = { status: 'ok' };
  });
  router.post('/auth/login', auth.login);
  router.post('/auth/password', auth.password);
  router.post('/auth/logout', auth.logout);
  router.get('/companies/:companyId/master', asSeller(downloads.master));
  router.get('/companies/:companyId/history', asSeller(downloads.history));
  router.get('/companies/:companyId/portfolio', asSeller(downloads.portfolio));
  router.post('/companies/:companyId/customers', asSeller(uploads.customers));
  router.post('/companies/:companyId/orders', asSeller(uploads.orders));
  router.delete('/companies/:companyId/orders/:orderId', asSeller(uploads.withdrawal));
  router.post('/companies/:companyId/visits', asSeller(uploads.visits));
  router.post('/companies/:companyId/locations', asSeller(uploads.locations));
  return router;
};
