import * as z from 'zod';

import { idSchema, instantSchema } from '../primitives';
import { customerValuesSchema } from '../seller/uploads';

import { endpoint, pageOf, pageQuery } from './endpoint';

export const baseSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    'For each field sent, the value that the change started from. If another is stored by now, nothing is saved, and ' +
      'the answer is 409 `edit_clash` with the stored values.',
  );

/** The body of a change to a stored record: the fields that change, and their `base`. */
export const editSchemaOf = <Shape extends z.ZodRawShape>(record: z.ZodObject<Shape>) =>
  record.partial().extend({ base: baseSchema });

/** The `details` of an `edit_clash`. */
export const clashDetailsSchema = z.object({ stored: z.record(z.string(), z.unknown()) });

const waitingEditSchema = z.object({
  id: z.string(),
  customer: z.string(),
  customerName: z.string(),
  seller: z.string(),
  receivedAt: instantSchema,
  /** The seller's values and the stored ones, by field. */
  values: customerValuesSchema,
  stored: customerValuesSchema,
});

const editDecisionSchema = z.object({
  action: z.enum(['take', 'drop']),
  /** The stored values that were seen. If others are stored by now, taking answers 409 `outdated`. */
  base: customerValuesSchema.optional(),
});

export const waitingEditsApi = {
  list: endpoint({
    method: 'GET',
    path: '/waiting-edits',
    summary: "Sellers' edits of customer fields that someone else had changed first, oldest first",
    access: 'read',
    query: z.object(pageQuery),
    answer: pageOf(waitingEditSchema),
  }),
  decide: endpoint({
    method: 'POST',
    path: '/waiting-edits/:id/decision',
    summary: "Take a seller's value in place of the stored one, or drop it",
    access: 'import',
    params: z.object({ id: idSchema }),
    body: editDecisionSchema,
  }),
};

export type WaitingEdit = z.infer<typeof waitingEditSchema>;
export type EditDecision = z.infer<typeof editDecisionSchema>;
