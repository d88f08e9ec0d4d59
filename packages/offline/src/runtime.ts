import type { UnknownAction } from '@reduxjs/toolkit';
import type { SellerClient } from '@sfr/client';
import type { Limit } from 'p-limit';

import type { ErrorLog } from './createErrorLog';
import type { SellerState } from './state';
import type { KeyValueStorage, SecretStorage } from './storage/types';
import type { Workspace } from './workspace/types';

/** What the store needs from the phone. */
export interface Device {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  randomBytes: (size: number) => Uint8Array;
  now: () => Date;
  connect: (serverAddress: string) => SellerClient;
  /** Lets the screen draw between the parts of a long step. */
  pause: () => Promise<void>;
  /** PBKDF2 rounds for offline re-entry. */
  hashRounds: number;
  defaultServerAddress: string;
  /** A release build cannot use `http://`. */
  needsHttps: boolean;
  appVersion: string;
  /** Such as `android 34`. */
  system: string;
}

/** The device, and what must stay out of the Redux state. */
export interface Runtime extends Device {
  token: string | null;
  workspace: Workspace | null;
  /** Another of the seller's companies, while a sync of the open one uploads its work. */
  sideWorkspace: Workspace | null;
  errorLog: ErrorLog;
  /** Starting, signing in and out and switching company never overlap. */
  sessionQueue: Limit;
}

export interface StoreContext {
  dispatch: (action: UnknownAction) => void;
  getState: () => SellerState;
  runtime: Runtime;
}
