import { LIMITS } from '@sfr/domain';
import * as z from 'zod';

export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });
export const idSchema = z.string().min(1).max(LIMITS.idLength);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Missing and null both read as null. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

/** The body of every failure. */
export const failureSchema = z.object({ code: z.string(), message: z.string() });

export type Failure = z.infer<typeof failureSchema>;
