import type { UploadResult } from '@sfr/contract';
import { inEnglish, type Message } from '@sfr/messages';

/** A record's result, less its id. */
export type Verdict = Omit<UploadResult, 'id'>;

export const ACCEPTED: Verdict = { status: 'accepted', reason: null };

export const rejected = (why: Message): Verdict => ({ status: 'rejected', reason: inEnglish(why), ...why });
