import { type Endpoint, fullPathOf, type JobProgress } from '@sfr/contract';

import type { LongCall } from '../controllers/office/handle';
import { Refusal } from '../errors';

/** What the router has checked and parsed. */
export type LongRequest = Partial<Record<keyof Omit<LongCall<Endpoint>, 'backend' | 'onProgress'>, unknown>>;

/** Null asks the worker to close its database and end. */
export type ToWorker = { route: string; request: LongRequest } | null;

type Failure = Pick<Error, 'message' | 'stack'> & Partial<Pick<Refusal, 'status' | 'code' | 'why' | 'details'>>;

export type FromWorker = { progress: JobProgress } | { answer: unknown } | { failure: Failure };

export const routeOf = (endpoint: Endpoint): string => `${endpoint.method} ${fullPathOf(endpoint)}`;

/** An error that crosses between threads would lose its class and its own fields. */
export const toFailure = (error: unknown): Failure => {
  const { message, stack, code } = error as NodeJS.ErrnoException;
  return error instanceof Refusal
    ? { message, code, status: error.status, why: error.why, details: error.details }
    : { message, code, stack };
};

export const toError = ({ message, stack, status, code = '', why, details }: Failure): Error =>
  status === undefined || why === undefined
    ? Object.assign(new Error(message), { stack, code })
    : new Refusal(status, code, why, details);

/** A Buffer arrives in the other thread as a plain Uint8Array. */
export const asSent = (value: unknown): unknown =>
  value instanceof Uint8Array ? Buffer.from(value.buffer, value.byteOffset, value.byteLength) : value;
