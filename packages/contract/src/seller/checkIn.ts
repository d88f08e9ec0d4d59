import { LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { idSchema, instantSchema } from '../primitives';

import { companySchema } from './entities';

export const PHONE_ERRORS_KEPT = 20;
export const ERROR_FRAMES_KEPT = 8;

const wordSchema = z.string().max(LIMITS.codeLength);

/** It has no message, since one can quote a customer's data. */
export const phoneErrorSchema = z.object({
  id: idSchema,
  at: instantSchema,
  appVersion: wordSchema,
  /** A screen's name, or a step of a sync. */
  place: wordSchema,
  /** Such as `TypeError` or `not_saved`. */
  kind: wordSchema,
  frames: z.array(z.string().max(LIMITS.nameLength)).max(ERROR_FRAMES_KEPT),
});

/** By names such as `orders`, `drafts` and `visits`. Those with no records are left out. */
const unsentCountsSchema = z
  .record(wordSchema.regex(/^[a-z_]+$/), z.int().nonnegative())
  .refine((counts) => Object.keys(counts).length <= LIMITS.codeLength);

/** What a phone says of itself before it syncs, and again when a sync has changed it. */
export const checkInSchema = z.object({
  installId: idSchema,
  appVersion: wordSchema,
  /** Such as `android 34`. */
  system: wordSchema,
  unsent: unsentCountsSchema,
  /** The time by the phone's own clock. */
  clock: instantSchema.optional(),
  errors: z.array(phoneErrorSchema).max(PHONE_ERRORS_KEPT).default([]),
});

export const checkInAnswerSchema = z.object({ epoch: z.string(), companies: z.array(companySchema) });

export type PhoneError = z.infer<typeof phoneErrorSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInAnswer = z.infer<typeof checkInAnswerSchema>;
