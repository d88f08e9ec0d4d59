import SQLite from 'better-sqlite3';

const NOT_BUILT =
  'The SQLite driver is not built for this version of Node. In the folder where sfr is installed, run:\n' +
  '  npm pkg set allowScripts.better-sqlite3=true --json\n' +
  '  npm rebuild better-sqlite3';

const isMissingDriver = ({ code, message }: NodeJS.ErrnoException) =>
  code === 'ERR_DLOPEN_FAILED' || message.startsWith('Could not locate the bindings file');

/** The driver's native part is loaded here. An install that skips scripts leaves it out, and a new Node cannot load it. */
export const openSqliteFile = (file: string): SQLite.Database => {
  try {
    // SQLite's own wait for a lock would sleep on the event loop's thread, so it is switched off.
    return new SQLite(file, { timeout: 0 });
  } catch (error) {
    throw isMissingDriver(error as Error) ? new Error(NOT_BUILT, { cause: error }) : error;
  }
};
