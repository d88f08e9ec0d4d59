import { CHANGES_TYPE } from '@sfr/contract';

import {
  type Changes,
  changesOf,
  downloadHistory,
  downloadMaster,
  downloadPortfolio,
  readHistory,
  readMaster,
} from '../../services/downloads';

import type { SellerCall } from './SellerCall';

export type Download = { whole: object } | { changes: Changes };

/** From `list.version,list.version`. */
const versionsIn = (named: unknown) =>
  new Map([...String(named).matchAll(/(\w+)\.([\w-]+)/g)].map(([, list = '', version = '']) => [list, version]));

const wantsChanges = ({ ctx }: SellerCall) => ctx.accepts('json', CHANGES_TYPE) === CHANGES_TYPE;

const answerWith = async (call: SellerCall, whole: object, versions?: Record<string, string>): Promise<Download> => {
  if (!wantsChanges(call)) return { whole };
  const { backend, company, sellerCode, ctx } = call;
  const seller = { companyId: company.id, sellerCode };
  return { changes: await changesOf(backend, seller, whole, versionsIn(ctx.query.held), versions) };
};

export const downloadsController = {
  master: async (call: SellerCall): Promise<Download> => {
    const { backend, company, sellerCode, ctx } = call;
    if (!wantsChanges(call)) {
      return { whole: await downloadMaster(backend, company, sellerCode, versionsIn(ctx.query.known)) };
    }
    const { master, versions } = await readMaster(backend, company, sellerCode);
    return answerWith(call, master, versions);
  },

  history: async (call: SellerCall) => {
    const read = wantsChanges(call) ? readHistory : downloadHistory;
    return answerWith(call, await read(call.backend, call.company, call.sellerCode));
  },

  portfolio: async (call: SellerCall) =>
    answerWith(call, await downloadPortfolio(call.backend, call.company, call.sellerCode)),
};
