export * from './checks';
export * from './history';
export * from './status';
export * from './totals';
export * from './types';
