export * from './acceptCustomers';
export * from './acceptOrders';
export * from './acceptPings';
export * from './acceptVisits';
export * from './intakes';
export * from './acceptDisputes';
export * from './acceptPayments';
export * from './acceptPromises';
