import { type DayRange, isWithin } from '@sfr/domain';

import type { SellerState } from '../state';

import type { SyncNotes } from './types';

export const BLANK_SYNC_NOTES: SyncNotes = {
  id: 'ledger',
  installId: '',
  downloadCounter: 0,
  uploadCounter: 0,
  retiredSequence: 0,
  retiredRevision: 0,
  epoch: null,
  purgedDays: [],
  unsupported: [],
  lastUploadAt: null,
  log: [],
};

export const selectSyncNotes = (state: SellerState) => state.owned.ledger.get(BLANK_SYNC_NOTES.id) ?? BLANK_SYNC_NOTES;

export const selectInstallId = (state: SellerState) => selectSyncNotes(state).installId;

export const selectDownloadCounter = (state: SellerState) => selectSyncNotes(state).downloadCounter;

/** A visit with no record may once have had one, so its revisions go on from here. */
export const selectRetiredRevision = (state: SellerState) => selectSyncNotes(state).retiredRevision;

export const selectSyncLog = (state: SellerState) => selectSyncNotes(state).log;

/** Whether a report over these days misses orders that the phone once held. */
export const selectWasPurged = (state: SellerState, range: DayRange) =>
  selectSyncNotes(state).purgedDays.some((day) => isWithin(day, range));
