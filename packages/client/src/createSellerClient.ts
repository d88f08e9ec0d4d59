import {
  CHANGES_TYPE,
  checkInAnswerSchema,
  historyAnswerSchema,
  loginAnswerSchema,
  masterAnswerSchema,
  pingsAnswerSchema,
  portfolioAnswerSchema,
} from '@sfr/contract/seller';
import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod';

import { expectNoContent, expectSuccess, readAnswer, readResults } from './answers';
import { ApiError } from './ApiError';
import { Misfit, readDownload } from './readDownload';
import type { CompanyAccess, CompanyApi, Downloaded, HeldLists, OnRowsRead, SellerClient } from './types';

/** In milliseconds. axios would otherwise wait for ever. A download may take any time, but not be silent this long. */
export const DEADLINES = { access: 15_000, upload: 60_000, download: 180_000 };

export interface ClientOptions {
  deadlines?: typeof DEADLINES;
  /** Another way to carry requests, such as a simulated network. */
  adapter?: AxiosAdapter;
}

/** axios would parse the answer in one go. */
const AS_CHANGES: AxiosRequestConfig = {
  headers: { Accept: `${CHANGES_TYPE}, application/json;q=0.9` },
  transformResponse: [],
};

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
        signal,
        ...request,
        headers: { ...bearer(token), 'X-Company-Id': companyId, ...request.headers },
      });
    // axios's own timeout covers the whole call on Android, where a slow download would never end.
    const fetchText = async (path: string, params: object) => {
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
        return await call(path, { ...AS_CHANGES, params, signal: request.signal, onDownloadProgress });
      } finally {
        // A last progress event can come after the answer.
        abort();
        clearTimeout(silence);
        signal?.removeEventListener('abort', abort);
      }
    };
    const download = <Answer extends object>(path: string, schema: z.ZodType<Answer> & Pick<z.ZodObject, 'shape'>) => {
      const get = async (held: HeldLists = {}, onRowsRead?: OnRowsRead): Promise<Downloaded<Answer>> => {
        const known = Object.entries(held).flatMap(([name, list]) =>
          list && name in schema.shape ? [`${name}.${list.version}`] : [],
        );
        const response = await fetchText(path, known.length === 0 ? {} : { held: known.join(',') });
        return readDownload(response, schema, held, onRowsRead).catch((error: unknown) => {
          if (!(error instanceof Misfit)) throw error;
          if (known.length === 0) throw new ApiError('unreadable_answer');
          return get({}, onRowsRead);
        });
      };
      return get;
    };
    const upload = (path: string, data: object) => call(path, { method: 'post', data, timeout: deadlines.upload });

    return {
      checkIn: async (data) =>
        readAnswer(await call('check-in', { method: 'post', data, timeout: deadlines.access }), checkInAnswerSchema),
      getMaster: download('master', masterAnswerSchema),
      getPortfolio: download('portfolio', portfolioAnswerSchema),
      getHistory: download('history', historyAnswerSchema),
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
