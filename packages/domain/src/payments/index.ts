export * from './allocation';
export * from './checks';
export * from './officeActions';
export * from './promises';
export * from './settlement';
export * from './types';
