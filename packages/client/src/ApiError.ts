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
    /** The server's own `{ code, message }`, when it sent one. */
    readonly body: { code: string; message: string | null } | null = null,
  ) {
    super(body?.message ?? failure);
    this.name = 'ApiError';
  }
}
