export * from './reading';
export * from './writing';
export * from './packages';
