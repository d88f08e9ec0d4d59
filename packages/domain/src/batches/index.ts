export * from './batchStatusOf';
export * from './documentNumbers';
export * from './orderActions';
export * from './postingDateOf';
