export * from './allowedProductIds';
export * from './loadCatalogue';
export * from './loadStock';
export * from './sharedCatalogue';
export * from './unseenStock';
