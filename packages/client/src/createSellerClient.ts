import {
  checkInAnswerSchema,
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

/** In milliseconds. axios would otherwise wait for ever. A download may take any time, but not be silent this long. */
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
    // axios's own timeout covers the whole call on Android, where a slow download would never end.
    const download = async (path: string, params = {}) => {
      const request = new AbortController();
      const abort = () => request.abort();
      let silence = setTimeout(abort, deadlines.download);
      const onDownloadProgress = () => {
        clearTimeout(silence);
        if (!request.signal.aborted) silence = setTimeout(abort, deadlines.download);
      };
      signal?.addEventListener('abort', abort);
      if (signal?.aborted) abort();
      try {
        return await call(path, { params, signal: request.signal, onDownloadProgress });
      } finally {
        // A last progress event can come after the answer.
        abort();
        clearTimeout(silence);
        signal?.removeEventListener('abort', abort);
      }
    };
    const upload = (path: string, data: object) => call(path, { method: 'post', data, timeout: deadlines.upload });

    return {
      checkIn: async (data) =>
        readAnswer(await call('check-in', { method: 'post', data, timeout: deadlines.access }), checkInAnswerSchema),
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
          const body = error instanceof ApiError ? error.body : null;
          if (body?.code === 'already_exported') return 'already_exported';
          // The server holds nothing of this seller's under that id, and the refusal is not one of the seller.
          if (body?.why?.code === 'withdrawal_anothers_order') return 'withdrawn';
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
