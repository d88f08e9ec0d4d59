import { failureSchema, type UploadName, type UploadResultOf, UPLOADS } from '@sfr/contract/seller';
import { indexBy } from '@sfr/domain';
import type { AxiosResponse } from 'axios';
import * as z from 'zod';

import { ApiError, type ApiFailure } from './ApiError';

export type Response = Pick<AxiosResponse<unknown>, 'status' | 'data'>;

const failureBodyOf = (data: unknown) => failureSchema.partial({ message: true }).safeParse(data).data ?? null;

const failureOf = (status: number, isFromApi: boolean): ApiFailure => {
  if (status === 401) return 'unauthorised';
  if (status === 404) return 'not_supported';
  // 511 is how a Wi-Fi network asks for its own login.
  if (status >= 500 && status !== 511) return 'server_error';
  if (!isFromApi) return 'unreadable_answer';
  return status === 403 ? 'forbidden' : 'refused';
};

export const expectSuccess = ({ status, data }: Response): void => {
  if (status >= 200 && status < 300) return;
  const body = failureBodyOf(data);
  throw new ApiError(failureOf(status, body !== null), body);
};

/** A Wi-Fi login page answers 200 to anything, so only a 204 counts as done. */
export const expectNoContent = (response: Response): void => {
  expectSuccess(response);
  if (response.status !== 204) throw new ApiError('unreadable_answer');
};

export const checked = <Value>(data: unknown, schema: z.ZodType<Value>): Value => {
  const result = schema.safeParse(data);
  if (!result.success) throw new ApiError('unreadable_answer');
  return result.data;
};

export const readAnswer = <Answer>(response: Response, schema: z.ZodType<Answer>): Answer => {
  expectSuccess(response);
  return checked(response.data, schema);
};

/** The result of each record that was sent, in the order of sending. */
export const readResults = <Name extends UploadName>(
  response: Response,
  name: Name,
  sent: readonly { id: string }[],
): UploadResultOf<Name>[] => {
  const { results } = readAnswer(response, z.object({ results: z.array(UPLOADS[name].result) }));
  const byId = indexBy(results, (result) => result.id);
  return sent.map(({ id }) => {
    const result = byId.get(id);
    if (!result) throw new ApiError('unreadable_answer');
    return result as UploadResultOf<Name>;
  });
};
