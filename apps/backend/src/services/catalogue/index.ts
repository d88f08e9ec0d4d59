export * from './allowedProductIds';
export type { Catalogue } from './loadCatalogue';
export * from './sellingState';
