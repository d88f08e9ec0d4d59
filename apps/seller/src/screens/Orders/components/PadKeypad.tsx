import { type Product, qtyProblem } from '@sfr/domain';
import { removeLine, selectLine, setLine } from '@sfr/offline';
import { useRef } from 'react';

import {
  type Entry,
  entryOf,
  type Key,
  Keypad,
  type MoveKey,
  pressKey,
  useSnackbar,
  valueOf,
} from '../../../components';
import { useAppDispatch, useAppStore, useT } from '../../../hooks';
import { useReportedEdit } from '../useReportedEdit';

interface Props {
  orderId: string;
  product: Product;
  /** Changes whenever a number is tapped, which starts the typing afresh. */
  turn: object;
  onMove: (key: MoveKey) => void;
}

const ROWS = [
  ['1', '2', '3', 'erase', 'hide'],
  ['4', '5', '6', 'cases', 'previous'],
  ['7', '8', '9', '0', 'next'],
] as const;

const isMove = (key: Key | MoveKey): key is MoveKey => key === 'hide' || key === 'previous' || key === 'next';

/** Each key is stored at once, so the row always shows what the order holds and nothing needs saving. */
export const PadKeypad = ({ orderId, product, turn, onMove }: Props) => {
  const t = useT();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const report = useReportedEdit();
  const showMessage = useSnackbar();
  const typing = useRef<{ turn: object; entry: Entry; discountPct?: number }>(null);
  const { id: productId, caseQty = null } = product;

  const type = (key: Key) => {
    // The discount is kept aside, since erasing every digit removes the line.
    const { entry: before, discountPct } =
      typing.current?.turn === turn
        ? typing.current
        : { entry: entryOf(0), discountPct: selectLine(store.getState(), orderId, productId)?.discountPct };
    const entry = pressKey(before, key);
    const qty = valueOf(entry, caseQty);
    const problem = qty === 0 ? null : qtyProblem(qty);
    if (problem) return showMessage(t(problem));

    typing.current = { turn, entry, discountPct };
    report(
      dispatch(qty === 0 ? removeLine({ orderId, productId }) : setLine({ orderId, productId, qty, discountPct })),
    );
  };

  return (
    <Keypad
      rows={ROWS}
      isOff={(key) => key === 'cases' && (caseQty ?? 1) <= 1}
      onKey={(key) => (isMove(key) ? onMove(key) : type(key))}
    />
  );
};
