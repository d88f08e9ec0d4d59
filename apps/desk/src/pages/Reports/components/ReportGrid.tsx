import type { GridColDef } from '@mui/x-data-grid';
import { isFigure, type ReportCell, type ReportColumn, type ReportTable, showReportCell } from '@sfr/domain';
import { useMemo } from 'react';

import { DataTable } from '../../../components';
import { useFormats } from '../../../hooks';

interface Row {
  id: number;
  cells: ReportCell[];
}

const sizeOf = ({ heading, kind }: ReportColumn): Partial<GridColDef<Row>> => {
  if (kind !== 'text') return { flex: 1, minWidth: kind === 'amount' ? 120 : 100 };
  return heading === 'Code' ? { width: 100 } : { flex: 2.5, minWidth: 170 };
};

export const ReportGrid = ({ table, loading }: { table: ReportTable; loading: boolean }) => {
  const formats = useFormats();
  const rows = useMemo(() => table.rows.map((cells, id) => ({ id, cells })), [table]);
  const columns = useMemo(
    () =>
      table.columns.map((column, index): GridColDef<Row> => ({
        field: String(index),
        headerName: column.heading,
        type: isFigure(column) ? 'number' : 'string',
        valueGetter: (_value, row) => row.cells[index],
        valueFormatter: (cell: ReportCell) => showReportCell(cell ?? null, column.kind, formats) || '–',
        ...sizeOf(column),
      })),
    [table, formats],
  );

  const totals = table.columns.flatMap(({ heading, kind }, index) => {
    const total = table.totals?.[index];
    return typeof total === 'number' ? [[heading, showReportCell(total, kind, formats)] as const] : [];
  });

  return (
    <DataTable
      key={table.title}
      label={table.title}
      columns={columns}
      rows={rows}
      idOf={(row) => row.id}
      loading={loading}
      totals={totals}
      empty="There is nothing to report for these days. Try others."
    />
  );
};
