import { Chip, type ChipProps, TableCell, TableRow, Typography } from '@mui/material';
import type { ListedVisit } from '@sfr/contract';
import { distanceText, FAR_FROM_CUSTOMER_METRES, reasonText, type VisitResult } from '@sfr/domain';
import type { ReactNode } from 'react';

import { useFormats, useT } from '../../../hooks';
import { analysisWords, resultWords } from '../words';

const RESULT_COLORS: Record<VisitResult, ChipProps['color']> = {
  ordered: 'success',
  no_sale: 'warning',
  collected: 'info',
  missed: 'error',
  not_synced: 'default',
};

const Detail = ({ children, color = 'textSecondary' }: { children: ReactNode; color?: string }) => (
  <Typography variant="caption" component="div" color={color}>
    {children}
  </Typography>
);

export const VisitRow = ({ visit }: { visit: ListedVisit }) => {
  const t = useT();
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
        {!visit.planned && <Detail>{t(analysisWords.offRoute)}</Detail>}
      </TableCell>
      <TableCell>
        <Chip variant="outlined" label={t(resultWords[visit.result])} color={RESULT_COLORS[visit.result]} />
        {visit.result === 'no_sale' && !visit.made && <Detail>{t(analysisWords.notVisited)}</Detail>}
      </TableCell>
      <TableCell>
        {reasonText(visit)}
        {visit.note !== null && (
          <Typography variant="body2" color="textSecondary" sx={{ whiteSpace: 'pre-wrap' }}>
            {visit.note}
          </Typography>
        )}
        {visit.followUpOn !== null && (
          <Detail color="info">{t(analysisWords.followUpOn, { day: visit.followUpOn })}</Detail>
        )}
      </TableCell>
      <TableCell align="right">
        {distance === null ? '–' : distanceText(distance, formats)}
        {distance !== null && distance > FAR_FROM_CUSTOMER_METRES && (
          <Detail color="error">{t(analysisWords.farAway)}</Detail>
        )}
      </TableCell>
    </TableRow>
  );
};
