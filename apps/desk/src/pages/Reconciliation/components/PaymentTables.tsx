import type { PaymentReconciliation } from '@sfr/contract';
import type { DayRange } from '@sfr/domain';
import { exportStandingWords, reconciliationWords, reportWords, groupingWords } from '@sfr/messages';

import { Section } from '../../../components';
import { useT } from '../../../hooks';
import { reconcileWords } from '../words';

import { type FiguresRow, FiguresTable } from './FiguresTable';

export const PaymentTables = ({
  reconciliation,
  period,
}: {
  reconciliation: PaymentReconciliation;
  period: DayRange;
}) => {
  const t = useT();
  const { received, standings, batches, unshown } = reconciliation;
  const figures = [t(reconciliationWords.payments), t(reportWords.amount)];
  const rowOf = (label: string, filters: Record<string, string>, { payments, total }: typeof received): FiguresRow => ({
    label,
    to: `/collections?${new URLSearchParams({ view: 'payments', ...period, ...filters })}`,
    count: payments,
    amounts: [total],
  });

  return (
    <>
      <Section flush title={t(reconcileWords.payments)} hint={t(reconcileWords.paymentsHint)}>
        <FiguresTable
          headings={[t(groupingWords.state), ...figures]}
          rows={standings.map((row) => rowOf(t(exportStandingWords[row.standing]), { standing: row.standing }, row))}
          sum={rowOf(t(reconcileWords.received), {}, received)}
        />
      </Section>
      <Section flush title={t(reconcileWords.unshown)} hint={t(reconcileWords.unshownHint)}>
        <FiguresTable
          headings={[t(groupingWords.state), ...figures]}
          rows={[rowOf(t(reconcileWords.notShown), { standing: 'unshown' }, unshown)]}
        />
      </Section>
      {batches.length > 0 && (
        <Section flush title={t(reconcileWords.byBatch)} hint={t(reconcileWords.byBatchHint, { kind: 'payments' })}>
          <FiguresTable
            headings={[t(groupingWords.batch), ...figures]}
            rows={batches.map(({ batch, ...totals }) => ({
              ...rowOf(t(reconciliationWords.batch, { batch }), {}, totals),
              to: `/batches?kind=payments&batch=${batch}`,
            }))}
          />
        </Section>
      )}
    </>
  );
};
