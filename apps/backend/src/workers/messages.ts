import type { MessagePort } from 'node:worker_threads';

import { type Endpoint, fullPathOf } from '@sfr/contract';

import type { LongCall } from '../controllers/office/handle';
import type { DatabaseLocation } from '../db/database';
import { Refusal } from '../errors';
import type { DailyBackups } from '../services/maintenance';

/** What the router has checked and parsed. */
export type LongRequest = Partial<Record<keyof Omit<LongCall<Endpoint>, 'backend' | 'onProgress'>, unknown>>;

/** A long endpoint's call, or the day's backup. */
export type Task = { route: string; request: LongRequest } | { backups: DailyBackups };

export interface ToWorker {
  location: DatabaseLocation;
  task: Task;
  progressPort: MessagePort;
}

type Failure = Pick<Error, 'message' | 'stack'> & Partial<Pick<Refusal, 'status' | 'code' | 'why' | 'details'>>;

export type Outcome = { answer: unknown } | { failure: Failure };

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
