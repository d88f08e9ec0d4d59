export * from './availability';
export * from './cases';
export * from './prices';
export * from './tax';
export * from './types';
