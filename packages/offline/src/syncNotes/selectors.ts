import { type DayRange, isWithin } from '@sfr/domain';

import type { SellerState } from '../state';

import type { SyncNotes } from './types';

export const BLANK_SYNC_NOTES: SyncNotes = {
  id: 'notes',
  installId: '',
  downloadCounter: 0,
  uploadCounter: 0,
  retiredSequence: 0,
  retiredPaymentSequence: 0,
  epoch: null,
  purgedDays: [],
  unsupported: [],
  lastUploadAt: null,
  log: [],
};

export const selectSyncNotes = (state: SellerState) =>
  state.owned.syncNotes.get(BLANK_SYNC_NOTES.id) ?? BLANK_SYNC_NOTES;

export const selectDownloadCounter = (state: SellerState) => selectSyncNotes(state).downloadCounter;

export const selectSyncLog = (state: SellerState) => selectSyncNotes(state).log;

/** Whether a report over these days misses orders that the phone once held. */
export const selectWasPurged = (state: SellerState, range: DayRange) =>
  selectSyncNotes(state).purgedDays.some((day) => isWithin(day, range));
