import { type Reduction, subtractAmounts } from '@sfr/domain';

import { Badge } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { receivableWords } from '../words';

import { LedgerRow } from './LedgerRow';
import { Swatch } from './Swatch';

/** Accounting does not say why a debt shrank, so the row does not call it a payment. */
export const ReductionRow = ({ reduction }: { reduction: Reduction }) => {
  const t = useT();
  const { money } = useFormats();
  const { number, dueDate, previousBalance, balance, noticedOn } = reduction;
  const isGone = balance === 0;
  const change = isGone
    ? t(receivableWords.was, { before: previousBalance })
    : t(receivableWords.fellTo, { before: previousBalance, after: balance });

  return (
    <LedgerRow
      testID="reduction"
      lead={<Swatch band="credits" />}
      number={number}
      amount={money(subtractAmounts(balance, previousBalance))}
      amountTone="success"
      when={t(receivableWords.seenOn, { day: noticedOn })}
      status={
        <Badge
          tone="success"
          icon={isGone ? 'check-bold' : 'arrow-down'}
          label={isGone ? receivableWords.noLongerListed : receivableWords.fell}
        />
      }
      story={dueDate === null ? change : `${change} · ${t(receivableWords.wasDue, { day: dueDate })}`}
    />
  );
};
