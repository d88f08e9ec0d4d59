import { type Endpoint, type Failure, type FILE, fullPathOf } from '@sfr/contract';
import { type Coded, knownOr } from '@sfr/messages';
import { generatePath } from 'react-router';
import type * as z from 'zod';

type Part<Name extends string, Schema> = Schema extends z.ZodType
  ? object extends z.input<Schema>
    ? Partial<Record<Name, z.input<Schema>>>
    : Record<Name, z.input<Schema>>
  : Schema extends typeof FILE
    ? Record<Name, Blob>
    : unknown;

/** The `params`, `query` and `body` that an endpoint declares. */
export type InputOf<Called extends Endpoint> = Part<'params', Called['params']> &
  Part<'query', Called['query']> &
  Part<'body', Called['body']> &
  object;

export interface OfficeRequest {
  method: Endpoint['method'];
  url: string;
  body?: unknown;
}

export interface OfficeFailure extends Failure {
  why: Coded;
  details?: unknown;
}

const givenEntries = (values: object) =>
  Object.entries(values).filter(([, value]) => value !== undefined && value !== null && value !== '');

export const requestFor = (endpoint: Endpoint, companyId: string | undefined, input: object = {}): OfficeRequest => {
  const { params = {}, query = {}, body } = input as { params?: object; query?: object; body?: unknown };
  const pathValues = Object.fromEntries(
    givenEntries({ companyId, ...params }).map(([key, value]) => [key, `${value}`]),
  );
  const search = new URLSearchParams(
    givenEntries(query).flatMap(([key, value]) => [value].flat().map((item) => [key, `${item}`])),
  );
  const path = generatePath(fullPathOf(endpoint), pathValues);
  return { method: endpoint.method, url: search.size > 0 ? `${path}?${search}` : path, body };
};

/** Anything thrown by a call, as a code and words for the reader. */
export const failureOf = (error: unknown): OfficeFailure => {
  const { code = 'unexpected', message = '', why = {}, details } = Object(error);
  return { code, message, why: message === '' ? { code: 'desk_fault' } : knownOr(why, message), details };
};
