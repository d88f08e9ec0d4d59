import type {
  AccountChoice,
  ImportKind,
  ImportSettings,
  JobProgress,
  OfficeCompany,
  PortfolioImportSummary,
} from '@sfr/contract';
import type { Day, Instant } from '@sfr/domain';
import type { ProblemList, Table } from '@sfr/exchange';
import type { Message } from '@sfr/messages';

import type { Sql } from '../../db/database';

import type { ChangeList } from './planning/ChangeList';

export interface ImportOptions extends ImportSettings {
  /** Who imports, and from what, for the log. A text is a file's name. */
  by: string;
  source: string | Message;
  dryRun?: boolean;
  accounts?: AccountChoice[];
  /** One record corrected by hand: the rest of its list stays, and it wins over a seller's unexported edit. */
  isCorrection?: boolean;
  onProgress?: (progress: JobProgress) => void;
}

/** What a kind's planner reads from and reports to. */
export interface Planning {
  sql: Sql;
  company: OfficeCompany;
  today: Day;
  now: Instant;
  options: ImportOptions;
  problems: ProblemList;
  changes: ChangeList;
  notices: Message[];
  doubts: Message[];
}

export interface Plan {
  /** Runs in the transaction that the plan was made in, and only when there is no problem. */
  write: (writeNumber: number) => Promise<void>;
  portfolio?: PortfolioImportSummary;
  priceLists?: string[];
}

/** Compares a table with what is stored, without writing. */
export type Planner<Kind extends ImportKind> = (planning: Planning, table: Table<Kind>) => Promise<Plan>;
