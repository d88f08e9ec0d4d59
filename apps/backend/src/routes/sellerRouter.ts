import Router, { type RouterContext } from '@koa/router';
import { type UploadName, UPLOADS } from '@sfr/contract';

import { authController } from '../controllers/seller/auth';
import { type Download, downloadsController as downloads } from '../controllers/seller/downloads';
import type { SellerCall } from '../controllers/seller/SellerCall';
import { uploadsController as uploads } from '../controllers/seller/uploads';
import { identifySeller } from '../middleware/identifySeller';
import type { Serving } from '../serving';

import { createDownloadLanes } from './createDownloadLanes';

type Controller<Answer> = (call: SellerCall) => Promise<Answer>;

export const sellerRouter = (serving: Serving): Router => {
  const { backend } = serving;
  const auth = authController(serving);
  const inLane = createDownloadLanes();

  const callOf = async (ctx: RouterContext): Promise<SellerCall> => ({
    backend,
    ctx,
    ...(await identifySeller(backend, ctx, ctx.params.companyId ?? '')),
  });

  const download = (controller: Controller<Download>) => async (ctx: RouterContext) => {
    const call = await callOf(ctx);
    await inLane(ctx, call.company.id, () => controller(call));
  };

  const upload = (controller: Controller<unknown>) => async (ctx: RouterContext) => {
    // Koa answers 204 for null.
    ctx.body = (await controller(await callOf(ctx))) ?? null;
  };

  const router = new Router();
  router.get('/health', async (ctx) => {
    await backend.db.checkHealth();
    ctx.body = { status: 'ok' };
  });
  router.post('/auth/login', auth.login);
  router.post('/auth/password', auth.password);
  router.post('/auth/logout', auth.logout);
  router.get('/companies/:companyId/master', download(downloads.master));
  router.get('/companies/:companyId/history', download(downloads.history));
  router.get('/companies/:companyId/portfolio', download(downloads.portfolio));
  router.post('/companies/:companyId/check-in', upload(uploads.checkIn));
  for (const name of Object.keys(UPLOADS) as UploadName[]) {
    router.post(`/companies/:companyId/${name}`, upload(uploads.records(name)));
  }
  router.delete('/companies/:companyId/orders/:orderId', upload(uploads.withdrawal));
  router.post('/companies/:companyId/locations', upload(uploads.locations));
  return router;
};
