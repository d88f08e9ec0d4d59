import { type Coded, inEnglish, type Message, plainText } from '@sfr/messages';

type Why = Message | Coded | string;

/** A request or command that was understood and turned down. `why` is for the person who asked, in any language. */
export class Refusal extends Error {
  readonly why: Coded;

  constructor(
    readonly status: number,
    readonly code: string,
    why: Why,
    readonly details?: unknown,
  ) {
    const message = typeof why === 'string' ? plainText(why) : why;
    super(inEnglish(message));
    this.why = message;
  }
}

type Reason = Why;

export const invalid = (why: Reason, details?: unknown) => new Refusal(400, 'invalid', why, details);

export const unauthorised = (code: string, why: Reason) => new Refusal(401, code, why);

export const sessionExpired = () => unauthorised('session_expired', { code: 'sign_in_ended' });

export const forbidden = (why: Reason) => new Refusal(403, 'forbidden', why);

export const notFound = (why: Reason) => new Refusal(404, 'not_found', why);

export const conflict = (code: string, why: Reason, details?: unknown) => new Refusal(409, code, why, details);

export const tooLarge = (why: Reason) => new Refusal(413, 'too_large', why);

export const busy = (why: Reason) => new Refusal(503, 'busy', why);
