import { type Amount, type Day, type Instant, LIMITS, type UnitPrice } from '@sfr/domain';
import type { Coded, Params } from '@sfr/messages';
import * as z from 'zod';

export const amountSchema: z.ZodType<Amount, number> = z.number();
export const unitPriceSchema: z.ZodType<UnitPrice, number> = z.number();
/** A fraction: 0.19 is 19%. */
export const taxRateSchema = z.number().min(0).max(1);
export const daySchema: z.ZodType<Day, string> = z.iso.date();
export const instantSchema: z.ZodType<Instant, string> = z.iso.datetime({ offset: true });
export const idSchema = z.string().min(1).max(LIMITS.idLength);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Missing and null both read as null. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

/** The values of a message. */
const paramsSchema = z.record(z.string(), z.unknown()) as z.ZodType<Params, Params>;

/** A sentence as a code and its values, for the reader to word. */
export const messageSchema = z.object({ code: z.string(), params: paramsSchema.optional() }) satisfies z.ZodType<Coded>;

/** The body of every failure. `code` is its kind, and `message` is `why` in English. */
export const failureSchema = z.object({ code: z.string(), message: z.string(), why: messageSchema.optional() });

export type Failure = z.infer<typeof failureSchema>;
