export * from './allocation';
export * from './checks';
export * from './promises';
export * from './settlement';
export * from './types';
