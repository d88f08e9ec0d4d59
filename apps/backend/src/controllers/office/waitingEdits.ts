import { waitingEditsApi } from '@sfr/contract';

import { decideWaitingEdit, listWaitingEdits } from '../../services/customers/sellersEdits';

import { handle, type Handler } from './handle';

export const waitingEditHandlers: Handler[] = [
  handle(waitingEditsApi.list, ({ backend, company, query }) =>
    backend.db.read((sql) => listWaitingEdits(sql, company.id, query)),
  ),
  handle(waitingEditsApi.decide, ({ backend, company, params, body }) =>
    decideWaitingEdit(backend, company, params.id, body),
  ),
];
