export * from './downloadHistory';
export * from './downloadMaster';
export * from './downloadPortfolio';
export * from './sellerCustomers';
