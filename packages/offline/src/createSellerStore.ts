import { configureStore } from '@reduxjs/toolkit';
import { createSellerClient } from '@sfr/client';
import pLimit from 'p-limit';

import { createErrorLog } from './createErrorLog';
import { newId } from './ids';
import { reducer } from './reducer';
import type { Device, Runtime } from './runtime';

export type SellerStoreOptions = Pick<Device, 'storage' | 'secrets' | 'randomBytes'> & Partial<Device>;

/** About half a second on a phone, where it runs in JavaScript. */
const HASH_ROUNDS = 10_000;

/** Dispatch `start()` on it once. */
export const createSellerStore = ({
  now = () => new Date(),
  // Named only when it is called, so that a cold start does not load the client and its libraries.
  connect = (serverAddress) => createSellerClient(serverAddress),
  pause = () => new Promise((resolve) => setTimeout(resolve, 0)),
  hashRounds = HASH_ROUNDS,
  defaultServerAddress = '',
  needsHttps = false,
  appVersion = '',
  system = '',
  ...device
}: SellerStoreOptions) => {
  const runtime: Runtime = {
    ...device,
    now,
    connect,
    pause,
    hashRounds,
    defaultServerAddress,
    needsHttps,
    appVersion,
    system,
    token: null,
    workspace: null,
    sideWorkspace: null,
    errorLog: createErrorLog(device.storage, () => ({ id: newId(device), at: now().toISOString(), appVersion })),
    sessionQueue: pLimit(1),
  };
  return configureStore({
    reducer,
    // The development checks would walk the whole catalogue at every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: runtime }, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
};

export type SellerStore = ReturnType<typeof createSellerStore>;
export type SellerDispatch = SellerStore['dispatch'];
