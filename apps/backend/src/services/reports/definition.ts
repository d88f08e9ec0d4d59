import type { OfficeCompany, ReportQuery, ReportSummary } from '@sfr/contract';
import type { ReportTable } from '@sfr/domain';

import type { Backend } from '../../backend';

/** `by` is one of the report's groupings, and `from` is never after `to`. A day that is left out sets no limit. */
export interface ReportRequest<Grouping extends string = string> extends ReportQuery {
  by: Grouping;
}

export interface ReportResult {
  /** For programs. Each row has a `key` and a `label`. */
  rows: object[];
  totals: object;
  /** The same figures for people. */
  table: ReportTable;
}

/** All that the command, the office API, the desk and the report files need to know about a report. */
export interface ReportDefinition<Grouping extends string = string> extends Omit<ReportSummary, 'groupings'> {
  /** The first is the default. */
  groupings: readonly [Grouping, ...Grouping[]];
  run(backend: Backend, company: OfficeCompany, request: ReportRequest<Grouping>): Promise<ReportResult>;
}
