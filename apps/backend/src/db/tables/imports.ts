import type { AccountChoice, ImportKind } from '@sfr/contract';
import type { Instant } from '@sfr/domain';

import type { Flag } from '../columns';

export interface ImportTables {
  imports: {
    companyId: string;
    writeNumber: number;
    kind: ImportKind;
    /** The file's name, or how else the rows came. */
    source: string;
    /** The message that `source` words, where it is not a file's name. */
    sourceCode: string | null;
    /** JSON: why nothing was imported. */
    refusal: string | null;
    importedBy: string;
    importedAt: Instant;
    rows: number;
    added: number;
    changed: number;
    removed: number;
    forced: Flag;
    undoneAt: Instant | null;
  };

  /** The headings that a user chose, for the next file with the same ones. `choices` is JSON: [column, heading][]. */
  importMappings: { companyId: string; kind: ImportKind; fingerprint: string; signature: string; choices: string };

  /** What to do with an account of the portfolio that names no single customer. */
  portfolioAccounts: {
    companyId: string;
    accountKey: string;
    action: AccountChoice['action'];
    /** A code rather than an id, so that it follows a merge through the customer's aliases. */
    customerCode: string | null;
  };
}
