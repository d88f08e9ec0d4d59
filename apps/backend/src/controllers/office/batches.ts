import { batchesApi } from '@sfr/contract';

import { listBatches } from '../../services/batches/batchRows';
import { exportBatch } from '../../services/batches/exportBatch';
import { getBatchDetail } from '../../services/batches/getBatchDetail';
import { acknowledgeBatch } from '../../services/batches/markDelivered';
import { previewExport } from '../../services/batches/previewExport';
import { voidBatch } from '../../services/batches/voidBatch';
import { downloadBatch, downloadBatchFile } from '../../services/delivery/downloads';
import { takeBatch } from '../../services/delivery/takeBatch';

import { handle, handleAsJob, handleLong, type Handler } from './handle';

const keyOf = (company: { id: string }, params: { batch: number }) => ({ companyId: company.id, number: params.batch });

export const batchHandlers: Handler[] = [
  handleLong(batchesApi.check, ({ backend, company, query }) => previewExport(backend, company, query)),
  handleAsJob(batchesApi.start, ({ backend, company, body, actor, onProgress }) =>
    exportBatch(backend, company, { ...body, by: actor.name, onProgress }),
  ),
  handleLong(batchesApi.take, ({ backend, company, body, actor }) =>
    takeBatch(backend, company, { ...body, by: actor.name }),
  ),
  handle(batchesApi.acknowledge, ({ backend, company, params, query, actor }) =>
    acknowledgeBatch(backend, keyOf(company, params), actor.name, query.file),
  ),
  handle(batchesApi.list, ({ backend, company, query }) =>
    backend.db.read((sql) => listBatches(sql, company.id, query)),
  ),
  handle(batchesApi.get, ({ backend, company, params }) =>
    backend.db.read((sql) => getBatchDetail(sql, company.id, params.batch)),
  ),
  handle(batchesApi.download, ({ backend, company, params, query, actor }) =>
    downloadBatch(backend, keyOf(company, params), { by: actor.name, ...query }),
  ),
  handle(batchesApi.downloadFile, ({ backend, company, params, query, actor }) =>
    downloadBatchFile(backend, keyOf(company, params), params.file, { by: actor.name, ...query }),
  ),
  handleLong(batchesApi.void, ({ backend, company, params, body, actor }) =>
    voidBatch(backend, company, params.batch, body, actor.name),
  ),
];
