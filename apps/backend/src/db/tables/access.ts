import type { Role } from '@sfr/contract';
import type { Instant } from '@sfr/domain';

import type { Flag } from '../columns';

export type AccountKind = 'seller' | 'user';

export interface AccessTables {
  /** Somebody who can sign in: a seller on a phone, or a user of the desk. */
  accounts: {
    id: string;
    kind: AccountKind;
    /** A seller's access code in its plain form, or a user's email in lower case. */
    login: string;
    passwordHash: string | null;
    oneTimeCodeHash: string | null;
    oneTimeCodeExpiresAt: Instant | null;
    /** The desk user who issued the code, and so knows it. */
    oneTimeCodeIssuedBy: string | null;
    createdAt: Instant;
  };

  companyUsers: { companyId: string; userId: string; role: Role };

  sessions: {
    tokenHash: string;
    accountId: string;
    /** It began with a one-time code, so it may choose a password without knowing the last one. */
    mustSetPassword: Flag;
    /** The desk user who issued that code, until a password is chosen. */
    codeIssuedBy: string | null;
    expiresAt: Instant;
  };

  apiKeys: {
    companyId: string;
    id: string;
    name: string;
    keyHash: string;
    /** The key's first characters, by which people tell keys apart. */
    prefix: string;
    /** Separated by spaces. */
    scopes: string;
    /** By a restore that could not tell whether it had been revoked. */
    switchedOff: Flag;
    createdAt: Instant;
    createdBy: string;
  };

  /** What each of a seller's phones last said of itself. */
  phones: {
    companyId: string;
    sellerCode: string;
    installId: string;
    appVersion: string;
    system: string;
    /** Counts by name, as JSON. */
    unsent: string;
    /** The latest, newest first, as JSON. */
    errors: string;
    seenAt: Instant;
    /** The earlier of `seenAt` and the phone's own clock then: a moment that has surely come. */
    sureAt: Instant | null;
  };

  /** What a list in a download held, so that the next can send only what has changed. Losing it loses nothing. */
  rowPrints: {
    companyId: string;
    list: string;
    version: string;
    /** Null once a second seller has been sent it. */
    sellerCode: string | null;
    usedAt: Instant;
    /** One for each row, separated by commas. */
    prints: string;
  };

  signInAttempts: { key: string; points: number; expiresAt: Instant };

  /** One row at most. */
  lastBackup: { madeAt: Instant };

  jobs: {
    companyId: string;
    id: string;
    /** The job as JSON, as the jobs endpoint answers it. */
    status: string;
    /** The process that runs it renews this; when it stops doing so, the job has died with it. */
    updatedAt: Instant;
  };
}
