import { daySchema, instantSchema, messageSchema } from '@sfr/contract/seller';
import * as z from 'zod';

import { phoneOnlyKind } from '../owned/RecordKind';

import type { SyncNotes } from './types';

export const syncNotesKind = phoneOnlyKind<SyncNotes>({
  schema: () =>
    z.object({
      id: z.string(),
      installId: z.string(),
      downloadCounter: z.int(),
      uploadCounter: z.int(),
      retiredSequence: z.int(),
      retiredPaymentSequence: z.int().default(0),
      epoch: z.string().nullable(),
      purgedDays: z.array(daySchema),
      unsupported: z.array(z.string()),
      lastUploadAt: instantSchema.nullable(),
      log: z.array(
        z.object({
          id: z.string(),
          kind: z.enum(['master', 'upload', 'history', 'debts']),
          startedAt: instantSchema,
          finishedAt: instantSchema,
          result: z.enum(['ok', 'partial', 'failed']),
          steps: z.array(messageSchema),
        }),
      ),
    }),
  isPurgeable: () => false,
});
