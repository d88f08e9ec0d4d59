import { feedsApi } from '@sfr/contract';

import { companyToday } from '../../services/companies';
import { changedCustomers, changedOrders, changedVisits, latestPositions, tracksOn } from '../../services/feeds';

import { handle, type Handler } from './handle';

export const feedHandlers: Handler[] = [
  handle(feedsApi.orders, ({ backend, company, query }) =>
    backend.db.read((sql) => changedOrders(sql, company.id, query)),
  ),

  handle(feedsApi.customers, ({ backend, company, query }) =>
    backend.db.read((sql) => changedCustomers(sql, company.id, query)),
  ),

  handle(feedsApi.visits, ({ backend, company, query }) =>
    backend.db.read((sql) => changedVisits(sql, company.id, query)),
  ),

  handle(feedsApi.positions, ({ backend, company }) => backend.db.read((sql) => latestPositions(sql, company.id))),

  handle(feedsApi.tracks, ({ backend, company, query: { day = companyToday(backend, company), seller } }) =>
    backend.db.read((sql) => tracksOn(sql, company, day, seller)),
  ),
];
