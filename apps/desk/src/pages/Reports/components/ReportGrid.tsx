import type { GridColDef } from '@mui/x-data-grid';
import { isFigure, type ReportCell, type ReportTable, showReportCell } from '@sfr/domain';
import { useMemo } from 'react';

import { DataTable, widthOfText } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { totalsOf } from '../totalsOf';
import { reportsPageWords } from '../words';

interface Row {
  id: number;
  cells: ReportCell[];
}

const LONGEST_UNCUT = 18;
const ROWS_MEASURED = 50;

/** Capitals are a third wider, and codes are all capitals. */
const lengthOf = (text: string) => text.length + (text.match(/\p{Lu}/gu)?.length ?? 0) / 3;

/** Each column is at least as wide as its texts, so that a wide report still fits. Names take the room that is left. */
const sizeFor = (texts: string[]): Partial<GridColDef<Row>> => {
  const longest = Math.max(...texts.map(lengthOf));
  return { minWidth: widthOfText(Math.min(longest, LONGEST_UNCUT)), flex: longest };
};

export const ReportGrid = ({ table, loading }: { table: ReportTable; loading: boolean }) => {
  const t = useT();
  const formats = useFormats();
  const rows = useMemo(() => table.rows.map((cells, id) => ({ id, cells })), [table]);
  const columns = useMemo(() => {
    const measured = table.rows.slice(0, ROWS_MEASURED);
    return table.columns.map((column, index): GridColDef<Row> => {
      const show = (cell: ReportCell | undefined) => showReportCell(cell ?? null, column.kind, formats) || '–';
      return {
        field: String(index),
        headerName: column.heading,
        type: isFigure(column) ? 'number' : 'string',
        valueGetter: (_value, row) => row.cells[index],
        valueFormatter: show,
        ...sizeFor([column.heading, ...measured.map((cells) => show(cells[index]))]),
      };
    });
  }, [table, formats]);

  return (
    <DataTable
      key={table.title}
      label={table.title}
      columns={columns}
      rows={rows}
      idOf={(row) => row.id}
      loading={loading}
      totals={totalsOf(table, formats)}
      empty={t(reportsPageWords.empty)}
    />
  );
};
