export * from './changedCustomers';
export * from './changedOrders';
export * from './cursor';
export * from './positions';
