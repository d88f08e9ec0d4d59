import type { Failure } from '@sfr/contract/seller';

export type ApiFailure =
  /** No connection, a deadline or an abort. The request may or may not have arrived. */
  | 'no_answer'
  /** Something answered, but not as the API does: a Wi-Fi login page, for one. */
  | 'unreadable_answer'
  | 'unauthorised'
  | 'forbidden'
  | 'not_supported'
  | 'server_error'
  | 'refused';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    /** The server's own words, when it sent any. */
    readonly body: (Partial<Failure> & Pick<Failure, 'code'>) | null = null,
  ) {
    super(body?.message ?? failure);
    this.name = 'ApiError';
  }
}
