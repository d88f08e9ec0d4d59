export * from './ApiError';
export * from './createSellerClient';
export * from './parseServerAddress';
export * from './types';
