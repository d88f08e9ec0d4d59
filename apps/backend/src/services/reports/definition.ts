import type { OfficeCompany, ReportQuery, ReportSummary } from '@sfr/contract';
import { type ReportTable, type ReportGrouping, type Day } from '@sfr/domain';
import { type Translator, type Wording } from '@sfr/messages';

import type { Backend } from '../../backend';

/** `by` is one of the report's groupings, and `from` is never after `to`. A day that is left out sets no limit. */
export interface ReportRequest<Grouping extends ReportGrouping = ReportGrouping> extends ReportQuery {
  by: Grouping;
  /** Words the table for whoever asked. */
  t: Translator;
}

export interface ReportResult {
  /** For programs. Each row has a `key` and a `label`. */
  rows: object[];
  totals: object;
  /** The same figures for people. */
  table: ReportTable;
  /** For the name of its file, where they are not just the days that were asked for. */
  days?: Day[];
}

/** All that the command, the office API, the desk and the report files need to know about a report. */
export interface ReportDefinition<Grouping extends ReportGrouping = ReportGrouping> extends Pick<
  ReportSummary,
  'name' | 'period' | 'takesSeller'
> {
  title: Wording;
  description: Wording;
  /** The first is the default. */
  groupings: readonly [Grouping, ...Grouping[]];
  run(backend: Backend, company: OfficeCompany, request: ReportRequest<Grouping>): Promise<ReportResult>;
}
