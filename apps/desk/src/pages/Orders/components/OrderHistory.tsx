import { Box, Link, Typography } from '@mui/material';
import type { OrderEvent } from '@sfr/contract';
import { Link as RouterLink } from 'react-router';

import { useFormats, useT } from '../../../hooks';
import { ordersWords, eventWords } from '../words';

export const OrderHistory = ({ events }: { events: readonly OrderEvent[] }) => {
  const t = useT();
  const formats = useFormats();
  return (
    <Box component="section" aria-label={t(ordersWords.history)}>
      <Typography variant="h3">{t(ordersWords.history)}</Typography>
      {events.map(({ action, at, by, why, batch }, index) => (
        <Box key={index} sx={{ display: 'flex', gap: 2, mt: 0.75 }}>
          <Typography variant="body2" color="textSecondary" sx={{ flex: '0 0 200px' }}>
            {formats.moment(at)}
          </Typography>
          <Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>
            {batch === null ? (
              t(eventWords[action], { by, batch: '' })
            ) : (
              <Link component={RouterLink} to={`/batches?batch=${batch}`}>
                {t(eventWords[action], { by, batch })}
              </Link>
            )}
            {why && `: ${t(why)}`}
          </Typography>
        </Box>
      ))}
    </Box>
  );
};
