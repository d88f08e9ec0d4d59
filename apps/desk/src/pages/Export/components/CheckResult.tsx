import { Alert, Link, Stack, Typography } from '@mui/material';
import type { AnswerOf, batchesApi } from '@sfr/contract';
import type { BatchKind } from '@sfr/domain';
import { Link as RouterLink } from 'react-router';

import { Section } from '../../../components';
import { useT } from '../../../hooks';
import { ControlTotalStats } from '../../Batches/components/ControlTotalStats';
import { countWords } from '../../Batches/words';
import { exportWords } from '../words';

import { CheckList } from './CheckList';

const HELD = {
  orders: { to: '/orders?state=held', words: exportWords.heldOrders },
  payments: { to: '/collections?view=payments&show=held', words: exportWords.heldPayments },
};

export const CheckResult = ({ kind, check }: { kind: BatchKind; check: AnswerOf<typeof batchesApi.check> }) => {
  const t = useT();
  const { ready, blocked, held, customers, items, itemsLeftOut, roundingDifference, names } = check;
  const isEmpty = ready.orders === 0 && blocked.length === 0;
  const waiting = { count: blocked.length };

  return (
    <>
      {!isEmpty && <ControlTotalStats kind={kind} totals={ready} />}
      <Section title={t(exportWords.check)} hint={t(exportWords.checkHint)}>
        <Stack spacing={1.5}>
          {isEmpty && customers === 0 && <Typography>{t(exportWords.nothingWaits, { kind })}</Typography>}
          {!isEmpty && items.length === 0 && <Alert severity="success">{t(exportWords.nothingFound)}</Alert>}
          {blocked.length > 0 && (
            <Typography color="error">
              {t(exportWords.willWait, { ...waiting, what: t(countWords[kind], waiting) })}
            </Typography>
          )}
          {items.length > 0 && <CheckList items={items} naming={{ kind, names }} />}
          {itemsLeftOut > 0 && (
            <Typography variant="body2">{t(exportWords.moreItems, { count: itemsLeftOut })}</Typography>
          )}
          {roundingDifference !== 0 && (
            <Typography variant="body2">
              {t(roundingDifference > 0 ? exportWords.showsMore : exportWords.showsLess, {
                amount: Math.abs(roundingDifference),
              })}
            </Typography>
          )}
          {customers > 0 && (
            <Typography variant="body2">{t(exportWords.customersFile, { count: customers })}</Typography>
          )}
          {held > 0 && (
            <Typography variant="body2">
              {t(exportWords.notIncluded)}{' '}
              <Link component={RouterLink} to={HELD[kind].to}>
                {t(HELD[kind].words, { count: held })}
              </Link>
              .
            </Typography>
          )}
        </Stack>
      </Section>
    </>
  );
};
