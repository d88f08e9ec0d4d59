import { adminHandlers } from './admin';
import { batchHandlers } from './batches';
import { feedHandlers } from './feeds';
import type { Handler } from './handle';
import { importHandlers } from './imports';
import { layoutHandlers } from './layouts';
import { receivableHandlers } from './receivables';
import { reportHandlers } from './reports';
import { sessionHandlers } from './session';
import { visitHandlers } from './visits';

export const OFFICE_HANDLERS: Handler[] = [
  ...sessionHandlers,
  ...adminHandlers,
  ...importHandlers,
  ...receivableHandlers,
  ...visitHandlers,
  ...batchHandlers,
  ...layoutHandlers,
  ...reportHandlers,
  ...feedHandlers,
];
