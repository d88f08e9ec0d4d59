export * from './changesOf';
export * from './downloadHistory';
export * from './downloadMaster';
export * from './downloadPortfolio';
export * from './readMaster';
