import { type BaseQueryFn, createApi, fetchBaseQuery } from '@reduxjs/toolkit/query/react';
import { failureSchema } from '@sfr/contract';

import type { OfficeFailure, OfficeRequest } from './request';

const UNREACHABLE: OfficeFailure = {
  code: 'unreachable',
  message: 'The server did not answer. Check the connection and try again.',
};

const fetchFromOffice = fetchBaseQuery();

const send: BaseQueryFn<OfficeRequest, unknown, OfficeFailure> = async (request, api, options) => {
  const headers = request.body instanceof Blob ? { 'Content-Type': 'application/octet-stream' } : undefined;
  const { data, error } = await fetchFromOffice({ ...request, headers }, api, options);
  if (!error) return { data };

  if (error.status === 401) api.dispatch(officeApi.util.invalidateTags(['session']));
  return { error: failureSchema.loose().safeParse(error.data).data ?? UNREACHABLE };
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
