import { bodyParser } from '@koa/bodyparser';
import { IMPORT_LIMITS } from '@sfr/contract';
import type { Message } from '@sfr/messages';
import type { Context } from 'koa';
import readRawBody from 'raw-body';

import { storable } from '../db/storable';
import { invalid, Refusal, tooLarge } from '../errors';

const KB = 1_024;
const MB = KB * KB;

/** In bytes. Each is above the largest body that the limits on its records allow. */
export const BODY_LIMITS = {
  account: 16 * KB,
  orders: 16 * MB,
  records: 2 * MB,
  office: 32 * MB,
  file: IMPORT_LIMITS.fileBytes,
};

const UNSTORABLE_ESCAPE = /\\u(0000|d[89a-f])/i;

const sizeOf = (bytes: number) => (bytes < MB ? `${bytes / KB} KB` : `${bytes / MB} MB`);

const refusalOf = (error: unknown, limit: number, unreadable: Message) =>
  (error as { status?: number }).status === 413
    ? tooLarge({ code: 'body_too_large', params: { limit: sizeOf(limit) } })
    : invalid(unreadable);

/** The JSON body. Its text is made storable here, so that two ids never differ in memory and collide in the database. */
export const readJson = async (ctx: Context, limit: number): Promise<unknown> => {
  if (ctx.is('json') === false && ctx.request.length !== 0) {
    throw new Refusal(415, 'not_json', { code: 'body_not_json' });
  }
  try {
    const parse = bodyParser({ enableTypes: ['json'], jsonLimit: limit, parsedMethods: [ctx.method] });
    await parse(ctx, () => Promise.resolve());
    const { rawBody = '', body } = ctx.request;
    return UNSTORABLE_ESCAPE.test(rawBody) ? JSON.parse(rawBody, (_key, value: unknown) => storable(value)) : body;
  } catch (error) {
    throw refusalOf(error, limit, { code: 'unreadable_json' });
  }
};

export const readFile = async (ctx: Context): Promise<Buffer> => {
  try {
    return await readRawBody(ctx.req, { length: ctx.request.length, limit: BODY_LIMITS.file });
  } catch (error) {
    throw refusalOf(error, BODY_LIMITS.file, { code: 'body_cut_short' });
  }
};
