import { Box, Typography } from '@mui/material';
import { DataGrid, type GridColDef, type GridValidRowModel } from '@mui/x-data-grid';
import { type ReactNode, useMemo } from 'react';

import { type Paging, useT } from '../hooks';

import { fitColumn } from './fitColumn';
import { kitWords } from './words';

const PAGE_SIZES = [25, 50, 100];

const fitRow = () => 'auto' as const;

const WRAPPING = {
  '& .MuiDataGrid-cell': { minHeight: 44, py: 0.25, alignContent: 'center' },
  '& .MuiDataGrid-columnHeaderTitle': { whiteSpace: 'normal', lineHeight: 1.25 },
  '& .MuiDataGrid-columnHeader--alignRight': { textAlign: 'right' },
};

interface Props<Row extends GridValidRowModel> {
  label: string;
  columns: readonly GridColDef<Row>[];
  rows: readonly Row[];
  idOf: (row: Row) => string | number;
  /** What an empty table says, and what to do next. */
  empty: ReactNode;
  loading?: boolean;
  /** Search, filters and buttons above the rows. */
  toolbar?: ReactNode;
  /** Labels and figures under the rows. */
  totals?: readonly (readonly [label: string, value: ReactNode])[];
  onOpen?: (row: Row) => void;
  /** For rows that the server pages and sorts. */
  server?: { count: number; paging: Paging; onPaging: (paging: Paging) => void };
}

export const DataTable = <Row extends GridValidRowModel>(props: Props<Row>) => {
  const t = useT();
  const { label, columns, rows, idOf, empty, loading = false, toolbar, totals, onOpen, server } = props;
  const fitted = useMemo(() => columns.map((column) => fitColumn(column, rows)), [columns, rows]);
  const paging = server
    ? ({
        paginationMode: 'server',
        rowCount: server.count,
        paginationModel: server.paging,
        onPaginationModelChange: server.onPaging,
        disableColumnSorting: true,
      } as const)
    : { initialState: { pagination: { paginationModel: { pageSize: 50 } } } };

  return (
    <Box>
      {toolbar && <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1.5, p: 2 }}>{toolbar}</Box>}
      {rows.length === 0 ? (
        <Typography component="div" color="textSecondary" sx={{ p: 4, textAlign: 'center' }}>
          {loading ? t(kitWords.loadingRows) : empty}
        </Typography>
      ) : (
        <Box sx={{ display: 'flex', flexDirection: 'column' }}>
          <DataGrid
            aria-label={label}
            columns={fitted}
            rows={rows}
            getRowId={idOf}
            loading={loading}
            {...paging}
            pageSizeOptions={PAGE_SIZES}
            hideFooter={(server?.count ?? rows.length) <= Math.min(...PAGE_SIZES)}
            getRowHeight={fitRow}
            columnHeaderHeight={44}
            disableColumnMenu
            disableRowSelectionOnClick
            disableVirtualization
            onRowClick={({ row }) => onOpen?.(row)}
            onCellKeyDown={({ row }, event) => {
              if (event.key === 'Enter' && event.target === event.currentTarget) onOpen?.(row);
            }}
            slotProps={{ loadingOverlay: { variant: 'linear-progress', 'aria-hidden': true } }}
            sx={{
              ...WRAPPING,
              borderWidth: '1px 0 0',
              borderRadius: 0,
              '& .MuiDataGrid-row': { cursor: onOpen && 'pointer' },
            }}
          />
        </Box>
      )}
      {totals && rows.length > 0 && (
        <Box
          role="group"
          aria-label={t(kitWords.totals)}
          sx={{
            display: 'flex',
            flexWrap: 'wrap',
            justifyContent: 'end',
            gap: 3,
            p: 2,
            borderTop: 1,
            borderColor: 'divider',
          }}
        >
          {totals.map(([name, value]) => (
            <Typography key={name} variant="body2">
              {name} <strong>{value}</strong>
            </Typography>
          ))}
        </Box>
      )}
    </Box>
  );
};
