export * from './allowedProducts';
export * from './catalogueWrites';
export * from './loadCatalogue';
export * from './loadStock';
export * from './sharedCatalogue';
export * from './unseenStock';
