import type { OfficeCompany } from '@sfr/contract';
import type { Command } from 'commander';

import { type Backend, openBackend } from '../backend';
import { whileSharing } from '../db/claimData';
import { getCompany } from '../services/companies';
import { databaseLocationOf, type Environment, readSettings, type Settings } from '../settings';

export const EXIT_CODES = { done: 0, refused: 1, ordersLeftWaiting: 3 } as const;

/** What the `sfr` command runs in. Tests hand in their own. */
export interface Terminal {
  environment: Environment;
  writeOut: (text: string) => void;
  writeError: (text: string) => void;
  now?: () => Date;
}

export interface JsonOption {
  json?: boolean;
}

export interface CompanyOptions extends JsonOption {
  company: string;
}

export interface Cli {
  settings: () => Settings;
  now: () => Date;
  /** Opens the database for the length of the work. */
  withBackend: <Result>(work: (backend: Backend) => Promise<Result>, patienceMs?: number) => Promise<Result>;
  withCompany: <Result>(
    options: CompanyOptions,
    work: (backend: Backend, company: OfficeCompany) => Promise<Result>,
  ) => Promise<Result>;
  /** The command's result on standard output: the value under `--json`, else the text. */
  print: (options: JsonOption, value: unknown, text: string) => void;
  /** A line on standard error, for progress and notices. */
  warn: (text: string) => void;
  exitCode: number;
}

/** Adds one command, with its subcommands, to the program. */
export type CliCommand = (program: Command, cli: Cli) => void;

export const createCli = ({ environment, writeOut, writeError, now = () => new Date() }: Terminal): Cli => {
  const settings = () => readSettings(environment);

  const withBackend: Cli['withBackend'] = (work, patienceMs) => {
    const location = databaseLocationOf(settings());
    return whileSharing(location, async () => {
      const backend = await openBackend(location, now, patienceMs);
      try {
        return await work(backend);
      } finally {
        await backend.db.close();
      }
    });
  };

  return {
    settings,
    now,
    withBackend,
    withCompany: (options, work) =>
      withBackend(async (backend) => work(backend, await backend.db.read((sql) => getCompany(sql, options.company)))),
    print: ({ json }, value, text) => writeOut(`${json ? JSON.stringify(value) : text}\n`),
    warn: (text) => writeError(`${text}\n`),
    exitCode: EXIT_CODES.done,
  };
};
