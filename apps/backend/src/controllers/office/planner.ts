import { plannerApi } from '@sfr/contract';

import { moveStop, routeWeek } from '../../services/planner/routeWeek';

import { handle, handleLong, type Handler } from './handle';

export const plannerHandlers: Handler[] = [
  handle(plannerApi.week, ({ backend, company, params, query }) =>
    backend.db.read((sql) => routeWeek(sql, company.id, params.seller, query.date)),
  ),
  handleLong(plannerApi.moveStop, ({ backend, company, body, actor }) => moveStop(backend, company, body, actor.name)),
];
