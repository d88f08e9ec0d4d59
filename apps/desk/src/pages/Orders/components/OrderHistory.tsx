import { Box, Link, Typography } from '@mui/material';
import type { OrderEvent } from '@sfr/contract';
import { Link as RouterLink } from 'react-router';

import { useFormats } from '../../../hooks';

const HAPPENINGS: Record<OrderEvent['action'], string> = {
  receive: 'Received',
  hold: 'Held',
  release: 'Released',
  cancel: 'Cancelled',
  billed: 'Marked as billed',
  withdraw: 'Withdrawn',
  export: 'Exported in',
  void: 'Voided from',
};

export const OrderHistory = ({ events }: { events: readonly OrderEvent[] }) => {
  const formats = useFormats();
  return (
    <Box component="section" aria-label="History">
      <Typography variant="h3">History</Typography>
      {events.map(({ action, at, by, reason, batch }, index) => (
        <Box key={index} sx={{ display: 'flex', gap: 2, mt: 0.75 }}>
          <Typography variant="body2" color="textSecondary" sx={{ flex: '0 0 160px' }}>
            {formats.moment(at)}
          </Typography>
          <Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>
            {HAPPENINGS[action]}{' '}
            {batch !== null && (
              <Link component={RouterLink} to={`/batches?batch=${batch}`}>
                batch {batch}
              </Link>
            )}{' '}
            {action === 'receive' ? 'from' : 'by'} {by}
            {reason !== null && `: ${reason}`}
          </Typography>
        </Box>
      ))}
    </Box>
  );
};
