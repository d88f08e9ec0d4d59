export * from './changedCustomers';
export * from './changedOrders';
export * from './changedVisits';
export * from './positions';
export * from './readFeed';
