import { ordersApi } from '@sfr/contract';

import { companyToday } from '../../services/companies';
import { actOnOrders } from '../../services/orders/actOnOrders';
import { getOrderDetail } from '../../services/orders/getOrderDetail';
import { listOrders } from '../../services/orders/listOrders';
import { reconcile } from '../../services/reconciliation/reconcile';
import { reconcilePayments } from '../../services/reconciliation/reconcilePayments';

import { handle, handleLong, type Handler } from './handle';

export const orderHandlers: Handler[] = [
  handle(ordersApi.list, ({ backend, company, query }) =>
    backend.db.read((sql) => listOrders(sql, company, query, companyToday(backend, company))),
  ),
  handle(ordersApi.get, ({ backend, company, params }) =>
    backend.db.read((sql) => getOrderDetail(sql, company, params.document, companyToday(backend, company))),
  ),
  handleLong(ordersApi.act, async ({ backend, company, body, actor }) => ({
    orders: await actOnOrders(backend, company, body, actor.name),
  })),
  handle(ordersApi.reconcile, ({ backend, company, query }) =>
    backend.db.read((sql) => reconcile(sql, company.id, query, companyToday(backend, company))),
  ),
  handle(ordersApi.reconcilePayments, ({ backend, company, query }) =>
    backend.db.read((sql) => reconcilePayments(sql, company.id, query)),
  ),
];
