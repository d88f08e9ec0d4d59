import type { Readable } from 'node:stream';

import { type Endpoint, FILE, isCompanyScoped, type JobProgress, type OfficeCompany } from '@sfr/contract';
import type { Context } from 'koa';
import type * as z from 'zod';

import type { Backend } from '../../backend';

export interface Download {
  name: string;
  mediaType: string;
  content: Buffer | Readable | string;
  /** The browser shows it, where it would otherwise save it. */
  inline?: boolean;
}

export interface Actor {
  kind: 'user' | 'key';
  id: string;
  /** The user's email or the key's name, for the record of who did what. */
  name: string;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : Schema extends typeof FILE ? Buffer : undefined;

type Answer<Schema> = Schema extends z.ZodType ? z.output<Schema> : Schema extends typeof FILE ? Download : unknown;

export interface OfficeCall<Called extends Endpoint> {
  backend: Backend;
  params: Parsed<Called['params']>;
  query: Parsed<Called['query']>;
  body: Parsed<Called['body']>;
  company: Called['access'] extends 'anyone' | 'user' ? undefined : OfficeCompany;
  actor: Called['access'] extends 'anyone' ? undefined : Actor;
  ctx: Context;
}

/** It crosses to another thread, so it has no `ctx`, and its answer is plain data and never a stream. */
export type LongCall<Called extends Endpoint> = Omit<OfficeCall<Called>, 'ctx'> & {
  onProgress: (progress: JobProgress) => void;
};

export interface Handler {
  endpoint: Endpoint;
  kind: 'here' | 'read' | 'long' | 'job';
  run: (call: never) => Promise<unknown>;
}

/**
 * Pairs an endpoint with its work. The router checks access and parses the request before `run` sees it. What only reads
 * a company's data runs in a thread of its own. The rest runs on the phones' thread, so it must be a small write.
 */
export const handle = <Called extends Endpoint>(
  endpoint: Called,
  run: (call: Omit<OfficeCall<Called>, 'ctx'>) => Promise<Answer<Called['answer']>>,
): Handler => {
  const onlyReads = isCompanyScoped(endpoint) && [endpoint.access].flat().includes('read');
  return { endpoint, kind: onlyReads ? 'read' : 'here', run };
};

/** For work that needs the request itself, or the server's memory. */
export const handleHere = <Called extends Endpoint>(
  endpoint: Called,
  run: (call: OfficeCall<Called>) => Promise<Answer<Called['answer']>>,
): Handler => ({ endpoint, kind: 'here', run });

/** For work that can take seconds. It runs in a worker thread, so that sellers can sync meanwhile. */
export const handleLong = <Called extends Endpoint>(
  endpoint: Called,
  run: (call: LongCall<Called>) => Promise<Answer<Called['answer']>>,
): Handler => ({ endpoint, kind: 'long', run });

/** Long work that answers 202 at once. The caller follows it through the jobs endpoint. */
export const handleAsJob = <Called extends Endpoint>(
  endpoint: Called,
  run: (call: LongCall<Called>) => Promise<unknown>,
): Handler => ({ endpoint, kind: 'job', run });

/** JSON is written by the thread that did the work, since a long answer would hold up the one that sends it. */
export const answerOf = async ({ endpoint, kind, run }: Handler, call: object): Promise<unknown> => {
  const answer = await run(call as never);
  return kind === 'job' || endpoint.answer === FILE ? answer : JSON.stringify(answer);
};
