import { Chip, type ChipProps, TableCell, TableRow, Typography } from '@mui/material';
import type { ListedVisit } from '@sfr/contract';
import { distanceText, FAR_FROM_CUSTOMER_METRES, type VisitResult } from '@sfr/domain';
import type { ReactNode } from 'react';

import { useFormats } from '../../../hooks';

export const RESULT_LOOKS: Record<VisitResult, { label: string; color: ChipProps['color'] }> = {
  ordered: { label: 'Ordered', color: 'success' },
  no_sale: { label: 'No sale', color: 'warning' },
  missed: { label: 'Missed', color: 'error' },
  not_synced: { label: 'Not synced', color: 'default' },
};

const Detail = ({ children, color = 'textSecondary' }: { children: ReactNode; color?: string }) => (
  <Typography variant="caption" component="div" color={color}>
    {children}
  </Typography>
);

export const VisitRow = ({ visit }: { visit: ListedVisit }) => {
  const formats = useFormats();
  const { distance } = visit;

  return (
    <TableRow sx={{ verticalAlign: 'top', overflowWrap: 'anywhere' }}>
      <TableCell>
        {formats.day(visit.date)}
        {visit.visitedAt !== null && <Detail>{formats.time(visit.visitedAt)}</Detail>}
      </TableCell>
      <TableCell>
        {visit.customerName}
        <Detail>{[visit.customerCode, visit.area].filter(Boolean).join(' · ')}</Detail>
      </TableCell>
      <TableCell>
        {visit.sellerName}
        {!visit.planned && <Detail>Off route</Detail>}
      </TableCell>
      <TableCell>
        <Chip variant="outlined" {...RESULT_LOOKS[visit.result]} />
        {visit.result === 'no_sale' && !visit.made && <Detail>Not visited</Detail>}
      </TableCell>
      <TableCell>
        {visit.reasonLabel}
        {visit.note !== null && (
          <Typography variant="body2" color="textSecondary" sx={{ whiteSpace: 'pre-wrap' }}>
            {visit.note}
          </Typography>
        )}
        {visit.followUpOn !== null && <Detail color="info">{`Follow-up on ${formats.day(visit.followUpOn)}`}</Detail>}
      </TableCell>
      <TableCell align="right">
        {distance === null ? '–' : distanceText(distance, formats)}
        {distance !== null && distance > FAR_FROM_CUSTOMER_METRES && <Detail color="error">Far away</Detail>}
      </TableCell>
    </TableRow>
  );
};
