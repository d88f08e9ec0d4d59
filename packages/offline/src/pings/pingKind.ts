import { pingUploadSchema } from '@sfr/contract/seller';
import { compareKeys, LIMITS, type LocationPing } from '@sfr/domain';

import type { RecordKind, Upload } from '../owned/RecordKind';

export const pingUpload: Upload<LocationPing> = {
  part: 'pings',
  label: { code: 'sync_pings' },
  activity: { code: 'uploading_pings' },
  isOptional: false,
  perBatch: LIMITS.pingsPerBatch,
  customerOf: () => null,
  compare: (a, b) => compareKeys(a.at, b.at),
  // The server answers with a count alone, and one that it dropped is not worth sending again.
  send: async (api, batch) => {
    await api.uploadPings(batch.map(({ record }) => record));
    return batch.map(({ record }) => ({ id: record.id, status: 'accepted', reason: null }));
  },
  settle: () => undefined,
  subjectOf: () => ({ subject: pingUpload.label }),
};

export const pingKind: RecordKind<LocationPing, 'pings'> = {
  schema: () => pingUploadSchema,
  pileOf: () => 'pings',
  piles: { pings: { counted: 'unsent_pings', upload: pingUpload, atReset: 'drop' } },
  afterRestore: (ping) => ping,
  isPurgeable: () => false,
  keptOf: () => ({}),
};
