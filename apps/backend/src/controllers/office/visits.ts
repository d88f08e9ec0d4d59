import { visitsApi } from '@sfr/contract';

import { addReason, changeReasons, listReasons, saveReasons } from '../../services/reasons/reasons';
import { noSaleTrend } from '../../services/visitAnalysis/countNoSales';
import { customersAtRisk } from '../../services/visitAnalysis/customersAtRisk';
import { listVisits } from '../../services/visitAnalysis/listVisits';
import { rateVisits } from '../../services/visitAnalysis/rateVisits';

import { handle, type Handler } from './handle';

export const visitHandlers: Handler[] = [
  handle(visitsApi.reasons, ({ backend, company }) => listReasons(backend, company)),
  handle(visitsApi.saveReasons, ({ backend, company, body, actor }) =>
    saveReasons(backend, company, body.reasons, actor.name),
  ),
  handle(visitsApi.addReason, ({ backend, company, body, actor }) => addReason(backend, company, body, actor.name)),
  handle(visitsApi.changeReasons, ({ backend, company, body, actor }) =>
    changeReasons(backend, company, body.reasons, actor.name),
  ),
  handle(visitsApi.noSales, ({ backend, company, query }) => noSaleTrend(backend, company, query)),
  handle(visitsApi.rates, ({ backend, company, query }) => rateVisits(backend, company, query)),
  handle(visitsApi.list, ({ backend, company, query }) => listVisits(backend, company, query)),
  handle(visitsApi.atRisk, ({ backend, company, query }) => customersAtRisk(backend, company, query)),
];
