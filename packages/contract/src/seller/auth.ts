import { LIMITS } from '@sfr/domain';
import * as z from 'zod';

import { instantSchema, orNull } from '../primitives';

import { companySchema } from './entities';

export const loginRequestSchema = z.object({
  accessCode: z.string().max(LIMITS.codeLength),
  secret: z.string().max(LIMITS.nameLength),
});

export const loginAnswerSchema = z.object({
  token: z.string().min(1),
  expiresAt: orNull(instantSchema),
  userId: orNull(z.string()),
  sellerCode: z.string(),
  trackingEnabled: z.boolean().default(false),
  mustSetPassword: z.boolean().default(false),
  companies: z.array(companySchema),
});

/** `current` may be left out only by a session that began with a one-time code. */
export const passwordRequestSchema = z.object({
  password: z.string().max(LIMITS.nameLength),
  current: z.string().max(LIMITS.nameLength).optional(),
});

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type LoginAnswer = z.infer<typeof loginAnswerSchema>;
export type PasswordRequest = z.infer<typeof passwordRequestSchema>;
