import { type BaseQueryFn, createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { type Failure, failureSchema } from '@sfr/contract';
import { inEnglish, type Message } from '@sfr/messages';

import type { OfficeRequest } from './request';

const failureFor = (code: string, why: Message): Failure => ({ code, message: inEnglish(why), why });

const UNREACHABLE = failureFor('unreachable', { code: 'desk_unreachable' });

/** It is read after signing in again, beside the form that was not saved. */
const NOT_SAVED = failureFor('session_expired', { code: 'desk_not_saved' });

const fetchFromOffice = fetchBaseQuery();

const send: BaseQueryFn<OfficeRequest, unknown, Failure> = async (request, api, options) => {
  const headers = request.body instanceof Blob ? { 'Content-Type': 'application/octet-stream' } : undefined;
  const { data, error } = await fetchFromOffice({ ...request, headers }, api, options);
  if (!error) return { data };

  if (error.status === 401) api.dispatch(officeApi.util.invalidateTags(['session']));
  const failure = failureSchema.loose().safeParse(error.data).data ?? UNREACHABLE;
  return { error: api.type === 'mutation' && failure.code === NOT_SAVED.code ? NOT_SAVED : failure };
};

/** Any change refreshes whatever is on screen, so no page can show a figure from before it. */
export const officeApi = createApi({
  baseQuery: send,
  tagTypes: ['everything', 'session'],
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    read: build.query<unknown, OfficeRequest>({
      query: (request) => request,
      providesTags: (_answer, _error, { url }) =>
        url === '/office/session' ? ['everything', 'session'] : ['everything'],
    }),
    change: build.mutation<unknown, OfficeRequest>({ query: (request) => request, invalidatesTags: ['everything'] }),
  }),
});
