import { Link, Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import type { Amount } from '@sfr/domain';
import { Link as RouterLink } from 'react-router';

import { useFormats } from '../../../hooks';

export interface FiguresRow {
  label: string;
  /** Where its orders or payments are listed. */
  to: string;
  count: number;
  /** Null leaves a cell empty. */
  amounts: (Amount | null)[];
}

interface Props {
  /** Of the label, the count and each amount. */
  headings: readonly string[];
  rows: readonly FiguresRow[];
  /** What the rows add up to. */
  sum?: FiguresRow;
}

const SUM_STYLE = { bgcolor: 'background.default', '& td, & th': { fontWeight: 700, borderBottom: 0 } };

export const FiguresTable = ({ headings, rows, sum }: Props) => {
  const formats = useFormats();
  const rowOf = ({ label, to, count, amounts }: FiguresRow, sx?: object) => (
    <TableRow key={label} hover sx={sx}>
      <TableCell component="th" scope="row">
        <Link component={RouterLink} to={to}>
          {label}
        </Link>
      </TableCell>
      <TableCell align="right">{formats.number(count)}</TableCell>
      {amounts.map((amount, index) => (
        <TableCell key={index} align="right">
          {amount !== null && formats.money(amount)}
        </TableCell>
      ))}
    </TableRow>
  );

  return (
    <TableContainer>
      <Table size="small" sx={{ tableLayout: 'fixed', minWidth: 720, '& td, & th': { py: 1.25 } }}>
        <TableHead>
          <TableRow>
            {headings.map((heading, index) => (
              <TableCell
                key={index}
                align={index === 0 ? 'left' : 'right'}
                sx={index === 0 ? { width: '30%' } : undefined}
              >
                {heading}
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
