export * from './distance';
export * from './pings';
export * from './types';
