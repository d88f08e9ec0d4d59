import { Alert, Typography } from '@mui/material';
import { countOf, type Day, daysBetween, FRESH_DAYS } from '@sfr/domain';
import type { ReactNode } from 'react';

import { useFormats, useToday } from '../../../hooks';

interface Props {
  day: Day;
  portfolioAsOf: Day;
  /** Offered when today's balances are old. */
  action: ReactNode;
}

/** Says which books the figures come from, loudly when they are not that day's. */
export const PortfolioAge = ({ day, portfolioAsOf, action }: Props) => {
  const formats = useFormats();
  const today = useToday();
  const daysOld = daysBetween(portfolioAsOf, day);
  const source = `Balances from the books of ${formats.day(portfolioAsOf)}, with days counted to ${formats.day(day)}.`;

  if (daysOld < 0) return <Alert severity="warning">No portfolio that early is kept. {source}</Alert>;
  if (daysOld > FRESH_DAYS) {
    return (
      <Alert severity="warning" action={day === today && action}>
        {source} They miss {countOf(daysOld, 'day')} of invoices and payments.
      </Alert>
    );
  }
  return (
    <Typography variant="body2" color="textSecondary">
      {source}
    </Typography>
  );
};
