import { Link, Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { ControlTotals } from '@sfr/contract';
import { Link as RouterLink } from 'react-router';

import { useFormats } from '../../../hooks';

export interface FiguresRow {
  label: string;
  /** Where its orders are listed. */
  to: string;
  totals: ControlTotals;
}

interface Props {
  heading: string;
  rows: readonly FiguresRow[];
  /** What the rows add up to. */
  sum?: FiguresRow;
}

const SUM_STYLE = { bgcolor: 'background.default', '& td, & th': { fontWeight: 700, borderBottom: 0 } };

export const FiguresTable = ({ heading, rows, sum }: Props) => {
  const formats = useFormats();
  const rowOf = ({ label, to, totals }: FiguresRow, sx?: object) => (
    <TableRow key={label} hover sx={sx}>
      <TableCell component="th" scope="row">
        <Link component={RouterLink} to={to}>
          {label}
        </Link>
      </TableCell>
      <TableCell align="right">{formats.number(totals.orders)}</TableCell>
      <TableCell align="right">{formats.money(totals.subtotal)}</TableCell>
      <TableCell align="right">{formats.money(totals.tax)}</TableCell>
      <TableCell align="right">{formats.money(totals.total)}</TableCell>
    </TableRow>
  );

  return (
    <TableContainer>
      <Table size="small" sx={{ tableLayout: 'fixed', minWidth: 640, '& td, & th': { py: 1.25 } }}>
        <TableHead>
          <TableRow>
            <TableCell>{heading}</TableCell>
            {['Orders', 'Net', 'Tax', 'Amount'].map((figure) => (
              <TableCell key={figure} align="right">
                {figure}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => rowOf(row))}
          {sum && rowOf(sum, SUM_STYLE)}
        </TableBody>
      </Table>
    </TableContainer>
  );
};
