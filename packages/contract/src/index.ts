export * from './fieldProblems';
export * from './office';
export * from './primitives';
export * from './seller';
