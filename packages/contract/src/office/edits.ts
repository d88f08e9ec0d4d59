import * as z from 'zod';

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
