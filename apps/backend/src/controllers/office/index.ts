import { openApiEndpoint } from '@sfr/contract';

import { adminHandlers } from './admin';
import { batchHandlers } from './batches';
import { collectionHandlers } from './collections';
import { coverHandlers } from './cover';
import { feedHandlers } from './feeds';
import { handle, type Handler } from './handle';
import { importHandlers } from './imports';
import { layoutHandlers } from './layouts';
import { openApiDocument } from './openApiDocument';
import { orderHandlers } from './orders';
import { plannerHandlers } from './planner';
import { profileHandlers } from './profile';
import { receivableHandlers } from './receivables';
import { reportHandlers } from './reports';
import { sessionHandlers } from './session';
import { visitHandlers } from './visits';
import { waitingEditHandlers } from './waitingEdits';

export const OFFICE_HANDLERS: Handler[] = [
  ...sessionHandlers,
  ...adminHandlers,
  ...importHandlers,
  ...waitingEditHandlers,
  ...receivableHandlers,
  ...collectionHandlers,
  ...visitHandlers,
  ...coverHandlers,
  ...plannerHandlers,
  ...orderHandlers,
  ...batchHandlers,
  ...profileHandlers,
  ...layoutHandlers,
  ...reportHandlers,
  ...feedHandlers,
  handle(openApiEndpoint, async () => ({ ...openApiDocument(OFFICE_HANDLERS.map(({ endpoint }) => endpoint)) })),
];
