import Router, { type RouterContext } from '@koa/router';
import { type Endpoint, FILE, fullPathOf, isCompanyScoped, jobsApi, todayApi } from '@sfr/contract';

import { OFFICE_HANDLERS } from '../controllers/office';
import { answerOf, type Download, handleHere, type Handler } from '../controllers/office/handle';
import { identifyOffice } from '../middleware/identifyOffice';
import { BODY_LIMITS, readFile, readJson } from '../middleware/readBody';
import { parseInput } from '../parseInput';
import type { Serving } from '../serving';
import { routeOf } from '../workers/messages';

import { sendDownload } from './sendDownload';

const bodyOf = async (ctx: RouterContext, endpoint: Endpoint): Promise<unknown> => {
  if (endpoint.body === undefined) return undefined;
  if (endpoint.body === FILE) return readFile(ctx);
  const limit = isCompanyScoped(endpoint) ? BODY_LIMITS.office : BODY_LIMITS.account;
  return parseInput(endpoint.body, await readJson(ctx, limit));
};

const sendAnswer = (ctx: RouterContext, endpoint: Endpoint, answer: unknown) => {
  if (endpoint.answer === undefined) {
    ctx.status = 204;
  } else if (endpoint.answer === FILE) {
    sendDownload(ctx, answer as Download);
  } else {
    ctx.type = 'json';
    ctx.body = answer;
  }
};

/** Access comes first, so that a stranger's body is never read. */
const serve =
  ({ backend, jobs, workers }: Serving, handler: Handler) =>
  async (ctx: RouterContext) => {
    const { endpoint } = handler;
    const { companyId = '' } = ctx.params;
    const request = {
      ...(await identifyOffice(backend, ctx, endpoint)),
      params: endpoint.params && parseInput(endpoint.params, ctx.params),
      query: endpoint.query && parseInput(endpoint.query, ctx.query),
      body: await bodyOf(ctx, endpoint),
    };
    const task = { route: routeOf(endpoint), request };
    const ways = {
      here: () => answerOf(handler, { ...request, backend, ctx }),
      read: () => workers.read(task),
      long: () => workers.run(task),
      job: async () => {
        ctx.status = 202;
        return JSON.stringify(await jobs.start(companyId, (onProgress) => workers.run(task, onProgress)));
      },
    };
    sendAnswer(ctx, endpoint, await ways[handler.kind]());
  };

export const officeRouter = (serving: Serving): Router => {
  const jobHandler = handleHere(jobsApi.get, ({ company, params }) => serving.jobs.get(company.id, params.jobId));
  const mapHandler = handleHere(todayApi.map, async () => ({ mapboxToken: serving.settings.mapboxToken ?? null }));
  const router = new Router();
  for (const handler of [...OFFICE_HANDLERS, jobHandler, mapHandler]) {
    router.register(fullPathOf(handler.endpoint), [handler.endpoint.method], serve(serving, handler));
  }
  return router;
};
