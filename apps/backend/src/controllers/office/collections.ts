import { collectionsApi, type OfficeCompany } from '@sfr/contract';

import type { Backend } from '../../backend';
import {
  actOnPayments,
  answerDispute,
  collectionDays,
  listDisputes,
  listPayments,
  listPromises,
  recordHandover,
} from '../../services/collections';
import { companyToday } from '../../services/companies';

import { handle, handleLong, type Handler } from './handle';

const scopeOf = (backend: Backend, company: OfficeCompany) => ({
  companyId: company.id,
  today: companyToday(backend, company),
});

export const collectionHandlers: Handler[] = [
  handleLong(collectionsApi.days, ({ backend, company, query }) =>
    backend.db.read((sql) => collectionDays(sql, company.id, query)),
  ),
  handle(collectionsApi.handOver, ({ backend, company, body, actor }) =>
    recordHandover(backend, company, body, actor.name),
  ),
  handleLong(collectionsApi.payments, ({ backend, company, query }) =>
    backend.db.read((sql) => listPayments(sql, scopeOf(backend, company), query)),
  ),
  handleLong(collectionsApi.act, async ({ backend, company, body, actor }) => ({
    payments: await actOnPayments(backend, company, body, actor.name),
  })),
  handle(collectionsApi.promises, ({ backend, company, query }) =>
    backend.db.read((sql) => listPromises(sql, scopeOf(backend, company), query)),
  ),
  handle(collectionsApi.disputes, ({ backend, company, query }) =>
    backend.db.read((sql) => listDisputes(sql, scopeOf(backend, company), query)),
  ),
  handle(collectionsApi.answerDispute, ({ backend, company, params, body, actor }) =>
    answerDispute(backend, company.id, params.id, body, actor.name),
  ),
];
