import { sequenceOf } from '@sfr/domain';

import { selectMasterStamp } from '../cached/selectors';
import type { SellerState } from '../state';
import { selectSyncNotes } from '../syncNotes/selectors';

import { selectOrderRecords } from './selectors';

/** The highest sequence that the server or this phone has seen. */
export const selectLastSequence = (state: SellerState) =>
  [...selectOrderRecords(state).values()].reduce(
    (last, order) => Math.max(last, sequenceOf(order.number)),
    Math.max(selectMasterStamp(state)?.lastOrderSequence ?? 0, selectSyncNotes(state).retiredSequence),
  );
