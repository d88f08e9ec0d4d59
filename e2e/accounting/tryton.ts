import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

// Debian's packages install for the system's Python, which need not be the first on the PATH.
const PYTHON = '/usr/bin/python3';
const PACKAGES = '/usr/lib/python3/dist-packages';
const DATABASE = 'sales';

export const hasTryton = ['proteus', 'trytond/modules/sale'].every((name) => existsSync(path.join(PACKAGES, name)));

interface Records {
  /** Rates by name. */
  taxes: Record<string, string>;
  parties: string[];
  products: { code: string; name: string }[];
}

/** Sets up Tryton on a SQLite file in `folder`, gives it the records, imports the file, and reads the sales back. */
export const importIntoTryton = async (folder: string, records: Records, salesFile: string) => {
  mkdirSync(folder);
  const write = (name: string, content: string) => {
    writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
  write(`${DATABASE}.sqlite`, '');
  const config = write('trytond.conf', `[database]\nuri = sqlite://\npath = ${folder}\n`);
  // The script borrows Tryton's own test set-up, which reads DB_NAME.
  const env = {
    ...process.env,
    DB_NAME: DATABASE,
    TRYTOND_CONFIG: config,
    TRYTONPASSFILE: write('password', 'only for this test'),
  };

  const setUp = ['-c', config, '-d', DATABASE, '--email', 'admin@example.com', '-u', 'sale', '--activate-dependencies'];
  await run('trytond-admin', setUp, { env });

  const script = path.join(__dirname, 'import_into_tryton.py');
  const args = [script, config, DATABASE, write('records.json', JSON.stringify(records)), salesFile];
  return JSON.parse((await run(PYTHON, args, { env, maxBuffer: 1 << 26 })).stdout);
};
