export * from './details';
export * from './types';
