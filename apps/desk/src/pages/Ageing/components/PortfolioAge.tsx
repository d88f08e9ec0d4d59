import { Alert, Typography } from '@mui/material';
import { type Day, daysBetween, FRESH_DAYS } from '@sfr/domain';
import type { ReactNode } from 'react';

import { useToday, useT } from '../../../hooks';
import { ageingPageWords } from '../words';

interface Props {
  day: Day;
  portfolioAsOf: Day;
  /** Offered when today's balances are old. */
  action: ReactNode;
}

/** Says which books the figures come from, loudly when they are not that day's. */
export const PortfolioAge = ({ day, portfolioAsOf, action }: Props) => {
  const t = useT();
  const today = useToday();
  const daysOld = daysBetween(portfolioAsOf, day);
  const source = t(ageingPageWords.source, { asOf: portfolioAsOf, day });

  if (daysOld > FRESH_DAYS) {
    return (
      <Alert severity="warning" action={day === today && action}>
        {source} {t(ageingPageWords.missing, { count: daysOld })}
      </Alert>
    );
  }
  return (
    <Typography variant="body2" color="textSecondary">
      {source}
    </Typography>
  );
};
