export * from './ageing';
export * from './bandColor';
export * from './credit';
export * from './debtors';
export * from './documents';
export * from './freshness';
export * from './reductions';
export * from './types';
