export * from './availability';
export * from './prices';
export * from './types';
