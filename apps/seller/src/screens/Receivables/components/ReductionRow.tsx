import { type Reduction, subtractAmounts } from '@sfr/domain';

import { Badge } from '../../../components';
import { useFormats } from '../../../hooks';

import { LedgerRow } from './LedgerRow';
import { Swatch } from './Swatch';

/** Accounting does not say why a debt shrank, so the row does not call it a payment. */
export const ReductionRow = ({ reduction }: { reduction: Reduction }) => {
  const { day, money } = useFormats();
  const { number, dueDate, previousBalance, balance, noticedOn } = reduction;
  const isGone = balance === 0;
  const change = isGone ? `Was ${money(previousBalance)}` : `From ${money(previousBalance)} to ${money(balance)}`;

  return (
    <LedgerRow
      testID="reduction"
      lead={<Swatch band="credits" />}
      number={number}
      amount={money(subtractAmounts(balance, previousBalance))}
      amountTone="success"
      when={`Seen ${day(noticedOn)}`}
      status={
        <Badge
          tone="success"
          icon={isGone ? 'check-bold' : 'arrow-down'}
          label={isGone ? 'No longer listed' : 'Reduced'}
        />
      }
      story={dueDate === null ? change : `${change} · due ${day(dueDate)}`}
    />
  );
};
