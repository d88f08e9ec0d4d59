import { receivablesApi } from '@sfr/contract';

import { ageingDocuments, ageingOf } from '../../services/receivables';

import { handle, type Handler } from './handle';

export const receivableHandlers: Handler[] = [
  handle(receivablesApi.ageing, ({ backend, company, query }) => ageingOf(backend, company, query)),
  handle(receivablesApi.documents, ({ backend, company, query }) => ageingDocuments(backend, company, query)),
];
