import { type Formats, type ReportTable, showReportCell } from '@sfr/domain';

/** Each total with its column's heading. */
export const totalsOf = ({ columns, totals }: ReportTable, formats: Formats) =>
  columns.flatMap(({ heading, kind }, index) => {
    const total = totals?.[index];
    return typeof total === 'number' ? [[heading, showReportCell(total, kind, formats)] as const] : [];
  });
