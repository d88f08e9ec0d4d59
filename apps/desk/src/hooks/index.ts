export * from './useCan';
export * from './useCompany';
export * from './useFilters';
export * from './useLanguage';
export * from './useNotify';
export * from './usePaging';
export * from './useSellerChoices';
