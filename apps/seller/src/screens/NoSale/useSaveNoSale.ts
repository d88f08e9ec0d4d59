import { reasonText, type Visit } from '@sfr/domain';
import { type NoSaleInput, recordNoSale, selectCustomerOrders, stampVisitPosition } from '@sfr/offline';

import { positionIfAllowed, useDevicePosition } from '../../device';
import { useAppDispatch, useAppSelector, useTask, useT } from '../../hooks';

import { useUndoOffer } from './useUndoOffer';
import { noSaleWords } from './words';

/** Saves at once, and adds the position whenever GPS has one. */
export const useSaveNoSale = (customerId: string, onSaved: () => void, nameInUndo?: string) => {
  const t = useT();
  const dispatch = useAppDispatch();
  const offerUndo = useUndoOffer();
  const { run, busy, problem } = useTask();
  const positionAtHand = useDevicePosition({ askOnce: true });
  const hasDraft = useAppSelector((state) =>
    selectCustomerOrders(state, customerId).some((order) => order.status === 'draft'),
  );

  const stamp = async (visit: Visit) => {
    const position = positionAtHand ?? (await positionIfAllowed());
    if (position) await dispatch(stampVisitPosition({ visit, position }));
  };

  const save = (input: Omit<NoSaleInput, 'customerId'>) =>
    run(
      () => dispatch(recordNoSale({ ...input, customerId })),
      (change) => {
        // A correction is made from elsewhere, so only a visit's first stamp gets a position.
        if (change.after.visitedAt !== change.before.visitedAt) void stamp(change.after);
        const reason = reasonText(change.after) ?? '';
        const saved = nameInUndo
          ? t(noSaleWords.savedAt, { customer: nameInUndo, reason })
          : t(noSaleWords.saved, { reason });
        offerUndo(hasDraft ? t(noSaleWords.draftKept, { saved }) : saved, [change]);
        onSaved();
      },
    );

  return { save, busy, problem, hasDraft };
};
