import { ApiError, type ApiFailure } from '@sfr/client';
import { type Coded, knownOr, type Message } from '@sfr/messages';

/** What went wrong, for the screen to word. */
export type Problem = Coded;

export type Result<Value> = { ok: true; value: Value } | { ok: false; error: Problem };

/** Thrown inside a thunk, which then resolves to its problem. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(why: Message) {
    super(why.code);
    this.name = 'Refusal';
    this.problem = why;
  }
}

/** The failures that the phone words itself, since it knows what the seller can do next. */
const OWN_WORDS = [
  'session_expired',
  'forbidden',
  'unknown_access_code',
  'wrong_credentials',
  'seller_disabled',
  'too_many_attempts',
] as const;

const CARRY_SERVER_CODE: readonly ApiFailure[] = ['unauthorised', 'forbidden', 'refused'];

const apiProblem = ({ failure, body }: ApiError): Message | Coded => {
  const code = OWN_WORDS.find((own) => own === body?.code);
  if (code && CARRY_SERVER_CODE.includes(failure)) return { code };
  if (failure === 'unauthorised') return { code: 'session_expired' };
  if (failure === 'refused' && body?.message) return knownOr(body.why ?? {}, body.message);
  return { code: failure };
};

export const problemOf = (error: unknown): Problem => {
  if (error instanceof Refusal) return error.problem;
  return error instanceof ApiError ? apiProblem(error) : { code: 'unexpected' };
};

export const resultOf = <Value>(
  work: () => Promise<Value>,
  onError: (error: unknown) => void,
): Promise<Result<Value>> =>
  work().then(
    (value) => ({ ok: true, value }),
    (error: unknown) => {
      onError(error);
      return { ok: false, error: problemOf(error) };
    },
  );
