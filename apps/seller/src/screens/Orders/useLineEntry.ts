import { discountProblem, type LineTerms, qtyProblem } from '@sfr/domain';
import { useState } from 'react';

import { entryOf, type Key, pressKey, valueOf } from '../../components';

export type LineField = 'qty' | 'discountPct';

/** A line's quantity and discount while they are typed on the keypad. */
export const useLineEntry = (initial: Pick<LineTerms, LineField>, maxDiscountPct: number, caseQty: number | null) => {
  const [field, setField] = useState<LineField>('qty');
  const [entries, setEntries] = useState({ qty: entryOf(initial.qty), discountPct: entryOf(initial.discountPct) });
  const qty = valueOf(entries.qty, caseQty);
  const discountPct = valueOf(entries.discountPct);

  const select = (next: LineField) => {
    setField(next);
    setEntries((current) => ({ ...current, [next]: { ...current[next], selected: true } }));
  };

  return {
    field,
    entries,
    values: { qty, discountPct },
    problems: { qty: qtyProblem(qty), discountPct: discountProblem(discountPct, maxDiscountPct) },
    select,
    press: (key: Key) => setEntries((current) => ({ ...current, [field]: pressKey(current[field], key) })),
  };
};
