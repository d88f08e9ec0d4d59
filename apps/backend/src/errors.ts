import { inEnglish, type Message } from '@sfr/messages';

/** A request or command that was understood and turned down. `why` is for the person who asked, in any language. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly why: Message,
    readonly details?: unknown,
  ) {
    super(inEnglish(why));
  }
}

export const invalid = (why: Message, details?: unknown) => new Refusal(400, 'invalid', why, details);

export const unauthorised = (code: string, why: Message) => new Refusal(401, code, why);

export const sessionExpired = () => unauthorised('session_expired', { code: 'sign_in_ended' });

export const forbidden = (why: Message) => new Refusal(403, 'forbidden', why);

export const notFound = (why: Message) => new Refusal(404, 'not_found', why);

export const conflict = (code: string, why: Message, details?: unknown) => new Refusal(409, code, why, details);

export const tooLarge = (why: Message) => new Refusal(413, 'too_large', why);

export const busy = (why: Message) => new Refusal(503, 'busy', why);
