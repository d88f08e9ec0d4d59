export { BlockBadge } from './components/BlockBadge';
export { CatalogueFilters } from './components/CatalogueFilters';
export { NoProductFound } from './components/NoProductFound';
export { ProductDetailScreen } from './ProductDetailScreen';
export { ProductsScreen } from './ProductsScreen';
export { useProductTexts } from './useProductTexts';
export { useTypedBarcode } from './useTypedBarcode';
export { productWords } from './words';
