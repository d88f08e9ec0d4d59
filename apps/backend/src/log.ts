import winston from 'winston';

import { troubleOf } from './db/troubleOf';
import { busy, Refusal } from './errors';
import type { Settings } from './settings';

export type Log = winston.Logger;

/** One JSON object a line, on standard error. Nothing from a header, a body or a query string goes into it. */
export const createLog = (level: Settings['logLevel'], stream: NodeJS.WritableStream = process.stderr): Log =>
  winston.createLogger({
    level,
    silent: level === 'silent',
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });

/** What to tell the caller about an error. One that nobody meant is logged, and its text stays here. */
export const refusalFor = (error: unknown, log: Log): Refusal => {
  if (error instanceof Refusal) return error;
  const { message, stack, code = '' } = error as NodeJS.ErrnoException;
  const trouble = troubleOf(error);
  log.error(message, { code, trouble, stack });
  if (trouble) return busy({ code: trouble });
  if (code === 'ERR_WORKER_OUT_OF_MEMORY') return new Refusal(500, 'out_of_memory', { code: 'out_of_memory' });
  return new Refusal(500, 'internal', { code: 'server_fault' });
};
