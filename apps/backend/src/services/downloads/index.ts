export * from './downloadHistory';
export * from './downloadMaster';
export * from './downloadPortfolio';
