import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { plainText, saying } from '@sfr/messages';
import * as z from 'zod';

import type { DatabaseLocation } from './db/database';
import { parseInput } from './parseInput';

const wholeNumber = (least: number, most: number) => z.coerce.number().int().min(least).max(most);

const environmentSchema = z.object({
  SFR_DATA: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, saying(plainText('Give a postgres:// address, or leave it unset for SQLite')))
    .optional(),
  SFR_PROXIES: wholeNumber(0, 10).default(0),
  SFR_SIGN_IN_DAYS: wholeNumber(1, 365).default(30),
  SFR_PING_DAYS: wholeNumber(1, 3_650).default(90),
  SFR_LOCK_SECONDS: wholeNumber(1, 600).default(8),
  SFR_BACKUPS: wholeNumber(0, 365).default(3),
  SFR_BACKUP_FOLDER: z.string().optional(),
  SFR_MAPBOX_TOKEN: z
    .string()
    .startsWith('pk.', saying(plainText('Give a public token, starting with "pk.": every desk user can read it')))
    .optional(),
  SFR_LOG: z.enum(['silent', 'error', 'warn', 'info', 'http']).default('info'),
});

export type Environment = Record<string, string | undefined>;

/** The operator's settings, from the environment. A variable that is set but empty counts as unset. */
export const readSettings = (environment: Environment) => {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const variables = parseInput(environmentSchema, Object.fromEntries(given));
  const dataFolder = path.resolve(variables.SFR_DATA ?? 'sfr-data');
  return {
    dataFolder,
    demoFolder: path.resolve(variables.SFR_DATA ?? 'sfr-demo'),
    databaseUrl: variables.DATABASE_URL,
    /** How many reverse proxies stand in front, whose forwarded address and protocol can be trusted. */
    proxies: variables.SFR_PROXIES,
    signInDays: variables.SFR_SIGN_IN_DAYS,
    pingDays: variables.SFR_PING_DAYS,
    /** How long a request waits for another program's lock on the database. */
    lockPatienceMs: variables.SFR_LOCK_SECONDS * 1_000,
    backups: {
      folder: path.resolve(variables.SFR_BACKUP_FOLDER ?? path.join(dataFolder, 'backups')),
      kept: variables.SFR_BACKUPS,
    },
    mapboxToken: variables.SFR_MAPBOX_TOKEN,
    logLevel: variables.SFR_LOG,
  };
};

export type Settings = ReturnType<typeof readSettings>;

/** The SQLite file in a data folder. A missing folder is made, readable by its owner only. */
export const sqliteIn = (dataFolder: string): { file: string } => {
  mkdirSync(dataFolder, { recursive: true, mode: 0o700 });
  return { file: path.join(dataFolder, 'sfr.sqlite') };
};

export const databaseLocationOf = ({ databaseUrl, dataFolder }: Settings): DatabaseLocation =>
  databaseUrl === undefined ? sqliteIn(dataFolder) : { url: databaseUrl };
