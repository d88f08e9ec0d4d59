export * from './availability';
export * from './cases';
export * from './filters';
export * from './prices';
export * from './tax';
export * from './types';
