import { coverApi } from '@sfr/contract';

import { addAbsence, listAbsences, removeAbsence } from '../../services/cover/absences';
import { handOver } from '../../services/cover/handOver';
import { listPlanChanges } from '../../services/cover/listPlanChanges';

import { handle, type Handler, handleLong } from './handle';

export const coverHandlers: Handler[] = [
  handle(coverApi.absences, ({ backend, company }) => listAbsences(backend, company)),
  handleLong(coverApi.addAbsence, ({ backend, company, body, actor }) =>
    addAbsence(backend, company, body, actor.name),
  ),
  handleLong(coverApi.removeAbsence, ({ backend, company, params, query, actor }) =>
    removeAbsence(backend, company, { ...params, ...query }, actor.name),
  ),
  handleLong(coverApi.handOver, ({ backend, company, body, actor }) => handOver(backend, company, body, actor.name)),
  handle(coverApi.planChanges, ({ backend, company, query }) =>
    backend.db.read((sql) => listPlanChanges(sql, company.id, query)),
  ),
];
