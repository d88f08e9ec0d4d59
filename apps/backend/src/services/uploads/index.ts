export * from './acceptCustomers';
export * from './acceptOrders';
export * from './acceptPings';
export * from './acceptVisits';
export * from './intakes';
export * from './withdrawOrder';
