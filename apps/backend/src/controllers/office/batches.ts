import { batchesApi } from '@sfr/contract';

import { exportOrders } from '../../services/batches/exportOrders';
import { getBatchDetail } from '../../services/batches/getBatchDetail';
import { listBatches } from '../../services/batches/listBatches';
import { previewExport } from '../../services/batches/previewExport';
import { voidBatch } from '../../services/batches/voidBatch';
import { acknowledgeBatch } from '../../services/delivery/delivery';
import { downloadBatch, downloadBatchFile } from '../../services/delivery/downloads';
import { takeBatch } from '../../services/delivery/takeBatch';

import { handle, handleAsJob, handleLong, type Handler } from './handle';

const keyOf = (company: { id: string }, params: { batch: number }) => ({ companyId: company.id, number: params.batch });

export const batchHandlers: Handler[] = [
  handleLong(batchesApi.check, ({ backend, company, query }) => previewExport(backend, company, query)),
  handleAsJob(batchesApi.start, ({ backend, company, body, actor, onProgress }) =>
    exportOrders(backend, company, { ...body, by: actor.name, onProgress }),
  ),
  handleLong(batchesApi.take, ({ backend, company, body, actor }) =>
    takeBatch(backend, company, { ...body, by: actor.name }),
  ),
  handle(batchesApi.acknowledge, ({ backend, company, params, actor }) =>
    acknowledgeBatch(backend, keyOf(company, params), actor.name),
  ),
  handle(batchesApi.list, ({ backend, company, query }) =>
    backend.db.read((sql) => listBatches(sql, company.id, query)),
  ),
  handle(batchesApi.get, ({ backend, company, params }) =>
    backend.db.read((sql) => getBatchDetail(sql, company.id, params.batch)),
  ),
  handle(batchesApi.download, ({ backend, company, params, actor }) =>
    downloadBatch(backend, keyOf(company, params), actor.name),
  ),
  handle(batchesApi.downloadFile, ({ backend, company, params, actor }) =>
    downloadBatchFile(backend, keyOf(company, params), params.file, actor.name),
  ),
  handle(batchesApi.void, ({ backend, company, params, body, actor }) =>
    voidBatch(backend, company, params.batch, body, actor.name),
  ),
];
