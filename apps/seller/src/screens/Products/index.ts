export * from './components/BlockBadge';
export * from './components/CatalogueFilters';
export * from './components/NoProductFound';
export * from './ProductDetailScreen';
export * from './ProductsScreen';
export * from './useProductTexts';
export * from './useTypedBarcode';
export { productWords } from './words';
