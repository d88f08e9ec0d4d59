import { layoutsApi } from '@sfr/contract';

import { addLayout, changeLayout, listLayouts, removeLayout } from '../../services/exportSettings/ownLayouts';
import { tryLayout } from '../../services/exportSettings/tryLayout';

import { handle, type Handler } from './handle';

export const layoutHandlers: Handler[] = [
  handle(layoutsApi.list, ({ backend, company }) => listLayouts(backend, company)),
  handle(layoutsApi.create, ({ backend, company, body }) => addLayout(backend, company, body)),
  handle(layoutsApi.update, ({ backend, company, params, body }) => changeLayout(backend, company, params.name, body)),
  handle(layoutsApi.change, ({ backend, company, params, body }) => changeLayout(backend, company, params.name, body)),
  handle(layoutsApi.remove, ({ backend, company, params }) => removeLayout(backend, company, params.name)),
  handle(layoutsApi.preview, ({ backend, company, body }) => tryLayout(backend, company, body)),
];
