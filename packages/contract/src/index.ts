export * from './fieldProblems';
export * from './office';
export * from './seller';
