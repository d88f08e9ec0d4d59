import { Alert, Button, Typography } from '@mui/material';
import type { ControlTotals, Reconciliation } from '@sfr/contract';
import { addDays, type DayRange, sumOf } from '@sfr/domain';
import { orderStateWords, billingStandingWords, reconciliationWords, reportWords, groupingWords } from '@sfr/messages';
import { Link } from 'react-router';

import { Section } from '../../../components';
import { useToday, useT } from '../../../hooks';
import { reconcileWords } from '../words';

import { type FiguresRow, FiguresTable } from './FiguresTable';

export const OrderTables = ({ reconciliation, period }: { reconciliation: Reconciliation; period: DayRange }) => {
  const t = useT();
  const tomorrow = addDays(useToday(), 1);
  const { received, states, batches, uninvoiced, billing, postdated } = reconciliation;
  const figures = [reportWords.orders, reportWords.net, reportWords.tax, reportWords.amount].map((word) => t(word));
  const rowOf = (label: string, filters: Record<string, string>, totals: ControlTotals): FiguresRow => ({
    label,
    to: `/orders?${new URLSearchParams({ ...period, ...filters })}`,
    count: totals.orders,
    amounts: [totals.subtotal, totals.tax, totals.total],
  });

  const stateRows = states.map(({ state, ...totals }) => ({
    state,
    ...rowOf(t(orderStateWords[state]), { state }, totals),
  }));
  const exported = stateRows.find((row) => row.state === 'exported');
  const batchRows = batches.map(({ batch, ...totals }) =>
    batch === null
      ? rowOf(t(billingStandingWords.marked), { billing: 'marked' }, totals)
      : { ...rowOf(t(reconciliationWords.batch, { batch }), {}, totals), to: `/batches?batch=${batch}` },
  );
  const billingRows = billing.map(({ standing, difference, ...totals }) => ({
    ...rowOf(t(billingStandingWords[standing]), { billing: standing }, totals),
    amounts: [totals.total, standing === 'short' ? difference : null],
  }));
  const billingSum = [sumOf(billing, ({ total }) => total), sumOf(billing, ({ difference }) => difference)];

  return (
    <>
      {postdated.orders > 0 && (
        <Alert
          severity="warning"
          action={
            <Button color="inherit" size="small" component={Link} to={`/orders?from=${tomorrow}`}>
              {t(reconcileWords.seeThem)}
            </Button>
          }
        >
          {t(reconcileWords.postdated, { count: postdated.orders, total: postdated.total })}
        </Alert>
      )}
      <Section flush title={t(reconcileWords.orders)} hint={t(reconcileWords.ordersHint)}>
        <FiguresTable
          headings={[t(groupingWords.state), ...figures]}
          rows={stateRows}
          sum={rowOf(t(reconcileWords.received), {}, received)}
        />
      </Section>
      <Section flush={uninvoiced !== null} title={t(reconcileWords.billing)} hint={t(reconcileWords.billingHint)}>
        {uninvoiced ? (
          <FiguresTable
            headings={[
              groupingWords.billing,
              reportWords.orders,
              reportWords.amount,
              reconciliationWords.difference,
            ].map((word) => t(word))}
            rows={billingRows}
            sum={exported && { ...exported, amounts: billingSum }}
          />
        ) : (
          <Typography variant="body2">{t(reconcileWords.noPortfolio)}</Typography>
        )}
      </Section>
      {batchRows.length > 0 && (
        <Section flush title={t(reconcileWords.byBatch)} hint={t(reconcileWords.byBatchHint, { kind: 'orders' })}>
          <FiguresTable headings={[t(groupingWords.batch), ...figures]} rows={batchRows} sum={exported} />
        </Section>
      )}
    </>
  );
};
