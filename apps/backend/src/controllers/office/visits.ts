import { tasksApi, visitsApi } from '@sfr/contract';

import { addCompetitor, changeCompetitor, listCompetitors } from '../../services/reasons/competitors';
import { addReason, changeReasons, listReasons, saveReasons } from '../../services/reasons/reasons';
import { answerTask, listTasks } from '../../services/reasons/tasks';
import { noSaleTrend } from '../../services/visitAnalysis/countNoSales';
import { customersAtRisk } from '../../services/visitAnalysis/customersAtRisk';
import { listVisits } from '../../services/visitAnalysis/listVisits';
import { lostSales } from '../../services/visitAnalysis/lostSales';
import { rateVisits } from '../../services/visitAnalysis/rateVisits';

import { handle, type Handler, handleLong } from './handle';

export const visitHandlers: Handler[] = [
  handleLong(visitsApi.reasons, ({ backend, company }) => listReasons(backend, company)),
  handle(visitsApi.saveReasons, ({ backend, company, body, actor }) =>
    saveReasons(backend, company, body.reasons, actor.name),
  ),
  handle(visitsApi.addReason, ({ backend, company, body, actor }) => addReason(backend, company, body, actor.name)),
  handle(visitsApi.changeReasons, ({ backend, company, body, actor }) =>
    changeReasons(backend, company, body.reasons, actor.name),
  ),
  handleLong(visitsApi.noSales, ({ backend, company, query }) => noSaleTrend(backend, company, query)),
  handleLong(visitsApi.rates, ({ backend, company, query }) => rateVisits(backend, company, query)),
  handleLong(visitsApi.list, ({ backend, company, query }) => listVisits(backend, company, query)),
  handleLong(visitsApi.atRisk, ({ backend, company, query }) => customersAtRisk(backend, company, query)),
  handleLong(visitsApi.lostSales, ({ backend, company, query }) => lostSales(backend, company, query)),

  handle(visitsApi.competitors, ({ backend, company }) => backend.db.read((sql) => listCompetitors(sql, company.id))),
  handle(visitsApi.addCompetitor, ({ backend, company, body }) =>
    backend.db.write(company.id, (sql) => addCompetitor(sql, company.id, body.name)),
  ),
  handle(visitsApi.changeCompetitor, ({ backend, company, params, body }) =>
    backend.db.write(company.id, (sql) => changeCompetitor(sql, company.id, { ...body, ...params })),
  ),

  handle(tasksApi.list, ({ backend, company, query }) => backend.db.read((sql) => listTasks(sql, company.id, query))),
  handleLong(tasksApi.answer, ({ backend, company, body, actor }) => answerTask(backend, company, body, actor.name)),
];
