import { visitsApi } from '@sfr/contract';

import { noSaleTrend } from '../../services/visits/countNoSales';
import { customersAtRisk } from '../../services/visits/customersAtRisk';
import { listVisits } from '../../services/visits/listVisits';
import { rateVisits } from '../../services/visits/rateVisits';
import { listReasons, saveReasons } from '../../services/visits/reasons';

import { handle, type Handler } from './handle';

export const visitHandlers: Handler[] = [
  handle(visitsApi.reasons, ({ backend, company }) => listReasons(backend, company)),
  handle(visitsApi.saveReasons, ({ backend, company, body, actor }) =>
    saveReasons(backend, company, body.reasons, actor.name),
  ),
  handle(visitsApi.noSales, ({ backend, company, query }) => noSaleTrend(backend, company, query)),
  handle(visitsApi.rates, ({ backend, company, query }) => rateVisits(backend, company, query)),
  handle(visitsApi.list, ({ backend, company, query }) => listVisits(backend, company, query)),
  handle(visitsApi.atRisk, ({ backend, company, query }) => customersAtRisk(backend, company, query)),
];
