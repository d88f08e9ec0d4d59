export { ApiError, type ApiFailure } from './ApiError';
export { type ClientOptions, createSellerClient, DEADLINES } from './createSellerClient';
export { parseServerAddress } from './parseServerAddress';
export type * from './types';
