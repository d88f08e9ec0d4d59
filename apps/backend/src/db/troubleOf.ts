export type Trouble = 'disk_full' | 'disk_failing' | 'database_locked' | 'database_unavailable';

/** SQLite's, PostgreSQL's and the system's codes. */
const CODES: [Trouble, RegExp][] = [
  ['disk_full', /^(SQLITE_FULL|53100|ENOSPC|EDQUOT)/],
  ['disk_failing', /^(SQLITE_(IOERR|READONLY)|58030|EROFS)/],
  ['database_locked', /^(SQLITE_BUSY|55P03)/],
  // A lost connection, a database that is restarting, data that has moved.
  ['database_unavailable', /^(SQLITE_CONSTRAINT_TRIGGER|08|53|57P|40P01|ECONN|EPIPE|ETIMEDOUT)/],
];

/** The PostgreSQL driver gives these failures no code. */
const NO_CONNECTION = /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying)/;

/** What is wrong with the machine, when an error is no fault of the program's. */
export const troubleOf = (error: unknown): Trouble | undefined => {
  const { code = '', message } = error as NodeJS.ErrnoException;
  return NO_CONNECTION.test(message) ? 'database_unavailable' : CODES.find(([, codes]) => codes.test(code))?.[0];
};
