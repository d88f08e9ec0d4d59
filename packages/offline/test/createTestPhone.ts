import { createSellerClient } from '@sfr/client';
import { createRandom } from '@sfr/sample';
import axios, { type AxiosAdapter, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import {
  chooseCompany,
  createSellerStore,
  type Result,
  selectIsLoadingCache,
  type SellerThunk,
  signIn,
  start,
} from '../src';

import { createDeviceStorage, type DeviceStorage } from './createDeviceStorage';

/** Stands between the phone and its server. It may throw, answer by itself, or act before and after `send`. */
export type Network = (
  request: InternalAxiosRequestConfig,
  send: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export const ONLINE: Network = (_, send) => send();
export const OFFLINE: Network = () => Promise.reject(new Error('Network Error'));
export const ANSWER_LOST: Network = (request, send) => send().then(() => OFFLINE(request, send));

export interface TestPhoneOptions {
  serverAddress: string;
  now?: () => Date;
  /** Two phones need different seeds, or they make the same ids. */
  seed?: number;
  device?: DeviceStorage;
  needsHttps?: boolean;
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

export const KILLED = { ok: false, error: { code: 'killed' } } as const;

const overHttp = axios.getAdapter('http');
const nextTurn = () => new Promise<void>((resolve) => setImmediate(resolve));

let phonesMade = 0;

/** The real store and client, started, on a phone whose storage, clock and network the test controls. */
export const createTestPhone = async (options: TestPhoneOptions) => {
  phonesMade += 1;
  const { serverAddress, now = () => new Date(), seed = phonesMade, device = createDeviceStorage() } = options;
  const random = createRandom(seed);

  const launch = () => {
    const app = device.launch();
    const adapter: AxiosAdapter = (request) => {
      const network = app.isAlive() ? phone.network : OFFLINE;
      return network(request, () => overHttp({ ...request, proxy: false }));
    };
    const store = createSellerStore({
      storage: app.storage,
      secrets: app.secrets,
      randomBytes: (size) => Uint8Array.from({ length: size }, () => random.between(0, 255)),
      now: () => phone.now(),
      connect: (address) => createSellerClient(address, { adapter }),
      pause: () => Promise.resolve(),
      hashRounds: 2,
      needsHttps: options.needsHttps,
    });
    return { ...app, store };
  };
  let app = launch();

  const phone = {
    device,
    now,
    network: ONLINE,
    get store() {
      return app.store;
    },
    get state() {
      return app.store.getState();
    },
    isAlive: () => app.isAlive(),

    /** The thunk's result, or `KILLED` when the app died first. */
    attempt: <Value>(thunk: SellerThunk<Value>): Promise<Result<Value>> =>
      Promise.race([app.store.dispatch(thunk), app.killed.then(() => KILLED)]),

    /** The thunk's value. Throws when it fails. */
    run: async <Value>(thunk: SellerThunk<Value>): Promise<Value> => {
      const result = await phone.attempt(thunk);
      if (!result.ok) throw new Error(JSON.stringify(result.error));
      return result.value;
    },

    /** Lets the loading behind Route finish. */
    settle: async () => {
      do await nextTurn();
      while (app.isAlive() && selectIsLoadingCache(phone.state));
    },

    /** Kills the app and starts it again on the same storage. */
    restart: async () => {
      app.kill();
      app = launch();
      const result = await phone.attempt(start());
      await phone.settle();
      return result;
    },

    signInTo: async (companyId: string, { accessCode, password }: { accessCode: string; password: string }) => {
      await phone.run(signIn({ serverAddress, accessCode, secret: password }));
      await phone.run(chooseCompany(companyId));
      await phone.settle();
    },
  };

  await phone.attempt(start());
  return phone;
};
