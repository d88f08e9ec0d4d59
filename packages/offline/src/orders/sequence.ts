import { sequenceOf } from '@sfr/domain';

import { selectMasterStamp } from '../cached/selectors';
import { selectLedger } from '../ledger/selectors';
import type { SellerState } from '../state';

import { selectOrderRecords } from './selectors';

/** The highest sequence that the server or this phone has seen. */
export const selectLastSequence = (state: SellerState) =>
  [...selectOrderRecords(state).values()].reduce(
    (last, order) => Math.max(last, sequenceOf(order.number)),
    Math.max(selectMasterStamp(state)?.lastOrderSequence ?? 0, selectLedger(state).retiredSequence),
  );
