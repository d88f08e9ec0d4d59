export * from './components/NoProductFound';
export * from './components/ProductRow';
export * from './ProductDetailScreen';
export * from './ProductsScreen';
