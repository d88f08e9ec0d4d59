import { Alert, Link, Stack, Typography } from '@mui/material';
import type { AnswerOf, batchesApi } from '@sfr/contract';
import { countOf } from '@sfr/domain';
import { Link as RouterLink } from 'react-router';

import { Section } from '../../../components';
import { useFormats } from '../../../hooks';
import { ControlTotalStats } from '../../Batches/components/ControlTotalStats';

import { CheckList } from './CheckList';

interface Props {
  check: AnswerOf<typeof batchesApi.check>;
  documentPrefix: string;
}

export const CheckResult = ({ check, documentPrefix }: Props) => {
  const { ready, blocked, held, customers, items, itemsLeftOut, roundingDifference } = check;
  const formats = useFormats();
  const isEmpty = ready.orders === 0 && blocked.length === 0;

  return (
    <>
      {!isEmpty && <ControlTotalStats totals={ready} />}
      <Section title="Check before export" hint="What the accounting system would refuse or show differently.">
        <Stack spacing={1.5}>
          {isEmpty && <Typography>Nothing is waiting here. Orders appear when sellers upload them.</Typography>}
          {!isEmpty && items.length === 0 && <Alert severity="success">The check found nothing.</Alert>}
          {blocked.length > 0 && (
            <Typography color="error">
              <strong>{countOf(blocked.length, 'order')} will wait</strong> until the blocked items are fixed. The
              totals above leave {blocked.length === 1 ? 'it' : 'them'} out.
            </Typography>
          )}
          {items.length > 0 && <CheckList items={items} documentPrefix={documentPrefix} />}
          {itemsLeftOut > 0 && (
            <Typography variant="body2">{countOf(itemsLeftOut, 'more item')} will show as these are fixed.</Typography>
          )}
          {roundingDifference !== 0 && (
            <Typography variant="body2">
              After its own rounding, the accounting system will show {formats.money(Math.abs(roundingDifference))}{' '}
              {roundingDifference > 0 ? 'more' : 'less'} than this total.
            </Typography>
          )}
          {ready.orders > 0 && customers > 0 && (
            <Typography variant="body2">
              A file with {countOf(customers, 'new or edited customer')} goes with the batch. Import it first.
            </Typography>
          )}
          {held > 0 && (
            <Typography variant="body2">
              Not included:{' '}
              <Link component={RouterLink} to="/orders?state=held">
                {countOf(held, 'held order')}
              </Link>
              .
            </Typography>
          )}
        </Stack>
      </Section>
    </>
  );
};
