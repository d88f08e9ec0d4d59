import * as z from 'zod';

import { instantSchema } from '../primitives';

import { endpoint } from './endpoint';

export const backupsApi = {
  last: endpoint({
    method: 'GET',
    path: '/last-backup',
    summary: "When the server's data was last backed up",
    access: 'read',
    answer: z.object({ madeAt: instantSchema.nullable() }),
  }),
};
