import type { UnknownAction } from '@reduxjs/toolkit';
import type { CompanyApi } from '@sfr/client';
import type { Day } from '@sfr/domain';

import type { Collection, OwnedRecords } from '../owned/types';
import type { SellerState } from '../state';
import type { CacheStorage } from '../storage/createCacheStorage';

/**
 * One seller's data for one company on one server. Once another workspace is opened, this one refuses to read or
 * write, so that late work can never land in the wrong company.
 */
export interface Workspace {
  companyId: string;
  sellerCode: string;
  getState: () => SellerState;
  dispatch: (action: UnknownAction) => void;
  now: () => Date;
  today: () => Day;
  newId: () => string;
  newUuid: () => string;
  /**
   * Writes one owned record, and only then shows it in the state. Changes run one after another, so `update` sees
   * all earlier ones. It returns its argument to write nothing, or undefined to remove the record.
   */
  change: <Name extends Collection, Next extends OwnedRecords[Name] | undefined>(
    collection: Name,
    id: string,
    update: (current: OwnedRecords[Name] | undefined) => Next,
  ) => Promise<Next>;
  /** Runs `work` after every earlier call has ended: for steps that decide on one record by looking at others. */
  inTurn: <Value>(work: () => Promise<Value>) => Promise<Value>;
  cache: CacheStorage;
  /** Lets the screen draw between the parts of a long step. */
  pause: () => Promise<void>;
  /** Resolves once the whole stored download is in the state. */
  whenLoaded: () => Promise<void>;
  /** Runs `work` against the server. A 401 marks the session as expired, and a 403 locks the company. */
  online: <Value>(work: (api: CompanyApi) => Promise<Value>) => Promise<Value>;
  /** For the office to see, if it is a fault of the phone. */
  noteError: (place: string, error: unknown) => void;
  /** Stops its requests, and resolves once the write under way has ended. */
  close: () => Promise<void>;
}
