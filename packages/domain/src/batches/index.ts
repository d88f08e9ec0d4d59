export * from './batchLabel';
export * from './batchStatusOf';
export * from './documentNumbers';
export * from './orderActions';
export * from './orderStateLabels';
export * from './postingDateOf';
