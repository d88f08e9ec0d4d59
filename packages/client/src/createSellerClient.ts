import {
  historyAnswerSchema,
  loginAnswerSchema,
  masterAnswerSchema,
  pingsAnswerSchema,
  portfolioAnswerSchema,
} from '@sfr/contract';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { expectNoContent, expectSuccess, readAnswer, readResults } from './answers';
import { ApiError } from './ApiError';
import { readInSlices } from './readInSlices';
import type { CompanyAccess, CompanyApi, SellerClient } from './types';

/** In milliseconds. axios would otherwise wait for ever. */
export const DEADLINES = { access: 15_000, upload: 60_000, download: 180_000 };

export interface ClientOptions {
  deadlines?: typeof DEADLINES;
  /** Another way to carry requests, such as a simulated network. */
  adapter?: AxiosAdapter;
}

const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export const createSellerClient = (
  serverAddress: string,
  { deadlines = DEADLINES, adapter }: ClientOptions = {},
): SellerClient => {
  const http = axios.create({ baseURL: serverAddress, validateStatus: null, ...(adapter && { adapter }) });

  const send = (request: AxiosRequestConfig): Promise<AxiosResponse<unknown>> =>
    http.request(request).catch(() => Promise.reject(new ApiError('no_answer')));

  const sendToAuth = (call: string, data: object, headers = {}) =>
    send({ method: 'post', url: `/auth/${call}`, data, headers, timeout: deadlines.access });

  const forCompany = ({ token, companyId, signal }: CompanyAccess): CompanyApi => {
    const call = (path: string, request: AxiosRequestConfig) =>
      send({
        url: `/companies/${encodeURIComponent(companyId)}/${path}`,
        headers: { ...bearer(token), 'X-Company-Id': companyId },
        signal,
        ...request,
      });
    const download = (path: string, params = {}) => call(path, { params, timeout: deadlines.download });
    const upload = (path: string, data: object) => call(path, { method: 'post', data, timeout: deadlines.upload });

    return {
      getMaster: async (versions = {}, onRowsRead) => {
        const known = Object.entries(versions).map(([section, version]) => `${section}.${version}`);
        const params = known.length === 0 ? {} : { known: known.join(',') };
        return readInSlices(await download('master', params), masterAnswerSchema, onRowsRead);
      },
      getPortfolio: async (onRowsRead) => readInSlices(await download('portfolio'), portfolioAnswerSchema, onRowsRead),
      getHistory: async (onRowsRead) => readInSlices(await download('history'), historyAnswerSchema, onRowsRead),
      upload: async (name, records) => readResults(await upload(name, { [name]: records }), name, records),
      uploadPings: async (pings) => {
        readAnswer(await upload('locations', { pings }), pingsAnswerSchema);
      },
      withdrawOrder: async (orderId) => {
        const path = `orders/${encodeURIComponent(orderId)}`;
        const response = await call(path, { method: 'delete', timeout: deadlines.upload });
        try {
          expectNoContent(response);
          return 'withdrawn';
        } catch (error) {
          if (error instanceof ApiError && error.body?.code === 'already_exported') return 'already_exported';
          throw error;
        }
      },
    };
  };

  return {
    signIn: async (credentials) => readAnswer(await sendToAuth('login', credentials), loginAnswerSchema),
    setPassword: async (token, passwords) => expectNoContent(await sendToAuth('password', passwords, bearer(token))),
    signOut: async (token) => expectSuccess(await sendToAuth('logout', {}, bearer(token))),
    forCompany,
  };
};
