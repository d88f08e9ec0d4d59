import winston from 'winston';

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

/** A lost connection, a database that is restarting, a full disk, data that has moved: SQLite's, PostgreSQL's and the system's codes. */
const UNAVAILABLE = /^(SQLITE_(FULL|IOERR|BUSY|CONSTRAINT_TRIGGER)|08|53|57P|40P01|ECONN|EPIPE|ETIMEDOUT|ENOSPC)/;

/** The PostgreSQL driver gives these failures no code. */
const NO_CONNECTION = /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

/** What to tell the caller about an error. One that nobody meant is logged, and its text stays here. */
export const refusalFor = (error: unknown, log: Log): Refusal => {
  if (error instanceof Refusal) return error;
  const { message, stack, code = '' } = error as NodeJS.ErrnoException;
  log.error(message, { code, stack });
  return UNAVAILABLE.test(code) || NO_CONNECTION.test(message)
    ? busy({ code: 'database_unavailable' })
    : new Refusal(500, 'internal', { code: 'server_fault' });
};
