import type { Readable } from 'node:stream';

import type { Endpoint, FILE, JobProgress, OfficeCompany } from '@sfr/contract';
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
  company: Called['access'] extends 'desk' | 'company' ? OfficeCompany : undefined;
  actor: Called['access'] extends 'anyone' ? undefined : Actor;
  /** Runs long work in the background; the caller follows it through the jobs endpoint. */
  startJob: (work: (report: (progress: JobProgress) => void) => Promise<unknown>) => Promise<{ jobId: string }>;
  ctx: Context;
}

export interface Handler {
  endpoint: Endpoint;
  run: (call: never) => Promise<unknown>;
}

/** Pairs an endpoint with its work. The router checks access and parses the request before `run` sees it. */
export const handle = <Called extends Endpoint>(
  endpoint: Called,
  run: (call: OfficeCall<Called>) => Promise<Answer<Called['answer']>>,
): Handler => ({ endpoint, run });
