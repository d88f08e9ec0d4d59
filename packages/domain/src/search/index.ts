export * from './createBarcodeLookup';
export * from './createSearch';
export * from './searches';
