/** A request or command that was understood and turned down. Its message is written for the person who asked. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: unknown,
  ) {
    super(message);
  }
}

export const invalid = (message: string, details?: unknown) => new Refusal(400, 'invalid', message, details);

export const unauthorised = (code: string, message: string) => new Refusal(401, code, message);

export const sessionExpired = () => unauthorised('session_expired', 'Your sign-in has ended. Sign in again.');

export const forbidden = (message: string) => new Refusal(403, 'forbidden', message);

export const notFound = (message: string) => new Refusal(404, 'not_found', message);

export const conflict = (code: string, message: string, details?: unknown) => new Refusal(409, code, message, details);

export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

export const busy = (message: string) => new Refusal(503, 'busy', message);
