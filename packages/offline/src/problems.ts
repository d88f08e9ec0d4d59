import { ApiError, type ApiFailure } from '@sfr/client';

/** What went wrong, in words for the seller. */
export interface Problem {
  code: string;
  message: string;
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; error: Problem };

const WORDING = {
  no_answer: 'The server did not answer. Check the connection and try again; nothing is lost.',
  unreadable_answer: 'The answer did not come from your server. If this Wi-Fi has a login page, sign in there first.',
  session_expired: 'Your sign-in has expired. Sign in again to sync; your work is kept.',
  forbidden: 'You no longer have access to this company. Ask the office.',
  not_supported: 'Not supported by this server',
  server_error: 'The server has a problem. Try again later; nothing is lost.',
  refused: 'The server refused the request.',
  unknown_access_code: 'Access code not recognised',
  wrong_credentials: 'Wrong password or one-time code',
  seller_disabled: 'Your access has been turned off. Ask the office.',
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  bad_server_address: 'Enter the address that your office gave you, such as sales.example.com',
  needs_connection: 'The server did not answer. Your first sign-in on this phone needs a connection.',
  not_saved: 'Not saved: the storage on this phone is full or failing. Free some space and try again.',
  too_large: 'Not saved: this is too large to store. Split it in two.',
  unreadable_storage: 'The data on this phone could not be read. Nothing was changed; try again.',
  unreadable_cache: 'The downloaded data could not be read. Your work is safe; download again.',
  newer_format: 'The data on this phone was saved by a newer version of the app. Update the app to open it.',
  no_company: 'Sign in and choose a company first.',
  sync_running: 'A sync is already running. Wait for it to finish.',
  unexpected: 'Something went wrong. Try again.',
};

type KnownCode = keyof typeof WORDING;

const isKnown = (code: string): code is KnownCode => Object.keys(WORDING).includes(code);

/** Thrown inside a thunk, which then resolves to its code and words. */
export class Refusal extends Error {
  constructor(code: KnownCode);
  constructor(code: string, message: string);
  constructor(
    readonly code: string,
    message?: string,
  ) {
    super(message ?? WORDING[isKnown(code) ? code : 'unexpected']);
    this.name = 'Refusal';
  }
}

const problemFor = (code: KnownCode): Problem => ({ code, message: WORDING[code] });

const CARRY_SERVER_CODE: readonly ApiFailure[] = ['unauthorised', 'forbidden', 'refused'];

const apiProblem = ({ failure, body }: ApiError): Problem => {
  if (body && CARRY_SERVER_CODE.includes(failure) && isKnown(body.code)) return problemFor(body.code);
  if (failure === 'unauthorised') return problemFor('session_expired');
  if (failure === 'refused' && body?.message) return { code: body.code, message: body.message };
  return problemFor(failure);
};

export const problemOf = (error: unknown): Problem => {
  if (error instanceof Refusal) return { code: error.code, message: error.message };
  if (error instanceof ApiError) return apiProblem(error);
  return { code: 'unexpected', message: `${WORDING.unexpected} (${String(error)})` };
};

export const resultOf = <Value>(work: () => Promise<Value>): Promise<Result<Value>> =>
  work().then(
    (value) => ({ ok: true, value }),
    (error: unknown) => ({ ok: false, error: problemOf(error) }),
  );

export const NO_REASON_GIVEN = 'Refused by the server, with no reason given';
