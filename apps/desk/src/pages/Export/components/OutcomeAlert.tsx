import { Alert, AlertTitle, Button } from '@mui/material';
import type { ExportOutcome } from '@sfr/contract';
import { countOf } from '@sfr/domain';
import { Link } from 'react-router';

import { useFormats } from '../../../hooks';

export const OutcomeAlert = ({ outcome: { batch, blocked, resumed } }: { outcome: ExportOutcome }) => {
  const formats = useFormats();
  const leftWaiting = blocked.length > 0 && `Left waiting: ${countOf(blocked.length, 'blocked order')}.`;
  if (!batch) return <Alert severity="info">No batch was made, since no order was ready any more. {leftWaiting}</Alert>;

  return (
    <Alert
      severity={leftWaiting ? 'warning' : 'success'}
      action={
        <Button
          color="inherit"
          size="small"
          component={Link}
          to={`/batches?batch=${batch.number}`}
          sx={{ whiteSpace: 'nowrap' }}
        >
          Open the batch
        </Button>
      }
    >
      <AlertTitle>
        Batch {batch.number} {resumed ? 'came first, as it was made' : 'is exported'}
      </AlertTitle>
      {countOf(batch.orders, 'order')}: net {formats.money(batch.subtotal)}, tax {formats.money(batch.tax)}, total{' '}
      {formats.money(batch.total)}. Compare these with your accounting system after the import. {leftWaiting}
    </Alert>
  );
};
