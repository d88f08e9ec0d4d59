export * from './sales';
export * from './table';
