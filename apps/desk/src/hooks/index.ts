export * from './useCompany';
export * from './useFilters';
export * from './useNotify';
export * from './usePaging';
export * from './useSellerChoices';
