import { type DayRange, isWithin } from '@sfr/domain';

import type { SellerState } from '../state';

import type { Ledger } from './types';

export const BLANK_LEDGER: Ledger = {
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

export const selectLedger = (state: SellerState) => state.owned.ledger.get(BLANK_LEDGER.id) ?? BLANK_LEDGER;

export const selectInstallId = (state: SellerState) => selectLedger(state).installId;

export const selectDownloadCounter = (state: SellerState) => selectLedger(state).downloadCounter;

/** A visit with no record may once have had one, so its revisions go on from here. */
export const selectRetiredRevision = (state: SellerState) => selectLedger(state).retiredRevision;

export const selectSyncLog = (state: SellerState) => selectLedger(state).log;

/** Whether a report over these days misses orders that the phone once held. */
export const selectWasPurged = (state: SellerState, range: DayRange) =>
  selectLedger(state).purgedDays.some((day) => isWithin(day, range));
