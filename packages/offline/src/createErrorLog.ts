import { ApiError } from '@sfr/client';
import { ERROR_FRAMES_KEPT, PHONE_ERRORS_KEPT, type PhoneError } from '@sfr/contract/seller';
import { LIMITS } from '@sfr/domain';
import pLimit from 'p-limit';

import { Refusal } from './problems';
import { ERRORS_KEY } from './storage/keys';
import { readRecord, writeRecord } from './storage/records';
import type { KeyValueStorage } from './storage/types';

/** The refusals that are faults of the phone. All others are its answer to a seller or a network. */
const STORAGE_FAULTS = ['not_saved', 'too_large', 'unreadable_storage'];

/** "at name (path/file:line:column)" in V8 and Hermes, "name@path/file:line:column" in other browsers. */
const FRAME = /^\s*(?:at (?:async )?(?:([\w$.<>]+) \()?|([\w$.<>]*)@).*?([\w.-]+:\d+:\d+)\)?$/;

/** Only names and places in the code. A message can quote a customer's data, and a path a person's name. */
const framesOf = ({ stack = '', message }: Error): string[] =>
  stack
    .replace(message, '')
    .split('\n')
    .flatMap((line) => {
      const [, name, otherName, place] = FRAME.exec(line) ?? [];
      return place ? [`${name ?? otherName ?? ''} ${place}`.trim().slice(0, LIMITS.nameLength)] : [];
    })
    .slice(0, ERROR_FRAMES_KEPT);

const faultOf = (error: unknown): Pick<PhoneError, 'kind' | 'frames'> | null => {
  if (error instanceof ApiError) return null;
  if (error instanceof Refusal) {
    return STORAGE_FAULTS.includes(error.problem.code) ? { kind: error.problem.code, frames: [] } : null;
  }
  if (!(error instanceof Error)) return { kind: typeof error, frames: [] };
  return { kind: error.name.slice(0, LIMITS.codeLength), frames: framesOf(error) };
};

export type ErrorLog = ReturnType<typeof createErrorLog>;

/** The latest errors that the office has not been told of, newest first. Its own failures are nobody's concern. */
export const createErrorLog = (
  storage: KeyValueStorage,
  stampOf: () => Pick<PhoneError, 'id' | 'at' | 'appVersion'>,
) => {
  const inTurn = pLimit(1);
  let errors: PhoneError[] | undefined;

  const read = async () => (errors ??= (await readRecord<PhoneError[]>(storage, ERRORS_KEY).catch(() => null)) ?? []);
  const store = (kept: PhoneError[]) =>
    (kept.length > 0 ? writeRecord(storage, ERRORS_KEY, kept) : storage.removeItem(ERRORS_KEY)).catch(() => undefined);

  return {
    note: (place: string, error: unknown): void => {
      const fault = faultOf(error);
      if (!fault) return;
      void inTurn(async () => {
        errors = [{ ...stampOf(), place, ...fault }, ...(await read())].slice(0, PHONE_ERRORS_KEPT);
        // A storage that is failing is left alone.
        if (!(error instanceof Refusal)) await store(errors);
      });
    },

    unsent: () => inTurn(read),

    forget: (sent: readonly PhoneError[]) =>
      inTurn(async () => {
        errors = (await read()).filter((error) => !sent.includes(error));
        if (sent.length > 0) await store(errors);
      }),
  };
};
