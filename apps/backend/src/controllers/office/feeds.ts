import { feedsApi, todayApi } from '@sfr/contract';

import { companyToday } from '../../services/companies';
import {
  changedCustomers,
  changedOrders,
  changedVisits,
  latestPositions,
  readFeed,
  tracksOn,
} from '../../services/feeds';
import { sellersToday } from '../../services/home/sellersToday';

import { handle, handleLong, type Handler } from './handle';

export const feedHandlers: Handler[] = [
  handle(feedsApi.orders, ({ backend, company, query }) =>
    backend.db.read((sql) => readFeed(changedOrders, sql, company.id, query)),
  ),

  handle(feedsApi.customers, ({ backend, company, query }) =>
    backend.db.read((sql) => readFeed(changedCustomers, sql, company.id, query)),
  ),

  handle(feedsApi.visits, ({ backend, company, query }) =>
    backend.db.read((sql) => readFeed(changedVisits, sql, company.id, query)),
  ),

  handle(feedsApi.positions, ({ backend, company }) => backend.db.read((sql) => latestPositions(sql, company.id))),

  handleLong(todayApi.get, ({ backend, company }) =>
    backend.db.read((sql) => sellersToday(sql, company.id, companyToday(backend, company))),
  ),

  handleLong(feedsApi.tracks, ({ backend, company, query: { day = companyToday(backend, company), seller } }) =>
    backend.db.read((sql) => tracksOn(sql, company, day, seller)),
  ),
];
